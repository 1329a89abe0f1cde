import {act, screen} from '@testing-library/react-native';

import {removeUnusableOptions} from '../../src/domain/recording/recording';
import {ACTIVITY_TYPE_IDS} from '../support/builders';
import {openRecording} from '../support/navigation';
import {runNorth, startRecordingPhone} from '../support/recording';
import {pressControl, renderApp, typeText} from '../support/renderApp';
import {startPhone} from '../support/testPhone';

async function openPreRecord({permissions = {}, preferences = {}} = {}) {
  const phone = await startPhone();
  phone.adapters.permissions.store.setState(permissions);
  phone.services.preferences.setState(preferences);
  await renderApp(phone);
  await pressControl('Start');
  return phone;
}

describe('Pre-record', () => {
  it('warns about the background after location is allowed at Start', async () => {
    await openPreRecord({permissions: {location: 'denied', backgroundLocation: 'denied'}});

    await pressControl('Start run');

    expect(screen.getByText(/tracking stops when the screen locks/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Start anyway'})).toBeOnTheScreen();
  });

  it('shows both battery notices beside the background warning', async () => {
    await openPreRecord({
      permissions: {
        backgroundLocation: 'blocked',
        isBatteryRestricted: true,
        isLocationPowerSaved: true,
      },
    });

    expect(await screen.findByText(/may stop Waypace mid-run/)).toBeVisible();
    expect(screen.getByText(/Battery Saver cuts off GPS/)).toBeVisible();
  });

  it('promises cues by time on a treadmill', async () => {
    await openPreRecord({preferences: {lastActivityTypeId: ACTIVITY_TYPE_IDS.treadmillRun}});

    expect(screen.getByText('Every 5 min while no distance is measured')).toBeVisible();
  });

  it('keeps the interval when its selected kind is tapped', async () => {
    await openPreRecord();
    await pressControl(/Cue interval/);
    await pressControl('2 km', 'radio');

    await pressControl('Distance', 'radio');

    expect(screen.getByRole('radio', {name: '2 km'})).toBeChecked();
  });

  it('drops the route and live tracking on a treadmill', () => {
    const options = {
      activityTypeId: ACTIVITY_TYPE_IDS.treadmillRun,
      route: {id: 'loop'},
      isLiveTrackingEnabled: true,
    };

    expect(removeUnusableOptions(options)).toMatchObject({
      route: null,
      isLiveTrackingEnabled: false,
    });
  });

  it('drops a running session on a ride', () => {
    const options = {activityTypeId: ACTIVITY_TYPE_IDS.ride, planSession: {kind: 'interval'}};

    expect(removeUnusableOptions(options).planSession).toBeNull();
  });

  it('keeps a cross-training session on a ride', () => {
    const options = {activityTypeId: ACTIVITY_TYPE_IDS.ride, planSession: {kind: 'cross'}};

    expect(removeUnusableOptions(options).planSession).toEqual({kind: 'cross'});
  });

  it('offers no running workout for a ride', async () => {
    await openPreRecord({preferences: {lastActivityTypeId: ACTIVITY_TYPE_IDS.ride}});

    expect(screen.getByText('Route')).toBeOnTheScreen();
    expect(screen.queryByText('Workout')).toBeNull();
  });
});

it('shows a GPS swim in metres', async () => {
  const phone = await startRecordingPhone({activityTypeId: ACTIVITY_TYPE_IDS.openWaterSwim});

  await openRecording(phone);

  expect(screen.getByLabelText('metres: 0')).toBeVisible();
});

describe('Save workout', () => {
  async function fillInForm() {
    const phone = await startRecordingPhone();
    await runNorth(phone, 280);
    await phone.services.recorder.finishRecording();
    await openRecording(phone);
    await typeText('Title', 'Hills');
    await typeText('Notes', 'Windy');
    await pressControl('Effort 7 of 10', 'radio');
    await pressControl('Friends', 'radio');
    return phone;
  }

  async function killApp(phone) {
    screen.unmount();
    await phone.restartApp();
    await renderApp(phone);
  }

  it.each([
    ['a kill', killApp],
    ['Resume', () => pressControl('Resume')],
  ])('keeps the entries after %s', async (_, leaveForm) => {
    const phone = await fillInForm();
    await leaveForm(phone);
    await act(() => phone.services.recorder.finishRecording());

    await pressControl('Save workout');

    expect(await phone.listWorkouts()).toMatchObject([
      {title: 'Hills', notes: 'Windy', effort: 7, privacy: 'friends'},
    ]);
  });

  it('asks before saving a run that was auto-paused for all but a second', async () => {
    const phone = await startRecordingPhone();
    await phone.adapters.clock.advanceTime(90_000);
    await phone.services.recorder.finishRecording();
    await openRecording(phone);

    await pressControl('Save workout');

    expect(await screen.findByText('Save such a short workout?')).toBeOnTheScreen();
  });
});
