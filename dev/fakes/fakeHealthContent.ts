import {sum} from 'lodash';
import moment from 'moment';

import type {HealthWorkout} from '../../src/domain/connections/healthWorkout';
import {generateRun} from '../replay/generatedRun';

export const GARMIN_SOURCE_ID = 'com.garmin.connect.mobile';
const WATCH_SOURCE_ID = 'com.apple.health.watch';
const HEART_RATE_INTERVAL_S = 5;
/** Sunday first. */
const MEAL_CALORIES_BY_WEEKDAY = [
  [560, 820, 930],
  [380, 610, 690],
  [420, 700, 840],
  [390, 640, 720],
  [450, 720, 860],
  [360, 590, 870],
  [520, 760, 880],
];

/** Samples are generated on demand, so that the store fits in the browser's local storage. */
export interface FakeHealthRecord extends Pick<
  HealthWorkout,
  'activityTypeId' | 'startMs' | 'endMs' | 'distanceM' | 'calories'
> {
  externalId: string;
  sourceId: string;
  hasRoute: boolean;
}

const SAMPLE_WORKOUTS = [
  {ageDays: 12, sourceId: WATCH_SOURCE_ID, activityTypeId: 1, durationMin: 34, distanceM: 6020},
  {ageDays: 9, sourceId: GARMIN_SOURCE_ID, activityTypeId: 4, durationMin: 62, distanceM: 24_300},
  {ageDays: 6, sourceId: WATCH_SOURCE_ID, activityTypeId: 10, durationMin: 40, distanceM: null},
  {ageDays: 4, sourceId: GARMIN_SOURCE_ID, activityTypeId: 1, durationMin: 47, distanceM: 8440},
  {ageDays: 2, sourceId: WATCH_SOURCE_ID, activityTypeId: 1, durationMin: 28, distanceM: 5110},
];

export function buildSampleRecords(nowMs: number): FakeHealthRecord[] {
  return SAMPLE_WORKOUTS.map(({ageDays, durationMin, ...workout}) => {
    const startMs = moment(nowMs).subtract(ageDays, 'days').startOf('day').hour(13).valueOf();
    return {
      ...workout,
      externalId: `sample-${startMs}`,
      startMs,
      endMs: startMs + durationMin * 60_000,
      calories: durationMin * 9,
      hasRoute: workout.sourceId === WATCH_SOURCE_ID && workout.distanceM !== null,
    };
  });
}

export function expandRecord(record: FakeHealthRecord): HealthWorkout {
  const durationS = (record.endMs - record.startMs) / 1000;
  const distanceM = record.distanceM || durationS;
  const points = generateRun({distanceM, speedMps: distanceM / durationS}).points.map(point => ({
    t: record.startMs + point.t,
    lat: point.lat!,
    lng: point.lng!,
    altM: point.altM,
    value: point.hr!,
  }));
  return {
    ...record,
    deviceName: record.sourceId === WATCH_SOURCE_ID ? 'Apple Watch' : null,
    utcOffsetMin: null,
    movingS: null,
    pauses: [],
    locations: record.hasRoute ? points : [],
    heartRates: points
      .filter((_, index) => index % HEART_RATE_INTERVAL_S === 0)
      .map(({t, value}) => ({t, value})),
  };
}

/** Every day has three meals, except that today's dinner is not logged yet. */
export function sumMealCalories(dayStartMs: number, nowMs: number): number {
  const meals = MEAL_CALORIES_BY_WEEKDAY[moment(dayStartMs).day()]!;
  return sum(moment(dayStartMs).isSame(nowMs, 'day') ? meals.slice(0, 2) : meals);
}
