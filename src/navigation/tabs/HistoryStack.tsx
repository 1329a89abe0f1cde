import {createNativeStackNavigator} from '@react-navigation/native-stack';

import {HistoryScreen} from '../../screens/History/HistoryScreen';
import {STACK_OPTIONS} from '../RootStack';

export type HistoryStackParamList = {History: undefined};

const Stack = createNativeStackNavigator<HistoryStackParamList>();

export function HistoryStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="History" component={HistoryScreen} />
    </Stack.Navigator>
  );
}
