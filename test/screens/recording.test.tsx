import {act, fireEvent, screen} from '@testing-library/react-native';

import {ACTIVITY_TYPE_IDS} from '../support/builders';
import {openRecording} from '../support/navigation';
import {getSnapshot, runNorth, startRecordingPhone} from '../support/recording';
import {flushUpdates, pressControl, renderApp, typeText} from '../support/renderApp';
import {startPhone} from '../support/testPhone';

async function openPreRecord(permissions = {}) {
  const phone = await startPhone();
  phone.adapters.permissions.store.setState(permissions);
  await renderApp(phone);
  await pressControl('Start');
  return phone;
}

describe('Pre-record', () => {
  it('warns without background location', async () => {
    await openPreRecord({backgroundLocation: 'blocked'});

    expect(await screen.findByText(/tracking stops when the screen locks/)).toBeVisible();
  });

  it('warns about a battery restriction', async () => {
    await openPreRecord({isBatteryRestricted: true});

    expect(await screen.findByText(/may stop Waypace mid-run/)).toBeVisible();
  });

  it('starts recording after a countdown of 3 s', async () => {
    const phone = await openPreRecord();
    await pressControl('Start run');

    await act(() => phone.adapters.clock.advanceTime(3000));

    expect(await screen.findByRole('button', {name: 'Pause'})).toBeVisible();
  });
});

describe('Recording', () => {
  it('shows speed instead of pace on a ride', async () => {
    const phone = await startRecordingPhone({activityTypeId: ACTIVITY_TYPE_IDS.ride});
    await runNorth(phone, 100);

    await openRecording(phone);

    expect(screen.getByLabelText('Speed, km/h: 14.4')).toBeVisible();
  });

  it('keeps the screen on when the user chose that', async () => {
    const phone = await startRecordingPhone();
    phone.services.preferences.setState({isKeepAwakeEnabled: true});

    await openRecording(phone);

    expect(phone.adapters.display.isKeptAwake).toBe(true);
  });

  it.each([
    ['press', 0],
    ['longPress', 1],
  ])('after a %s on the touch lock shows %d Pause buttons', async (eventName, expectedCount) => {
    await openRecording(await startRecordingPhone());
    await pressControl('Lock the screen');

    fireEvent(screen.getByText('Hold to unlock'), eventName);

    expect(screen.queryAllByRole('button', {name: 'Pause'})).toHaveLength(expectedCount);
  });

  it('keeps recording when Finish is not confirmed', async () => {
    const phone = await startRecordingPhone();
    await openRecording(phone);

    await pressControl('Finish');
    await pressControl('Keep going');

    expect(getSnapshot(phone).status).toBe('recording');
  });

  it('does not re-render the map on a tick of the clock', async () => {
    const phone = await startRecordingPhone();
    const renderMap = jest.spyOn(phone.adapters, 'MapView');
    phone.adapters.replay.store.setState({hasSignal: false});
    await openRecording(phone);
    renderMap.mockClear();

    await act(() => phone.adapters.clock.advanceTime(5000));

    expect(renderMap).not.toHaveBeenCalled();
  });

  it('continues behind the recovery screen after a render error', async () => {
    const phone = await startRecordingPhone();
    const logError = jest.spyOn(console, 'error').mockImplementation();
    jest.spyOn(phone.adapters, 'MapView').mockImplementation(() => {
      throw new Error('render failure');
    });
    await openRecording(phone);
    await screen.findByText('Something went wrong');
    logError.mockRestore();

    await runNorth(phone, 100);

    expect(getSnapshot(phone).distanceM).toBeCloseTo(100, 0);
  });
});

describe('Save workout', () => {
  async function openSaveScreen(distanceM) {
    const phone = await startRecordingPhone();
    await runNorth(phone, distanceM);
    await phone.services.recorder.finishRecording();
    await openRecording(phone);
    return phone;
  }

  it('asks before saving a workout under 60 s', async () => {
    await openSaveScreen(100);

    await pressControl('Save workout');

    expect(await screen.findByText('Save such a short workout?')).toBeOnTheScreen();
  });

  it('shows the recorded track on a map', async () => {
    await openSaveScreen(100);

    expect(screen.getByTestId('map', {includeHiddenElements: true}).props.polylines).toHaveLength(
      1,
    );
  });

  it('shows the pace of a typed treadmill distance', async () => {
    const phone = await startRecordingPhone({activityTypeId: ACTIVITY_TYPE_IDS.treadmillRun});
    // startRecordingPhone has already recorded 1 s.
    await phone.adapters.clock.advanceTime(59_000);
    await phone.services.recorder.finishRecording();
    await openRecording(phone);

    await typeText('Distance', '0.2');

    expect(screen.getByLabelText('Avg pace: 5:00 /km')).toBeVisible();
  });

  it('saves the chosen effort', async () => {
    const {server} = await openSaveScreen(300);
    await pressControl('Effort 7 of 10', 'radio');

    await pressControl('Save workout');
    await flushUpdates();

    expect([...server.workouts.values()]).toMatchObject([{effort: 7}]);
  });

  it('remembers the privacy for the next workout', async () => {
    const {services} = await openSaveScreen(300);
    await pressControl('Friends', 'radio');

    await pressControl('Save workout');

    expect(services.preferences.getState().lastPrivacy).toBe('friends');
  });

  it('returns to Home after a discard', async () => {
    await openSaveScreen(300);

    await pressControl('Discard');
    await pressControl('Discard');

    expect(await screen.findByText('Record your first workout.')).toBeVisible();
  });
});
