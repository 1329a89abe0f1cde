import type {AppNotification} from '../../domain/community';
import type {ApiClient} from './apiClient';
import {type ApiRequest, buildRequest, type Page, type PageCursor, sendRequest} from './requests';
import type {Schemas} from './schemas';

export function fetchNotifications(
  api: ApiClient,
  cursor: PageCursor,
): Promise<Page<AppNotification>> {
  return sendRequest(api, 'GET /notifications', {query: {cursor}});
}

export async function fetchUnreadCount(api: ApiClient): Promise<number> {
  return (await sendRequest(api, 'GET /notifications/unread', {})).count;
}

export function buildMarkReadRequest(data: Schemas['NotificationsRead']): ApiRequest {
  return buildRequest('POST /notifications/read', {body: data});
}
