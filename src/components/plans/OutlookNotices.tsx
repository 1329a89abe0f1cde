import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';

import type {PlanOutline} from '../../domain/plans/plan';
import {useAthlete} from '../../hooks/useAthlete';
import {formatDuration} from '../../utils/format';
import {describeWarning} from '../../utils/planText';
import {Notice} from '../Notice';

const VERDICT_TONES = {
  in_reach: 'success',
  ambitious: 'info',
  unknown: 'neutral',
  out_of_reach: 'warning',
  needs_more_training: 'warning',
} as const;

/** Says that the plan does not prepare for its race, and what would. */
export function WarningNotice({
  plan,
  action,
}: {plan: PlanOutline} & Pick<ComponentProps<typeof Notice>, 'action'>) {
  const message = describeWarning(plan, useAthlete().units);
  return (
    message && <Notice icon="alert-outline" tone="warning" message={message} action={action} />
  );
}

export function GoalTimeNotice({plan}: {plan: PlanOutline}) {
  const {t} = useTranslation();
  if (!plan.goalOutlook) {
    return null;
  }
  const {verdict, goalTimeS, expectedTimeS} = plan.goalOutlook;
  const message = t(`goalOutlook.${verdict}`, {
    goal: formatDuration(goalTimeS),
    expected: formatDuration(expectedTimeS ?? 0),
  });
  return <Notice icon="timer-outline" tone={VERDICT_TONES[verdict]} message={message} />;
}
