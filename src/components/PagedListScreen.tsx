import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {PagedList} from '../queries/paging';
import {SIZES} from '../theme/sizes';
import {Button} from './Button';
import {CardCell} from './CardCell';
import {MAP_LIST_PROPS} from './CardMap';
import {QueryBoundary} from './QueryBoundary';
import {ListScreen} from './Screen';
import {CardSkeleton, ListSkeleton} from './Skeleton';

interface PagedListScreenProps<Item> extends Omit<
  ComponentProps<typeof ListScreen<Item>>,
  'data' | 'renderItem'
> {
  list: PagedList<Item>;
  /** `rows` join into one card. */
  layout: 'cards' | 'rows';
  emptyState: ReactElement;
  renderItem(item: Item): ReactElement;
}

/** A list that loads its next page on scrolling, with its loading, error and offline states. */
export function PagedListScreen<Item extends {id: string}>({
  list: {query, refreshList},
  layout,
  emptyState,
  renderItem,
  ...screenProps
}: PagedListScreenProps<Item>) {
  const {t} = useTranslation();
  const items = query.data ?? [];
  const hasRows = layout === 'rows';

  function loadNextPage(): void {
    query.fetchNextPage();
  }

  return (
    <ListScreen
      data={items}
      renderItem={({item, index}) =>
        hasRows ? (
          <CardCell isFirst={index === 0} isLast={index === items.length - 1}>
            {renderItem(item)}
          </CardCell>
        ) : (
          renderItem(item)
        )
      }
      {...(hasRows
        ? {
            contentContainerStyle: styles.rows,
            ListHeaderComponentStyle: styles.header,
            ListFooterComponentStyle: styles.footer,
          }
        : MAP_LIST_PROPS)}
      ListEmptyComponent={
        <QueryBoundary
          query={query}
          skeleton={hasRows ? <ListSkeleton /> : <CardSkeleton height={320} />}>
          {() => emptyState}
        </QueryBoundary>
      }
      ListFooterComponent={
        query.hasNextPage ? (
          <Button
            label={t(query.isFetchNextPageError ? 'common.retry' : 'common.showMore')}
            variant="floating"
            isLoading={query.isFetchingNextPage}
            isDisabled={query.isPaused}
            onPress={loadNextPage}
          />
        ) : null
      }
      onEndReached={query.hasNextPage && !query.isFetching && !query.isError ? loadNextPage : null}
      onRefresh={refreshList}
      {...screenProps}
    />
  );
}

const styles = StyleSheet.create({
  rows: {gap: 0},
  header: {marginBottom: SIZES.cardMargin},
  footer: {marginTop: SIZES.cardMargin},
});
