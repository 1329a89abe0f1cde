import {useTranslation} from 'react-i18next';

import {
  workoutDetailsSchema,
  type WorkoutDetailsValues,
} from '../../components/workout/workoutDetailsForm';
import {useServices} from '../../core/contexts';
import type {RecordingSnapshot} from '../../domain/recording/recording';
import {MIN_WORKOUT_DURATION_S} from '../../domain/workout';
import {useAthlete} from '../../hooks/useAthlete';
import {useConfirmation} from '../../hooks/useConfirmation';
import {type Form, useForm} from '../../hooks/useForm';
import {usePreferences} from '../../hooks/usePreferences';
import {
  buildDistanceSchema,
  formatDistanceInput,
  parseDistanceInput,
} from '../../utils/distanceInput';
import {getDistanceUnit} from '../../utils/format';
import {buildDefaultTitle} from '../../utils/workoutTitle';

export type SaveWorkoutValues = WorkoutDetailsValues & {distance: string};

export function useSaveWorkoutForm(
  snapshot: RecordingSnapshot,
  onSaved: () => void,
): Form<SaveWorkoutValues> {
  const {t} = useTranslation();
  const {recorder} = useServices();
  const unit = getDistanceUnit(snapshot.options.activityTypeId, useAthlete().units);
  const [{lastPrivacy}, updatePreferences] = usePreferences();
  const requestConfirmation = useConfirmation();

  const measuredDistance =
    snapshot.gpsStatus === 'unused' ? formatDistanceInput(snapshot.distanceM, unit) : '';

  function confirmShortWorkout(): Promise<boolean> {
    return requestConfirmation({
      title: t('saveWorkout.shortTitle'),
      message: t('saveWorkout.shortMessage'),
      confirmLabel: t('saveWorkout.saveAnyway'),
    });
  }

  return useForm<SaveWorkoutValues>({
    initialValues: {
      title: buildDefaultTitle(snapshot.options.activityTypeId, new Date(snapshot.startAt)),
      isTitleEntered: false,
      notes: '',
      effort: null,
      privacy: lastPrivacy,
      isMapHidden: false,
      isMapWhole: false,
      shoeId: snapshot.options.shoeId,
      distance: measuredDistance,
    },
    validationSchema: workoutDetailsSchema.shape({distance: buildDistanceSchema(unit)}),
    onSubmit: async ({distance, ...details}) => {
      if (snapshot.durationS < MIN_WORKOUT_DURATION_S && !(await confirmShortWorkout())) {
        return;
      }
      const isDistanceEntered = distance !== measuredDistance;
      await recorder.saveRecording({
        ...details,
        title: details.title.trim(),
        ...(isDistanceEntered && {distanceM: parseDistanceInput(distance, unit)}),
      });
      updatePreferences({lastPrivacy: details.privacy});
      onSaved();
    },
  });
}
