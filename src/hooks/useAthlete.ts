import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {createContext, useCallback} from 'react';

import {useRequiredContext, useServices} from '../core/contexts';
import {type Athlete, getVoiceSettings, type User, type VoiceSettings} from '../domain/athlete';
import {enqueueRequest} from '../services/api/requestQueue';
import {
  buildCurrentUserQuery,
  buildUserUpdateRequest,
  CURRENT_USER_QUERY_KEY,
  type UserUpdate,
} from '../services/api/users.api';

export const AthleteContext = createContext<Athlete | null>(null);

export function useCurrentUserQuery(): UseQueryResult<User> {
  return useQuery(buildCurrentUserQuery(useServices().api));
}

/** The signed-in user. Available on every screen after profile setup. */
export function useAthlete(): Athlete {
  return useRequiredContext(AthleteContext, 'AthleteContext');
}

/** The change shows at once, and is sent when the server can be reached. */
export function useUpdateUser(): (update: UserUpdate) => void {
  const {queryClient} = useServices();
  return useCallback(
    update => {
      enqueueRequest(queryClient, buildUserUpdateRequest(update), [CURRENT_USER_QUERY_KEY]);
      queryClient.setQueryData<User>(CURRENT_USER_QUERY_KEY, user => user && {...user, ...update});
    },
    [queryClient],
  );
}

export function useVoiceSettings(): [VoiceSettings, (changes: Partial<VoiceSettings>) => void] {
  const voiceSettings = getVoiceSettings(useAthlete());
  const updateUser = useUpdateUser();
  return [voiceSettings, changes => updateUser({voiceSettings: {...voiceSettings, ...changes}})];
}
