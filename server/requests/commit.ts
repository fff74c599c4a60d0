import { sql } from 'drizzle-orm';
import type { Profile } from '@shared/api/profiles';
import { iso } from '@shared/rules/india-time';
import type { Core } from '../core/core';
import { prepare } from '../core/database/statement';
import { refusing } from '../core/database/violations';
import { insertDrafts, type Notifier } from '../notifications/notifier';
import { changeOf, requestChanged } from './changes';
import type { Edit } from './edits';
import { noticesOf } from './notices';
import type { StoredRequest } from './reader';
import { mechanicBusy } from './refusals';

/** Gives the changed request, or undefined when someone else got there first. */
export type Commit = (
  before: StoredRequest,
  edit: Edit & { mechanic?: StoredRequest['mechanic'] },
  actor: Profile | null,
) => Promise<StoredRequest | undefined>;

/** The rule for a `mechanics` row and the request `r`. */
export const isEligible = sql`(verified and mechanics.region_id = r.region_id and r.vehicle ->> 'type' = any(vehicle_types))`;

const value = sql.placeholder;

// One statement, so the row, its event and its notifications commit together in one round trip. The share
// lock makes a withdrawal of verification wait for an assignment, and so find the job to hand back.
const updateRequest = sql`
  with changed as (
    update service_requests r
    set (version, status, mechanic_id, eta_min, outcome, rating, lat, lng, address, landmark,
         updated_at, expires_at, assigned_at, acknowledged_at) = (
      select r.version + 1, * from json_to_record(${value('row')}::text::json) as edited (
        status text, "mechanicId" uuid, "etaMin" int, outcome text, rating int, lat float8, lng float8, address text,
        landmark text, "updatedAt" timestamptz, "expiresAt" timestamptz, "assignedAt" timestamptz, "acknowledgedAt" timestamptz
      ))
    where id = ${value('id')} and version = ${value('version')} and (
      ${value('newMechanicId')}::uuid is null
      or exists (select from mechanics where profile_id = ${value('newMechanicId')} and ${isEligible} for share))
    returning id, version, status, eta_min, mechanic_id, rating
  ), event as (
    insert into status_events (request_id, version, status, eta_min, actor_id, released_mechanic_id, reason, at)
    select id, version, status, eta_min, ${value('actorId')}, ${value('releasedId')}, ${value('reason')}, step.at
    from changed, (select ${value('stepAt')}::timestamptz as at) step where step.at is not null
  ), rated as (
    update mechanics set rating_sum = rating_sum + rating, rating_count = rating_count + 1
    from changed where ${value('isRating')} and profile_id = mechanic_id
  ), notified as (${insertDrafts(value('drafts'), sql`exists (select from changed)`)})
  select version from changed`;

/** The fields that the statement reads from `row`. */
const writtenFields: (keyof StoredRequest)[] = [
  'status',
  'mechanicId',
  'etaMin',
  'outcome',
  'rating',
  'lat',
  'lng',
  'address',
  'landmark',
  'updatedAt',
  'expiresAt',
  'assignedAt',
  'acknowledgedAt',
];

const refuse = refusing({ one_job_under_way: mechanicBusy });

/** The one place where a stored request changes. */
export function committer({ driver, clock, bus, notifier }: Core & { notifier: Notifier }): Commit {
  const update = prepare<object, { version: number }>(driver, 'update_request', updateRequest);

  return async (before, edit, actor) => {
    const { fields, step } = edit;
    const after: StoredRequest = {
      ...before,
      ...fields,
      version: before.version + 1,
      updatedAt: iso(clock.now()),
    };
    const changesHands = after.mechanicId !== before.mechanicId;
    if (changesHands) after.mechanic = edit.mechanic ?? null;
    // A timeline never runs backwards, whatever a phone's or another instance's clock says.
    const stepAt = step && iso(Math.max(step.at, Date.parse(before.events.at(-1)?.at ?? before.createdAt)));
    if (step && stepAt) {
      after.status = step.status;
      after.queuePlace = null;
      after.events = [
        ...before.events,
        { status: step.status, at: stepAt, reason: step.reason, actorName: actor?.name },
      ];
    }
    const actorId = actor?.id ?? null;
    const releasedId = changesHands ? before.mechanicId : null;
    const drafts = noticesOf(before, after, edit, actorId).map(notifier.draft);

    const [written] = await update({
      id: before.id,
      version: before.version,
      row: JSON.stringify(after, writtenFields),
      newMechanicId: changesHands ? after.mechanicId : null,
      releasedId,
      actorId,
      reason: step?.reason ?? null,
      stepAt: stepAt ?? null,
      isRating: fields.rating !== undefined,
      drafts: JSON.stringify(drafts),
    }).catch(refuse);
    if (!written) return undefined;
    bus.publish(requestChanged, changeOf(after, releasedId));
    notifier.announce(drafts);
    return after;
  };
}
