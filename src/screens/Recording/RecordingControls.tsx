import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/Button';
import {useConfirmation} from '../../components/ConfirmDialog';
import {Icon} from '../../components/Icon';
import {Row} from '../../components/Layout';
import {Touchable} from '../../components/Touchable';
import {useServices} from '../../core/contexts';
import {useRecording} from '../../hooks/useRecording';
import {DARK_COLORS} from '../../theme/colors';
import {SIZES} from '../../theme/sizes';

const UNLOCK_PRESS_MS = 1000;
const MAIN_BUTTON_SIZE = 92;
const SIDE_BUTTON_SIZE = 60;

function UnlockButton({onUnlock}: {onUnlock(): void}) {
  const {t} = useTranslation();
  return (
    <Touchable
      delayLongPress={UNLOCK_PRESS_MS}
      onLongPress={onUnlock}
      accessibilityActions={[{name: 'activate'}]}
      onAccessibilityAction={onUnlock}
      style={styles.unlockButton}>
      <Icon name="lock" size={28} />
      <AppText variant="title">{t('recording.holdToUnlock')}</AppText>
    </Touchable>
  );
}

export function RecordingControls({
  isLocked,
  onLockChange,
}: {
  isLocked: boolean;
  onLockChange(isLocked: boolean): void;
}) {
  const {t} = useTranslation();
  const {recorder} = useServices();
  const requestConfirmation = useConfirmation();
  const isPaused = useRecording(snapshot => snapshot.status === 'paused');

  async function confirmFinish(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('recording.finishTitle'),
      message: t('recording.finishMessage'),
      confirmLabel: t('recording.finish'),
      cancelLabel: t('recording.keepGoing'),
    });
    if (isConfirmed) {
      await recorder.finishRecording();
    }
  }

  if (isLocked) {
    return <UnlockButton onUnlock={() => onLockChange(false)} />;
  }
  return (
    <Row justify="space-evenly">
      <IconButton
        icon="lock-outline"
        label={t('recording.lock')}
        variant="muted"
        size={SIDE_BUTTON_SIZE}
        onPress={() => onLockChange(true)}
      />
      <IconButton
        icon={isPaused ? 'play' : 'pause'}
        label={t(isPaused ? 'recording.resume' : 'recording.pause')}
        variant="primary"
        size={MAIN_BUTTON_SIZE}
        onPress={() => (isPaused ? recorder.resumeRecording() : recorder.pauseRecording())}
        style={isPaused && styles.resumeButton}
      />
      <IconButton
        icon="flag-checkered"
        label={t('recording.finish')}
        variant="muted"
        size={SIDE_BUTTON_SIZE}
        onPress={confirmFinish}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  unlockButton: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    height: MAIN_BUTTON_SIZE,
    borderRadius: SIZES.pillRadius,
    backgroundColor: DARK_COLORS.surfaceMuted,
  },
  resumeButton: {backgroundColor: DARK_COLORS.success},
});
