import {listWeekSessions} from '../../src/domain/plans/plan';
import {connectRow, openConnections, returnToHome} from '../support/connections';
import {
  advanceTime,
  findText,
  finishRecording,
  openApp,
  pressButton,
  restartApp,
  setOnline,
  simulateRun,
  startRecording,
  test,
} from '../support/phone';
import {setPhoneDate, startPlan} from '../support/plans';
import {grantPremium, setPaceGoal} from '../support/premium';
import {createRoute} from '../support/routes';
import {buildCredentials, createAccount} from '../support/server';
import {captureAtText, captureScreen, getSeededAccount, stallRequests} from './capture';

test('onboarding', async ({page}) => {
  const {email, password} = buildCredentials();
  await openApp(page);
  await captureScreen(page, 'welcome');
  await page.getByRole('textbox', {name: 'Email'}).fill(email);
  await page.getByRole('textbox', {name: 'Password'}).fill(password);
  await pressButton(page, 'Sign in');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'welcome-error');
  await pressButton(page, 'Create an account');
  await captureScreen(page, 'create-account');
  await page.getByRole('textbox', {name: 'Password'}).fill(password);
  await pressButton(page, 'Create account');
  await page.getByRole('radio', {name: 'Miles, lb'}).click();
  await captureScreen(page, 'profile-setup');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'profile-setup-error');
  await page.getByLabel('Name').fill('Ada Runner');
  await page.getByLabel('Birth year').fill('1992');
  await page.getByRole('radio', {name: 'Female'}).click();
  await page.getByLabel('Weight').fill('135');
  await page.getByLabel('Height, feet').fill('5');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Allow: Location');
  await captureScreen(page, 'permissions');
});

test('home', async ({page}) => {
  await openApp(page, await getSeededAccount());
  await findText(page, 'Recent workouts').waitFor();
  await captureScreen(page, 'home');
});

test('home while loading', async ({page}) => {
  await stallRequests(page, '/workouts');
  await openApp(page, await createAccount());
  await findText(page, 'Ready when you are').waitFor();
  await captureScreen(page, 'home-loading');
});

test('empty home and denied location', async ({page}) => {
  await openApp(page, await createAccount());
  await pressButton(page, /Set a weekly goal/);
  await captureScreen(page, 'home-weekly-goal');
  await pressButton(page, 'Close');
  await setOnline(page, false);
  await captureScreen(page, 'home-empty-offline');
  await page.evaluate(() =>
    window.phone.adapters.permissions.store.setState({location: 'blocked'}),
  );
  await pressButton(page, 'Start');
  await captureScreen(page, 'pre-record-no-location');
  await pressButton(page, 'Start run');
  await captureScreen(page, 'pre-record-denied');
});

test('recording', async ({page}) => {
  await openApp(page, await createAccount());
  await pressButton(page, 'Start');
  await pressButton(page, /^Cue interval/);
  await advanceTime(page, 1);
  await captureScreen(page, 'pre-record-cue-interval');
  await pressButton(page, 'Done');
  await captureScreen(page, 'pre-record');
  await pressButton(page, 'Start run');
  await captureScreen(page, 'countdown');
  await pressButton(page, 'Cancel');
  await startRecording(page);
  await simulateRun(page, {distanceM: 1420, speedMps: 3.2});
  await captureScreen(page, 'recording');
  await pressButton(page, 'Finish');
  await captureScreen(page, 'recording-finish');
  await pressButton(page, 'Keep going');
  await advanceTime(page, 10);
  await captureAtText(page, 'Auto-paused', 'recording-auto-paused');
  await pressButton(page, 'Pause');
  await captureScreen(page, 'recording-paused');
  await pressButton(page, 'Keep recording and go to Home');
  await captureScreen(page, 'recording-bar');
  await pressButton(page, 'Return to your recording');
  await pressButton(page, 'Lock the screen');
  await captureScreen(page, 'recording-locked');
  await restartApp(page);
  await captureScreen(page, 'recording-recovery');
  await pressButton(page, 'Resume');
  await finishRecording(page);
  await page.getByRole('radio', {name: 'Effort 5 of 10'}).click();
  await captureScreen(page, 'save-workout');
  await pressButton(page, 'Discard');
  await captureScreen(page, 'save-workout-discard');
});

test('recording with plan steps, a route, a goal, sensors and live tracking', async ({page}) => {
  const account = await grantPremium(await createAccount());
  const session = listWeekSessions(await startPlan(account), 2).find(
    ({kind}) => kind === 'interval',
  );
  await createRoute(account, {name: 'Cathedral loop'});
  await openApp(page, account);
  await openConnections(page);
  await connectRow(page, 'Heart-rate sensor', 'Chest strap 4F2A');
  await connectRow(page, 'Connected shoes', 'Smart runners');
  await returnToHome(page);
  await setPhoneDate(page, session.date);
  await page.getByRole('button', {name: 'Start', exact: true}).first().click();
  await pressButton(page, /^Route/);
  await page.getByRole('radio', {name: 'Cathedral loop'}).click();
  await setPaceGoal(page, '5:20');
  await page.getByRole('switch', {name: 'Live tracking'}).click();
  await advanceTime(page, 2);
  await captureScreen(page, 'pre-record-all-options');

  await startRecording(page);
  await simulateRun(page, {distanceM: 20});
  await pressButton(page, 'Lap');
  await simulateRun(page, {distanceM: 420, speedMps: 3.3});
  await captureScreen(page, 'recording-all-options');
  await pressButton(page, 'Pause');
  await captureScreen(page, 'recording-all-options-paused');
});

test('recording indoors', async ({page}) => {
  await openApp(page, await createAccount({units: 'imperial'}));
  await pressButton(page, 'Start');
  await pressButton(page, 'Activity: Run');
  await pressButton(page, /^Treadmill run/);
  await captureScreen(page, 'pre-record-indoor');

  await startRecording(page);
  await advanceTime(page, 754);
  await captureScreen(page, 'recording-indoor');

  await finishRecording(page);
  await page.getByRole('textbox', {name: 'Distance'}).fill('1.2');
  await captureScreen(page, 'save-workout-indoor');
});
