import type {RecordingOptions} from '../../domain/recording/recording';
import type {WorkoutTemplate} from '../../domain/steps/step';
import {PreRecordScreen} from '../../screens/PreRecord/PreRecordScreen';
import {RecordingScreen} from '../../screens/Recording/RecordingScreen';
import {SaveWorkoutScreen} from '../../screens/SaveWorkout/SaveWorkoutScreen';
import {WorkoutBuilderScreen} from '../../screens/WorkoutBuilder/WorkoutBuilderScreen';
import {WorkoutTemplatesScreen} from '../../screens/WorkoutBuilder/WorkoutTemplatesScreen';
import {COVER_OPTIONS, RootStack} from '../RootStack';

export type RecordingParamList = {
  /** The params hold the chosen options: return to it with `popTo('PreRecord', …, {merge: true})`. */
  PreRecord: Partial<RecordingOptions> | undefined;
  Recording: undefined;
  SaveWorkout: undefined;
  WorkoutTemplates: undefined;
  /** Without an `id`, Save creates a new workout. */
  WorkoutBuilder: Partial<Pick<WorkoutTemplate, 'id' | 'name' | 'blocks'>> | undefined;
};

export const recordingScreens = (
  <>
    <RootStack.Group screenOptions={COVER_OPTIONS}>
      <RootStack.Screen name="PreRecord" component={PreRecordScreen} />
      <RootStack.Screen name="Recording" component={RecordingScreen} />
      <RootStack.Screen name="SaveWorkout" component={SaveWorkoutScreen} />
    </RootStack.Group>
    <RootStack.Screen name="WorkoutTemplates" component={WorkoutTemplatesScreen} />
    <RootStack.Screen name="WorkoutBuilder" component={WorkoutBuilderScreen} />
  </>
);
