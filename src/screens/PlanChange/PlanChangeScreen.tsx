import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {listDeclaredBreaks} from '../../domain/plans/plan';
import type {RootScreenProps} from '../../navigation/types';
import {useActivePlan} from '../../queries/plans';
import {BreakForm} from './BreakForm';
import {CustomSessionForm} from './CustomSessionForm';
import {RepeatForm, TargetDateForm, TuneUpForm} from './scheduleForms';

const FORMS = {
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
          illustration="calendar"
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
  if (kind === 'break') {
    return (
      <BreakForm
        plan={plan}
        editedBreak={listDeclaredBreaks(plan).find(row => row.firstDate === date)}
      />
    );
  }
  const ChangeForm = FORMS[kind];
  return <ChangeForm plan={plan} />;
}
