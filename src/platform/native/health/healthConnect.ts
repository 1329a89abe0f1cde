import {some} from 'lodash';
import {AppState} from 'react-native';
import {
  aggregateRecord,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

import type {HealthStore} from '../../healthStore';
import type {PermissionStatus} from '../../permissions';
import {listWorkouts, listWorkoutsDuring} from './healthConnectReads';
import {deleteExport, saveWorkout, WORKOUT_TYPES} from './healthConnectWrites';

const READ_TYPES = [...WORKOUT_TYPES, 'HeartRate', 'Nutrition'] as const;

/** `granted` if the user allows any data type. It also initializes the client for later calls. */
export async function checkHealthPermission(): Promise<PermissionStatus> {
  if ((await getSdkStatus()) !== SdkAvailabilityStatus.SDK_AVAILABLE) {
    return 'unavailable';
  }
  await initialize();
  return (await getGrantedPermissions()).length > 0 ? 'granted' : 'denied';
}

export async function requestHealthPermission(): Promise<PermissionStatus> {
  if ((await checkHealthPermission()) !== 'unavailable') {
    await requestPermission([
      ...READ_TYPES.map(recordType => ({accessType: 'read' as const, recordType})),
      ...WORKOUT_TYPES.map(recordType => ({accessType: 'write' as const, recordType})),
      {accessType: 'write', recordType: 'ExerciseRoute'},
      {accessType: 'read', recordType: 'ReadHealthDataHistory'},
      {accessType: 'read', recordType: 'BackgroundAccessPermission'},
    ]);
  }
  return checkHealthPermission();
}

async function canReadInBackground(): Promise<boolean> {
  return (
    (await checkHealthPermission()) === 'granted' &&
    some(await getGrantedPermissions(), {recordType: 'BackgroundAccessPermission'})
  );
}

export const healthStore: HealthStore = {
  name: 'Health Connect',
  hidesReadRefusal: false,
  isAccessible: async () => AppState.currentState === 'active' || canReadInBackground(),
  listWorkouts,
  listWorkoutsDuring,
  saveWorkout,
  deleteExport,
  async sumDietaryEnergyKcal(startMs, endMs) {
    const {ENERGY_TOTAL} = await aggregateRecord({
      recordType: 'Nutrition',
      timeRangeFilter: {
        operator: 'between',
        startTime: new Date(startMs).toISOString(),
        endTime: new Date(endMs).toISOString(),
      },
    });
    return ENERGY_TOTAL.inKilocalories;
  },
  openSettings: () => openHealthConnectSettings(),
};
