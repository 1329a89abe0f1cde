import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {Column, Row} from '../../components/Layout';
import {Touchable} from '../../components/Touchable';
import {useServices} from '../../core/contexts';
import {useIsShortWindow} from '../../hooks/useIsShortWindow';
import {useRecording} from '../../hooks/useRecording';
import {useRecordingConfirmation} from '../../hooks/useRecordingConfirmation';
import {DARK_COLORS} from '../../theme/colors';
import {SIZES} from '../../theme/sizes';

const UNLOCK_PRESS_MS = 1000;
const BUTTON_SIZES = {main: 92, side: 60};
const SHORT_WINDOW_BUTTON_SIZES = {main: 68, side: 52};

function UnlockButton({height, onUnlock}: {height: number; onUnlock(): void}) {
  const {t} = useTranslation();
  return (
    <Touchable
      delayLongPress={UNLOCK_PRESS_MS}
      onLongPress={onUnlock}
      accessibilityActions={[{name: 'activate'}]}
      onAccessibilityAction={onUnlock}
      style={[styles.unlockButton, {height}]}>
      <Icon name="lock" size={28} />
      <AppText variant="title">{t('recording.holdToUnlock')}</AppText>
    </Touchable>
  );
}

function SideButton(props: ComponentProps<typeof IconButton>) {
  return (
    <Column align="center">
      <IconButton {...props} variant="muted" />
      <AppText aria-hidden variant="caption" color="textMuted" maxFontSizeMultiplier={1.2}>
        {props.label}
      </AppText>
    </Column>
  );
}

export function RecordingControls({isLocked, onUnlock}: {isLocked: boolean; onUnlock(): void}) {
  const {t} = useTranslation();
  const {recorder, stepCoach} = useServices();
  const requestConfirmation = useRecordingConfirmation();
  const sizes = useIsShortWindow() ? SHORT_WINDOW_BUTTON_SIZES : BUTTON_SIZES;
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
    return <UnlockButton height={sizes.main} onUnlock={onUnlock} />;
  }
  return (
    <Row justify="space-evenly">
      <SideButton
        icon="timer-refresh-outline"
        label={t('laps.lap')}
        size={sizes.side}
        onPress={() => stepCoach.markLap()}
      />
      <IconButton
        icon={isPaused ? 'play' : 'pause'}
        label={t(isPaused ? 'recording.resume' : 'recording.pause')}
        variant="primary"
        size={sizes.main}
        onPress={() => (isPaused ? recorder.resumeRecording() : recorder.pauseRecording())}
        style={isPaused && styles.resumeButton}
      />
      <SideButton
        icon="flag-checkered"
        label={t('recording.finish')}
        size={sizes.side}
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
    borderRadius: SIZES.pillRadius,
    backgroundColor: DARK_COLORS.surfaceMuted,
  },
  resumeButton: {backgroundColor: DARK_COLORS.success},
});
