import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '../../components/Button';
import {FormScreen} from '../../components/form/FormScreen';
import {WorkoutDetailsFields} from '../../components/workout/WorkoutDetailsFields';
import {useServices} from '../../core/contexts';
import {isActiveStatus, type RecordingSnapshot} from '../../domain/recording/recording';
import {useDiscardRecording} from '../../hooks/useDiscardRecording';
import {useRecording} from '../../hooks/useRecording';
import type {RootScreenProps} from '../../navigation/types';
import {RecordingSummaryCard} from './RecordingSummaryCard';
import {useSaveWorkoutForm} from './useSaveWorkoutForm';

type ScreenProps = RootScreenProps<'SaveWorkout'>;

function SaveWorkoutForm({
  snapshot,
  navigation,
}: {snapshot: RecordingSnapshot} & Pick<ScreenProps, 'navigation'>) {
  const {t} = useTranslation();
  const status = useRecording(current => current.status);
  const discardRecording = useDiscardRecording();
  const form = useSaveWorkoutForm(snapshot, () => {
    navigation.popTo('Tabs');
    navigation.navigate('WorkoutDetail', {workoutId: snapshot.workoutId});
  });

  useEffect(() => {
    if (isActiveStatus(status)) {
      navigation.replace('Recording');
    } else if (status === null && !form.isSubmitting) {
      navigation.popTo('Tabs');
    }
  }, [navigation, status, form.isSubmitting]);

  return (
    <FormScreen
      kind="plain"
      title={t('saveWorkout.title')}
      actions={
        <IconButton
          icon="trash-can-outline"
          label={t('saveWorkout.discard')}
          variant="onDark"
          onPress={discardRecording}
        />
      }
      form={form}
      submitLabel={t('saveWorkout.title')}>
      <RecordingSummaryCard snapshot={snapshot} form={form} />
      <WorkoutDetailsFields
        form={form}
        activityTypeId={snapshot.options.activityTypeId}
        map={{workoutId: snapshot.workoutId, segments: snapshot.polylines}}
      />
    </FormScreen>
  );
}

export function SaveWorkoutScreen({navigation}: ScreenProps) {
  const {recorder} = useServices();
  // Read once, so that the content stays in place while the screen closes after the save.
  const [snapshot] = useState(recorder.store.getState);

  // The watch can save a recording before this screen has mounted.
  useEffect(() => {
    if (!snapshot) {
      navigation.popTo('Tabs');
    }
  }, [navigation, snapshot]);

  return snapshot && <SaveWorkoutForm snapshot={snapshot} navigation={navigation} />;
}
