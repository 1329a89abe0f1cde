import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {QueryBoundary} from '../../components/QueryBoundary';
import {ListSkeleton} from '../../components/Skeleton';
import type {SharedWorkout, WorkoutComment} from '../../domain/community';
import type {PagedList} from '../../queries/paging';

interface CommentsHeadingProps extends Pick<PagedList<WorkoutComment>, 'query'> {
  workout: SharedWorkout;
}

/** The top of the comments card, or the whole card while it has no rows. */
export function CommentsHeading({workout, query}: CommentsHeadingProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const likesAction = {
    label: t('comments.seeLikes', {count: workout.likeCount}),
    onPress: () => navigation.navigate('PeopleList', {kind: 'likes', workoutId: workout.id}),
  };
  return (
    <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={2} />}>
      {comments => (
        <Card
          title={t('comments.title')}
          action={workout.likeCount > 0 ? likesAction : undefined}
          style={comments.length > 0 && styles.openCard}>
          {comments.length === 0 && <AppText color="textMuted">{t('comments.empty')}</AppText>}
          {query.hasNextPage && (
            <Button
              label={t('comments.showEarlier')}
              variant="muted"
              isCompact
              isLoading={query.isFetchingNextPage}
              onPress={query.fetchNextPage}
            />
          )}
        </Card>
      )}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  openCard: {paddingBottom: 12, borderBottomLeftRadius: 0, borderBottomRightRadius: 0},
});
