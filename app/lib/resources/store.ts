import { create } from 'zustand';
import type { RouteKey } from '@shared/api/routes';
import type { ApiError, CallInput } from '../api';

const ENTRIES_PER_ROUTE = 20;

/** What is known of one route with one input. */
export interface Entry {
  route: RouteKey;
  /** Whether it is written to the device. */
  cached: boolean;
  data?: unknown;
  /** When the server last confirmed `data`, on its clock. */
  updatedAt?: number;
  error?: ApiError;
  activity?: 'refreshing' | 'extending';
}

/** By key, the least recently written first. */
export type Entries = Readonly<Record<string, Entry>>;

export const useEntries = create<Entries>(() => ({}));

export function keyOf(route: RouteKey, { params = {}, query = {} }: CallInput = {}): string {
  const given = Object.entries({ ...params, ...query }).filter(([, value]) => value !== undefined);
  return `${route} ${JSON.stringify(given.sort(([a], [b]) => (a < b ? -1 : 1)))}`;
}

export const entryAt = (key: string): Entry | undefined => useEntries.getState()[key];

/** Each route keeps its newest entries, so that browsing many details never pushes out a list. */
export function writeEntry(key: string, entry: Entry): void {
  const others = Object.entries(useEntries.getState()).filter(([otherKey]) => otherKey !== key);
  const siblings = others.filter(([, { route, cached }]) => route === entry.route && cached === entry.cached);
  const evicted = siblings.length >= ENTRIES_PER_ROUTE ? siblings[0] : undefined;
  useEntries.setState(
    Object.fromEntries([...others.filter((other) => other !== evicted), [key, entry]]),
    true,
  );
}
