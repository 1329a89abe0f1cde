import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Card} from '../../components/Card';
import {List, ListRow} from '../../components/ListRow';
import type {Workout} from '../../domain/workout';
import {useSharedWorkoutQuery} from '../../queries/sharedWorkouts';
import {useSharedPreviewAction} from './useSharedPreviewAction';

function ReactionsRow({workoutId}: {workoutId: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const workout = useSharedWorkoutQuery(workoutId).data;
  return workout ? (
    <ListRow
      icon="heart-outline"
      title={t('sharedWorkout.reactions')}
      subtitle={`${t('feed.likes', {count: workout.likeCount})} · ${t('feed.comments', {count: workout.commentCount})}`}
      onPress={() => navigation.navigate('SharedWorkout', {workoutId})}
    />
  ) : null;
}

export function WorkoutSocialCard({workout}: {workout: Workout}) {
  const {t} = useTranslation();
  const previewAction = useSharedPreviewAction(workout);
  return (
    previewAction && (
      <Card title={t('tabs.CommunityTab')}>
        <List>
          <ReactionsRow workoutId={workout.id} />
          <ListRow {...previewAction} />
        </List>
      </Card>
    )
  );
}
