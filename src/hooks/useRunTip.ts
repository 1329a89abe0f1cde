import {useMemo} from 'react';

import {isRun} from '../domain/activityCatalog';
import {measureWorkoutTrack} from '../domain/analysis/workoutAnalysis';
import {addDays} from '../domain/dates';
import {type CoachingTip, findRunTip} from '../domain/plans/coachingTips';
import {calculateSplits} from '../domain/track/splits';
import {METERS_PER_DISTANCE_UNIT} from '../domain/units';
import type {Workout} from '../domain/workout';
import {useCurrentPlanQuery} from '../queries/plans';
import {useTrackQuery, useWorkoutsBetweenQuery} from '../queries/workouts';
import {useAthlete} from './useAthlete';
import {useRecentLoad} from './useLoadHistory';

const HISTORY_DAYS = 180;

/** The runs of the six months up to `lastDate`, newest first. Undefined while they load. */
export function useRunHistory(lastDate: string): Workout[] | undefined {
  const workouts = useWorkoutsBetweenQuery(addDays(lastDate, -HISTORY_DAYS), lastDate).data;
  return useMemo(() => workouts?.filter(workout => isRun(workout.activityTypeId)), [workouts]);
}

export function useRunTip(run: Workout): CoachingTip | null {
  const {units} = useAthlete();
  const runs = useRunHistory(run.localDate);
  const recentLoad = useRecentLoad();
  const {data: track, isLoading: isTrackLoading} = useTrackQuery(run);
  const sessions = useCurrentPlanQuery().data?.sessions;
  const sessionKind = sessions?.find(session => session.workoutId === run.id)?.kind;
  return useMemo(() => {
    if (!runs || !recentLoad || isTrackLoading) {
      return null;
    }
    const splits = track
      ? calculateSplits(measureWorkoutTrack(run, track), METERS_PER_DISTANCE_UNIT[units])
      : [];
    const earlierRuns = runs.filter(({startAt}) => Date.parse(startAt) < Date.parse(run.startAt));
    return findRunTip({run, earlierRuns, splits, sessionKind, recentLoad});
  }, [run, runs, track, isTrackLoading, sessionKind, recentLoad, units]);
}
