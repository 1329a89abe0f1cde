import {useTranslation} from 'react-i18next';

import {Card} from '../../components/Card';
import {ChallengeRow} from '../../components/challenges/ChallengeRow';
import {List} from '../../components/ListRow';
import {isJoined, isTargetReached} from '../../domain/challenges';
import {useChallengesQuery} from '../../queries/challenges';

export function ChallengeTrophiesCard() {
  const {t} = useTranslation();
  const challenges = useChallengesQuery().data?.filter(isJoined).filter(isTargetReached) ?? [];
  return (
    challenges.length > 0 && (
      <Card title={t('challenge.listTitle')}>
        <List>
          {challenges.map(challenge => (
            <ChallengeRow key={challenge.id} challenge={challenge} />
          ))}
        </List>
      </Card>
    )
  );
}
