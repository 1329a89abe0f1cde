// SLOT: the feature owner replaces this file.
import type {ReactNode} from 'react';
import type {Workout} from '../../domain/workout';

export function WorkoutZonesCard(_props: {workout: Workout}): ReactNode {
  return null;
}
