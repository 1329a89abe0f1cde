import {
  AuthorizationRequestStatus,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  isProtectedDataAvailableAsync,
  queryStatisticsForQuantity,
  requestAuthorization,
  WorkoutRouteTypeIdentifier,
  WorkoutTypeIdentifier,
} from '@kingstinct/react-native-healthkit';
import {Linking} from 'react-native';

import type {HealthStore} from '../../healthStore';
import type {PermissionStatus} from '../../permissions';
import {listWorkouts, listWorkoutsDuring} from './healthKitReads';
import {deleteExport, QUANTITY_TYPES, saveWorkout} from './healthKitWrites';

const WORKOUT_TYPES = [
  WorkoutTypeIdentifier,
  WorkoutRouteTypeIdentifier,
  ...QUANTITY_TYPES,
] as const;
const AUTHORIZATION = {
  toShare: WORKOUT_TYPES,
  toRead: [
    ...WORKOUT_TYPES,
    'HKQuantityTypeIdentifierHeartRate',
    'HKQuantityTypeIdentifierDietaryEnergyConsumed',
  ],
} as const;

/** HealthKit hides a refusal to read, so `granted` only means that the user has been asked. */
export async function checkHealthPermission(): Promise<PermissionStatus> {
  if (!isHealthDataAvailable()) {
    return 'unavailable';
  }
  const requestStatus = await getRequestStatusForAuthorization(AUTHORIZATION);
  return requestStatus === AuthorizationRequestStatus.unnecessary ? 'granted' : 'denied';
}

export async function requestHealthPermission(): Promise<PermissionStatus> {
  if (isHealthDataAvailable()) {
    await requestAuthorization(AUTHORIZATION);
  }
  return checkHealthPermission();
}

export const healthStore: HealthStore = {
  name: 'Apple Health',
  hidesReadRefusal: true,
  isAccessible: () => isProtectedDataAvailableAsync(),
  listWorkouts,
  listWorkoutsDuring,
  saveWorkout,
  deleteExport,
  async sumDietaryEnergyKcal(startMs, endMs) {
    const date = {startDate: new Date(startMs), endDate: new Date(endMs), strictStartDate: true};
    const {sumQuantity} = await queryStatisticsForQuantity(
      'HKQuantityTypeIdentifierDietaryEnergyConsumed',
      ['cumulativeSum'],
      {filter: {date}, unit: 'kcal'},
    );
    return sumQuantity?.quantity ?? 0;
  },
  openSettings: () => Linking.openURL('x-apple-health://'),
};
