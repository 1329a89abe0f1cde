import type {LinkingOptions} from '@react-navigation/native';
import {Linking} from 'react-native';

import type {RootStackParamList} from './types';

/** A file that another app hands over arrives as a link to it. */
function convertFileUrl(url: string): string {
  const isFile = /^(file|content):/.test(url);
  return isFile ? `waypace://import?fileUri=${encodeURIComponent(url)}` : url;
}

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['waypace://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      ImportFiles: 'import',
      SharedRoute: 'r/:shareToken',
      ChallengeLink: 'c/:inviteToken',
      FriendLink: 'i/:inviteToken',
    },
  },
  async getInitialURL() {
    const url = await Linking.getInitialURL();
    return url && convertFileUrl(url);
  },
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({url}) => listener(convertFileUrl(url)));
    return () => subscription.remove();
  },
  // Links only lead into the app. Screens have no URL, so a restart always opens Home.
  getPathFromState: () => '/',
};
