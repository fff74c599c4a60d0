import { useResource } from './use-resource';

export const useUnreadCount = (): number => useResource('GET /notification-count').data?.unread ?? 0;
