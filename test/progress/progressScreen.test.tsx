import {act, screen} from '@testing-library/react-native';

import {ACTIVITY_TYPE_IDS} from '../support/builders';
import {pressControl, renderApp, typeText} from '../support/renderApp';
import {startPhone} from '../support/testPhone';
import {buildOutline, buildProgress, buildStartAt, JUMP_RUNS, openProgress} from './builders';

async function startPhoneWithProgress(fitnessOverrides = {}) {
  const phone = await startPhone();
  phone.server.setHandler('GET /progress', () => buildProgress(fitnessOverrides));
  await phone.createWorkout();
  return phone;
}

it('opens the fitness chart with the scores at its ends', async () => {
  await openProgress(await startPhoneWithProgress());

  expect(await screen.findByText(/rose from 42.0 to 45.0 since 7 May 2025/)).toBeVisible();
});

it('changes the verdict with the period', async () => {
  await openProgress(await startPhoneWithProgress());

  await pressControl('3 months', 'radio');

  expect(screen.getByText('Your fitness is steady')).toBeVisible();
});

it('does not call fading evidence a loss of fitness', async () => {
  const trends = buildProgress().fitness.trends.map(trend => ({...trend, direction: 'down'}));

  await openProgress(await startPhoneWithProgress({trends, lastHardRunDate: '2025-05-07'}));

  expect(await screen.findByRole('heading', {name: 'No recent hard run to go by'})).toBeVisible();
});

it('says after one run what each chart still needs', async () => {
  await openProgress(await startPhoneWithProgress({trends: []}));

  expect(await screen.findByText(/A trend appears after/)).toBeVisible();
  expect(screen.getByText(/we need three weeks of workouts/)).toBeVisible();
  expect(screen.getByText(/needs about two months of steady runs/)).toBeVisible();
});

it('warns on Home of a jump that was saved offline', async () => {
  const phone = await startPhone();
  phone.adapters.networkStatus.setOnline(false);
  for (const [ageDays, distanceM] of JUMP_RUNS.filter(run => run[0] < 36)) {
    const movingS = Math.round(distanceM / 3);
    await phone.createWorkout({startAt: buildStartAt(ageDays), distanceM, movingS});
  }

  await renderApp(phone);

  expect(await screen.findByText(/You ran 96 km in the last 7 days/)).toBeVisible();
  expect(screen.queryByText(/sprints/)).toBeNull();
});

it('counts no ride towards a weekly running goal', async () => {
  const phone = await startPhone({athlete: {weeklyGoalM: 50_000}});
  await phone.createWorkout({activityTypeId: ACTIVITY_TYPE_IDS.ride, distanceM: 52_000});

  await renderApp(phone);

  expect(await screen.findByText('Plus 52.0 km in other activities')).toBeVisible();
  expect(screen.getByRole('button', {name: /^0.0 of 50 km/})).toBeVisible();
});

it('compares the week with the usual one without a goal', async () => {
  const phone = await startPhone();
  for (const ageDays of [0, 7, 14, 21]) {
    await phone.createWorkout({startAt: buildStartAt(ageDays), distanceM: ageDays ? 8000 : 2000});
  }

  await renderApp(phone);

  expect(await screen.findByRole('button', {name: /^2.0 usually 8 km/})).toBeVisible();
});

it('says how far behind a monthly goal the runner is', async () => {
  await openProgress(await startPhoneWithProgress());

  await pressControl(/^May 2026/);
  await typeText('Distance per month', '62');
  await pressControl('Save');

  expect(await screen.findByText('5 km behind')).toBeVisible();
});

it('counts a Sunday and the next Monday as two weeks of a streak', async () => {
  const phone = await startPhone();
  await phone.createWorkout({startAt: buildStartAt(3)});
  await phone.createWorkout({startAt: buildStartAt(2)});

  await renderApp(phone);

  expect(await screen.findByText('2 weeks in a row')).toBeVisible();
});

it('draws a run on the map before it has synced', async () => {
  const phone = await startPhoneWithProgress();
  phone.server.setHandler('POST /workouts/sync', () => Promise.reject(new Error('unreachable')));
  await phone.createWorkout({summaryPolyline: buildOutline([0, 0], [500, 0])});
  await openProgress(phone);

  await pressControl(/^Everywhere you have run/);

  expect((await screen.findByTestId('map')).props.polylines).toHaveLength(1);
});

it.each([
  [{}, 'First 5K: Earned'],
  [{isExcludedFromRecords: true}, 'First 5K: 0%'],
])('judges the trophy of an offline 5K with %j as "%s"', async (fields, expectedLabel) => {
  const phone = await startPhone();
  phone.adapters.networkStatus.setOnline(false);
  await phone.createWorkout({distanceM: 5000, ...fields});
  await openProgress(phone);

  await pressControl('See all trophies');

  expect(await screen.findByLabelText(expectedLabel)).toBeVisible();
});

it('keeps a goal in kilometres that is saved unchanged in miles', async () => {
  const phone = await startPhone({athlete: {units: 'imperial', weeklyGoalM: 20_000}});
  const updateUser = jest.fn();
  phone.server.setHandler('PUT /me', updateUser);
  await renderApp(phone);
  updateUser.mockClear();

  await pressControl(/of 12.4 mi/);
  await pressControl('Save');

  expect(updateUser).not.toHaveBeenCalled();
});

it('withdraws the score of a run that is deleted offline', async () => {
  const phone = await startPhoneWithProgress();
  const workoutId = await phone.createWorkout();
  phone.server.setHandler('GET /progress', () => buildProgress({workoutId}));
  await openProgress(phone);
  await screen.findByText(/rose from 42.0 to 45.0/);
  await act(async () => phone.adapters.networkStatus.setOnline(false));

  await act(() => phone.services.workouts.deleteWorkout(workoutId));

  expect(await screen.findByText(/^The run behind your score no longer counts/)).toBeVisible();
});

it('says that a first run gives a score once it has synced', async () => {
  const phone = await startPhone();
  phone.server.setHandler('GET /progress', () => ({...buildProgress(), fitness: null}));
  phone.server.setHandler('POST /workouts/sync', () => Promise.reject(new Error('unreachable')));
  await phone.createWorkout();

  await openProgress(phone);

  expect(await screen.findByText(/entered by hand. A new run counts once/)).toBeVisible();
});
