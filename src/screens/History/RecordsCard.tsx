import {findLast} from 'lodash';
import {useTranslation} from 'react-i18next';

import {Card} from '../../components/Card';
import {HalfPills, type PillContent} from '../../components/HalfPills';
import {useAthlete} from '../../hooks/useAthlete';
import {useRecordsQuery} from '../../queries/records';
import {formatDistance, formatDuration, MISSING_VALUE} from '../../utils/format';

const HEADLINE_DISTANCE_M = 5000;
const FIRST_EFFORT_KINDS = {metric: '1k', imperial: 'mile'} as const;

/** The best 5K, or a shorter effort, beside the next longer prediction. Hidden before the first run. */
export function RecordsCard({onOpen}: {onOpen(): void}) {
  const {t} = useTranslation();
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
  const left: PillContent = {
    label: t(`records.badge.${effort?.kind ?? FIRST_EFFORT_KINDS[units]}`),
    value: effort ? formatDuration(effort.durationS) : MISSING_VALUE,
  };
  const right: PillContent = prediction
    ? {
        label: t('records.predicted', {race: t(`records.name.${prediction.raceDistance}`)}),
        value: formatDuration(prediction.durationS),
      }
    : {label: t('records.name.longest'), value: formatDistance(longestRun.distanceM, units).text};
  return (
    <Card
      title={t('records.title')}
      action={{
        label: t('common.seeAll'),
        accessibilityLabel: t('records.seeAll'),
        onPress: onOpen,
      }}>
      <HalfPills left={left} right={right} />
    </Card>
  );
}
