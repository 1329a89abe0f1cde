import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {ChallengesCard} from '../../components/challenges/ChallengesCard';
import {List} from '../../components/ListRow';
import {Logo} from '../../components/Logo';
import {EmailReminder} from '../../components/profile/EmailReminder';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {ListSkeleton} from '../../components/Skeleton';
import {InitialDownloadBoundary} from '../../components/workout/InitialDownloadBoundary';
import {WorkoutRow} from '../../components/workout/WorkoutRow';
import type {Workout} from '../../domain/workout';
import {useIsInitialDownload} from '../../hooks/useIsInitialDownload';
import {useRefreshAll} from '../../hooks/useRefreshAll';
import {useActivePlan} from '../../queries/plans';
import {useRecentWorkoutsQuery} from '../../queries/workouts';
import {LatestTipCard} from './LatestTipCard';
import {NotificationBell} from './NotificationBell';
import {ProgressLinkCard} from './ProgressLinkCard';
import {TodayCard} from './TodayCard';
import {WeekOverview} from './WeekOverview';

const RECENT_WORKOUT_COUNT = 5;

function RecentWorkouts({workouts}: {workouts: Workout[]}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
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
  const {t} = useTranslation();
  const hasPlan = useActivePlan() !== null;
  const workoutsQuery = useRecentWorkoutsQuery(RECENT_WORKOUT_COUNT);
  const refreshAll = useRefreshAll();
  const isInitialDownload = useIsInitialDownload();
  const isEmpty = workoutsQuery.data?.length === 0 && !isInitialDownload;
  return (
    <Screen kind="tab" title={<Logo />} actions={<NotificationBell />} onRefresh={refreshAll}>
      <WeekOverview isHistoryEmpty={isEmpty}>
        {!workoutsQuery.isPending && <TodayCard isHistoryEmpty={isEmpty} />}
      </WeekOverview>
      <EmailReminder />
      <ChallengesCard />
      <LatestTipCard />
      <ProgressLinkCard />
      <QueryBoundary query={workoutsQuery} skeleton={<ListSkeleton />}>
        {workouts =>
          workouts.length > 0 ? (
            <RecentWorkouts workouts={workouts} />
          ) : (
            <InitialDownloadBoundary skeleton={<ListSkeleton />}>
              {/* Without a plan, today's card says this. */}
              {hasPlan && (
                <Card title={t('home.emptyTitle')}>
                  <AppText color="textMuted">{t('home.emptyMessage')}</AppText>
                </Card>
              )}
            </InitialDownloadBoundary>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
