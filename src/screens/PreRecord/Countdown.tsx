import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import useAppState from 'react-native-appstate-hook';
import {CircularProgress} from 'react-native-circular-progress';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {FocusedStatusBar} from '../../components/FocusedStatusBar';
import {Column} from '../../components/Layout';
import {useAdapters} from '../../core/contexts';
import {DARK_COLORS} from '../../theme/colors';
import {DarkThemeContext} from '../../theme/useTheme';

const COUNTDOWN_S = 3;

export function Countdown({onFinish, onCancel}: {onFinish(): void; onCancel(): void}) {
  const {t} = useTranslation();
  const {clock, haptics} = useAdapters();
  const [remainingS, setRemainingS] = useState(COUNTDOWN_S);
  const finishCountdown = useEffectEvent(onFinish);
  // Timers stop while the screen is locked, so locking it starts the recording at once.
  useAppState({onBackground: onFinish});

  useEffect(
    () => clock.startInterval(() => setRemainingS(seconds => Math.max(0, seconds - 1)), 1000),
    [clock],
  );

  useEffect(() => {
    haptics.triggerPulse();
    if (remainingS === 0) {
      finishCountdown();
    }
  }, [haptics, remainingS]);

  return (
    <DarkThemeContext value>
      <Column aria-modal justify="center" gap={8} style={styles.overlay}>
        <FocusedStatusBar isOnDark />
        <CircularProgress
          size={220}
          width={12}
          rotation={0}
          lineCap="round"
          fill={(100 * remainingS) / COUNTDOWN_S}
          tintColor={DARK_COLORS.primary}
          backgroundColor={DARK_COLORS.surfaceMuted}
          style={styles.ring}>
          {() => (
            <AppText
              role="timer"
              aria-live="assertive"
              variant="heroMetric"
              allowFontScaling={false}>
              {Math.max(1, remainingS)}
            </AppText>
          )}
        </CircularProgress>
        <Button label={t('preRecord.startNow')} onPress={() => setRemainingS(0)} />
        <Button label={t('common.cancel')} variant="onDark" onPress={onCancel} />
      </Column>
    </DarkThemeContext>
  );
}

const styles = StyleSheet.create({
  overlay: {position: 'absolute', inset: 0, padding: 40, backgroundColor: DARK_COLORS.ink},
  ring: {alignSelf: 'center', marginBottom: 48},
});
