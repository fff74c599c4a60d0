import { and, desc, eq, lt, type SQL } from 'drizzle-orm';
import type { customerCallRoutes, NewCall } from '@shared/api/calls';
import type { Profile } from '@shared/api/profiles';
import { hasPriority } from '../billing/priority';
import type { Core } from '../core/core';
import { pageBySeq, seqBefore } from '../core/database/paging';
import { refusing } from '../core/database/violations';
import { found, Refusal, unauthorised } from '../core/errors';
import type { Handlers } from '../core/http/handlers';
import { fingerprint, requireSameBody } from '../core/idempotency';
import type { Hub } from '../realtime/hub';
import { serviceRequests } from '../requests/tables';
import { tellOfCall, toCall } from './present';
import { callEnded, callPending, noSuchRequest } from './refusals';
import { calls, type CallRow } from './tables';

const refuse = refusing({
  one_pending_call: callPending,
  one_call_per_key: callPending,
  call_requests_user_id_profiles_id_fk: unauthorised,
});

const owned = (id: string, caller: Profile): SQL | undefined =>
  and(eq(calls.id, id), eq(calls.userId, caller.id));

export function customerCalls({ db, clock, hub }: Core & { hub: Hub }): Handlers<typeof customerCallRoutes> {
  const read = async (where: SQL | undefined): Promise<CallRow | undefined> =>
    (await db.select().from(calls).where(where))[0];

  async function create(caller: Profile, details: NewCall, idempotencyKey: string | null): Promise<CallRow> {
    if (details.requestId) {
      const isOwn = and(eq(serviceRequests.id, details.requestId), eq(serviceRequests.customerId, caller.id));
      if ((await db.$count(serviceRequests, isOwn)) === 0) throw noSuchRequest();
    }
    const createdAt = new Date(clock.now());
    const [call] = await db
      .insert(calls)
      .values({
        ...details,
        userId: caller.id,
        phone: caller.phone,
        status: 'pending',
        priority: hasPriority(caller.id, createdAt),
        idempotencyKey,
        bodyFingerprint: idempotencyKey && fingerprint(details),
        createdAt,
      })
      .returning()
      .catch(refuse);
    tellOfCall(hub, { userId: caller.id });
    return found(call);
  }

  return {
    async 'GET /calls'({ caller, query }) {
      const rows = await db
        .select()
        .from(calls)
        .where(and(eq(calls.userId, caller.id), lt(calls.seq, seqBefore(query))))
        .orderBy(desc(calls.seq))
        .limit(query.limit + 1);
      return pageBySeq(rows, query, (row) => toCall(row, clock.now()));
    },

    'GET /calls/:id': async ({ caller, params }) =>
      toCall(found(await read(owned(params.id, caller))), clock.now()),

    async 'POST /calls'({ caller, body, idempotencyKey }) {
      const call = await create(caller, body, idempotencyKey).catch(async (error: unknown) => {
        const isRepeatable = error instanceof Refusal && idempotencyKey !== null;
        const first =
          isRepeatable &&
          (await read(and(eq(calls.userId, caller.id), eq(calls.idempotencyKey, idempotencyKey))));
        if (!first) throw error;
        requireSameBody(first.bodyFingerprint, body);
        return first;
      });
      return toCall(call, clock.now());
    },

    async 'POST /calls/:id/withdraw'({ caller, params }) {
      const [withdrawn] = await db
        .update(calls)
        .set({ status: 'closed', withdrawn: true, handledAt: new Date(clock.now()) })
        .where(and(owned(params.id, caller), eq(calls.status, 'pending')))
        .returning();
      if (withdrawn) tellOfCall(hub, withdrawn);
      const call = withdrawn ?? found(await read(owned(params.id, caller)));
      if (!call.withdrawn) throw callEnded(call);
      return toCall(call, clock.now());
    },
  };
}
