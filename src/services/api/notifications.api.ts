import type {AppNotification} from '../../domain/community';
import type {ApiClient} from './apiClient';
import {fetchPage, type Page, type PageCursor} from './fetching';
import type {QueuedRequest} from './requestQueue';
import type {Schemas} from './schemas';

export function fetchNotifications(
  api: ApiClient,
  cursor: PageCursor,
): Promise<Page<AppNotification>> {
  return fetchPage(api, '/notifications', {cursor});
}

export async function fetchUnreadCount(api: ApiClient): Promise<number> {
  return (await api.get<Schemas['UnreadNotifications']>('/notifications/unread')).data.count;
}

export function buildMarkReadRequest(data: Schemas['NotificationsRead']): QueuedRequest {
  return {method: 'POST', url: '/notifications/read', data};
}
