import { sql } from 'drizzle-orm';
import type { dispatchRoutes } from '@shared/api/dispatch';
import type { ServiceRequest } from '@shared/api/requests';
import type { Core } from '../core/core';
import { offsetOf, pageByOffset } from '../core/database/paging';
import { rowsOf } from '../core/database/statement';
import type { Handlers } from '../core/http/handlers';
import type { Lifecycle } from '../requests/lifecycle';
import { queueOrder, requestJson } from '../requests/projection';

export const dispatchFeature = ({
  driver,
  lifecycle,
}: Core & { lifecycle: Lifecycle }): Handlers<typeof dispatchRoutes> => ({
  async 'GET /operator/queue'({ query }) {
    const rows = await rowsOf<{ request: ServiceRequest }>(
      driver,
      sql`select ${requestJson} as request from service_requests r where status = 'requested'
          order by ${queueOrder} offset ${offsetOf(query)} limit ${query.limit + 1}`,
    );
    return pageByOffset(
      rows.map(({ request }) => request),
      query,
    );
  },
  'POST /operator/requests/:id/assign': ({ caller, params, body }) =>
    lifecycle.assign(params.id, caller, { ...body, etaMin: null }),
});
