import {ISO_DATE_FORMAT} from '../../domain/dates';
import {splitIntoTerms} from '../../domain/searchTerms';
import {getLocalStart, type Workout, type WorkoutFields} from '../../domain/workout';
import type {WorkoutRow} from './schema';

type SyncColumn =
  | 'id'
  | 'hasTrack'
  | 'updatedAtMs'
  | 'revision'
  | 'mutationId'
  | 'pendingEdits'
  | 'serverState'
  | 'fieldErrors';

export function buildSearchText({title, notes}: WorkoutFields): string {
  return splitIntoTerms(`${title} ${notes}`).join(' ');
}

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
    searchText: buildSearchText(fields),
  };
}

function getSyncStatus(row: WorkoutRow): Workout['syncStatus'] {
  if (row.fieldErrors) {
    return 'rejected';
  }
  return row.mutationId ? 'pending' : 'synced';
}

export function convertRowToWorkout(row: WorkoutRow): Workout {
  const isSuggestionOutdated = row.pendingEdits?.trim ?? row.pendingEdits?.activityTypeId;
  return {
    ...row.fields,
    id: row.id,
    localDate: row.localDate,
    hasTrack: row.hasTrack,
    trackVersion: row.serverState?.trackVersion ?? 0,
    suggestedTrim: isSuggestionOutdated ? null : (row.serverState?.suggestedTrim ?? null),
    syncStatus: getSyncStatus(row),
    fieldErrors: row.fieldErrors ?? [],
  };
}
