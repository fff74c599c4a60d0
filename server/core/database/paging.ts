import type { Page, PageQuery } from '@shared/api/fields';

/** Newest-first lists take the rows whose `seq` is below this, and fetch `limit + 1` of them. */
export const seqBefore = ({ cursor }: PageQuery): number =>
  cursor ? Number(cursor) : Number.MAX_SAFE_INTEGER;

export function pageBySeq<Row extends { seq: number | string }, Item>(
  rows: readonly Row[],
  { limit }: PageQuery,
  toItem: (row: Row) => Item,
): Page<Item> {
  return {
    items: rows.slice(0, limit).map(toItem),
    nextCursor: rows.length > limit ? String(rows[limit - 1]?.seq) : null,
  };
}

/** Short lists in another order, such as a queue, skip this many rows, and fetch `limit + 1`. */
export const offsetOf = ({ cursor }: PageQuery): number => Number(cursor ?? 0);

export const pageByOffset = <Item>(items: readonly Item[], query: PageQuery): Page<Item> => ({
  items: items.slice(0, query.limit),
  nextCursor: items.length > query.limit ? String(offsetOf(query) + query.limit) : null,
});
