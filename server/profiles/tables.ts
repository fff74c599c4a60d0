import { boolean, index, pgTable, text, uuid, type AnyPgColumn } from 'drizzle-orm/pg-core';
import type { Language } from '@shared/phrase';
import type { Role } from '@shared/rules/profile';
import { column } from '../core/database/columns';

export const profiles = pgTable(
  'profiles',
  {
    id: column.id(),
    phone: text().notNull().unique('one_profile_per_phone'),
    name: text().notNull(),
    role: text().$type<Role>().notNull(),
    referralCode: text().notNull().unique('one_profile_per_code'),
    referredBy: uuid().references((): AnyPgColumn => profiles.id, { onDelete: 'set null' }),
    language: text().$type<Language>().notNull().default('en'),
    textAlerts: boolean().notNull().default(true),
    createdAt: column.time().notNull(),
  },
  (table) => [index().on(table.referredBy), index().on(table.role)],
);

export const referrals = pgTable(
  'referrals',
  {
    id: column.id(),
    referrerId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    refereeId: uuid()
      .unique()
      .references(() => profiles.id, { onDelete: 'set null' }),
    rewarded: boolean().notNull().default(false),
    createdAt: column.time().notNull(),
  },
  (table) => [index().on(table.referrerId)],
);
