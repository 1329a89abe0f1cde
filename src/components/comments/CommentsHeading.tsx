import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {WorkoutComment} from '../../domain/community';
import type {PagedList} from '../../queries/paging';
import {AppText} from '../AppText';
import {Button, type ButtonProps} from '../Button';
import {Card} from '../Card';
import {QueryBoundary} from '../QueryBoundary';
import {ListSkeleton} from '../Skeleton';

interface CommentsHeadingProps extends Pick<PagedList<WorkoutComment>, 'query'> {
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
  onShowEarlier(): void;
}

/** The top of the comments card, or the whole card while it has no rows. */
export function CommentsHeading({query, action, onShowEarlier}: CommentsHeadingProps) {
  const {t} = useTranslation();

  function showEarlier(): void {
    onShowEarlier();
    query.fetchNextPage();
  }

  return (
    <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={2} />}>
      {comments => (
        <Card
          title={t('comments.title')}
          action={action}
          style={comments.length > 0 && styles.openCard}>
          {comments.length === 0 && <AppText color="textMuted">{t('comments.empty')}</AppText>}
          {query.hasNextPage && (
            <Button
              label={t('comments.showEarlier')}
              variant="muted"
              isCompact
              isLoading={query.isFetchingNextPage}
              onPress={showEarlier}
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
