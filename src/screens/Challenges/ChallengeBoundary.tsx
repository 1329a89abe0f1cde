import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {MissingContent} from '../../components/MissingContent';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {CardSkeleton} from '../../components/Skeleton';
import {isJoined, type JoinedChallenge} from '../../domain/challenges';
import {useChallengeQuery} from '../../queries/challenges';
import {ChallengeInvitation} from './ChallengeInvitation';

interface ChallengeBoundaryProps {
  challengeId: string;
  children(challenge: JoinedChallenge, refetch: () => void): ReactNode;
}

/** Renders `children` for a member, and otherwise the invitation or the state of loading. */
export function ChallengeBoundary({challengeId, children}: ChallengeBoundaryProps) {
  const {t} = useTranslation();
  const challengeQuery = useChallengeQuery(challengeId);
  const challenge = challengeQuery.data;
  if (challenge) {
    return isJoined(challenge) ? (
      children(challenge, challengeQuery.refetch)
    ) : (
      <ChallengeInvitation challenge={challenge} />
    );
  }
  return (
    <Screen title={t('challenge.title')}>
      <QueryBoundary query={challengeQuery} skeleton={<CardSkeleton height={320} />}>
        {() => (
          <MissingContent
            illustration="missing"
            {...t('challenge.missing', {returnObjects: true})}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
