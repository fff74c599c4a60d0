import { hash, timingSafeEqual } from 'node:crypto';
import type { operationsRoutes } from '@shared/api/operations';
import type { Core } from '../core/core';
import { notFound, unauthorised } from '../core/errors';
import type { Handlers } from '../core/http/handlers';
import type { Hub } from '../realtime/hub';
import { auditLog, auditOperators } from './audit';
import { collectMetrics } from './metrics';

const digest = (text: string): Buffer => hash('sha256', text, 'buffer');

export function operationsFeature(needs: Core & { hub: Hub }): Handlers<typeof operationsRoutes> {
  const { config, log, routeWatchers } = needs;
  const scrape = config.metricsToken === undefined ? undefined : collectMetrics(needs);
  let openApi: Promise<string> | undefined;

  // The route's key is logged, never its address, whose path and query hold link tokens and coordinates.
  routeWatchers.push(auditOperators(needs), ({ requestId, route, status, durationMs, profile }) => {
    log.info({ requestId, route, status, ms: Math.round(durationMs), userId: profile?.id }, 'Answered');
    return undefined;
  });

  return {
    'GET /operator/audit': ({ query }) => auditLog(needs, query),

    'GET /metrics'({ headers: { authorization = '' } }) {
      if (!scrape) throw notFound();
      if (!timingSafeEqual(digest(authorization), digest(`Bearer ${config.metricsToken}`)))
        throw unauthorised();
      return scrape();
    },

    async 'GET /openapi.json'() {
      openApi ??= import('./openapi').then(({ openApiDocument }) => JSON.stringify(openApiDocument()));
      return { type: 'application/json', body: await openApi };
    },
  };
}
