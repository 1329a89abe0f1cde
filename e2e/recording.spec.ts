import {expect, type Page} from '@playwright/test';

import {
  findMetric,
  findText,
  finishAndSave,
  listSpokenCues,
  openApp,
  openSecondPhone,
  openTab,
  pressButton,
  restartApp,
  setOnline,
  simulateRun,
  startRecording,
  test,
} from './support/phone';
import {signUpForGoal} from './support/plans';
import {type Account, createAccount} from './support/server';

const ABOUT_1200_M = /^Distance: 1\.(19|20) km$/;

async function startRun(page: Page) {
  const account = await createAccount();
  await openApp(page, account);
  await pressButton(page, 'Start');
  await startRecording(page);
  return account;
}

async function countServerWorkouts(account: Account) {
  return (await account.api.get('/workouts/newest')).data.length;
}

test('a new account reaches an empty Home with zero totals', async ({page}) => {
  await signUpForGoal(page);
  await pressButton(page, /^Just track my workouts/);

  await expect(findText(page, 'Record your first workout.')).toBeVisible();
  await expect(page.getByRole('button', {name: /^0 of 150 min/})).toBeVisible();
  await expect(findMetric(page, 'Distance: 0.0 km')).toBeVisible();
  await expect(findMetric(page, 'Calories: 0')).toBeVisible();
});

test('a 1.2 km run speaks one distance cue and saves with two splits', async ({page}) => {
  await startRun(page);

  await simulateRun(page, {distanceM: 1200, speedMps: 4});
  await finishAndSave(page);

  const distanceCues = (await listSpokenCues(page)).filter(cue => cue.startsWith('Distance'));
  expect(distanceCues).toEqual([expect.stringContaining('Distance 1 kilometre.')]);
  await expect(findMetric(page, ABOUT_1200_M)).toBeVisible();
  await expect(page.getByRole('list', {name: 'Splits'}).getByRole('listitem')).toHaveCount(2);
});

test('a run saved offline is pending until the phone is online again', async ({page}) => {
  const account = await startRun(page);
  await setOnline(page, false);
  await simulateRun(page, {distanceM: 300});
  await finishAndSave(page);
  await pressButton(page, 'Back');
  await openTab(page, 'History');
  await expect(findText(page, 'Pending sync')).toBeVisible();
  expect(await countServerWorkouts(account)).toBe(0);

  await setOnline(page, true);

  await expect(findText(page, 'Pending sync')).toBeHidden();
  expect(await countServerWorkouts(account)).toBe(1);
});

test('with location denied, Start offers manual entry', async ({page}) => {
  await openApp(page, await createAccount());
  await page.evaluate(() =>
    window.phone.adapters.permissions.store.setState({location: 'blocked'}),
  );

  await pressButton(page, 'Start');
  await pressButton(page, 'Start run');
  await pressButton(page, 'Enter it manually');

  await expect(page.getByRole('heading', {name: 'Log a workout'})).toBeVisible();
});

test('a restart mid-run loses no stored point', async ({page}) => {
  const account = await startRun(page);
  await simulateRun(page, {distanceM: 400, speedMps: 4});

  await restartApp(page);
  await pressButton(page, 'Resume');
  await simulateRun(page, {distanceM: 200, speedMps: 4, startDistanceM: 400});
  await finishAndSave(page);

  await expect.poll(() => countServerWorkouts(account)).toBe(1);
  const [workout] = (await account.api.get('/workouts/newest')).data;
  const track = (await account.api.get(`/workouts/${workout.id}/track`)).data;
  expect(track.lat.filter(lat => lat !== null)).toHaveLength(150);
});

test('a second phone receives the workout and its track', async ({page, browser}) => {
  const account = await startRun(page);
  await simulateRun(page, {distanceM: 1200, speedMps: 4});
  await finishAndSave(page);
  await expect.poll(() => countServerWorkouts(account)).toBe(1);

  const secondPage = await openSecondPhone(browser, account);
  await pressButton(secondPage, /run Today/);

  await expect(findMetric(secondPage, ABOUT_1200_M)).toBeVisible();
  await expect(secondPage.getByRole('list', {name: 'Splits'}).getByRole('listitem')).toHaveCount(2);
});
