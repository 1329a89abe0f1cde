import {useNavigation} from '@react-navigation/native';
import moment from 'moment';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {PredictionTiles} from '../../components/progress/PredictionTiles';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {CardSkeleton} from '../../components/Skeleton';
import {StatTiles} from '../../components/StatTiles';
import {useAthlete} from '../../hooks/useAthlete';
import {useRefreshAll} from '../../hooks/useRefreshAll';
import {useProgressQuery} from '../../queries/progress';
import {useRecordsQuery} from '../../queries/records';
import type {Records} from '../../services/api/records.api';
import {DATE_FORMATS} from '../../utils/dateFormats';
import {formatDistance, formatDuration} from '../../utils/format';

function BestEffortsCard({records}: Pick<Records, 'records'>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {units} = useAthlete();
  const tiles = records.map(({kind, distanceM, durationS, localDate, workoutId}) => ({
    label: t(`records.name.${kind}`),
    value: kind === 'longest' ? formatDistance(distanceM, units).text : formatDuration(durationS),
    detail: moment(localDate).format(DATE_FORMATS.fullDate),
    onPress: () => navigation.navigate('WorkoutDetail', {workoutId}),
  }));
  return (
    <Card title={t('records.bestEfforts')} caption={t('records.allTime')}>
      <StatTiles tiles={tiles} minWidth="48%" />
    </Card>
  );
}

function PredictionsCard({predictions}: Pick<Records, 'predictions'>) {
  const {t} = useTranslation();
  const isLowerBound = useProgressQuery().data?.fitness?.isLowerBound;
  const hasPredictions = predictions.length > 0;
  return (
    <Card title={t('records.predictions')}>
      {hasPredictions && <PredictionTiles predictions={predictions} hasPaces />}
      <AppText variant="caption" color="textMuted">
        {t(hasPredictions ? 'records.predictionsHint' : 'records.noPredictions')}
        {hasPredictions && isLowerBound && ` ${t('fitness.lowerBoundHint')}`}
      </AppText>
    </Card>
  );
}

function RecordCards({records, predictions}: Records) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  if (records.length === 0) {
    return (
      <EmptyState
        illustration="records"
        title={t('records.emptyTitle')}
        message={t('records.emptyMessage')}>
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
      <BestEffortsCard records={records} />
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
      <QueryBoundary query={recordsQuery} skeleton={<CardSkeleton height={320} />}>
        {records => <RecordCards {...records} />}
      </QueryBoundary>
    </Screen>
  );
}
