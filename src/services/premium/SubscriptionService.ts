import {focusManager, onlineManager} from '@tanstack/react-query';

import {invalidateServerQueries} from '../../core/queryClient';
import type {User} from '../../domain/athlete';
import type {Billing, Product} from '../../platform/billing';
import {combineSubscriptions, type Unsubscribe} from '../../platform/subscription';
import {isTransientError} from '../api/apiError';
import {
  fetchSubscription,
  submitReceipt,
  type Subscription,
  SUBSCRIPTION_QUERY_KEY,
} from '../api/premium.api';
import {CURRENT_USER_QUERY_KEY} from '../api/users.api';
import type {CoreServices} from '../coreServices';
import {selectProducts} from './products';

const SYNC_INTERVAL_MS = 60_000;

/** `unconfirmed`: the store took the payment, and its receipt has yet to reach the server. */
type BillingOutcome = 'unlocked' | 'dismissed' | 'refused' | 'unconfirmed' | 'notFound';

/** Carries the store's receipts to the server, which alone decides `premiumUntil`. */
export class SubscriptionService {
  /** The server has accepted or rejected this receipt, so it is not submitted again. */
  private processedReceipt: string | null = null;

  constructor(private readonly services: CoreServices) {}

  startService(): Unsubscribe {
    this.syncEntitlement();
    return combineSubscriptions([
      this.services.adapters.clock.startInterval(() => this.syncEntitlement(), SYNC_INTERVAL_MS),
      onlineManager.subscribe(isOnline => isOnline && this.syncEntitlement()),
      focusManager.subscribe(isFocused => isFocused && this.syncEntitlement()),
    ]);
  }

  /** Reports a renewal, cancellation or expiry in the store, or an unconfirmed purchase. */
  async syncEntitlement(): Promise<void> {
    try {
      const entitlement = await this.services.adapters.billing?.entitlement();
      if (entitlement && entitlement.receipt !== this.processedReceipt) {
        await this.redeemReceipt(entitlement.receipt);
      }
    } catch {
      // The next sync retries, and Restore shows the reason for a rejection.
    }
  }

  async refreshSubscription(): Promise<Subscription> {
    const subscription = await fetchSubscription(this.services.api);
    this.updatePremiumUntil(subscription);
    return subscription;
  }

  async listProducts(): Promise<Product[]> {
    const [products, {isTrialAvailable}] = await Promise.all([
      this.services.adapters.billing?.getProducts() ?? [],
      this.refreshSubscription(),
    ]);
    return selectProducts(products, isTrialAvailable);
  }

  async purchaseProduct(productId: string): Promise<BillingOutcome> {
    const result = await this.getBilling().purchase(productId);
    if (result.status !== 'purchased') {
      return result.status;
    }
    try {
      return await this.redeemReceipt(result.entitlement.receipt);
    } catch (error) {
      if (isTransientError(error)) {
        return 'unconfirmed';
      }
      throw error;
    }
  }

  async restorePurchases(): Promise<BillingOutcome> {
    const entitlement = await this.getBilling().restore();
    return entitlement ? this.redeemReceipt(entitlement.receipt) : 'notFound';
  }

  private getBilling(): Billing {
    const {billing} = this.services.adapters;
    if (!billing) {
      throw new Error('adapters.billing is null in this build');
    }
    return billing;
  }

  private async redeemReceipt(receipt: string): Promise<BillingOutcome> {
    const {api, queryClient} = this.services;
    try {
      const subscription = await submitReceipt(api, {receipt});
      this.processedReceipt = receipt;
      queryClient.setQueryData(SUBSCRIPTION_QUERY_KEY, subscription);
      this.updatePremiumUntil(subscription);
      return subscription.status === 'expired' ? 'notFound' : 'unlocked';
    } catch (error) {
      this.processedReceipt = isTransientError(error) ? null : receipt;
      throw error;
    }
  }

  private updatePremiumUntil({premiumUntil}: Subscription): void {
    const {queryClient} = this.services;
    const user = queryClient.getQueryData<User>(CURRENT_USER_QUERY_KEY);
    if (user?.premiumUntil !== premiumUntil) {
      // A response that is still in flight holds the previous value.
      queryClient.cancelQueries({queryKey: CURRENT_USER_QUERY_KEY});
      queryClient.setQueryData(CURRENT_USER_QUERY_KEY, user && {...user, premiumUntil});
      invalidateServerQueries(queryClient);
    }
  }
}
