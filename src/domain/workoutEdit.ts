/** Applies a user's changes, and recalculates what follows. Mirrors server/waypace/workouts/editing.py. */
import {mapValues, pick} from 'lodash';

import {getActivityCategory, hasDistance} from './activityCatalog';
import type {Athlete} from './athlete';
import type {Track} from './track/trackPoint';
import {type TrimRange, trimWorkout, undoTrim} from './trim';
import {
  calculateTrackMetrics,
  calculateWorkoutCalories,
  getOrigins,
  isCalculated,
  type WorkoutFields,
} from './workout';

const KEYS_THAT_AFFECT_TOTALS = [
  'activityTypeId',
  'startAt',
  'movingS',
  'distanceM',
  'calories',
  'trim',
] as const;
const KEYS_WITH_ORIGIN = [
  'activityTypeId',
  'title',
  'notes',
  'movingS',
  'distanceM',
  'calories',
] as const;
export const EDIT_KEYS = [
  ...KEYS_THAT_AFFECT_TOTALS,
  'title',
  'notes',
  'effort',
  'privacy',
  'isMapHidden',
  'isMapWhole',
  'isExcludedFromRecords',
  'race',
  'shoeId',
] as const;

export type EditKey = (typeof EDIT_KEYS)[number];

/** Only what the user changed. Null `calories` ask for the estimate, and a null `trim` undoes it. */
export type WorkoutEdit = Partial<
  Pick<WorkoutFields, Exclude<EditKey, 'trim'>> & {trim: TrimRange | null}
>;

export function affectsTotals(edit: WorkoutEdit): boolean {
  return KEYS_THAT_AFFECT_TOTALS.some(key => key in edit);
}

function enterValues(fields: WorkoutFields, values: Omit<WorkoutEdit, 'trim'>): WorkoutFields {
  const origins = mapValues(pick(values, KEYS_WITH_ORIGIN), (value, key) =>
    key === 'calories' && value === null ? 'calculated' : 'entered',
  );
  return {
    ...fields,
    ...values,
    durationS: values.movingS ?? fields.durationS,
    origins: {...getOrigins(fields), ...origins},
  };
}

/** An activity without a distance counts none, but keeps it for a change back. */
export function retainDistance(fields: WorkoutFields): WorkoutFields {
  const distanceM = fields.distanceM || fields.retainedDistanceM || null;
  return hasDistance(fields.activityTypeId)
    ? {...fields, distanceM, retainedDistanceM: null}
    : {...fields, distanceM: null, retainedDistanceM: distanceM};
}

/** Another category's speed limit counts other positions. */
function remeasurePositions(
  fields: WorkoutFields,
  previousTypeId: number,
  track: Track,
): WorkoutFields {
  const hasSameSpeedLimit =
    getActivityCategory(previousTypeId).maxSpeedMps ===
    getActivityCategory(fields.activityTypeId).maxSpeedMps;
  if (hasSameSpeedLimit || !hasDistance(fields.activityTypeId)) {
    return fields;
  }
  const metrics = calculateTrackMetrics(track, fields);
  const names = (['distanceM', 'elevGainM'] as const).filter(name => isCalculated(fields, name));
  // A speed limit that rejects every point would leave no distance and no map.
  return metrics.summaryPolyline === null
    ? fields
    : {...fields, ...pick(metrics, [...names, 'summaryPolyline'])};
}

function recalculateTotals(
  edited: WorkoutFields,
  previous: WorkoutFields,
  track: Track | null,
  athlete: Athlete,
): WorkoutFields {
  const hasChanged = (...names: (keyof WorkoutFields)[]): boolean =>
    names.some(name => edited[name] !== previous[name]);
  let fields = track ? remeasurePositions(edited, previous.activityTypeId, track) : edited;
  if (hasChanged('activityTypeId', 'distanceM')) {
    fields = retainDistance(fields);
  }
  const needsEstimate = hasChanged('activityTypeId', 'movingS', 'distanceM', 'calories');
  return needsEstimate && isCalculated(fields, 'calories')
    ? {...fields, calories: calculateWorkoutCalories(fields, athlete)}
    : fields;
}

/** `track` is required if the edit affects the totals and leaves the workout trimmed. */
export function applyWorkoutEdit(
  fields: WorkoutFields,
  edit: WorkoutEdit,
  track: Track | null,
  athlete: Athlete,
): WorkoutFields {
  const {trim = fields.trim, ...values} = edit;
  if (!affectsTotals(edit)) {
    return enterValues(fields, values);
  }
  const previous = undoTrim(fields);
  const edited = recalculateTotals(enterValues(previous, values), previous, track, athlete);
  return trim && track ? trimWorkout(edited, track, trim, athlete) : edited;
}
