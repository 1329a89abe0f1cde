import moment from 'moment';
import {v4 as generateUuid} from 'uuid';
import {createStore} from 'zustand/vanilla';

import type {Billing, Entitlement, Product, PurchaseResult} from '../../src/platform/billing';
import type {Clock} from '../../src/platform/clock';
import type {KeyValueStore} from '../../src/platform/storage';

const STORAGE_KEY = 'fake:billing';
const PRODUCTS: Product[] = [
  {id: 'yearly', period: 'year', price: 29.99, priceText: '$29.99', trialDayCount: 0},
  {id: 'monthly', period: 'month', price: 5.99, priceText: '$5.99', trialDayCount: 0},
];
const TRIAL_PRODUCTS = PRODUCTS.map(product => ({
  ...product,
  id: `${product.id}-trial`,
  trialDayCount: 7,
}));

/** Its JSON is the receipt that the development server's FakePurchaseVerifier accepts. */
export interface FakeReceipt {
  subscriptionId: string;
  issuedAt: string;
  expiresAt: string;
  isTrial: boolean;
  willRenew: boolean;
}

function buildEntitlement(receipt: string): Entitlement {
  return {premiumUntil: JSON.parse(receipt).expiresAt, receipt};
}

/** A store account with at most one subscription, which survives a restart of the app. */
export class FakeBilling implements Billing {
  readonly store = createStore<{purchaseStatus: PurchaseResult['status']}>(() => ({
    purchaseStatus: 'purchased',
  }));

  constructor(private readonly environment: {clock: Clock; keyValueStore: KeyValueStore}) {}

  async getProducts(): Promise<Product[]> {
    return (await this.entitlement()) ? PRODUCTS : [...PRODUCTS, ...TRIAL_PRODUCTS];
  }

  async purchase(productId: string): Promise<PurchaseResult> {
    const status = this.store.getState().purchaseStatus;
    return status === 'purchased'
      ? {status, entitlement: await this.grantSubscription(productId)}
      : {status};
  }

  restore(): Promise<Entitlement | null> {
    return this.entitlement();
  }

  async entitlement(): Promise<Entitlement | null> {
    const receipt = await this.environment.keyValueStore.getItem(STORAGE_KEY);
    return receipt === null ? null : buildEntitlement(receipt);
  }

  /** Starts or renews the subscription, as the store would without the app. */
  grantSubscription(productId = 'yearly'): Promise<Entitlement> {
    const product = [...PRODUCTS, ...TRIAL_PRODUCTS].find(({id}) => id === productId);
    if (!product) {
      throw new Error(`productId must be in the catalog, got ${productId}`);
    }
    const isTrial = product.trialDayCount > 0;
    const duration = isTrial ? {days: product.trialDayCount} : {[product.period]: 1};
    const expiresAt = this.getTime().add(duration).toISOString();
    return this.issueReceipt({expiresAt, isTrial, willRenew: true});
  }

  async cancelRenewal(): Promise<void> {
    if (await this.entitlement()) {
      await this.issueReceipt({willRenew: false});
    }
  }

  async expireSubscription(): Promise<void> {
    if (await this.entitlement()) {
      // The fake clock may run ahead of the server's, and both must see the expiry.
      const expiresAt = moment.min(this.getTime(), moment()).toISOString();
      await this.issueReceipt({expiresAt, willRenew: false});
    }
  }

  private getTime(): moment.Moment {
    return moment(this.environment.clock.getTimeMs());
  }

  private async issueReceipt(changes: Partial<FakeReceipt>): Promise<Entitlement> {
    const previous = await this.entitlement();
    const receipt = JSON.stringify({
      ...(previous ? JSON.parse(previous.receipt) : {subscriptionId: generateUuid()}),
      ...changes,
      // Real time, since the fake clock can be set back and receipts must stay in order.
      issuedAt: new Date().toISOString(),
    });
    await this.environment.keyValueStore.setItem(STORAGE_KEY, receipt);
    return buildEntitlement(receipt);
  }
}
