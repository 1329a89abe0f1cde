import {ISO_DATE_FORMAT} from '../../domain/dates';
import {getLocalStart, type Workout, type WorkoutFields} from '../../domain/workout';
import type {WorkoutRow} from './schema';

type SyncColumn = 'id' | 'hasTrack' | 'updatedAtMs' | 'revision' | 'mutationId' | 'fieldErrors';

export function buildFieldColumns(fields: WorkoutFields): Omit<WorkoutRow, SyncColumn> {
  return {
    fields,
    startAtMs: Date.parse(fields.startAt),
    localDate: getLocalStart(fields).format(ISO_DATE_FORMAT),
    activityTypeId: fields.activityTypeId,
    movingS: fields.movingS,
    distanceM: fields.distanceM,
    elevGainM: fields.elevGainM,
    calories: fields.calories,
  };
}

function getSyncStatus(row: WorkoutRow): Workout['syncStatus'] {
  if (row.fieldErrors) {
    return 'rejected';
  }
  return row.mutationId ? 'pending' : 'synced';
}

export function convertRowToWorkout(row: WorkoutRow): Workout {
  return {
    ...row.fields,
    id: row.id,
    localDate: row.localDate,
    hasTrack: row.hasTrack,
    syncStatus: getSyncStatus(row),
    fieldErrors: row.fieldErrors ?? [],
  };
}
