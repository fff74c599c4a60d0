import type { sharingRoutes } from '@shared/api/sharing';
import type { Core } from '../core/core';
import type { Handlers } from '../core/http/handlers';

export const sharingFeature = (_needs: Core): Handlers<typeof sharingRoutes> =>
  ({}) as Handlers<typeof sharingRoutes>;
