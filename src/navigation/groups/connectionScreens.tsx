import {ConnectionsScreen} from '../../screens/Connections/ConnectionsScreen';
import {NutritionScreen} from '../../screens/Nutrition/NutritionScreen';
import {RootStack} from '../RootStack';

export type ConnectionParamList = {Connections: undefined; Nutrition: undefined};

export const connectionScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Connections" component={ConnectionsScreen} />
    <RootStack.Screen name="Nutrition" component={NutritionScreen} />
  </RootStack.Group>
);
