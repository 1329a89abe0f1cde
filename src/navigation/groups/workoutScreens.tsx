// SLOT: the feature owner replaces this file.
import {RootStack} from '../RootStack';

export type WorkoutParamList = {
  WorkoutDetail: {workoutId: string};
  ManualEntry: {activityTypeId: number} | undefined;
};

export const workoutScreens = <RootStack.Group>{null}</RootStack.Group>;
