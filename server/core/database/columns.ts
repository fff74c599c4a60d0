import {
  sql,
  type HasDefault,
  type IsIdentity,
  type IsPrimaryKey,
  type NotNull,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import {
  bigint,
  timestamp,
  uuid,
  type PgBigInt53BuilderInitial,
  type PgTimestampBuilderInitial,
  type PgUUIDBuilderInitial,
} from 'drizzle-orm/pg-core';

export const column = {
  id: (): HasDefault<IsPrimaryKey<NotNull<PgUUIDBuilderInitial<''>>>> => uuid().primaryKey().defaultRandom(),
  /** Has no default: business time comes from the injected clock. */
  time: (): PgTimestampBuilderInitial<''> => timestamp({ withTimezone: true, precision: 3 }),
  /** The order of insertion. Lists page by it, since times tie and the demo's clock can go back. */
  seq: (): IsIdentity<PgBigInt53BuilderInitial<''>, 'always'> =>
    bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
};

/** A list of the code's own constants as SQL, for index conditions, which take no parameters. */
export const constants = (values: readonly string[]): SQL =>
  sql.raw(`(${values.map((value) => `'${value}'`).join(', ')})`);

/** A time as the API writes it, for JSON that the database builds. */
export const isoText = (time: SQLWrapper): SQL =>
  sql`to_char(${time} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
