import path from 'node:path';

import {expect} from '@playwright/test';

import {connectRow, openConnections, returnToHome} from '../support/connections';
import {
  createRoadRunner,
  endWarmUpByLap,
  enterPaceRange,
  enterSixKilometers,
  openWorkouts,
} from '../support/intervals';
import {
  advanceTime,
  finishAndSave,
  openApp,
  pressButton,
  startRecording,
  test,
} from '../support/phone';
import {grantPremium} from '../support/premium';
import {createAccount} from '../support/server';
import {DESKTOP_VIEWPORT, findPhone, findWatch, openPhoneAndWatch} from '../support/watch';
import {captureAtText, captureScreen, OUTPUT_DIRECTORY} from './capture';

test('intervals', async ({page}) => {
  const run = createRoadRunner(page);
  await openApp(page, await grantPremium(await createAccount()));
  await openConnections(page);
  await connectRow(page, 'Heart-rate sensor', 'Chest strap 4F2A');
  await returnToHome(page);
  await openWorkouts(page);
  await captureAtText(page, 'Build your own session', 'workouts-empty');
  await pressButton(page, 'New workout');
  await page.getByLabel('Name').fill('Club intervals');
  await enterSixKilometers(page);
  await endWarmUpByLap(page);
  await enterPaceRange(page);
  await captureScreen(page, 'builder-step');
  await pressButton(page, 'Done');
  await captureScreen(page, 'builder');
  await pressButton(page, 'Save');
  await captureAtText(page, 'Your workouts', 'workouts');
  await pressButton(page, 'Use Club intervals');
  await captureScreen(page, 'pre-record-workout');

  await startRecording(page);
  await run(120, 360);
  await captureScreen(page, 'recording-until-lap');
  await pressButton(page, 'Lap');
  for (const paceS of [258, 259, 274, 262, 260, 249]) {
    await run(160, paceS);
    if (paceS === 274) {
      await captureScreen(page, 'recording-repeat');
    }
    await run(paceS - 160, paceS);
    await run(120, 400);
  }
  await finishAndSave(page);
  await captureScreen(page, 'repeats', page.getByRole('button', {name: /^Repeat 1:/}));
  await page.getByRole('radio', {name: 'All laps'}).click();
  await captureAtText(page, 'GAP', 'laps');
  await page.getByRole('radio', {name: 'Splits'}).click();
  await captureAtText(page, 'GAP', 'splits');
});

test('intervals: laps without a session, and the locked target', async ({page}) => {
  const run = createRoadRunner(page);
  await openApp(page, await createAccount({units: 'imperial'}));
  await openWorkouts(page);
  await pressButton(page, 'Edit Hill repeats');
  await pressButton(page, /^Hill, /);
  await page.getByRole('radio', {name: 'Heart rate'}).click();
  await captureScreen(page, 'builder-zone-locked');
  await page.getByRole('radio', {name: 'By feel'}).click();
  for (const name of ['Close', 'Back', 'Back']) {
    await pressButton(page, name);
  }
  await startRecording(page);
  await run(95, 300);
  await pressButton(page, 'Lap');
  await run(40, 300);
  await captureScreen(page, 'recording-lap');
});

test('intervals in miles, outdoors and on a treadmill', async ({page}) => {
  const run = createRoadRunner(page);
  await openApp(page, await createAccount({units: 'imperial'}));
  await openWorkouts(page);
  await pressButton(page, 'Use Long repeats');
  await startRecording(page);
  await run(20, 360);
  await pressButton(page, 'Lap');
  await run(419, 260);
  await run(180, 400);
  await run(403, 250);
  await run(30, 400);
  await captureScreen(page, 'recording-recovery-step');
  await finishAndSave(page);
  await captureScreen(page, 'repeats-miles', page.getByRole('button', {name: /^Repeat 1:/}));

  await pressButton(page, 'Back');
  await openWorkouts(page);
  await pressButton(page, 'Use Long repeats');
  await pressButton(page, 'Activity: Run');
  await pressButton(page, /^Treadmill run/);
  await startRecording(page);
  await advanceTime(page, 700);
  await captureScreen(page, 'recording-treadmill-repeat');
});

test('intervals on the watch', async ({page}) => {
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await openPhoneAndWatch(page);
  for (const name of ['Start', /^Workout/, 'Use Track repeats', 'Start run', 'Start now']) {
    await findPhone(page).getByRole('button', {name, exact: true}).last().click();
  }
  await expect(findWatch(page)).toContainText('Warm up');
  await createRoadRunner(page)(640, 280);
  await expect(findWatch(page)).toContainText('Repeat 1 of 8');
  await findWatch(page).screenshot({path: path.join(OUTPUT_DIRECTORY, 'watch-step.png')});
});
