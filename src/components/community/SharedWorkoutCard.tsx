import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {getActivityType} from '../../domain/activityCatalog';
import type {SharedWorkout} from '../../domain/community';
import {useAthlete} from '../../hooks/useAthlete';
import {useModerationActions, useProfileAction} from '../../hooks/useModerationActions';
import {useRelativeTime} from '../../hooks/useRelativeTime';
import {ActionMenu, type MenuAction} from '../ActionMenu';
import {Card} from '../Card';
import {Row} from '../Layout';
import {PhotoGrid} from '../photos/PhotoGrid';
import {Touchable} from '../Touchable';
import {PersonLink} from './PersonRow';
import {ReactionBar} from './ReactionBar';
import {SharedWorkoutSummary} from './SharedWorkoutSummary';

interface SharedWorkoutCardProps {
  workout: SharedWorkout;
  /** Given on the workout's own screen, where the card is not a link to that screen. */
  onCommentPress?(): void;
}

function OwnerRow({workout}: {workout: SharedWorkout}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id: workoutId, owner} = workout;
  const caption = `${useRelativeTime(workout.startAt)} · ${getActivityType(workout.activityTypeId).name}`;
  const detailsAction: MenuAction = {
    title: t('feed.openDetails'),
    icon: 'chart-line',
    onPress: () => navigation.navigate('WorkoutDetail', {workoutId}, {pop: true}),
  };
  const actions = [
    useAthlete().id === owner.id && detailsAction,
    useProfileAction(owner.id),
    ...useModerationActions(owner, {contentKind: 'workout', contentId: workoutId}),
  ];
  return (
    <Row style={styles.ownerRow}>
      <PersonLink person={owner} caption={caption} />
      <ActionMenu
        title={workout.title}
        label={t('feed.actionsFor', {name: workout.title})}
        actions={actions}
      />
    </Row>
  );
}

export const SharedWorkoutCard = memo(function WorkoutCard({
  workout,
  onCommentPress,
}: SharedWorkoutCardProps) {
  const navigation = useNavigation();
  const isOwn = useAthlete().id === workout.owner.id;
  const openWorkout = () => navigation.navigate('SharedWorkout', {workoutId: workout.id});
  const summary = <SharedWorkoutSummary workout={workout} />;
  return (
    <Card>
      <OwnerRow workout={workout} />
      {onCommentPress ? summary : <Touchable onPress={openWorkout}>{summary}</Touchable>}
      {workout.photoIds?.length > 0 && (
        <PhotoGrid photoIds={workout.photoIds} workoutId={workout.id} isOwn={isOwn} />
      )}
      <ReactionBar workout={workout} onCommentPress={onCommentPress ?? openWorkout} />
    </Card>
  );
});

const styles = StyleSheet.create({ownerRow: {marginVertical: -2, marginRight: -10}});
