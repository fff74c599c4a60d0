import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  customType,
  index,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Attachment, ChatMessage } from '@shared/api/assistant';
import { column } from '../core/database/columns';
import { profiles } from '../profiles/tables';
import type { Subject } from './guide/consult';

const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });

const owner = () =>
  uuid()
    .notNull()
    .references(() => profiles.id, { onDelete: 'cascade' });

export const chatThreads = pgTable(
  'chat_threads',
  {
    id: column.id(),
    userId: owner(),
    title: text().notNull(),
    subject: jsonb().$type<Subject>().notNull(),
    /** That of its newest message. */
    seq: bigint({ mode: 'number' }).notNull().default(0),
    createdAt: column.time().notNull(),
    updatedAt: column.time().notNull(),
  },
  (thread) => [index('chat_threads_by_user').on(thread.userId, thread.seq)],
);

export const chatMessages = pgTable(
  'chat_messages',
  {
    id: column.id(),
    seq: column.seq(),
    threadId: uuid()
      .notNull()
      .references(() => chatThreads.id, { onDelete: 'cascade' }),
    userId: owner(),
    role: text().$type<ChatMessage['role']>().notNull(),
    text: text().notNull(),
    attachments: jsonb().$type<Attachment[]>().notNull().default([]),
    urgent: boolean().notNull().default(false),
    suggestions: jsonb().$type<string[]>().notNull().default([]),
    /** On both a question and its reply. */
    idempotencyKey: text(),
    fingerprint: text(),
    createdAt: column.time().notNull(),
  },
  (message) => [
    index('chat_messages_by_thread').on(message.threadId, message.seq),
    index('chat_messages_by_user').on(message.userId, message.createdAt),
    uniqueIndex('chat_messages_idempotency')
      .on(message.userId, message.idempotencyKey, message.role)
      .where(sql`${message.idempotencyKey} is not null`),
  ],
);

/** In the database, so that every instance reads them and a backup or a deletion covers them. */
export const attachments = pgTable(
  'attachments',
  {
    id: column.id(),
    userId: owner(),
    type: text().$type<Attachment['type']>().notNull(),
    mediaType: text().$type<Attachment['mediaType']>().notNull(),
    content: bytes().notNull(),
    codes: jsonb().$type<string[]>().notNull(),
    sent: boolean().notNull().default(false),
    createdAt: column.time().notNull(),
  },
  (file) => [
    index('attachments_by_user').on(file.userId),
    index('attachments_unsent')
      .on(file.createdAt)
      .where(sql`not ${file.sent}`),
  ],
);
