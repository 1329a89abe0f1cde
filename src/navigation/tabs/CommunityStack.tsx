import {createNativeStackNavigator} from '@react-navigation/native-stack';

import {CommunityScreen} from '../../screens/Community/CommunityScreen';
import {STACK_OPTIONS} from '../RootStack';

export type CommunityStackParamList = {Community: undefined};

const Stack = createNativeStackNavigator<CommunityStackParamList>();

export function CommunityStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Community" component={CommunityScreen} />
    </Stack.Navigator>
  );
}
