/** Where a track's distance comes from. Mirrors server/waypace/workouts/distance_series.py. */
import {cumsum} from 'd3-array';
import {clamp, isNil, sortedUniq} from 'lodash';

import {interpolateLinear} from '../interpolation';
import type {MeasuredPoint} from './TrackAccumulator';

/** A source that lacks more than this fraction of the moving time covers only a part. */
export const MAX_UNMEASURED_FRACTION = 0.05;

/** Cumulative values, one per point. */
export interface MeasuredDistances {
  distancesM: number[];
  /** The moving time in which nothing measured distance. */
  unmeasuredS: number[];
}

function interpolateDistances(
  points: MeasuredPoint[],
  knownPoints: MeasuredPoint[],
  knownDistancesM: number[],
): number[] {
  const knownTimesS = knownPoints.map(point => point.movingS);
  return points.map(point => interpolateLinear(point.movingS, knownTimesS, knownDistancesM));
}

function accumulateIntervals(
  points: MeasuredPoint[],
  isIncluded: (point: MeasuredPoint, index: number) => boolean,
): number[] {
  return Array.from(
    cumsum(points, (point, index) =>
      index > 0 && isIncluded(point, index) ? point.movingS - points[index - 1]!.movingS : 0,
    ),
  );
}

/** Null without the device's distance, or if the positions cover more of the track. */
function readDeviceDistances(points: MeasuredPoint[]): MeasuredDistances | null {
  const readings = points.filter(point => !isNil(point.deviceDistanceM));
  // The device's counter can restart at a lap, and can advance during a pause.
  const readingDistancesM = Array.from(
    cumsum(readings, (point, index) => {
      const previous = readings[index - 1];
      return previous && point.movingS > previous.movingS
        ? Math.max(point.deviceDistanceM! - previous.deviceDistanceM!, 0)
        : 0;
    }),
  );
  if (!readingDistancesM.at(-1)) {
    return null;
  }
  const [firstS, lastS] = [readings[0]!.movingS, readings.at(-1)!.movingS];
  const isComplete = lastS - firstS >= (1 - MAX_UNMEASURED_FRACTION) * points.at(-1)!.movingS;
  if (!isComplete && points.some(point => point.hasFix)) {
    return null;
  }
  return {
    distancesM: interpolateDistances(points, readings, readingDistancesM),
    unmeasuredS: points.map(({movingS}) => movingS - (clamp(movingS, firstS, lastS) - firstS)),
  };
}

/** A gap runs from a fix to the next polyline that no step reaches, or to the last point. */
function readPositionDistances(points: MeasuredPoint[]): MeasuredDistances {
  const isInGap = points.map(() => false);
  const knownIndexes: number[] = [];
  let fixIndex = 0;

  function addGap(endIndex: number): void {
    isInGap.fill(true, fixIndex + 1, endIndex + 1);
    knownIndexes.push(fixIndex, endIndex);
  }

  points.forEach((point, index) => {
    if (point.isPolylineStart && point.distanceM === (points[index - 1]?.distanceM ?? 0)) {
      addGap(index);
    } else if (point.lat !== null) {
      knownIndexes.push(index);
    }
    fixIndex = point.hasFix ? index : fixIndex;
  });
  addGap(points.length - 1);

  const knownPoints = sortedUniq(knownIndexes).map(index => points[index]!);
  const knownDistancesM = knownPoints.map(point => point.distanceM);
  return {
    distancesM: interpolateDistances(points, knownPoints, knownDistancesM),
    unmeasuredS: accumulateIntervals(points, (_, index) => isInGap[index]!),
  };
}

function readShoeDistances(points: MeasuredPoint[]): MeasuredDistances {
  return {
    distancesM: points.map(point => point.distanceM),
    unmeasuredS: accumulateIntervals(
      points,
      ({strideM, cadence}) => strideM === null || cadence === null,
    ),
  };
}

/** The device's own distance, or else the positions', or else a shoe sensor's. */
export function readMeasuredDistances(points: MeasuredPoint[]): MeasuredDistances {
  return (
    readDeviceDistances(points) ??
    (points.some(point => point.hasFix) ? readPositionDistances(points) : readShoeDistances(points))
  );
}
