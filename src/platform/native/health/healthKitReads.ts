import {
  queryQuantitySamples,
  queryWorkoutSamples,
  queryWorkoutSamplesWithAnchor,
  WorkoutEventType,
  type WorkoutProxyTyped,
  WorkoutSwimmingLocationType,
} from '@kingstinct/react-native-healthkit';

import {type HealthWorkout, OWN_SOURCE_ID} from '../../../domain/connections/healthWorkout';
import type {LocationSample, SensorSample, TimeSegment} from '../../../domain/track/sampledTrack';
import type {HealthWorkoutPage, StoredHealthWorkout} from '../../healthStore';
import {convertHealthKitType} from './activityTypes';

const PAGE_SIZE = 50;

function listPauses({events = [], endDate}: WorkoutProxyTyped): TimeSegment[] {
  const resumeDates = events
    .filter(({type}) => type === WorkoutEventType.resume)
    .map(({startDate}) => startDate);
  return events
    .filter(({type}) => type === WorkoutEventType.pause)
    .map(({startDate}) => ({
      startMs: startDate.getTime(),
      endMs: (resumeDates.find(resumeDate => resumeDate >= startDate) ?? endDate).getTime(),
    }));
}

/** Core Location marks an invalid value with a negative accuracy. */
async function readLocations(workout: WorkoutProxyTyped): Promise<LocationSample[]> {
  return (await workout.getWorkoutRoutes())
    .flatMap(route => route.locations)
    .filter(location => location.horizontalAccuracy >= 0)
    .map(location => ({
      t: location.date.getTime(),
      lat: location.latitude,
      lng: location.longitude,
      altM: location.verticalAccuracy >= 0 ? location.altitude : null,
    }));
}

/** Selected by time and source, because many apps do not attach their samples to the workout. */
async function readHeartRates(workout: WorkoutProxyTyped): Promise<SensorSample[]> {
  const {startDate, endDate} = workout;
  const {bundleIdentifier} = workout.sourceRevision.source;
  const samples = await queryQuantitySamples('HKQuantityTypeIdentifierHeartRate', {
    filter: {date: {startDate, endDate}},
    unit: 'count/min',
    limit: 0,
  });
  return samples
    .filter(sample => sample.sourceRevision.source.bundleIdentifier === bundleIdentifier)
    .map(sample => ({t: sample.startDate.getTime(), value: sample.quantity}));
}

async function loadWorkout(workout: WorkoutProxyTyped): Promise<HealthWorkout> {
  const {metadata} = workout;
  const isIndoor =
    Boolean(metadata.HKIndoorWorkout) ||
    metadata.HKSwimmingLocationType === WorkoutSwimmingLocationType.pool;
  return {
    activityTypeId: convertHealthKitType(workout.workoutActivityType, isIndoor),
    deviceName: workout.device?.name ?? workout.sourceRevision.source.name,
    startMs: workout.startDate.getTime(),
    endMs: workout.endDate.getTime(),
    utcOffsetMin: null,
    movingS: workout.duration.quantity,
    distanceM: workout.totalDistance?.quantity ?? null,
    calories: workout.totalEnergyBurned?.quantity ?? null,
    pauses: listPauses(workout),
    locations: await readLocations(workout),
    heartRates: await readHeartRates(workout),
  };
}

export async function listWorkoutsDuring(segment: TimeSegment): Promise<StoredHealthWorkout[]> {
  const date = {startDate: new Date(segment.startMs), endDate: new Date(segment.endMs)};
  const workouts = await queryWorkoutSamples({filter: {date}, limit: 0});
  return workouts.map(({startDate, endDate, sourceRevision, metadata}) => ({
    startMs: startDate.getTime(),
    endMs: endDate.getTime(),
    exportId:
      sourceRevision.source.bundleIdentifier === OWN_SOURCE_ID
        ? String(metadata.HKExternalUUID)
        : null,
  }));
}

export async function listWorkouts(cursor: string | null): Promise<HealthWorkoutPage> {
  const {workouts, deletedSamples, newAnchor} = await queryWorkoutSamplesWithAnchor({
    anchor: cursor ?? undefined,
    limit: PAGE_SIZE,
  });
  return {
    entries: workouts.map(workout => ({
      externalId: workout.uuid,
      sourceId: workout.sourceRevision.source.bundleIdentifier,
      loadWorkout: () => loadWorkout(workout),
    })),
    nextCursor: newAnchor,
    // Deleted samples count towards the limit.
    hasMore: workouts.length + deletedSamples.length >= PAGE_SIZE,
  };
}
