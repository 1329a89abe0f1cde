import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import type {MenuAction} from '../../components/ActionMenu';
import type {Workout} from '../../domain/workout';

export function useSaveAsRouteAction(workout: Workout): MenuAction | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  if (!workout.hasTrack || !workout.summaryPolyline) {
    return null;
  }
  return {
    title: t('routeForm.saveAsRoute'),
    icon: 'map-marker-path',
    onPress: () => navigation.navigate('SaveAsRoute', {workoutId: workout.id}),
  };
}
