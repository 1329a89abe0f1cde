import type {Page} from '@playwright/test';

import type {FakeReceipt} from '../../dev/fakes/FakeBilling';
import {pressButton} from './phone';
import type {Account} from './server';

const YEAR_MS = 365 * 24 * 3_600_000;

async function submitReceipt(account: Account, remainingMs: number) {
  const receipt: FakeReceipt = {
    subscriptionId: account.id,
    issuedAt: new Date().toISOString(),
    expiresAt: new Date(Date.now() + remainingMs).toISOString(),
    isTrial: false,
    willRenew: true,
  };
  await account.api.post('/subscription/receipts', {receipt: JSON.stringify(receipt)});
  return account;
}

/** Subscribes `account` for a year, and returns it. Call it before `openApp`. */
export function grantPremium(account: Account) {
  return submitReceipt(account, YEAR_MS);
}

/** Ends the subscription of `grantPremium` an hour ago. An open app notices after a restart. */
export function expirePremium(account: Account) {
  return submitReceipt(account, -3_600_000);
}

/** In Pre-record. `pace` is like "5:30". */
export async function setPaceGoal(page: Page, pace: string) {
  const [minutes, seconds] = pace.split(':');
  await pressButton(page, /^Goal/);
  await page.getByLabel('Minutes per').fill(minutes);
  await page.getByLabel('Seconds').fill(seconds);
  await pressButton(page, 'Set goal');
}
