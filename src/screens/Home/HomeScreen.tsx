import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Card} from '../../components/Card';
import {List} from '../../components/ListRow';
import {Logo} from '../../components/Logo';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {ListSkeleton} from '../../components/Skeleton';
import {NoWorkoutsState} from '../../components/workout/NoWorkoutsState';
import {WorkoutRow} from '../../components/workout/WorkoutRow';
import type {Workout} from '../../domain/workout';
import {useRefreshAll} from '../../hooks/useRefreshAll';
import {useIsInitialDownload, useRecentWorkoutsQuery} from '../../hooks/useWorkouts';
import {LatestTipCard} from './LatestTipCard';
import {NotificationBell} from './NotificationBell';
import {StartCard} from './StartCard';
import {TodaySessionCard} from './TodaySessionCard';
import {WeekCard} from './WeekCard';

const RECENT_WORKOUT_COUNT = 5;

function RecentWorkouts({workouts}: {workouts: Workout[]}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  if (workouts.length === 0) {
    return <ListSkeleton />;
  }
  return (
    <Card
      title={t('home.recentWorkouts')}
      action={{
        label: t('common.seeAll'),
        onPress: () => navigation.navigate('Tabs', {screen: 'HistoryTab'}),
      }}>
      <List>
        {workouts.map(workout => (
          <WorkoutRow key={workout.id} workout={workout} />
        ))}
      </List>
    </Card>
  );
}

export function HomeScreen() {
  const workoutsQuery = useRecentWorkoutsQuery(RECENT_WORKOUT_COUNT);
  const refreshAll = useRefreshAll();
  const isInitialDownload = useIsInitialDownload();
  // The empty state has a Start button of its own.
  const isEmpty = workoutsQuery.data?.length === 0 && !isInitialDownload;
  return (
    <Screen kind="tab" title={<Logo />} actions={<NotificationBell />} onRefresh={refreshAll}>
      <WeekCard />
      <TodaySessionCard fallback={!isEmpty && !workoutsQuery.isPending && <StartCard />} />
      <LatestTipCard />
      <QueryBoundary query={workoutsQuery} skeleton={<ListSkeleton />}>
        {workouts => (isEmpty ? <NoWorkoutsState /> : <RecentWorkouts workouts={workouts} />)}
      </QueryBoundary>
    </Screen>
  );
}
