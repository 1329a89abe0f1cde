import {
  advanceTime,
  findText,
  openApp,
  pressButton,
  simulateRun,
  startRecording,
  test,
} from '../support/phone';
import {createAccount} from '../support/server';
import {captureScreen} from './capture';

async function selectActivity(page, lastActivityTypeId: number) {
  await findText(page, 'Record your first workout.').waitFor();
  await page.evaluate(async activityTypeId => {
    const {preferences} = await window.phone.runtime.loadServices();
    preferences.setState({lastActivityTypeId: activityTypeId});
  }, lastActivityTypeId);
  await pressButton(page, 'Start');
}

test('location warnings', async ({page}) => {
  await openApp(page, await createAccount());
  await findText(page, 'Record your first workout.').waitFor();
  await page.evaluate(() =>
    window.phone.adapters.permissions.store.setState({
      location: 'denied',
      backgroundLocation: 'denied',
      isBatteryRestricted: true,
      isLocationPowerSaved: true,
    }),
  );
  await pressButton(page, 'Start');
  await pressButton(page, 'Start run');
  await findText(page, 'Start anyway').waitFor();
  await captureScreen(page, 'pre-record-background-dialog');
  await pressButton(page, 'Go back');
  await captureScreen(page, 'pre-record-battery-warnings');
});

test('shoe dropout', async ({page}) => {
  await openApp(page, await createAccount());
  await selectActivity(page, 6);
  await startRecording(page);
  await page.evaluate(async () => {
    const {sensorReadings} = await window.phone.runtime.loadServices();
    sensorReadings.reportReading('cadence', 'accessory', 180);
    sensorReadings.reportReading('strideM', 'accessory', 1.2);
  });
  await advanceTime(page, 10);
  await captureScreen(page, 'recording-shoe-dropout');
});

test('open water swim', async ({page}) => {
  await openApp(page, await createAccount());
  await selectActivity(page, 9);
  await startRecording(page);
  await simulateRun(page, {distanceM: 120, speedMps: 1});
  await captureScreen(page, 'recording-swim');
});
