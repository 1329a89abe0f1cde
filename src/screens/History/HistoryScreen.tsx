import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, IconButton} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {EmptyState} from '../../components/EmptyState';
import {Column, Row} from '../../components/Layout';
import {QueryBoundary} from '../../components/QueryBoundary';
import {ListScreen} from '../../components/Screen';
import {CardSkeleton, ListSkeleton} from '../../components/Skeleton';
import {InitialDownloadBoundary} from '../../components/workout/InitialDownloadBoundary';
import {NoWorkoutsState} from '../../components/workout/NoWorkoutsState';
import type {HistoryPeriod} from '../../domain/history';
import {useRefreshAll} from '../../hooks/useRefreshAll';
import {useToday} from '../../hooks/useToday';
import type {HistoryStackParamList} from '../../navigation/tabs/HistoryStack';
import {useWorkoutWeeksQuery} from '../../queries/history';
import {SIZES} from '../../theme/sizes';
import {formatDateRange} from '../../utils/dateFormats';
import {FilterSheet} from './FilterSheet';
import type {FilterProps, HistoryFilter} from './historyFilter';
import {RecordsCard} from './RecordsCard';
import {TotalsCard} from './TotalsCard';
import {WeeklyZonesCard} from './WeeklyZonesCard';
import {WorkoutWeekCard} from './WorkoutWeekCard';

/** Pressing a chip removes its part of the filter. */
function FilterChips({filter: {activity, dateRange}, onChange}: FilterProps) {
  const today = useToday();
  return (
    <Row isWrapping gap={8}>
      {activity && (
        <Chip
          label={activity.label}
          actionIcon="close"
          isFloating
          onPress={() => onChange({dateRange})}
        />
      )}
      {dateRange && (
        <Chip
          label={formatDateRange(dateRange, today)}
          actionIcon="close"
          isFloating
          onPress={() => onChange({activity})}
        />
      )}
    </Row>
  );
}

function NoMatchesState({onClear}: {onClear(): void}) {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="magnify"
      title={t('history.noMatchesTitle')}
      message={t('history.noMatchesMessage')}>
      <Button label={t('history.clearFilter')} variant="secondary" onPress={onClear} />
    </EmptyState>
  );
}

export function HistoryScreen({
  navigation,
}: NativeStackScreenProps<HistoryStackParamList, 'History'>) {
  const {t} = useTranslation();
  const refreshAll = useRefreshAll();
  const [filter, setFilter] = useState<HistoryFilter>({});
  const [period, setPeriod] = useState<HistoryPeriod>('twelveWeeks');
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const {activity, dateRange} = filter;
  const isFiltered = activity !== undefined || dateRange !== undefined;
  const workoutFilter = {activityTypeIds: activity?.activityTypeIds, dateRange};
  const weeksQuery = useWorkoutWeeksQuery(workoutFilter);
  const {data: weeks = [], hasNextPage, fetchNextPage} = weeksQuery;
  const openRecords = (): void => navigation.navigate('Records');

  const header = (
    <Column gap={SIZES.cardMargin}>
      {isFiltered && <FilterChips filter={filter} onChange={setFilter} />}
      {weeks.length > 0 && (
        <InitialDownloadBoundary skeleton={<CardSkeleton />}>
          <TotalsCard filter={workoutFilter} period={period} onPeriodChange={setPeriod} />
        </InitialDownloadBoundary>
      )}
      {!isFiltered && <RecordsCard onOpen={openRecords} />}
    </Column>
  );

  return (
    <>
      <ListScreen
        // A new key returns the list to its top.
        key={JSON.stringify(workoutFilter)}
        kind="tab"
        title={t('tabs.HistoryTab')}
        actions={
          <>
            <IconButton
              icon="trophy-outline"
              label={t('records.title')}
              variant="onDark"
              onPress={openRecords}
            />
            <IconButton
              icon="tune-variant"
              label={t('history.filter')}
              variant="onDark"
              onPress={() => setIsFilterOpen(true)}
            />
          </>
        }
        onRefresh={refreshAll}
        data={weeks}
        keyExtractor={week => week.firstDate}
        renderItem={({item, index}) => (
          <Column gap={SIZES.cardMargin}>
            <WorkoutWeekCard week={item} isComplete={!hasNextPage || index < weeks.length - 1} />
            {index === 0 && !isFiltered && <WeeklyZonesCard />}
          </Column>
        )}
        initialNumToRender={3}
        windowSize={7}
        onEndReached={() => hasNextPage && fetchNextPage({cancelRefetch: false})}
        ListHeaderComponent={isFiltered || weeks.length > 0 ? header : null}
        ListEmptyComponent={
          <QueryBoundary query={weeksQuery} skeleton={<ListSkeleton />}>
            {() =>
              isFiltered ? (
                <NoMatchesState onClear={() => setFilter({})} />
              ) : (
                <InitialDownloadBoundary skeleton={<ListSkeleton />}>
                  <NoWorkoutsState />
                </InitialDownloadBoundary>
              )
            }
          </QueryBoundary>
        }
      />
      <FilterSheet
        filter={filter}
        onChange={setFilter}
        isVisible={isFilterOpen}
        onClose={() => setIsFilterOpen(false)}
      />
    </>
  );
}
