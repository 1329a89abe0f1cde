import {useQuery} from '@tanstack/react-query';
import {useCallback, useEffect} from 'react';

import {useServices} from '../core/contexts';
import type {AppNotification} from '../domain/community';
import {
  buildMarkReadRequest,
  fetchNotifications,
  fetchUnreadCount,
} from '../services/api/notifications.api';
import {type PagedList, usePagedQuery} from './paging';
import {enqueueRequest} from './requestQueue';

const UNREAD_COUNT_QUERY_KEY = ['notifications', 'unreadCount'];

export function useUnreadCount(): {unreadCount: number; refreshCount(): void} {
  const {api} = useServices();
  const {data, refetch} = useQuery({
    queryKey: UNREAD_COUNT_QUERY_KEY,
    queryFn: () => fetchUnreadCount(api),
    staleTime: 0,
  });
  const refreshCount = useCallback(() => refetch({cancelRefetch: false}), [refetch]);
  return {unreadCount: data ?? 0, refreshCount};
}

/** Marks the notifications as read. Their rows keep the unread mark until the next refetch. */
export function useNotificationList(): PagedList<AppNotification> {
  const {api, queryClient} = useServices();
  const list = usePagedQuery(['notifications', 'list'], cursor => fetchNotifications(api, cursor));
  const until = list.query.data?.find(({isRead}) => !isRead)?.createdAt;

  useEffect(() => {
    if (until) {
      enqueueRequest(queryClient, buildMarkReadRequest({until}), [UNREAD_COUNT_QUERY_KEY]);
      queryClient.setQueryData(UNREAD_COUNT_QUERY_KEY, 0);
    }
  }, [queryClient, until]);

  return list;
}
