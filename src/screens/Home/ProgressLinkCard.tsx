import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Card} from '../../components/Card';
import {List, ListRow} from '../../components/ListRow';
import {useRecentLoad} from '../../hooks/useLoadHistory';
import {useWeekStreak} from '../../hooks/useWeekStreak';
import {useProgressQuery} from '../../queries/progress';
import {getFitnessVerdict} from '../../utils/progressText';

/** Hidden before the first workout. It holds back praise while the load spikes. */
export function ProgressLinkCard() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const fitness = useProgressQuery().data?.fitness;
  const streak = useWeekStreak();
  const isSpike = useRecentLoad()?.status === 'spike';
  if (!streak?.longestCount) {
    return null;
  }
  const verdict = fitness && getFitnessVerdict(fitness, fitness.trends.at(-1));
  const summaries = [
    verdict && verdict !== 'start' && t(`fitness.verdicts.${verdict}.title`),
    streak.currentCount > 1 && t('streak.weeks', {count: streak.currentCount}),
  ].filter(summary => summary && !isSpike);
  return (
    <Card>
      <List>
        <ListRow
          icon="chart-line"
          title={t('progress.open')}
          subtitle={summaries.join(' · ') || t('progress.contents')}
          onPress={() => navigation.navigate('Progress')}
        />
      </List>
    </Card>
  );
}
