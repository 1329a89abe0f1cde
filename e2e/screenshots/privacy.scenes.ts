import {SAMPLE_LOOP} from '../../dev/replay/sampleLoop';
import {createFriends} from '../support/community';
import {API_URL} from '../support/environment';
import {openApp, openTab, pressButton, test} from '../support/phone';
import {createRoute} from '../support/routes';
import {createAccount, createUnconfirmedAccount} from '../support/server';
import {captureAtText} from './capture';

test('map sharing', async ({page}) => {
  const {owner} = await createFriends();
  await openApp(page, owner);
  await pressButton(page, /^Harbour run/);
  await pressButton(page, 'What others see');
  await pressButton(page, /^Change sharing/);
  await page.getByRole('radio', {name: 'Everyone', exact: true}).click();
  await captureAtText(page, 'Hide the map', 'map-sharing');
  await pressButton(page, /^Save/);
  await page.getByRole('radio', {name: 'Everyone else sees'}).click();
  await captureAtText(page, /^They get no map/, 'shared-preview-everyone');
});

test('a drawn route from a hidden place', async ({page}) => {
  const owner = await createAccount();
  await owner.api.post('/privacy-zones', SAMPLE_LOOP[0]);
  const {id} = await createRoute(owner, {name: 'From home'});
  await owner.api.put(`/routes/${id}/link`);
  await openApp(page, owner);
  await openTab(page, 'Routes');
  await pressButton(page, 'Mine');
  await pressButton(page, /^From home/);
  await pressButton(page, /^More actions/);
  await pressButton(page, /^Edit route/);
  await captureAtText(page, 'Leave out my hidden place', 'route-hidden-end');
});

test('confirming an address', async ({page}) => {
  await openApp(page, await createUnconfirmedAccount());
  await captureAtText(page, 'Confirm your email', 'email-reminder');
  await pressButton(page, /^Confirm your email/);
  await captureAtText(page, 'Check your email', 'email-confirm');
  await pressButton(page, 'Use a different address');
  await captureAtText(page, 'Where can we reach you?', 'email-change');
});

test('claiming an address', async ({page}) => {
  const {email, password} = await createUnconfirmedAccount();
  await openApp(page);
  await pressButton(page, 'Create an account');
  await page.getByRole('textbox', {name: 'Email'}).last().fill(email);
  await page.getByRole('textbox', {name: 'Password'}).last().fill(password);
  await pressButton(page, 'Create account');
  await captureAtText(page, 'This address is mine', 'email-claim-offer');
  await pressButton(page, 'This address is mine');
  await captureAtText(page, 'Check your email', 'email-claim');
});

test('public legal pages', async ({page}) => {
  await page.goto(`${API_URL}/privacy`);
  await captureAtText(page, 'In short', 'page-privacy');
  await page.goto(`${API_URL}/delete-account`);
  await captureAtText(page, 'In the app', 'page-delete-account');
});
