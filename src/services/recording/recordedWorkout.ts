import type {Athlete} from '../../domain/athlete';
import {buildLaps, type Lap} from '../../domain/laps/lap';
import {findLapStep} from '../../domain/steps/stepProgress';
import {
  calculateWorkoutCalories,
  calculateWorkoutMetrics,
  WORKOUT_DEFAULTS,
  type WorkoutFields,
} from '../../domain/workout';
import type {NewWorkout} from '../database/workoutWrites';
import type {Recording} from './Recording';

/** What the user enters on the Save screen. `distanceM` is for activities without GPS. */
export type WorkoutDetails = Pick<WorkoutFields, 'title'> & {isTitleEntered?: boolean} & Partial<
    Pick<
      WorkoutFields,
      'notes' | 'effort' | 'privacy' | 'isMapHidden' | 'isMapWhole' | 'shoeId' | 'distanceM'
    >
  >;

export function buildRecordedLaps({row: {options}, track}: Recording): Lap[] | null {
  return buildLaps(
    track.getTrack(),
    options.activityTypeId,
    options.lapMarks ?? [],
    findLapStep(options.planSession),
  );
}

export function buildRecordedWorkout(
  recording: Recording,
  {isTitleEntered, ...details}: WorkoutDetails,
  athlete: Athlete,
): NewWorkout {
  const {workoutId, startAt, durationS, options} = recording.buildSnapshot(
    recording.captureEvent(),
  );
  const track = recording.track.getTrack();
  const summary = {
    activityTypeId: options.activityTypeId,
    startAt,
    durationS: Math.round(durationS),
  };
  const fields: WorkoutFields = {
    ...WORKOUT_DEFAULTS,
    ...summary,
    ...calculateWorkoutMetrics(track, summary, athlete),
    source: 'gps',
    utcOffsetMin: recording.row.utcOffsetMin,
    routeId: options.route?.id ?? null,
    goal: options.goal,
    laps: buildRecordedLaps(recording),
    shoeId: options.shoeId,
    ...details,
    origins: {
      activityTypeId: 'entered',
      title: isTitleEntered ? 'entered' : 'calculated',
      notes: details.notes ? 'entered' : 'calculated',
      distanceM: details.distanceM ? 'entered' : 'calculated',
    },
  };
  // A typed distance changes the speed, and with it the MET value.
  return {
    id: workoutId,
    fields: {...fields, calories: calculateWorkoutCalories(fields, athlete)},
    track,
  };
}
