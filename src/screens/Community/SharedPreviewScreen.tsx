import {useTranslation} from 'react-i18next';

import {Card} from '../../components/Card';
import {SharedWorkoutCard} from '../../components/community/SharedWorkoutCard';
import {EmptyState} from '../../components/EmptyState';
import {List, ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {CardSkeleton} from '../../components/Skeleton';
import type {RootScreenProps} from '../../navigation/types';
import {useSharedWorkoutQuery} from '../../queries/sharedWorkouts';

export function SharedPreviewScreen({route, navigation}: RootScreenProps<'SharedPreview'>) {
  const {t} = useTranslation();
  const workoutQuery = useSharedWorkoutQuery(route.params.workoutId);
  const privacy = workoutQuery.data?.privacy;
  return (
    <Screen title={t('sharedPreview.title')}>
      <QueryBoundary query={workoutQuery} skeleton={<CardSkeleton height={320} />}>
        {workout =>
          workout && privacy !== 'private' ? (
            <SharedWorkoutCard workout={workout} />
          ) : (
            <EmptyState
              icon="eye-off-outline"
              {...t('sharedPreview.notShared', {returnObjects: true})}
            />
          )
        }
      </QueryBoundary>
      <Card>
        <Notice icon="shield-lock-outline" message={t('sharedPreview.explanation')} />
        <List>
          <ListRow
            icon="pencil-outline"
            title={t('sharedPreview.edit')}
            subtitle={privacy && t(`privacy.hint.${privacy}`)}
            onPress={() => navigation.navigate('EditWorkout', route.params)}
          />
          <ListRow
            icon="shield-home-outline"
            title={t('settings.privacyZones')}
            subtitle={t('settings.privacyZonesHint')}
            onPress={() => navigation.navigate('PrivacyZones')}
          />
        </List>
      </Card>
    </Screen>
  );
}
