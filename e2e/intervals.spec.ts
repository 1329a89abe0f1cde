import {expect, type Page} from '@playwright/test';

import {
  createRoadRunner,
  endWarmUpByLap,
  enterPaceRange,
  enterSixKilometers,
  openWorkouts,
} from './support/intervals';
import {
  findMetric,
  findText,
  finishAndSave,
  listSpokenCues,
  openApp,
  openSecondPhone,
  pressButton,
  restartApp,
  setOnline,
  startRecording,
  test,
} from './support/phone';
import {createAccount} from './support/server';

/** react-native-web derives `AppState` from the page's visibility. */
function setScreenLocked(page: Page, isLocked: boolean) {
  return page.evaluate(value => {
    const state = value ? 'hidden' : 'visible';
    Object.defineProperty(document, 'visibilityState', {value: state, configurable: true});
    document.dispatchEvent(new Event('visibilitychange'));
  }, isLocked);
}

test('a workout built offline reaches a second phone', async ({page, browser}) => {
  const account = await createAccount();
  await openApp(page, account);
  await expect(findText(page, 'Record your first workout.')).toBeVisible();
  await setOnline(page, false);
  await openWorkouts(page);
  await pressButton(page, 'New workout');

  await enterSixKilometers(page);
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', {name: 'Use 6 × 1 km'})).toBeVisible();
  await setOnline(page, true);
  await expect.poll(async () => (await account.api.get('/workout-templates')).data).toHaveLength(1);

  const secondPage = await openSecondPhone(browser, account);
  await openWorkouts(secondPage);
  await pressButton(secondPage, 'Edit 6 × 1 km');
  await expect(secondPage.getByRole('button', {name: 'Recover, 2 min, Slow jog'})).toBeVisible();
});

test('a built workout is coached through a lock and a restart, and reviewed', async ({page}) => {
  const account = await createAccount();
  const run = createRoadRunner(page);
  await openApp(page, account);
  await openWorkouts(page);
  await pressButton(page, 'New workout');
  await page.getByLabel('Name').fill('Club intervals');
  await pressButton(page, 'Fewer repeats');
  await endWarmUpByLap(page);
  await enterPaceRange(page);
  await pressButton(page, 'Done');
  await pressButton(page, 'Start');
  await startRecording(page);

  await run(30, 320);
  await pressButton(page, 'Lap');
  await run(52, 260);
  await expect(page.getByRole('heading', {name: 'Repeat 1 of 3'})).toBeVisible();
  await expect(findMetric(page, /^20[01] metres to go$/)).toBeVisible();
  await expect(findMetric(page, 'This step: 4:20 /km')).toBeVisible();

  await setScreenLocked(page, true);
  await run(52, 260);
  await run(90, 320);
  await run(60, 300);
  await setScreenLocked(page, false);
  await expect(page.getByRole('heading', {name: 'Repeat 2 of 3'})).toBeVisible();
  await expect(findText(page, 'Speed up')).toBeVisible();
  const cues = await listSpokenCues(page);
  expect(cues.filter(cue => /^(Speed up|Slow down|That took 1)/.test(cue))).toEqual([
    'That took 1 minute 44 seconds. On target. Recover. 1 minute 30 seconds at a slow jog.',
    'Speed up. You are at 5 minutes per kilometre.',
  ]);

  await run(70, 300);
  await restartApp(page);
  await pressButton(page, 'Resume');
  await expect(page.getByRole('heading', {name: 'Recover'})).toBeVisible();
  await run(78, 320);
  await run(115, 260);
  await expect(page.getByRole('heading', {name: 'Cool down'})).toBeVisible();
  await finishAndSave(page);

  await expect(findText(page, '2 of 3 on target')).toBeVisible();
  await expect(page.getByRole('list', {name: 'Repeats'}).getByRole('listitem')).toHaveText([
    /^11:44.*On target$/,
    /^22:00.*35 s slow$/,
    /^31:44.*On target$/,
  ]);
  await page.getByRole('radio', {name: 'All laps'}).click();
  await expect(page.getByRole('list', {name: 'All laps'}).getByRole('listitem')).toHaveCount(7);
  await expect
    .poll(async () => (await account.api.get('/workouts/newest')).data[0]?.laps)
    .toHaveLength(7);
});
