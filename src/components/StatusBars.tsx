import {useNavigation, useRoute} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useIsOnline} from '../hooks/useIsOnline';
import {useRecording} from '../hooks/useRecording';
import {SIZES} from '../theme/sizes';
import {createThemedStyles} from '../theme/useTheme';
import {formatDuration} from '../utils/format';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Column, Row} from './Layout';
import {Touchable} from './Touchable';

function RecordingBar() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const status = useRecording(snapshot => (snapshot.isAutoPaused ? 'paused' : snapshot.status));
  const timerS = useRecording(snapshot => Math.floor(snapshot.timerS));
  return (
    <Touchable
      aria-label={t('recording.returnToRecording')}
      onPress={() => navigation.navigate(status === 'finished' ? 'SaveWorkout' : 'Recording')}
      style={[styles.bar, status === 'recording' ? styles.recordingBar : styles.pausedBar]}>
      <Icon
        name={status === 'recording' ? 'record-circle-outline' : 'pause-circle-outline'}
        color="ink"
      />
      <AppText variant="bodyStrong" color="ink" style={styles.text}>
        {t(`recording.status.${status ?? 'finished'}`)}
      </AppText>
      <AppText variant="bodyStrong" color="ink">
        {formatDuration(timerS ?? 0)}
      </AppText>
      <Icon name="chevron-right" color="ink" />
    </Touchable>
  );
}

interface StatusBarsProps {
  bottomInset: number;
  /** For cards that scroll: they pass under the first bar instead of being cut above it. */
  isOverlapping?: boolean;
}

/** The offline bar, and the bar that returns to a recording. */
export function StatusBars({bottomInset, isOverlapping}: StatusBarsProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const isSaveScreen = useRoute().name === 'SaveWorkout';
  const hasRecordingBar = useRecording(() => !isSaveScreen) ?? false;
  if (isOnline && !hasRecordingBar) {
    return null;
  }
  return (
    <Column
      gap={8}
      style={[styles.bars, isOverlapping && styles.overlapping, {paddingBottom: bottomInset + 8}]}>
      {!isOnline && (
        <Row role="status" style={styles.bar}>
          <Icon name="cloud-off-outline" size={18} color="surface" />
          <AppText variant="captionStrong" color="surface" style={styles.text}>
            {t('common.offline')}
          </AppText>
        </Row>
      )}
      {hasRecordingBar && <RecordingBar />}
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  bars: {paddingTop: 8, paddingHorizontal: SIZES.cardMargin},
  overlapping: {marginTop: -SIZES.minTouchTarget / 2, paddingTop: 0},
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: SIZES.minTouchTarget,
    paddingVertical: 6,
    paddingHorizontal: 16,
    borderRadius: SIZES.pillRadius,
    backgroundColor: colors.text,
  },
  recordingBar: {backgroundColor: colors.success},
  pausedBar: {backgroundColor: colors.amber},
  text: {flex: 1},
}));
