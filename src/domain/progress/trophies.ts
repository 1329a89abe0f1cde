import {METERS_PER_DISTANCE_UNIT, type Units} from '../units';
import {findStandardRace, STANDARD_RACES, type StandardRace} from './races';

const TOTAL_DISTANCES = [100, 500, 1000, 5000];
const STREAK_WEEK_COUNTS = [4, 12, 26, 52];
const SUMMITS = [
  {name: 'montBlanc', heightM: 4806},
  {name: 'everest', heightM: 8849},
] as const;

export interface RunTotals {
  runCount: number;
  distanceM: number;
  elevGainM: number;
  /** The longest run that the server has not judged yet, or 0. */
  longestUnsyncedM: number;
}

/** Earned once `value` reaches `target`. Both are metres, weeks or runs. */
export type Trophy = {value: number; target: number} & (
  | {kind: 'firstRun' | 'totalDistance' | 'streak'}
  | {kind: 'runDistance'; race: StandardRace['kind']}
  | {kind: 'elevationGain'; summit: (typeof SUMMITS)[number]['name']}
);

export function isEarned({value, target}: Trophy): boolean {
  return value >= target;
}

/** Derived from the workouts as they are now, so a deleted run takes its trophy with it. */
export function listTrophies(
  totals: RunTotals,
  longestStreakCount: number,
  longestRunM: number,
  units: Units,
): Trophy[] {
  // 3.1 miles is a 5K, and 26.2 miles a marathon.
  const countedRunM = Math.max(longestRunM, findStandardRace(longestRunM)?.distanceM ?? 0);
  return [
    {kind: 'firstRun', value: totals.runCount, target: 1},
    ...STANDARD_RACES.map(({kind, distanceM}): Trophy => ({
      kind: 'runDistance',
      race: kind,
      value: countedRunM,
      target: distanceM,
    })),
    ...STREAK_WEEK_COUNTS.map((target): Trophy => ({
      kind: 'streak',
      value: longestStreakCount,
      target,
    })),
    ...TOTAL_DISTANCES.map((distance): Trophy => ({
      kind: 'totalDistance',
      value: totals.distanceM,
      target: distance * METERS_PER_DISTANCE_UNIT[units],
    })),
    ...SUMMITS.map(({name, heightM}): Trophy => ({
      kind: 'elevationGain',
      summit: name,
      value: totals.elevGainM,
      target: heightM,
    })),
  ];
}
