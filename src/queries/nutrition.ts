import {type QueryClient, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {differenceWith, isEqual, unionBy} from 'lodash';

import {useServices} from '../core/contexts';
import type {NutritionDay} from '../domain/connections/nutrition';
import {buildNutritionRequest, fetchNutritionDays} from '../services/api/nutrition.api';
import {KEEP_OFFLINE} from './queryClient';
import {enqueueRequest} from './requestQueue';

const NUTRITION_QUERY_KEY = ['nutrition'];

export function useNutritionDaysQuery(): UseQueryResult<NutritionDay[]> {
  const {api} = useServices();
  return useQuery({
    queryKey: NUTRITION_QUERY_KEY,
    queryFn: () => fetchNutritionDays(api),
    ...KEEP_OFFLINE,
  });
}

/** Sends only the days that differ from the cached ones. An empty day only clears a stored one. */
export function saveNutritionDays(queryClient: QueryClient, days: NutritionDay[]): void {
  const cachedDays = queryClient.getQueryData<NutritionDay[]>(NUTRITION_QUERY_KEY) ?? [];
  const changedDays = differenceWith(days, cachedDays, isEqual).filter(
    ({date, caloriesIn}) =>
      caloriesIn > 0 || cachedDays.some(day => day.date === date && day.caloriesIn > 0),
  );
  if (changedDays.length > 0) {
    enqueueRequest(queryClient, buildNutritionRequest(changedDays), [NUTRITION_QUERY_KEY]);
    queryClient.setQueryData(NUTRITION_QUERY_KEY, unionBy(changedDays, cachedDays, 'date'));
  }
}
