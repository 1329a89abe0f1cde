import {expect, type Page} from '@playwright/test';

import {buildTrackedFields} from '../test/support/workoutLog';
import {
  findMetric,
  findText,
  openApp,
  openSecondPhone,
  openTab,
  pressButton,
  setOnline,
  test,
} from './support/phone';
import {type Account, createAccount, uploadWorkout} from './support/server';
import {buildRunThenDrive} from './support/tracks';

async function createAccountWithDrive() {
  const account = await createAccount();
  const track = buildRunThenDrive();
  await uploadWorkout(account, {...buildTrackedFields(track), privacy: 'public'}, track);
  return account;
}

async function openRun(page: Page) {
  await openTab(page, 'History');
  await pressButton(page, /Morning run/);
}

async function fetchWorkout(account: Account) {
  return (await account.api.get('/workouts/newest')).data[0];
}

test('a drive home is offered for trimming, once', async ({page}) => {
  await openApp(page, await createAccountWithDrive());
  await openRun(page);

  await pressButton(page, 'Trim it off');
  await pressButton(page, 'Save trim');

  await expect(findMetric(page, 'Distance: 2.40 km')).toBeVisible();
  await expect(findText(page, 'Did you forget to stop?')).toBeHidden();
});

test("a title from an offline phone leaves another phone's trim and privacy alone", async ({
  page,
  browser,
}) => {
  const account = await createAccountWithDrive();
  const secondPage = await openSecondPhone(browser, account);
  await openRun(secondPage);
  await setOnline(secondPage, false);
  await openApp(page, account);
  await openRun(page);
  await pressButton(page, 'Trim it off');
  await pressButton(page, 'Save trim');
  await pressButton(page, 'Edit');
  await page.getByRole('radio', {name: 'Only me'}).click();
  await pressButton(page, 'Save changes');
  await expect.poll(async () => (await fetchWorkout(account)).privacy).toBe('private');

  await pressButton(secondPage, 'Edit');
  await secondPage.getByLabel('Title', {exact: true}).fill('Hill reps');
  await pressButton(secondPage, 'Save changes');
  await setOnline(secondPage, true);

  await expect
    .poll(() => fetchWorkout(account))
    .toMatchObject({title: 'Hill reps', privacy: 'private', movingS: 600});
});
