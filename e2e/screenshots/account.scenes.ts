import {openApp, pressButton, setOnline, test} from '../support/phone';
import {buildCredentials, createAccount} from '../support/server';
import {captureAtText, captureScreen, getSeededAccount} from './capture';

test('password reset', async ({page}) => {
  await openApp(page);
  await pressButton(page, 'Forgot your password?');
  await captureScreen(page, 'reset-password');
  await page.getByRole('textbox', {name: 'Email'}).fill(buildCredentials().email);
  await pressButton(page, 'Send code');
  await page.getByLabel('Code from the email').fill('123456');
  await captureScreen(page, 'reset-password-code');
  await page.getByLabel('New password').fill('battery staple');
  await pressButton(page, 'Save and sign in');
  await captureAtText(page, 'That code is wrong', 'reset-password-error');
});

test('legal documents while signed out', async ({page}) => {
  await openApp(page);
  await pressButton(page, 'Create an account');
  await captureAtText(page, 'you agree to', 'create-account-consent');
  await pressButton(page, 'Terms');
  await captureScreen(page, 'legal-terms');
  await pressButton(page, 'Back');
  await pressButton(page, 'Privacy notice');
  await captureScreen(page, 'legal-privacy');
});

test('account and settings', async ({page}) => {
  await openApp(page, await getSeededAccount());
  await pressButton(page, 'Account');
  await captureScreen(page, 'account');
  await captureAtText(page, 'Sign out', 'account-end');
  await pressButton(page, /^Settings/);
  await captureScreen(page, 'settings');
  await pressButton(page, /^Voice/);
  await captureScreen(page, 'settings-voice');
  await captureAtText(page, /^Calories$/, 'settings-voice-end');
  await pressButton(page, 'Back');
  await captureAtText(page, 'Delete account', 'settings-end');
  await pressButton(page, 'Change password');
  await captureScreen(page, 'change-password');
  await pressButton(page, 'Back');
  await pressButton(page, 'Delete account');
  await captureScreen(page, 'delete-account');
});

test('a free account with a long name, offline', async ({page}) => {
  await openApp(
    page,
    await createAccount({displayName: 'Maximiliana Featherstonehaugh-Cholmondeley'}),
  );
  await pressButton(page, 'Account');
  await setOnline(page, false);
  await captureScreen(page, 'account-free-offline');
  await pressButton(page, 'Edit profile');
  await page.getByLabel('Weight').fill('7');
  await pressButton(page, 'Save');
  await captureScreen(page, 'edit-profile-error');
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard changes');
  await pressButton(page, /^Settings/);
  await captureScreen(page, 'settings-locked-offline');
  await pressButton(page, 'Delete account');
  await page.getByLabel('Current password').fill('wrong');
  await pressButton(page, 'Delete my account');
  await captureScreen(page, 'delete-account-confirm');
});

test('help and support', async ({page}) => {
  await openApp(page, await getSeededAccount('free'));
  await pressButton(page, 'Account');
  await pressButton(page, 'Help');
  await pressButton(page, 'Why did tracking stop mid-run?');
  await captureScreen(page, 'help');
  await pressButton(page, 'Data credits');
  await captureScreen(page, 'legal-credits');
  await pressButton(page, 'Back');
  await pressButton(page, 'Contact support');
  await captureScreen(page, 'support');
  await pressButton(page, 'Recording');
  await page.getByRole('textbox', {name: 'Message'}).fill('My run this morning is 200 m short.');
  await setOnline(page, false);
  await pressButton(page, 'Send message');
  await captureAtText(page, 'cannot reach Waypace', 'support-offline');
  await setOnline(page, true);
  await pressButton(page, 'Send message');
  await captureAtText(page, 'Message sent', 'support-sent');
});
