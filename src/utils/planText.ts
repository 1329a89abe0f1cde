import {ceil} from 'lodash';

import {i18n} from '../core/i18n';
import {countWeeks, type PlanAdjustment, type PlanOutline} from '../domain/plans/plan';
import type {Units} from '../domain/units';
import {formatNumber, formatShortDistance} from './format';
import {formatSessionSize} from './sessionText';

export const NAMED_RACES = [
  {name: '5k', distanceM: 5000},
  {name: '10k', distanceM: 10_000},
  {name: 'half_marathon', distanceM: 21_098},
  {name: 'marathon', distanceM: 42_195},
] as const;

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

/** "You finished every run at effort 5, so this week goes up 7% to 32 km." */
export function describeAdjustment(adjustment: PlanAdjustment, units: Units): string {
  const {reason, doneCount, sessionCount, averageEffort, baselineVolumeM, volumeM} = adjustment;
  const size = {targetDistanceM: volumeM, targetDurationS: adjustment.durationS};
  return i18n.t(`planAdjustment.reasons.${reason}`, {
    sessions:
      doneCount === sessionCount
        ? i18n.t('planAdjustment.allSessions')
        : i18n.t('planAdjustment.someSessions', {doneCount, sessionCount}),
    // Rounded up, so that an effort just above the limit does not read as the limit.
    effort: ceil(averageEffort ?? 0, 1),
    percent: formatNumber(Math.abs((100 * volumeM) / baselineVolumeM - 100)),
    volume: formatSessionSize(size, units).text,
  });
}
