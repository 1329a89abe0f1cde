import path from 'node:path';

import {expect, type Page} from '@playwright/test';

import {advanceTime, simulateRun, test} from '../support/phone';
import {DESKTOP_VIEWPORT, findWatch, openPhoneAndWatch, pressWatchButton} from '../support/watch';
import {OUTPUT_DIRECTORY} from './capture';

test.use({viewport: DESKTOP_VIEWPORT});

async function captureWatch(page: Page, name: string, expectedText: string) {
  await expect(findWatch(page)).toContainText(expectedText);
  await findWatch(page).screenshot({path: path.join(OUTPUT_DIRECTORY, `watch-${name}.png`)});
}

test('watch', async ({page}) => {
  await openPhoneAndWatch(page);
  await captureWatch(page, 'start', 'Phone connected');
  await page.getByLabel('Watch permissions').uncheck();
  await captureWatch(page, 'permission', 'Permission needed');
  await pressWatchButton(page, 'Allow');

  await pressWatchButton(page, 'Start run');
  await expect(page.getByText('Haptic pulses: 1')).toBeVisible();
  // The second before the first fix and the sample loop's corners take about 8 m off.
  await simulateRun(page, {distanceM: 1108, speedMps: 4});
  await captureWatch(page, 'mirroring', '1.10 km');
  await page.screenshot({path: path.join(OUTPUT_DIRECTORY, 'preview-with-watch.png')});
  await pressWatchButton(page, 'Pause');
  await captureWatch(page, 'paused', 'Resume');
  await pressWatchButton(page, 'Finish');
  await captureWatch(page, 'summary', 'Now on your phone');
  await pressWatchButton(page, 'Done');

  await page.getByLabel('Phone unreachable').check();
  await advanceTime(page, 15);
  await pressWatchButton(page, 'Start run');
  await simulateRun(page, {distanceM: 300});
  await captureWatch(page, 'standalone', 'Recording on watch');
  await pressWatchButton(page, 'Finish');
  await captureWatch(page, 'summary-pending', 'Saved until');
  await pressWatchButton(page, 'Done');
  await captureWatch(page, 'unreachable', 'Waiting to sync');
});
