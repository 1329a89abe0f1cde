import type {ApiClient} from './apiClient';
import type {Schemas} from './schemas';

export type Subscription = Schemas['SubscriptionResponse'];

export const SUBSCRIPTION_QUERY_KEY = ['subscription'];

export async function fetchSubscription(api: ApiClient): Promise<Subscription> {
  return (await api.get<Subscription>('/subscription')).data;
}

export async function submitReceipt(
  api: ApiClient,
  body: Schemas['ReceiptRequest'],
): Promise<Subscription> {
  return (await api.post<Subscription>('/subscription/receipts', body)).data;
}
