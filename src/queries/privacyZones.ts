import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import {useServices} from '../core/contexts';
import type {Coordinate} from '../domain/geo';
import type {PrivacyZone} from '../domain/privacyZones';
import {addPrivacyZone, fetchPrivacyZones} from '../services/api/privacyZones.api';
import {invalidateServerQueries} from './queryClient';

export function usePrivacyZonesQuery(): UseQueryResult<PrivacyZone[]> {
  const {api} = useServices();
  return useQuery({
    queryKey: ['privacyZones'],
    queryFn: () => fetchPrivacyZones(api),
    staleTime: 0,
  });
}

export function useAddPrivacyZoneMutation(): UseMutationResult<PrivacyZone[], Error, Coordinate> {
  const {api, queryClient} = useServices();
  return useMutation({
    mutationFn: position => addPrivacyZone(api, position),
    onSuccess: () => {
      invalidateServerQueries(queryClient);
    },
  });
}
