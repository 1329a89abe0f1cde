import {mean, range, sortedIndexBy, sortedLastIndexBy} from 'lodash';

import type {Coordinate} from '../geo';
import type {MeasuredTrack} from '../track/measureTrack';
import {selectDistancePoints} from '../track/splits';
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

function calculateMean(values: (number | null)[]): number | null {
  const readings = values.filter(value => value !== null);
  return readings.length > 0 ? mean(readings) : null;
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
  const distancePoints = selectDistancePoints(track.points);
  return range(intervalCount + 1).map(index => {
    const movingS = index * intervalS;
    const [startS, endS] = [movingS - halfWindowS, movingS + halfWindowS];
    const point = findPointAt(distancePoints, movingS);
    const windowPoints = track.points.slice(
      sortedIndexBy<TimedPoint>(track.points, {movingS: startS}, 'movingS'),
      sortedLastIndexBy<TimedPoint>(track.points, {movingS: endS}, 'movingS'),
    );
    return {
      movingS,
      distanceM: point.distanceM,
      coordinate: hasUsablePosition(point) ? {lat: point.lat, lng: point.lng} : null,
      speedMps: calculateSpeedBetween(
        findPointAt(distancePoints, startS),
        findPointAt(distancePoints, endS),
      ),
      altM: calculateMean(windowPoints.filter(hasUsablePosition).map(({altM}) => altM)),
      // A sensor without skin contact reports 0.
      hr: calculateMean(windowPoints.map(({hr}) => hr || null)),
    };
  });
}
