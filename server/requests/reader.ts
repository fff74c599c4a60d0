import { sql, type SQL } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Profile } from '@shared/api/profiles';
import type { RequestDetail, ServiceRequest, StatusEvent } from '@shared/api/requests';
import { isOpen } from '@shared/rules/status';
import type { Core } from '../core/core';
import { isoText } from '../core/database/columns';
import { prepare, rowsOf } from '../core/database/statement';
import { notFound } from '../core/errors';
import { positionOf, type Sighting, type Sightings } from '../mechanics/sightings';
import { profileChanged } from '../profiles/profiles';
import { queuePlace, requestFields, withContactsFor } from './projection';

const REMEMBERED_JOBS = 10_000;

/** A request as the database holds it, before anything is hidden from its reader. */
export interface StoredRequest extends ServiceRequest {
  events: StatusEvent[];
  queuePlace: number | null;
}

export interface RequestReader {
  load: (id: string) => Promise<StoredRequest | undefined>;
  /** Those whose id `ids` selects, to change them: their places in the queue are not counted. */
  loadAll: (ids: SQL) => Promise<StoredRequest[]>;
  /** An open job as this instance last read or wrote it. It may be outdated, so it is never shown. */
  lastSeen: (id: string) => StoredRequest | undefined;
  remember: (request: StoredRequest) => void;
  /** Adds the live position, and hides what this reader may not see. */
  present: (request: StoredRequest, reader: Profile) => RequestDetail;
  presentInList: (request: ServiceRequest, reader: Profile) => ServiceRequest;
  /** Throws 404 unless the reader is its customer, its mechanic or an operator. */
  read: (id: string, reader: Profile) => Promise<RequestDetail>;
}

export const isPartyTo = ({ customerId, mechanicId }: ServiceRequest, { id, role }: Profile): boolean =>
  role === 'operator' || id === customerId || (id === mechanicId && role === 'mechanic');

const selectStored = (where: SQL, place: SQL): SQL => sql`
  select to_json(stored) as request from (
    select ${requestFields()}, ${place} as "queuePlace", (
      select json_agg(event) from (
        select status, ${isoText(sql`at`)} as at, reason,
          case when reason is not null or status in ('requested', 'assigned', 'cancelled')
            then (select name from profiles where id = actor_id) end as "actorName"
        from status_events where request_id = r.id order by version
      ) event
    ) as events
    from service_requests r where ${where}
  ) stored`;

export function createReader({ driver, bus, sightings }: Core & { sightings: Sightings }): RequestReader {
  const select = prepare<{ id: string }, { request: StoredRequest }>(
    driver,
    'load_request',
    selectStored(sql`r.id = ${sql.placeholder('id')}`, queuePlace),
  );
  const openJobs = new LRUCache<string, StoredRequest>({ max: REMEMBERED_JOBS });
  // The copies hold people's names, which change without the request's version.
  bus.subscribe(profileChanged, () => openJobs.clear());

  function remember(request: StoredRequest): void {
    if (request.mechanicId && isOpen(request.status)) openJobs.set(request.id, request);
    else openJobs.delete(request.id);
  }

  async function load(id: string): Promise<StoredRequest | undefined> {
    const request = (await select({ id }))[0]?.request;
    if (request) remember(request);
    return request;
  }

  function sightingOn({ id, status, mechanicId, assignedAt }: ServiceRequest): Sighting | undefined {
    const seen = status === 'en_route' && mechanicId ? sightings.latest(mechanicId) : undefined;
    if (seen?.heading?.requestId !== id) return undefined;
    // An old fix from before this assignment belongs to an earlier attempt at the same job.
    return sightings.recent(seen.mechanicId) || seen.at >= Date.parse(assignedAt ?? '') ? seen : undefined;
  }

  function present(request: StoredRequest, reader: Profile): RequestDetail {
    const { events } = request;
    const seen = sightingOn(request);
    const heading = seen?.heading;
    return withContactsFor(reader, {
      ...request,
      events:
        reader.role === 'operator' ? events : events.map((event) => ({ status: event.status, at: event.at })),
      position: seen ? positionOf(seen) : null,
      etaMin: heading?.etaMin ?? request.etaMin,
      etaSource: heading?.etaSource ?? null,
    });
  }

  return {
    load,
    async loadAll(ids) {
      const rows = await rowsOf<{ request: StoredRequest }>(
        driver,
        selectStored(sql`r.id = any(array(${ids}))`, sql`null`),
      );
      return rows.map(({ request }) => request);
    },
    lastSeen: (id) => openJobs.get(id),
    remember,
    present,
    presentInList(request, reader) {
      const heading = sightingOn(request)?.heading;
      return withContactsFor(reader, heading ? { ...request, etaMin: heading.etaMin } : request);
    },
    async read(id, reader) {
      const request = await load(id);
      if (!request || !isPartyTo(request, reader)) throw notFound();
      return present(request, reader);
    },
  };
}
