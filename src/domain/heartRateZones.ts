import {findLastIndex} from 'lodash';

import {type Athlete, calculateAgeYears} from './athlete';
import type {WorkoutMetrics} from './workout';

export const ZONES = [1, 2, 3, 4, 5] as const;
const DEFAULT_BOUND_PERCENTS = [50, 60, 70, 80, 90];

export type Zone = (typeof ZONES)[number];
export type ZoneDurationsS = Record<Zone, number>;

export function getMaxHr({maxHr, birthYear}: Athlete, timeMs: number): number {
  return maxHr ?? 220 - calculateAgeYears(birthYear, timeMs);
}

export function calculateDefaultZoneBounds(maxHr: number): number[] {
  return DEFAULT_BOUND_PERCENTS.map(percent => Math.round((maxHr * percent) / 100));
}

export function getZoneBounds(athlete: Athlete, timeMs: number): number[] {
  return athlete.hrZoneBounds ?? calculateDefaultZoneBounds(getMaxHr(athlete, timeMs));
}

/** `bounds` are the inclusive lower bounds. Null below zone 1. */
export function findZone(hr: number, bounds: number[]): Zone | null {
  return ZONES[findLastIndex(bounds, bound => hr >= bound)] ?? null;
}

export function calculateZoneDurations(
  workouts: Pick<WorkoutMetrics, 'hrHistogram'>[],
  bounds: number[],
): ZoneDurationsS {
  const durationsS = {1: 0, 2: 0, 3: 0, 4: 0, 5: 0};
  for (const {hrHistogram} of workouts) {
    for (const [hr, durationS] of Object.entries(hrHistogram ?? {})) {
      const zone = findZone(Number(hr), bounds);
      if (zone) {
        durationsS[zone] += durationS;
      }
    }
  }
  return durationsS;
}
