import type {ComponentProps, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';

import {AppText} from '../../components/AppText';
import {Column, Row} from '../../components/Layout';
import {TickingNumber} from '../../components/TickingNumber';
import {getActivityCategory, isSwim, usesPace} from '../../domain/activityCatalog';
import {measuresDistance, type RecordingSnapshot} from '../../domain/recording/recording';
import {calculateAverageSpeedMps} from '../../domain/workout';
import {useAthlete} from '../../hooks/useAthlete';
import {useIsShortWindow} from '../../hooks/useIsShortWindow';
import {useRecording} from '../../hooks/useRecording';
import {TEXT_STYLES} from '../../theme/typography';
import {
  formatDuration,
  formatElevation,
  formatNumber,
  formatPaceOrSpeed,
  formatStride,
  formatWorkoutDistance,
} from '../../utils/format';
import {CurrentZoneLabel} from './CurrentZoneLabel';

const COLUMN_COUNT = 3;
export const SCREEN_GUTTER = 64;
const SHORT_WINDOW_FONT_SIZE = 28;
const PRIMARY_FONT_SIZES = {
  tallWindow: {full: TEXT_STYLES.heroMetric.fontSize, compact: 76},
  shortWindow: {full: 68, compact: 48},
};

/** `isCompact` leaves room for a route or a session's card. */
export function usePrimaryFontSize(isCompact: boolean): number {
  const fontSizes = PRIMARY_FONT_SIZES[useIsShortWindow() ? 'shortWindow' : 'tallWindow'];
  return isCompact ? fontSizes.compact : fontSizes.full;
}

interface LiveMetricProps extends ComponentProps<typeof TickingNumber> {
  label: string;
  children?: ReactNode;
}

export function LiveMetric({label, children, ...numberProps}: LiveMetricProps) {
  const {width} = useWindowDimensions();
  const isShortWindow = useIsShortWindow();
  const isPrimary = numberProps.variant === 'heroMetric';
  return (
    <Column
      accessible
      role="group"
      aria-label={`${label}: ${numberProps.value}`}
      flex={1}
      align="center">
      <TickingNumber
        maxWidth={(width - SCREEN_GUTTER) / COLUMN_COUNT}
        maxFontSize={isShortWindow ? SHORT_WINDOW_FONT_SIZE : undefined}
        {...numberProps}
      />
      <AppText
        variant={isPrimary ? 'body' : 'caption'}
        color="textMuted"
        align="center"
        style={isPrimary ? styles.primaryLabel : styles.label}>
        {children}
        {label}
      </AppText>
    </Column>
  );
}

/** The distance, or the time of an activity without one. */
export function PrimaryMetric({isCompact}: {isCompact: boolean}) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const {width} = useWindowDimensions();
  const fontSize = usePrimaryFontSize(isCompact);
  const snapshot = useRecording(current => current);
  if (!snapshot) {
    return null;
  }
  const isMoving = snapshot.status === 'recording' && !snapshot.isAutoPaused;
  const {activityTypeId} = snapshot.options;
  const metric = measuresDistance(snapshot)
    ? {
        label: t(
          `recording.${isSwim(activityTypeId) ? 'swimDistanceUnit' : 'distanceUnit'}.${units}`,
        ),
        value: formatWorkoutDistance(snapshot.distanceM, activityTypeId, units).value,
      }
    : {label: t('metrics.time'), value: formatDuration(Math.floor(snapshot.timerS))};
  return (
    <Row>
      <LiveMetric
        {...metric}
        variant="heroMetric"
        color={isMoving ? 'text' : 'amber'}
        maxWidth={width - SCREEN_GUTTER}
        maxFontSize={fontSize}
      />
    </Row>
  );
}

function MovementMetrics({snapshot}: {snapshot: RecordingSnapshot}) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const {activityTypeId} = snapshot.options;
  const hasPace = usesPace(activityTypeId);
  const speedLabel = t(hasPace ? 'metrics.pace' : 'metrics.speed');
  const current = formatPaceOrSpeed(snapshot.currentSpeedMps, activityTypeId, units);
  const average = formatPaceOrSpeed(calculateAverageSpeedMps(snapshot), activityTypeId, units);
  return (
    <Row align="flex-end">
      <LiveMetric
        variant="liveMetric"
        label={t('metrics.time')}
        value={formatDuration(Math.floor(snapshot.timerS))}
      />
      <LiveMetric
        variant="liveMetric"
        label={
          getActivityCategory(activityTypeId).isOnFoot
            ? speedLabel
            : `${speedLabel}, ${current.unit}`
        }
        value={current.value}
      />
      <LiveMetric
        variant="liveMetric"
        label={t(hasPace ? 'metrics.avgPace' : 'metrics.avgSpeed')}
        value={average.value}
      />
    </Row>
  );
}

function SensorMetrics({snapshot}: {snapshot: RecordingSnapshot}) {
  const {t} = useTranslation();
  const athlete = useAthlete();
  const {hr, cadence, strideM, avgHr, avgCadence, calories} = snapshot;
  const elevation = formatElevation(snapshot.elevGainM, athlete.units);
  const stride = formatStride(strideM, athlete.units);
  // A sensor that has dropped out keeps its column and shows a dash.
  const hasHr = (hr ?? avgHr) !== null;
  const hasCadence = (cadence ?? avgCadence) !== null;
  const usesGps = snapshot.gpsStatus !== 'unused';
  return (
    <Row align="flex-start">
      {hasHr && (
        <LiveMetric variant="metric" label={t('units.heartRate')} value={formatNumber(hr)}>
          <CurrentZoneLabel hr={hr} />
        </LiveMetric>
      )}
      {usesGps && (
        <LiveMetric
          variant="metric"
          label={`${t('metrics.elevationGain')}, ${elevation.unit}`}
          value={elevation.value}
        />
      )}
      {hasCadence && (
        <LiveMetric variant="metric" label={t('metrics.cadence')} value={formatNumber(cadence)} />
      )}
      {snapshot.avgStrideM !== null && (
        <LiveMetric
          variant="metric"
          label={`${t('metrics.stride')}, ${stride.unit}`}
          value={stride.value}
        />
      )}
      {!(hasHr && hasCadence && usesGps) && (
        <LiveMetric variant="metric" label={t('metrics.calories')} value={formatNumber(calories)} />
      )}
    </Row>
  );
}

export function SecondaryMetrics() {
  const snapshot = useRecording(current => current);
  return (
    snapshot && (
      <>
        {measuresDistance(snapshot) && <MovementMetrics snapshot={snapshot} />}
        <SensorMetrics snapshot={snapshot} />
      </>
    )
  );
}

// Digits have no descenders, so a label moves up into their line.
const styles = StyleSheet.create({
  primaryLabel: {marginTop: -10},
  label: {marginTop: -4},
});
