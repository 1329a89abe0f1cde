import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {List, ListRow} from '../../components/ListRow';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {CardSkeleton} from '../../components/Skeleton';
import {InitialDownloadBoundary} from '../../components/workout/InitialDownloadBoundary';
import {StartButtons} from '../../components/workout/StartButtons';
import {useRefreshAll} from '../../hooks/useRefreshAll';
import {useFirstWorkoutDateQuery, useProgressQuery, useRunMapQuery} from '../../queries/progress';
import {FitnessCard} from './FitnessCard';
import {GoalsCard} from './GoalsCard';
import {LoadCard} from './LoadCard';
import {SteadyPaceCard} from './SteadyPaceCard';
import {TrophiesCard} from './TrophiesCard';
import {YearBestsCard} from './YearBestsCard';
import {YearCard} from './YearCard';

const SKELETON = <CardSkeleton height={320} />;

function LinksCard() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  // Loaded here, so that the map also opens offline.
  useRunMapQuery();
  return (
    <Card>
      <List>
        <ListRow
          icon="map-marker-path"
          title={t('runMap.title')}
          subtitle={t('runMap.private')}
          onPress={() => navigation.navigate('RunMap')}
        />
        <ListRow
          icon="trophy-outline"
          title={t('records.title')}
          onPress={() => navigation.navigate('Records')}
        />
      </List>
    </Card>
  );
}

function ProgressCards() {
  const progressQuery = useProgressQuery();
  const progress = progressQuery.data;
  const steadyPaceCard = progress && <SteadyPaceCard steadySpeed={progress.steadySpeed} />;
  // Without a trend the card only says what it needs, which most beginners cannot supply.
  const hasSteadyTrend = Boolean(progress?.steadySpeed.trends.length);
  return (
    <>
      <QueryBoundary query={progressQuery} skeleton={SKELETON}>
        {data => <FitnessCard {...data} />}
      </QueryBoundary>
      <LoadCard />
      <TrophiesCard />
      <GoalsCard />
      {hasSteadyTrend && steadyPaceCard}
      <YearCard />
      {progress && <YearBestsCard yearBests={progress.yearBests} />}
      <LinksCard />
      {!hasSteadyTrend && steadyPaceCard}
    </>
  );
}

function NoProgressState() {
  const {t} = useTranslation();
  return (
    <>
      <EmptyState
        illustration="progress"
        title={t('progress.emptyTitle')}
        message={t('progress.emptyMessage')}>
        <StartButtons />
      </EmptyState>
      <GoalsCard />
    </>
  );
}

export function ProgressScreen() {
  const {t} = useTranslation();
  const firstDateQuery = useFirstWorkoutDateQuery();
  return (
    <Screen title={t('progress.title')} onRefresh={useRefreshAll()}>
      <InitialDownloadBoundary skeleton={SKELETON}>
        <QueryBoundary query={firstDateQuery} skeleton={SKELETON}>
          {firstDate => (firstDate ? <ProgressCards /> : <NoProgressState />)}
        </QueryBoundary>
      </InitialDownloadBoundary>
    </Screen>
  );
}
