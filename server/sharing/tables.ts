import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { serviceRequests } from '../requests/tables';

/** The token is made from the seed and the server's secret, so these rows alone open no page. */
export const familyLinks = pgTable('family_links', {
  requestId: uuid()
    .primaryKey()
    .references(() => serviceRequests.id, { onDelete: 'cascade' }),
  seed: uuid().notNull(),
  tokenHash: text().notNull().unique('one_link_per_token'),
});
