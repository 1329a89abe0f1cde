import {useTranslation} from 'react-i18next';

import {Card} from '../../components/Card';
import {List, ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import type {Challenge} from '../../domain/challenges';
import {useAthlete} from '../../hooks/useAthlete';
import {useToday} from '../../hooks/useToday';
import {
  describeActivities,
  describeDates,
  describeTarget,
  describeTimeLeft,
} from '../../utils/challengeText';

export function ChallengeRulesCard({challenge, title}: {challenge: Challenge; title: string}) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const today = useToday();
  return (
    <Card title={title}>
      <List>
        <ListRow
          icon="flag-checkered"
          title={describeTarget(challenge, units)}
          subtitle={t('challenge.memberCount', {count: challenge.memberCount})}
        />
        <ListRow
          icon="calendar-blank-outline"
          title={describeDates(challenge, today)}
          subtitle={describeTimeLeft(challenge, today)}
        />
        <ListRow
          icon="run"
          title={describeActivities(challenge)}
          subtitle={t(
            challenge.countsManualEntries
              ? 'challenge.manualCounts'
              : 'challenge.manualDoesNotCount',
          )}
        />
      </List>
      <Notice icon="shield-lock-outline" message={t('challenge.privacy')} />
    </Card>
  );
}
