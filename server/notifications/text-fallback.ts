import { inArray, sql } from 'drizzle-orm';
import type { Language } from '@shared/phrase';
import { DAY_MS, iso, MINUTE_MS, SECOND_MS } from '@shared/rules/india-time';
import type { Core } from '../core/core';
import { prepare } from '../core/database/statement';
import { createRateLimit } from '../core/rate-limit';
import type { SmsSender } from '../core/sms';
import type { NotificationKind, NotificationParams } from './kinds';
import { isNews } from './news';
import { render } from './render';
import { notifications } from './tables';

const BATCH = 50;
/** Longer than the gateway may take, so that no other instance sends a text that is still on its way. */
const RETRY_MS = MINUTE_MS;

interface DueText {
  id: string;
  kind: NotificationKind;
  params: NotificationParams;
  subjectName: string | null;
  phone: string;
  language: Language;
  isWanted: boolean;
}

const value = sql.placeholder;

// Claiming a text puts it off, so a failed send and a dead instance both end in a retry.
const claimDue = sql`
  with claimed as (
    update notifications set text_due_at = ${value('retryAt')}
    where id = any(array(
      select id from notifications where text_due_at <= ${value('now')}
      order by text_due_at limit ${sql.raw(String(BATCH))} for update skip locked))
    returning *
  )
  select notifications.id, kind, params, subject.name as "subjectName", reader.phone, reader.language,
    reader.text_alerts and ${isNews(value('now'))} as "isWanted"
  from claimed notifications
  join profiles reader on reader.id = user_id
  left join profiles subject on subject.id = subject_id`;

/** Texts the key notifications that no open app has shown. */
export function sendFallbackTexts(needs: Core & { sms: SmsSender }): void {
  const { db, driver, clock, chores, config, log, sms } = needs;
  const claim = prepare<Record<'now' | 'retryAt', string>, DueText>(driver, 'claim_texts', claimDue);
  // A budget of its own, so that a rush of alerts never uses up the sign-in codes.
  const budget = createRateLimit(needs, { name: 'alerts', uses: config.dailyTexts.alerts, perMs: DAY_MS });

  async function wasSent(due: DueText): Promise<boolean> {
    const { kind, phone, language } = due;
    try {
      // A registered template has one wording, so a text leaves out the ETA.
      const { title, body } = render(language, { ...due, params: { ...due.params, etaMin: null } });
      await sms.send({ to: phone, template: `${kind}.${language}`, text: `Roadside: ${title}. ${body}` });
      return true;
    } catch (err) {
      log.warn({ err, kind }, 'A text was not sent, and will be retried');
      return false;
    }
  }

  /** Gives those that the gateway did not take. */
  async function send(wanted: DueText[]): Promise<DueText[]> {
    if (wanted.length === 0) return [];
    const afforded = wanted.slice(0, await budget.spendMany('all', wanted.length));
    const dropped = wanted.length - afforded.length;
    if (dropped > 0) log.warn({ dropped }, 'Texts were dropped: today’s budget for alerts is spent');
    const results = await Promise.all(afforded.map(wasSent));
    const failed = afforded.filter((_, index) => !results[index]);
    if (dropped + failed.length > 0) await budget.refund('all', dropped + failed.length);
    return failed;
  }

  async function settle(batch: DueText[]): Promise<void> {
    const failed = await send(batch.filter(({ isWanted }) => isWanted));
    const done = batch.filter((due) => !failed.includes(due)).map(({ id }) => id);
    if (done.length > 0)
      await db.update(notifications).set({ textDueAt: null }).where(inArray(notifications.id, done));
  }

  chores.every('send fallback texts', SECOND_MS, async () => {
    let batch: DueText[];
    do {
      const now = clock.now();
      batch = await claim({ now: iso(now), retryAt: iso(now + RETRY_MS) });
      await settle(batch);
    } while (batch.length === BATCH);
  });
}
