import {createNativeStackNavigator} from '@react-navigation/native-stack';

import {RoutesScreen} from '../../screens/Routes/RoutesScreen';
import {STACK_OPTIONS} from '../RootStack';

export type RoutesStackParamList = {Routes: undefined};

const Stack = createNativeStackNavigator<RoutesStackParamList>();

export function RoutesStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Routes" component={RoutesScreen} />
    </Stack.Navigator>
  );
}
