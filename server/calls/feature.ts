import type { callRoutes } from '@shared/api/calls';
import type { Core } from '../core/core';
import type { Handlers } from '../core/http/handlers';
import type { Notifier } from '../notifications/notifier';
import type { Hub } from '../realtime/hub';
import { callQueue } from './call-queue';
import { customerCalls } from './customer-calls';

export const callFeature = (needs: Core & { hub: Hub; notifier: Notifier }): Handlers<typeof callRoutes> => ({
  ...customerCalls(needs),
  ...callQueue(needs),
});
