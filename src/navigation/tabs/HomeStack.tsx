import {createNativeStackNavigator} from '@react-navigation/native-stack';

import {HomeScreen} from '../../screens/Home/HomeScreen';
import {STACK_OPTIONS} from '../RootStack';

export type HomeStackParamList = {Home: undefined};

const Stack = createNativeStackNavigator<HomeStackParamList>();

export function HomeStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Home" component={HomeScreen} />
    </Stack.Navigator>
  );
}
