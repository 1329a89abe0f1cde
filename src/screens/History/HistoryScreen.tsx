import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, IconButton} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {TextField} from '../../components/form/TextField';
import {Column} from '../../components/Layout';
import {QueryBoundary} from '../../components/QueryBoundary';
import {ListScreen} from '../../components/Screen';
import {CardSkeleton, ListSkeleton} from '../../components/Skeleton';
import {InitialDownloadBoundary} from '../../components/workout/InitialDownloadBoundary';
import {NoWorkoutsState} from '../../components/workout/NoWorkoutsState';
import {getPeriodRange, type HistoryPeriod} from '../../domain/history';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useRefreshAll} from '../../hooks/useRefreshAll';
import {useToday} from '../../hooks/useToday';
import {useWorkoutWeeksQuery} from '../../queries/history';
import {useFirstWorkoutDateQuery} from '../../queries/progress';
import {SIZES} from '../../theme/sizes';
import {FilterChips} from './FilterChips';
import {FilterSheet} from './FilterSheet';
import type {HistoryFilter} from './historyFilter';
import {RecordsCard} from './RecordsCard';
import {TotalsCard} from './TotalsCard';
import {WeeklyZonesCard} from './WeeklyZonesCard';
import {WorkoutWeekCard} from './WorkoutWeekCard';

const ALL_TIME: HistoryPeriod = {unit: 'all', offset: 0};
const MAX_SEARCH_LENGTH = 100;

function NoMatchesState({isFiltered, onClear}: {isFiltered: boolean; onClear(): void}) {
  const {t} = useTranslation();
  const textKey = isFiltered ? 'noMatches' : 'emptyPeriod';
  return (
    <EmptyState
      illustration={isFiltered ? 'search' : 'calendar'}
      title={t(`history.${textKey}.title`)}
      message={t(`history.${textKey}.message`)}>
      <Button label={t(`history.${textKey}.action`)} variant="secondary" onPress={onClear} />
    </EmptyState>
  );
}

function HistoryActions({onOpenFilter}: {onOpenFilter(): void}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <IconButton
        icon="chart-line"
        label={t('progress.title')}
        variant="onDark"
        onPress={() => navigation.navigate('Progress')}
      />
      <IconButton
        icon="tune-variant"
        label={t('history.filter')}
        variant="onDark"
        onPress={onOpenFilter}
      />
    </>
  );
}

/** The totals and the rows read one filter, so the totals always cover the rows. */
export function HistoryScreen() {
  const {t} = useTranslation();
  const today = useToday();
  const refreshAll = useRefreshAll();
  const [filter, setFilter] = useState<HistoryFilter>({});
  const [period, setPeriod] = useState(ALL_TIME);
  const [typedText, setTypedText] = useState('');
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const searchText = useDebouncedValue(typedText.trim());
  const firstWorkoutDate = useFirstWorkoutDateQuery().data;

  const dateRange = filter.dateRange ?? getPeriodRange(period, today);
  const workoutFilter = {activityTypeIds: filter.activity?.activityTypeIds, dateRange, searchText};
  const weeksQuery = useWorkoutWeeksQuery(workoutFilter);
  const {data: weeks = [], hasNextPage, fetchNextPage} = weeksQuery;
  const hasChips = filter.activity !== undefined || filter.dateRange !== undefined;
  const isFiltered = hasChips || searchText !== '';
  const isNarrowed = isFiltered || dateRange !== undefined;

  function changeSearchText(text: string): void {
    // A new search looks everywhere.
    if (typedText === '') {
      setPeriod(ALL_TIME);
    }
    setTypedText(text);
  }

  function showAllWorkouts(): void {
    setFilter({});
    setPeriod(ALL_TIME);
    setTypedText('');
  }

  const header = firstWorkoutDate ? (
    <Column gap={SIZES.cardMargin}>
      <TextField
        label={t('history.search')}
        isLabelHidden
        icon="magnify"
        inputMode="search"
        clearButtonMode="while-editing"
        autoCorrect={false}
        maxLength={MAX_SEARCH_LENGTH}
        value={typedText}
        onChangeText={changeSearchText}
      />
      {hasChips && <FilterChips filter={filter} onChange={setFilter} />}
      {(weeks.length > 0 || !isFiltered || period.unit !== 'all') && (
        <InitialDownloadBoundary skeleton={<CardSkeleton />}>
          <TotalsCard
            filter={workoutFilter}
            period={filter.dateRange ? null : period}
            firstWorkoutDate={firstWorkoutDate}
            isCompact={searchText !== '' && period.unit === 'all'}
            onPeriodChange={setPeriod}
            onDaySelect={date =>
              setFilter({...filter, dateRange: {firstDate: date, lastDate: date}})
            }
          />
        </InitialDownloadBoundary>
      )}
      {!isNarrowed && <RecordsCard />}
    </Column>
  ) : null;

  return (
    <>
      <ListScreen
        // A new key returns the list to its top.
        key={JSON.stringify(filter)}
        kind="tab"
        title={t('tabs.HistoryTab')}
        actions={<HistoryActions onOpenFilter={() => setIsFilterOpen(true)} />}
        onRefresh={refreshAll}
        data={weeks}
        keyExtractor={week => week.firstDate}
        renderItem={({item, index}) => (
          <Column gap={SIZES.cardMargin}>
            <WorkoutWeekCard week={item} isComplete={!hasNextPage || index < weeks.length - 1} />
            {index === 0 && !isNarrowed && <WeeklyZonesCard />}
          </Column>
        )}
        initialNumToRender={3}
        windowSize={7}
        onEndReached={() => hasNextPage && fetchNextPage({cancelRefetch: false})}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <QueryBoundary query={weeksQuery} skeleton={<ListSkeleton />}>
            {() => (
              <InitialDownloadBoundary skeleton={<ListSkeleton />}>
                {isNarrowed ? (
                  <NoMatchesState isFiltered={isFiltered} onClear={showAllWorkouts} />
                ) : (
                  <NoWorkoutsState />
                )}
              </InitialDownloadBoundary>
            )}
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
