import type {Coordinate} from '../geo';
import {calculateHoldLimitsMs} from './SensorTotals';
import {type MeasuredPoint, TrackAccumulator, type TrackTotals} from './TrackAccumulator';
import {hasUsablePosition, type Track} from './trackPoint';

export interface MeasuredTrack extends TrackTotals {
  points: MeasuredPoint[];
  hrHistogram: Record<string, number> | null;
}

export function measureTrack(track: Track, activityTypeId: number): MeasuredTrack {
  const accumulator = new TrackAccumulator(
    activityTypeId,
    track.altitudeSource,
    calculateHoldLimitsMs(track.points),
  );
  const points = track.points
    .map(point => accumulator.addPoint(point))
    .filter(point => point !== null);
  return {...accumulator.getTotals(), points, hrHistogram: accumulator.getHrHistogram()};
}

/** Groups the counted positions into the polylines that a map draws. */
export function splitIntoPolylines(points: MeasuredPoint[]): (MeasuredPoint & Coordinate)[][] {
  const polylines: (MeasuredPoint & Coordinate)[][] = [];
  for (const point of points.filter(hasUsablePosition)) {
    const currentPolyline = polylines.at(-1);
    if (currentPolyline && !point.isPolylineStart) {
      currentPolyline.push(point);
    } else {
      polylines.push([point]);
    }
  }
  return polylines;
}
