import {clamp, sortBy, sumBy} from 'lodash';

import {RUN_ACTIVITY_TYPE_ID} from '../../domain/activityCatalog';
import type {Athlete} from '../../domain/athlete';
import {buildLaps} from '../../domain/laps/lap';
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
import {runUntilUploaded, saveFinishedRecording} from './watchCommands';

/** A phone that measured less than this fraction of the watch's distance was not carried. */
const MIN_CARRIED_DISTANCE_RATIO = 0.9;
/** A press of Lap on the watch reaches the phone within this time, and marks a lap there too. */
const LAP_RELAY_S = 5;

/** The watch's lap times, with those of the laps that were marked on the phone alone. */
function mergeLapTimesS({lapTimesS, segments}: WatchWorkout, phoneTimesMs: number[]): number[] {
  const getMovingS = (timeMs: number): number =>
    sumBy(segments, ({startMs, endMs}) => clamp(timeMs, startMs, endMs) - startMs) / 1000;
  const watchTimesS = lapTimesS ?? [];
  const knownTimesS = [0, ...watchTimesS, getMovingS(Infinity)];
  const phoneTimesS = phoneTimesMs
    .map(getMovingS)
    .filter(timeS => knownTimesS.every(knownS => Math.abs(timeS - knownS) > LAP_RELAY_S));
  return sortBy([...watchTimesS, ...phoneTimesS]);
}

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
    activityTypeId: workout.activityTypeId ?? RUN_ACTIVITY_TYPE_ID,
    startAt: new Date(startMs).toISOString(),
    durationS: Math.round((endMs - startMs) / 1000),
  };
  const metrics = calculateWorkoutMetrics(track, summary, athlete);
  const lapMarks = (workout.lapTimesS ?? []).map(timerS => ({timerS, step: null}));
  const fields: WorkoutFields = {
    ...WORKOUT_DEFAULTS,
    ...summary,
    ...metrics,
    // HealthKit reports no distance if the user denied access to it.
    distanceM: workout.distanceM || metrics.distanceM,
    title: buildDefaultTitle(summary.activityTypeId, new Date(startMs)),
    source: 'gps',
    utcOffsetMin: workout.utcOffsetMin,
    deviceName: workout.deviceName,
    shoeId,
    laps: buildLaps(track, summary.activityTypeId, lapMarks),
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

/** The run began on the watch, which also measured a part that the phone lacks. */
function isSuperseded(
  snapshot: RecordingSnapshot,
  workout: WatchWorkout,
  distanceM: number,
): boolean {
  return !workout.activityTypeId && snapshot.distanceM < distanceM * MIN_CARRIED_DISTANCE_RATIO;
}

/** The server merges a saved recording with the watch's workout, by `replacesWorkoutId`. */
async function endReplacedRecording(services: CoreServices, workout: WatchWorkout): Promise<void> {
  const {database, recorder} = services;
  const storedWorkout = await findWorkout(database, workout.workoutId);
  const snapshot = recorder.store.getState();
  if (!snapshot || snapshot.workoutId !== workout.replacesWorkoutId || workout.isPartial) {
    return;
  }
  await runUntilUploaded(services, async () => {
    if (isSuperseded(snapshot, workout, storedWorkout?.distanceM ?? workout.distanceM)) {
      await recorder.discardRecording();
    } else {
      await recorder.finishRecordingAt(workout.segments.at(-1)!.endMs);
      await saveFinishedRecording(services);
    }
  });
}

/** Resolves once the workout is committed to the database. A repeated transfer changes nothing. */
export async function storeWatchWorkout(
  services: CoreServices,
  workout: WatchWorkout,
): Promise<void> {
  if (!(await isWorkoutIdUsed(services.database, workout.workoutId))) {
    const shoeId = workout.activityTypeId ? null : await findDefaultShoeId(services);
    const phoneTimesMs = services.recorder.listLapMarkTimesMs(workout.replacesWorkoutId);
    const lapTimesS = mergeLapTimesS(workout, phoneTimesMs);
    await services.workouts.createWorkout(
      convertWatchWorkout({...workout, lapTimesS}, services.getAthlete(), shoeId),
    );
  }
  await endReplacedRecording(services, workout);
}
