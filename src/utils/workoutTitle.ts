import {lowerFirst} from 'lodash';

import {i18n} from '../core/i18n';
import {getActivityType} from '../domain/activityCatalog';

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

/** For example "Morning run". */
export function buildDefaultTitle(activityTypeId: number, startDate: Date): string {
  return i18n.t(`workout.defaultTitle.${getDayPeriod(startDate.getHours())}`, {
    activity: formatInlineActivityName(activityTypeId),
  });
}
