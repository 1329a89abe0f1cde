import {screen} from '@testing-library/react-native';

import {pressControl, renderApp, typeText} from '../support/renderApp';
import {startPhone, type TestPhone} from '../support/testPhone';
import {buildOutline, buildStartAt} from './builders';

const PARKRUN = {title: 'Parkrun', distanceM: 4980, movingS: 1250, durationS: 1255};

async function openParkrun(phone: TestPhone, overrides = {}) {
  await phone.createWorkout({...PARKRUN, ...overrides});
  await renderApp(phone);
  await pressControl(/^Parkrun/);
  await screen.findByText('Details');
}

it('proposes a 5K and the elapsed time for a race measured at 4.98 km', async () => {
  const phone = await startPhone();
  await openParkrun(phone);

  await pressControl(/^Mark as a race/);
  await pressControl('Save result');

  expect(await screen.findByText('Race: 5K in 20:55')).toBeVisible();
  expect([...phone.server.workouts.values()][0].race).toEqual({distanceM: 5000, durationS: 1255});
});

it('refuses a race time that nobody can run', async () => {
  await openParkrun(await startPhone());
  await pressControl(/^Mark as a race/);

  await typeText('Minutes', '2');
  await pressControl('Save result');

  expect(await screen.findByText(/faster than anyone runs/)).toBeVisible();
});

it('removes a race mark', async () => {
  const phone = await startPhone();
  await openParkrun(phone, {race: {distanceM: 5000, durationS: 1255}});

  await pressControl(/^5K in 20:55/);
  await pressControl('This was not a race');

  expect((await phone.listWorkouts())[0].race).toBeNull();
});

it('celebrates a first run offline', async () => {
  const phone = await startPhone();
  phone.adapters.networkStatus.setOnline(false);

  await openParkrun(phone);

  expect(await screen.findByText('Your first run')).toBeVisible();
});

it('celebrates a record with the time that it beat', async () => {
  const phone = await startPhone();
  await phone.createWorkout({startAt: buildStartAt(7)});
  phone.server.setHandler('GET /records', () => {
    const workoutId = [...phone.server.workouts.keys()].at(-1);
    const record = {kind: '5k', distanceM: 5000, durationS: 1255, previousDurationS: 1303};
    return {records: [{...record, workoutId}], predictions: []};
  });

  await openParkrun(phone);

  expect(await screen.findByText('20:55, down from 21:43.')).toBeVisible();
});

it('compares a run with the earlier runs of its course only', async () => {
  const phone = await startPhone();
  const summaryPolyline = buildOutline([0, 0], [2500, 0], [0, 0]);
  const otherPolyline = buildOutline([0, 0], [-2500, 0], [0, 0]);
  await phone.createWorkout({startAt: buildStartAt(7), summaryPolyline});
  await phone.createWorkout({startAt: buildStartAt(5), summaryPolyline: otherPolyline});

  await openParkrun(phone, {summaryPolyline});

  expect(await screen.findByText('You were 49 s/km faster than last time.')).toBeVisible();
});
