import {RUN_ACTIVITY_TYPE_ID} from '../../domain/activityCatalog';
import type {Athlete} from '../../domain/athlete';
import {METERS_PER_DISTANCE_UNIT} from '../../domain/units';
import {buildIntervalCue} from './intervalCue';

const SAMPLE_SPEED_MPS = 3;

/** The interval cue that `athlete` would hear two kilometres or miles into a run. */
export function buildSampleCue(athlete: Athlete, nowMs: number): string {
  const distanceM = 2 * METERS_PER_DISTANCE_UNIT[athlete.units];
  return buildIntervalCue(
    {
      startAt: new Date(nowMs).toISOString(),
      options: {activityTypeId: RUN_ACTIVITY_TYPE_ID},
      distanceM,
      movingS: distanceM / SAMPLE_SPEED_MPS,
      elevGainM: 18,
      hr: 148,
      avgHr: 145,
      cadence: 168,
    },
    athlete,
  );
}
