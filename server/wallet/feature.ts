import type { walletRoutes } from '@shared/api/wallet';
import type { Core } from '../core/core';
import type { Handlers } from '../core/http/handlers';

export const walletFeature = (_needs: Core): Handlers<typeof walletRoutes> =>
  ({}) as Handlers<typeof walletRoutes>;
