import type {LinkingOptions} from '@react-navigation/native';

import type {RootStackParamList} from './types';

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['waypace://'],
  config: {initialRouteName: 'Tabs', screens: {SharedRoute: 'r/:shareToken'}},
  // Links only lead into the app. Screens have no URL, so a restart always opens Home.
  getPathFromState: () => '/',
};
