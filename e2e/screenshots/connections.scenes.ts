import type {Page} from '@playwright/test';

import {
  connectRow,
  openConnections,
  returnToHome,
  setBluetoothState,
  setHealthState,
} from '../support/connections';
import {
  advanceTime,
  finishRecording,
  openApp,
  pressButton,
  setOnline,
  simulateRun,
  startRecording,
  test,
} from '../support/phone';
import {grantPremium} from '../support/premium';
import {createAccount, uploadWorkout} from '../support/server';
import {
  captureAtText,
  captureScreen,
  failRequests,
  getSeededAccount,
  stallRequests,
} from './capture';

async function openNutrition(page: Page) {
  await openApp(page, await createAccount());
  await pressButton(page, 'Account');
  await pressButton(page, /^Nutrition/);
}

test('Connections of a new free user', async ({page}) => {
  await openApp(page, await createAccount());
  await openConnections(page);
  await captureScreen(page, 'connections-empty');
  await captureAtText(page, 'Your shoes', 'connections-locked');
  await pressButton(page, 'Add shoes');
  await pressButton(page, 'Save');
  await captureScreen(page, 'shoe-add-error');
  await page.getByRole('textbox', {name: 'Name'}).fill('Racers');
  await pressButton(page, 'Close');
  await captureScreen(page, 'shoe-discard');
  await pressButton(page, /^Discard/);
  await pressButton(page, 'Connect: Sports watch account');
  await captureScreen(page, 'connections-manufacturer');
  await pressButton(page, 'Garmin Connect');
  await connectRow(page, 'Apple Health');
  await pressButton(page, 'Disconnect: Sports watch account');
  await pressButton(page, 'Disconnect');
  await captureAtText(page, /^Leaves out/, 'connections-manufacturer-disconnected');
});

test('Scanning for a sensor', async ({page}) => {
  await openApp(page, await createAccount());
  await openConnections(page);
  await setBluetoothState(page, {isPoweredOn: false, areSensorsInRange: false});
  await pressButton(page, 'Connect: Heart-rate sensor');
  await captureScreen(page, 'scan-error');
  await setBluetoothState(page, {isPoweredOn: true});
  await pressButton(page, 'Retry');
  await captureScreen(page, 'scan-empty');
  await setBluetoothState(page, {areSensorsInRange: true});
  await captureScreen(page, 'scan');
});

test('Connected apps and Nutrition', async ({page}) => {
  await openApp(page, await createAccount());
  await openConnections(page);
  await page.evaluate(() => window.phone.adapters.healthStore.addRecord());
  await connectRow(page, 'Nutrition app');
  await connectRow(page, 'Sports watch account', 'Garmin Connect');
  await connectRow(page, 'Apple Health');
  await captureAtText(page, 'Watches and apps', 'connections');
  await pressButton(page, 'Back');
  await pressButton(page, /^Nutrition/);
  await captureScreen(page, 'nutrition');
  await captureAtText(page, /burned” includes/, 'nutrition-week');
  await setHealthState(page, {isFailing: true});
  await page.evaluate(() => window.phone.adapters.backgroundFetch.runTask());
  await captureAtText(page, 'Burned today', 'nutrition-sync-error');
  await pressButton(page, 'Back');
  await pressButton(page, /^Connections/);
  await setOnline(page, false);
  await captureScreen(page, 'connections-error-offline');
});

test('Shoes', async ({page}) => {
  await openApp(page, await getSeededAccount());
  await openConnections(page);
  await captureAtText(page, 'Tempo racers', 'shoes');
  await pressButton(page, /^Daily trainers/);
  await captureScreen(page, 'shoe-edit');
});

test('A run with sensors', async ({page}) => {
  await openApp(page, await grantPremium(await createAccount()));
  await openConnections(page);
  await connectRow(page, 'Heart-rate sensor', 'Chest strap 4F2A');
  await connectRow(page, 'Connected shoes', 'Smart runners');
  await captureAtText(page, 'Connected shoes', 'connections-sensors');
  await returnToHome(page);
  await pressButton(page, 'Start');
  await advanceTime(page, 2);
  await captureScreen(page, 'sensors-pre-record');
  await pressButton(page, /^Shoes:/);
  await captureScreen(page, 'shoe-choice');
  await page.getByRole('radio', {name: /Smart runners/}).click();
  await startRecording(page);
  await simulateRun(page, {distanceM: 600});
  await captureScreen(page, 'sensors-recording');
  await finishRecording(page);
  await captureAtText(page, 'Smart runners', 'shoe-field');
  await pressButton(page, 'Save workout');
  await captureAtText(page, 'Your steps', 'shoe-card');
});

test('Shoe data without Premium', async ({page}) => {
  const account = await createAccount();
  await uploadWorkout(account, {avgCadence: 172, avgStrideM: 1.16});
  await openApp(page, account);
  await pressButton(page, /Morning run/);
  await captureAtText(page, 'Cadence and stride', 'shoe-card-locked');
});

test('Nutrition without meals', async ({page}) => {
  await openNutrition(page);
  await captureScreen(page, 'nutrition-empty');
  await setHealthState(page, {hasMeals: false});
  await pressButton(page, 'Connect nutrition app');
  await captureScreen(page, 'nutrition-no-food');
});

test('Nutrition while loading', async ({page}) => {
  await stallRequests(page, '/nutrition');
  await openNutrition(page);
  await captureScreen(page, 'nutrition-loading');
});

test('Nutrition after a server error', async ({page}) => {
  await failRequests(page, '/nutrition');
  await openNutrition(page);
  await captureAtText(page, 'That did not load', 'nutrition-error');
  await setOnline(page, false);
  await pressButton(page, 'Retry');
  await captureScreen(page, 'nutrition-offline');
});
