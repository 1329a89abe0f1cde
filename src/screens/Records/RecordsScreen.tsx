import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {HalfPills} from '../../components/HalfPills';
import {IconBadge} from '../../components/Icon';
import {Column} from '../../components/Layout';
import {List, ListRow} from '../../components/ListRow';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {ListSkeleton} from '../../components/Skeleton';
import {RowMetrics} from '../../components/workout/WorkoutRow';
import {useAthlete} from '../../hooks/useAthlete';
import {useRefreshAll} from '../../hooks/useRefreshAll';
import {useToday} from '../../hooks/useToday';
import {useRecordsQuery} from '../../queries/records';
import type {Records} from '../../services/api/records.api';
import {formatRelativeDate} from '../../utils/dateFormats';
import {
  formatDistance,
  formatDuration,
  formatHoursAndMinutes,
  formatPace,
} from '../../utils/format';

function RecordRow({record}: {record: Records['records'][number]}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {units} = useAthlete();
  const {kind, distanceM, durationS, workoutId} = record;
  const date = formatRelativeDate(record.localDate, useToday());
  const result =
    kind === 'longest' ? formatDistance(distanceM, units).text : formatDuration(durationS);
  return (
    <ListRow
      title={t(`records.name.${kind}`)}
      subtitle={`${date} · ${record.workoutTitle}`}
      leading={<IconBadge name="trophy" color="warningText" background="warningTint" />}
      trailing={
        <RowMetrics primary={result} secondary={formatPace(distanceM / durationS, units).text} />
      }
      onPress={() => navigation.navigate('WorkoutDetail', {workoutId})}
    />
  );
}

function PredictionPills({prediction}: {prediction: Records['predictions'][number]}) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const {raceDistance, distanceM, durationS, maxDurationS} = prediction;
  const pace = formatPace(distanceM / durationS, units);
  const right = maxDurationS
    ? {
        label: t('common.range', {
          from: pace.value,
          to: formatPace(distanceM / maxDurationS, units).text,
        }),
        value: t('common.range', {
          from: formatHoursAndMinutes(durationS),
          to: formatHoursAndMinutes(maxDurationS),
        }),
      }
    : {label: pace.text, value: formatDuration(durationS)};
  const left = {
    label: formatDistance(distanceM, units, 1).text,
    value: t(`records.name.${raceDistance}`),
  };
  return <HalfPills left={left} right={right} />;
}

function PredictionsCard({predictions}: Pick<Records, 'predictions'>) {
  const {t} = useTranslation();
  return (
    <Card title={t('records.predictions')}>
      <Column gap={8}>
        {predictions.map(prediction => (
          <PredictionPills key={prediction.raceDistance} prediction={prediction} />
        ))}
        <AppText variant="caption" color="textMuted">
          {t(predictions.length > 0 ? 'records.predictionsHint' : 'records.noPredictions')}
        </AppText>
      </Column>
    </Card>
  );
}

function RecordCards({records, predictions}: Records) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  if (records.length === 0) {
    return (
      <EmptyState icon="trophy" title={t('records.emptyTitle')} message={t('records.emptyMessage')}>
        <Button
          label={t('common.start')}
          icon="play"
          onPress={() => navigation.navigate('PreRecord')}
        />
      </EmptyState>
    );
  }
  return (
    <>
      <Card title={t('records.bestEfforts')} caption={t('records.allTime')}>
        <List>
          {records.map(record => (
            <RecordRow key={record.kind} record={record} />
          ))}
        </List>
      </Card>
      <PredictionsCard predictions={predictions} />
    </>
  );
}

export function RecordsScreen() {
  const {t} = useTranslation();
  const recordsQuery = useRecordsQuery();
  const refreshAll = useRefreshAll();
  return (
    <Screen title={t('records.title')} onRefresh={refreshAll}>
      <QueryBoundary query={recordsQuery} skeleton={<ListSkeleton rowCount={5} />}>
        {records => <RecordCards {...records} />}
      </QueryBoundary>
    </Screen>
  );
}
