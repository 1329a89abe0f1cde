import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import {useServices} from '../core/contexts';
import {WORKOUTS_QUERY_KEY} from '../core/queryClient';
import {getActivityCategory} from '../domain/activityCatalog';
import {type ShoeSummary, summarizeShoes} from '../domain/connections/shoes';
import {buildShoesQuery} from '../services/api/devices.api';
import {listShoeUsages} from '../services/database/workoutQueries';

interface ShoesQuery extends Pick<UseQueryResult, 'error' | 'isPaused'> {
  data: ShoeSummary[] | undefined;
  refetch(): unknown;
}

/** The account's shoes, with their distances summed from the workouts on this phone. */
export function useShoesQuery(): ShoesQuery {
  const {api, database} = useServices();
  const shoesQuery = useQuery(buildShoesQuery(api));
  const usageQuery = useQuery({
    queryKey: [...WORKOUTS_QUERY_KEY, 'shoeUsages'],
    queryFn: () => listShoeUsages(database),
  });
  return {
    data: shoesQuery.data && usageQuery.data && summarizeShoes(shoesQuery.data, usageQuery.data),
    error: shoesQuery.error ?? usageQuery.error,
    isPaused: shoesQuery.isPaused,
    refetch: () => Promise.all([shoesQuery.refetch(), usageQuery.refetch()]),
  };
}

/** The most recently used pair first. A retired pair is included only if it is `selectedId`. */
export function useShoeChoices(activityTypeId: number, selectedId?: string | null): ShoeSummary[] {
  const {data: shoes = []} = useShoesQuery();
  return getActivityCategory(activityTypeId).isOnFoot
    ? shoes.filter(({id, isRetired}) => !isRetired || id === selectedId)
    : shoes.filter(({id}) => id === selectedId);
}
