import {ChallengeCommentsScreen} from '../../screens/Challenges/ChallengeCommentsScreen';
import {ChallengeInviteScreen} from '../../screens/Challenges/ChallengeInviteScreen';
import {ChallengeLinkScreen} from '../../screens/Challenges/ChallengeLinkScreen';
import {ChallengeScreen} from '../../screens/Challenges/ChallengeScreen';
import {ChallengesScreen} from '../../screens/Challenges/ChallengesScreen';
import {NewChallengeScreen} from '../../screens/Challenges/NewChallengeScreen';
import {RootStack} from '../RootStack';

export type ChallengeParamList = {
  Challenges: undefined;
  NewChallenge: undefined;
  Challenge: {challengeId: string};
  ChallengeComments: {challengeId: string};
  ChallengeInvite: {challengeId: string};
  ChallengeLink: {inviteToken: string};
};

export const challengeScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Challenges" component={ChallengesScreen} />
    <RootStack.Screen name="NewChallenge" component={NewChallengeScreen} />
    <RootStack.Screen name="Challenge" component={ChallengeScreen} />
    <RootStack.Screen name="ChallengeComments" component={ChallengeCommentsScreen} />
    <RootStack.Screen name="ChallengeInvite" component={ChallengeInviteScreen} />
    <RootStack.Screen name="ChallengeLink" component={ChallengeLinkScreen} />
  </RootStack.Group>
);
