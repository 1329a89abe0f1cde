import {scaleLinear} from 'd3-scale';
import {max, range, sortBy, sortedIndexBy, sumBy} from 'lodash';

import {calculateHaversineM, type Coordinate} from '../geo';
import {simplifySegments} from '../polyline';
import {type MeasuredTrack, splitIntoPolylines} from '../track/measureTrack';
import {hasUsablePosition} from '../track/trackPoint';
import {calculateSpeedBetween} from './chartSamples';

const MAX_MAP_POINT_COUNT = 1000;
const PACE_SEGMENT_COUNT = 80;
/** The colour scale spans at least this fraction of the median speed, so an even pace looks even. */
const MIN_SPEED_SPAN_FRACTION = 0.15;
const DISTANCE_MARKER_COUNT = 8;
/** Markers nearer to each other than this fraction of the track's extent would overlap. */
const MIN_MARKER_GAP_FRACTION = 0.1;

export interface PaceSegment {
  coordinates: Coordinate[];
  /** From 0 for the workout's slowest stretches to 1 for its fastest. */
  relativeSpeed: number;
}

export interface DistanceMarker {
  /** In whole kilometres or miles. */
  distance: number;
  coordinate: Coordinate;
}

/** Consecutive stretches of the track, with at most MAX_MAP_POINT_COUNT points in total. */
export function buildPaceSegments(track: MeasuredTrack): PaceSegment[] {
  const polylines = splitIntoPolylines(track.points);
  const stepCount = Math.ceil(sumBy(polylines, 'length') / PACE_SEGMENT_COUNT);
  const segments = simplifySegments(
    polylines.flatMap(points =>
      range(0, points.length - 1, stepCount).map(index =>
        points.slice(index, index + stepCount + 1),
      ),
    ),
    MAX_MAP_POINT_COUNT,
  );
  const speedsMps = segments.map(points => calculateSpeedBetween(points[0]!, points.at(-1)!) ?? 0);
  const sortedSpeedsMps = sortBy(speedsMps);
  const getQuantile = (fraction: number): number =>
    sortedSpeedsMps[Math.floor(fraction * sortedSpeedsMps.length)] ?? 0;
  const scaleSpeed = scaleLinear()
    .domain([
      Math.min(getQuantile(0.1), getQuantile(0.5) * (1 - MIN_SPEED_SPAN_FRACTION / 2)),
      Math.max(getQuantile(0.9), getQuantile(0.5) * (1 + MIN_SPEED_SPAN_FRACTION / 2)),
    ])
    .clamp(true);
  return segments.map((points, index) => ({
    coordinates: points.map(({lat, lng}) => ({lat, lng})),
    relativeSpeed: scaleSpeed(speedsMps[index]!),
  }));
}

/** Where laps pass the same position, the earliest marker stays. */
function removeOverlappingMarkers(
  markers: DistanceMarker[],
  points: Coordinate[],
): DistanceMarker[] {
  const extentM = max(points.map(point => calculateHaversineM(points[0]!, point))) ?? 0;
  const keptMarkers: DistanceMarker[] = [];
  for (const marker of markers) {
    const isOverlapping = keptMarkers.some(
      ({coordinate}) =>
        calculateHaversineM(coordinate, marker.coordinate) < extentM * MIN_MARKER_GAP_FRACTION,
    );
    if (!isOverlapping) {
      keptMarkers.push(marker);
    }
  }
  return keptMarkers;
}

/** A marker at each whole unit, or at a larger round step on a long track. */
export function buildDistanceMarkers(
  track: MeasuredTrack,
  metersPerUnit: number,
): DistanceMarker[] {
  const points = track.points.filter(hasUsablePosition);
  const markers = scaleLinear()
    .domain([0, track.distanceM / metersPerUnit])
    .ticks(DISTANCE_MARKER_COUNT)
    .filter(distance => distance > 0 && Number.isInteger(distance))
    .flatMap(distance => {
      const target = {distanceM: distance * metersPerUnit};
      const point = points[sortedIndexBy(points, target, 'distanceM')];
      // The device's distance can begin before its first position.
      return point && point !== points[0]
        ? [{distance, coordinate: {lat: point.lat, lng: point.lng}}]
        : [];
    });
  return removeOverlappingMarkers(markers, points);
}
