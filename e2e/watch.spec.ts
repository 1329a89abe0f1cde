import {expect, type Page} from '@playwright/test';

import {advanceTime, listSpokenCues, openApp, simulateRun, test} from './support/phone';
import {type Account, createAccount} from './support/server';
import {
  DESKTOP_VIEWPORT,
  findPhone,
  findWatch,
  openPhoneAndWatch,
  pressWatchButton,
} from './support/watch';

test.use({viewport: DESKTOP_VIEWPORT});

async function listServerWorkouts(account: Account) {
  return (await account.api.get('/workouts/newest')).data;
}

test('a run is started, paused and finished from the watch', async ({page}) => {
  const account = await openPhoneAndWatch(page);

  await pressWatchButton(page, 'Start run');
  await expect(findPhone(page).getByText('Recording', {exact: true})).toBeVisible();
  await simulateRun(page, {distanceM: 200, speedMps: 4});
  await pressWatchButton(page, 'Pause');
  await expect(findPhone(page).getByText('Paused', {exact: true})).toBeVisible();
  await advanceTime(page, 30);
  await pressWatchButton(page, 'Resume');
  await expect(findWatch(page)).toContainText('Recording on phone');
  await simulateRun(page, {distanceM: 200, speedMps: 4});
  await pressWatchButton(page, 'Finish');

  await expect(findWatch(page)).toContainText(/Well done0\.(39|40) km/);
  const workoutId = await page.evaluate(
    () => window.phone.adapters.watchBridge.watch.store.getState().recording.workoutId,
  );
  await expect
    .poll(() => listServerWorkouts(account))
    .toMatchObject([{id: workoutId, durationS: 130, movingS: 100, avgHr: 156}]);
});

test('the watch pulses once per cue', async ({page}) => {
  await openPhoneAndWatch(page);
  await pressWatchButton(page, 'Start run');
  await expect(page.getByText('Haptic pulses: 1')).toBeVisible();

  await simulateRun(page, {distanceM: 2100, speedMps: 6});

  await expect(page.getByText('Haptic pulses: 3')).toBeVisible();
  expect(await listSpokenCues(page)).toHaveLength(3);
});

test('a run out of reach arrives once when the first acknowledgement is lost', async ({page}) => {
  const account = await openPhoneAndWatch(page);
  await page.getByLabel('Phone unreachable').check();
  await advanceTime(page, 15);
  await pressWatchButton(page, 'Start run');
  await simulateRun(page, {distanceM: 400, speedMps: 4});
  await pressWatchButton(page, 'Finish');
  await page.getByLabel('Lose the next acknowledgement').check();

  await page.getByLabel('Phone unreachable').uncheck();
  await expect(page.getByLabel('Lose the next acknowledgement')).not.toBeChecked();
  await expect(findWatch(page)).toContainText('Saved until your phone is near');
  await advanceTime(page, 10);

  await expect(findWatch(page)).toContainText('Now on your phone');
  await expect(findPhone(page).getByRole('button', {name: /run (Today|Yesterday)/})).toHaveCount(1);
  await expect
    .poll(() => listServerWorkouts(account))
    .toMatchObject([{deviceName: 'Preview watch', durationS: 100}]);
});

async function setPhoneLeftBehind(page: Page, isLeftBehind: boolean) {
  await page.getByLabel('Phone unreachable').setChecked(isLeftBehind);
  await page.evaluate(
    hasSignal => window.phone.adapters.replay.store.setState({hasSignal}),
    !isLeftBehind,
  );
}

test('a run that the watch joins late and finishes alone is one whole workout', async ({page}) => {
  const account = await createAccount();
  await openApp(page, account);
  await findPhone(page).getByRole('button', {name: 'Start', exact: true}).click();
  await findPhone(page).getByRole('button', {name: 'Start run'}).click();
  await findPhone(page).getByRole('button', {name: 'Start now'}).click();
  await expect(findPhone(page).getByRole('button', {name: 'Pause'})).toBeVisible();
  await simulateRun(page, {distanceM: 300, speedMps: 5});
  await pressWatchButton(page, 'Open Waypace');
  await expect(findWatch(page)).toContainText('Recording on phone');
  await simulateRun(page, {distanceM: 300, speedMps: 5});
  await setPhoneLeftBehind(page, true);
  await simulateRun(page, {distanceM: 400, speedMps: 5});
  await pressWatchButton(page, 'Finish');
  await advanceTime(page, 60);

  await setPhoneLeftBehind(page, false);

  await expect(findWatch(page)).toContainText('Now on your phone');
  await expect
    .poll(() => listServerWorkouts(account))
    .toMatchObject([{distanceM: expect.closeTo(1000, -1.6), durationS: 200}]);
  await expect(findPhone(page).getByRole('button', {name: /run (Today|Yesterday)/})).toHaveCount(1);
});
