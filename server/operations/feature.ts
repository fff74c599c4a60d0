import type { operationsRoutes } from '@shared/api/operations';
import type { Core } from '../core/core';
import type { Handlers } from '../core/http/handlers';

export const operationsFeature = (_needs: Core): Handlers<typeof operationsRoutes> =>
  ({}) as Handlers<typeof operationsRoutes>;
