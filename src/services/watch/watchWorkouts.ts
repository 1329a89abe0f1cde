import {RUN_ACTIVITY_TYPE_ID} from '../../domain/activityCatalog';
import type {Athlete} from '../../domain/athlete';
import type {RecordingSnapshot} from '../../domain/recording/recording';
import {buildSampledTrack} from '../../domain/track/sampledTrack';
import type {WatchWorkout} from '../../domain/watch/watchMessages';
import {
  calculateWorkoutCalories,
  calculateWorkoutMetrics,
  MAX_WORKOUT_DURATION_S,
  WORKOUT_DEFAULTS,
  type WorkoutFields,
} from '../../domain/workout';
import {buildDefaultTitle} from '../../utils/workoutTitle';
import type {CoreServices} from '../coreServices';
import {findWorkout, isWorkoutIdUsed} from '../database/workoutQueries';
import type {NewWorkout} from '../database/workoutWrites';
import {findDefaultShoeId} from '../shoes/defaultShoe';
import {finishAndSaveRecording} from './watchCommands';

/** A phone that measured less than this fraction of the watch's distance was not carried. */
const MIN_CARRIED_DISTANCE_RATIO = 0.5;

function convertWatchWorkout(
  workout: WatchWorkout,
  athlete: Athlete,
  shoeId: string | null,
): NewWorkout {
  const {altitudeSource, points} = buildSampledTrack(workout);
  const startMs = points[0]!.t;
  const endMs = Math.min(points.at(-1)!.t, startMs + MAX_WORKOUT_DURATION_S * 1000);
  const track = {altitudeSource, points: points.filter(({t}) => t <= endMs)};
  const summary = {
    activityTypeId: RUN_ACTIVITY_TYPE_ID,
    startAt: new Date(startMs).toISOString(),
    durationS: Math.round((endMs - startMs) / 1000),
  };
  const metrics = calculateWorkoutMetrics(track, summary, athlete);
  const fields: WorkoutFields = {
    ...WORKOUT_DEFAULTS,
    ...summary,
    ...metrics,
    // HealthKit reports no distance if the user denied access to it.
    distanceM: workout.distanceM || metrics.distanceM,
    title: buildDefaultTitle(RUN_ACTIVITY_TYPE_ID, new Date(startMs)),
    source: 'gps',
    utcOffsetMin: workout.utcOffsetMin,
    deviceName: workout.deviceName,
    shoeId,
    replacesWorkoutId: workout.replacesWorkoutId ?? null,
    origins: {
      activityTypeId: 'stated',
      movingS: 'stated',
      distanceM: workout.distanceM ? 'stated' : 'calculated',
    },
  };
  const calories = calculateWorkoutCalories(fields, athlete);
  return {id: workout.workoutId, fields: {...fields, calories}, track};
}

/** The server does not merge a partial recording, so saving it would count that part twice. */
function isPartialRecording(
  {status, distanceM}: RecordingSnapshot,
  watchDistanceM: number,
): boolean {
  const minDistanceRatio = status === 'interrupted' ? 1 : MIN_CARRIED_DISTANCE_RATIO;
  return distanceM < watchDistanceM * minDistanceRatio;
}

/** The server's deduplication merges a saved recording with the watch's workout. */
async function endReplacedRecording(services: CoreServices, workout: WatchWorkout): Promise<void> {
  const snapshot = services.recorder.store.getState();
  if (!snapshot || snapshot.workoutId !== workout.replacesWorkoutId) {
    return;
  }
  const storedWorkout = await findWorkout(services.database, workout.workoutId);
  if (isPartialRecording(snapshot, storedWorkout?.distanceM ?? workout.distanceM)) {
    await services.recorder.discardRecording();
  } else if (snapshot.status !== 'finished') {
    await finishAndSaveRecording(services);
  }
}

/** Resolves once the workout is committed to the database. A repeated transfer changes nothing. */
export async function storeWatchWorkout(
  services: CoreServices,
  workout: WatchWorkout,
): Promise<void> {
  if (!(await isWorkoutIdUsed(services.database, workout.workoutId))) {
    const shoeId = await findDefaultShoeId(services);
    await services.workouts.createWorkout(
      convertWatchWorkout(workout, services.getAthlete(), shoeId),
    );
  }
  await endReplacedRecording(services, workout);
}
