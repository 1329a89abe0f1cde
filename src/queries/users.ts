import {type QueryClient, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useCallback} from 'react';

import {useServices} from '../core/contexts';
import {getVoiceSettings, type User} from '../domain/athlete';
import {confirmEmail} from '../services/api/account.api';
import type {Schemas} from '../services/api/schemas';
import {buildUserUpdateRequest, fetchCurrentUser, type UserUpdate} from '../services/api/users.api';
import {invalidateServerQueries, KEEP_OFFLINE} from './queryClient';
import {enqueueRequest} from './requestQueue';

export const CURRENT_USER_QUERY_KEY = ['me'];

export function findCachedUser(queryClient: QueryClient): User | undefined {
  return queryClient.getQueryData(CURRENT_USER_QUERY_KEY);
}

export function updateCachedPremiumUntil(
  queryClient: QueryClient,
  premiumUntil: string | null,
): void {
  const user = findCachedUser(queryClient);
  if (user?.premiumUntil !== premiumUntil) {
    // A response that is still in flight holds the previous value.
    queryClient.cancelQueries({queryKey: CURRENT_USER_QUERY_KEY});
    queryClient.setQueryData(CURRENT_USER_QUERY_KEY, user && {...user, premiumUntil});
    invalidateServerQueries(queryClient);
  }
}

export function useCurrentUserQuery(): UseQueryResult<User> {
  const {api} = useServices();
  return useQuery({
    queryKey: CURRENT_USER_QUERY_KEY,
    queryFn: () => fetchCurrentUser(api),
    ...KEEP_OFFLINE,
  });
}

export function useConfirmEmail(): (body: Schemas['EmailConfirmationRequest']) => Promise<void> {
  const {api, queryClient} = useServices();
  return async body => {
    const {email, emailStatus} = await confirmEmail(api, body);
    await queryClient.cancelQueries({queryKey: CURRENT_USER_QUERY_KEY});
    queryClient.setQueryData<User>(
      CURRENT_USER_QUERY_KEY,
      user => user && {...user, email, emailStatus},
    );
  };
}

function applyUserUpdate(user: User, {voiceSettings, ...values}: UserUpdate): User {
  return {
    ...user,
    ...values,
    ...(voiceSettings && {
      voiceSettings: {...getVoiceSettings(user), ...voiceSettings},
    }),
  };
}

/** The change shows at once, and is sent when the server can be reached. */
export function useUpdateUser(): (update: UserUpdate) => void {
  const {adapters, queryClient} = useServices();
  return useCallback(
    update => {
      const request = buildUserUpdateRequest(update, adapters.clock.getTimeMs());
      enqueueRequest(queryClient, request, [CURRENT_USER_QUERY_KEY]);
      queryClient.setQueryData<User>(
        CURRENT_USER_QUERY_KEY,
        user => user && applyUserUpdate(user, update),
      );
    },
    [adapters, queryClient],
  );
}
