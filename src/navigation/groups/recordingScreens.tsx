import type {RecordingOptions} from '../../domain/recording/recording';
import {PreRecordScreen} from '../../screens/PreRecord/PreRecordScreen';
import {RecordingScreen} from '../../screens/Recording/RecordingScreen';
import {SaveWorkoutScreen} from '../../screens/SaveWorkout/SaveWorkoutScreen';
import {COVER_OPTIONS, RootStack} from '../RootStack';

export type RecordingParamList = {
  /** The params hold the chosen options: return to it with `popTo('PreRecord', …, {merge: true})`. */
  PreRecord: Partial<RecordingOptions> | undefined;
  Recording: undefined;
  SaveWorkout: undefined;
};

export const recordingScreens = (
  <RootStack.Group screenOptions={COVER_OPTIONS}>
    <RootStack.Screen name="PreRecord" component={PreRecordScreen} />
    <RootStack.Screen name="Recording" component={RecordingScreen} />
    <RootStack.Screen name="SaveWorkout" component={SaveWorkoutScreen} />
  </RootStack.Group>
);
