import {lowerFirst} from 'lodash';

import {i18n} from '../core/i18n';
import {getActivityType} from '../domain/activityCatalog';
import {getLocalStart, type WorkoutFields} from '../domain/workout';

function getDayPeriod(hour: number): 'night' | 'morning' | 'afternoon' | 'evening' {
  if (hour < 4 || hour >= 22) {
    return 'night';
  }
  if (hour < 12) {
    return 'morning';
  }
  return hour < 17 ? 'afternoon' : 'evening';
}

/** The name as it stands inside a sentence. An acronym such as "HIIT" keeps its case. */
export function formatInlineActivityName(activityTypeId: number): string {
  const {name} = getActivityType(activityTypeId);
  return /^[A-Z]{2}/.test(name) ? name : lowerFirst(name);
}

function formatTitle(activityTypeId: number, localHour: number): string {
  return i18n.t(`workout.defaultTitle.${getDayPeriod(localHour)}`, {
    activity: formatInlineActivityName(activityTypeId),
  });
}

/** For example "Morning run", by the phone's time zone. */
export function buildDefaultTitle(activityTypeId: number, startDate: Date): string {
  return formatTitle(activityTypeId, startDate.getHours());
}

/** The default title by the workout's own UTC offset. */
export function buildWorkoutTitle(
  workout: Pick<WorkoutFields, 'activityTypeId' | 'startAt' | 'utcOffsetMin'>,
): string {
  return formatTitle(workout.activityTypeId, getLocalStart(workout).hour());
}
