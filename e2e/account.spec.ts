import {existsSync, mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import {expect, type Page} from '@playwright/test';

import {SERVER_ENVIRONMENT} from './support/environment';
import {waitForMail} from './support/mailbox';
import {findText, listSpokenCues, openApp, pressButton, test} from './support/phone';
import {createAccount, signInAccount, uploadWorkout} from './support/server';

async function fillField(page: Page, name: string, text: string) {
  await page.getByRole('textbox', {name}).fill(text);
}

test('an emailed code resets the password and signs other phones out', async ({page}) => {
  const {api, email, id} = await createAccount();
  await openApp(page);

  await pressButton(page, 'Forgot your password?');
  await fillField(page, 'Email', ` ${email.toUpperCase()} `);
  await pressButton(page, 'Send code');
  const [code] = (await waitForMail('To', email)).body.match(/\d{6}/);
  await fillField(page, 'Code from the email', code);
  await fillField(page, 'New password', 'battery staple');
  await pressButton(page, 'Save and sign in');

  await expect(page.getByRole('heading', {name: 'Permissions'})).toBeVisible();
  await expect(api.get('/me')).rejects.toMatchObject({status: 401});
  expect((await signInAccount({email, password: 'battery staple'})).id).toBe(id);
});

test('the phone that changes the password stays signed in', async ({page}) => {
  const account = await createAccount();
  await openApp(page, account);

  await pressButton(page, 'Account');
  await pressButton(page, /^Settings/);
  await pressButton(page, 'Change password');
  await fillField(page, 'Current password', account.password);
  await fillField(page, 'New password', 'battery staple');
  await pressButton(page, 'Save password');
  await page.getByRole('radio', {name: 'Miles, lb'}).click();

  const {api} = await signInAccount({email: account.email, password: 'battery staple'});
  await expect.poll(async () => (await api.get('/me')).data.units).toBe('imperial');
});

test('a support message reaches the operator with the app version and device', async ({page}) => {
  const account = await createAccount();
  await openApp(page, account);

  await pressButton(page, 'Account');
  await pressButton(page, 'Help');
  await pressButton(page, 'Contact support');
  await pressButton(page, 'Recording');
  await fillField(page, 'Message', 'My run around Töölönlahti is 200 m short.');
  await pressButton(page, 'Send message');

  await expect(findText(page, 'Message sent')).toBeVisible();
  const mail = await waitForMail('Reply-To', account.email);
  expect(mail.recipients).toEqual(['support@localhost']);
  expect(mail.body).toContain('App version: development\nDevice: Preview phone, Preview');
  expect(mail.body).toContain('My run around Töölönlahti is 200 m short.');
});

test('deleting the account signs out, confirms by mail and purges its files', async ({page}) => {
  const account = await createAccount();
  await uploadWorkout(account);
  const userDirectory = path.join(SERVER_ENVIRONMENT.UPLOAD_DIRECTORY, account.id);
  mkdirSync(userDirectory, {recursive: true});
  writeFileSync(path.join(userDirectory, 'run.gpx'), '');
  await openApp(page, account);

  await pressButton(page, 'Account');
  await pressButton(page, /^Settings/);
  await pressButton(page, 'Delete account');
  await fillField(page, 'Current password', account.password);
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');

  await expect(page.getByRole('button', {name: 'Sign in'})).toBeVisible();
  const mail = await waitForMail('To', account.email);
  expect(mail.headers.Subject).toBe('Your Waypace account was deleted');
  await expect.poll(() => existsSync(userDirectory)).toBe(false);
  await expect(signInAccount(account)).rejects.toMatchObject({status: 401});
});

test('a chosen voice speaks a sample and is kept with the account', async ({page}) => {
  const account = await createAccount();
  await openApp(page, account);

  await pressButton(page, 'Account');
  await pressButton(page, /^Settings/);
  await pressButton(page, /^Voice/);
  await findText(page, "Phone's default").click();
  await findText(page, 'Marcus (en-US)').click();

  await expect.poll(() => listSpokenCues(page)).toEqual([expect.stringContaining('2 kilometres')]);
  await expect
    .poll(async () => (await account.api.get('/me')).data.voiceSettings?.voiceId)
    .toBe('en-us-1');
});
