import {clamp} from 'lodash';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Column, Row} from '../../components/Layout';
import {Tag} from '../../components/Tag';
import {TickingNumber} from '../../components/TickingNumber';
import {
  calculatePaceS,
  comparePace,
  compareZone,
  type RepeatResult,
} from '../../domain/laps/repeats';
import {isRecoveryStep, isRepeatStep} from '../../domain/steps/step';
import type {StepProgress} from '../../domain/steps/stepProgress';
import type {Units} from '../../domain/units';
import {useAthlete} from '../../hooks/useAthlete';
import {useIsShortWindow} from '../../hooks/useIsShortWindow';
import {useZoneBounds} from '../../hooks/useZoneBounds';
import {SIZES} from '../../theme/sizes';
import {createThemedStyles} from '../../theme/useTheme';
import {formatHeartRate, formatPace, type Measurement} from '../../utils/format';
import {formatPaceRange, formatStepTarget} from '../../utils/stepText';

const THUMB_SIZE = 24;
/** Each outer third of the gauge spans this much. */
const OUTER_SPAN = {paceS: 20, hr: 15};

interface GaugeReading {
  measurement: Measurement;
  /** Absent for a step without a target. */
  rangeLabel?: string;
  result?: RepeatResult['kind'];
  /** From 0 at the slow end to 1 at the fast end. */
  position?: number;
}

/** The range from `min` to `max` fills the middle third. */
function calculatePosition(value: number, min: number, max: number, outerSpan: number): number {
  const inside = (clamp(value, min, max) - min + 0.5) / (max - min + 1);
  const outside = (value - clamp(value, min, max)) / outerSpan;
  return clamp((1 + inside + outside) / 3, 0, 1);
}

function readPace({step, speedMps}: StepProgress, units: Units): GaugeReading {
  const {speedRange} = step;
  const measurement = formatPace(speedMps, units);
  if (!speedRange) {
    return {measurement};
  }
  const rangeLabel = formatPaceRange(speedRange, units).value;
  if (!speedMps) {
    return {measurement, rangeLabel};
  }
  const [paceS, slowestS, fastestS] = [speedMps, speedRange.minMps, speedRange.maxMps].map(
    valueMps => calculatePaceS(valueMps, units),
  ) as [number, number, number];
  return {
    measurement,
    rangeLabel,
    result: comparePace(speedMps, speedRange, units).kind,
    position: calculatePosition(-paceS, -slowestS, -fastestS, OUTER_SPAN.paceS),
  };
}

function useGaugeReading(progress: StepProgress, hr: number | null): GaugeReading {
  const {units} = useAthlete();
  const {bounds, maxHr} = useZoneBounds();
  const {hrZone, speedRange} = progress.step;
  if (!hrZone || speedRange) {
    return readPace(progress, units);
  }
  const [minHr, nextZoneHr] = [bounds[hrZone - 1]!, bounds[hrZone] ?? maxHr + 1];
  return {
    measurement: formatHeartRate(hr),
    rangeLabel: formatStepTarget(progress.step, units),
    ...(hr !== null && {
      result: compareZone(hr, hrZone, bounds).kind,
      position: calculatePosition(hr, minHr, Math.max(nextZoneHr - 1, minHr), OUTER_SPAN.hr),
    }),
  };
}

function GaugeTrack({rangeLabel, position}: GaugeReading) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Column gap={4}>
      <Row aria-hidden gap={4} style={styles.track}>
        <View style={[styles.section, position !== undefined && position < 1 / 3 && styles.off]} />
        <View style={[styles.section, styles.range]} />
        <View style={[styles.section, position !== undefined && position > 2 / 3 && styles.off]} />
        {position !== undefined && <View style={[styles.thumb, {left: `${position * 100}%`}]} />}
      </Row>
      <Row justify="space-between">
        <AppText variant="caption" color="textMuted">
          {t('stepProgress.slower')}
        </AppText>
        <AppText variant="bodyStrong" color="successText">
          {rangeLabel}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t('stepProgress.faster')}
        </AppText>
      </Row>
    </Column>
  );
}

/** The step's pace, or the heart rate, against its target. */
export function TargetGauge({progress, hr}: {progress: StepProgress; hr: number | null}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {units} = useAthlete();
  const isShortWindow = useIsShortWindow();
  const reading = useGaugeReading(progress, hr);
  const {measurement, rangeLabel, result} = reading;
  const {step} = progress;
  const isTooSlow = result === 'slow' || result === 'belowZone';
  const isSlowAllowed = isRecoveryStep(step) || (!isRepeatStep(step) && step.intensity === 'easy');
  const isOffTarget = result && result !== 'onTarget' && !(result === 'slow' && isSlowAllowed);
  return (
    <Column gap={4} style={[styles.card, isShortWindow && styles.shortCard]}>
      <Row gap={8} justify="space-between">
        <Row
          accessible
          role="group"
          aria-label={t('stepProgress.stepValue', {value: measurement.text})}
          gap={4}>
          <TickingNumber
            variant="heroMetric"
            maxFontSize={isShortWindow ? 36 : 56}
            maxWidth={150}
            value={measurement.value}
            color={isOffTarget ? 'amber' : 'text'}
          />
          <AppText color="textMuted" style={styles.unit}>
            {measurement.unit}
          </AppText>
        </Row>
        {isOffTarget && (
          <Tag
            label={t(isTooSlow ? 'stepProgress.speedUp' : 'stepProgress.slowDown')}
            icon={isTooSlow ? 'chevron-double-up' : 'chevron-double-down'}
            tone="warning"
            style={styles.tag}
          />
        )}
        {result === 'onTarget' && (
          <Tag label={t('laps.results.onTarget')} icon="check" tone="success" style={styles.tag} />
        )}
        {!rangeLabel && <Tag label={formatStepTarget(step, units)} style={styles.tag} />}
      </Row>
      {rangeLabel && <GaugeTrack {...reading} />}
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    paddingHorizontal: SIZES.cardPadding,
    paddingVertical: 12,
    borderRadius: SIZES.cardRadius,
    backgroundColor: colors.surface,
  },
  shortCard: {paddingVertical: 4},
  unit: {marginTop: 12},
  tag: {flexShrink: 1},
  track: {height: THUMB_SIZE},
  section: {flex: 1, height: 10, borderRadius: 5, backgroundColor: colors.border},
  range: {backgroundColor: colors.success},
  off: {backgroundColor: colors.amber},
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderWidth: 3,
    borderRadius: THUMB_SIZE / 2,
    borderColor: colors.surface,
    backgroundColor: colors.text,
  },
}));
