import {StackActions, useNavigation} from '@react-navigation/native';
import {meanBy} from 'lodash';
import moment from 'moment';
import {useTranslation} from 'react-i18next';

import {Card} from '../../components/Card';
import {TrendChart} from '../../components/charts/TrendChart';
import {List, ListRow} from '../../components/ListRow';
import {ChartHeading} from '../../components/progress/ChartHeading';
import {RowMetrics} from '../../components/workout/WorkoutRow';
import {isRun} from '../../domain/activityCatalog';
import {METERS_PER_DISTANCE_UNIT} from '../../domain/units';
import {calculateAverageSpeedMps, type Workout} from '../../domain/workout';
import {useAthlete} from '../../hooks/useAthlete';
import {useEarlierCourseRunsQuery} from '../../queries/progress';
import {DATE_FORMATS} from '../../utils/dateFormats';
import {formatDuration, formatPace} from '../../utils/format';

const LISTED_RUN_COUNT = 3;
const MIN_PACE_SPAN_S = 30;

function formatRunDate(run: Workout): string {
  return moment(run.localDate).format(DATE_FORMATS.fullDate);
}

function CourseComparison({run, earlierRuns}: {run: Workout; earlierRuns: Workout[]}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {units} = useAthlete();
  const getPaceS = ({movingS, distanceM}: Workout): number =>
    (movingS * METERS_PER_DISTANCE_UNIT[units]) / distanceM!;
  const formatRunPace = (workout: Workout): string =>
    formatPace(calculateAverageSpeedMps(workout), units).text;
  const gainS = Math.round(meanBy(earlierRuns, getPaceS)) - Math.round(getPaceS(run));
  const direction = gainS > 0 ? 'faster' : 'slower';
  const runs = [run, ...earlierRuns].reverse();
  return (
    <Card>
      <ChartHeading
        title={t('sameCourse.title')}
        sentence={t(`sameCourse.${gainS === 0 ? 'level' : direction}`, {
          count: earlierRuns.length,
          seconds: Math.abs(gainS),
          unit: t(`units.pace.${units}`),
        })}
      />
      {earlierRuns.length > 1 && (
        <TrendChart
          caption={t('sameCourse.chart', {unit: t(`units.pace.${units}`)})}
          values={runs.map(getPaceS)}
          xLabels={[
            {position: 0, text: formatRunDate(runs[0]!)},
            {position: 1, text: t('sameCourse.thisRun')},
          ]}
          height={112}
          minYSpan={MIN_PACE_SPAN_S}
          isInverted
          formatTick={formatDuration}
          describeValue={index => `${formatRunDate(runs[index]!)}: ${formatRunPace(runs[index]!)}`}
        />
      )}
      <List>
        {earlierRuns.slice(0, LISTED_RUN_COUNT).map(earlierRun => (
          <ListRow
            key={earlierRun.id}
            title={formatRunDate(earlierRun)}
            subtitle={earlierRun.title}
            trailing={
              <RowMetrics
                primary={formatDuration(earlierRun.movingS)}
                secondary={formatRunPace(earlierRun)}
              />
            }
            onPress={() =>
              navigation.dispatch(StackActions.push('WorkoutDetail', {workoutId: earlierRun.id}))
            }
          />
        ))}
      </List>
    </Card>
  );
}

/** Hidden unless the workout is a run with an earlier one on the same course. */
export function SameCourseCard({workout}: {workout: Workout}) {
  const earlierRuns = useEarlierCourseRunsQuery(workout).data;
  return isRun(workout.activityTypeId) && workout.movingS > 0 && earlierRuns?.length ? (
    <CourseComparison run={workout} earlierRuns={earlierRuns} />
  ) : null;
}
