import {useIsFocused, usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {ActivityBadge} from '../../components/activity/ActivityBadge';
import {FocusedStatusBar} from '../../components/FocusedStatusBar';
import {useAdapters} from '../../core/contexts';
import {isActiveStatus} from '../../domain/recording/recording';
import {findLapStep} from '../../domain/steps/stepProgress';
import {useIsShortWindow} from '../../hooks/useIsShortWindow';
import {usePreferences} from '../../hooks/usePreferences';
import {useRecording} from '../../hooks/useRecording';
import type {RootScreenProps} from '../../navigation/types';
import {BRAND_COLORS} from '../../theme/colors';
import {SIZES} from '../../theme/sizes';
import {DarkThemeContext} from '../../theme/useTheme';
import {GoalProgress} from './GoalProgress';
import {LapProgress} from './LapProgress';
import {PrimaryMetric, SecondaryMetrics} from './LiveMetrics';
import {RecordingControls} from './RecordingControls';
import {RecordingMap, StepRouteGuidance} from './RecordingMap';
import {RecordingStatusBanner} from './RecordingStatusBanner';
import {RecordingTopBar} from './RecordingTopBar';
import {RecoveryControls} from './RecoveryControls';
import {StepProgress} from './StepProgress';
import {StepView} from './StepView';

function useKeepAwake(): void {
  const {display} = useAdapters();
  const [{isKeepAwakeEnabled}] = usePreferences();
  useEffect(() => {
    display.setKeepAwake(isKeepAwakeEnabled);
    return () => display.setKeepAwake(false);
  }, [display, isKeepAwakeEnabled]);
}

export function RecordingScreen({navigation}: RootScreenProps<'Recording'>) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const status = useRecording(snapshot => snapshot.status);
  const usesGps = useRecording(snapshot => snapshot.gpsStatus !== 'unused');
  const activityTypeId = useRecording(snapshot => snapshot.options.activityTypeId);
  const isInStep = useRecording(snapshot => findLapStep(snapshot.options.planSession) !== null);
  const hasSession = useRecording(({options}) => options.planSession !== null);
  const hasRoute = useRecording(({options}) => Boolean(options.wayBack ?? options.route));
  const isShortWindow = useIsShortWindow();
  const canFitMap = !isShortWindow || status !== 'interrupted';
  const [isLocked, setIsLocked] = useState(false);
  useKeepAwake();
  // The touch lock also disables Android's back button.
  usePreventRemove(isLocked && isActiveStatus(status), () => {});

  // The watch and the 48-hour limit also end a recording, so navigation follows the status.
  useEffect(() => {
    if (isFocused && status === 'finished') {
      navigation.replace('SaveWorkout');
    } else if (isFocused && status === null) {
      navigation.popTo('Tabs');
    }
  }, [navigation, isFocused, status]);

  return (
    <DarkThemeContext value>
      <View style={[styles.screen, {paddingTop: insets.top, paddingBottom: insets.bottom + 12}]}>
        <FocusedStatusBar isOnDark />
        <View style={[styles.body, isLocked && styles.locked]}>
          <RecordingTopBar onLock={isLocked ? undefined : () => setIsLocked(true)} />
          <RecordingStatusBanner />
          <ScrollView
            showsVerticalScrollIndicator={false}
            contentContainerStyle={[
              styles.content,
              isShortWindow && styles.shortContent,
              isInStep && styles.stepContent,
              !usesGps && styles.indoorContent,
            ]}>
            {!usesGps && !isShortWindow && !isInStep && activityTypeId !== null && (
              <ActivityBadge activityTypeId={activityTypeId} />
            )}
            {usesGps &&
              canFitMap &&
              hasRoute &&
              (isInStep ? <StepRouteGuidance /> : <RecordingMap />)}
            {isInStep ? (
              <StepView isCompact={Boolean(hasRoute)} />
            ) : (
              <>
                <PrimaryMetric isCompact={Boolean(hasRoute || hasSession)} />
                <StepProgress />
                <LapProgress />
                <GoalProgress />
                <SecondaryMetrics />
              </>
            )}
            {usesGps && canFitMap && !isInStep && !hasRoute && <RecordingMap />}
          </ScrollView>
        </View>
        {status === 'interrupted' ? (
          <RecoveryControls />
        ) : (
          <RecordingControls isLocked={isLocked} onUnlock={() => setIsLocked(false)} />
        )}
      </View>
    </DarkThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    gap: 12,
    paddingHorizontal: SIZES.cardMargin,
    backgroundColor: BRAND_COLORS.ink,
  },
  body: {flex: 1},
  locked: {pointerEvents: 'none'},
  content: {flexGrow: 1, justifyContent: 'center', gap: 12},
  shortContent: {gap: 8},
  stepContent: {justifyContent: 'space-evenly'},
  indoorContent: {gap: 24},
});
