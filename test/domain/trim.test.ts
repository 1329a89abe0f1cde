import {applyTrim, undoTrim} from '../../src/domain/trim';
import {applyWorkoutEdit} from '../../src/domain/workoutEdit';
import {ACTIVITY_TYPE_IDS, buildAthlete, buildStraightTrack, NOW_MS} from '../support/builders';
import {buildTrackedFields} from '../support/workoutLog';

const athlete = buildAthlete();
const track = buildStraightTrack({distanceM: 2000, speedMps: 4});
const untrimmedWorkout = buildTrackedFields(track);

function trimWorkout(workout, startOffsetS: number, endOffsetS: number) {
  return applyWorkoutEdit(workout, {trim: {startOffsetS, endOffsetS}}, track, athlete);
}

describe('trim', () => {
  it('measures the kept part', () => {
    expect(trimWorkout(untrimmedWorkout, 100, 400)).toMatchObject({
      distanceM: 1200,
      durationS: 300,
      movingS: 300,
      calories: 63,
    });
  });

  it('moves the start time', () => {
    expect(Date.parse(trimWorkout(untrimmedWorkout, 100, 400).startAt) - NOW_MS).toBe(100_000);
  });

  it('counts the offsets of a second trim from the untrimmed start', () => {
    const workout = trimWorkout(trimWorkout(untrimmedWorkout, 100, 400), 50, 400);

    expect(applyTrim(track, workout).points[0].t - NOW_MS).toBe(50_000);
  });

  it('restores a stated distance on undo, also after two trims', () => {
    const importedWorkout = {...untrimmedWorkout, distanceM: 2034};
    const workout = trimWorkout(trimWorkout(importedWorkout, 100, 400), 50, 300);

    expect(undoTrim(workout)).toEqual(importedWorkout);
  });

  it('stores no trim for the whole range', () => {
    expect(trimWorkout(trimWorkout(untrimmedWorkout, 100, 400), 0, 500).trim).toBeNull();
  });
});

describe('a change of activity type', () => {
  it('updates the calories that an undo restores', () => {
    const edit = {activityTypeId: ACTIVITY_TYPE_IDS.walk};

    const walk = applyWorkoutEdit(trimWorkout(untrimmedWorkout, 0, 250), edit, track, athlete);

    expect(walk.trim.originalMetrics.calories).toBe(71);
  });

  it('counts the points that were too fast for a run', () => {
    const fastTrack = buildStraightTrack({distanceM: 3000, speedMps: 15});
    const edit = {activityTypeId: ACTIVITY_TYPE_IDS.ride};

    expect(
      applyWorkoutEdit(buildTrackedFields(fastTrack), edit, fastTrack, athlete).distanceM,
    ).toBe(3000);
  });
});
