import {type QueryClient, useQuery, type UseQueryResult} from '@tanstack/react-query';

import {useServices} from '../core/contexts';
import type {Product} from '../platform/billing';
import type {Subscription} from '../services/api/premium.api';
import {LOCAL_QUERY_KEY} from './queryClient';

const SUBSCRIPTION_QUERY_KEY = ['subscription'];

export function updateCachedSubscription(
  queryClient: QueryClient,
  subscription: Subscription,
): void {
  queryClient.setQueryData(SUBSCRIPTION_QUERY_KEY, subscription);
}

export function useSubscriptionQuery(): UseQueryResult<Subscription> {
  const {subscription} = useServices();
  return useQuery({
    queryKey: SUBSCRIPTION_QUERY_KEY,
    queryFn: () => subscription.refreshSubscription(),
    staleTime: 0,
  });
}

export function useProductsQuery(): UseQueryResult<Product[]> {
  const {adapters, subscription} = useServices();
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'products'],
    queryFn: () => subscription.listProducts(),
    networkMode: 'online',
    initialData: adapters.billing ? undefined : [],
  });
}
