import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import {useServices} from '../../core/contexts';
import type {PrivacyZone} from '../../domain/privacyZones';
import {fetchPrivacyZones} from '../../services/api/privacyZones.api';

export function usePrivacyZonesQuery(): UseQueryResult<PrivacyZone[]> {
  const {api} = useServices();
  return useQuery({
    queryKey: ['privacyZones'],
    queryFn: () => fetchPrivacyZones(api),
    staleTime: 0,
  });
}
