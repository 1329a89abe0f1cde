import {calculateHaversineM, type Coordinate} from './geo';
import {simplifySegments} from './polyline';
import {measureTrack, splitIntoPolylines} from './track/measureTrack';
import type {Track} from './track/trackPoint';
import {applyTrim} from './trim';
import type {WorkoutFields} from './workout';

/** The radius of a privacy zone. */
const HIDDEN_RADIUS_M = 400;
const MAX_POINT_COUNT = 500;

/** Leaves out everything near the first and the last position, also where the line passes mid-run. */
function removeEnds(polylines: Coordinate[][]): Coordinate[][] {
  const ends = [polylines[0]?.[0], polylines.at(-1)?.at(-1)].filter(end => end !== undefined);
  const keptPolylines: Coordinate[][] = [];
  for (const polyline of polylines) {
    keptPolylines.push([]);
    for (const coordinate of polyline) {
      if (ends.some(end => calculateHaversineM(end, coordinate) < HIDDEN_RADIUS_M)) {
        keptPolylines.push([]);
      } else {
        keptPolylines.at(-1)!.push(coordinate);
      }
    }
  }
  return keptPolylines.filter(polyline => polyline.length > 1);
}

/** The line for an image of the workout. */
export function buildSharedLine(
  workout: WorkoutFields,
  track: Track,
  hasEnds: boolean,
): Coordinate[][] {
  const {points} = measureTrack(applyTrim(track, workout), workout.activityTypeId);
  const polylines = splitIntoPolylines(points);
  return simplifySegments(hasEnds ? polylines : removeEnds(polylines), MAX_POINT_COUNT);
}
