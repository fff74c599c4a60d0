import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { bigint, timestamp, uuid } from 'drizzle-orm/pg-core';

const idColumn = () => uuid().primaryKey().defaultRandom();
const timeColumn = () => timestamp({ withTimezone: true, precision: 3 });
const sequenceColumn = () => bigint({ mode: 'number' }).generatedAlwaysAsIdentity();

export const column = {
  id: idColumn,
  /** Has no default: business time comes from the injected clock. */
  time: timeColumn,
  /** The order of insertion. Lists page by it, since times tie and the demo's clock can go back. */
  seq: sequenceColumn,
};

/** A list of the code's own constants as SQL, for index conditions, which take no parameters. */
export const constants = (values: readonly string[]): SQL =>
  sql.raw(`(${values.map((value) => `'${value}'`).join(', ')})`);

/** A time as the API writes it, for JSON that the database builds. */
export const isoText = (time: SQLWrapper): SQL =>
  sql`to_char(${time} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
