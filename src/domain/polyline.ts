import {decode, encode} from '@googlemaps/polyline-codec';
import {orderBy, sumBy} from 'lodash';
import simplify from 'simplify-js';

import {type Coordinate, projectToMeters} from './geo';

const SUMMARY_POINT_COUNT = 150;
const INITIAL_TOLERANCE_M = 1;
/** By default simplify-js first thins points by distance, which the server does not. */
const IS_DOUGLAS_PEUCKER_ONLY = true;
/** A space cannot occur inside an encoded polyline, whose characters are 63 to 126. */
const SEGMENT_SEPARATOR = ' ';

export function encodePolyline(coordinates: Coordinate[]): string {
  return encode(coordinates);
}

export function decodePolyline(polyline: string): Coordinate[] {
  return decode(polyline).map(([lat, lng]) => ({lat, lng}));
}

export function simplifySegment<T extends Coordinate>(segment: T[], toleranceM: number): T[] {
  const vertices = segment.map(point => ({...projectToMeters(point, segment[0]!), point}));
  return (simplify(vertices, toleranceM, IS_DOUGLAS_PEUCKER_ONLY) as typeof vertices).map(
    vertex => vertex.point,
  );
}

/** Douglas-Peucker, with the tolerance raised until at most `maxPointCount` points remain. */
export function simplifySegments<T extends Coordinate>(
  segments: T[][],
  maxPointCount: number,
): T[][] {
  // Each segment keeps its two ends, so only the longest `maxPointCount / 2` segments can fit.
  const longestSegments = new Set(orderBy(segments, 'length', 'desc').slice(0, maxPointCount / 2));
  let simplified = segments.filter(segment => segment.length > 1 && longestSegments.has(segment));
  let toleranceM = INITIAL_TOLERANCE_M;
  while (sumBy(simplified, 'length') > maxPointCount) {
    simplified = simplified.map(segment => simplifySegment(segment, toleranceM));
    toleranceM *= 2;
  }
  return simplified;
}

export function encodeSummaryPolyline(segments: Coordinate[][]): string | null {
  const simplified = simplifySegments(segments, SUMMARY_POINT_COUNT);
  return simplified.length > 0 ? simplified.map(encodePolyline).join(SEGMENT_SEPARATOR) : null;
}

export function decodeSummaryPolyline(summaryPolyline: string): Coordinate[][] {
  return summaryPolyline.split(SEGMENT_SEPARATOR).map(decodePolyline);
}
