import { useEffect, useMemo } from 'react';
import type { RouteInput, RouteKey, RouteReply } from '@shared/api/routes';
import type { ApiError, CallInput } from '@/lib/api';
import { extend, refresh, type Source } from '@/lib/resources/fetching';
import { hintsOf, type Hint } from '@/lib/resources/hints';
import { keyOf, useEntries } from '@/lib/resources/store';
import { watch } from '@/lib/resources/watching';
import { useOnScreen } from './use-on-screen';

type ReadKey = Extract<RouteKey, `GET ${string}`>;
type PagedKey = { [Key in ReadKey]: RouteReply<Key> extends { nextCursor: unknown } ? Key : never }[ReadKey];
type ItemOf<Reply> = Reply extends { items: (infer Item)[] } ? Item : never;

interface Options {
  /** What makes it fetch again. The default follows from the path; see `hintsOf`. */
  hints?: readonly Hint[];
  /** False keeps it off the device: for searches, large replies and what is useless when old. */
  cached?: boolean;
}

/** A null input fetches nothing. */
type Arguments<Key extends RouteKey> =
  object extends RouteInput<Key>
    ? [input?: RouteInput<Key> | null, options?: Options]
    : [input: RouteInput<Key> | null, options?: Options];

export interface Resource<Data> {
  /** The newest copy, fetched or cached. It stays when a refresh fails, unless the server says it is gone. */
  data: Data | undefined;
  /** Why the last fetch failed. */
  error: ApiError | undefined;
  /** There is nothing to show yet, and no failure. */
  loading: boolean;
  /** When the server last confirmed `data`, on its clock. */
  updatedAt: number | undefined;
  /** Never rejects. */
  refresh: () => Promise<void>;
}

export interface PagedResource<Item, Data = unknown> extends Resource<Data> {
  items: Item[];
  hasMore: boolean;
  loadingMore: boolean;
  loadMore: () => Promise<void>;
}

const NO_ITEMS: never[] = [];

function useSource(
  route: RouteKey,
  paged: boolean,
  input: unknown = {},
  { hints = hintsOf(route), cached = true }: Options = {},
): PagedResource<unknown> {
  // Callers pass fresh literals on every render, so these are compared by value.
  const inputJson = JSON.stringify(input);
  const hintsJson = JSON.stringify(hints);
  const source = useMemo((): Source | null => {
    const given = JSON.parse(inputJson) as CallInput | null;
    return given && { key: keyOf(route, given), route, input: given, paged, cached };
  }, [route, inputJson, paged, cached]);

  const onScreen = useOnScreen();
  useEffect(
    () => (source && onScreen ? watch(source, JSON.parse(hintsJson) as Hint[]) : undefined),
    [source, onScreen, hintsJson],
  );

  const actions = useMemo(
    () => ({
      refresh: async () => (source ? refresh(source) : undefined),
      loadMore: async () => (source ? extend(source) : undefined),
    }),
    [source],
  );
  const { data, error, updatedAt, activity } = useEntries((entries) => source && entries[source.key]) ?? {};
  const page = data as { items?: unknown[]; nextCursor?: string | null } | undefined;
  return {
    ...actions,
    data,
    error,
    updatedAt,
    loading: source !== null && data === undefined && (!error || activity !== undefined),
    items: page?.items ?? NO_ITEMS,
    hasMore: Boolean(page?.nextCursor),
    loadingMore: activity === 'extending',
  };
}

/** A GET route's reply: the cached copy at once, then fetched, and kept live while its screen is shown. */
export function useResource<Key extends ReadKey>(
  route: Key,
  ...[input, options]: Arguments<Key>
): Resource<RouteReply<Key>> {
  return useSource(route, false, input, options) as Resource<RouteReply<Key>>;
}

/** `useResource` for a list that grows page by page. No row appears twice. */
export function usePagedResource<Key extends PagedKey>(
  route: Key,
  ...[input, options]: Arguments<Key>
): PagedResource<ItemOf<RouteReply<Key>>, RouteReply<Key>> {
  return useSource(route, true, input, options) as PagedResource<ItemOf<RouteReply<Key>>, RouteReply<Key>>;
}
