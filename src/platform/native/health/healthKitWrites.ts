import {
  AuthorizationStatus,
  authorizationStatusFor,
  ComparisonPredicateOperator,
  deleteObjects,
  type LocationForSaving,
  type ObjectTypeIdentifier,
  type QuantitySampleForSaving,
  queryWorkoutSamples,
  saveWorkoutSample,
  WorkoutRouteTypeIdentifier,
  WorkoutTypeIdentifier,
} from '@kingstinct/react-native-healthkit';

import {getActivityType} from '../../../domain/activityCatalog';
import type {HealthWorkoutExport} from '../../../domain/connections/healthWorkout';
import type {LocationSample} from '../../../domain/track/sampledTrack';
import {getHealthTypes} from './activityTypes';

const ENERGY_TYPE = 'HKQuantityTypeIdentifierActiveEnergyBurned';
const FOOT_DISTANCE_TYPE = 'HKQuantityTypeIdentifierDistanceWalkingRunning';
const CYCLING_DISTANCE_TYPE = 'HKQuantityTypeIdentifierDistanceCycling';
const SWIMMING_DISTANCE_TYPE = 'HKQuantityTypeIdentifierDistanceSwimming';

export const QUANTITY_TYPES = [
  ENERGY_TYPE,
  FOOT_DISTANCE_TYPE,
  CYCLING_DISTANCE_TYPE,
  SWIMMING_DISTANCE_TYPE,
] as const;

const DISTANCE_TYPES_BY_FAMILY: Record<string, (typeof QUANTITY_TYPES)[number]> = {
  run: FOOT_DISTANCE_TYPE,
  walk: FOOT_DISTANCE_TYPE,
  ride: CYCLING_DISTANCE_TYPE,
  swim: SWIMMING_DISTANCE_TYPE,
};

/** Core Location's marker for an unknown value. */
const UNKNOWN = -1;
const ASSUMED_ACCURACY_M = 10;

function canWriteType(type: ObjectTypeIdentifier): boolean {
  return authorizationStatusFor(type) === AuthorizationStatus.sharingAuthorized;
}

/** The activity rings count these samples, not the workout's totals. */
function buildQuantitySamples(workout: HealthWorkoutExport): QuantitySampleForSaving[] {
  const dates = {startDate: new Date(workout.startMs), endDate: new Date(workout.endMs)};
  const {activityFamily} = getActivityType(workout.activityTypeId);
  const candidates = [
    {quantityType: ENERGY_TYPE, quantity: workout.calories, unit: 'kcal'},
    {
      quantityType: DISTANCE_TYPES_BY_FAMILY[activityFamily],
      quantity: workout.distanceM,
      unit: 'm',
    },
  ] as const;
  return candidates.flatMap(({quantityType, quantity, unit}) =>
    quantity && quantityType && canWriteType(quantityType)
      ? {...dates, quantityType, quantity, unit}
      : [],
  );
}

function convertLocation({t, lat, lng, altM = null, accuracyM}: LocationSample): LocationForSaving {
  return {
    date: new Date(t),
    latitude: lat,
    longitude: lng,
    altitude: altM ?? 0,
    horizontalAccuracy: accuracyM ?? ASSUMED_ACCURACY_M,
    verticalAccuracy: altM === null ? UNKNOWN : ASSUMED_ACCURACY_M,
    course: UNKNOWN,
    speed: UNKNOWN,
  };
}

export async function deleteExport(workoutId: string): Promise<void> {
  if (!canWriteType(WorkoutTypeIdentifier)) {
    return;
  }
  const metadata = {
    withMetadataKey: 'HKExternalUUID',
    operatorType: ComparisonPredicateOperator.equalTo,
    value: workoutId,
  };
  const workouts = await queryWorkoutSamples({filter: {metadata}, limit: 0});
  // Compared again, because the library drops a filter that it cannot convert to a predicate.
  for (const workout of workouts.filter(item => item.metadata.HKExternalUUID === workoutId)) {
    for (const type of QUANTITY_TYPES.filter(canWriteType)) {
      await deleteObjects(type, {metadata});
    }
    await deleteObjects(WorkoutTypeIdentifier, {uuid: workout.uuid});
  }
}

export async function saveWorkout(workout: HealthWorkoutExport): Promise<boolean> {
  if (!canWriteType(WorkoutTypeIdentifier)) {
    return false;
  }
  await deleteExport(workout.id);
  const savedWorkout = await saveWorkoutSample(
    getHealthTypes(workout.activityTypeId).healthKit,
    buildQuantitySamples(workout),
    new Date(workout.startMs),
    new Date(workout.endMs),
    {distance: workout.distanceM ?? undefined, energyBurned: workout.calories ?? undefined},
    // The library copies this metadata to the quantity samples.
    {HKExternalUUID: workout.id, HKIndoorWorkout: !getActivityType(workout.activityTypeId).usesGps},
  );
  if (workout.locations.length > 0 && canWriteType(WorkoutRouteTypeIdentifier)) {
    await savedWorkout.saveWorkoutRoute(workout.locations.map(convertLocation));
  }
  return true;
}
