import {randomUUID} from 'node:crypto';

import {expect, type Page} from '@playwright/test';

import {createFriends, openSetting} from './support/community';
import {waitForCode} from './support/mailbox';
import {findText, openApp, openTab, pressButton, test} from './support/phone';
import {createRoute} from './support/routes';
import {
  buildCredentials,
  createAccount,
  createUnconfirmedAccount,
  signInAccount,
  uploadWorkout,
} from './support/server';

async function fillField(page: Page, name: string, text: string) {
  await page.getByRole('textbox', {name}).last().fill(text);
}

test('a phone that stays on Routes loses a route whose owner withdraws it', async ({page}) => {
  const {owner, viewer} = await createFriends();
  const [first, second] = ['Private soon', 'Unfollowed soon'].map(
    name => `${name} ${randomUUID().slice(0, 4)}`,
  );
  const routes = [
    await createRoute(owner, {name: first, privacy: 'friends'}),
    await createRoute(owner, {name: second, privacy: 'friends'}),
  ];
  await Promise.all(routes.map(({id}) => viewer.api.post(`/routes/${id}/save`)));
  await openApp(page, viewer);
  await openTab(page, 'Routes');
  await pressButton(page, 'Show as a list');
  await pressButton(page, 'Saved');
  await expect(findText(page, first)).toBeVisible();

  await owner.api.patch(`/routes/${routes[0].id}`, {privacy: 'private'});
  await pressButton(page, `Use: ${first}`);

  await expect(findText(page, 'This route is no longer available')).toBeVisible();
  await expect(findText(page, first)).toBeHidden();
  await expect(findText(page, second)).toBeVisible();

  await owner.api.delete(`/me/followees/${viewer.id}`);
  await openTab(page, 'Home');
  await openTab(page, 'Routes');

  await expect(findText(page, second)).toBeHidden({timeout: 5_000});
});

test("the owner shows a race's whole map to everyone", async ({page}) => {
  const {owner, workoutId} = await createFriends();
  const stranger = await createAccount();
  await openApp(page, owner);
  await pressButton(page, /^Harbour run/);
  await pressButton(page, 'What others see');
  await pressButton(page, /^Change sharing/);

  await page.getByRole('radio', {name: 'Everyone', exact: true}).click();
  await page.getByRole('switch', {name: /^Show everyone the whole map/}).click();
  await pressButton(page, /^Save/);

  await expect(findText(page, /^Everyone gets the whole map/)).toBeVisible();
  expect((await stranger.api.get(`/shared-workouts/${workoutId}`)).data.polyline).not.toBeNull();
  expect((await owner.api.get('/privacy-zones')).data).toEqual([]);
});

test('a mistyped address is corrected and confirmed', async ({page}) => {
  const account = await createUnconfirmedAccount();
  const {email} = buildCredentials();
  await openApp(page, account);

  await pressButton(page, /^Confirm your email/);
  await pressButton(page, 'Use a different address');
  await fillField(page, 'New email', email);
  await fillField(page, 'Current password', account.password);
  await pressButton(page, 'Send code');
  await fillField(page, 'Code from the email', await waitForCode(email, 'Confirm'));
  await pressButton(page, 'Confirm');

  await expect(findText(page, 'Your email is confirmed.')).toBeVisible();
  await expect(findText(page, 'Confirm your email')).toBeHidden();
  expect((await signInAccount({...account, email})).id).toBe(account.id);
});

test("an address's real owner claims it and gets no workouts", async ({page}) => {
  const account = await createUnconfirmedAccount();
  await uploadWorkout(account);
  const credentials = {email: account.email, password: 'battery staple'};
  await openApp(page);

  await pressButton(page, 'Create an account');
  await fillField(page, 'Email', account.email);
  await fillField(page, 'Password', credentials.password);
  await pressButton(page, 'Create account');
  await pressButton(page, 'This address is mine');
  await fillField(page, 'Code from the email', await waitForCode(account.email, 'Create'));
  await fillField(page, 'New password', credentials.password);
  await pressButton(page, 'Create account');

  await expect(page.getByRole('button', {name: 'Sign out'})).toBeVisible();
  expect((await (await signInAccount(credentials)).api.get('/workouts/newest')).data).toEqual([]);
});

test('a deletion whose response is lost succeeds on the retry', async ({page}) => {
  const account = await createAccount();
  await openApp(page, account);
  await openSetting(page, /^Delete account/);
  await fillField(page, 'Current password', account.password);
  await account.api.post('/account/deletion', {currentPassword: account.password});

  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');

  await expect(findText(page, /^This account was deleted/)).toBeVisible();
});

test("the preview's panel shows the sign-up code", async ({page}) => {
  await page.setViewportSize({width: 1400, height: 900});
  await openApp(page);

  const {email} = await createUnconfirmedAccount();

  const code = await waitForCode(email, 'Confirm');
  await expect(page.getByRole('region', {name: 'Mail'})).toContainText(code);
});
