import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import type {RootScreenProps} from '../../navigation/types';
import {useActivePlan} from '../../queries/plans';
import {CustomSessionForm} from './CustomSessionForm';
import {BreakForm, RepeatForm, TargetDateForm, TuneUpForm} from './scheduleForms';

const FORMS = {
  break: BreakForm,
  repeat: RepeatForm,
  tuneUp: TuneUpForm,
  targetDate: TargetDateForm,
};

export function PlanChangeScreen({route, navigation}: RootScreenProps<'PlanChange'>) {
  const {t} = useTranslation();
  const plan = useActivePlan();
  const {kind, date} = route.params;
  if (!plan) {
    return (
      <Screen title={t(`planChanges.${kind}.title`)}>
        <EmptyState
          icon="calendar-blank-outline"
          title={t('planCalendar.emptyTitle')}
          message={t('planSession.removedMessage')}>
          <Button label={t('planCatalog.title')} onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }
  if (kind === 'custom') {
    return <CustomSessionForm plan={plan} initialDate={date} />;
  }
  const ChangeForm = FORMS[kind];
  return <ChangeForm plan={plan} />;
}
