import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {List, ListRow} from '../../components/ListRow';
import {getAdjustmentIcon} from '../../components/plans/adjustmentIcon';
import {Screen} from '../../components/Screen';
import type {Plan} from '../../domain/plans/plan';
import {useAthlete} from '../../hooks/useAthlete';
import {useRefreshAll} from '../../hooks/useRefreshAll';
import type {RootScreenProps} from '../../navigation/types';
import {useCurrentPlanQuery} from '../../queries/plans';
import {describeAdjustment, formatWeekTitle} from '../../utils/planText';
import {MonthCard} from './MonthCard';

function AdjustmentsCard({plan}: {plan: Plan}) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  return (
    <Card title={t('planCalendar.adjustments')}>
      <List>
        {[...plan.adjustments].reverse().map(adjustment => (
          <ListRow
            key={adjustment.weekNumber}
            icon={getAdjustmentIcon(adjustment)}
            title={formatWeekTitle(plan, adjustment.weekNumber)}
            subtitle={describeAdjustment(adjustment, units)}
          />
        ))}
      </List>
    </Card>
  );
}

export function PlanCalendarScreen({navigation}: RootScreenProps<'PlanCalendar'>) {
  const {t} = useTranslation();
  const plan = useCurrentPlanQuery().data;
  const refreshAll = useRefreshAll();
  return (
    <Screen title={t('planCalendar.title')} onRefresh={refreshAll}>
      {plan ? (
        <>
          <MonthCard plan={plan} />
          {plan.adjustments.length > 0 && <AdjustmentsCard plan={plan} />}
        </>
      ) : (
        <EmptyState
          illustration="calendar"
          title={t('planCalendar.emptyTitle')}
          message={t('planCalendar.emptyMessage')}>
          <Button label={t('planCatalog.title')} onPress={navigation.goBack} />
        </EmptyState>
      )}
    </Screen>
  );
}
