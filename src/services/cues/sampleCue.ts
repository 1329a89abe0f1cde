import {RUN_ACTIVITY_TYPE_ID} from '../../domain/activityCatalog';
import type {Athlete} from '../../domain/athlete';
import {METERS_PER_DISTANCE_UNIT} from '../../domain/units';
import {calculateWorkoutCalories} from '../../domain/workout';
import {buildIntervalCue} from './intervalCue';

const SAMPLE_SPEED_MPS = 3;

/** The interval cue that `athlete` would hear two kilometres or miles into a run. */
export function buildSampleCue(athlete: Athlete, nowMs: number): string {
  const distanceM = 2 * METERS_PER_DISTANCE_UNIT[athlete.units];
  const workout = {
    activityTypeId: RUN_ACTIVITY_TYPE_ID,
    startAt: new Date(nowMs).toISOString(),
    distanceM,
    movingS: distanceM / SAMPLE_SPEED_MPS,
    avgHr: 145,
  };
  return buildIntervalCue(
    {
      ...workout,
      options: workout,
      calories: calculateWorkoutCalories(workout, athlete),
      elevGainM: 18,
      hr: 148,
      cadence: 168,
      gpsStatus: 'ready',
      isShoeSignalLost: false,
    },
    athlete,
  );
}
