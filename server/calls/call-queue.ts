import { and, asc, desc, eq, inArray, isNotNull, isNull, lte, or, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { callQueueRoutes, QueuedCall } from '@shared/api/calls';
import type { Profile } from '@shared/api/profiles';
import { CLAIM_MS } from '@shared/rules/call';
import { openStatuses } from '@shared/rules/status';
import type { Core } from '../core/core';
import { offsetOf, pageByOffset } from '../core/database/paging';
import { found } from '../core/errors';
import type { Handlers } from '../core/http/handlers';
import { insertDrafts, type Notifier } from '../notifications/notifier';
import { profiles } from '../profiles/tables';
import type { Hub } from '../realtime/hub';
import { serviceRequests } from '../requests/tables';
import { tellOfCall, toCall } from './present';
import { callEnded, claimedBy } from './refusals';
import { calls } from './tables';

const operators = alias(profiles, 'operators');
const isPending = eq(calls.status, 'pending');

const lists = {
  pending: { where: isPending, order: [desc(calls.priority), asc(calls.createdAt), asc(calls.seq)] },
  handled: { where: isNotNull(calls.handledAt), order: [desc(calls.handledAt), desc(calls.seq)] },
};

export function callQueue(needs: Core & { hub: Hub; notifier: Notifier }): Handlers<typeof callQueueRoutes> {
  const { db, clock, hub, notifier } = needs;

  async function select(where: SQL, order: SQL[], limit: number, offset: number): Promise<QueuedCall[]> {
    const { id, ref, status, category, address } = serviceRequests;
    const rows = await db
      .select({
        call: calls,
        name: profiles.name,
        operator: { id: operators.id, name: operators.name },
        openRequest: { id, ref, status, category, address },
      })
      .from(calls)
      .innerJoin(profiles, eq(profiles.id, calls.userId))
      .leftJoin(operators, eq(operators.id, calls.operatorId))
      .leftJoin(
        serviceRequests,
        and(eq(serviceRequests.customerId, calls.userId), inArray(status, [...openStatuses])),
      )
      .where(where)
      .orderBy(...order)
      .limit(limit)
      .offset(offset);
    const now = clock.now();
    return rows.map(({ call, ...rest }) => ({
      ...toCall(call, now),
      ...rest,
      operatorNote: call.operatorNote,
    }));
  }

  const read = async (id: string): Promise<QueuedCall> =>
    found((await select(eq(calls.id, id), [], 1, 0))[0]);

  const isFreeFor = (id: string, operator: Profile): SQL | undefined =>
    and(
      eq(calls.id, id),
      isPending,
      or(
        isNull(calls.claimedAt),
        eq(calls.operatorId, operator.id),
        lte(calls.claimedAt, new Date(clock.now() - CLAIM_MS)),
      ),
    );

  function refuse(call: QueuedCall): never {
    throw call.status === 'pending' ? claimedBy(call.operator?.name ?? '…') : callEnded(call);
  }

  return {
    async 'GET /operator/calls'({ query }) {
      const { where, order } = lists[query.status];
      return pageByOffset(await select(where, order, query.limit + 1, offsetOf(query)), query);
    },

    async 'POST /operator/calls/:id/claim'({ caller, params: { id } }) {
      const claim = { operatorId: caller.id, claimedAt: new Date(clock.now()) };
      const [claimed] = await db.update(calls).set(claim).where(isFreeFor(id, caller)).returning();
      if (!claimed) return refuse(await read(id));
      tellOfCall(hub, claimed);
      return read(id);
    },

    async 'DELETE /operator/calls/:id/claim'({ caller, params: { id } }) {
      const [released] = await db
        .update(calls)
        .set({ operatorId: null, claimedAt: null })
        .where(and(eq(calls.id, id), isPending, eq(calls.operatorId, caller.id)))
        .returning();
      if (released) tellOfCall(hub, released);
      return read(id);
    },

    async 'PATCH /operator/calls/:id'({ caller, params: { id }, body: { status, note } }) {
      const result = { status, operatorId: caller.id, operatorNote: note, handledAt: new Date(clock.now()) };
      const notice = await db.transaction(async (tx) => {
        const [handled] = await tx.update(calls).set(result).where(isFreeFor(id, caller)).returning();
        if (!handled) return undefined;
        const draft = notifier.draft({ userId: handled.userId, kind: `call_${status}`, callId: id });
        await tx.execute(insertDrafts(JSON.stringify([draft])));
        return draft;
      });
      if (notice) {
        notifier.announce([notice]);
        tellOfCall(hub, notice);
      }
      const call = await read(id);
      // The same operator's same result is a retry after a lost reply.
      return call.status === status && call.operator?.id === caller.id && !call.withdrawn
        ? call
        : refuse(call);
    },
  };
}
