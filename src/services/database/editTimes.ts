/** The times by which the server decides, field by field, which edit wins. */
import {isEqual, mapValues, omitBy} from 'lodash';

import {EDIT_KEYS, type EditKey} from '../../domain/workoutEdit';
import type {PendingEdits, ServerState, WorkoutRow} from './schema';

function formatTime(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

function getServerTimeMs({editedAt, baseUpdatedAt}: ServerState, key: EditKey): number {
  return Date.parse(editedAt[key] ?? baseUpdatedAt);
}

/** An edit must beat the version that it changed, even if this phone's clock is behind. */
function calculateMinTimeMs(row: WorkoutRow, key: EditKey): number {
  if (row.serverState) {
    return getServerTimeMs(row.serverState, key) + 1;
  }
  return row.revision === null ? 0 : row.updatedAtMs + 1;
}

export function addPendingEdits(row: WorkoutRow, keys: EditKey[], nowMs: number): PendingEdits {
  const edits = {...row.pendingEdits};
  for (const key of keys) {
    const previousPhoneTime = edits[key]?.phoneTime;
    const createdAtMs = row.revision === null ? row.updatedAtMs : 0;
    const previousMs = previousPhoneTime ? Date.parse(previousPhoneTime) : createdAtMs;
    edits[key] = {
      phoneTime: formatTime(Math.max(nowMs, previousMs + 1)),
      minTime: formatTime(calculateMinTimeMs(row, key)),
    };
  }
  return edits;
}

/** The edits made while `sentEdits` were uploading. Each must beat what that upload stored. */
export function removeConfirmedEdits(
  pendingEdits: PendingEdits,
  sentEdits: PendingEdits,
  serverState: ServerState,
): PendingEdits {
  const remainingEdits = omitBy(pendingEdits, (time, key) =>
    isEqual(time, sentEdits[key as EditKey]),
  );
  return mapValues(remainingEdits, (time, key: EditKey) => ({
    ...time,
    minTime: formatTime(getServerTimeMs(serverState, key) + 1),
  }));
}

/** Every value with the time that the server gave it, for a server that may have lost some. */
export function listStoredEdits({editedAt, baseUpdatedAt}: ServerState): PendingEdits {
  return Object.fromEntries(
    EDIT_KEYS.map(key => [key, {phoneTime: null, minTime: editedAt[key] ?? baseUpdatedAt}]),
  );
}
