import type {Locator, Page} from '@playwright/test';

import {API_URL} from '../support/environment';
import {
  findText,
  openApp,
  openTab,
  pressButton,
  restartApp,
  setOnline,
  test,
} from '../support/phone';
import {openProgress} from '../support/progress';
import {type Account, createAccount, uploadWorkout} from '../support/server';
import {
  captureAtText,
  captureScreen,
  failRequests,
  getSeededAccount,
  stallRequests,
} from './capture';

async function openHistory(page: Page, account?: Account) {
  await openApp(page, account ?? (await getSeededAccount()));
  await openTab(page, 'History');
}

async function openWorkout(page: Page, title: string) {
  await page.getByRole('button', {name: title}).first().click();
}

async function scrollToTop(locator: Locator) {
  await locator.evaluate(element => element.scrollIntoView({block: 'start'}));
}

test('history', async ({page}) => {
  await openHistory(page);
  await findText(page, 'Personal records').waitFor();
  await findText(page, 'Kilometres per month').waitFor();
  await captureScreen(page, 'history');
  for (const period of ['Week', 'Month', 'Year']) {
    await page.getByRole('radio', {name: period, exact: true}).click();
    await captureScreen(page, `history-${period.toLowerCase()}`);
  }
  await page.getByRole('radio', {name: 'All time'}).click();
  await scrollToTop(page.getByRole('heading', {name: 'This week', exact: true}));
  await captureScreen(page, 'history-list');
  await pressButton(page, 'See all records');
  await captureScreen(page, 'records');
  await scrollToTop(findText(page, 'Race predictions'));
  await captureScreen(page, 'records-predictions');
  await pressButton(page, 'Back');
  await pressButton(page, 'Filter workouts');
  await page.getByRole('switch', {name: 'Choose dates'}).click();
  await captureScreen(page, 'history-filter');
  await page.getByRole('combobox', {name: 'Activity'}).click();
  await captureScreen(page, 'history-filter-activity');
  await page.getByRole('radio', {name: 'All activities'}).click();
  await pressButton(page, 'Show workouts');
  await captureScreen(page, 'history-filtered');
});

test('history while loading', async ({page}) => {
  await stallRequests(page, '/workouts');
  await openHistory(page, await createAccount());
  await captureScreen(page, 'history-loading');
});

test('history after a failed first download', async ({page}) => {
  await failRequests(page, '/workouts/changes');
  await openHistory(page);
  await captureAtText(page, 'That did not load', 'history-error');
});

test('history without a match', async ({page}) => {
  const account = await createAccount();
  await uploadWorkout(account, {startAt: '2024-05-04T07:00:00Z'});
  await openHistory(page, account);
  await pressButton(page, 'Filter workouts');
  await page.getByRole('switch', {name: 'Choose dates'}).click();
  await pressButton(page, 'Show workouts');
  await captureAtText(page, 'No workouts match', 'history-no-match');
});

test('records without content', async ({page}) => {
  await stallRequests(page, '/records');
  const account = await createAccount();
  await uploadWorkout(account, {activityTypeId: 2});
  await openProgress(page, account);
  await pressButton(page, 'Personal records');
  await captureScreen(page, 'records-loading');

  await failRequests(page, '/records');
  await restartApp(page);
  await pressButton(page, /^Your progress/);
  await pressButton(page, 'Personal records');
  await captureAtText(page, 'That did not load', 'records-error');

  await page.unrouteAll();
  await pressButton(page, 'Retry');
  await captureAtText(page, 'No records yet', 'records-empty');
});

test('workout detail', async ({page}) => {
  await openHistory(page);
  await openWorkout(page, 'Five fast repeats');
  await page.getByRole('list', {name: 'Repeats'}).waitFor();
  await page.getByRole('heading', {name: 'Elevation'}).waitFor();
  await captureScreen(page, 'workout');
  await pressButton(page, 'Open the map');
  await captureScreen(page, 'workout-map');
  await pressButton(page, 'Back');
  await scrollToTop(page.getByRole('heading', {name: 'Elevation'}));
  await captureScreen(page, 'workout-charts');
  await page.getByRole('img', {name: 'Heart rate chart'}).click();
  await captureScreen(page, 'workout-cursor');
  await pressButton(page, /^[\d.]+ km$/);
  await scrollToTop(page.getByRole('heading', {name: 'Details'}));
  await captureScreen(page, 'workout-details');
  await pressButton(page, 'More actions');
  await captureScreen(page, 'workout-menu');
  await pressButton(page, 'Edit workout');
  await findText(page, 'Save changes').waitFor();
  await captureScreen(page, 'workout-edit');
  await pressButton(page, 'Back');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Save as a route');
  await captureAtText(page, 'Route name', 'workout-save-as-route');
  await pressButton(page, 'Back');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Trim workout');
  await page.getByTestId('rangeSlider').click({position: {x: 240, y: 20}});
  await captureScreen(page, 'workout-trim');
});

test('workout detail without its track', async ({page}) => {
  await openHistory(page);
  await findText(page, 'Personal records').waitFor();
  await stallRequests(page, '/workouts/');
  await openWorkout(page, 'Five fast repeats');
  await captureScreen(page, 'workout-track-loading');
  await pressButton(page, 'Back');
  await failRequests(page, '/workouts/');
  await setOnline(page, false);
  await openWorkout(page, 'Tempo run');
  await findText(page, 'This will load by itself').waitFor();
  await captureScreen(page, 'workout-track-offline');
  await setOnline(page, true);
  await findText(page, 'That did not load').first().waitFor();
  await captureScreen(page, 'workout-track-error');
});

test('manual entry', async ({page}) => {
  await openHistory(page, await createAccount());
  await findText(page, 'Record your first workout.').waitFor();
  await captureScreen(page, 'history-empty');
  await pressButton(page, 'Log a workout');
  await captureScreen(page, 'manual-entry');
  await pressButton(page, /^Start time/);
  await captureScreen(page, 'manual-entry-start-time');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save workout');
  await captureScreen(page, 'manual-entry-error');
  await pressButton(page, 'Activity: Run');
  await captureScreen(page, 'activity-picker');
  await page.getByLabel('Search activities').fill('quidditch');
  await captureScreen(page, 'activity-picker-empty');
  await page.getByLabel('Search activities').fill('yoga');
  await captureScreen(page, 'activity-picker-search');
  await pressButton(page, /^Yoga Yoga/);
  await page.getByLabel('Minutes').fill('45');
  await pressButton(page, 'Save workout');
  await findText(page, 'Entered by hand').waitFor();
  await captureScreen(page, 'workout-without-track');
});

test('a rejected and a deleted workout', async ({page}) => {
  const account = await createAccount();
  const workoutId = await uploadWorkout(account);
  const results = {
    rejected: {fieldErrors: [{field: 'startAt', code: 'start_in_future', message: ''}]},
    deleted: {workoutId, revision: 2, mergedIntoId: null},
  };
  await openHistory(page, account);
  await openWorkout(page, 'Morning run');
  for (const [status, result] of Object.entries(results)) {
    await page.route(`${API_URL}/workouts/sync`, route =>
      route.fulfill({json: {results: [{status, ...result}]}}),
    );
    await pressButton(page, 'Edit');
    await page.getByRole('textbox', {name: 'Notes', exact: true}).fill(status);
    await pressButton(page, 'Save changes');
    await captureScreen(page, `workout-${status}`);
  }
});
