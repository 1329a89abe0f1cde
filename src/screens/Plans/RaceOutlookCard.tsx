import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Card} from '../../components/Card';
import {GoalTimeNotice, WarningNotice} from '../../components/plans/OutlookNotices';
import type {Plan} from '../../domain/plans/plan';

/** Renders nothing unless the plan has a warning or a goal time. */
export function RaceOutlookCard({plan}: {plan: Plan}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  if (!plan.warning && !plan.goalOutlook) {
    return null;
  }
  const isLaterDateAdvised = plan.warning?.alternatives.some(
    ({targetDate}) => targetDate !== plan.targetDate,
  );
  const moveAction = {
    label: t('planChanges.targetDate.title'),
    onPress: () => navigation.navigate('PlanChange', {kind: 'targetDate'}),
  };
  return (
    <Card title={t('plans.outlook')}>
      <WarningNotice plan={plan} action={isLaterDateAdvised ? moveAction : undefined} />
      <GoalTimeNotice plan={plan} />
    </Card>
  );
}
