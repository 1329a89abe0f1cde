import type {UseQueryOptions} from '@tanstack/react-query';

import {KEEP_OFFLINE} from '../../core/queryClient';
import type {User} from '../../domain/athlete';
import type {ApiClient} from './apiClient';
import type {QueuedRequest} from './requestQueue';
import type {Schemas} from './schemas';

export type UserUpdate = Partial<Pick<User, keyof Schemas['UserUpdate']>>;

export const CURRENT_USER_QUERY_KEY = ['me'];

export function buildCurrentUserQuery(api: ApiClient): UseQueryOptions<User> {
  return {
    queryKey: CURRENT_USER_QUERY_KEY,
    queryFn: async () => (await api.get<User>('/me')).data,
    ...KEEP_OFFLINE,
  };
}

export function buildUserUpdateRequest(update: UserUpdate): QueuedRequest {
  return {method: 'PUT', url: '/me', data: update};
}
