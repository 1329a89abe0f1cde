import {omit, omitBy, pick} from 'lodash';

import {METRIC_FIELDS, undoTrim} from '../../domain/trim';
import {isCalculated, type WorkoutFields} from '../../domain/workout';
import type {EditKey} from '../../domain/workoutEdit';
import type {Schemas} from '../api/schemas';
import type {WorkoutMutation} from '../api/workouts.api';
import type {QueryRunner} from '../database/database';
import type {PendingEdits, WorkoutRow} from '../database/schema';
import {findTrack} from '../database/workoutQueries';

function selectEditedValue(
  fields: WorkoutFields,
  key: Exclude<EditKey, 'trim'>,
): Schemas['WorkoutEdit'] {
  switch (key) {
    case 'startAt':
      return pick(fields, 'startAt', 'utcOffsetMin');
    case 'movingS':
      return pick(fields, 'durationS', 'movingS');
    case 'distanceM':
      return {distanceM: fields.distanceM ?? fields.retainedDistanceM ?? null};
    case 'calories':
      return {calories: isCalculated(fields, 'calories') ? null : fields.calories};
    default:
      return pick(fields, key);
  }
}

/** A trim and its metrics change together. */
function selectEditedValues(
  fields: WorkoutFields,
  pendingEdits: PendingEdits,
): Schemas['WorkoutEdit'] {
  const keys = Object.keys(omit(pendingEdits, 'trim')) as Exclude<EditKey, 'trim'>[];
  const values = Object.assign({}, ...keys.map(key => selectEditedValue(undoTrim(fields), key)));
  if (!pendingEdits.trim) {
    return values;
  }
  return {
    ...values,
    ...pick(fields, fields.trim ? ['trim', 'startAt', ...METRIC_FIELDS] : ['trim']),
  };
}

export async function buildWorkoutMutation(
  queryRunner: QueryRunner,
  row: WorkoutRow,
): Promise<WorkoutMutation> {
  const {fields, pendingEdits} = row;
  const header = {
    mutationId: row.mutationId!,
    workoutId: row.id,
    updatedAt: row.serverState?.baseUpdatedAt ?? new Date(row.updatedAtMs).toISOString(),
  };
  if (row.revision === null) {
    const track = await findTrack(queryRunner, row.id);
    // After a restore every value is pending, but one with the creation's time was never edited.
    const editTimes =
      pendingEdits && omitBy(pendingEdits, time => time.minTime === header.updatedAt);
    return {...header, kind: 'create', workout: fields, track, editTimes};
  }
  const workout = pendingEdits
    ? selectEditedValues(fields, pendingEdits)
    : omit(fields, 'source', 'routeId', 'deviceId', 'deviceName', 'goal');
  return {...header, kind: 'edit', workout, editTimes: pendingEdits};
}
