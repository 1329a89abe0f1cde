import path from 'node:path';

import type {Locator, Page} from '@playwright/test';

import testLogins from '../../dev/testLogins.json';
import {API_URL} from '../support/environment';
import {findText} from '../support/phone';
import {type Account, signInAccount} from '../support/server';

export const OUTPUT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY ?? '.cache/screenshots';
const SETTLE_TIME_MS = 250;
const DEVICES = [
  {viewport: {width: 320, height: 568}, insets: {top: 20, bottom: 0}},
  {viewport: {width: 390, height: 844}, insets: {top: 47, bottom: 34}},
];

/** Writes NAME-WIDTH-SCHEME.png for both sizes and themes, and leaves the page large and light. */
export async function captureScreen(page: Page, name: string, centeredLocator?: Locator) {
  const session = await page.context().newCDPSession(page);
  for (const {viewport, insets} of DEVICES) {
    // A map fits its content when its width changes, so the insets must be in effect by then.
    await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
    await page.waitForTimeout(SETTLE_TIME_MS);
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({colorScheme});
      await page.evaluate(() => new Promise(requestAnimationFrame));
      await centeredLocator?.evaluate(element => element.scrollIntoView({block: 'center'}));
      await page.waitForTimeout(SETTLE_TIME_MS);
      await page.waitForFunction(
        () => !document.querySelector('.leaflet-tile:not(.leaflet-tile-loaded)'),
      );
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${name}-${viewport.width}-${colorScheme}.png`),
      });
    }
  }
}

/** Waits for `text`, scrolls its first match to the centre, and captures the screen. */
export async function captureAtText(page: Page, text: string | RegExp, name: string) {
  await captureScreen(page, name, findText(page, text).first());
}

const seededAccounts: Record<string, Promise<Account>> = {};

/** A test login with the development seed's content. Scenes that change data create an account. */
export function getSeededAccount(tier: keyof typeof testLogins = 'premium') {
  return (seededAccounts[tier] ??= signInAccount(testLogins[tier]));
}

/** For loading states: requests whose path starts with `pathPrefix` never get a response. */
export async function stallRequests(page: Page, pathPrefix: string) {
  await page.route(
    url => url.href.startsWith(API_URL + pathPrefix),
    () => {},
  );
}

/** For error states: requests whose path starts with `pathPrefix` get a 500. */
export async function failRequests(page: Page, pathPrefix: string) {
  await page.route(
    url => url.href.startsWith(API_URL + pathPrefix),
    route => route.fulfill({status: 500, headers: {'Access-Control-Allow-Origin': '*'}}),
  );
}
