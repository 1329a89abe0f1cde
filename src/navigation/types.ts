import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {AccountParamList} from './groups/accountScreens';
import type {AuthParamList} from './groups/authScreens';
import type {ChallengeParamList} from './groups/challengeScreens';
import type {CommunityParamList} from './groups/communityScreens';
import type {ConnectionParamList} from './groups/connectionScreens';
import type {ImportParamList} from './groups/importScreens';
import type {PlanParamList} from './groups/planScreens';
import type {PremiumParamList} from './groups/premiumScreens';
import type {ProgressParamList} from './groups/progressScreens';
import type {RecordingParamList} from './groups/recordingScreens';
import type {RouteParamList} from './groups/routeScreens';
import type {WorkoutParamList} from './groups/workoutScreens';
import type {CommunityStackParamList} from './tabs/CommunityStack';
import type {HistoryStackParamList} from './tabs/HistoryStack';
import type {HomeStackParamList} from './tabs/HomeStack';
import type {PlansStackParamList} from './tabs/PlansStack';
import type {RoutesStackParamList} from './tabs/RoutesStack';

export type TabParamList = {
  HomeTab: NavigatorScreenParams<HomeStackParamList> | undefined;
  HistoryTab: NavigatorScreenParams<HistoryStackParamList> | undefined;
  RoutesTab: NavigatorScreenParams<RoutesStackParamList> | undefined;
  PlansTab: NavigatorScreenParams<PlansStackParamList> | undefined;
  CommunityTab: NavigatorScreenParams<CommunityStackParamList> | undefined;
};

export type RootStackParamList = {
  ProfileSetup: undefined;
  Permissions: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AuthParamList &
  RecordingParamList &
  WorkoutParamList &
  ProgressParamList &
  AccountParamList &
  RouteParamList &
  PremiumParamList &
  PlanParamList &
  ConnectionParamList &
  ImportParamList &
  ChallengeParamList &
  CommunityParamList;

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
