import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {IconButton} from '../../components/Button';
import {CalorieTargetCard} from '../../components/plans/CalorieTargetCard';
import {ReturnOfferCard} from '../../components/plans/ReturnOfferCard';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {CardSkeleton, ListSkeleton} from '../../components/Skeleton';
import type {Plan} from '../../domain/plans/plan';
import {useAthlete} from '../../hooks/useAthlete';
import {useRefreshAll} from '../../hooks/useRefreshAll';
import {useCurrentPlanQuery} from '../../queries/plans';
import {formatPlanTitle} from '../../utils/planText';
import {PlanCatalog} from './PlanCatalog';
import {PlanChangesCard} from './PlanChangesCard';
import {PlanCompletion} from './PlanCompletion';
import {PlanProgressCard} from './PlanProgressCard';
import {PlanSettingsCard} from './PlanSettingsCard';
import {RaceOutlookCard} from './RaceOutlookCard';
import {WeekSessionsCard} from './WeekSessionsCard';
import {WeightCard} from './WeightCard';

function CurrentPlan({plan}: {plan: Plan}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  if (plan.state === 'completed') {
    return <PlanCompletion plan={plan} />;
  }
  return (
    <>
      <PlanProgressCard plan={plan} />
      <ReturnOfferCard plan={plan} />
      <WeekSessionsCard plan={plan} />
      <RaceOutlookCard plan={plan} />
      {plan.goalType === 'weight' && <WeightCard plan={plan} />}
      <CalorieTargetCard
        action={{
          label: t('calorieTarget.nutrition'),
          onPress: () => navigation.navigate('Nutrition'),
        }}
      />
      <PlanChangesCard plan={plan} />
      <PlanSettingsCard plan={plan} />
    </>
  );
}

export function PlansScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {units} = useAthlete();
  const planQuery = useCurrentPlanQuery();
  const refreshAll = useRefreshAll();
  return (
    <Screen
      // Starting or closing a plan replaces the whole content, so the scroll position resets too.
      key={planQuery.data?.id}
      kind="tab"
      hasGradient={planQuery.data !== null}
      title={planQuery.data ? formatPlanTitle(planQuery.data, units) : t('tabs.PlansTab')}
      actions={
        planQuery.data && (
          <IconButton
            icon="calendar-month-outline"
            label={t('planCalendar.title')}
            variant="onDark"
            onPress={() => navigation.navigate('PlanCalendar')}
          />
        )
      }
      onRefresh={refreshAll}>
      <QueryBoundary
        query={planQuery}
        skeleton={
          <>
            <CardSkeleton height={180} />
            <ListSkeleton />
          </>
        }>
        {plan => (plan ? <CurrentPlan plan={plan} /> : <PlanCatalog />)}
      </QueryBoundary>
    </Screen>
  );
}
