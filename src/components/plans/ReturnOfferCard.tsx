import {useTranslation} from 'react-i18next';

import {showSuccessMessage} from '../../core/toast';
import type {Plan} from '../../domain/plans/plan';
import {useAthlete} from '../../hooks/useAthlete';
import {usePlanMutation} from '../../queries/plans';
import {answerReturnOffer} from '../../services/api/planChanges.api';
import {formatWeekTotal} from '../../utils/planText';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Card} from '../Card';
import {RequestError} from '../form/FormError';

/** The gentler way back after a gap. Renders nothing unless the plan offers one. */
export function ReturnOfferCard({plan}: {plan: Plan}) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const {mutate, error, isPending, variables} = usePlanMutation(answerReturnOffer);
  const offer = plan.returnOffer;
  if (!offer) {
    return null;
  }
  const confirmReturn = () => showSuccessMessage(t('returnOffer.accepted'));
  const bindAnswer = (isAccepted: boolean) => ({
    isLoading: isPending && variables.isAccepted === isAccepted,
    isDisabled: isPending && variables.isAccepted !== isAccepted,
    onPress: () =>
      mutate({planId: plan.id, isAccepted}, {onSuccess: isAccepted ? confirmReturn : undefined}),
  });
  return (
    <Card title={t('returnOffer.title')}>
      <AppText color="textMuted">
        {t('returnOffer.message', {
          dayCount: offer.dayCount,
          volume: formatWeekTotal(offer, units),
        })}
      </AppText>
      <RequestError error={error} />
      <Button label={t('returnOffer.accept')} icon="sprout-outline" {...bindAnswer(true)} />
      <Button label={t('returnOffer.decline')} variant="text" isCompact {...bindAnswer(false)} />
    </Card>
  );
}
