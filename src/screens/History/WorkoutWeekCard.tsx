import {sumBy} from 'lodash';
import moment from 'moment';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';

import {Card} from '../../components/Card';
import {List} from '../../components/ListRow';
import {WorkoutRow} from '../../components/workout/WorkoutRow';
import {addDays} from '../../domain/dates';
import type {WorkoutWeek} from '../../domain/history';
import type {Units} from '../../domain/units';
import {useAthlete} from '../../hooks/useAthlete';
import {useToday} from '../../hooks/useToday';
import {formatDateRange} from '../../utils/dateFormats';
import {formatDistance, formatHoursAndMinutes} from '../../utils/format';

interface WorkoutWeekCardProps {
  week: WorkoutWeek;
  /** False while the next page may add workouts to this week, which would change its total. */
  isComplete: boolean;
}

function formatWeekTotal({workouts}: WorkoutWeek, units: Units): string {
  const distanceM = sumBy(workouts, workout => workout.distanceM ?? 0);
  return distanceM > 0
    ? formatDistance(distanceM, units, 1).text
    : formatHoursAndMinutes(sumBy(workouts, 'movingS'));
}

export const WorkoutWeekCard = memo(function WeekCard({week, isComplete}: WorkoutWeekCardProps) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const today = useToday();
  const ageWeeks = moment(today).startOf('isoWeek').diff(week.firstDate, 'weeks');
  const isWholeWeek = addDays(week.firstDate, 6) === week.lastDate;
  const relativeTitle = isWholeWeek
    ? [t('history.thisWeek'), t('history.lastWeek')][ageWeeks]
    : undefined;
  return (
    <Card
      title={relativeTitle ?? formatDateRange(week, today)}
      caption={isComplete ? formatWeekTotal(week, units) : undefined}>
      <List>
        {week.workouts.map(workout => (
          <WorkoutRow key={workout.id} workout={workout} />
        ))}
      </List>
    </Card>
  );
});
