import moment from 'moment';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {buildDateLabels} from '../../components/charts/dateLabels';
import {TrendChart} from '../../components/charts/TrendChart';
import {Column} from '../../components/Layout';
import {ChartHeading} from '../../components/progress/ChartHeading';
import {PredictionTiles} from '../../components/progress/PredictionTiles';
import {StatTiles} from '../../components/StatTiles';
import {selectReachableRaces} from '../../domain/progress/races';
import {useAthlete} from '../../hooks/useAthlete';
import {useToday} from '../../hooks/useToday';
import type {CurrentProgress} from '../../queries/progress';
import type {FitnessProgress} from '../../services/api/progress.api';
import {DATE_FORMATS} from '../../utils/dateFormats';
import {formatNumber, formatPace} from '../../utils/format';
import {getFitnessVerdict} from '../../utils/progressText';
import {useLongestRunM} from './useLongestRunM';
import {useSyncHint} from './useSyncHint';
import {useTrendPeriod} from './useTrendPeriod';

const MIN_SCORE_SPAN = 6;
const INTENSITIES = ['easy', 'threshold', 'interval'] as const;

function TrainingPaces({speeds}: {speeds: NonNullable<FitnessProgress['speeds']>}) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const tiles = INTENSITIES.map(intensity => ({
    label: t(`fitness.intensities.${intensity}`),
    value: [speeds[intensity].maxMps, speeds[intensity].minMps]
      .map(speedMps => formatPace(speedMps, units).value)
      .join('–'),
  }));
  return (
    <Column gap={6}>
      <AppText variant="caption" color="textMuted">
        {t(`fitness.paces.${units}`)}
      </AppText>
      <StatTiles tiles={tiles} />
    </Column>
  );
}

function FitnessContent({fitness}: {fitness: FitnessProgress}) {
  const {t} = useTranslation();
  const today = useToday();
  const {trend, weeks, firstValue, tag, periodControl} = useTrendPeriod(
    fitness,
    t('fitness.period'),
  );
  const {isLowerBound, speeds} = fitness;
  const predictions = selectReachableRaces(fitness.predictions, useLongestRunM());
  const verdict = getFitnessVerdict(fitness, trend);
  const formatDate = (date?: string): string => moment(date).format(DATE_FORMATS.fullDate);
  const dates = weeks.map(week => week.date);
  return (
    <>
      <ChartHeading
        title={t(`fitness.verdicts.${verdict}.title`)}
        sentence={t(`fitness.verdicts.${verdict}.sentence`, {
          score: formatNumber(fitness.score, 1),
          firstScore: formatNumber(firstValue, 1),
          firstDate: formatDate(trend?.firstDate ?? fitness.evidenceDate),
        })}
        tag={tag}
      />
      {trend && (
        <TrendChart
          caption={t(isLowerBound ? 'fitness.fromEasyRuns' : 'fitness.fromHardRuns', {
            count: trend.runCount,
          })}
          values={weeks.map(week => week.value)}
          xLabels={buildDateLabels(dates, today)}
          minYSpan={MIN_SCORE_SPAN}
          formatTick={formatNumber}
          describeValue={index =>
            `${formatDate(dates[index])}: ${formatNumber(weeks[index]!.value, 1)}`
          }
        />
      )}
      {periodControl}
      {predictions.length > 0 && (
        <Column gap={6}>
          <AppText variant="caption" color="textMuted">
            {t(isLowerBound ? 'fitness.couldRaceAtLeast' : 'fitness.couldRace')}
          </AppText>
          <PredictionTiles predictions={predictions} hasPaces={predictions.length <= 2} />
        </Column>
      )}
      {speeds && <TrainingPaces speeds={speeds} />}
      <AppText variant="caption" color="textMuted">
        {t(isLowerBound ? 'fitness.lowerBoundHint' : 'fitness.hint')}
      </AppText>
    </>
  );
}

export function FitnessCard({fitness, isFitnessOutdated}: CurrentProgress) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const requirement = useSyncHint(t(`fitness.needsRun.${units}`));
  return (
    <Card>
      {fitness ? (
        <FitnessContent fitness={fitness} />
      ) : (
        <ChartHeading
          title={t('fitness.title')}
          sentence={isFitnessOutdated ? t('fitness.outdated') : requirement}
        />
      )}
    </Card>
  );
}
