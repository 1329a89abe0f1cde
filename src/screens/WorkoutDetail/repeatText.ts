import {i18n} from '../../core/i18n';
import type {RepeatResult, RepeatSummary} from '../../domain/laps/repeats';
import type {Units} from '../../domain/units';
import {formatPace} from '../../utils/format';

/** Repeats whose paces differ by no more seconds than this were even. */
const MAX_EVEN_SPREAD_S = 5;

export function formatRepeatResult(result: RepeatResult): string {
  return 'deviationS' in result
    ? i18n.t(`laps.results.${result.kind}`, {seconds: result.deviationS})
    : i18n.t(`laps.results.${result.kind}`);
}

/** "4 of 6 on target", or "6 repeats" if they had none. */
export function formatRepeatHeadline(summary: RepeatSummary): string {
  const {onTargetCount, ratedCount, completeCount, repeatCount} = summary;
  if (ratedCount > 0) {
    const targetCount = ratedCount + repeatCount - completeCount;
    return i18n.t('laps.onTargetCount', {onTargetCount, repeatCount: targetCount});
  }
  return completeCount < repeatCount
    ? i18n.t('laps.completeCount', {completeCount, repeatCount})
    : i18n.t('laps.repeatCount', {count: repeatCount});
}

/** Null if no complete repeat has a pace. */
export function describeRepeats(summary: RepeatSummary, units: Units): string | null {
  const {averageSpeedMps, completeCount, spreadS, isLastFastest} = summary;
  if (averageSpeedMps === null) {
    return null;
  }
  const values = {
    pace: formatPace(averageSpeedMps, units).text,
    spread: i18n.t('laps.paceDifference', {seconds: spreadS, unit: formatPace(null, units).unit}),
  };
  if (completeCount === 1) {
    return i18n.t('laps.summary.single', values);
  }
  if (spreadS <= MAX_EVEN_SPREAD_S) {
    return i18n.t('laps.summary.even', values);
  }
  return i18n.t(isLastFastest ? 'laps.summary.lastFastest' : 'laps.summary.spread', values);
}
