import type {Page} from '@playwright/test';

import {buildCoordinate} from '../../test/support/builders';
import {pressButton, simulateRun} from './phone';

const ROAD = [buildCoordinate(0), buildCoordinate(100_000)];

export async function openWorkouts(page: Page) {
  await pressButton(page, 'Start');
  await pressButton(page, /^Workout/);
}

/** In a new workout: 6 × 1 km with 2 minutes' recovery takes eight taps. */
export async function enterSixKilometers(page: Page) {
  await pressButton(page, 'More repeats');
  await pressButton(page, 'More repeats');
  await pressButton(page, /^Run, /);
  await pressButton(page, '1 km');
  await pressButton(page, 'Done');
  await pressButton(page, /^Recover, /);
  await pressButton(page, '2 min');
  await pressButton(page, 'Done');
}

/** Leaves the step's sheet open. */
export async function enterPaceRange(page: Page) {
  await pressButton(page, /^Run, /);
  await page.getByRole('radio', {name: 'Pace'}).click();
  await page.getByLabel('From', {exact: true}).fill('415');
  await page.getByLabel('To', {exact: true}).fill('425');
}

export async function endWarmUpByLap(page: Page) {
  await pressButton(page, /^Warm up, /);
  await page.getByRole('radio', {name: 'Lap button'}).click();
  await pressButton(page, 'Done');
}

/** Returns a function that runs on along a straight road, for `durationS` at `paceS` per km. */
export function createRoadRunner(page: Page) {
  let startDistanceM = 0;
  return async (durationS: number, paceS: number) => {
    const speedMps = 1000 / paceS;
    const distanceM = durationS * speedMps;
    await simulateRun(page, {distanceM, speedMps, path: ROAD, startDistanceM});
    startDistanceM += distanceM;
  };
}
