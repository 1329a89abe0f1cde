import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {CommentThreadScreen} from '../../components/comments/CommentThreadScreen';
import {SharedWorkoutCard} from '../../components/community/SharedWorkoutCard';
import {MissingContent} from '../../components/MissingContent';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {CardSkeleton} from '../../components/Skeleton';
import type {SharedWorkout} from '../../domain/community';
import {useAthlete} from '../../hooks/useAthlete';
import type {RootScreenProps} from '../../navigation/types';
import {useSharedWorkoutQuery} from '../../queries/sharedWorkouts';

function WorkoutThread({workout, onRefresh}: {workout: SharedWorkout; onRefresh(): void}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const likesAction = {
    label: t('comments.seeLikes', {count: workout.likeCount}),
    onPress: () => navigation.navigate('PeopleList', {kind: 'likes', workoutId: workout.id}),
  };
  return (
    <CommentThreadScreen
      title={t('sharedWorkout.title')}
      thread={{kind: 'workout', id: workout.id}}
      canDeleteAll={useAthlete().id === workout.owner.id}
      headingAction={workout.likeCount > 0 ? likesAction : undefined}
      renderSubject={focusComposer => (
        <SharedWorkoutCard workout={workout} onCommentPress={focusComposer} />
      )}
      onRefresh={onRefresh}
    />
  );
}

export function SharedWorkoutScreen({route}: RootScreenProps<'SharedWorkout'>) {
  const {t} = useTranslation();
  const workoutQuery = useSharedWorkoutQuery(route.params.workoutId);
  if (workoutQuery.data) {
    return (
      <WorkoutThread
        key={route.params.workoutId}
        workout={workoutQuery.data}
        onRefresh={workoutQuery.refetch}
      />
    );
  }
  return (
    <Screen title={t('sharedWorkout.title')}>
      <QueryBoundary query={workoutQuery} skeleton={<CardSkeleton height={320} />}>
        {() => (
          <MissingContent
            illustration="missing"
            {...t('sharedWorkout.missing', {returnObjects: true})}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
