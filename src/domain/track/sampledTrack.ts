import {sortBy, sortedLastIndexBy, sortedUniqBy, uniqBy} from 'lodash';

import type {Coordinate} from '../geo';
import {roundNullable} from '../rounding';
import type {Track, TrackPoint} from './trackPoint';

/** An Apple Watch measures heart rate only about every 5 s. */
const MAX_SAMPLE_AGE_MS = 10_000;
/** The server rejects a workout whose track has a greater value. */
const MAX_HR = 300;
const MAX_CADENCE = 600;

export interface TimeSegment {
  startMs: number;
  endMs: number;
}

export interface LocationSample extends Coordinate {
  t: number;
  altM?: number | null;
  accuracyM?: number | null;
}

export interface SensorSample {
  t: number;
  value: number;
}

/** A workout as a watch or the health store delivers it. */
export interface SampleSeries {
  segments: TimeSegment[];
  locations: LocationSample[];
  heartRates: SensorSample[];
  cadences: SensorSample[];
}

type PointSource = Pick<LocationSample, 't'> & Partial<LocationSample>;

function sortValidSamples(samples: SensorSample[], maxValue: number): SensorSample[] {
  const validSamples = samples.filter(({value}) => value >= 0 && value <= maxValue);
  return sortBy(validSamples, 't');
}

function findSampleValue(sortedSamples: SensorSample[], t: number): number | null {
  const sample = sortedSamples[sortedLastIndexBy(sortedSamples, {t, value: 0}, 't') - 1];
  return sample && t - sample.t <= MAX_SAMPLE_AGE_MS ? Math.round(sample.value) : null;
}

/** The segment's bounds get points of their own, so that its whole length counts as moving time. */
function listSegmentSources(sources: PointSource[], {startMs, endMs}: TimeSegment): PointSource[] {
  const innerSources = sources.filter(({t}) => t >= startMs && t <= endMs);
  return sortedUniqBy(sortBy([...innerSources, {t: startMs}, {t: endMs}], 't'), 't');
}

/** Merges the series into one point per second. Samples in a pause are dropped. */
export function buildSampledTrack(series: SampleSeries): Track {
  const heartRates = sortValidSamples(series.heartRates, MAX_HR);
  const cadences = sortValidSamples(series.cadences, MAX_CADENCE);
  const sources = uniqBy<PointSource>([...series.locations, ...heartRates], ({t}) =>
    Math.floor(t / 1000),
  );
  const points = series.segments.flatMap((segment, segmentIndex) =>
    listSegmentSources(sources, segment).map(({t, lat, lng, altM, accuracyM}): TrackPoint => ({
      t,
      segmentIndex,
      lat: roundNullable(lat, 7),
      lng: roundNullable(lng, 7),
      altM: roundNullable(altM, 1),
      accuracyM: roundNullable(accuracyM, 1),
      hr: findSampleValue(heartRates, t),
      cadence: findSampleValue(cadences, t),
      strideM: null,
    })),
  );
  return {altitudeSource: 'gps', points: sortedUniqBy(points, 't')};
}
