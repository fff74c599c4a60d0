import type { notificationRoutes } from '@shared/api/notifications';
import type { Core } from '../core/core';
import type { Handlers } from '../core/http/handlers';

export const notificationFeature = (_needs: Core): Handlers<typeof notificationRoutes> =>
  ({}) as Handlers<typeof notificationRoutes>;
