/** Checks the splits and a trim of the workouts that server/checks/app_analysis.py writes to stdin. */
import {text} from 'node:stream/consumers';

import {compact, sumBy} from 'lodash';

import {analyzeWorkout} from '../src/domain/analysis/workoutAnalysis';
import type {Athlete} from '../src/domain/athlete';
import {type ColumnarTrack, decodeTrack} from '../src/domain/track/trackPoint';
import {type TrimRange, trimWorkout} from '../src/domain/trim';
import type {WorkoutFields, WorkoutMetrics} from '../src/domain/workout';

const TOTALS = ['durationS', 'movingS', 'distanceM', 'elevGainM', 'calories'] as const;
/** What a trim of 10 s may take: the distance of a fast ride, and a second of rounding. */
const MAX_TRIMMED = {distanceM: 200, movingS: 11};
const ROUNDING_TOLERANCE = 1;

interface Case {
  name: string;
  athlete: Athlete;
  fields: WorkoutFields;
  track: ColumnarTrack;
  range: TrimRange;
  serverTrim: WorkoutMetrics;
}

function checkSplits({fields, track}: Case): string[] {
  const {splits, partialCoverage} = analyzeWorkout(fields, decodeTrack(track), 'metric');
  if (splits.length === 0) {
    return fields.summaryPolyline && fields.distanceM ? ['a workout with a map has no splits'] : [];
  }
  const sums = {distanceM: sumBy(splits, 'distanceM'), movingS: sumBy(splits, 'durationS')};
  return (['distanceM', 'movingS'] as const).flatMap(name => {
    const excess = sums[name] - (fields[name] ?? 0);
    const isValid = (partialCoverage ? excess : Math.abs(excess)) <= ROUNDING_TOLERANCE;
    return isValid ? [] : `the splits' ${name} is ${sums[name]}, expected ${fields[name]}`;
  });
}

function checkTrim({fields, track, range, athlete, serverTrim}: Case): string[] {
  const trimmed = trimWorkout(fields, decodeTrack(track), range, athlete);
  return TOTALS.flatMap(name => {
    const removed = (fields[name] ?? 0) - (trimmed[name] ?? 0);
    const maxRemoved = name === 'distanceM' || name === 'movingS' ? MAX_TRIMMED[name] : Infinity;
    const isEqual = Math.abs((trimmed[name] ?? 0) - (serverTrim[name] ?? 0)) <= ROUNDING_TOLERANCE;
    return compact([
      (removed < 0 || removed > maxRemoved) &&
        `a trim changes ${name} from ${fields[name]} to ${trimmed[name]}`,
      !isEqual && `the trimmed ${name} is ${trimmed[name]}, on the server ${serverTrim[name]}`,
    ]);
  });
}

async function checkCases(): Promise<void> {
  const cases: Case[] = JSON.parse(await text(process.stdin));
  const failures = cases
    .map(item => ({name: item.name, differences: [...checkSplits(item), ...checkTrim(item)]}))
    .filter(({differences}) => differences.length > 0);
  failures.forEach(({name, differences}) => console.log(`FAIL ${name}: ${differences.join('; ')}`));
  console.log(
    `${cases.length - failures.length} of ${cases.length} workouts have true splits and trims.`,
  );
  process.exitCode = failures.length > 0 ? 1 : 0;
}

checkCases();
