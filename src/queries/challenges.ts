import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import {useServices} from '../core/contexts';
import type {Challenge, Standing} from '../domain/challenges';
import type {ApiClient} from '../services/api/apiClient';
import {
  fetchChallenge,
  fetchChallenges,
  fetchLinkedChallenge,
  fetchStandings,
} from '../services/api/challenges.api';
import {type PagedList, usePagedQuery} from './paging';
import {LOCAL_QUERY_KEY, TRANSIENT_QUERY_OPTIONS} from './queryClient';

export const CHALLENGES_QUERY_KEY = ['challenges'];
const LIST_QUERY_KEY = [...CHALLENGES_QUERY_KEY, 'list'];

export function useChallengesQuery(): UseQueryResult<Challenge[]> {
  const {api} = useServices();
  return useQuery({queryKey: LIST_QUERY_KEY, queryFn: () => fetchChallenges(api), staleTime: 0});
}

/** A challenge from the cached list opens at once, also offline. Null once access is gone. */
export function useChallengeQuery(challengeId: string): UseQueryResult<Challenge | null> {
  const {api, queryClient} = useServices();
  return useQuery({
    queryKey: [...CHALLENGES_QUERY_KEY, 'details', challengeId],
    queryFn: async () => {
      const challenge = await fetchChallenge(api, challengeId);
      queryClient.setQueryData<Challenge[]>(LIST_QUERY_KEY, list =>
        list?.flatMap(item => (item.id === challengeId ? (challenge ?? []) : item)),
      );
      return challenge;
    },
    initialData: () =>
      queryClient.getQueryData<Challenge[]>(LIST_QUERY_KEY)?.find(({id}) => id === challengeId),
    staleTime: 0,
  });
}

export function useLinkedChallengeQuery(inviteToken: string): UseQueryResult<Challenge | null> {
  const {api} = useServices();
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'challengeLinks', inviteToken],
    queryFn: () => fetchLinkedChallenge(api, inviteToken),
    ...TRANSIENT_QUERY_OPTIONS,
    gcTime: 0,
  });
}

export function useStandings(challengeId: string): PagedList<Standing> {
  const {api} = useServices();
  return usePagedQuery([...CHALLENGES_QUERY_KEY, 'standings', challengeId], cursor =>
    fetchStandings(api, challengeId, cursor),
  );
}

/** It is never queued: each change decides who sees whose totals, so the user must know its result. */
export function useChallengeChange<Variables = void>(
  sendChange: (api: ApiClient, variables: Variables) => Promise<void>,
): UseMutationResult<void, Error, Variables> {
  const {api, queryClient} = useServices();
  return useMutation({
    mutationFn: variables => sendChange(api, variables),
    onSuccess: () => {
      queryClient.invalidateQueries({queryKey: CHALLENGES_QUERY_KEY});
    },
  });
}
