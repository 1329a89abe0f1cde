import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {Workout} from '../../domain/workout';
import {Tag} from '../Tag';

export function SyncStatusTag({syncStatus}: Pick<Workout, 'syncStatus'>) {
  const {t} = useTranslation();
  if (syncStatus === 'synced') {
    return null;
  }
  const icon = syncStatus === 'pending' ? 'cloud-upload-outline' : 'alert-circle-outline';
  return (
    <Tag
      label={t(`workout.syncStatus.${syncStatus}`)}
      icon={icon}
      tone="warning"
      style={styles.tag}
    />
  );
}

const styles = StyleSheet.create({
  tag: {alignSelf: 'flex-start', marginTop: 2},
});
