import {waitFor} from '@testing-library/react-native';

import {calculateEnergyBalance} from '../../src/domain/connections/nutrition';
import {buildAthlete} from '../support/builders';
import {flushPromises} from '../support/flushPromises';
import {startPhone} from '../support/testPhone';

const INTAKE = {date: '2026-05-06', caloriesIn: 1800};

async function startConnectedPhone() {
  const phone = await startPhone();
  await phone.services.connections.addConnection('nutrition');
  await waitFor(() => expect(phone.server.listRequests('PUT /nutrition/days')).toHaveLength(1));
  return phone;
}

it.each([
  ['female', 1622],
  ['male', 1821],
])('burns the baseline of a %s athlete on a day without workouts', (sex, expectedCalories) => {
  const balance = calculateEnergyBalance(INTAKE, [], buildAthlete({sex}));

  expect(balance.caloriesOut).toBe(expectedCalories);
});

it("replaces the baseline with a workout's calories for its duration", () => {
  const workouts = [
    {localDate: '2026-05-06', movingS: 3600, calories: 600},
    {localDate: '2026-05-05', movingS: 3600, calories: 500},
  ];

  const balance = calculateEnergyBalance(INTAKE, workouts, buildAthlete());

  expect(balance).toMatchObject({baselineCalories: 1554, workoutCalories: 600, caloriesOut: 2154});
});

it('uploads calories in and out', async () => {
  const {server} = await startConnectedPhone();

  const [today] = server.listRequests('PUT /nutrition/days')[0].body.days;

  expect(today).toEqual({date: '2026-05-06', caloriesIn: 1030, caloriesOut: 1622});
});

it('clears a day whose meals were all deleted', async () => {
  const {adapters, server, services} = await startConnectedPhone();
  jest.spyOn(adapters.healthStore, 'sumDietaryEnergyKcal').mockResolvedValueOnce(0);

  await services.connections.syncAllConnections();

  await waitFor(() =>
    expect(server.listRequests('PUT /nutrition/days')[1].body.days).toMatchObject([
      {date: '2026-05-06', caloriesIn: 0},
    ]),
  );
});

it.each([
  ['nothing has changed', {}],
  ['the health store returns no meals', {hasMeals: false}],
])('leaves the stored days alone when %s', async (_, healthState) => {
  const phone = await startConnectedPhone();
  phone.adapters.healthStore.store.setState(healthState);

  await phone.services.connections.syncAllConnections();
  await flushPromises();

  expect(phone.server.listRequests('PUT /nutrition/days')).toHaveLength(1);
});
