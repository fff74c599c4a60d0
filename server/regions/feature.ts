import type { coverageRoutes } from '@shared/api/coverage';
import type { Core } from '../core/core';
import type { Handlers } from '../core/http/handlers';

export const regionFeature = (_needs: Core): Handlers<typeof coverageRoutes> =>
  ({}) as Handlers<typeof coverageRoutes>;
