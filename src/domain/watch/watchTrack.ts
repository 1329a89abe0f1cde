import {round, sortBy, sortedLastIndexBy, sortedUniqBy, uniqBy} from 'lodash';

import type {Track, TrackPoint} from '../track/trackPoint';
import type {LocationSample, SensorSample, TimeSegment, WatchWorkout} from './watchMessages';

/** An Apple Watch measures heart rate only about every 5 s. */
const MAX_SAMPLE_AGE_MS = 10_000;

type PointSource = Pick<LocationSample, 't'> & Partial<LocationSample>;

function findSampleValue(sortedSamples: SensorSample[], t: number): number | null {
  const sample = sortedSamples[sortedLastIndexBy(sortedSamples, {t, value: 0}, 't') - 1];
  return sample && t - sample.t <= MAX_SAMPLE_AGE_MS ? Math.round(sample.value) : null;
}

function roundOptional(value: number | null | undefined, precision: number): number | null {
  return typeof value === 'number' ? round(value, precision) : null;
}

/** The segment's bounds get points of their own, so that its whole length counts as moving time. */
function listSegmentSources(sources: PointSource[], {startMs, endMs}: TimeSegment): PointSource[] {
  const innerSources = sources.filter(({t}) => t >= startMs && t <= endMs);
  return sortedUniqBy(sortBy([...innerSources, {t: startMs}, {t: endMs}], 't'), 't');
}

/** Merges a watch's separate sample series into one point per second. Samples in a pause are dropped. */
export function buildWatchTrack(
  workout: Pick<WatchWorkout, 'segments' | 'locations' | 'heartRates' | 'cadences'>,
): Track {
  const heartRates = sortBy(workout.heartRates, 't');
  const cadences = sortBy(workout.cadences, 't');
  const sources = uniqBy<PointSource>([...workout.locations, ...heartRates], ({t}) =>
    Math.floor(t / 1000),
  );
  const points = workout.segments.flatMap((segment, segmentIndex) =>
    listSegmentSources(sources, segment).map(({t, lat, lng, altM, accuracyM}): TrackPoint => ({
      t,
      segmentIndex,
      lat: roundOptional(lat, 7),
      lng: roundOptional(lng, 7),
      altM: roundOptional(altM, 1),
      accuracyM: roundOptional(accuracyM, 1),
      hr: findSampleValue(heartRates, t),
      cadence: findSampleValue(cadences, t),
      strideM: null,
    })),
  );
  return {altitudeSource: 'gps', points: sortedUniqBy(points, 't')};
}
