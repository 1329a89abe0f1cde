import {act, fireEvent, screen} from '@testing-library/react-native';

import {buildCoordinate, buildStraightTrack} from '../support/builders';
import {pressControl, renderApp} from '../support/renderApp';
import {startPhone, type TestPhone} from '../support/testPhone';
import {buildTrackedFields} from '../support/workoutLog';

const track = buildStraightTrack({distanceM: 2400});

async function openWorkout(phone: TestPhone) {
  await renderApp(phone);
  await pressControl(/Morning run/);
}

async function startPhoneWithRun() {
  const phone = await startPhone();
  await phone.createWorkout(buildTrackedFields(track), track);
  return phone;
}

describe('Workout detail', () => {
  it('moves a marker on the map with the chart cursor', async () => {
    await openWorkout(await startPhoneWithRun());
    const chart = await screen.findByLabelText(/^Pace chart/);
    act(() => chart.props.onLayout({nativeEvent: {layout: {width: 244}}}));

    fireEvent(chart, 'responderRelease', {nativeEvent: {locationX: 140}});

    const marker = screen.getByTestId('map').props.markers.find(({id}) => id === 'position');
    expect(marker.coordinate).toEqual(buildCoordinate(1200));
  });

  it('shares a summary', async () => {
    const phone = await startPhoneWithRun();
    await openWorkout(phone);

    await pressControl('Share');

    expect(phone.adapters.sharing.store.getState().sharedText).toBe(
      'Morning run: 2.40 km in 10:00 (4:10 /km). Logged with Waypace.',
    );
  });

  it('deletes the workout after a confirmation', async () => {
    await openWorkout(await startPhoneWithRun());

    await pressControl('More actions');
    await pressControl('Delete workout');
    await pressControl('Delete');

    expect(await screen.findByText('Record your first workout.')).toBeVisible();
  });

  it('says when the open workout is deleted elsewhere', async () => {
    const phone = await startPhone();
    const workoutId = await phone.createWorkout();
    await openWorkout(phone);

    await act(() => phone.services.workouts.deleteWorkout(workoutId));

    expect(await screen.findByText('This workout is not here')).toBeVisible();
  });

  it('shows the field error of a rejected workout', async () => {
    const phone = await startPhone();
    const fieldErrors = [{field: 'startAt', code: 'start_in_future', message: ''}];
    phone.server.setHandler('POST /workouts/sync', () => ({
      results: [{status: 'rejected', fieldErrors}],
    }));
    await phone.createWorkout();

    await openWorkout(phone);

    expect(await screen.findByText(/Start time: Choose a start time that is not/)).toBeVisible();
  });

  it('shows a badge for a record that the workout holds', async () => {
    const phone = await startPhone();
    const workoutId = await phone.createWorkout();
    phone.server.setHandler('GET /records', () => ({
      records: [{kind: '5k', workoutId}],
      predictions: [],
    }));

    await openWorkout(phone);

    expect(await screen.findByText('Fastest 5K')).toBeVisible();
  });

  it('downloads a missing track once the phone is online again', async () => {
    const secondPhone = await startPhone({server: (await startPhoneWithRun()).server});
    secondPhone.adapters.networkStatus.setOnline(false);
    await openWorkout(secondPhone);
    await screen.findByText(/This will load by itself/);

    act(() => secondPhone.adapters.networkStatus.setOnline(true));

    expect(await screen.findByText('Splits')).toBeVisible();
  });
});
