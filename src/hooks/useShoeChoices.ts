import {getActivityCategory} from '../domain/activityCatalog';
import type {ShoeSummary} from '../domain/shoes';
import {useShoesQuery} from '../queries/shoes';

/** The most recently used pair first. A retired pair is included only if it is `selectedId`. */
export function useShoeChoices(activityTypeId: number, selectedId?: string | null): ShoeSummary[] {
  const {data: shoes = []} = useShoesQuery();
  return getActivityCategory(activityTypeId).isOnFoot
    ? shoes.filter(({id, isRetired}) => !isRetired || id === selectedId)
    : shoes.filter(({id}) => id === selectedId);
}
