import type {ReportedContent} from '../../domain/community';
import {SharedPreviewScreen} from '../../screens/Community/SharedPreviewScreen';
import {NotificationsScreen} from '../../screens/Notifications/NotificationsScreen';
import {BlockedPeopleScreen} from '../../screens/People/BlockedPeopleScreen';
import {FindPeopleScreen} from '../../screens/People/FindPeopleScreen';
import {FriendLinkScreen} from '../../screens/People/FriendLinkScreen';
import {PeopleListScreen} from '../../screens/People/PeopleListScreen';
import {PersonProfileScreen} from '../../screens/People/PersonProfileScreen';
import {PhotoScreen} from '../../screens/Photo/PhotoScreen';
import {AddPrivacyZoneScreen} from '../../screens/PrivacyZones/AddPrivacyZoneScreen';
import {PrivacyZonesScreen} from '../../screens/PrivacyZones/PrivacyZonesScreen';
import {ReportScreen} from '../../screens/Report/ReportScreen';
import {SharedWorkoutScreen} from '../../screens/SharedWorkout/SharedWorkoutScreen';
import {ShareImageScreen} from '../../screens/ShareImage/ShareImageScreen';
import type {RelatedPeopleList} from '../../services/api/people.api';
import {COVER_OPTIONS, RootStack} from '../RootStack';

export type CommunityParamList = {
  SharedWorkout: {workoutId: string};
  SharedPreview: {workoutId: string};
  Photo: {photoId: string; workoutId: string; isOwn: boolean};
  ShareImage: {workoutId: string};
  FriendLink: {inviteToken: string};
  FindPeople: undefined;
  PersonProfile: {personId: string};
  PeopleList: RelatedPeopleList;
  BlockedPeople: undefined;
  Report: ReportedContent;
  Notifications: undefined;
  PrivacyZones: undefined;
  AddPrivacyZone: undefined;
};

export const communityScreens = (
  <RootStack.Group>
    <RootStack.Screen name="SharedWorkout" component={SharedWorkoutScreen} />
    <RootStack.Screen name="SharedPreview" component={SharedPreviewScreen} />
    <RootStack.Screen name="Photo" component={PhotoScreen} />
    <RootStack.Screen name="ShareImage" component={ShareImageScreen} />
    <RootStack.Screen name="FriendLink" component={FriendLinkScreen} />
    <RootStack.Screen name="FindPeople" component={FindPeopleScreen} />
    <RootStack.Screen name="PersonProfile" component={PersonProfileScreen} />
    <RootStack.Screen name="PeopleList" component={PeopleListScreen} />
    <RootStack.Screen name="BlockedPeople" component={BlockedPeopleScreen} />
    <RootStack.Screen name="Report" component={ReportScreen} />
    <RootStack.Screen name="Notifications" component={NotificationsScreen} />
    <RootStack.Screen name="PrivacyZones" component={PrivacyZonesScreen} />
    <RootStack.Screen
      name="AddPrivacyZone"
      component={AddPrivacyZoneScreen}
      options={COVER_OPTIONS}
    />
  </RootStack.Group>
);
