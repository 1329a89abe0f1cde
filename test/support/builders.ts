import {range} from 'lodash';

import type {Athlete} from '../../src/domain/athlete';
import {METERS_PER_LATITUDE_DEGREE} from '../../src/domain/geo';
import type {Track, TrackPoint} from '../../src/domain/track/trackPoint';
import {WORKOUT_DEFAULTS, type WorkoutFields} from '../../src/domain/workout';

/** Wednesday 6 May 2026, 09:00 in the machine's time zone. */
export const NOW_MS = new Date(2026, 4, 6, 9).getTime();
export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

export const ACTIVITY_TYPE_IDS = {
  run: 1,
  walk: 2,
  ride: 4,
  treadmillRun: 6,
  poolSwim: 8,
  openWaterSwim: 9,
};

export function buildAthlete(overrides: Partial<Athlete> = {}): Athlete {
  return {
    id: '00000000-0000-4000-8000-000000000001',
    email: 'ada@example.com',
    displayName: 'Ada Runner',
    birthYear: 1996,
    sex: 'female',
    weightKg: 60,
    heightCm: 170,
    units: 'metric',
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    maxHr: null,
    hrZoneBounds: null,
    weeklyGoalM: null,
    voiceSettings: null,
    premiumUntil: null,
    createdAt: '2026-01-01T00:00:00Z',
    ...overrides,
  };
}

export function buildWorkoutFields(overrides: Partial<WorkoutFields> = {}): WorkoutFields {
  return {
    ...WORKOUT_DEFAULTS,
    activityTypeId: 1,
    source: 'gps',
    startAt: new Date(NOW_MS - 3_600_000).toISOString(),
    utcOffsetMin: 0 - new Date(NOW_MS).getTimezoneOffset(),
    title: 'Morning run',
    durationS: 1500,
    movingS: 1500,
    distanceM: 5000,
    origins: {activityTypeId: 'entered', title: overrides.title ? 'entered' : 'calculated'},
    ...overrides,
  };
}

export function buildCoordinate(northM: number) {
  return {lat: 60 + northM / METERS_PER_LATITUDE_DEGREE, lng: 25};
}

/** The point `second` seconds after NOW_MS and `northM` metres north of the origin. */
export function buildPoint(
  second: number,
  northM: number,
  overrides: Partial<TrackPoint> = {},
): TrackPoint {
  return {
    t: NOW_MS + second * 1000,
    segmentIndex: 0,
    ...buildCoordinate(northM),
    altM: null,
    accuracyM: 5,
    hr: null,
    cadence: null,
    strideM: null,
    ...overrides,
  };
}

export function buildStraightTrack({
  distanceM,
  speedMps = 4,
  altitudeSource = 'barometer',
  getOverrides = () => ({}),
}: {
  distanceM: number;
  speedMps?: number;
  altitudeSource?: Track['altitudeSource'];
  getOverrides?: (northM: number) => Partial<TrackPoint>;
}): Track {
  const points = range(Math.round(distanceM / speedMps) + 1).map(second =>
    buildPoint(second, second * speedMps, getOverrides(second * speedMps)),
  );
  return {altitudeSource, points};
}
