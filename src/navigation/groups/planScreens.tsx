// SLOT: the feature owner replaces this file.
import {RootStack} from '../RootStack';

export type PlanParamList = {PlanSetup: undefined};

export const planScreens = <RootStack.Group>{null}</RootStack.Group>;
