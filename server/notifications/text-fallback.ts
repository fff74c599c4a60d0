import { eq, sql } from 'drizzle-orm';
import type { Language } from '@shared/phrase';
import { DAY_MS, iso, MINUTE_MS, SECOND_MS } from '@shared/rules/india-time';
import { openStatuses } from '@shared/rules/status';
import type { Core } from '../core/core';
import { constants } from '../core/database/columns';
import { prepare } from '../core/database/statement';
import { Refusal } from '../core/errors';
import { createRateLimit } from '../core/rate-limit';
import type { SmsSender } from '../core/sms';
import { NEWS_MS, type NotificationKind, type NotificationParams } from './kinds';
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
  isWanted: boolean | null;
}

const value = sql.placeholder;

/** Whether notification `n` about request `r` is still news. One older than the present assignment is not. */
const isStillTrue = sql`case n.kind
  when 'assigned' then r.status in ('assigned', 'en_route') and r.mechanic_id = n.subject_id and r.assigned_at <= n.created_at
  when 'arrived' then r.status = 'arrived'
  when 'expired' then not exists (
    select from service_requests where customer_id = n.user_id and status in ${constants(openStatuses)})
  when 'job_assigned' then r.status = 'assigned' and r.mechanic_id = n.user_id and r.assigned_at <= n.created_at
    and r.acknowledged_at is null
  when 'job_removed' then r.mechanic_id is distinct from n.user_id
  else true end`;

// Claiming a text puts it off, so a failed send and a dead instance both end in a retry.
const claimDue = sql`
  with n as (
    update notifications set text_due_at = ${value('retryAt')}
    where id = any(array(
      select id from notifications where text_due_at <= ${value('now')}
      order by text_due_at limit ${sql.raw(String(BATCH))} for update skip locked))
    returning *
  )
  select n.id, n.kind, n.params, subject.name as "subjectName", reader.phone, reader.language,
    reader.text_alerts and n.created_at > ${value('newsSince')} and ${isStillTrue} as "isWanted"
  from n
  join profiles reader on reader.id = n.user_id
  left join profiles subject on subject.id = n.subject_id
  left join service_requests r on r.id = n.request_id`;

/** Texts the key notifications that no open app has shown. */
export function sendFallbackTexts(needs: Core & { sms: SmsSender }): void {
  const { db, driver, clock, chores, config, log, sms } = needs;
  const claim = prepare<Record<'now' | 'retryAt' | 'newsSince', string>, DueText>(
    driver,
    'claim_texts',
    claimDue,
  );
  // A budget of its own, so that a rush of alerts never uses up the sign-in codes.
  const budget = createRateLimit(needs, { name: 'alerts', uses: config.dailyTexts.alerts, perMs: DAY_MS });

  async function send(due: DueText): Promise<void> {
    const { kind, phone, language } = due;
    const { title, body } = render(language, due);
    await budget.spend('all');
    await sms
      .send({ to: phone, template: `${kind}.${language}`, text: `Roadside: ${title}. ${body}` })
      .catch(async (error: unknown) => {
        await budget.refund('all');
        throw error;
      });
  }

  async function settle(due: DueText): Promise<void> {
    try {
      if (due.isWanted) await send(due);
    } catch (err) {
      if (!(err instanceof Refusal))
        return log.warn({ err, kind: due.kind }, 'A text was not sent, and will be retried');
      log.warn({ kind: due.kind }, 'A text was dropped: today’s budget for alerts is spent');
    }
    await db.update(notifications).set({ textDueAt: null }).where(eq(notifications.id, due.id));
  }

  chores.every('send fallback texts', SECOND_MS, async () => {
    let batch: DueText[];
    do {
      const now = clock.now();
      batch = await claim({ now: iso(now), retryAt: iso(now + RETRY_MS), newsSince: iso(now - NEWS_MS) });
      await Promise.all(batch.map(settle));
    } while (batch.length === BATCH);
  });
}
