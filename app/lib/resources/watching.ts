import type { RequestDetail } from '@shared/api/requests';
import type { RouteKey } from '@shared/api/routes';
import { isOpen } from '@shared/rules/status';
import { replies } from '../api';
import { useLanguage } from '../language';
import { useOnline } from '../online';
import { useSession } from '../session-store';
import { stopAll } from '../signal';
import { eventsMissed, onSocket } from '../socket';
import { detailSource, keep, refresh, type Source } from './fetching';
import { hintsOf, type Hint } from './hints';
import { applyStatus, copiesIn, DETAIL_ROUTE } from './request-copies';
import { useEntries } from './store';

interface Watcher {
  source: Source;
  hints: readonly Hint[];
}

const watchers = new Set<Watcher>();

/** Fetches a resource now and whenever one of `hints` arrives, until the returned function is called. */
export function watch(source: Source, hints: readonly Hint[]): () => void {
  const watcher = { source, hints };
  const isLive = [...watchers].some((other) => other.source.key === source.key);
  if (!isLive || !useEntries.getState()[source.key]) void refresh(source);
  watchers.add(watcher);
  return () => void watchers.delete(watcher);
}

function refreshWhere(isAffected: (watcher: Watcher) => boolean): void {
  for (const watcher of watchers) if (isAffected(watcher)) void refresh(watcher.source);
}

const refreshWatched = (): void => refreshWhere(() => true);

const takeHint = (hint: Hint): void => refreshWhere(({ hints }) => hints.includes(hint));

/** Also off screen, so that the other party's number leaves the device once the job ends or changes hands. */
function recheckOpenRequests(onlyId?: string): void {
  if (useSession.getState().profile?.role === 'operator') return;
  const copies = Object.values(useEntries.getState()).flatMap(copiesIn);
  const open = copies.filter(({ id, status }) => isOpen(status) && id === (onlyId ?? id));
  for (const id of new Set(open.map((copy) => copy.id))) void refresh(detailSource(id));
}

const isRequestDetail = (reply: unknown): reply is RequestDetail =>
  reply instanceof Object && 'ref' in reply && 'version' in reply && 'events' in reply;

function followWrite({ route, reply }: { route: RouteKey; reply: unknown }): void {
  if (route.startsWith('GET ')) return;
  if (isRequestDetail(reply)) keep(detailSource(reply.id), reply);
  hintsOf(route).forEach(takeHint);
}

/** Keeps the resources on screen in step with the server. */
export const followServer = (): (() => void) =>
  stopAll(
    replies.listen(followWrite),
    onSocket('changed', ({ topic }) => takeHint(topic)),
    onSocket('notification', () => takeHint('inbox')),
    onSocket('queue.changed', () => takeHint('requests')),
    onSocket('request.status', (message) => {
      const { key } = detailSource(message.requestId);
      useEntries.setState(applyStatus(useEntries.getState(), message));
      recheckOpenRequests(message.requestId);
      refreshWhere(
        ({ source, hints }) =>
          hints.includes('requests') && (source.route !== DETAIL_ROUTE || source.key === key),
      );
    }),
    eventsMissed.listen(() => {
      refreshWatched();
      recheckOpenRequests();
    }),
    useOnline.subscribe((online) => {
      if (online)
        refreshWhere(({ source }) => useEntries.getState()[source.key]?.error?.isTransient === true);
    }),
    // The server words notifications and plans in the caller's language.
    useLanguage.subscribe(refreshWatched),
  );
