import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import {useServices} from '../core/contexts';
import type {Person, PersonProfile} from '../domain/community';
import {
  blockPerson,
  buildFollowRequest,
  fetchPeople,
  fetchProfile,
  type PeopleList,
  removeFollower,
  unblockPerson,
} from '../services/api/people.api';
import {type PagedList, updatePagedItem, usePagedQuery} from './paging';
import {LOCAL_QUERY_KEY} from './queryClient';
import {enqueueRequest} from './requestQueue';
import {SHARED_WORKOUTS_QUERY_KEY} from './sharedWorkouts';

const LISTS_QUERY_KEY = ['people', 'lists'];
const PROFILES_QUERY_KEY = ['people', 'profiles'];
/** Search results are not worth persisting. */
const SEARCH_QUERY_KEY = [LOCAL_QUERY_KEY, 'people'];
const ACCESS_CHANGES = {blockPerson, unblockPerson, removeFollower};

export function usePeopleList(list: PeopleList): PagedList<Person> {
  const {api} = useServices();
  const queryKey = list.kind === 'search' ? SEARCH_QUERY_KEY : LISTS_QUERY_KEY;
  return usePagedQuery([...queryKey, list], cursor => fetchPeople(api, list, cursor));
}

export function useProfileQuery(personId: string): UseQueryResult<PersonProfile | null> {
  const {api} = useServices();
  return useQuery({
    queryKey: [...PROFILES_QUERY_KEY, personId],
    queryFn: () => fetchProfile(api, personId),
    staleTime: 0,
  });
}

/** The change shows at once, and is sent when the server can be reached. */
export function useSetFollowing(personId: string): (isFollowee: boolean) => void {
  const {queryClient} = useServices();
  return isFollowee => {
    const listKeys = [LISTS_QUERY_KEY, SEARCH_QUERY_KEY];
    enqueueRequest(queryClient, buildFollowRequest(personId, isFollowee), [
      ...listKeys,
      PROFILES_QUERY_KEY,
      SHARED_WORKOUTS_QUERY_KEY,
    ]);
    listKeys.forEach(queryKey =>
      updatePagedItem<Person>(queryClient, queryKey, personId, person => ({...person, isFollowee})),
    );
    queryClient.setQueryData<PersonProfile | null>(
      [...PROFILES_QUERY_KEY, personId],
      profile => profile && {...profile, isFollowee},
    );
  };
}

export type AccessChangeName = keyof typeof ACCESS_CHANGES;

/** It is never queued: the user must know that the change is in force. */
export function useChangeAccess(changeName: AccessChangeName): (personId: string) => Promise<void> {
  const {api, queryClient} = useServices();
  return async personId => {
    await ACCESS_CHANGES[changeName](api, personId);
    queryClient.invalidateQueries();
  };
}
