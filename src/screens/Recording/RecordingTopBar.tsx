import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/Button';
import {getActivityIcon, Icon} from '../../components/Icon';
import {Row} from '../../components/Layout';
import {Tag} from '../../components/Tag';
import {getActivityType} from '../../domain/activityCatalog';
import {isActiveStatus} from '../../domain/recording/recording';
import {useRecording} from '../../hooks/useRecording';
import {SIZES} from '../../theme/sizes';
import {LiveIndicator} from './LiveIndicator';

/** Without `onLock` the screen is locked. */
export function RecordingTopBar({onLock}: {onLock?(): void}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const activityTypeId = useRecording(snapshot => snapshot.options.activityTypeId);
  const sessionName = useRecording(snapshot => snapshot.options.planSession?.name);
  const isActive = useRecording(snapshot => isActiveStatus(snapshot.status));
  const gpsStatus = useRecording(snapshot =>
    isActiveStatus(snapshot.status) ? snapshot.gpsStatus : 'unused',
  );
  if (activityTypeId === null || gpsStatus === null) {
    return null;
  }
  return (
    <Row gap={8} style={styles.bar}>
      <IconButton
        icon="chevron-down"
        label={t('recording.minimize')}
        onPress={() => navigation.navigate('Tabs', undefined, {pop: true})}
        style={styles.edgeButton}
      />
      <Icon name={getActivityIcon(activityTypeId)} size={20} />
      <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
        {sessionName ?? getActivityType(activityTypeId).name}
      </AppText>
      {gpsStatus !== 'unused' && (
        <Tag
          label={t(`recording.gps.${gpsStatus}`)}
          icon={gpsStatus === 'lost' ? 'crosshairs-off' : 'crosshairs-gps'}
          tone={gpsStatus === 'ready' ? 'success' : 'warning'}
        />
      )}
      <LiveIndicator />
      {isActive && onLock && (
        <IconButton
          icon="lock-outline"
          label={t('recording.lock')}
          onPress={onLock}
          style={styles.edgeButton}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {minHeight: SIZES.minTouchTarget, paddingRight: 8},
  edgeButton: {marginHorizontal: -6},
  name: {flex: 1},
});
