import { and, eq, sql } from 'drizzle-orm';
import type { Profile } from '@shared/api/profiles';
import type { NewRequest } from '@shared/api/requests';
import { nextClosing } from '@shared/rules/hours';
import { iso } from '@shared/rules/india-time';
import { hasPriority } from '../billing/priority';
import type { Core } from '../core/core';
import { prepare } from '../core/database/statement';
import { refusing } from '../core/database/violations';
import { found, Refusal } from '../core/errors';
import { fingerprint, requireSameBody } from '../core/idempotency';
import { randomCode } from '../core/random-code';
import type { Coverage } from '../coverage/coverage';
import { requireServiceOpen } from '../service/require-open';
import { changeOf, requestChanged } from './changes';
import { requestJson } from './projection';
import type { RequestReader, StoredRequest } from './reader';
import { noSuchVehicle, notCovered, openRequest } from './refusals';
import { serviceRequests } from './tables';

export interface Submission {
  customerId: string;
  details: NewRequest;
  /** The customer, or the operator whom they rang. */
  actor: Profile;
  reason?: string | null;
  idempotencyKey: string | null;
}

// Random, so that an impostor cannot work it out. Two requests may rarely share one, which harms nothing.
const REF_LENGTH = 6;

const value = sql.placeholder;

// The lock on the profile keeps a customer who is being made staff from slipping a request in.
// The place in the queue is left to the next read: counting it here would slow every submit in a rush.
const insertRequest = sql`
  with r as (
    insert into service_requests (status, ref, customer_id, vehicle_id, vehicle, region_id, category, description, lat, lng,
      address, landmark, priority, idempotency_key, body_fingerprint, created_at, updated_at, expires_at)
    select 'requested', ${value('ref')}, owner_id, id,
      jsonb_build_object('type', type, 'make', make, 'model', model, 'year', year, 'regNo', reg_no),
      ${value('regionId')}, ${value('category')}, ${value('description')}, ${value('lat')}, ${value('lng')},
      ${value('address')}, ${value('landmark')}, ${hasPriority(sql`owner_id`, value('now'))},
      ${value('idempotencyKey')}, ${value('bodyFingerprint')}, ${value('now')}, ${value('now')}, ${value('expiresAt')}
    from vehicles where id = ${value('vehicleId')} and owner_id = ${value('customerId')}
      and exists (select from profiles where id = owner_id and role = 'customer' for key share)
    returning *
  ), event as (
    insert into status_events (request_id, version, status, actor_id, reason, at)
    select id, version, status, ${value('actorId')}, ${value('reason')}, created_at from r
  )
  select ${requestJson} as request from r`;

const refuse = refusing({
  one_open_request: openRequest,
  one_request_per_key: openRequest,
  service_requests_vehicle_id_vehicles_id_fk: noSuchVehicle,
  service_requests_customer_id_profiles_id_fk: noSuchVehicle,
});

export function requestCreator(
  needs: Core & { coverage: Coverage; reader: RequestReader },
): (submission: Submission) => Promise<StoredRequest> {
  const { db, driver, clock, bus, coverage, reader } = needs;
  const insert = prepare<object, { request: StoredRequest }>(driver, 'create_request', insertRequest);

  async function create({
    customerId,
    details,
    actor,
    reason = null,
    idempotencyKey,
  }: Submission): Promise<StoredRequest> {
    const now = clock.now();
    requireServiceOpen(now);
    const region = coverage.regionAt(details);
    if (!region) throw notCovered();
    const [row] = await insert({
      ...details,
      customerId,
      ref: randomCode(REF_LENGTH),
      regionId: region.id,
      actorId: actor.id,
      reason,
      idempotencyKey,
      bodyFingerprint: idempotencyKey && fingerprint(details),
      now: iso(now),
      expiresAt: iso(nextClosing(now)),
    }).catch(refuse);
    if (!row) throw noSuchVehicle();
    const { request } = row;
    bus.publish(requestChanged, changeOf(request));
    request.events = [{ status: 'requested', at: request.createdAt, reason, actorName: actor.name }];
    request.queuePlace = null;
    return request;
  }

  // A repeated key always ends in some refusal, so it is looked up only then, and overrules it.
  return (submission) =>
    create(submission).catch(async (error: unknown) => {
      const { customerId, idempotencyKey, details } = submission;
      if (!(error instanceof Refusal) || !idempotencyKey) throw error;
      const [first] = await db
        .select({ id: serviceRequests.id, bodyFingerprint: serviceRequests.bodyFingerprint })
        .from(serviceRequests)
        .where(
          and(eq(serviceRequests.customerId, customerId), eq(serviceRequests.idempotencyKey, idempotencyKey)),
        );
      if (!first) throw error;
      requireSameBody(first.bodyFingerprint, details);
      return found(await reader.load(first.id));
    });
}
