import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import moment from 'moment';
import {useTranslation} from 'react-i18next';

import {Card} from '../../components/Card';
import {List, ListRow} from '../../components/ListRow';
import {type AnalyzedLap, analyzeLaps} from '../../domain/laps/lapAnalysis';
import {
  calculateAverageRepeatSpeedMps,
  calculatePaceS,
  isSameRepeatSet,
  listRepeats,
} from '../../domain/laps/repeats';
import type {Workout} from '../../domain/workout';
import {useAthlete} from '../../hooks/useAthlete';
import type {RootStackParamList} from '../../navigation/types';
import {useEarlierSessionsQuery} from '../../queries/laps';
import {formatPace} from '../../utils/format';

/** Compares the repeats with those of the last workout that had the same ones. */
export function PreviousSessionCard({
  workout,
  repeats,
}: {
  workout: Workout;
  repeats: AnalyzedLap[];
}) {
  const {t} = useTranslation();
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const {units} = useAthlete();
  const previous = useEarlierSessionsQuery(workout)
    .data?.map(other => ({...other, repeats: listRepeats(analyzeLaps(other, null))}))
    .find(other => isSameRepeatSet(other.repeats, repeats));
  const speedMps = calculateAverageRepeatSpeedMps(repeats);
  const previousSpeedMps = previous && calculateAverageRepeatSpeedMps(previous.repeats);
  if (!speedMps || !previousSpeedMps) {
    return null;
  }
  const changeS = calculatePaceS(speedMps, units) - calculatePaceS(previousSpeedMps, units);
  const previousPace = formatPace(previousSpeedMps, units);
  const result = (changeS < 0 && 'faster') || (changeS > 0 && 'slower') || 'same';
  return (
    <Card>
      <List>
        <ListRow
          icon="history"
          title={t('laps.previousSession.title', {
            time: moment(previous.startAt).from(workout.startAt, true),
          })}
          subtitle={t(`laps.previousSession.${result}`, {
            pace: previousPace.text,
            change: t('laps.paceDifference', {seconds: Math.abs(changeS), unit: previousPace.unit}),
          })}
          onPress={() => navigation.push('WorkoutDetail', {workoutId: previous.id})}
        />
      </List>
    </Card>
  );
}
