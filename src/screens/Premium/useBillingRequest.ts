import {useTranslation} from 'react-i18next';

import {useServices} from '../../core/contexts';
import {describeError} from '../../core/errorText';
import {showSuccessMessage} from '../../core/toast';
import {useAsyncAction} from '../../queries/asyncAction';

type BillingAction = {kind: 'purchase'; productId: string} | {kind: 'restore'};

export interface BillingRequest {
  pendingKind: BillingAction['kind'] | null;
  /** Why the last action did not unlock Premium. */
  failureMessage: string | undefined;
  startAction(action: BillingAction): void;
}

export function useBillingRequest(): BillingRequest {
  const {t} = useTranslation();
  const {subscription} = useServices();
  const mutation = useAsyncAction(
    (action: BillingAction) =>
      action.kind === 'purchase'
        ? subscription.purchaseProduct(action.productId)
        : subscription.restorePurchases(),
    {onSuccess: outcome => outcome === 'unlocked' && showSuccessMessage(t('premium.unlocked'))},
  );

  function getFailureMessage(): string | undefined {
    const {data: outcome, error} = mutation;
    if (error) {
      return describeError(error);
    }
    return outcome && outcome !== 'unlocked' && outcome !== 'dismissed'
      ? t(`premium.outcome.${outcome}`)
      : undefined;
  }

  return {
    pendingKind: mutation.isPending ? mutation.variables.kind : null,
    failureMessage: getFailureMessage(),
    startAction: mutation.mutate,
  };
}
