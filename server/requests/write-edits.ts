import { sql, type SQL } from 'drizzle-orm';
import { insertDrafts } from '../notifications/notifier';
import { isEligible } from './eligibility';
import type { StoredRequest } from './reader';

/** A request as it will be, with what its event needs. */
export interface Written extends StoredRequest {
  newMechanicId: string | null;
  releasedId: string | null;
  reason: string | null;
  /** Null for a change that adds nothing to the timeline. */
  stepAt: string | null;
  isRating: boolean;
}

const sqlTypes = {
  id: 'uuid',
  version: 'int',
  status: 'text',
  mechanicId: 'uuid',
  etaMin: 'int',
  outcome: 'text',
  rating: 'int',
  lat: 'float8',
  lng: 'float8',
  address: 'text',
  landmark: 'text',
  updatedAt: 'timestamptz',
  expiresAt: 'timestamptz',
  assignedAt: 'timestamptz',
  acknowledgedAt: 'timestamptz',
  newMechanicId: 'uuid',
  releasedId: 'uuid',
  reason: 'text',
  stepAt: 'timestamptz',
  isRating: 'boolean',
} satisfies Partial<Record<keyof Written, string>>;

/** The fields that the statements read from `edits`. */
export const writtenFields = Object.keys(sqlTypes);

const value = sql.placeholder;
const columns = sql.raw(
  Object.entries(sqlTypes)
    .map(([name, type]) => `"${name}" ${type}`)
    .join(),
);

// One statement, so each row, its event and its notifications commit together in one round trip. The share
// lock makes a withdrawal of verification wait for an assignment, and so find the job to hand back.
// The profile is locked before it, in the order that deleting the account takes them.
const writeEdits = (edits: SQL, whenLocked: SQL): SQL => sql`
  with changed as (
    update service_requests r
    set (version, status, mechanic_id, eta_min, outcome, rating, lat, lng, address, landmark,
         updated_at, expires_at, assigned_at, acknowledged_at) =
      (e.version, e.status, "mechanicId", "etaMin", e.outcome, e.rating, e.lat, e.lng, e.address, e.landmark,
       "updatedAt", "expiresAt", "assignedAt", "acknowledgedAt")
    from ${edits} e
    where r.id = e.id and r.version = e.version - 1 and ("newMechanicId" is null
      or exists (select from profiles join mechanics on profile_id = profiles.id
        where profiles.id = "newMechanicId" and ${isEligible}
        for key share of profiles ${whenLocked} for share of mechanics ${whenLocked}))
    returning e.*
  ), event as (
    insert into status_events (request_id, version, status, eta_min, actor_id, released_mechanic_id, reason, at)
    select id, version, status, "etaMin", ${value('actorId')}, "releasedId", reason, "stepAt"
    from changed where "stepAt" is not null
  ), rated as (
    update mechanics set rating_sum = rating_sum + rating, rating_count = rating_count + 1
    from changed where "isRating" and profile_id = "mechanicId"
  ), notified as (${insertDrafts(value('drafts'), sql`"requestId" in (select id from changed)`)})
  select id from changed`;

export const writeOne = writeEdits(
  sql`(select * from json_to_record(${value('edits')}::text::json) as edit (${columns}))`,
  sql``,
);

/** Passes over whatever another transaction holds: one that waited while holding many rows could deadlock. */
export const writeMany = writeEdits(
  sql`(select * from json_to_recordset(${value('edits')}::text::json) as edit (${columns})
       where exists (select from service_requests where id = edit.id for no key update skip locked))`,
  sql`skip locked`,
);
