import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import {useServices} from '../core/contexts';
import type {Plan} from '../domain/plans/plan';
import type {ApiClient} from '../services/api/apiClient';
import {buildCurrentPlanQuery, CURRENT_PLAN_QUERY_KEY} from '../services/api/plans.api';

/** The data is null without a plan. A completed plan stays current until the user closes it. */
export function useCurrentPlanQuery(): UseQueryResult<Plan | null> {
  return useQuery(buildCurrentPlanQuery(useServices().api));
}

export function useActivePlan(): Plan | null {
  const plan = useCurrentPlanQuery().data;
  return plan?.state === 'active' ? plan : null;
}

/** The plan that `sendRequest` resolves with becomes the current one. */
export function usePlanMutation<Variables>(
  sendRequest: (api: ApiClient, variables: Variables) => Promise<Plan | null>,
): UseMutationResult<Plan | null, Error, Variables> {
  const {api, queryClient} = useServices();
  return useMutation({
    mutationFn: variables => sendRequest(api, variables),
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
