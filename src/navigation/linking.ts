import type {LinkingOptions} from '@react-navigation/native';

import type {RootStackParamList} from './types';

// SLOT: the feature owner replaces this file.
export const linking: LinkingOptions<RootStackParamList> = {
  enabled: false,
  prefixes: ['waypace://'],
};
