import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {sortBy, unionBy} from 'lodash';

import {useServices} from '../core/contexts';
import type {CatalogPlan, Plan} from '../domain/plans/plan';
import type {ApiClient} from '../services/api/apiClient';
import {
  buildWeightEntryRequest,
  fetchCurrentPlan,
  fetchPlanCatalog,
} from '../services/api/plans.api';
import {KEEP_OFFLINE} from './queryClient';
import {enqueueRequest} from './requestQueue';
import {CURRENT_USER_QUERY_KEY} from './users';

const CURRENT_PLAN_QUERY_KEY = ['plans', 'current'];
/** Increment the number when `CatalogPlan` gains a field, which a cached catalog lacks. */
const CATALOG_QUERY_KEY = ['plans', 'catalog', 3];

/** The data is null without a plan. A completed plan stays current until the user closes it. */
export function useCurrentPlanQuery(): UseQueryResult<Plan | null> {
  const {api} = useServices();
  return useQuery({
    queryKey: CURRENT_PLAN_QUERY_KEY,
    queryFn: () => fetchCurrentPlan(api),
    ...KEEP_OFFLINE,
  });
}

export function findCachedPlan(queryClient: QueryClient): Plan | null {
  return queryClient.getQueryData<Plan | null>(CURRENT_PLAN_QUERY_KEY) ?? null;
}

export function useActivePlan(): Plan | null {
  const plan = useCurrentPlanQuery().data;
  return plan?.state === 'active' ? plan : null;
}

/** The plan that `updatePlan` resolves with becomes the current one. */
export function usePlanMutation<Variables>(
  updatePlan: (api: ApiClient, variables: Variables) => Promise<Plan | null>,
): UseMutationResult<Plan | null, Error, Variables> {
  const {api, queryClient} = useServices();
  return useMutation({
    mutationFn: variables => updatePlan(api, variables),
    onSuccess: async plan => {
      await queryClient.cancelQueries({queryKey: CURRENT_PLAN_QUERY_KEY});
      queryClient.setQueryData(CURRENT_PLAN_QUERY_KEY, plan);
    },
    // A refusal or a lost response means that the cached plan may be out of date.
    onError: () => {
      queryClient.invalidateQueries({queryKey: CURRENT_PLAN_QUERY_KEY});
    },
  });
}

export function usePlanCatalogQuery(): UseQueryResult<CatalogPlan[]> {
  const {api} = useServices();
  return useQuery({queryKey: CATALOG_QUERY_KEY, queryFn: () => fetchPlanCatalog(api)});
}

/** The entry shows at once, and is sent when the server can be reached. */
export function useSaveWeightEntry(plan: Plan): (entry: Plan['weightEntries'][number]) => void {
  const {queryClient} = useServices();
  return entry => {
    enqueueRequest(queryClient, buildWeightEntryRequest(plan.id, entry), [
      CURRENT_PLAN_QUERY_KEY,
      CURRENT_USER_QUERY_KEY,
    ]);
    queryClient.setQueryData<Plan>(CURRENT_PLAN_QUERY_KEY, {
      ...plan,
      weightEntries: sortBy(unionBy([entry], plan.weightEntries, 'date'), 'date'),
    });
  };
}
