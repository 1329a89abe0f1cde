import type {UseQueryOptions} from '@tanstack/react-query';

import {KEEP_OFFLINE} from '../../core/queryClient';
import type {NutritionDay} from '../../domain/connections/nutrition';
import type {ApiClient} from './apiClient';
import type {QueuedRequest} from './requestQueue';

export const NUTRITION_QUERY_KEY = ['nutrition'];

export function buildNutritionQuery(api: ApiClient): UseQueryOptions<NutritionDay[]> {
  return {
    queryKey: NUTRITION_QUERY_KEY,
    queryFn: async () => (await api.get<NutritionDay[]>('/nutrition/days')).data,
    ...KEEP_OFFLINE,
  };
}

export function buildNutritionRequest(days: NutritionDay[]): QueuedRequest {
  return {method: 'PUT', url: '/nutrition/days', data: {days}};
}
