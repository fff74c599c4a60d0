import { and, desc, eq, lt } from 'drizzle-orm';
import type { ChatMessage, ChatThread } from '@shared/api/assistant';
import type { Page, PageQuery } from '@shared/api/fields';
import type { Db } from '../core/database/driver';
import { pageBySeq, seqBefore } from '../core/database/paging';
import { found } from '../core/errors';
import { chatMessages, chatThreads } from './tables';

export function toMessage(row: typeof chatMessages.$inferSelect): ChatMessage {
  const { id, threadId, role, text, attachments, urgent, suggestions, createdAt } = row;
  return { id, threadId, role, text, attachments, urgent, suggestions, createdAt: createdAt.toISOString() };
}

export async function ownThread(
  db: Db,
  userId: string,
  id: string,
): Promise<typeof chatThreads.$inferSelect> {
  const [thread] = await db
    .select()
    .from(chatThreads)
    .where(and(eq(chatThreads.id, id), eq(chatThreads.userId, userId)));
  return found(thread);
}

export async function listThreads(db: Db, userId: string, query: PageQuery): Promise<Page<ChatThread>> {
  const rows = await db
    .select()
    .from(chatThreads)
    .where(and(eq(chatThreads.userId, userId), lt(chatThreads.seq, seqBefore(query))))
    .orderBy(desc(chatThreads.seq))
    .limit(query.limit + 1);
  return pageBySeq(rows, query, ({ id, title, createdAt, updatedAt }) => ({
    id,
    title,
    createdAt: createdAt.toISOString(),
    updatedAt: updatedAt.toISOString(),
  }));
}

export async function listMessages(db: Db, threadId: string, query: PageQuery): Promise<Page<ChatMessage>> {
  const rows = await db
    .select()
    .from(chatMessages)
    .where(and(eq(chatMessages.threadId, threadId), lt(chatMessages.seq, seqBefore(query))))
    .orderBy(desc(chatMessages.seq))
    .limit(query.limit + 1);
  return pageBySeq(rows, query, toMessage);
}
