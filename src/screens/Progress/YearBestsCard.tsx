import {useNavigation} from '@react-navigation/native';
import {countBy, maxBy, minBy} from 'lodash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {ChartHeading} from '../../components/progress/ChartHeading';
import {SegmentedControl} from '../../components/SegmentedControl';
import {StatTiles} from '../../components/StatTiles';
import {STANDARD_RACES} from '../../domain/progress/races';
import {useAthlete} from '../../hooks/useAthlete';
import type {Progress} from '../../services/api/progress.api';
import {formatDuration} from '../../utils/format';
import {useSyncHint} from './useSyncHint';

const SHORT_DISTANCES = {metric: '1k', imperial: 'mile'} as const;

export function YearBestsCard({yearBests}: Pick<Progress, 'yearBests'>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {units} = useAthlete();
  const [chosenDistance, setChosenDistance] = useState('5k');
  const requirement = useSyncHint(t(`yearBests.needsRun.${units}`));
  const yearCounts = countBy(yearBests, 'raceDistance');
  const distances = [SHORT_DISTANCES[units], ...STANDARD_RACES.map(race => race.kind)].filter(
    kind => yearCounts[kind],
  );
  const distance = distances.find(kind => kind === chosenDistance) ?? distances[0];
  if (!distance) {
    return (
      <Card>
        <ChartHeading title={t('yearBests.title')} sentence={requirement} />
      </Card>
    );
  }
  const bests = yearBests.filter(best => best.raceDistance === distance);
  const fastest = minBy(bests, 'durationS')!;
  const latest = maxBy(bests, 'year')!;
  return (
    <Card>
      <ChartHeading
        title={t('yearBests.title')}
        sentence={t(latest === fastest ? 'yearBests.latestIsBest' : 'yearBests.earlierIsBest', {
          distance: t(`records.nameInSentence.${distance}`),
          duration: formatDuration(fastest.durationS),
          year: fastest.year,
          latestDuration: formatDuration(latest.durationS),
          latestYear: latest.year,
        })}
      />
      {distances.length > 1 && (
        <SegmentedControl
          label={t('metrics.distance')}
          options={distances.map(value => ({value, label: t(`records.shortName.${value}`)}))}
          value={distance}
          onChange={value => setChosenDistance(value)}
        />
      )}
      <StatTiles
        minWidth="31%"
        tiles={bests.map(({year, durationS, workoutId}) => ({
          label: String(year),
          value: formatDuration(durationS),
          onPress: () => navigation.navigate('WorkoutDetail', {workoutId}),
        }))}
      />
      <AppText variant="caption" color="textMuted">
        {t('yearBests.hint')}
      </AppText>
    </Card>
  );
}
