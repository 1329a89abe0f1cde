import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {RequestError} from '../../components/form/FormError';
import type {Plan, PlanSession} from '../../domain/plans/plan';
import {usePlanMutation} from '../../queries/plans';
import {updatePlanSession} from '../../services/api/plans.api';
import type {Schemas} from '../../services/api/schemas';

export interface SessionFormProps {
  plan: Plan;
  session: PlanSession;
  onClose(): void;
}

/** Disabled while `update` is null. */
export function SaveSessionButton({
  plan,
  session,
  update,
  onClose,
}: SessionFormProps & {update: Schemas['PlanSessionUpdate'] | null}) {
  const {t} = useTranslation();
  const {mutate, error, isPending} = usePlanMutation(updatePlanSession);
  return (
    <>
      <RequestError error={error} />
      <Button
        label={t('common.save')}
        isDisabled={update === null}
        isLoading={isPending}
        onPress={() =>
          mutate({planId: plan.id, sessionId: session.id, ...update}, {onSuccess: onClose})
        }
      />
    </>
  );
}
