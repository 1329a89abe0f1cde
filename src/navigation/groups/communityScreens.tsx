// SLOT: the feature owner replaces this file.
import {RootStack} from '../RootStack';

export type CommunityParamList = {
  Notifications: undefined;
  PrivacyZones: undefined;
  BlockedPeople: undefined;
};

export const communityScreens = <RootStack.Group>{null}</RootStack.Group>;
