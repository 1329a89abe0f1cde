import {ProgressScreen} from '../../screens/Progress/ProgressScreen';
import {RunMapScreen} from '../../screens/Progress/RunMapScreen';
import {TrophiesScreen} from '../../screens/Progress/TrophiesScreen';
import {RecordsScreen} from '../../screens/Records/RecordsScreen';
import {RootStack} from '../RootStack';

export type ProgressParamList = {
  Progress: undefined;
  Records: undefined;
  Trophies: undefined;
  RunMap: undefined;
};

export const progressScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Progress" component={ProgressScreen} />
    <RootStack.Screen name="Records" component={RecordsScreen} />
    <RootStack.Screen name="Trophies" component={TrophiesScreen} />
    <RootStack.Screen name="RunMap" component={RunMapScreen} />
  </RootStack.Group>
);
