import {randomUUID} from 'node:crypto';

import type {Page} from '@playwright/test';
import {range} from 'lodash';

import {buildWorkoutFields, DAY_MS, HOUR_MS} from '../../test/support/builders';
import {openApp, pressButton} from './phone';
import type {Account} from './server';

export function buildStartAt(ageDays: number) {
  return new Date(Date.now() - ageDays * DAY_MS - HOUR_MS).toISOString();
}

/** 54 km a week for five weeks, then 96 km in six days, in one request. */
export async function uploadJump(account: Account) {
  const mutations = range(42)
    .filter(ageDays => ageDays % 7 !== 6)
    .map(ageDays => {
      const distanceM = ageDays < 6 ? 16_000 : 9000;
      const movingS = distanceM * 0.33;
      return {
        kind: 'create',
        mutationId: randomUUID(),
        workoutId: randomUUID(),
        updatedAt: new Date().toISOString(),
        workout: buildWorkoutFields({
          startAt: new Date(Date.now() - ageDays * DAY_MS).toISOString(),
          distanceM,
          movingS,
          durationS: movingS,
        }),
        track: null,
      };
    });
  await account.api.post('/workouts/sync', {mutations});
}

export async function openProgress(page: Page, account: Account) {
  await openApp(page, account);
  await pressButton(page, /^Your progress/);
}
