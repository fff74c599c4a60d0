import type { Page } from '@shared/api/fields';
import type { RequestDetail, ServiceRequest } from '@shared/api/requests';
import type { RouteKey } from '@shared/api/routes';
import type { ServerMessage } from '@shared/api/socket';
import { isOpen } from '@shared/rules/status';
import type { Entries, Entry } from './store';

// One request is held in several places: its detail and any number of lists. These functions keep them agreed.

type Copy = ServiceRequest | RequestDetail;
type StatusHint = Extract<ServerMessage, { type: 'request.status' }>;

export const DETAIL_ROUTE = 'GET /requests/:id';
const LIST_ROUTES: readonly RouteKey[] = ['GET /requests', 'GET /jobs'];

export function copiesIn({ route, data }: Pick<Entry, 'route' | 'data'>): Copy[] {
  if (!data) return [];
  if (route === DETAIL_ROUTE) return [data as RequestDetail];
  return LIST_ROUTES.includes(route) ? (data as Page<ServiceRequest>).items : [];
}

const listsOnlyOpen = (key: string): boolean =>
  key.startsWith('GET /jobs ') || key.includes('["status","open"]');

/** Rewrites every copy, dropping those mapped to undefined. Untouched entries keep their identity. */
export function mapCopies(entries: Entries, change: (copy: Copy) => Copy | undefined): Entries {
  const rewrite = (key: string, entry: Entry): Entry => {
    const before = copiesIn(entry);
    const items = before.flatMap((copy) => change(copy) ?? []);
    if (items.length === before.length && items.every((copy, index) => copy === before[index])) return entry;
    if (entry.route === DETAIL_ROUTE) return { ...entry, data: items[0] };
    const kept = listsOnlyOpen(key) ? items.filter(({ status }) => isOpen(status)) : items;
    return { ...entry, data: { ...(entry.data as Page<Copy>), items: kept } };
  };
  return Object.fromEntries(Object.entries(entries).map(([key, entry]) => [key, rewrite(key, entry)]));
}

/** Lays newer fields over a copy. Where they bring no events, a timeline gains the one step that they prove. */
function advance(copy: Copy, newer: Partial<Copy> & Pick<Copy, 'status' | 'updatedAt'>): Copy {
  const merged = { ...copy, ...newer };
  if (!('events' in copy) || 'events' in newer || newer.status === copy.status) return merged;
  const events = [...copy.events, { status: newer.status, at: newer.updatedAt }];
  return { ...merged, events, position: null, etaSource: null, queuePlace: null };
}

/** Brings every copy up to the highest version in `entries` or `earlier`, so that nothing goes back. */
export function agree(entries: Entries, earlier: Entries): Entries {
  const newest = new Map<string, Copy>();
  for (const copy of [entries, earlier].flatMap((held) => Object.values(held).flatMap(copiesIn))) {
    const best = newest.get(copy.id);
    const isFuller = copy.version === best?.version && 'events' in copy && !('events' in best);
    if (!best || copy.version > best.version || isFuller) newest.set(copy.id, copy);
  }
  return mapCopies(entries, (copy) => {
    const best = newest.get(copy.id);
    return best && best.version > copy.version ? advance(copy, best) : copy;
  });
}

/** Shows a change at once, ahead of the fetch that brings its details. Contacts leave with the job. */
export function applyStatus(
  entries: Entries,
  { requestId, status, etaMin, at, version }: StatusHint,
): Entries {
  return mapCopies(entries, (copy) => {
    if (copy.id !== requestId || copy.version >= version) return copy;
    const changed = advance(copy, { status, etaMin, version, updatedAt: at });
    if (status === 'requested') return { ...changed, customer: null, mechanic: null, mechanicId: null };
    if (isOpen(status)) return changed;
    return { ...changed, customer: null, mechanic: copy.mechanic && { ...copy.mechanic, phone: null } };
  });
}
