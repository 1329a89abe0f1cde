import type {Page} from '@playwright/test';

import {
  advanceTime,
  findText,
  finishAndSave,
  openApp,
  openTab,
  pressButton,
  restartApp,
  setOnline,
  simulateRun,
  startRecording,
  test,
} from '../support/phone';
import {grantPremium, setPaceGoal} from '../support/premium';
import {type Account, createAccount, uploadWorkout} from '../support/server';
import {captureScreen, failRequests, stallRequests} from './capture';

const HR_HISTOGRAM = {85: 40, 104: 190, 122: 520, 141: 430, 158: 260, 172: 60};

async function openPremium(page: Page) {
  await pressButton(page, 'Account');
  await pressButton(page, /Premium/);
}

async function captureCard(page: Page, title: string, name: string) {
  await captureScreen(page, name, page.getByRole('heading', {name: title, exact: true}));
}

async function captureZoneCards(page: Page, account: Account, suffix: string) {
  await uploadWorkout(account, {avgHr: 133, hrHistogram: HR_HISTOGRAM});
  await openApp(page, account);
  await pressButton(page, /Morning run/);
  await captureCard(page, 'Time in zones', `zones-workout${suffix}`);
  await pressButton(page, 'Back');
  await openTab(page, 'History');
  await captureCard(page, 'Time in zones', `zones-week${suffix}`);
}

test('Premium for a free user', async ({page}) => {
  await openApp(page, await createAccount());
  await pressButton(page, 'Start');
  await captureScreen(page, 'premium-locked-options');
  await page.getByRole('switch', {name: 'Live tracking'}).click();
  await page.getByRole('radio', {name: 'Yearly'}).waitFor();
  await captureScreen(page, 'premium');
  await page.evaluate(() =>
    window.phone.adapters.billing.store.setState({purchaseStatus: 'refused'}),
  );
  await page.getByRole('radio', {name: 'Monthly'}).click();
  await pressButton(page, 'Start 7-day free trial');
  await captureScreen(page, 'premium-refused');
});

test('Premium without products', async ({page}) => {
  await openApp(page, await createAccount());
  await pressButton(page, 'Start');
  await stallRequests(page, '/subscription');
  await pressButton(page, /^Goal/);
  await captureScreen(page, 'premium-loading');
  await pressButton(page, 'Close');
  await setOnline(page, false);
  await restartApp(page);
  await pressButton(page, 'Start');
  await pressButton(page, /^Goal/);
  await captureScreen(page, 'premium-offline');
  await failRequests(page, '/subscription');
  await setOnline(page, true);
  await page.getByRole('button', {name: 'Retry'}).waitFor();
  await captureScreen(page, 'premium-error');
  await pressButton(page, 'Close');
  await page.evaluate(() => Object.assign(window.phone.adapters, {billing: null}).billing);
  await pressButton(page, /^Goal/);
  await captureScreen(page, 'premium-unavailable');
});

test('Premium for a member', async ({page}) => {
  await openApp(page, await createAccount());
  await openPremium(page);
  await pressButton(page, 'Start 7-day free trial');
  await findText(page, 'Your free trial is on').waitFor();
  await captureScreen(page, 'premium-trial');
  const states = [
    ['grantSubscription', 'It renews on', 'premium-active'],
    ['cancelRenewal', 'Your subscription is cancelled', 'premium-cancelled'],
    ['expireSubscription', 'Your Premium ended', 'premium-expired'],
  ];
  for (const [methodName, expectedText, name] of states) {
    await page.evaluate(value => window.phone.adapters.billing[value](), methodName);
    await advanceTime(page, 60);
    await findText(page, expectedText).waitFor();
    await captureScreen(page, name);
  }
  await setOnline(page, false);
  await captureScreen(page, 'premium-expired-offline');
});

test('pace goal', async ({page}) => {
  await openApp(page, await grantPremium(await createAccount()));
  await pressButton(page, 'Start');
  await setPaceGoal(page, '5:20');
  await pressButton(page, /^Goal/);
  await captureScreen(page, 'goal-sheet');
  await pressButton(page, 'Close');
  await startRecording(page);
  await page.evaluate(async () => {
    const {sensorReadings} = await window.phone.runtime.loadServices();
    window.phone.adapters.replay.events.on('point', ({hr}) =>
      sensorReadings.reportReading('hr', 'accessory', hr),
    );
  });
  await simulateRun(page, {distanceM: 1420, speedMps: 3.2});
  await captureScreen(page, 'goal-pace-recording');
  await finishAndSave(page);
  await captureCard(page, 'Goal', 'goal-pace-result');
});

test('distance goal', async ({page}) => {
  await openApp(page, await grantPremium(await createAccount({units: 'imperial'})));
  await pressButton(page, 'Start');
  await pressButton(page, /^Goal/);
  await page.getByRole('radio', {name: 'Distance'}).click();
  await pressButton(page, 'Set goal');
  await captureScreen(page, 'goal-sheet-error');
  await page.getByLabel('Target').fill('1');
  await pressButton(page, 'Set goal');
  await startRecording(page);
  await simulateRun(page, {distanceM: 1000, speedMps: 4});
  await captureScreen(page, 'goal-distance-recording');
  await finishAndSave(page);
  await captureCard(page, 'Goal', 'goal-distance-result');
});

test('zones', async ({page}) => {
  await captureZoneCards(page, await grantPremium(await createAccount()), '');
  await pressButton(page, 'Account');
  await pressButton(page, /^Settings/);
  await pressButton(page, /Heart-rate zones/);
  await captureScreen(page, 'zones-settings');
  await page.getByLabel('Zone 2 starts at').fill('90');
  await pressButton(page, 'Save');
  await captureScreen(page, 'zones-settings-error');
});

test('locked zones', async ({page}) => {
  await captureZoneCards(page, await createAccount(), '-locked');
});
