import { randomUUID } from 'node:crypto';
import { and, eq, gte, lt } from 'drizzle-orm';
import type { Exchange, NewMessage } from '@shared/api/assistant';
import { fill, type Language } from '@shared/phrase';
import { MESSAGES_PER_DAY } from '@shared/rules/assistant';
import { DAY_MS, startOfDay } from '@shared/rules/india-time';
import type { Core } from '../core/core';
import type { Db } from '../core/database/driver';
import { found, invalid, rateLimited } from '../core/errors';
import { fingerprint, requireSameBody } from '../core/idempotency';
import { lockProfile } from '../profiles/lock-profile';
import { filesAt, markSent, toAttachment } from './attachments';
import type { AssistantModel } from './model';
import { chatMessages, chatThreads } from './tables';
import { texts } from './texts';
import { ownThread, toMessage } from './threads';
import { writeReply } from './write-reply';

const TITLE_LENGTH = 60;

interface Sending {
  userId: string;
  body: NewMessage;
  idempotencyKey: string | null;
  language: Language;
}

function toExchange(rows: (typeof chatMessages.$inferSelect)[]): Exchange {
  const by = (role: string) => toMessage(found(rows.find((row) => row.role === role)));
  return { threadId: by('user').threadId, message: by('user'), reply: by('assistant') };
}

/** The first result of a repeated message. For a new one, throws the 429 when today's are used up. */
async function replayOrAdmit(
  db: Db,
  { userId, body, idempotencyKey }: Sending,
  now: number,
): Promise<Exchange | undefined> {
  const own = eq(chatMessages.userId, userId);
  const first = idempotencyKey
    ? await db
        .select()
        .from(chatMessages)
        .where(and(own, eq(chatMessages.idempotencyKey, idempotencyKey)))
    : [];
  if (first[0]) {
    requireSameBody(first[0].fingerprint, body);
    return toExchange(first);
  }
  const midnight = startOfDay(now) + DAY_MS;
  const today = and(
    gte(chatMessages.createdAt, new Date(midnight - DAY_MS)),
    lt(chatMessages.createdAt, new Date(midnight)),
  );
  const sent = await db.$count(chatMessages, and(own, today, eq(chatMessages.role, 'user')));
  if (sent >= MESSAGES_PER_DAY)
    throw rateLimited(midnight - now, fill(texts.dailyLimit, { limit: MESSAGES_PER_DAY }));
  return undefined;
}

function titleOf(text: string): string {
  const signs = Array.from(text.replace(/\s+/g, ' '));
  return signs.slice(0, TITLE_LENGTH).join('') + (signs.length > TITLE_LENGTH ? '…' : '');
}

/** A question is stored only together with its reply, so a failure uses up none of the day's messages. */
export async function sendMessage(
  core: Core,
  model: AssistantModel | undefined,
  sending: Sending,
): Promise<Exchange> {
  const { db, clock } = core;
  const { userId, body, idempotencyKey, language } = sending;
  const { text } = body;
  const now = clock.now();
  const replayed = await replayOrAdmit(db, sending, now);
  if (replayed) return replayed;

  const files = await filesAt(db, userId, body.attachmentPaths ?? []);
  const title = titleOf(text) || (files[0] && texts[files[0].type][language]);
  if (!title) throw invalid(texts.empty, 'text');
  const thread = body.threadId ? await ownThread(db, userId, body.threadId) : undefined;
  const asked = { threadId: thread?.id, subject: thread?.subject ?? {}, text, language, files };
  const { subject, ...reply } = await writeReply(core, model, asked);

  return db.transaction(async (tx) => {
    // Other messages may have arrived while the reply was being written. The lock makes this second count final.
    await lockProfile(tx, userId);
    const raced = await replayOrAdmit(tx, sending, now);
    if (raced) return raced;

    const createdAt = new Date(now);
    const threadId = thread?.id ?? randomUUID();
    if (!thread)
      await tx
        .insert(chatThreads)
        .values({ id: threadId, userId, title, subject, createdAt, updatedAt: createdAt });
    const both = {
      threadId,
      userId,
      createdAt,
      idempotencyKey,
      fingerprint: idempotencyKey && fingerprint(body),
    };
    const rows = await tx
      .insert(chatMessages)
      .values([
        { ...both, role: 'user', text, attachments: files.map(toAttachment) },
        { ...both, role: 'assistant', ...reply },
      ])
      .returning();
    await tx
      .update(chatThreads)
      .set({ subject, seq: rows[1]?.seq, updatedAt: createdAt })
      .where(eq(chatThreads.id, threadId));
    await markSent(tx, files);
    return toExchange(rows);
  });
}
