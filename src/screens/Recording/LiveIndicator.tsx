import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Icon} from '../../components/Icon';
import {Tag} from '../../components/Tag';
import {Touchable} from '../../components/Touchable';
import {usePremium} from '../../hooks/usePremium';
import {useRecording} from '../../hooks/useRecording';
import {SIZES} from '../../theme/sizes';
import {LiveTrackingSheet} from './LiveTrackingSheet';
import {LIVE_STATUS_STYLES, useLiveStatus} from './useLiveStatus';

/** A premium user who started without live tracking can turn it on here. */
export function LiveIndicator() {
  const {t} = useTranslation();
  const {isPremium} = usePremium();
  const status = useLiveStatus();
  const usesGps = useRecording(snapshot => snapshot.gpsStatus !== 'unused');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (status === 'off' && !(isPremium && usesGps)) {
    return null;
  }
  const label = t(`liveTracking.status.${status}`);
  return (
    <>
      <Touchable
        aria-label={t('liveTracking.indicatorLabel', {status: label})}
        onPress={() => setIsSheetOpen(true)}
        style={styles.target}>
        {status === 'off' ? (
          <Icon name={LIVE_STATUS_STYLES.off.icon} color="textMuted" />
        ) : (
          <Tag label={label} {...LIVE_STATUS_STYLES[status]} />
        )}
      </Touchable>
      <LiveTrackingSheet isVisible={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: SIZES.minTouchTarget,
    minHeight: SIZES.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
