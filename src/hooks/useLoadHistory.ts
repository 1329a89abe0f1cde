import {useMemo} from 'react';

import {addDays} from '../domain/dates';
import {
  assessLoad,
  LOAD_HISTORY_DAYS,
  type LoadHistory,
  type LoadWeek,
} from '../domain/progress/load';
import {useCurrentPlanQuery} from '../queries/plans';
import {useFirstWorkoutDateQuery, useProgressQuery} from '../queries/progress';
import {useWorkoutsBetweenQuery} from '../queries/workouts';
import {useIsInitialDownload} from './useIsInitialDownload';
import {useToday} from './useToday';

/** From SQLite, so a workout counts at once, also offline. Undefined while workouts are missing. */
export function useLoadHistory(): LoadHistory | undefined {
  const today = useToday();
  const workouts = useWorkoutsBetweenQuery(addDays(today, -LOAD_HISTORY_DAYS), today).data;
  const firstDate = useFirstWorkoutDateQuery().data;
  const estimatedEfforts = useProgressQuery().data?.estimatedEfforts;
  const plan = useCurrentPlanQuery().data ?? null;
  const isInitialDownload = useIsInitialDownload();
  return useMemo(
    () =>
      workouts && firstDate !== undefined && !isInitialDownload
        ? {workouts, firstDate, estimatedEfforts: estimatedEfforts ?? {}, plan}
        : undefined,
    [workouts, firstDate, estimatedEfforts, plan, isInitialDownload],
  );
}

/** The seven days up to today. */
export function useRecentLoad(): LoadWeek | undefined {
  const history = useLoadHistory();
  const today = useToday();
  return useMemo(() => history && assessLoad(history, today), [history, today]);
}
