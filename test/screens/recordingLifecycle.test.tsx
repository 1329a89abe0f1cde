import {focusManager} from '@tanstack/react-query';
import {act, screen} from '@testing-library/react-native';

import {installAppState, LOCK_SEQUENCES} from '../support/appState';
import {flushPromises} from '../support/flushPromises';
import {openRecording} from '../support/navigation';
import {getSnapshot, runNorth, startRecordingPhone} from '../support/recording';
import {pressControl, renderApp} from '../support/renderApp';
import {startPhone} from '../support/testPhone';
import {deliverMessage} from '../watch/watchSupport';

let setAppState: ReturnType<typeof installAppState>;

beforeEach(() => {
  setAppState = installAppState();
});

const isServiceRunning = ({adapters}) => adapters.foregroundService.store.getState().isRunning;

function finishOnWatch(phone) {
  const {workoutId} = getSnapshot(phone);
  return deliverMessage(phone, {type: 'command', action: 'finish', workoutId});
}

describe('the countdown', () => {
  async function beginCountdown() {
    const phone = await startPhone();
    await renderApp(phone);
    await pressControl('Start');
    await pressControl('Start run');
    return phone;
  }

  it('starts the foreground service', async () => {
    expect(isServiceRunning(await beginCountdown())).toBe(true);
  });

  it('stops the service when it is cancelled', async () => {
    const phone = await beginCountdown();

    await pressControl('Cancel');

    expect(isServiceRunning(phone)).toBe(false);
  });

  it.each(['ios', 'android'])('starts the recording, and no service, at a lock on %s', async os => {
    const phone = await beginCountdown();
    const startService = jest.spyOn(phone.adapters.foregroundService, 'startService');

    for (const state of LOCK_SEQUENCES[os]) {
      await act(async () => setAppState(state));
    }
    await flushPromises();

    expect([getSnapshot(phone).status, isServiceRunning(phone)]).toEqual(['recording', true]);
    expect(startService).not.toHaveBeenCalled();
  });
});

it('renders nothing while the phone is locked, and catches up at the unlock', async () => {
  const phone = await startRecordingPhone();
  await openRecording(phone);
  await act(async () => setAppState('background'));

  await act(() => runNorth(phone, 200));
  expect(screen.getByLabelText('kilometres: 0.00')).toBeOnTheScreen();

  await act(async () => setAppState('active'));
  expect(screen.getByLabelText('kilometres: 0.20')).toBeOnTheScreen();
});

it('follows the app state after a headless start, without a mounted screen', async () => {
  setAppState('background');
  await startPhone();
  expect(focusManager.isFocused()).toBe(false);

  setAppState('active');

  expect(focusManager.isFocused()).toBe(true);
});

describe('a finish on the watch', () => {
  it('keeps the locked phone running until the upload has ended', async () => {
    const phone = await startRecordingPhone();
    await runNorth(phone, 280);
    const uploadedCounts = [];
    phone.adapters.foregroundService.store.subscribe(() =>
      uploadedCounts.push(phone.server.workouts.size),
    );

    await finishOnWatch(phone);
    await phone.services.workoutSync.syncWorkouts();

    expect([isServiceRunning(phone), uploadedCounts]).toEqual([false, [1]]);
  });

  it("closes the phone's Finish dialog", async () => {
    const phone = await startRecordingPhone();
    await runNorth(phone, 280);
    await openRecording(phone);
    await pressControl('Finish');

    await act(() => finishOnWatch(phone));

    expect(screen.queryByText('Finish this workout?')).toBeNull();
  });
});

it('offers a sign-out when the database does not open', async () => {
  const phone = await startPhone();
  jest.spyOn(phone.adapters.sqlite, 'openDatabase').mockRejectedValue(new Error('locked'));
  await phone.restartApp();
  await renderApp(phone);

  await pressControl('Sign out');

  expect(await screen.findByRole('button', {name: 'Sign in'})).toBeVisible();
});
