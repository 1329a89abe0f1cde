import {useNavigation} from '@react-navigation/native';
import {compact, findLast} from 'lodash';
import {useTranslation} from 'react-i18next';

import {Card} from '../../components/Card';
import {StatTiles} from '../../components/StatTiles';
import {useAthlete} from '../../hooks/useAthlete';
import {useRecordsQuery} from '../../queries/records';
import {formatDistance, formatDuration} from '../../utils/format';

const HEADLINE_DISTANCE_M = 5000;

/** The best 5K, or a shorter effort, beside the next longer prediction. Hidden before the first run. */
export function RecordsCard() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {units} = useAthlete();
  const {records = [], predictions = []} = useRecordsQuery().data ?? {};
  const longestRun = records.find(({kind}) => kind === 'longest');
  if (!longestRun) {
    return null;
  }
  const effort = findLast(
    records,
    record => record !== longestRun && record.distanceM <= HEADLINE_DISTANCE_M,
  );
  const prediction = effort && predictions.find(({distanceM}) => distanceM > effort.distanceM);
  const tiles = compact([
    effort && {label: t(`records.badge.${effort.kind}`), value: formatDuration(effort.durationS)},
    prediction
      ? {
          label: t('records.predicted', {race: t(`records.name.${prediction.raceDistance}`)}),
          value: formatDuration(prediction.durationS),
        }
      : {label: t('records.name.longest'), value: formatDistance(longestRun.distanceM, units).text},
  ]);
  return (
    <Card
      title={t('records.title')}
      action={{
        label: t('common.seeAll'),
        accessibilityLabel: t('records.seeAll'),
        onPress: () => navigation.navigate('Records'),
      }}>
      <StatTiles tiles={tiles} minWidth="48%" />
    </Card>
  );
}
