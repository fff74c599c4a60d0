import type { Page } from '@shared/api/fields';
import { readForAccount, writeForAccount } from '../account-storage';
import { useClockOffset } from '../clock';
import { stopAll } from '../signal';
import { useEntries, type Entries, type Entry } from './store';

const NAME = 'cache';
/** Well under the 2 MB that Android reads as one row, even at three bytes a letter. */
const CACHE_CHARACTERS = 400_000;
const ROWS_PER_LIST = 60;
const WRITE_DELAY_MS = 200;

interface Cache {
  entries: Entries;
  clockOffsetMs: number | null;
}

function firstRows(data: unknown): unknown {
  const { items } = data as Partial<Page<unknown>>;
  if (!items || items.length <= ROWS_PER_LIST) return data;
  return { ...(data as object), items: items.slice(0, ROWS_PER_LIST), nextCursor: null };
}

/** The most recently written entries that fit. */
function entriesToStore(): Entries {
  const kept: [string, Entry][] = [];
  let room = CACHE_CHARACTERS;
  for (const [key, { route, cached, data, updatedAt }] of Object.entries(useEntries.getState()).reverse()) {
    if (!cached || !data) continue;
    const stored: [string, Entry] = [key, { route, cached, data: firstRows(data), updatedAt }];
    const size = JSON.stringify(stored).length;
    if (size > room) continue;
    room -= size;
    kept.unshift(stored);
  }
  return Object.fromEntries(kept);
}

export async function restoreCache(accountId: string): Promise<void> {
  const cache = await readForAccount<Cache>(NAME, accountId);
  if (!cache) return;
  useEntries.setState((fetched) => ({ ...cache.entries, ...fetched }), true);
  useClockOffset.setState(({ offsetMs }) => ({ offsetMs: offsetMs ?? cache.clockOffsetMs }));
}

/** Writes the resources to the device shortly after they change, until the returned function is called. */
export function keepCacheWritten(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function write(): void {
    timer = undefined;
    const cache: Cache = { entries: entriesToStore(), clockOffsetMs: useClockOffset.getState().offsetMs };
    void writeForAccount(NAME, cache);
  }
  return stopAll(
    useEntries.subscribe(() => (timer ??= setTimeout(write, WRITE_DELAY_MS))),
    () => clearTimeout(timer),
  );
}
