import {groupBy} from 'lodash';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ChallengeRow} from '../../components/challenges/ChallengeRow';
import {EmptyState} from '../../components/EmptyState';
import {List} from '../../components/ListRow';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {ListSkeleton} from '../../components/Skeleton';
import {type Challenge, getChallengePhase} from '../../domain/challenges';
import {useToday} from '../../hooks/useToday';
import type {RootScreenProps} from '../../navigation/types';
import {useChallengesQuery} from '../../queries/challenges';

const SECTIONS = ['invited', 'active', 'upcoming', 'finished'] as const;

function ChallengeSections({challenges}: {challenges: Challenge[]}) {
  const {t} = useTranslation();
  const today = useToday();
  const groups = groupBy(challenges, challenge =>
    challenge.status === 'invited' ? 'invited' : getChallengePhase(challenge, today),
  );
  if (challenges.length === 0) {
    return <EmptyState illustration="challenge" {...t('challenge.empty', {returnObjects: true})} />;
  }
  return SECTIONS.filter(section => groups[section]).map(section => (
    <Card key={section} title={t(`challenge.sections.${section}`)}>
      <List>
        {groups[section]!.map(challenge => (
          <ChallengeRow key={challenge.id} challenge={challenge} />
        ))}
      </List>
    </Card>
  ));
}

export function ChallengesScreen({navigation}: RootScreenProps<'Challenges'>) {
  const {t} = useTranslation();
  const challengesQuery = useChallengesQuery();
  return (
    <Screen
      title={t('challenge.listTitle')}
      onRefresh={challengesQuery.refetch}
      footer={
        <Button
          label={t('challenge.create')}
          icon="plus"
          onPress={() => navigation.navigate('NewChallenge')}
        />
      }>
      <QueryBoundary query={challengesQuery} skeleton={<ListSkeleton />}>
        {challenges => <ChallengeSections challenges={challenges} />}
      </QueryBoundary>
    </Screen>
  );
}
