import {expect} from '@playwright/test';

import {buildStraightTrack} from '../test/support/builders';
import {
  chooseFile,
  openExportScreen,
  openImportScreen,
  writeSampleArchive,
} from './support/imports';
import {findText, openApp, openSecondPhone, pressButton, test} from './support/phone';
import {createAccount, uploadWorkout} from './support/server';

test.describe('files', () => {
  test('an archive imported twice adds nothing the second time', async ({page}) => {
    const [account, archivePath] = await Promise.all([createAccount(), writeSampleArchive()]);
    await openApp(page, account);
    await openImportScreen(page);
    await chooseFile(page, archivePath);
    await expect(findText(page, '3 added · 1 route to save · 1 skipped')).toBeVisible();

    await chooseFile(page, archivePath);

    await expect(findText(page, /^1 route to save · 4 skipped/)).toBeVisible();
    expect((await account.api.get('/workouts/newest')).data).toHaveLength(3);
  });

  test('a file without times is saved as a route', async ({page}) => {
    await openApp(page, await createAccount());
    await openImportScreen(page);
    await chooseFile(page, await writeSampleArchive());
    await pressButton(page, /^history.zip/);
    await page.getByRole('radio', {name: 'Routes'}).click();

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
