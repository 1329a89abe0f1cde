import {findLast} from 'lodash';

import {i18n} from '../../core/i18n';
import {isRun} from '../../domain/activityCatalog';
import {addDays} from '../../domain/dates';
import type {Units} from '../../domain/units';
import type {Workout} from '../../domain/workout';
import {useAthlete} from '../../hooks/useAthlete';
import {useIsInitialDownload} from '../../hooks/useIsInitialDownload';
import {useToday} from '../../hooks/useToday';
import {useRunTotalsQuery} from '../../queries/progress';
import {useRecordsQuery} from '../../queries/records';
import type {Records} from '../../services/api/records.api';
import {formatDistance, formatDuration} from '../../utils/format';

const MAX_AGE_DAYS = 2;

export interface Milestone {
  title: string;
  message: string;
}

/** The record at the longest race distance, or else the longest run. */
function describeRecords(records: Records['records'], units: Units): Milestone | null {
  const record = findLast(records, ({kind}) => kind !== 'longest') ?? records[0];
  if (!record) {
    return null;
  }
  const {kind, durationS, previousDurationS} = record;
  const values = {
    distance:
      kind === 'longest'
        ? formatDistance(record.distanceM, units).text
        : i18n.t(`records.nameInSentence.${kind}`),
    duration: formatDuration(durationS),
    previousDuration: formatDuration(previousDurationS ?? 0),
  };
  const effortKey = previousDurationS ? 'fastest' : 'firstEffort';
  const key = kind === 'longest' ? kind : effortKey;
  return {
    title: i18n.t(`milestone.${key}.title`, values),
    message: i18n.t(`milestone.${key}.message`, values),
  };
}

/** What there is to celebrate about a run of the last few days. A record is known after its sync. */
export function useMilestone(workout: Workout): Milestone | null {
  const {units} = useAthlete();
  const isRecent = workout.localDate >= addDays(useToday(), -MAX_AGE_DAYS);
  const runCount = useRunTotalsQuery().data?.runCount;
  const records = useRecordsQuery().data?.records ?? [];
  const isInitialDownload = useIsInitialDownload();
  if (!isRecent || !isRun(workout.activityTypeId) || isInitialDownload || !runCount) {
    return null;
  }
  return runCount === 1
    ? {title: i18n.t('milestone.firstRun.title'), message: i18n.t('milestone.firstRun.message')}
    : describeRecords(
        records.filter(({workoutId}) => workoutId === workout.id),
        units,
      );
}
