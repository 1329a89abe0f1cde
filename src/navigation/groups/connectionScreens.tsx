// SLOT: the feature owner replaces this file.
import {RootStack} from '../RootStack';

export type ConnectionParamList = {Connections: undefined; Nutrition: undefined};

export const connectionScreens = <RootStack.Group>{null}</RootStack.Group>;
