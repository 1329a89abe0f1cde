import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/Button';
import {getActivityIcon, Icon} from '../../components/Icon';
import {Row} from '../../components/Layout';
import {Tag} from '../../components/Tag';
import {getActivityType} from '../../domain/activityCatalog';
import {type GpsStatus, isActiveStatus} from '../../domain/recording/recording';
import {useIsNarrowWindow} from '../../hooks/useIsNarrowWindow';
import {useRecording} from '../../hooks/useRecording';
import {SIZES} from '../../theme/sizes';
import {LiveIndicator} from './LiveIndicator';

function GpsIndicator({status}: {status: Exclude<GpsStatus, 'unused'>}) {
  const {t} = useTranslation();
  const isNarrowWindow = useIsNarrowWindow();
  const label = t(`recording.gps.${status}`);
  const icon = status === 'lost' ? 'crosshairs-off' : 'crosshairs-gps';
  return status === 'ready' && isNarrowWindow ? (
    <View accessible role="img" aria-label={label}>
      <Icon name={icon} size={20} color="successText" />
    </View>
  ) : (
    <Tag label={label} icon={icon} tone={status === 'ready' ? 'success' : 'warning'} />
  );
}

/** Without `onLock` the screen is locked. */
export function RecordingTopBar({onLock}: {onLock?(): void}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isNarrowWindow = useIsNarrowWindow();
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
      {!sessionName && !isNarrowWindow && <Icon name={getActivityIcon(activityTypeId)} size={20} />}
      <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
        {sessionName ?? getActivityType(activityTypeId).name}
      </AppText>
      {gpsStatus !== 'unused' && <GpsIndicator status={gpsStatus} />}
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
