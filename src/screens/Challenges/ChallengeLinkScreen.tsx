import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {MissingContent} from '../../components/MissingContent';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {CardSkeleton} from '../../components/Skeleton';
import type {RootScreenProps} from '../../navigation/types';
import {useLinkedChallengeQuery} from '../../queries/challenges';
import {ChallengeInvitation} from './ChallengeInvitation';

export function ChallengeLinkScreen({route, navigation}: RootScreenProps<'ChallengeLink'>) {
  const {t} = useTranslation();
  const {inviteToken} = route.params;
  const challengeQuery = useLinkedChallengeQuery(inviteToken);
  const challenge = challengeQuery.data;
  const joinedId = challenge?.status === 'joined' ? challenge.id : null;

  useEffect(() => {
    if (joinedId) {
      navigation.replace('Challenge', {challengeId: joinedId});
    }
  }, [navigation, joinedId]);

  return challenge ? (
    <ChallengeInvitation challenge={challenge} inviteToken={inviteToken} />
  ) : (
    <Screen title={t('challenge.invitation')}>
      <QueryBoundary query={challengeQuery} skeleton={<CardSkeleton height={320} />}>
        {() => (
          <MissingContent
            illustration="brokenLink"
            {...t('challenge.invalidLink', {returnObjects: true})}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
