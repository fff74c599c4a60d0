import { z } from 'zod';
import { roles } from '../rules/profile';
import { id, instant, page, pageQuery } from './fields';
import { routeTable } from './route';

const notification = z.object({
  id,
  kind: z.string().describe('What happened, such as `assigned`; more kinds may be added'),
  title: z.string(),
  body: z.string(),
  requestId: id.nullable(),
  callId: id.nullable(),
  read: z.boolean(),
  createdAt: instant,
});
export type InboxItem = z.output<typeof notification>;

const unreadCount = z.object({ unread: z.int().describe('Counted up to 100') });

export const notificationRoutes = routeTable({
  'GET /notifications': {
    summary: 'The caller’s inbox, in the language of the Accept-Language header',
    access: roles,
    query: pageQuery,
    reply: page(notification),
  },
  'GET /notifications/missed': {
    summary: 'The last hour’s notifications that no app has shown and that are still true, oldest first',
    access: roles,
    reply: z.object({ items: z.array(notification) }),
  },
  'GET /notification-count': {
    summary: 'How many notifications are unread',
    access: roles,
    reply: unreadCount,
  },
  'POST /notifications/read-all': {
    summary: 'Mark every notification read',
    access: roles,
    reply: unreadCount,
  },
  'POST /notifications/:id/read': {
    summary: 'Mark one notification read',
    access: roles,
    reply: notification,
  },
});
