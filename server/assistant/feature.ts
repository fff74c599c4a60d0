import type { assistantRoutes } from '@shared/api/assistant';
import type { Core } from '../core/core';
import type { Handlers } from '../core/http/handlers';

export const assistantFeature = (_needs: Core): Handlers<typeof assistantRoutes> =>
  ({}) as Handlers<typeof assistantRoutes>;
