import {compact, maxBy} from 'lodash';

import type {BillingPeriod, Product} from '../../platform/billing';

const PERIODS: BillingPeriod[] = ['year', 'month'];
const MONTHS_PER_YEAR = 12;

/** One product per period, yearly first, with a trial if both the store and the account allow it. */
export function selectProducts(products: Product[], isTrialAvailable: boolean): Product[] {
  const allowedProducts = products.filter(
    product => isTrialAvailable || product.trialDayCount === 0,
  );
  return compact(
    PERIODS.map(period =>
      maxBy(
        allowedProducts.filter(product => product.period === period),
        product => product.trialDayCount,
      ),
    ),
  );
}

/** Rounded down, so that the saving is never overstated. */
export function calculateYearlySavingPercent(products: Product[]): number {
  const [yearly, monthly] = PERIODS.map(period =>
    products.find(product => product.period === period),
  );
  return yearly && monthly
    ? Math.floor(100 * (1 - yearly.price / (monthly.price * MONTHS_PER_YEAR)))
    : 0;
}
