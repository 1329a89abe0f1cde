import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, IconButton} from '../../components/Button';
import {Card} from '../../components/Card';
import {FormError} from '../../components/form/FormError';
import {TextField} from '../../components/form/TextField';
import {Screen} from '../../components/Screen';
import {WorkoutDetailsFields} from '../../components/workout/WorkoutDetailsFields';
import {WorkoutStats} from '../../components/workout/WorkoutStats';
import {useServices} from '../../core/contexts';
import {hasDistance} from '../../domain/activityCatalog';
import {isActiveStatus, type RecordingSnapshot} from '../../domain/recording/recording';
import {calculateWorkoutCalories} from '../../domain/workout';
import {useAthlete} from '../../hooks/useAthlete';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useDiscardRecording} from '../../hooks/useDiscardRecording';
import {useRecording} from '../../hooks/useRecording';
import type {RootScreenProps} from '../../navigation/types';
import {useSaveWorkoutForm} from './useSaveWorkoutForm';

type ScreenProps = RootScreenProps<'SaveWorkout'>;

function SaveWorkoutForm({
  snapshot,
  navigation,
}: {snapshot: RecordingSnapshot} & Pick<ScreenProps, 'navigation'>) {
  const {t} = useTranslation();
  const {recorder} = useServices();
  const athlete = useAthlete();
  const status = useRecording(current => current.status);
  const discardRecording = useDiscardRecording();
  const form = useSaveWorkoutForm(snapshot, () => {
    navigation.popTo('Tabs');
    navigation.navigate('WorkoutDetail', {workoutId: snapshot.workoutId});
  });
  const {activityTypeId} = snapshot.options;
  const summary = {...snapshot, activityTypeId, distanceM: snapshot.distanceM || null};
  useDiscardGuard(form.dirty && !form.isSubmitting && status === 'finished');

  useEffect(() => {
    if (isActiveStatus(status)) {
      navigation.replace('Recording');
    } else if (status === null && !form.isSubmitting) {
      navigation.popTo('Tabs');
    }
  }, [navigation, status, form.isSubmitting]);

  return (
    <Screen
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
      footer={
        <>
          <FormError message={form.formError} />
          <Button
            label={t('saveWorkout.title')}
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }>
      <Card
        title={t('saveWorkout.summaryTitle')}
        action={
          snapshot.canResume
            ? {label: t('recording.resume'), onPress: () => recorder.resumeRecording()}
            : undefined
        }>
        <WorkoutStats
          workout={{...summary, calories: calculateWorkoutCalories(summary, athlete)}}
        />
        {snapshot.gpsStatus === 'unused' && hasDistance(activityTypeId) && (
          <TextField
            {...form.bindTextField('distance')}
            label={t('metrics.distance')}
            hint={t('saveWorkout.distanceHint')}
            unit={t(`units.distance.${athlete.units}`)}
            inputMode="decimal"
          />
        )}
      </Card>
      <WorkoutDetailsFields
        form={form}
        activityTypeId={activityTypeId}
        hasMap={snapshot.polylines.length > 0}
      />
    </Screen>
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
