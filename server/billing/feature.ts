import type { billingRoutes } from '@shared/api/billing';
import type { Core } from '../core/core';
import type { Handlers } from '../core/http/handlers';

export const billingFeature = (_needs: Core): Handlers<typeof billingRoutes> =>
  ({}) as Handlers<typeof billingRoutes>;
