// SLOT: the feature owner replaces this file.
import {RootStack} from '../RootStack';

export type ImportParamList = {ImportFiles: undefined; ExportData: undefined};

export const importScreens = <RootStack.Group>{null}</RootStack.Group>;
