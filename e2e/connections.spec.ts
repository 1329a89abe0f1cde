import {expect} from '@playwright/test';

import {buildStraightTrack} from '../test/support/builders';
import {
  connectRow,
  findConnectionRow,
  openConnections,
  returnToHome,
  setHealthState,
} from './support/connections';
import {
  chooseFile,
  openExportScreen,
  openImportScreen,
  writeSampleArchive,
} from './support/imports';
import {
  findMetric,
  findText,
  finishAndSave,
  openApp,
  openSecondPhone,
  pressButton,
  simulateRun,
  startRecording,
  test,
} from './support/phone';
import {grantPremium} from './support/premium';
import {type Account, createAccount, uploadWorkout} from './support/server';

async function getDeviceStatus(account: Account, name: string) {
  const {data: devices} = await account.api.get('/devices');
  return devices.find(device => device.name === name)?.status;
}

test.describe('integrations', () => {
  test('a watch workout that duplicates a recorded one leaves one workout', async ({page}) => {
    const account = await createAccount();
    const startMs = Date.now() - 3_600_000;
    await uploadWorkout(account, {title: 'Harbour loop', startAt: new Date(startMs).toISOString()});
    await openApp(page, account);
    await setHealthState(page, {records: []});
    await page.evaluate(record => window.phone.adapters.healthStore.addRecord(record), {
      startMs: startMs + 20_000,
      endMs: startMs + 1_530_000,
    });
    await openConnections(page);

    await connectRow(page, 'Sports watch account', 'Garmin Connect');

    await returnToHome(page);
    await expect(page.getByRole('button', {name: /5\.00 km/})).toHaveCount(1);
    await pressButton(page, /Harbour loop/);
    await expect(findMetric(page, 'Avg heart rate: 150 bpm')).toBeVisible();
  });

  test('a workout gains a route that reaches the health store later', async ({page}) => {
    const account = await createAccount();
    const listWorkouts = async () => (await account.api.get('/workouts/newest')).data;
    await openApp(page, account);
    await setHealthState(page, {records: []});
    await page.evaluate(() => window.phone.adapters.healthStore.addRecord({hasRoute: false}));
    await openConnections(page);
    await connectRow(page, 'Apple Health');
    await expect.poll(listWorkouts).toMatchObject([{summaryPolyline: null}]);

    await page.evaluate(() =>
      window.phone.adapters.healthStore.store.setState(({records}) => ({
        records: [{...records[0], hasRoute: true}],
      })),
    );
    await pressButton(page, 'Sync now: Apple Health');

    await expect.poll(listWorkouts).toMatchObject([{summaryPolyline: expect.any(String)}]);
  });

  test("a connected nutrition app shows today's calories in and out", async ({page}) => {
    const account = await createAccount();
    await openApp(page, account);
    await openConnections(page);
    await connectRow(page, 'Nutrition app');

    await pressButton(page, 'Back');
    await pressButton(page, /^Nutrition/);

    await expect(findMetric(page, /^Eaten: (9|1,\d)\d\d$/)).toBeVisible();
    await expect(findMetric(page, /^Burned: 1,\d{3}$/)).toBeVisible();
    await expect.poll(async () => (await account.api.get('/nutrition/days')).data).toHaveLength(7);
  });

  test('a failing integration shows its error and recovers', async ({page}) => {
    const account = await createAccount();
    const row = findConnectionRow(page, 'Apple Health');
    await openApp(page, account);
    await openConnections(page);
    await setHealthState(page, {isFailing: true});

    await pressButton(page, 'Connect: Apple Health');
    await expect(row.getByRole('alert')).toContainText('The last sync did not finish.');
    await expect.poll(() => getDeviceStatus(account, 'Apple Health')).toBe('error');

    await setHealthState(page, {isFailing: false});
    await pressButton(page, 'Sync now: Apple Health');
    await expect(row.getByRole('alert')).toBeHidden();
    await expect.poll(() => getDeviceStatus(account, 'Apple Health')).toBe('connected');
    await expect.poll(async () => (await account.api.get('/workouts/newest')).data).toHaveLength(5);
  });

  test("a run with a strap and shoes saves their data and adds to the pair's distance", async ({
    page,
  }) => {
    await openApp(page, await grantPremium(await createAccount()));
    await openConnections(page);
    await connectRow(page, 'Heart-rate sensor', 'Chest strap 4F2A');
    await connectRow(page, 'Connected shoes', 'Smart runners');
    await returnToHome(page);
    await pressButton(page, 'Start');
    await expect(page.getByRole('button', {name: 'Shoes: Smart runners'})).toBeVisible();

    await startRecording(page);
    await simulateRun(page, {distanceM: 600, speedMps: 4});
    await finishAndSave(page);

    await expect(findMetric(page, /^Avg heart rate: 15\d bpm$/)).toBeVisible();
    await expect(findMetric(page, 'Stride: 1.41 m')).toBeVisible();
    await expect(findText(page, '1 km in total')).toBeVisible();
  });
});

test.describe('files', () => {
  test('an archive imported twice adds nothing the second time', async ({page}) => {
    const [account, archivePath] = await Promise.all([createAccount(), writeSampleArchive()]);
    await openApp(page, account);
    await openImportScreen(page);
    await chooseFile(page, archivePath);
    await expect(findText(page, '3 added · 1 route to save · 1 skipped')).toBeVisible();

    await chooseFile(page, archivePath);

    await expect(findText(page, '3 already here · 1 route to save · 1 skipped')).toBeVisible();
    expect((await account.api.get('/workouts/newest')).data).toHaveLength(3);
  });

  test('a file without times is saved as a route', async ({page}) => {
    await openApp(page, await createAccount());
    await openImportScreen(page);
    await chooseFile(page, await writeSampleArchive());
    await pressButton(page, /^history.zip/);
    await pressButton(page, 'Routes');

    await pressButton(page, 'Save Island circuit as a route');

    await expect(page.getByRole('button', {name: /^Island circuit/})).toBeVisible();
  });

  test('an exported archive imports into another account', async ({page, browser}) => {
    const account = await createAccount();
    await uploadWorkout(account, {title: 'Hill reps'}, buildStraightTrack({distanceM: 400}));
    await uploadWorkout(account, {title: 'Typed run', source: 'manual'});
    await openApp(page, account);
    await openExportScreen(page);
    await pressButton(page, 'Prepare archive');
    const download = page.waitForEvent('download');
    await pressButton(page, 'Save archive');
    const otherPage = await openSecondPhone(browser, await createAccount());
    await openImportScreen(otherPage);

    await chooseFile(otherPage, await (await download).path());
    await pressButton(otherPage, /2 added/);

    await expect(findText(otherPage, 'Hill reps')).toBeVisible();
    await expect(findText(otherPage, 'Typed run')).toBeVisible();
  });
});
