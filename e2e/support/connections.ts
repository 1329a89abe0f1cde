import {expect, type Page} from '@playwright/test';

import {pressButton} from './phone';

export async function openConnections(page: Page) {
  await pressButton(page, 'Account');
  await pressButton(page, /^Connections/);
}

export async function returnToHome(page: Page) {
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', {name: /^Connections/})).toBeVisible();
  await pressButton(page, 'Back');
}

export function findConnectionRow(page: Page, title: string) {
  return page.getByRole('group', {name: title, exact: true});
}

/** `choice` is the manufacturer or peripheral to select in the sheet that opens. */
export async function connectRow(page: Page, title: string, choice?: string) {
  await pressButton(page, `Connect: ${title}`);
  if (choice) {
    await pressButton(page, choice);
  }
  await expect(findConnectionRow(page, title)).toContainText('Last sync');
}

export async function setHealthState(page: Page, state: object) {
  await page.evaluate(value => window.phone.adapters.healthStore.store.setState(value), state);
}

export async function setBluetoothState(page: Page, state: object) {
  await page.evaluate(value => window.phone.adapters.bluetooth.store.setState(value), state);
}
