import type {Athlete} from '../../domain/athlete';
import type {Track} from '../../domain/track/trackPoint';
import {isTrimmable} from '../../domain/trim';
import {isCalculated, type WorkoutFields} from '../../domain/workout';
import {applyWorkoutEdit, type EditKey, type WorkoutEdit} from '../../domain/workoutEdit';
import {buildWorkoutTitle} from '../../utils/workoutTitle';

export function buildWorkoutChange(
  previous: WorkoutFields,
  userEdit: WorkoutEdit,
  track: Track | null,
  athlete: Athlete,
): {fields: WorkoutFields; editedKeys: EditKey[]} {
  // A merge may have added a map that the user has not seen, and so did not agree to share.
  const isSharedWithoutMap =
    (userEdit.privacy ?? 'private') !== 'private' && !isTrimmable(previous);
  const edit = isSharedWithoutMap ? {...userEdit, isMapHidden: true} : userEdit;
  const fields = applyWorkoutEdit(previous, edit, track, athlete);
  const needsTitle =
    ('activityTypeId' in edit || 'startAt' in edit) && isCalculated(fields, 'title');
  return {
    fields: needsTitle ? {...fields, title: buildWorkoutTitle(fields)} : fields,
    editedKeys: Object.keys(edit) as EditKey[],
  };
}
