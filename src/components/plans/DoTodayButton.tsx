import {useTranslation} from 'react-i18next';

import {showErrorToast} from '../../core/toast';
import {canMoveToToday, type Plan, type PlanSession} from '../../domain/plans/plan';
import {useToday} from '../../hooks/useToday';
import {usePlanMutation} from '../../queries/plans';
import {updatePlanSession} from '../../services/api/plans.api';
import {Button} from '../Button';

/** Moves the session to today in one tap. Renders nothing if it cannot move there. */
export function DoTodayButton({plan, session}: {plan: Plan; session: PlanSession}) {
  const {t} = useTranslation();
  const today = useToday();
  const {mutate, isPending} = usePlanMutation(updatePlanSession);
  return canMoveToToday(plan, session, today) ? (
    <Button
      label={t('planSession.doToday')}
      icon="calendar-today"
      variant="secondary"
      isCompact
      isLoading={isPending}
      onPress={() =>
        mutate({planId: plan.id, sessionId: session.id, date: today}, {onError: showErrorToast})
      }
    />
  ) : null;
}
