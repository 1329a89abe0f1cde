import {useTranslation} from 'react-i18next';

import type {MenuAction} from '../../components/ActionMenu';
import {useServices} from '../../core/contexts';
import {showErrorMessage, showErrorToast, showSuccessMessage} from '../../core/toast';
import type {Workout} from '../../domain/workout';
import {usePermission} from '../../queries/permissions';

export function useHealthExportAction(workout: Workout): MenuAction | null {
  const {t} = useTranslation();
  const {adapters, connections} = useServices();
  const {status} = usePermission('health');
  const store = adapters.healthStore.name;
  // Only a health-store import sets deviceId, and a merge passes it on.
  const isInHealthStore = workout.deviceId !== null;

  async function exportWorkout(): Promise<void> {
    const result = await connections.exportWorkout(workout);
    if (result === 'refused') {
      showErrorMessage(t('connections.export.denied', {store}));
    } else {
      showSuccessMessage(t(`connections.export.${result}`, {store}));
    }
  }

  if (status === 'unavailable' || isInHealthStore) {
    return null;
  }
  return {
    title: t('connections.export.action', {store}),
    icon: 'heart-outline',
    onPress: () => exportWorkout().catch(showErrorToast),
  };
}
