import type { Page } from '@shared/api/fields';
import type { RouteKey } from '@shared/api/routes';
import { call, type CallInput } from '../api';
import { toApiError } from '../api-error';
import { serverNow } from '../clock';
import { agree, DETAIL_ROUTE, mapCopies } from './request-copies';
import { entryAt, keyOf, useEntries, writeEntry, type Entry } from './store';

const PAGE_ROWS = 20;
const MOST_ROWS_A_CALL = 100;

export interface Source {
  key: string;
  route: RouteKey;
  input: CallInput;
  paged: boolean;
  cached: boolean;
}

type Row = { id?: string };
type Activity = NonNullable<Entry['activity']>;

/** One call at a time per resource, so replies cannot cross. `waiting` holds at most one more of each kind. */
const lanes = new Map<string, { last: Promise<void>; waiting: Set<Activity> }>();

export function detailSource(id: string): Source {
  const input = { params: { id } };
  return { key: keyOf(DETAIL_ROUTE, input), route: DETAIL_ROUTE, input, paged: false, cached: true };
}

function update({ key, route, cached }: Source, change: Partial<Entry>): void {
  writeEntry(key, { ...entryAt(key), route, cached, ...change });
}

export function keep(source: Source, data: unknown): void {
  const earlier = useEntries.getState();
  const { key, route, cached } = source;
  const entry = { route, cached, data, updatedAt: serverNow() };
  const { [key]: agreed = entry, ...others } = agree({ ...earlier, [key]: entry }, earlier);
  useEntries.setState(others);
  writeEntry(key, agreed);
}

/** Rows shift between pages while the user reads, so a row may come twice. */
function joinPages(first: Page<Row>, next: Page<Row>): Page<Row> {
  const held = new Set(first.items.map(({ id }) => id));
  const fresh = next.items.filter(({ id }) => id === undefined || !held.has(id));
  return { ...first, items: [...first.items, ...fresh], nextCursor: next.nextCursor };
}

const fetchPage = (
  { route, input }: Source,
  paging: { cursor?: string; limit?: number },
): Promise<Page<Row>> =>
  call(route, { ...input, query: { ...input.query, ...paging } }) as Promise<Page<Row>>;

const heldPage = ({ key }: Source): Page<Row> | undefined => entryAt(key)?.data as Page<Row> | undefined;

/** Fetches as many rows as are shown, so that a refresh does not move the reader. */
async function fetchShownPages(source: Source): Promise<Page<Row>> {
  const wanted = Math.max(
    heldPage(source)?.items.length ?? 0,
    Number(source.input.query?.limit ?? PAGE_ROWS),
  );
  const limit = Math.min(wanted, MOST_ROWS_A_CALL);
  let page = await fetchPage(source, { limit });
  while (page.nextCursor && page.items.length < wanted) {
    page = joinPages(page, await fetchPage(source, { limit, cursor: page.nextCursor }));
  }
  return page;
}

async function fetchNextPage(source: Source): Promise<Page<Row> | undefined> {
  const held = heldPage(source);
  return held?.nextCursor ? joinPages(held, await fetchPage(source, { cursor: held.nextCursor })) : held;
}

function fail(source: Source, thrown: unknown): void {
  const error = toApiError(thrown);
  const isGone = error.code === 'not_found' || error.code === 'forbidden';
  if (isGone && source.route === DETAIL_ROUTE) {
    const { id } = source.input.params ?? {};
    useEntries.setState(mapCopies(useEntries.getState(), (copy) => (copy.id === id ? undefined : copy)));
  }
  update(source, { error, activity: undefined, ...(isGone && { data: undefined }) });
}

function enqueue(source: Source, activity: Activity, fetch: () => Promise<unknown>): Promise<void> {
  const lane = lanes.get(source.key) ?? { last: Promise.resolve(), waiting: new Set() };
  if (lane.waiting.has(activity)) return lane.last;
  const isWanted = (): boolean => lanes.get(source.key) === lane;
  const turn = lane.last.then(async () => {
    lane.waiting.delete(activity);
    if (!isWanted()) return;
    update(source, { activity });
    try {
      const data = await fetch();
      if (isWanted()) keep(source, data);
    } catch (thrown) {
      if (isWanted()) fail(source, thrown);
    }
    if (isWanted() && lane.last === turn) lanes.delete(source.key);
  });
  lane.waiting.add(activity);
  lane.last = turn;
  lanes.set(source.key, lane);
  return turn;
}

/** Never rejects: a failure is kept in the entry. */
export const refresh = (source: Source): Promise<void> =>
  enqueue(source, 'refreshing', () =>
    source.paged ? fetchShownPages(source) : call(source.route, source.input),
  );

export async function extend(source: Source): Promise<void> {
  if (!heldPage(source)?.nextCursor || entryAt(source.key)?.activity === 'extending') return;
  await enqueue(source, 'extending', () => fetchNextPage(source));
}

/** Drops all that is held, and the replies that are still on their way. */
export function forgetResources(): void {
  lanes.clear();
  useEntries.setState({}, true);
}
