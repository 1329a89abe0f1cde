import type {ApiClient} from './apiClient';
import {sendRequest} from './requests';
import type {Schemas} from './schemas';

export type Subscription = Schemas['SubscriptionResponse'];

export function fetchSubscription(api: ApiClient): Promise<Subscription> {
  return sendRequest(api, 'GET /subscription', {});
}

export function submitReceipt(
  api: ApiClient,
  body: Schemas['ReceiptRequest'],
): Promise<Subscription> {
  return sendRequest(api, 'POST /subscription/receipts', {body});
}
