import type { accountRoutes } from '@shared/api/account';
import type { Core } from '../core/core';
import type { Handlers } from '../core/http/handlers';

export const accountFeature = (_needs: Core): Handlers<typeof accountRoutes> =>
  ({}) as Handlers<typeof accountRoutes>;
