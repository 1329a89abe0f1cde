import {useNavigation} from '@react-navigation/native';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {useConfirmation} from '../components/ConfirmDialog';
import {useServices} from '../core/contexts';
import {LOCAL_QUERY_KEY} from '../core/queryClient';
import {showErrorToast, showSuccessMessage} from '../core/toast';
import type {Person, PersonProfile, PersonSummary} from '../domain/community';
import {
  blockPerson,
  buildFollowRequest,
  fetchPeople,
  fetchProfile,
  type PeopleList,
  removeFollower,
  unblockPerson,
} from '../services/api/people.api';
import {enqueueRequest} from '../services/api/requestQueue';
import {type PagedList, updatePagedItem, usePagedQuery} from './usePagedQuery';
import {SHARED_WORKOUTS_QUERY_KEY} from './useSharedWorkouts';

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

export function useOpenProfile(personId: string): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('PersonProfile', {personId});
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

/** Asks first. It is never queued: the user must know that the change is in force. */
export function useAccessChange(
  changeName: keyof typeof ACCESS_CHANGES,
  {id, displayName: name}: PersonSummary,
): () => Promise<void> {
  const {t} = useTranslation();
  const {api, queryClient} = useServices();
  const requestConfirmation = useConfirmation();

  function handleSuccess(): void {
    showSuccessMessage(t(`people.${changeName}.done`, {name}));
    queryClient.invalidateQueries();
  }

  return async () => {
    const isConfirmed = await requestConfirmation({
      title: t(`people.${changeName}.title`, {name}),
      message: t(`people.${changeName}.message`),
      confirmLabel: t(`people.${changeName}.label`),
      isDestructive: changeName !== 'unblockPerson',
    });
    if (isConfirmed) {
      await ACCESS_CHANGES[changeName](api, id).then(handleSuccess, showErrorToast);
    }
  };
}
