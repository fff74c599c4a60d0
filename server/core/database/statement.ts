import { fillPlaceholders, sql, type SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { Driver } from './driver';

const dialect = new PgDialect({ casing: 'snake_case' });

export type Statement<Values, Row> = (values: Values) => Promise<Row[]>;

/**
 * Prepares SQL whose blanks are `sql.placeholder`s. It is for hot paths, where one statement
 * does a transaction's work in one round trip. It takes its own connection: never call it inside `db.transaction`.
 */
export function prepare<Values extends object, Row>(
  driver: Driver,
  name: string,
  statement: SQL,
): Statement<Values, Row> {
  const { sql: text, params } = dialect.sqlToQuery(statement);
  return (values) =>
    driver.query({ name, text, values: fillPlaceholders(params, values as Record<string, unknown>) });
}

/** Runs SQL whose shape varies from call to call. Like `prepare`, it takes its own connection. */
export function rowsOf<Row>(driver: Driver, statement: SQL): Promise<Row[]> {
  const { sql: text, params: values } = dialect.sqlToQuery(statement);
  return driver.query({ text, values });
}

/** Like `rowsOf`, for thousands of rows: one JSON value costs the driver far less than a message for each. */
export async function manyRowsOf<Row>(driver: Driver, statement: SQL): Promise<Row[]> {
  const [all] = await rowsOf<{ rows: Row[] | null }>(
    driver,
    sql`select json_agg(many) as rows from (${statement}) many`,
  );
  return all?.rows ?? [];
}
