import {groupBy} from 'lodash';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionList} from 'react-native';

import {
  ACTIVITY_CATEGORIES,
  ACTIVITY_TYPES,
  type ActivityType,
  GENERIC_ACTIVITY_TYPE_ID,
  getActivityCategory,
  getActivityType,
} from '../../domain/activityCatalog';
import {searchActivityTypes} from '../../domain/activitySearch';
import {useLoggedActivityTypeIds} from '../../queries/workouts';
import {createThemedStyles} from '../../theme/useTheme';
import {AppText} from '../AppText';
import {BottomSheet, type SheetProps} from '../BottomSheet';
import {Button} from '../Button';
import {EmptyState} from '../EmptyState';
import {TextField} from '../form/TextField';
import {getActivityIcon} from '../Icon';
import {ListRow} from '../ListRow';
import {Tag} from '../Tag';
import {CategoryChips} from './CategoryChips';

const RECENT_TYPE_COUNT = 4;

interface ActivitySection {
  key: string;
  title: string;
  data: ActivityType[];
}

interface ActivityListProps {
  onSelect(activityTypeId: number): void;
}

const typesByCategory = groupBy(ACTIVITY_TYPES, 'category');
const CATEGORY_SECTIONS: ActivitySection[] = ACTIVITY_CATEGORIES.map(({id, name}) => ({
  key: id,
  title: name,
  data: typesByCategory[id] ?? [],
}));

function useSections(query: string, categoryId: string | null): ActivitySection[] {
  const {t} = useTranslation();
  const loggedTypeIds = useLoggedActivityTypeIds();
  const sections = useMemo(() => {
    if (query) {
      return [
        {key: 'matches', title: t('activityPicker.matches'), data: searchActivityTypes(query)},
      ];
    }
    if (categoryId) {
      return CATEGORY_SECTIONS.filter(({key}) => key === categoryId);
    }
    const data = loggedTypeIds.slice(0, RECENT_TYPE_COUNT).map(getActivityType);
    return [{key: 'recent', title: t('activityPicker.recent'), data}, ...CATEGORY_SECTIONS];
  }, [query, categoryId, loggedTypeIds, t]);
  return sections.filter(({data}) => data.length > 0);
}

function ActivityList({onSelect}: ActivityListProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  const [categoryId, setCategoryId] = useState<string | null>(null);
  const query = searchText.trim();
  const sections = useSections(query, categoryId);
  return (
    <>
      <TextField
        label={t('activityPicker.search')}
        isLabelHidden
        icon="magnify"
        inputMode="search"
        autoCorrect={false}
        maxLength={60}
        value={searchText}
        onChangeText={setSearchText}
      />
      {!query && <CategoryChips value={categoryId} onChange={setCategoryId} />}
      <SectionList
        // A new key returns the list to its top.
        key={query || categoryId}
        sections={sections}
        initialNumToRender={14}
        windowSize={5}
        stickySectionHeadersEnabled
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        renderSectionHeader={({section}) => (
          <AppText role="heading" variant="captionStrong" color="textMuted" style={styles.heading}>
            {section.title}
          </AppText>
        )}
        renderItem={({item, section}) => (
          <ListRow
            icon={getActivityIcon(item.id)}
            title={item.name}
            subtitle={section.key === item.category ? undefined : getActivityCategory(item.id).name}
            trailing={item.usesGps && <Tag label={t('activityPicker.gps')} tone="neutral" />}
            onPress={() => onSelect(item.id)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            illustration="search"
            title={t('activityPicker.emptyTitle')}
            message={t('activityPicker.emptyMessage')}>
            <Button
              label={t('activityPicker.useGeneric')}
              variant="secondary"
              onPress={() => onSelect(GENERIC_ACTIVITY_TYPE_ID)}
            />
          </EmptyState>
        }
      />
    </>
  );
}

export function ActivityPicker({onSelect, ...sheetProps}: SheetProps & ActivityListProps) {
  const {t} = useTranslation();

  function selectActivityType(activityTypeId: number): void {
    sheetProps.onClose();
    onSelect(activityTypeId);
  }

  return (
    <BottomSheet title={t('activityPicker.title')} hasOwnScrolling {...sheetProps}>
      <ActivityList onSelect={selectActivityType} />
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  heading: {paddingVertical: 8, backgroundColor: colors.surface},
}));
