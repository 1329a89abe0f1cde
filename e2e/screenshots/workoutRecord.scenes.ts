import {buildStraightTrack} from '../../test/support/builders';
import {buildTrackedFields} from '../../test/support/workoutLog';
import {openApp, openTab, pressButton, test} from '../support/phone';
import {grantPremium} from '../support/premium';
import {createAccount, uploadWorkout} from '../support/server';
import {buildRunThenDrive} from '../support/tracks';
import {captureAtText} from './capture';

async function openUploadedRun(page, track, overrides = {}) {
  const account = await createAccount();
  await grantPremium(account);
  await uploadWorkout(account, {...buildTrackedFields(track), ...overrides}, track);
  await openApp(page, account);
  await openTab(page, 'History');
  await pressButton(page, /Morning run/);
}

test('a run with a drive and a gap', async ({page}) => {
  await openUploadedRun(page, buildRunThenDrive());
  await captureAtText(page, 'Did you forget to stop?', 'workout-suggested-trim');
  await pressButton(page, 'Trim it off');
  await captureAtText(page, 'Save trim', 'workout-suggested-trim-form');
  await pressButton(page, 'Save trim');
  await captureAtText(page, 'Time in zones', 'workout-sensor-gap');
  await pressButton(page, 'Edit');
  await captureAtText(page, 'Leave out of records', 'workout-edit-records');
});

test('a partial track', async ({page}) => {
  const totals = {distanceM: 5000, movingS: 1250, durationS: 1250};
  await openUploadedRun(page, buildStraightTrack({distanceM: 2400}), totals);
  await captureAtText(page, 'was not tracked', 'workout-partial-track');
});

test('an impossible pace', async ({page}) => {
  await openApp(page, await createAccount());
  await pressButton(page, 'Log a workout');
  await page.getByLabel('Minutes').fill('30');
  await page.getByLabel('Distance', {exact: true}).fill('50');
  await pressButton(page, 'Save workout');
  await captureAtText(page, 'Is that right?', 'manual-entry-impossible-pace');
});
