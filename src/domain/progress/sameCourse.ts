import {range} from 'lodash';

import {calculateHaversineM, type Coordinate} from '../geo';
import {interpolateLinear} from '../interpolation';
import {decodeSummaryPolyline} from '../polyline';

/** The lengths of two runs of one course differ by at most this fraction. */
export const COURSE_LENGTH_TOLERANCE = 0.05;
const SAMPLE_COUNT = 200;
/** A sample may match one this many positions away, which allows for the length tolerance. */
const MAX_INDEX_OFFSET = SAMPLE_COUNT * COURSE_LENGTH_TOLERANCE;
const MAX_DEVIATION_M = 50;
const MAX_START_DISTANCE_M = 250;
const MIN_MATCHED_SHARE = 0.9;

function resampleCourse(coordinates: Coordinate[]): {samples: Coordinate[]; spacingM: number} {
  let lengthM = 0;
  const distancesM = coordinates.map(
    (coordinate, index) =>
      (lengthM += calculateHaversineM(coordinates[index - 1] ?? coordinate, coordinate)),
  );
  const lats = coordinates.map(({lat}) => lat);
  const lngs = coordinates.map(({lng}) => lng);
  const spacingM = lengthM / (SAMPLE_COUNT - 1);
  const samples = range(SAMPLE_COUNT).map(index => ({
    lat: interpolateLinear(index * spacingM, distancesM, lats),
    lng: interpolateLinear(index * spacingM, distancesM, lngs),
  }));
  return {samples, spacingM};
}

/** Returns a test of whether another outline passes the same places in the same order. */
export function createCourseMatcher(summaryPolyline: string): (other: string) => boolean {
  const {samples, spacingM} = resampleCourse(decodeSummaryPolyline(summaryPolyline).flat());
  const toleranceM = MAX_DEVIATION_M + spacingM / 2;
  return otherPolyline => {
    const coordinates = decodeSummaryPolyline(otherPolyline).flat();
    const [start] = coordinates;
    if (!start || !(calculateHaversineM(samples[0]!, start) <= MAX_START_DISTANCE_M)) {
      return false;
    }
    const otherSamples = resampleCourse(coordinates).samples;
    const matchedSamples = samples.filter((sample, index) =>
      otherSamples
        .slice(Math.max(index - MAX_INDEX_OFFSET, 0), index + MAX_INDEX_OFFSET + 1)
        .some(other => calculateHaversineM(sample, other) <= toleranceM),
    );
    return matchedSamples.length >= MIN_MATCHED_SHARE * SAMPLE_COUNT;
  };
}
