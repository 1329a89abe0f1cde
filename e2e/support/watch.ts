import {expect, type Page} from '@playwright/test';

import {openApp} from './phone';
import {createAccount} from './server';

/** Wide enough for the preview to show the watch beside the phone. */
export const DESKTOP_VIEWPORT = {width: 1280, height: 900};

export function findWatch(page: Page) {
  return page.getByRole('region', {name: 'Watch', exact: true});
}

export function findPhone(page: Page) {
  return page.frameLocator('iframe');
}

export async function pressWatchButton(page: Page, name: string) {
  await findWatch(page).getByRole('button', {name}).click();
}

export async function openPhoneAndWatch(page: Page) {
  const account = await createAccount();
  await openApp(page, account);
  await expect(findPhone(page).getByText('Record your first workout.')).toBeVisible();
  await pressWatchButton(page, 'Open Waypace');
  await expect(findWatch(page)).toContainText('Phone connected');
  return account;
}
