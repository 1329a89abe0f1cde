import {expect, type Page} from '@playwright/test';

import {buildStraightTrack} from '../test/support/builders';
import {buildTrackedFields} from '../test/support/workoutLog';
import {
  findMetric,
  findText,
  finishRecording,
  listSpokenCues,
  openApp,
  openSecondPhone,
  openTab,
  pressButton,
  setOnline,
  simulateRun,
  startRecording,
  test,
} from './support/phone';
import {type Account, createAccount, uploadWorkout} from './support/server';

const METRIC_UNIT_PATTERN = /\bkm\b|kilometre|\d m\b/i;

async function listRecordKinds(account: Account) {
  return (await account.api.get('/records')).data.records.map(record => record.kind);
}

async function chooseDate(page: Page, label: string, date: string) {
  await pressButton(page, new RegExp(`^${label}: `));
  await page.getByLabel(label, {exact: true}).fill(date);
  await pressButton(page, 'Done');
}

test('a manual entry with a duration of 0 shows an error and saves nothing', async ({page}) => {
  const account = await createAccount();
  await openApp(page, account);
  await pressButton(page, 'Log a workout');

  await page.getByLabel('Minutes').fill('0');
  await pressButton(page, 'Save workout');

  await expect(findText(page, 'Enter a time of at least 1 minute.')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard changes');
  await expect(findText(page, 'Record your first workout.')).toBeVisible();
  expect((await account.api.get('/workouts/newest')).data).toEqual([]);
});

test('each failed submission scrolls to the first error', async ({page}) => {
  await page.setViewportSize({width: 320, height: 568});
  await openApp(page, await createAccount());
  await pressButton(page, 'Log a workout');

  for (const notes of ['First attempt', 'Second attempt']) {
    await page.getByLabel('Notes').click();
    await page.getByLabel('Notes').fill(notes);
    await expect(page.getByLabel('Minutes')).not.toBeInViewport();
    await pressButton(page, 'Save workout');

    await expect(findText(page, 'Enter a time of at least 1 minute.')).toBeInViewport();
  }
});

test('a manual entry reaches the server', async ({page}) => {
  const account = await createAccount();
  await openApp(page, account);
  await pressButton(page, 'Log a workout');

  await pressButton(page, 'Activity: Run');
  await page.getByLabel('Search activities').fill('bike');
  await pressButton(page, /^Ride /);
  await page.getByLabel('Minutes').fill('90');
  await page.getByRole('textbox', {name: 'Distance'}).fill('30,5');
  await pressButton(page, 'Save workout');

  await expect(findMetric(page, 'Avg speed: 20.3 km/h')).toBeVisible();
  await expect
    .poll(async () => (await account.api.get('/workouts/newest')).data)
    .toMatchObject([{activityTypeId: 4, source: 'manual', durationS: 5400, distanceM: 30_500}]);
});

test('History filters by activity type and date range', async ({page}) => {
  const account = await createAccount();
  await uploadWorkout(account, {title: 'March run', startAt: '2025-03-10T10:00:00Z'});
  await uploadWorkout(account, {title: 'April run', startAt: '2025-04-10T10:00:00Z'});
  await uploadWorkout(account, {
    title: 'March ride',
    startAt: '2025-03-12T10:00:00Z',
    activityTypeId: 4,
  });
  await openApp(page, account);
  await openTab(page, 'History');

  await pressButton(page, 'Filter workouts');
  await findText(page, 'All activities').click();
  await findText(page, /^Run$/).click();
  await page.getByRole('switch', {name: 'Choose dates'}).click();
  await chooseDate(page, 'From', '2025-03-01');
  await chooseDate(page, 'To', '2025-03-31');
  await pressButton(page, 'Show workouts');

  await expect(findText(page, /^(March|April) r/)).toHaveText(['March run']);
  await expect(findMetric(page, 'Distance: 5.0 km')).toBeVisible();
});

test('a trim changes the metrics and records, and can be undone', async ({page}) => {
  const account = await createAccount();
  const track = buildStraightTrack({distanceM: 1620, speedMps: 4});
  await uploadWorkout(account, buildTrackedFields(track), track);
  await openApp(page, account);
  await pressButton(page, /Morning run/);
  await expect(findText(page, 'Fastest mile')).toBeVisible();

  await pressButton(page, 'More actions');
  await pressButton(page, 'Trim workout');
  await pressButton(page, 'Cut more from the start');
  await setOnline(page, false);
  await pressButton(page, 'Cut more from the end');
  await pressButton(page, 'Save trim');
  await expect(findText(page, '0:10 cut')).toBeVisible();
  await expect(findMetric(page, 'Distance: 1.58 km')).toBeVisible();
  await setOnline(page, true);
  await expect.poll(() => listRecordKinds(account)).toEqual(['1k', 'longest']);
  await expect(findText(page, 'Fastest mile')).toBeHidden();

  await pressButton(page, 'Undo trim');
  await expect(findMetric(page, 'Distance: 1.62 km')).toBeVisible();
  await expect(findText(page, 'Fastest mile')).toBeVisible();
});

test('an offline edit reaches a second phone', async ({page, browser}) => {
  const account = await createAccount();
  await uploadWorkout(account);
  await openApp(page, account);
  await pressButton(page, /Morning run/);
  await setOnline(page, false);

  await pressButton(page, 'Edit');
  await page.getByLabel('Title').fill('Harbour loop');
  await pressButton(page, 'Save changes');
  await expect(findText(page, 'Pending sync')).toBeVisible();
  await setOnline(page, true);
  await expect(findText(page, 'Pending sync')).toBeHidden();

  await expect(findText(await openSecondPhone(browser, account), 'Harbour loop')).toBeVisible();
});

test('imperial units appear on every screen of a run and in its cues', async ({page}) => {
  async function expectImperialScreen(expectedText: string | RegExp) {
    await expect(findText(page, expectedText).first()).toBeVisible();
    await expect(
      findText(page, METRIC_UNIT_PATTERN).filter({hasNotText: /^(Fastest )?1 km$/}),
    ).toHaveCount(0);
  }

  await openApp(page, await createAccount({units: 'imperial'}));
  await expectImperialScreen('0.0 mi');
  await pressButton(page, 'Start');
  await expectImperialScreen('Every 1 mi');
  await startRecording(page);
  await simulateRun(page, {distanceM: 1770, speedMps: 4});
  await expectImperialScreen('miles');
  await finishRecording(page);
  await expectImperialScreen('Nice work');
  await pressButton(page, 'Save workout');
  await expectImperialScreen('Splits');
  await expectImperialScreen('/mi');
  await pressButton(page, 'Back');
  await openTab(page, 'History');
  await expectImperialScreen('Miles per week');
  await pressButton(page, 'See all records');
  await expectImperialScreen('Race predictions');

  const distanceCues = (await listSpokenCues(page)).filter(cue => cue.startsWith('Distance'));
  expect(distanceCues).toEqual([expect.stringMatching(/^Distance 1 mile\..*per mile/)]);
});
