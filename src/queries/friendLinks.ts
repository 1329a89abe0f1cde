import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import {useServices} from '../core/contexts';
import type {Person} from '../domain/community';
import {fetchInviter} from '../services/api/friendLinks.api';
import {LOCAL_QUERY_KEY, TRANSIENT_QUERY_OPTIONS} from './queryClient';

export function useInviterQuery(inviteToken: string): UseQueryResult<Person | null> {
  const {api} = useServices();
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'friendLinks', inviteToken],
    queryFn: () => fetchInviter(api, inviteToken),
    ...TRANSIENT_QUERY_OPTIONS,
    gcTime: 0,
  });
}
