import {ceil} from 'lodash';
import moment from 'moment';

import {i18n} from '../core/i18n';
import {
  countWeeks,
  type PlanAdjustment,
  type PlanOutline,
  type WeekTotal,
} from '../domain/plans/plan';
import type {Units} from '../domain/units';
import {DATE_FORMATS} from './dateFormats';
import {formatNumber, formatShortDistance} from './format';
import {formatSessionSize} from './sessionText';

export const NAMED_RACES = [
  {name: '5k', distanceM: 5000},
  {name: '10k', distanceM: 10_000},
  {name: 'half_marathon', distanceM: 21_098},
  {name: 'marathon', distanceM: 42_195},
] as const;

type VolumeDirection = 'up' | 'down' | 'same' | 'incomparable';

/** What each reason does to a week that neither the user nor an event has changed. */
const EXPECTED_DIRECTIONS: Record<PlanAdjustment['reason'], VolumeDirection[]> = {
  progress: ['up'],
  low_completion: ['down'],
  partial_completion: ['same'],
  high_effort: ['same'],
  unrated: ['same'],
  recovery_week: ['down', 'same'],
  maximum_volume: ['same'],
  minimum_volume: ['same'],
  taper: ['down', 'same'],
  final_week: ['down', 'same'],
  fewer_days: ['down'],
  repeated_week: ['same'],
  interrupted_week: ['same'],
  return_from_break: ['down', 'same'],
};
/** The week before these lacks sessions, so a rise over its total is no increase in training. */
const PARTIAL_BASELINE_REASONS: PlanAdjustment['reason'][] = [
  'interrupted_week',
  'return_from_break',
];
const MAX_PLANNED_INCREASE_PERCENT = 10;

export function formatPlanTitle(plan: PlanOutline, units: Units): string {
  const name =
    plan.catalogId ?? NAMED_RACES.find(race => race.distanceM === plan.targetValue)?.name;
  if (name) {
    return i18n.t(`planCatalog.plans.${name}.title`);
  }
  return plan.goalType === 'weight'
    ? i18n.t('plans.weightTitle')
    : i18n.t('plans.distanceTitle', {distance: formatShortDistance(plan.targetValue, units).text});
}

export function formatWeekTitle(plan: PlanOutline, weekNumber: number): string {
  return weekNumber === 0
    ? i18n.t('plans.leadIn')
    : i18n.t('plans.weekOfPlan', {weekNumber, weekCount: countWeeks(plan)});
}

/** "32 km" or "60 min". */
export function formatWeekTotal({volumeM, durationS}: WeekTotal, units: Units): string {
  return formatSessionSize({targetDistanceM: volumeM, targetDurationS: durationS}, units).text;
}

function getVolumeDirection(adjustment: PlanAdjustment, units: Units): VolumeDirection {
  const {baselineVolumeM, baselineDurationS, volumeM, durationS} = adjustment;
  if (baselineVolumeM === 0 || !baselineDurationS !== !durationS) {
    return 'incomparable';
  }
  const baseline = {volumeM: baselineVolumeM, durationS: baselineDurationS ?? null};
  if (formatWeekTotal(baseline, units) === formatWeekTotal(adjustment, units)) {
    return 'same';
  }
  if (volumeM < baselineVolumeM) {
    return 'down';
  }
  return PARTIAL_BASELINE_REASONS.includes(adjustment.reason) ? 'incomparable' : 'up';
}

/**
 * "You finished every run at effort 5, so this week goes up 7% to 32 km." The direction comes from
 * the two weeks' totals, and is not put down to the reason if that does not explain it.
 */
export function describeAdjustment(adjustment: PlanAdjustment, units: Units): string {
  const {doneCount, sessionCount, averageEffort, baselineVolumeM, volumeM} = adjustment;
  if (volumeM === 0) {
    return i18n.t('planAdjustment.emptyWeek');
  }
  const direction = getVolumeDirection(adjustment, units);
  const percent = Math.max(Math.round(Math.abs((100 * volumeM) / baselineVolumeM - 100)), 1);
  const isExplained =
    direction === 'incomparable' ||
    (EXPECTED_DIRECTIONS[adjustment.reason].includes(direction) &&
      (direction !== 'up' || percent <= MAX_PLANNED_INCREASE_PERCENT));
  return i18n.t(isExplained ? 'planAdjustment.asPlanned' : 'planAdjustment.afterEdits', {
    reason: i18n.t(`planAdjustment.reasons.${adjustment.reason}`, {
      sessions:
        doneCount === sessionCount
          ? i18n.t('planAdjustment.allSessions')
          : i18n.t('planAdjustment.someSessions', {doneCount, sessionCount}),
      // Rounded up, so that an effort just above the limit does not read as the limit.
      effort: ceil(averageEffort ?? 0, 1),
    }),
    change: i18n.t(`planAdjustment.changes.${direction}`, {
      percent: formatNumber(percent),
      volume: formatWeekTotal(adjustment, units),
    }),
  });
}

/** Null if the plan prepares for its race. */
export function describeWarning(plan: PlanOutline, units: Units): string | null {
  if (!plan.warning) {
    return null;
  }
  const {peakRunM, recommendedRunM, requiredDayCount, alternatives} = plan.warning;
  const advice = alternatives.map(({daysPerWeek, targetDate}) => {
    const values = {daysPerWeek, date: moment(targetDate).format(DATE_FORMATS.fullDate)};
    if (targetDate === plan.targetDate) {
      return i18n.t('planPreview.moreDays', values);
    }
    return daysPerWeek === plan.daysPerWeek
      ? i18n.t('planPreview.laterDate', values)
      : i18n.t('planPreview.moreDaysAndLaterDate', values);
  });
  return i18n.t(requiredDayCount ? 'planPreview.tooFewDays' : 'planPreview.peakRunTooShort', {
    dayCount: plan.daysPerWeek,
    requiredDayCount,
    peakRun: formatShortDistance(peakRunM, units).text,
    recommendedRun: formatShortDistance(recommendedRunM, units).text,
    advice: advice.join(i18n.t('planPreview.or')) || i18n.t('planPreview.shorterRace'),
  });
}
