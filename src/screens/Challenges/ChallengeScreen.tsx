import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Column, Row} from '../../components/Layout';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {ListSkeleton} from '../../components/Skeleton';
import {getChallengePhase, type JoinedChallenge} from '../../domain/challenges';
import {useToday} from '../../hooks/useToday';
import type {RootScreenProps} from '../../navigation/types';
import {useStandings} from '../../queries/challenges';
import {ChallengeBoundary} from './ChallengeBoundary';
import {ChallengeMenu} from './ChallengeMenu';
import {ChallengeProgressCard} from './ChallengeProgressCard';
import {ChallengeRulesCard} from './ChallengeRulesCard';
import {StandingRow} from './StandingRow';

function ChallengeButtons({challenge}: {challenge: JoinedChallenge}) {
  const {id: challengeId, progress} = challenge;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isFinished = getChallengePhase(challenge, useToday()) === 'finished';
  return (
    <Row gap={8}>
      <Button
        label={t('challenge.comments', {count: progress.commentCount})}
        variant="secondary"
        style={styles.commentsButton}
        onPress={() => navigation.navigate('ChallengeComments', {challengeId})}
      />
      {!isFinished && (
        <Button
          label={t('challenge.invite')}
          style={styles.inviteButton}
          onPress={() => navigation.navigate('ChallengeInvite', {challengeId})}
        />
      )}
    </Row>
  );
}

function ChallengeDetail({challenge, onRefresh}: {challenge: JoinedChallenge; onRefresh(): void}) {
  const {t} = useTranslation();
  const {query, refreshList} = useStandings(challenge.id);
  const ownRank = t('challenge.ownRank', {
    rank: challenge.progress.ownRank,
    memberCount: challenge.memberCount,
  });
  return (
    <Screen
      title={challenge.name}
      actions={<ChallengeMenu challenge={challenge} />}
      footer={<ChallengeButtons challenge={challenge} />}
      onRefresh={() => {
        onRefresh();
        return refreshList();
      }}>
      <ChallengeProgressCard challenge={challenge} />
      <QueryBoundary query={query} skeleton={<ListSkeleton />}>
        {standings => (
          <Card
            title={t('challenge.standings')}
            caption={challenge.progress.teamTotal > 0 ? ownRank : undefined}>
            <Column role="list" aria-label={t('challenge.standings')}>
              {standings.map(standing => (
                <StandingRow
                  key={standing.id}
                  challenge={challenge}
                  standing={standing}
                  maxTotal={standings[0]!.total}
                />
              ))}
            </Column>
            {query.hasNextPage && (
              <Button
                label={t('common.showMore')}
                variant="muted"
                isCompact
                isLoading={query.isFetchingNextPage}
                onPress={query.fetchNextPage}
              />
            )}
          </Card>
        )}
      </QueryBoundary>
      <ChallengeRulesCard challenge={challenge} title={t('challenge.rules')} />
    </Screen>
  );
}

export function ChallengeScreen({route}: RootScreenProps<'Challenge'>) {
  return (
    <ChallengeBoundary challengeId={route.params.challengeId}>
      {(challenge, refetch) => <ChallengeDetail challenge={challenge} onRefresh={refetch} />}
    </ChallengeBoundary>
  );
}

const styles = StyleSheet.create({
  commentsButton: {flexGrow: 1, flexShrink: 1},
  inviteButton: {flexGrow: 1},
});
