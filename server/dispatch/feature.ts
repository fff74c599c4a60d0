import type { dispatchRoutes } from '@shared/api/dispatch';
import { offsetOf, pageByOffset } from '../core/database/paging';
import type { Handlers } from '../core/http/handlers';
import type { Hub } from '../realtime/hub';
import { listRequests, summarise } from './board';
import { findCaller, findCustomer, saveCallerVehicle } from './callers';
import { excludedFrom } from './crew';
import { createDispatcher, type DispatchNeeds } from './dispatcher';
import { todaysFigures } from './figures';
import { liveMap } from './live-map';
import { confirmPlan, proposePlan } from './queue-plans';

export function dispatchFeature(needs: DispatchNeeds & { hub: Hub }): Handlers<typeof dispatchRoutes> {
  const { db, clock, hub, lifecycle } = needs;
  const dispatcher = createDispatcher(needs);

  return {
    'GET /operator/queue': ({ query }) => listRequests(needs, 'queue', query),
    'GET /operator/active': ({ query }) => listRequests(needs, 'active', query),
    'GET /operator/alerts': ({ query }) => listRequests(needs, 'alerts', query),
    'GET /operator/expired': ({ query }) => listRequests(needs, 'expired', query),
    'GET /operator/summary': ({ query }) => summarise(needs, query.regionId),
    'GET /operator/map': ({ query }) => liveMap(needs, query.regionId),
    'GET /operator/figures': ({ query }) => todaysFigures(needs, query.regionId),

    async 'GET /operator/requests/:id/candidates'({ params: { id }, query }) {
      const [ranked, excluded] = await Promise.all([
        dispatcher.candidates(id, offsetOf(query) + query.limit + 1),
        excludedFrom(needs, id),
      ]);
      return { ...pageByOffset(ranked.slice(offsetOf(query)), query), excluded };
    },
    'POST /operator/requests/:id/assign': ({ caller, params, body }) =>
      dispatcher.assign(params.id, caller, body),
    'POST /operator/requests/:id/assign-best': ({ caller, params }) =>
      dispatcher.assignBest(params.id, caller),
    'GET /operator/queue/plan': ({ query }) => proposePlan(needs, query.regionId),

    async 'POST /operator/queue/plan'({ caller, body: { assignments }, language }) {
      const { assigned, refused } = await confirmPlan(needs, dispatcher, assignments, caller);
      return {
        assigned,
        refused: refused.map(({ requestId, refusal: { code, phrase } }) => ({
          requestId,
          code,
          message: phrase[language],
        })),
      };
    },

    'POST /operator/callers/find': ({ body }) => findCaller(db, body.phone),

    async 'POST /operator/callers/:id/vehicles'({ params: { id }, body }) {
      const vehicle = await saveCallerVehicle(db, id, body, clock.now());
      hub.tell(id, { type: 'changed', topic: 'vehicles' });
      return vehicle;
    },

    async 'POST /operator/requests'({ caller, body: { customerId, reason, ...details }, idempotencyKey }) {
      await findCustomer(db, 'id', customerId);
      return lifecycle.create({ customerId, details, actor: caller, reason, idempotencyKey });
    },
  };
}
