/** Compares the app's totals for real recordings with those of the devices that made them. */
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

import {max, median} from 'd3-array';

import {parseTrackFile, type TrackFile} from '../dev/replay/trackFile';
import {RUN_ACTIVITY_TYPE_ID} from '../src/domain/activityCatalog';
import {measureTrack} from '../src/domain/track/measureTrack';

const MIN_COMPARED_ASCENT_M = 20;

interface Comparison {
  name: string;
  distanceErrorPercent: number;
  ascentErrorPercent: number | undefined;
}

function calculateErrorPercent(actual: number, expected: number): number {
  return (100 * Math.abs(actual - expected)) / expected;
}

function compareTrack(filePath: string): Comparison {
  const json = readFileSync(filePath, 'utf8');
  const {deviceDistanceM, barometricAscentM}: TrackFile = JSON.parse(json);
  const {distanceM, elevGainM} = measureTrack(parseTrackFile(json), RUN_ACTIVITY_TYPE_ID);
  const isAscentCompared = barometricAscentM !== null && barometricAscentM >= MIN_COMPARED_ASCENT_M;
  return {
    name: path.basename(filePath, '.json'),
    distanceErrorPercent: calculateErrorPercent(distanceM, deviceDistanceM),
    ascentErrorPercent: isAscentCompared
      ? calculateErrorPercent(elevGainM ?? 0, barometricAscentM)
      : undefined,
  };
}

function checkTarget(label: string, errorPercent: number | undefined, targetPercent: number): void {
  const isMet = errorPercent !== undefined && errorPercent <= targetPercent;
  console.log(
    `${label}: ${errorPercent?.toFixed(2)}% (target ${targetPercent}%, ${isMet ? 'met' : 'missed'})`,
  );
  if (!isMet) {
    process.exitCode = 1;
  }
}

const trackDirectory = process.argv[2];
if (!trackDirectory) {
  console.error('usage: npm run check:tracks -- DIRECTORY');
  process.exit(2);
}
const comparisons = readdirSync(trackDirectory)
  .filter(fileName => fileName.endsWith('.json'))
  .map(fileName => compareTrack(path.join(trackDirectory, fileName)));

console.table(
  comparisons.map(({name, distanceErrorPercent, ascentErrorPercent}) => ({
    track: name,
    'distance error, %': distanceErrorPercent.toFixed(2),
    'ascent error, %': ascentErrorPercent?.toFixed(1) ?? '',
  })),
);
checkTarget(
  'Median distance error',
  median(comparisons, item => item.distanceErrorPercent),
  0.5,
);
checkTarget(
  'Worst distance error',
  max(comparisons, item => item.distanceErrorPercent),
  6,
);
checkTarget(
  'Median ascent error',
  median(comparisons, item => item.ascentErrorPercent),
  7,
);
