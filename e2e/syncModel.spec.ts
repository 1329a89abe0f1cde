import {randomUUID} from 'node:crypto';

import {expect, test} from '@playwright/test';
import {randomLcg} from 'd3-random';
import {range} from 'lodash';

import {buildWorkoutFields} from '../test/support/builders';
import {createAccount} from './support/server';
import {createSyncDevice, NETWORK_FAULTS} from './support/SyncDevice';

const STEP_COUNT = 60;
const DAY_MS = 86_400_000;
const ACTIONS = ['create', 'create', 'edit', 'edit', 'edit', 'delete', 'skewClock', 'restart'];

/** Runs random actions on two devices, then syncs both without faults. */
async function simulateDevices(seed: number) {
  const random = randomLcg(seed);
  const chooseItem = <T>(items: readonly T[]): T => items[Math.floor(random() * items.length)];
  const chooseFault = () => (random() < 0.35 ? chooseItem(NETWORK_FAULTS) : null);
  const account = await createAccount();
  const devices = [
    await createSyncDevice(account, chooseFault),
    await createSyncDevice(account, chooseFault),
  ];
  const expectedIds = new Set<string>();

  for (const step of range(STEP_COUNT)) {
    const device = chooseItem(devices);
    const action = chooseItem(ACTIONS);
    const workout = chooseItem(await device.listWorkouts());
    if (action === 'create') {
      const id = randomUUID();
      const startAt = new Date(Date.UTC(2025, 0, 1) + step * DAY_MS).toISOString();
      await device.workouts.createWorkout({id, fields: buildWorkoutFields({startAt}), track: null});
      expectedIds.add(id);
    } else if (action === 'edit' && workout) {
      await device.workouts.updateWorkout(workout.id, {title: `Edit ${step}`});
    } else if (action === 'delete' && workout) {
      await device.workouts.deleteWorkout(workout.id);
      expectedIds.delete(workout.id);
    } else if (action === 'skewClock') {
      device.clock.setTime(Date.now() + chooseItem([-DAY_MS, DAY_MS]));
    } else if (action === 'restart') {
      device.restartServices();
    }
    await device.workoutSync.syncWorkouts();
  }

  for (const device of [...devices, ...devices]) {
    device.chooseFault = () => null;
    await device.workoutSync.syncWorkouts();
  }
  return {devices, expectedIds};
}

for (const seed of [1, 2, 3]) {
  test(`two devices converge (seed ${seed})`, async () => {
    const {devices} = await simulateDevices(seed);

    expect(await devices[0].listWorkouts()).toEqual(await devices[1].listWorkouts());
  });

  test(`no saved workout is lost or doubled (seed ${seed})`, async () => {
    const {devices, expectedIds} = await simulateDevices(seed);

    const workouts = await devices[0].listWorkouts();

    expect(workouts.map(workout => workout.id).sort()).toEqual([...expectedIds].sort());
  });
}
