import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Button} from '../Button';
import {EmptyState} from '../EmptyState';

export function NoWorkoutsState() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration="workouts"
      title={t('home.emptyTitle')}
      message={t('home.emptyMessage')}>
      <Button
        label={t('common.start')}
        icon="play"
        onPress={() => navigation.navigate('PreRecord')}
      />
      <Button
        label={t('home.logWorkout')}
        variant="secondary"
        onPress={() => navigation.navigate('ManualEntry')}
      />
    </EmptyState>
  );
}
