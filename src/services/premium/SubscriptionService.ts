import {focusManager, onlineManager} from '@tanstack/react-query';

import {isTransientError} from '../../core/apiError';
import type {Billing, Product} from '../../platform/billing';
import {combineSubscriptions, type Unsubscribe} from '../../platform/subscription';
import {fetchSubscription, submitReceipt, type Subscription} from '../api/premium.api';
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
    this.services.cache.updatePremiumUntil(subscription.premiumUntil);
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
    const {api, cache} = this.services;
    try {
      const subscription = await submitReceipt(api, {receipt});
      this.processedReceipt = receipt;
      cache.updateSubscription(subscription);
      cache.updatePremiumUntil(subscription.premiumUntil);
      return subscription.status === 'expired' ? 'notFound' : 'unlocked';
    } catch (error) {
      this.processedReceipt = isTransientError(error) ? null : receipt;
      throw error;
    }
  }
}
