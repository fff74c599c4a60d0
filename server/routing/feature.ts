import type { routingRoutes } from '@shared/api/routing';
import type { Core } from '../core/core';
import type { Handlers } from '../core/http/handlers';

export const routingFeature = (_needs: Core): Handlers<typeof routingRoutes> =>
  ({}) as Handlers<typeof routingRoutes>;
