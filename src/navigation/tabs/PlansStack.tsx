import {createNativeStackNavigator} from '@react-navigation/native-stack';

import {PlansScreen} from '../../screens/Plans/PlansScreen';
import {STACK_OPTIONS} from '../RootStack';

export type PlansStackParamList = {Plans: undefined};

const Stack = createNativeStackNavigator<PlansStackParamList>();

export function PlansStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Plans" component={PlansScreen} />
    </Stack.Navigator>
  );
}
