import {calculateHaversineM, type Coordinate} from './geo';
import {simplifySegments} from './polyline';
import {measureTrack, splitIntoPolylines} from './track/measureTrack';
import type {Track} from './track/trackPoint';
import {applyTrim} from './trim';
import type {WorkoutFields} from './workout';

/** The radius of a privacy zone. */
const HIDDEN_RADIUS_M = 400;
const MAX_POINT_COUNT = 500;

type Circle = Coordinate & {radiusM: number};

function buildEndCircles(polylines: Coordinate[][]): Circle[] {
  return [polylines[0]?.[0], polylines.at(-1)?.at(-1)]
    .filter(end => end !== undefined)
    .map(({lat, lng}) => ({lat, lng, radiusM: HIDDEN_RADIUS_M}));
}

/** Also where the polylines pass through a circle mid-run. */
function removePointsInCircles(polylines: Coordinate[][], circles: Circle[]): Coordinate[][] {
  const keptPolylines: Coordinate[][] = [];
  for (const polyline of polylines) {
    keptPolylines.push([]);
    for (const coordinate of polyline) {
      if (circles.some(circle => calculateHaversineM(circle, coordinate) < circle.radiusM)) {
        keptPolylines.push([]);
      } else {
        keptPolylines.at(-1)!.push(coordinate);
      }
    }
  }
  return keptPolylines.filter(polyline => polyline.length > 1);
}

/** The polylines for an image. Unless `isWhole`, they leave out both ends and the privacy `zones`. */
export function buildSharedLine(
  workout: WorkoutFields,
  track: Track,
  {isWhole, zones = []}: {isWhole: boolean; zones?: Circle[]},
): Coordinate[][] {
  const {points} = measureTrack(applyTrim(track, workout), workout.activityTypeId);
  const polylines = splitIntoPolylines(points);
  const circles = isWhole ? [] : [...buildEndCircles(polylines), ...zones];
  return simplifySegments(removePointsInCircles(polylines, circles), MAX_POINT_COUNT);
}
