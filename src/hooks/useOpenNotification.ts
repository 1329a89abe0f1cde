import {useNavigation} from '@react-navigation/native';

import type {NotificationTarget} from '../domain/community';

export function useOpenNotification(): (target: NotificationTarget) => void {
  const navigation = useNavigation();
  return ({kind, targetId}) => {
    switch (kind) {
      case 'like':
      case 'comment':
        return navigation.navigate('SharedWorkout', {workoutId: targetId});
      case 'invitation':
        return navigation.navigate('Challenge', {challengeId: targetId});
      case 'challengeComment':
        return navigation.navigate('ChallengeComments', {challengeId: targetId});
      case 'follow':
        return navigation.navigate('PersonProfile', {personId: targetId});
      case 'plan':
        return navigation.navigate('Tabs', {screen: 'PlansTab'}, {pop: true});
    }
  };
}
