import {findText, openApp, openTab, pressButton, test} from '../support/phone';
import {openProgress, uploadJump} from '../support/progress';
import {createAccount, uploadWorkout} from '../support/server';
import {captureAtText, captureScreen, failRequests, getSeededAccount} from './capture';

test('progress after a year', async ({page}) => {
  await openProgress(page, await getSeededAccount());
  await findText(page, 'You could race today').waitFor();
  await captureScreen(page, 'progress');
  await captureAtText(page, /^Load is effort/, 'progress-load');
  await captureAtText(page, /weeks in a row$/, 'progress-goals');
  await captureAtText(page, /dotted line/, 'progress-years');
  await pressButton(page, 'See all trophies');
  await captureScreen(page, 'trophies');
  await pressButton(page, 'Back');
  await pressButton(page, /^Everywhere you have run/);
  await captureScreen(page, 'run-map');
});

test('progress on the first day', async ({page}) => {
  const account = await createAccount();
  await uploadWorkout(account, {distanceM: 4980});
  await openApp(page, account);
  await findText(page, 'Recent workouts').waitFor();
  await captureScreen(page, 'home-first-run');
  await pressButton(page, /^Morning run/);
  await captureAtText(page, 'Your first run', 'workout-first-run');
  await pressButton(page, /^Mark as a race/);
  await captureScreen(page, 'race-result');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pressButton(page, /^Your progress/);
  await captureAtText(page, 'Your starting point', 'progress-first-run');
  await captureAtText(page, 'Running goals', 'progress-first-run-goals');
  await pressButton(page, /^Everywhere you have run/);
  await captureAtText(page, 'Your map is still blank', 'run-map-empty');
});

test('progress without a workout', async ({page}) => {
  await openApp(page, await createAccount());
  await openTab(page, 'History');
  await pressButton(page, 'Progress');
  await captureAtText(page, 'Your story starts', 'progress-empty');
});

test('progress in a spike, without the server', async ({page}) => {
  const account = await createAccount();
  await uploadJump(account);
  await failRequests(page, '/progress');
  await openApp(page, account);
  await captureAtText(page, 'A big jump this week', 'home-spike');
  await pressButton(page, /^Your progress/);
  await findText(page, 'That did not load').waitFor();
  await captureAtText(page, 'A big week', 'progress-spike');
});

test('search and the same route', async ({page}) => {
  await openApp(page, await getSeededAccount());
  await openTab(page, 'History');
  await findText(page, 'Kilometres per month').waitFor();
  await page.getByLabel('Search titles and notes').fill('tempo');
  await findText(page, 'Personal records').waitFor({state: 'hidden'});
  await captureScreen(page, 'history-search');
  await page.getByRole('button', {name: 'Tempo run'}).first().click();
  await captureAtText(page, /higher is faster/, 'workout-same-route');
});
