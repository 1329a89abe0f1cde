import {mean, range, sortedIndexBy, sortedLastIndexBy} from 'lodash';

import type {Coordinate} from '../geo';
import type {MeasuredTrack} from '../track/measureTrack';
import {calculateHoldLimitsMs} from '../track/SensorTotals';
import type {MeasuredPoint} from '../track/TrackAccumulator';
import {hasUsablePosition} from '../track/trackPoint';

const MAX_INTERVAL_COUNT = 300;
/** Over a shorter window, GPS noise dominates the speed. */
const MIN_WINDOW_S = 30;

type TimedPoint = Pick<MeasuredPoint, 'movingS'>;

export interface ChartSample {
  movingS: number;
  distanceM: number;
  coordinate: Coordinate | null;
  speedMps: number | null;
  altM: number | null;
  hr: number | null;
}

/** The first point at or after `movingS`, or else the last point. */
function findPointAt(points: MeasuredPoint[], movingS: number): MeasuredPoint {
  return points[sortedIndexBy<TimedPoint>(points, {movingS}, 'movingS')] ?? points.at(-1)!;
}

function selectPointsBetween<T extends TimedPoint>(points: T[], startS: number, endS: number): T[] {
  return points.slice(
    sortedIndexBy<TimedPoint>(points, {movingS: startS}, 'movingS'),
    sortedLastIndexBy<TimedPoint>(points, {movingS: endS}, 'movingS'),
  );
}

function calculateMean(values: (number | null)[]): number | null {
  const readings = values.filter(value => value !== null);
  return readings.length > 0 ? mean(readings) : null;
}

/** A sensor without skin contact reports 0. */
function calculateMeanHr(points: MeasuredPoint[]): number | null {
  return calculateMean(points.map(({hr}) => hr || null));
}

export function calculateSpeedBetween(from: MeasuredPoint, to: MeasuredPoint): number | null {
  const elapsedS = to.movingS - from.movingS;
  return elapsedS > 0 ? (to.distanceM - from.distanceM) / elapsedS : null;
}

/** Moving averages at equal steps of moving time. Their count does not grow with the track. */
export function buildChartSamples(track: MeasuredTrack): ChartSample[] {
  const intervalCount = Math.min(MAX_INTERVAL_COUNT, Math.floor(track.movingS));
  if (intervalCount === 0) {
    return [];
  }
  const intervalS = track.movingS / intervalCount;
  const halfWindowS = Math.max(MIN_WINDOW_S, 2 * intervalS) / 2;
  const {points} = track;
  const positionedPoints = points.filter(hasUsablePosition);
  const hrHoldS = calculateHoldLimitsMs(points).hr / 1000;

  return range(intervalCount + 1).map(index => {
    const movingS = index * intervalS;
    const [startS, endS] = [movingS - halfWindowS, movingS + halfWindowS];
    const point = findPointAt(points, movingS);
    const position = selectPointsBetween(positionedPoints, movingS, endS)[0];
    const windowPoints = selectPointsBetween(points, startS, endS);
    const heldPoints = selectPointsBetween(points, movingS - hrHoldS, movingS);
    return {
      movingS,
      distanceM: point.distanceM,
      coordinate: position ? {lat: position.lat, lng: position.lng} : null,
      speedMps: calculateSpeedBetween(findPointAt(points, startS), findPointAt(points, endS)),
      altM: calculateMean(windowPoints.map(({altM}) => altM)) ?? point.altM,
      hr: calculateMeanHr(windowPoints) ?? calculateMeanHr(heldPoints),
    };
  });
}
