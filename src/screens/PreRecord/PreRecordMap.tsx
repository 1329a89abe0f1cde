import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {ActivityBadge} from '../../components/activity/ActivityBadge';
import {ActivityPicker} from '../../components/activity/ActivityPicker';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/Button';
import {FocusedStatusBar} from '../../components/FocusedStatusBar';
import {getActivityIcon, Icon} from '../../components/Icon';
import {Column, Row} from '../../components/Layout';
import {RouteMap} from '../../components/routes/RouteMap';
import {Touchable} from '../../components/Touchable';
import {useAdapters} from '../../core/contexts';
import {getActivityType} from '../../domain/activityCatalog';
import type {Coordinate} from '../../domain/geo';
import {hasUsablePosition} from '../../domain/track/trackPoint';
import {useIsShortWindow} from '../../hooks/useIsShortWindow';
import {useLocationFix} from '../../hooks/useLocationFix';
import {usePermission} from '../../queries/permissions';
import {FLOATING_SHADOW, SIZES} from '../../theme/sizes';
import {createThemedStyles, useTheme} from '../../theme/useTheme';
import type {RecordingOptionProps} from './optionProps';

/** Shows the whole route, or without one follows `position`. */
function StartMap({
  polyline,
  position,
}: {
  polyline: string | undefined;
  position: Coordinate | null;
}) {
  const insets = useSafeAreaInsets();
  const routes = useMemo(() => (polyline ? [{polyline}] : []), [polyline]);
  return (
    <RouteMap
      routes={routes}
      position={position}
      center={polyline ? null : position}
      padding={{top: insets.top + 72, right: 32, bottom: 48, left: 32}}
      isInteractive={polyline !== undefined}
    />
  );
}

/** Replaces the map when there is nothing to put on it. */
function ActivityBackdrop({activityTypeId, message}: {activityTypeId: number; message: string}) {
  const {Gradient} = useAdapters();
  const isShortWindow = useIsShortWindow();
  const {colors} = useTheme();
  const styles = useStyles();
  return (
    <Column
      align="center"
      justify="center"
      gap={8}
      style={[styles.backdrop, {paddingTop: useSafeAreaInsets().top + 56}]}>
      <Gradient
        colors={[colors.navy, colors.blue]}
        locations={[0, 1]}
        style={StyleSheet.absoluteFill}
      />
      {!isShortWindow && <ActivityBadge activityTypeId={activityTypeId} />}
      <AppText color="white" align="center">
        {message}
      </AppText>
    </Column>
  );
}

/** The upper part of Pre-record: the map, the activity and the GPS readiness. */
export function PreRecordMap({options, onChange}: RecordingOptionProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isDark} = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const {activityTypeId, route} = options;
  const {name, usesGps} = getActivityType(activityTypeId);
  const {fix, isUnavailable} = useLocationFix(usesGps);
  const isLocationOff = usePermission('location').status !== 'granted' || isUnavailable;
  const signalStatus = fix && hasUsablePosition(fix) ? 'ready' : 'searching';
  const gpsStatus = isLocationOff ? 'off' : signalStatus;
  const gpsColor = gpsStatus === 'ready' ? 'successText' : 'warningText';
  const hasMap = usesGps && Boolean(fix ?? route);

  return (
    <View style={styles.area}>
      <FocusedStatusBar isOnDark={isDark || !hasMap} />
      {hasMap ? (
        <StartMap polyline={route?.polyline} position={fix} />
      ) : (
        <ActivityBackdrop
          activityTypeId={activityTypeId}
          message={t(`preRecord.backdrop.${usesGps ? gpsStatus : 'indoor'}`)}
        />
      )}
      <Row gap={8} justify="space-between" style={[styles.controls, {top: insets.top + 12}]}>
        <IconButton
          icon="close"
          label={t('common.close')}
          variant="floating"
          onPress={navigation.goBack}
        />
        <Touchable
          aria-label={t('preRecord.changeActivity', {activity: name})}
          onPress={() => setIsPickerOpen(true)}
          style={[styles.pill, styles.shrinking]}>
          <Icon name={getActivityIcon(activityTypeId)} size={20} />
          <AppText variant="bodyStrong" numberOfLines={1} style={styles.shrinking}>
            {name}
          </AppText>
          <Icon name="chevron-down" size={20} />
        </Touchable>
        {usesGps ? (
          <View role="status" style={styles.pill}>
            <Icon
              name={gpsStatus === 'off' ? 'crosshairs-off' : 'crosshairs-gps'}
              size={16}
              color={gpsColor}
            />
            <AppText variant="captionStrong" color={gpsColor}>
              {t(`preRecord.gps.${gpsStatus}`)}
            </AppText>
          </View>
        ) : (
          <View style={styles.spacer} />
        )}
      </Row>
      <ActivityPicker
        isVisible={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={id => onChange({activityTypeId: id})}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  area: {flex: 1},
  backdrop: {flex: 1, paddingHorizontal: 24, paddingBottom: SIZES.cardRadius},
  controls: {position: 'absolute', left: 16, right: 16},
  pill: {
    ...FLOATING_SHADOW,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: SIZES.minTouchTarget,
    paddingHorizontal: 12,
    borderRadius: SIZES.pillRadius,
    backgroundColor: colors.surface,
  },
  spacer: {width: SIZES.minTouchTarget},
  shrinking: {flexShrink: 1},
}));
