import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {type FlatList, StyleSheet, type TextInput} from 'react-native';

import {Button} from '../../components/Button';
import {CardCell} from '../../components/CardCell';
import {SharedWorkoutCard} from '../../components/community/SharedWorkoutCard';
import {EmptyState} from '../../components/EmptyState';
import {Column} from '../../components/Layout';
import {QueryBoundary} from '../../components/QueryBoundary';
import {ListScreen, Screen} from '../../components/Screen';
import {CardSkeleton} from '../../components/Skeleton';
import type {SharedWorkout, WorkoutComment} from '../../domain/community';
import {useAthlete} from '../../hooks/useAthlete';
import type {RootScreenProps} from '../../navigation/types';
import {useComments} from '../../queries/comments';
import {useSharedWorkoutQuery} from '../../queries/sharedWorkouts';
import {SIZES} from '../../theme/sizes';
import {CommentComposer} from './CommentComposer';
import {CommentRow} from './CommentRow';
import {CommentsHeading} from './CommentsHeading';

function WorkoutThread({workout, onRefresh}: {workout: SharedWorkout; onRefresh(): void}) {
  const {t} = useTranslation();
  const {id: userId} = useAthlete();
  const {query, refreshList, addComment, deleteComment} = useComments(workout.id, useAthlete());
  const comments = [...(query.data ?? [])].reverse();
  const inputRef = useRef<TextInput>(null);
  const listRef = useRef<FlatList<WorkoutComment>>(null);
  const hasNewCommentRef = useRef(false);

  function scrollToNewComment(_width: number, height: number): void {
    if (hasNewCommentRef.current) {
      hasNewCommentRef.current = false;
      listRef.current?.scrollToOffset({offset: height, animated: false});
    }
  }

  return (
    <ListScreen
      ref={listRef}
      title={t('sharedWorkout.title')}
      data={comments}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <Column gap={SIZES.cardMargin}>
          <SharedWorkoutCard workout={workout} onCommentPress={() => inputRef.current?.focus()} />
          <CommentsHeading workout={workout} query={query} />
        </Column>
      }
      renderItem={({item: comment, index}) => (
        <CardCell isLast={index === comments.length - 1}>
          <CommentRow
            comment={comment}
            isDeletable={userId === comment.author.id || userId === workout.owner.id}
            onDelete={() => deleteComment(comment.id)}
          />
        </CardCell>
      )}
      footer={
        <CommentComposer
          inputRef={inputRef}
          onSubmit={text => {
            hasNewCommentRef.current = true;
            addComment(text);
          }}
        />
      }
      onContentSizeChange={scrollToNewComment}
      onRefresh={() => {
        onRefresh();
        return refreshList();
      }}
    />
  );
}

export function SharedWorkoutScreen({route, navigation}: RootScreenProps<'SharedWorkout'>) {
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
          <EmptyState icon="eye-off-outline" {...t('sharedWorkout.missing', {returnObjects: true})}>
            <Button label={t('common.goBack')} variant="secondary" onPress={navigation.goBack} />
          </EmptyState>
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({content: {gap: 0}});
