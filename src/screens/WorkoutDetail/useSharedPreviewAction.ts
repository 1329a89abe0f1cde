import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import type {MenuAction} from '../../components/ActionMenu';
import type {Workout} from '../../domain/workout';

/** Null for a private workout. */
export function useSharedPreviewAction({id, privacy}: Workout): MenuAction | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  if (privacy === 'private') {
    return null;
  }
  return {
    title: t('sharedPreview.title'),
    icon: 'eye-outline',
    onPress: () => navigation.navigate('SharedPreview', {workoutId: id}),
  };
}
