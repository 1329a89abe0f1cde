import {get} from 'lodash';
import {AppState} from 'react-native';
import {
  aggregateRecord,
  ExerciseSegmentType,
  getChanges,
  readRecords,
  type ReadRecordsOptions,
  type RecordResult,
} from 'react-native-health-connect';

import {type HealthWorkout, OWN_SOURCE_ID} from '../../../domain/connections/healthWorkout';
import type {SensorSample, TimeSegment} from '../../../domain/track/sampledTrack';
import {MAX_WORKOUT_DURATION_S} from '../../../domain/workout';
import type {HealthWorkoutPage, StoredHealthWorkout} from '../../healthStore';
import {convertHealthConnectType} from './activityTypes';

const PAGE_SIZE = 20;

type Session = RecordResult<'ExerciseSession'>;

/** `pageToken` is set while the existing sessions are read; the change log covers later ones. */
interface Cursor {
  changesToken: string;
  pageToken?: string;
}

interface SessionPage {
  sessions: Session[];
  cursor: Cursor | null;
  hasMore: boolean;
}

/** The user may allow sessions but refuse their distance, calories or heart rate. */
function ignorePermissionError(error: unknown): null {
  if (get(error, 'code') !== 'PERMISSION_ERROR') {
    throw error;
  }
  return null;
}

function convertInterval(interval: {startTime: string; endTime: string}): TimeSegment {
  return {startMs: Date.parse(interval.startTime), endMs: Date.parse(interval.endTime)};
}

async function readHeartRates(options: ReadRecordsOptions): Promise<SensorSample[]> {
  const {records, pageToken} = await readRecords('HeartRate', options);
  const samples = records
    .flatMap(record => record.samples)
    .map(sample => ({t: Date.parse(sample.time), value: sample.beatsPerMinute}));
  return pageToken ? samples.concat(await readHeartRates({...options, pageToken})) : samples;
}

/** An aggregate without data is 0. */
async function readCalories(filters: ReadRecordsOptions): Promise<number> {
  const total = await aggregateRecord({...filters, recordType: 'TotalCaloriesBurned'});
  // Without any record, this aggregate is an estimate of resting energy and has no origins.
  if (total.dataOrigins.length > 0) {
    return total.ENERGY_TOTAL.inKilocalories;
  }
  const active = await aggregateRecord({...filters, recordType: 'ActiveCaloriesBurned'});
  return active.ACTIVE_CALORIES_TOTAL.inKilocalories;
}

async function loadWorkout(session: Session): Promise<HealthWorkout> {
  const {startTime, endTime, startZoneOffset, metadata, segments = [], exerciseRoute} = session;
  const filters: ReadRecordsOptions = {
    timeRangeFilter: {operator: 'between', startTime, endTime},
    dataOriginFilter: [metadata!.dataOrigin!],
  };
  const [distance, calories, heartRates] = await Promise.all([
    aggregateRecord({...filters, recordType: 'Distance'}).catch(ignorePermissionError),
    readCalories(filters).catch(ignorePermissionError),
    readHeartRates(filters).catch(ignorePermissionError),
  ]);
  return {
    ...convertInterval(session),
    activityTypeId: convertHealthConnectType(session.exerciseType),
    deviceName: metadata?.device?.model ?? null,
    utcOffsetMin: startZoneOffset ? Math.round(startZoneOffset.totalSeconds / 60) : null,
    movingS: null,
    distanceM: distance?.DISTANCE.inMeters || null,
    calories: calories || null,
    pauses: segments
      .filter(({segmentType}) => segmentType === ExerciseSegmentType.PAUSE)
      .map(convertInterval),
    // The route is empty until the user allows exercise routes in Health Connect's settings.
    locations: (exerciseRoute?.route ?? []).map(({time, latitude, longitude, altitude}) => ({
      t: Date.parse(time),
      lat: latitude,
      lng: longitude,
      // Unlike its declared type, a length that was read has `inMeters`, which is 0 when missing.
      altM: get(altitude, 'inMeters', 0) || null,
    })),
    heartRates: heartRates ?? [],
  };
}

/** Unlike its declared type, the `type` of a route that was read is a string. */
function isRouteWithheld({exerciseRoute}: Session): boolean {
  return String(exerciseRoute?.type) === 'CONSENT_REQUIRED';
}

function buildPage({sessions, cursor, hasMore}: SessionPage): HealthWorkoutPage {
  const entries = sessions.map(session => ({
    externalId: session.metadata!.id!,
    sourceId: session.metadata!.dataOrigin!,
    loadWorkout: () => loadWorkout(session),
  }));
  return {entries, nextCursor: JSON.stringify(cursor), hasMore};
}

async function listExistingSessions(cursor: Cursor | null): Promise<SessionPage> {
  // Requested before the first page, so that no session written meanwhile is missed.
  const changesToken =
    cursor?.changesToken ?? (await getChanges({recordTypes: ['ExerciseSession']})).nextChangesToken;
  const {records, pageToken} = await readRecords('ExerciseSession', {
    timeRangeFilter: {operator: 'after', startTime: new Date(0).toISOString()},
    pageSize: PAGE_SIZE,
    pageToken: cursor?.pageToken,
  });
  return {sessions: records, cursor: {changesToken, pageToken}, hasMore: Boolean(pageToken)};
}

/** The filter selects sessions by their start, so it begins early enough for any that overlaps. */
export async function listWorkoutsDuring(segment: TimeSegment): Promise<StoredHealthWorkout[]> {
  const result = await readRecords('ExerciseSession', {
    timeRangeFilter: {
      operator: 'between',
      startTime: new Date(segment.startMs - MAX_WORKOUT_DURATION_S * 1000).toISOString(),
      endTime: new Date(segment.endMs).toISOString(),
    },
  }).catch(ignorePermissionError);
  return (result?.records ?? [])
    .map(({metadata, ...session}) => ({
      ...convertInterval(session),
      exportId: metadata?.dataOrigin === OWN_SOURCE_ID ? String(metadata.clientRecordId) : null,
    }))
    .filter(({endMs}) => endMs >= segment.startMs);
}

async function listSessions(cursor: Cursor | null): Promise<SessionPage> {
  if (!cursor || cursor.pageToken) {
    return listExistingSessions(cursor);
  }
  const changes = await getChanges({changesToken: cursor.changesToken});
  // A token expires after 30 days without use.
  if (changes.changesTokenExpired) {
    return listExistingSessions(null);
  }
  const sessions = changes.upsertionChanges.flatMap(({record}) =>
    record.recordType === 'ExerciseSession' ? record : [],
  );
  return {sessions, cursor: {changesToken: changes.nextChangesToken}, hasMore: changes.hasMore};
}

/**
 * In the background Health Connect withholds every other app's routes, whatever the user allows.
 * The cursor then stays, so that the next import in the foreground reads the page again.
 */
export async function listWorkouts(serializedCursor: string | null): Promise<HealthWorkoutPage> {
  const cursor: Cursor | null = serializedCursor && JSON.parse(serializedCursor);
  const wasActive = AppState.currentState === 'active';
  const page = await listSessions(cursor);
  const isForeground = wasActive && AppState.currentState === 'active';
  const mustReadAgain = !isForeground && page.sessions.some(isRouteWithheld);
  return buildPage(mustReadAgain ? {...page, cursor, hasMore: false} : page);
}
