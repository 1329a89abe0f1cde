import {useMemo} from 'react';

import {analyzeWorkout, type WorkoutAnalysis} from '../../domain/analysis/workoutAnalysis';
import type {Workout} from '../../domain/workout';
import {useAthlete} from '../../hooks/useAthlete';
import {useTrackQuery} from '../../queries/workouts';

/** Null until the track has loaded, and for a workout without one. */
export function useWorkoutAnalysis(workout: Workout): WorkoutAnalysis | null {
  const {units} = useAthlete();
  const track = useTrackQuery(workout).data;
  return useMemo(
    () => (track ? analyzeWorkout(workout, track, units) : null),
    [workout, track, units],
  );
}
