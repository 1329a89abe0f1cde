import {useNavigation} from '@react-navigation/native';
import {compact} from 'lodash';
import {useTranslation} from 'react-i18next';

import {IconButton} from '../../components/Button';
import {Card} from '../../components/Card';
import {Row} from '../../components/Layout';
import {List, ListRow} from '../../components/ListRow';
import {BREAK_ICONS} from '../../components/plans/breakIcons';
import {showErrorToast} from '../../core/toast';
import {listDeclaredBreaks, type Plan, type PlanBreak} from '../../domain/plans/plan';
import {useConfirmation} from '../../hooks/useConfirmation';
import {useToday} from '../../hooks/useToday';
import {usePlanMutation} from '../../queries/plans';
import {removeBreak} from '../../services/api/planChanges.api';
import {formatDateRange} from '../../utils/dateFormats';

const CHANGE_ICONS = {
  break: 'pause-circle-outline',
  repeat: 'repeat',
  tuneUp: 'medal-outline',
  custom: 'playlist-plus',
  targetDate: 'flag-checkered',
} as const;

function BreakRow({plan, planBreak}: {plan: Plan; planBreak: PlanBreak}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const {mutate, isPending} = usePlanMutation(removeBreak);
  const dates = formatDateRange(planBreak, useToday());

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('planBreaks.removeTitle'),
      message: t('planBreaks.removeMessage'),
      confirmLabel: t('planBreaks.removeConfirm'),
    });
    if (isConfirmed) {
      mutate({planId: plan.id, date: planBreak.firstDate}, {onError: showErrorToast});
    }
  }

  return (
    <ListRow
      icon={BREAK_ICONS[planBreak.reason]}
      title={t(`planBreaks.${planBreak.reason}`)}
      subtitle={dates}
      trailing={
        <Row>
          <IconButton
            icon="pencil-outline"
            label={t('planBreaks.change', {dates})}
            onPress={() =>
              navigation.navigate('PlanChange', {kind: 'break', date: planBreak.firstDate})
            }
          />
          <IconButton
            icon="close"
            label={t('planBreaks.remove', {dates})}
            isDisabled={isPending}
            onPress={confirmRemoval}
          />
        </Row>
      }
    />
  );
}

export function PlanChangesCard({plan}: {plan: Plan}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isRace = plan.goalType === 'distance';
  const kinds = compact<keyof typeof CHANGE_ICONS>([
    'break',
    (plan.canRepeatWeek || plan.canRepeatWeekByPostponing) && 'repeat',
    isRace && 'tuneUp',
    'custom',
    isRace && 'targetDate',
  ]);
  return (
    <Card title={t('planChanges.title')}>
      <List>
        {listDeclaredBreaks(plan).map(planBreak => (
          <BreakRow key={planBreak.firstDate} plan={plan} planBreak={planBreak} />
        ))}
        {kinds.map(kind => (
          <ListRow
            key={kind}
            icon={CHANGE_ICONS[kind]}
            title={t(`planChanges.${kind}.title`)}
            onPress={() => navigation.navigate('PlanChange', {kind})}
          />
        ))}
      </List>
    </Card>
  );
}
