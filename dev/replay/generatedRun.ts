import {scaleLinear} from 'd3-scale';
import {range} from 'lodash';

import {calculateHaversineM, type Coordinate} from '../../src/domain/geo';
import type {Track} from '../../src/domain/track/trackPoint';
import {SAMPLE_LOOP} from './sampleLoop';

export interface RunOptions {
  distanceM: number;
  speedMps?: number;
  /** Followed from its start, and repeated if the run is longer. */
  path?: Coordinate[];
  startDistanceM?: number;
}

/** One point per second along a path, over gentle synthetic hills, with plausible sensor values. */
export function generateRun({
  distanceM,
  speedMps = 3,
  path = SAMPLE_LOOP,
  startDistanceM = 0,
}: RunOptions): Track {
  const pathDistancesM = [0];
  path.slice(1).forEach((coordinate, index) => {
    pathDistancesM.push(pathDistancesM[index]! + calculateHaversineM(path[index]!, coordinate));
  });
  const interpolateCoordinate = scaleLinear(pathDistancesM, path);
  const points = range(Math.round(distanceM / speedMps) + 1).map(second => {
    const coveredM = startDistanceM + second * speedMps;
    return {
      t: second * 1000,
      segmentIndex: 0,
      ...interpolateCoordinate(coveredM % pathDistancesM.at(-1)!),
      altM: 20 + 9 * Math.sin(coveredM / 300),
      accuracyM: 5,
      hr: Math.round(150 + 8 * Math.cos(coveredM / 300)),
      cadence: 170,
      strideM: (speedMps * 60) / 170,
    };
  });
  return {altitudeSource: 'barometer', points};
}
