import type { notificationRoutes } from '@shared/api/notifications';
import type { Core } from '../core/core';
import type { Handlers } from '../core/http/handlers';
import type { SmsSender } from '../core/sms';
import type { Hub } from '../realtime/hub';
import { serveInbox } from './inbox';
import { sendFallbackTexts } from './text-fallback';

export function notificationFeature(
  needs: Core & { hub: Hub; sms: SmsSender },
): Handlers<typeof notificationRoutes> {
  sendFallbackTexts(needs);
  return serveInbox(needs);
}
