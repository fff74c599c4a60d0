import { sql } from 'drizzle-orm';
import type { requestRoutes, ServiceRequest } from '@shared/api/requests';
import type { Core } from '../core/core';
import { offsetOf, pageByOffset } from '../core/database/paging';
import { rowsOf } from '../core/database/statement';
import { found, Refusal } from '../core/errors';
import type { Handlers } from '../core/http/handlers';
import { asHandedBack, wasReleasedFrom } from './handed-back';
import type { Lifecycle } from './lifecycle';
import { queueOrder, requestJson } from './projection';
import type { RequestReader } from './reader';
import { isOpenSql, isUnderWaySql } from './tables';

export function requestFeature({
  db,
  driver,
  reader,
  lifecycle,
}: Core & { reader: RequestReader; lifecycle: Lifecycle }): Handlers<typeof requestRoutes> {
  return {
    'GET /requests/:id': ({ caller, params }) => reader.read(params.id, caller),

    'POST /requests': ({ caller, body, idempotencyKey }) =>
      lifecycle.create({ customerId: caller.id, details: body, actor: caller, idempotencyKey }),

    'POST /requests/:id/status'({ caller, params: { id }, body }) {
      const changing = lifecycle.changeStatus(id, caller, body);
      if (caller.role !== 'mechanic' || body.status !== 'requested') return changing;
      // A hand-back retried after a lost reply finds the job no longer theirs, which is what they wanted.
      return changing.then(asHandedBack, async (error: unknown) => {
        const isDone =
          error instanceof Refusal &&
          error.code === 'not_found' &&
          (await wasReleasedFrom(db, id, caller.id));
        if (!isDone) throw error;
        return asHandedBack(found(await reader.load(id)));
      });
    },

    'POST /requests/:id/pin': ({ caller, params, body }) => lifecycle.movePin(params.id, caller, body),
    'POST /requests/:id/acknowledge': ({ caller, params }) => lifecycle.acknowledge(params.id, caller),
    'POST /requests/:id/rating': ({ caller, params, body }) => lifecycle.rate(params.id, caller, body.rating),

    async 'GET /jobs'({ caller, query }) {
      const rows = await rowsOf<{ request: ServiceRequest }>(
        driver,
        sql`select ${requestJson} as request from service_requests r where mechanic_id = ${caller.id} and ${isOpenSql}
            order by ${isUnderWaySql} desc, ${queueOrder} offset ${offsetOf(query)} limit ${query.limit + 1}`,
      );
      return pageByOffset(
        rows.map(({ request }) => reader.presentInList(request, caller)),
        query,
      );
    },
  };
}
