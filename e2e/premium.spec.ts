import {expect, type Page} from '@playwright/test';

import {buildCoordinate} from '../test/support/builders';
import {
  advanceTime,
  findMetric,
  findText,
  finishAndSave,
  listSpokenCues,
  openApp,
  pressButton,
  setOnline,
  simulateRun,
  startRecording,
  test,
} from './support/phone';
import {grantPremium, setPaceGoal} from './support/premium';
import {type Account, createAccount} from './support/server';

function findLiveSwitch(page: Page) {
  return page.getByRole('switch', {name: 'Live tracking'});
}

async function openPremiumFromLiveSwitch(page: Page) {
  const account = await createAccount();
  await openApp(page, account);
  await pressButton(page, 'Start');
  await findLiveSwitch(page).click();
  return account;
}

async function startTrial(page: Page) {
  const account = await openPremiumFromLiveSwitch(page);
  await pressButton(page, 'Start 7-day free trial');
  await expect(findLiveSwitch(page)).toBeChecked();
  return account;
}

async function getServerStatus(account: Account) {
  return (await account.api.get('/subscription')).data.status;
}

test('the live tracking switch opens Premium for a free user', async ({page}) => {
  await openPremiumFromLiveSwitch(page);

  await expect(page.getByRole('heading', {name: 'Let them follow your run, live.'})).toBeVisible();
  await pressButton(page, 'Close');
  await expect(findLiveSwitch(page)).not.toBeChecked();
});

test('a purchase returns to the feature and reaches the server', async ({page}) => {
  const account = await startTrial(page);

  expect(await getServerStatus(account)).toBe('trial');
});

test('a refused purchase unlocks nothing', async ({page}) => {
  const account = await openPremiumFromLiveSwitch(page);
  await page.evaluate(() =>
    window.phone.adapters.billing.store.setState({purchaseStatus: 'refused'}),
  );

  await pressButton(page, 'Start 7-day free trial');

  await expect(findText(page, 'The store refused the payment')).toBeVisible();
  expect(await getServerStatus(account)).toBe('none');
});

test('Restore unlocks a subscription that the store holds', async ({page}) => {
  const account = await openPremiumFromLiveSwitch(page);
  await page.evaluate(() => window.phone.adapters.billing.grantSubscription());

  await pressButton(page, 'Restore purchases');

  await expect(findLiveSwitch(page)).toBeChecked();
  expect(await getServerStatus(account)).toBe('active');
});

test('an expiry locks the feature and offers no second trial', async ({page}) => {
  await startTrial(page);

  await page.evaluate(() => window.phone.adapters.billing.expireSubscription());
  await advanceTime(page, 60);

  await expect(findLiveSwitch(page)).not.toBeChecked();
  await findLiveSwitch(page).click();
  await expect(findText(page, 'Your Premium ended on')).toBeVisible();
  await expect(page.getByRole('button', {name: 'Subscribe'})).toBeVisible();
});

test('a renewal made while offline unlocks Premium on reconnection', async ({page}) => {
  await startTrial(page);
  await setOnline(page, false);
  await page.evaluate(async () => {
    window.phone.adapters.clock.skipTime(8 * 24 * 3_600_000);
    await window.phone.adapters.billing.grantSubscription();
  });
  await advanceTime(page, 30);
  await expect(findLiveSwitch(page)).not.toBeChecked();
  await findLiveSwitch(page).click();
  await expect(findText(page, 'If your subscription has renewed')).toBeVisible();

  await setOnline(page, true);

  await expect(findLiveSwitch(page)).toBeChecked();
});

test('a pace goal speaks the seconds ahead and shows its result', async ({page}) => {
  const [start, end] = [buildCoordinate(0), buildCoordinate(2000)];
  await openApp(page, await grantPremium(await createAccount()));
  await pressButton(page, 'Start');
  await setPaceGoal(page, '4:20');
  await startRecording(page);

  await simulateRun(page, {distanceM: 1020, speedMps: 4, path: [start, end]});
  await finishAndSave(page);

  // The first fix arrives 1 s after Start, so the first kilometre takes 251 s.
  expect(await listSpokenCues(page)).toContainEqual(
    expect.stringContaining('You are 9 seconds ahead of your target.'),
  );
  await expect(findMetric(page, 'Target: 4:20 /km')).toBeVisible();
  await expect(findMetric(page, 'Result: 4:11 /km')).toBeVisible();
});
