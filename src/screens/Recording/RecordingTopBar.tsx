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

export function RecordingTopBar() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const activityTypeId = useRecording(snapshot => snapshot.options.activityTypeId);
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
        style={styles.minimize}
      />
      <Icon name={getActivityIcon(activityTypeId)} size={20} />
      <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
        {getActivityType(activityTypeId).name}
      </AppText>
      {gpsStatus !== 'unused' && (
        <Tag
          label={t(`recording.gps.${gpsStatus}`)}
          icon={gpsStatus === 'lost' ? 'crosshairs-off' : 'crosshairs-gps'}
          tone={gpsStatus === 'ready' ? 'success' : 'warning'}
        />
      )}
      <LiveIndicator />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {minHeight: SIZES.minTouchTarget, paddingRight: 8},
  minimize: {marginHorizontal: -6},
  name: {flex: 1},
});
