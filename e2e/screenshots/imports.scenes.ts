import type {Page} from '@playwright/test';

import {API_URL} from '../support/environment';
import {
  chooseFile,
  openExportScreen,
  openImportScreen,
  writeSampleArchive,
} from '../support/imports';
import {findText, openApp, pressButton, setOnline, test} from '../support/phone';
import {createAccount, uploadWorkout} from '../support/server';
import {captureAtText, captureScreen, failRequests, stallRequests} from './capture';

/** For states that the real server leaves too quickly, or that need a particular watch. */
async function stubResponse(page: Page, path: string, json: object) {
  await page.route(API_URL + path, route =>
    route.fulfill({json, headers: {'Access-Control-Allow-Origin': '*'}}),
  );
}

test('import and report', async ({page}) => {
  const [account, archivePath] = await Promise.all([createAccount(), writeSampleArchive()]);
  await uploadWorkout(account, {startAt: '2025-06-02T06:00:00Z', durationS: 1800, movingS: 1800});
  await openApp(page, account);
  await openImportScreen(page);
  await captureAtText(page, 'Where is your history now?', 'import-empty');
  await pressButton(page, 'Strava');
  await captureAtText(page, /^You get every activity/, 'import-source');
  await chooseFile(page, archivePath);
  await captureAtText(page, /2\sadded/, 'import-finished');
  await pressButton(page, /^history.zip/);
  await captureAtText(page, 'Park tempo', 'import-report');
  await pressButton(page, 'Routes');
  await captureAtText(page, 'Island circuit', 'import-report-routes');
  await pressButton(page, 'Skipped');
  await captureAtText(page, 'broken.fit', 'import-report-skipped');
  await failRequests(page, '/imports');
  await pressButton(page, 'Merged');
  await captureAtText(page, 'That did not load', 'import-report-error');
  await pressButton(page, 'Back');
  await chooseFile(page, archivePath);
  await captureAtText(page, /was not uploaded/, 'import-upload-failed');
  await stallRequests(page, '/imports');
  await pressButton(page, 'Retry');
  await captureAtText(page, /^Uploading/, 'import-uploading');
});

test('repeated import', async ({page}) => {
  const [account, archivePath] = await Promise.all([createAccount(), writeSampleArchive()]);
  await openApp(page, account);
  await openImportScreen(page);
  await chooseFile(page, archivePath);
  await findText(page, '3 added').waitFor();
  await chooseFile(page, archivePath);
  await captureAtText(page, '3 already here', 'import-repeated');
  await pressButton(page, /already here/);
  await captureAtText(page, 'Park tempo', 'import-report-duplicates');
});

test('guessed sport and restored account', async ({page}) => {
  await openApp(page, await createAccount());
  await openImportScreen(page);
  await chooseFile(page, 'server/tests/released/fixtures/account_archive_1.zip');
  await pressButton(page, /account data restored/);
  await pressButton(page, 'Restored');
  await captureAtText(page, 'Training plans', 'import-report-restored');
  await pressButton(page, 'Back');
  await chooseFile(page, 'server/tests/imports/cases/strava-index-totals.zip');
  await pressButton(page, /^strava-index-totals.zip.*added/);
  await captureAtText(page, /Its file was missing/, 'import-report-missing-file');
  await pressButton(page, 'Back');
  await chooseFile(page, 'server/tests/imports/cases/mi-fitness-treadmill.tcx');
  await captureAtText(page, /1 sport guessed/, 'import-several');
  await pressButton(page, /1 sport guessed/);
  await captureAtText(page, /sets no record/, 'import-report-guessed-sport');
});

test('opened file', async ({page}) => {
  await openApp(page, await createAccount(), '/import?fileUri=file%3A%2FLong-run.fit');
  await captureAtText(page, 'Ready to import', 'import-opened-file');
});

test('import in progress', async ({page}) => {
  const counts = {imported: 0, merged: 0, route: 0, skipped: 0};
  const finishedAt = '2025-06-02T06:00:00Z';
  await stubResponse(page, '/imports', [
    {
      id: '1',
      fileName: 'export_48213977.zip',
      finishedAt: null,
      entryCount: 1284,
      processedCount: 512,
      counts,
    },
    {
      id: '2',
      fileName: 'Holiday photos from the Lake District, June 2025.zip',
      finishedAt,
      failureReason: 'no_workout',
      counts,
    },
  ]);
  await openApp(page, await createAccount());
  await openImportScreen(page);
  await captureAtText(page, /512 of 1,284/, 'import-progress');
  await setOnline(page, false);
  await captureScreen(page, 'import-offline');
});

test('export', async ({page}) => {
  const account = await createAccount();
  await uploadWorkout(account);
  await openApp(page, account);
  await openExportScreen(page);
  await captureAtText(page, 'Your training is yours', 'export-empty');
  await pressButton(page, 'Prepare archive');
  await captureAtText(page, 'Your archive is ready', 'export-ready');
  await stubResponse(page, '/me/export', {status: 'preparing'});
  await pressButton(page, 'Prepare a new one');
  await captureAtText(page, 'Preparing your archive', 'export-preparing');
  await stubResponse(page, '/me/export', {status: 'failed'});
  await captureAtText(page, /could not finish/, 'export-failed');
});

test('import and export without a response', async ({page}) => {
  await stallRequests(page, '/imports');
  await failRequests(page, '/me/export');
  await openApp(page, await createAccount());
  await openImportScreen(page);
  await captureScreen(page, 'import-loading');
  await pressButton(page, 'Back');
  await pressButton(page, /^Export your data/);
  await captureAtText(page, 'That did not load', 'export-error');
});

test('running form', async ({page}) => {
  const account = await createAccount();
  const workoutId = await uploadWorkout(account, {
    source: 'import',
    deviceName: 'Garmin Forerunner 965',
  });
  const cadence = {metric: 'cadence', value: 158, usualValue: 166};
  const oscillation = {metric: 'verticalOscillation', value: 84, usualValue: 92};
  await stubResponse(page, `/workouts/${workoutId}/running-form`, {
    metrics: [
      cadence,
      {metric: 'stepLength', value: 1.27},
      {metric: 'groundContact', value: 262},
      oscillation,
    ],
    cadenceTrend: {direction: 'faded', firstThirdValue: 163, lastThirdValue: 154},
    tips: [
      {...cadence, isImprovement: false},
      {...oscillation, isImprovement: true},
    ],
  });
  await openApp(page, account);
  await pressButton(page, /^Morning run/);
  await findText(page, 'Vertical bounce').evaluate(element =>
    element.scrollIntoView({block: 'center'}),
  );
  await captureScreen(page, 'workout-running-form');
});
