import moment from 'moment';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';

import {AppText} from '../../components/AppText';
import {BottomSheet} from '../../components/BottomSheet';
import {Card} from '../../components/Card';
import {SubmitControls} from '../../components/form/SubmitControls';
import {List, ListRow} from '../../components/ListRow';
import {TrainingDaysFields, weekdaysSchema} from '../../components/plans/TrainingDaysFields';
import {showErrorToast, showSuccessMessage} from '../../core/toast';
import type {Plan} from '../../domain/plans/plan';
import {useConfirmation} from '../../hooks/useConfirmation';
import {useForm} from '../../hooks/useForm';
import {usePremium} from '../../hooks/usePremium';
import {usePlanMutation} from '../../queries/plans';
import {closePlan, updateTrainingDays} from '../../services/api/plans.api';
import {DATE_FORMATS, formatWeekday} from '../../utils/dateFormats';
import {ReminderRows} from './ReminderRows';

function TrainingDaysForm({plan, onClose}: {plan: Plan; onClose(): void}) {
  const {t} = useTranslation();
  const daysMutation = usePlanMutation(updateTrainingDays);
  const form = useForm({
    initialValues: {weekdays: plan.weekdays, longRunWeekday: plan.longRunWeekday},
    validationSchema: object({weekdays: weekdaysSchema}),
    onSubmit: async days => {
      await daysMutation.mutateAsync({planId: plan.id, ...days});
      onClose();
      showSuccessMessage(t('trainingDays.saved'));
    },
  });
  return (
    <>
      <AppText color="textMuted">{t('trainingDays.changeMessage')}</AppText>
      <TrainingDaysFields
        value={form.values}
        error={form.getFieldError('weekdays')}
        onChange={form.setValues}
      />
      <SubmitControls form={form} label={t('common.save')} />
    </>
  );
}

export function PlanSettingsCard({plan}: {plan: Plan}) {
  const {t} = useTranslation();
  const requestConfirmation = useConfirmation();
  // `plan.adaptive` is out of date if Premium has expired while the phone was offline.
  const isAdaptive = usePremium().isPremium && plan.adaptive;
  const closeMutation = usePlanMutation(closePlan);
  const [isDaysSheetOpen, setIsDaysSheetOpen] = useState(false);
  const closeDaysSheet = (): void => setIsDaysSheetOpen(false);

  async function abandonPlan(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('plans.abandonTitle'),
      message: t('plans.abandonMessage'),
      confirmLabel: t('plans.abandon'),
      cancelLabel: t('plans.keepPlan'),
      isDestructive: true,
    });
    if (isConfirmed) {
      closeMutation.mutate(plan.id, {onError: showErrorToast});
    }
  }

  return (
    <Card
      title={t(isAdaptive ? 'plans.adaptivePlan' : 'plans.fixedPlan')}
      caption={t('plans.endDate', {date: moment(plan.targetDate).format(DATE_FORMATS.fullDate)})}>
      <List>
        <ListRow
          icon="calendar-edit"
          title={t('trainingDays.change')}
          subtitle={plan.weekdays.map(weekday => formatWeekday(weekday)).join(', ')}
          onPress={() => setIsDaysSheetOpen(true)}
        />
        <ReminderRows />
        <ListRow
          icon="flag-remove-outline"
          title={t('plans.abandon')}
          isDestructive
          trailing={null}
          onPress={abandonPlan}
        />
      </List>
      <BottomSheet
        title={t('trainingDays.change')}
        isVisible={isDaysSheetOpen}
        onClose={closeDaysSheet}>
        <TrainingDaysForm plan={plan} onClose={closeDaysSheet} />
      </BottomSheet>
    </Card>
  );
}
