// SLOT: the feature owner replaces this file.
import {RootStack} from '../RootStack';

export type AccountParamList = {
  Account: undefined;
  Settings: undefined;
  LegalDocument: {document: 'terms' | 'privacy' | 'credits'};
};

export const accountScreens = <RootStack.Group>{null}</RootStack.Group>;
