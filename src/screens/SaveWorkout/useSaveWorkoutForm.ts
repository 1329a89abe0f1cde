import {omit} from 'lodash';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {
  workoutDetailsSchema,
  type WorkoutDetailsValues,
} from '../../components/workout/workoutDetailsForm';
import {useServices} from '../../core/contexts';
import {isShortRecording, type RecordingSnapshot} from '../../domain/recording/recording';
import {useAthlete} from '../../hooks/useAthlete';
import {type Form, useForm} from '../../hooks/useForm';
import {usePreferences} from '../../hooks/usePreferences';
import {useRecordingConfirmation} from '../../hooks/useRecordingConfirmation';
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
  const requestConfirmation = useRecordingConfirmation();

  const measuredDistance =
    snapshot.gpsStatus === 'unused' ? formatDistanceInput(snapshot.distanceM, unit) : '';

  function confirmShortWorkout(): Promise<boolean> {
    return requestConfirmation({
      title: t('saveWorkout.shortTitle'),
      message: t('saveWorkout.shortMessage'),
      confirmLabel: t('saveWorkout.saveAnyway'),
    });
  }

  const form = useForm<SaveWorkoutValues>({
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
      ...snapshot.options.saveDraft,
    },
    validationSchema: workoutDetailsSchema.shape({distance: buildDistanceSchema(unit)}),
    onSubmit: async ({distance, ...details}) => {
      if (isShortRecording(snapshot) && !(await confirmShortWorkout())) {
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

  // Stored with the recording, so that the entries survive a kill, Resume and leaving the screen.
  const {values, initialValues} = form;
  useEffect(() => {
    if (values !== initialValues) {
      const saveDraft = values.distance === measuredDistance ? omit(values, 'distance') : values;
      recorder.updateOptions({saveDraft}).catch(() => {
        // The storage is full. The form keeps the entries, and Save reports the failure.
      });
    }
  }, [recorder, values, initialValues, measuredDistance]);

  return form;
}
