import type { callRoutes } from '@shared/api/calls';
import type { Core } from '../core/core';
import type { Handlers } from '../core/http/handlers';

export const callFeature = (_needs: Core): Handlers<typeof callRoutes> => ({}) as Handlers<typeof callRoutes>;
