import {find} from 'lodash';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ConnectionErrorNotice} from '../../components/ConnectionErrorNotice';
import {EmptyState} from '../../components/EmptyState';
import {Notice} from '../../components/Notice';
import {CalorieTargetCard} from '../../components/plans/CalorieTargetCard';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {CardSkeleton} from '../../components/Skeleton';
import {useServices} from '../../core/contexts';
import {showErrorToast} from '../../core/toast';
import type {Connection} from '../../domain/connections/connection';
import {calculateEnergyBalance, type NutritionDay} from '../../domain/connections/nutrition';
import {listWeekDates} from '../../domain/dates';
import {useAthlete} from '../../hooks/useAthlete';
import {useRefreshAll} from '../../hooks/useRefreshAll';
import {useToday} from '../../hooks/useToday';
import {useNutritionDaysQuery} from '../../queries/nutrition';
import {useWorkoutsBetweenQuery} from '../../queries/workouts';
import {TodayBalanceCard} from './TodayBalanceCard';
import {WeekBalanceCard} from './WeekBalanceCard';

function useNutritionConnection(): Connection | undefined {
  return useStore(useServices().connections.registry.store, state => state.connections.nutrition);
}

function ConnectButton() {
  const {t} = useTranslation();
  const {connections} = useServices();
  return (
    <Button
      label={t('nutrition.connect')}
      onPress={() => connections.addConnection('nutrition').catch(showErrorToast)}
    />
  );
}

function ConnectionNotice({hasFood}: {hasFood: boolean}) {
  const {t} = useTranslation();
  const {adapters, connections} = useServices();
  const connection = useNutritionConnection();
  if (!connection) {
    return (
      <>
        <Notice icon="link-off" message={t('nutrition.disconnected')} />
        <ConnectButton />
      </>
    );
  }
  if (connection.errorCode) {
    return (
      <>
        <ConnectionErrorNotice errorCode={connection.errorCode} />
        <Button
          label={t('connections.syncNow')}
          variant="secondary"
          onPress={() => connections.syncConnection('nutrition')}
        />
      </>
    );
  }
  const message = t('nutrition.noFood', {store: adapters.healthStore.name});
  return hasFood ? null : <Notice icon="food-apple" message={message} />;
}

function EnergyBalances({days}: {days: NutritionDay[]}) {
  const {t} = useTranslation();
  const {healthStore} = useServices().adapters;
  const athlete = useAthlete();
  const connection = useNutritionConnection();
  const today = useToday();
  const intakes = listWeekDates(today)
    .filter(date => date <= today)
    .map(date => find(days, {date}) ?? {date, caloriesIn: 0});
  const workoutsQuery = useWorkoutsBetweenQuery(intakes[0]!.date, today);

  if (!connection && intakes.every(({caloriesIn}) => caloriesIn === 0)) {
    return (
      <>
        <EmptyState
          illustration="nutrition"
          title={t('nutrition.emptyTitle')}
          message={t('nutrition.emptyMessage', {store: healthStore.name})}>
          <ConnectButton />
        </EmptyState>
        <CalorieTargetCard />
      </>
    );
  }
  return (
    <QueryBoundary query={workoutsQuery} skeleton={<CardSkeleton />}>
      {workouts => {
        const balances = intakes.map(intake => calculateEnergyBalance(intake, workouts, athlete));
        const todayBalance = balances.at(-1)!;
        return (
          <>
            <TodayBalanceCard
              balance={todayBalance}
              notice={<ConnectionNotice hasFood={todayBalance.caloriesIn > 0} />}
            />
            <CalorieTargetCard />
            <WeekBalanceCard days={balances} />
            <Card title={t('nutrition.methodTitle')}>
              <AppText color="textMuted">{t('nutrition.method')}</AppText>
            </Card>
          </>
        );
      }}
    </QueryBoundary>
  );
}

export function NutritionScreen() {
  const {t} = useTranslation();
  const {connections} = useServices();
  const daysQuery = useNutritionDaysQuery();
  const refreshAll = useRefreshAll();
  return (
    <Screen
      title={t('nutrition.title')}
      onRefresh={() => connections.syncAllConnections().then(refreshAll)}>
      <QueryBoundary query={daysQuery} skeleton={<CardSkeleton />}>
        {days => <EnergyBalances days={days} />}
      </QueryBoundary>
    </Screen>
  );
}
