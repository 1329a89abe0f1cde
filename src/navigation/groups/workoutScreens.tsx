import type {TrimRange} from '../../domain/trim';
import {TrimWorkoutScreen} from '../../screens/TrimWorkout/TrimWorkoutScreen';
import {WorkoutDetailScreen} from '../../screens/WorkoutDetail/WorkoutDetailScreen';
import {WorkoutMapScreen} from '../../screens/WorkoutDetail/WorkoutMapScreen';
import {EditWorkoutScreen} from '../../screens/WorkoutForm/EditWorkoutScreen';
import {ManualEntryScreen} from '../../screens/WorkoutForm/ManualEntryScreen';
import {COVER_OPTIONS, RootStack} from '../RootStack';
import {progressScreens} from './progressScreens';

export type WorkoutParamList = {
  WorkoutDetail: {workoutId: string};
  WorkoutMap: {workoutId: string};
  EditWorkout: {workoutId: string};
  TrimWorkout: {workoutId: string; suggestedRange?: TrimRange};
  ManualEntry: {activityTypeId: number} | undefined;
};

export const workoutScreens = (
  <RootStack.Group>
    <RootStack.Screen name="WorkoutDetail" component={WorkoutDetailScreen} />
    <RootStack.Screen name="WorkoutMap" component={WorkoutMapScreen} />
    <RootStack.Screen name="EditWorkout" component={EditWorkoutScreen} />
    <RootStack.Screen name="TrimWorkout" component={TrimWorkoutScreen} options={COVER_OPTIONS} />
    <RootStack.Screen name="ManualEntry" component={ManualEntryScreen} />
    {progressScreens}
  </RootStack.Group>
);
