import type {WorkoutFields} from '../workout';

export type RaceResult = NonNullable<WorkoutFields['race']>;

export const STANDARD_RACES = [
  {kind: '5k', distanceM: 5000},
  {kind: '10k', distanceM: 10_000},
  {kind: 'half', distanceM: 21_097.5},
  {kind: 'marathon', distanceM: 42_195},
] as const;

export type StandardRace = (typeof STANDARD_RACES)[number];

/** Mirrors server/waypace/records/run_analysis.py. */
const OFFICIAL_TOLERANCE = 0.005;
/** GPS measures a course this much longer or shorter. */
export const MEASURED_TOLERANCE = 0.04;

export function findStandardRace(
  distanceM: number,
  tolerance = OFFICIAL_TOLERANCE,
): StandardRace | undefined {
  return STANDARD_RACES.find(race => Math.abs(distanceM / race.distanceM - 1) <= tolerance);
}

/** A 10 km run opens the half marathon, and a half marathon the marathon. */
const MAX_RACE_TO_RUN_RATIO = 2.2;

/** The 5K, and the races that are at most about twice as far as `longestRunM`. */
export function selectReachableRaces<Race extends {distanceM: number}>(
  races: Race[],
  longestRunM: number,
): Race[] {
  const maxDistanceM = Math.max(STANDARD_RACES[0].distanceM, longestRunM * MAX_RACE_TO_RUN_RATIO);
  return races.filter(({distanceM}) => distanceM <= maxDistanceM);
}
