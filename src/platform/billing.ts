export type BillingPeriod = 'month' | 'year';

export interface Product {
  id: string;
  period: BillingPeriod;
  /** In the store's currency. Only for comparing products. */
  price: number;
  /** As the store formats it, such as "$5.99". */
  priceText: string;
  /** 0 for a product without a free trial. */
  trialDayCount: number;
}

export interface Entitlement {
  /** What the store says. Features unlock only after the server has verified `receipt`. */
  premiumUntil: string;
  receipt: string;
}

/** `dismissed`: the user closed the store's payment sheet. */
export type PurchaseResult =
  {status: 'purchased'; entitlement: Entitlement} | {status: 'refused' | 'dismissed'};

/** An app store. Each method rejects when the store is unreachable. */
export interface Billing {
  /** For each period: a product without a trial, and one with it while the store offers that. */
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  /** Fetches the store account's latest subscription. It may ask the user to sign in. */
  restore(): Promise<Entitlement | null>;
  /** The latest subscription known on this phone, also an expired one. It never shows a prompt. */
  entitlement(): Promise<Entitlement | null>;
}
