import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {RequestError} from '../../components/form/FormError';
import type {Plan, PlanSession} from '../../domain/plans/plan';
import {usePlanMutation} from '../../queries/plans';
import {removeCustomSession, removeTuneUp} from '../../services/api/planChanges.api';

/** For a tune-up race or a workout that the user put in. The session it replaced returns. */
export function RemoveSessionButton({plan, session}: {plan: Plan; session: PlanSession}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {mutateAsync, error, isPending} = usePlanMutation(
    session.focus === 'tune_up' ? removeTuneUp : removeCustomSession,
  );
  // The callbacks of `mutate` would not run, because the removal unmounts this button.
  const removeSession = (): Promise<void> =>
    mutateAsync({planId: plan.id, date: session.date}).then(navigation.goBack, () => {});
  return (
    <Card>
      <RequestError error={error} />
      <Button
        label={t('planSession.remove')}
        variant="secondary"
        isLoading={isPending}
        onPress={removeSession}
      />
    </Card>
  );
}
