import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {ActionMenu, type MenuAction} from '../../components/ActionMenu';
import {IconButton} from '../../components/Button';
import {useAdapters, useServices} from '../../core/contexts';
import {showErrorToast} from '../../core/toast';
import {isTrimmable} from '../../domain/trim';
import type {Workout} from '../../domain/workout';
import {useAthlete} from '../../hooks/useAthlete';
import {useConfirmation} from '../../hooks/useConfirmation';
import {useGpxExportAction} from '../../hooks/useGpxExportAction';
import {buildShareText} from './shareText';
import {useHealthExportAction} from './useHealthExportAction';
import {useSaveAsRouteAction} from './useSaveAsRouteAction';
import {useSharedPreviewAction} from './useSharedPreviewAction';

interface WorkoutActionsProps {
  workout: Workout;
  variant: 'floating' | 'onDark';
}

function useDeleteAction(workout: Workout): MenuAction {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {workouts} = useServices();
  const requestConfirmation = useConfirmation();

  async function deleteWorkout(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('workoutDetail.deleteTitle'),
      message: t('workoutDetail.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await workouts.deleteWorkout(workout.id).then(navigation.goBack, showErrorToast);
    }
  }

  return {
    title: t('workoutDetail.delete'),
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: deleteWorkout,
  };
}

export function WorkoutActions({workout, variant}: WorkoutActionsProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {sharing} = useAdapters();
  const {units} = useAthlete();
  const params = {workoutId: workout.id};
  const editAction: MenuAction = {
    title: t('workoutDetail.edit'),
    icon: 'pencil-outline',
    onPress: () => navigation.navigate('EditWorkout', params),
  };
  const trimAction: MenuAction = {
    title: t('trim.title'),
    icon: 'content-cut',
    onPress: () => navigation.navigate('TrimWorkout', params),
  };
  const actions = [
    editAction,
    workout.hasTrack && isTrimmable(workout) && trimAction,
    useSaveAsRouteAction(workout),
    useSharedPreviewAction(workout),
    useGpxExportAction(workout),
    useHealthExportAction(workout),
    useDeleteAction(workout),
  ];
  return (
    <>
      <IconButton
        icon="share-variant-outline"
        label={t('common.share')}
        variant={variant}
        onPress={() => sharing.shareText(buildShareText(workout, units)).catch(showErrorToast)}
      />
      <ActionMenu title={workout.title} variant={variant} actions={actions} />
    </>
  );
}
