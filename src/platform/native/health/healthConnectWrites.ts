import {compact, some} from 'lodash';
import {
  deleteRecordsByUuids,
  type ExerciseSessionRecord,
  getGrantedPermissions,
  type HealthConnectRecord,
  insertRecords,
  RecordingMethod,
} from 'react-native-health-connect';

import type {HealthWorkoutExport} from '../../../domain/connections/healthWorkout';
import {getHealthTypes} from './activityTypes';

export const WORKOUT_TYPES = [
  'ExerciseSession',
  'Distance',
  'ActiveCaloriesBurned',
  'TotalCaloriesBurned',
] as const;
/** Health Connect refuses a record above 1 MB, and a route is part of its session's record. */
const MAX_ROUTE_POINT_COUNT = 10_000;

function buildLength(valueM: number | null | undefined) {
  return {value: valueM ?? 0, unit: 'meters'} as const;
}

/** The library requires all three lengths, and Health Connect a route that ends before the session. */
function buildRoute(workout: HealthWorkoutExport): ExerciseSessionRecord['exerciseRoute'] {
  const indexStep = Math.ceil(workout.locations.length / MAX_ROUTE_POINT_COUNT);
  const route = workout.locations
    .filter(({t}, index) => index % indexStep === 0 && t < workout.endMs)
    .map(({t, lat, lng, altM, accuracyM}) => ({
      time: new Date(t).toISOString(),
      latitude: lat,
      longitude: lng,
      altitude: buildLength(altM),
      horizontalAccuracy: buildLength(accuracyM),
      verticalAccuracy: buildLength(accuracyM),
    }));
  return {route};
}

function buildRecords(workout: HealthWorkoutExport, canWriteRoute: boolean): HealthConnectRecord[] {
  const {distanceM, calories} = workout;
  const sharedFields = {
    startTime: new Date(workout.startMs).toISOString(),
    endTime: new Date(workout.endMs).toISOString(),
    // A record replaces the one of its type that has the same id and a lower version.
    metadata: {
      clientRecordId: workout.id,
      clientRecordVersion: Date.now(),
      recordingMethod: workout.isManual
        ? RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY
        : RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED,
    },
  };
  const energy = calories ? ({value: calories, unit: 'kilocalories'} as const) : null;
  return compact<HealthConnectRecord>([
    {
      ...sharedFields,
      recordType: 'ExerciseSession',
      exerciseType: getHealthTypes(workout.activityTypeId).healthConnect,
      title: workout.title,
      ...(canWriteRoute && {exerciseRoute: buildRoute(workout)}),
    },
    distanceM ? {...sharedFields, recordType: 'Distance', distance: buildLength(distanceM)} : null,
    energy && {...sharedFields, recordType: 'ActiveCaloriesBurned', energy},
    energy && {...sharedFields, recordType: 'TotalCaloriesBurned', energy},
  ]);
}

export async function deleteExport(workoutId: string): Promise<void> {
  const permissions = await getGrantedPermissions();
  for (const recordType of WORKOUT_TYPES) {
    if (some(permissions, {accessType: 'write', recordType})) {
      await deleteRecordsByUuids(recordType, [], [workoutId]);
    }
  }
}

export async function saveWorkout(workout: HealthWorkoutExport): Promise<boolean> {
  const permissions = await getGrantedPermissions();
  const canWriteType = (recordType: string): boolean =>
    some(permissions, {accessType: 'write', recordType});
  if (!canWriteType('ExerciseSession')) {
    return false;
  }
  // One call accepts records of one type only.
  for (const record of buildRecords(workout, canWriteType('ExerciseRoute'))) {
    if (canWriteType(record.recordType)) {
      await insertRecords([record]);
    }
  }
  return true;
}
