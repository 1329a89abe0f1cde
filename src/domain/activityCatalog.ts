import catalog from '../../server/waypace/activities/catalog.json';

export interface ActivityCategory {
  id: string;
  name: string;
  icon: string;
  maxSpeedMps: number;
  isOnFoot: boolean;
}

export interface ActivityType {
  id: number;
  name: string;
  category: string;
  activityFamily: string;
  met: number;
  usesGps: boolean;
  /** Search terms that the name lacks, separated by spaces. */
  keywords?: string;
  /** Ascending [minimum speed, MET] pairs, in the compendium's own unit. */
  metBySpeedMph?: number[][];
}

export const RUN_ACTIVITY_TYPE_ID = 1;
export const GENERIC_ACTIVITY_TYPE_ID = 12;
export const ACTIVITY_CATEGORIES: ActivityCategory[] = catalog.categories;
export const ACTIVITY_TYPES: ActivityType[] = catalog.activityTypes;
export const RUN_ACTIVITY_TYPE_IDS = ACTIVITY_TYPES.filter(
  type => type.activityFamily === 'run',
).map(type => type.id);

const activityTypesById = new Map(ACTIVITY_TYPES.map(type => [type.id, type]));
const categoriesById = new Map(ACTIVITY_CATEGORIES.map(category => [category.id, category]));

/** A synced or shared workout can have a type from a newer catalog, which counts as generic. */
export function getActivityType(activityTypeId: number): ActivityType {
  return activityTypesById.get(activityTypeId) ?? activityTypesById.get(GENERIC_ACTIVITY_TYPE_ID)!;
}

export function getActivityCategory(activityTypeId: number): ActivityCategory {
  return categoriesById.get(getActivityType(activityTypeId).category)!;
}

/** Whether a workout of this type can have a distance, measured or typed. */
export function hasDistance(activityTypeId: number): boolean {
  const {usesGps, activityFamily} = getActivityType(activityTypeId);
  return usesGps || ['run', 'walk', 'ride', 'swim', 'row'].includes(activityFamily);
}

export function isRun(activityTypeId: number): boolean {
  return getActivityType(activityTypeId).activityFamily === 'run';
}

export function isSwim(activityTypeId: number): boolean {
  return getActivityType(activityTypeId).activityFamily === 'swim';
}

/** Whether this type's speed is given as time per distance. */
export function usesPace(activityTypeId: number): boolean {
  return getActivityCategory(activityTypeId).isOnFoot || isSwim(activityTypeId);
}
