import {isEmpty, isEqual, zip} from 'lodash';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';

import {BottomSheet} from '../../components/BottomSheet';
import {Chip} from '../../components/Chip';
import {TextField} from '../../components/form/TextField';
import {List, RadioRow} from '../../components/ListRow';
import {CORNER_OVERLAP} from '../../components/Screen';
import {i18n} from '../../core/i18n';
import type {DistanceRange} from '../../domain/routes/route';
import {METERS_PER_DISTANCE_UNIT, type Units} from '../../domain/units';
import {useAthlete} from '../../hooks/useAthlete';
import type {RouteFilter} from '../../hooks/useRouteResults';
import {SIZES} from '../../theme/sizes';
import {formatShortDistance} from '../../utils/format';

const LIST_NAMES = ['nearby', 'saved', 'mine'] as const;
const RANGE_BOUNDS = {metric: [3, 6, 12, 20], imperial: [2, 4, 8, 12]};
const MAX_SEARCH_LENGTH = 100;

function buildDistanceRanges(units: Units): DistanceRange[] {
  const boundsM = RANGE_BOUNDS[units].map(bound => bound * METERS_PER_DISTANCE_UNIT[units]);
  const boundPairs = zip([undefined, ...boundsM], boundsM);
  return [{}, ...boundPairs.map(([minDistanceM, maxDistanceM]) => ({minDistanceM, maxDistanceM}))];
}

function formatDistanceRange({minDistanceM, maxDistanceM}: DistanceRange, units: Units): string {
  const min = minDistanceM && formatShortDistance(minDistanceM, units);
  const max = maxDistanceM && formatShortDistance(maxDistanceM, units);
  if (min && max) {
    return i18n.t('routes.range.between', {min: min.value, max: max.text});
  }
  if (min) {
    return i18n.t('routes.range.over', {min: min.text});
  }
  return max ? i18n.t('routes.range.upTo', {max: max.text}) : i18n.t('routes.range.any');
}

interface RouteFiltersProps {
  filter: RouteFilter;
  onChange(changes: Partial<RouteFilter>): void;
  /** A field that the user has just opened takes the focus. */
  searchField: 'shown' | 'opened' | 'hidden';
  onSearchBlur(): void;
  /** Shown in place of the chips. */
  suggestions: ReactNode;
}

export function RouteFilters({
  filter,
  onChange,
  searchField,
  onSearchBlur,
  suggestions,
}: RouteFiltersProps) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasRange = !isEmpty(filter.distanceRange);
  return (
    <View style={styles.filters}>
      {searchField !== 'hidden' && (
        <TextField
          label={t('routes.searchLabel')}
          isLabelHidden
          icon="magnify"
          inputMode="search"
          autoFocus={searchField === 'opened'}
          autoCorrect={false}
          clearButtonMode="while-editing"
          maxLength={MAX_SEARCH_LENGTH}
          value={filter.text}
          onChangeText={text => onChange({text})}
          onBlur={onSearchBlur}
          style={styles.search}
        />
      )}
      {suggestions || (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.chips}>
          {LIST_NAMES.map(listName => (
            <Chip
              key={listName}
              label={t(`routes.lists.${listName}`)}
              isSelected={listName === filter.listName}
              isFloating
              onPress={() => onChange({listName})}
            />
          ))}
          <Chip
            label={
              hasRange ? formatDistanceRange(filter.distanceRange, units) : t('metrics.distance')
            }
            actionIcon="chevron-down"
            isSelected={hasRange}
            isFloating
            onPress={() => setIsSheetOpen(true)}
          />
        </ScrollView>
      )}
      <BottomSheet
        title={t('routes.range.title')}
        isVisible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}>
        <List>
          {buildDistanceRanges(units).map((distanceRange, index) => (
            <RadioRow
              key={index}
              title={formatDistanceRange(distanceRange, units)}
              isSelected={isEqual(distanceRange, filter.distanceRange)}
              onPress={() => {
                onChange({distanceRange});
                setIsSheetOpen(false);
              }}
            />
          ))}
        </List>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  filters: {zIndex: 1, marginTop: CORNER_OVERLAP + SIZES.cardMargin},
  search: {marginHorizontal: SIZES.cardMargin},
  chips: {gap: 6, paddingVertical: 4, paddingHorizontal: SIZES.cardMargin},
});
