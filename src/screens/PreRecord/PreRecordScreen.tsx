import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Button} from '../../components/Button';
import {buildDefaultRecordingOptions} from '../../core/preferences';
import {getActivityType, RUN_ACTIVITY_TYPE_ID} from '../../domain/activityCatalog';
import {canCoachSession, removeUnusableOptions} from '../../domain/recording/recording';
import {useIsShortWindow} from '../../hooks/useIsShortWindow';
import {usePreferences} from '../../hooks/usePreferences';
import {useRecording} from '../../hooks/useRecording';
import type {RootScreenProps} from '../../navigation/types';
import {FLOATING_SHADOW, SIZES} from '../../theme/sizes';
import {createThemedStyles} from '../../theme/useTheme';
import {formatInlineActivityName} from '../../utils/workoutTitle';
import {Countdown} from './Countdown';
import {LocationDeniedSheet} from './LocationDeniedSheet';
import {LocationWarnings} from './LocationWarnings';
import {OptionRows} from './OptionRows';
import {PreRecordMap} from './PreRecordMap';
import {SensorChips} from './SensorChips';
import {useRecordingStart} from './useRecordingStart';

export function PreRecordScreen({route, navigation}: RootScreenProps<'PreRecord'>) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isShortWindow = useIsShortWindow();
  const [preferences] = usePreferences();
  const hasRecording = useRecording(() => true);
  const needsRun = route.params?.planSession && !canCoachSession(preferences.lastActivityTypeId);
  const options = removeUnusableOptions({
    ...buildDefaultRecordingOptions(preferences),
    ...(needsRun && {activityTypeId: RUN_ACTIVITY_TYPE_ID}),
    ...route.params,
  });
  const {step, beginCountdown, startRecording, cancelStart} = useRecordingStart(options);
  const optionProps = {options, onChange: navigation.setParams};
  const {usesGps} = getActivityType(options.activityTypeId);

  // Also true when a recording was already running, or was started from the watch.
  useEffect(() => {
    if (hasRecording) {
      navigation.replace('Recording');
    }
  }, [navigation, hasRecording]);

  return (
    <View style={styles.screen}>
      <PreRecordMap {...optionProps} />
      <View style={[styles.panel, {paddingBottom: insets.bottom + 12}]}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.options}>
          {usesGps && <LocationWarnings />}
          <SensorChips {...optionProps} />
          <OptionRows {...optionProps} />
        </ScrollView>
        <View style={styles.footer}>
          <Button
            label={t('preRecord.start', {
              activity: formatInlineActivityName(options.activityTypeId),
            })}
            icon="play"
            onPress={beginCountdown}
            style={!isShortWindow && styles.tallButton}
          />
        </View>
      </View>
      <LocationDeniedSheet
        isVisible={step === 'locationDenied'}
        onClose={cancelStart}
        onManualEntry={() =>
          navigation.replace('ManualEntry', {activityTypeId: options.activityTypeId})
        }
      />
      {step === 'countdown' && <Countdown onFinish={startRecording} onCancel={cancelStart} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  panel: {
    ...FLOATING_SHADOW,
    maxHeight: '62%',
    marginTop: -SIZES.cardRadius,
    paddingTop: 8,
    borderTopLeftRadius: SIZES.cardRadius,
    borderTopRightRadius: SIZES.cardRadius,
    backgroundColor: colors.surface,
  },
  options: {gap: 12, paddingHorizontal: 20, paddingVertical: 12},
  footer: {paddingTop: 12, paddingHorizontal: 20, borderTopWidth: 1, borderTopColor: colors.border},
  tallButton: {minHeight: 64},
}));
