import {randomUUID} from 'node:crypto';

import {expect, type Locator, type Page} from '@playwright/test';

import {SAMPLE_LOOP} from '../../dev/replay/sampleLoop';
import {encodePolyline} from '../../src/domain/polyline';
import type {Route} from '../../src/domain/routes/route';
import type {Schemas} from '../../src/services/api/schemas';
import {advanceTime, findText, pressButton} from './phone';
import type {Account} from './server';

/** A private route along the sample loop, unless `overrides` says otherwise. */
export async function createRoute(account: Account, overrides: Partial<Schemas['RouteCreate']>) {
  const fields = {id: randomUUID(), polyline: encodePolyline(SAMPLE_LOOP), ...overrides};
  return (await account.api.post<Route>('/routes', fields)).data;
}

/** A fix arrives only when the clock advances, so this advances it until `locator` appears. */
export async function deliverFixesUntil(page: Page, locator: Locator) {
  await expect(async () => {
    await advanceTime(page, 1);
    await expect(locator).toBeVisible({timeout: 500});
  }).toPass();
}

/** Taps the visible map `rightPx` and `downPx` from its centre. */
export async function tapMap(page: Page, rightPx: number, downPx: number) {
  const map = page.getByTestId('map').filter({visible: true}).last();
  const {width, height} = await map.boundingBox();
  await map.click({position: {x: width / 2 + rightPx, y: height / 2 + downPx}});
}

/** From the Routes tab to the first generated loop, which it returns. */
export async function generateLoop(page: Page, distance: string) {
  await pressButton(page, 'Make a loop');
  await deliverFixesUntil(page, findText(page, /^From where you are/));
  await page.getByRole('textbox', {name: 'How far?'}).fill(distance);
  const response = page.waitForResponse('**/routes/loops');
  await pressButton(page, 'Find loops');
  const {loops}: Schemas['LoopResponse'] = await (await response).json();
  return loops[0];
}
