import type {Option} from '../../components/SegmentedControl';
import {i18n} from '../../core/i18n';
import {ACTIVITY_CATEGORIES, ACTIVITY_TYPES} from '../../domain/activityCatalog';
import type {DateRange} from '../../domain/history';

interface ActivityOption extends Option<string> {
  activityTypeIds: number[];
}

export interface HistoryFilter {
  activity?: ActivityOption;
  dateRange?: DateRange;
}

export interface FilterProps {
  filter: HistoryFilter;
  onChange(filter: HistoryFilter): void;
}

/** Each logged type, preceded by its whole category where that has several logged types. */
export function listActivityOptions(loggedTypeIds: number[]): ActivityOption[] {
  return ACTIVITY_CATEGORIES.flatMap(category => {
    const activityTypes = ACTIVITY_TYPES.filter(type => type.category === category.id);
    const typeOptions = activityTypes
      .filter(({id}) => loggedTypeIds.includes(id))
      .map(({id, name}) => ({value: String(id), label: name, activityTypeIds: [id]}));
    const categoryOption = {
      value: category.id,
      label: i18n.t('history.wholeCategory', {category: category.name.toLowerCase()}),
      activityTypeIds: activityTypes.map(({id}) => id),
    };
    return typeOptions.length > 1 ? [categoryOption, ...typeOptions] : typeOptions;
  });
}
