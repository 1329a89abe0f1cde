import moment from 'moment';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Card} from '../../components/Card';
import {DistanceGoalSheet} from '../../components/DistanceGoalSheet';
import {Column, Row} from '../../components/Layout';
import {List, ListRow} from '../../components/ListRow';
import {ProgressBar} from '../../components/ProgressBar';
import {Tag, type Tone} from '../../components/Tag';
import {
  assessGoal,
  GOAL_FIELDS,
  type GoalPeriod,
  type GoalProgress,
  sumPeriodDistanceM,
} from '../../domain/progress/distanceGoals';
import {useAthlete} from '../../hooks/useAthlete';
import {useToday} from '../../hooks/useToday';
import {useWeekStreak} from '../../hooks/useWeekStreak';
import {DATE_FORMATS} from '../../utils/dateFormats';
import {formatShortDistance} from '../../utils/format';
import {useYearRunDays} from './useYearRunDays';

const PERIOD_FORMATS = {month: DATE_FORMATS.monthAndYear, year: 'YYYY'};
const PERIOD_ICONS = {
  week: 'calendar-week-outline',
  month: 'calendar-month-outline',
  year: 'flag-checkered',
} as const;
const STATUS_TONES: Record<GoalProgress['status'], Tone> = {
  reached: 'success',
  ahead: 'success',
  onTrack: 'info',
  behind: 'neutral',
  remaining: 'info',
};

function GoalRow({period}: {period: GoalPeriod}) {
  const {t} = useTranslation();
  const athlete = useAthlete();
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const days = useYearRunDays();
  if (!days) {
    return null;
  }
  const doneM = sumPeriodDistanceM(days, period, today);
  const goalM = athlete[GOAL_FIELDS[period]];
  const progress = goalM ? assessGoal(goalM, doneM, period, today) : null;
  const formatTotal = (distanceM: number): string =>
    formatShortDistance(distanceM, athlete.units).text;
  return (
    <>
      <ListRow
        icon={PERIOD_ICONS[period]}
        title={
          period === 'week' ? t('history.thisWeek') : moment(today).format(PERIOD_FORMATS[period])
        }
        subtitle={t(goalM ? 'distanceGoal.progress' : `distanceGoal.${period}.unset`, {
          distance: formatTotal(doneM),
          goal: formatTotal(goalM ?? 0),
        })}
        onPress={() => setIsSheetOpen(true)}>
        {progress && (
          <Column gap={8} style={styles.progress}>
            <ProgressBar fraction={doneM / goalM!} color="success" />
            <Row>
              <Tag
                tone={STATUS_TONES[progress.status]}
                label={t(`distanceGoal.statuses.${progress.status}`, {
                  distance: formatTotal(progress.gapM),
                })}
              />
            </Row>
          </Column>
        )}
      </ListRow>
      <DistanceGoalSheet
        period={period}
        isVisible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

function StreakRow() {
  const {t} = useTranslation();
  const streak = useWeekStreak();
  if (!streak) {
    return null;
  }
  const {currentCount, longestCount, hasThisWeek} = streak;
  const pendingKey = currentCount > 0 ? 'streak.keep' : 'streak.start';
  return (
    <ListRow
      icon="fire"
      title={t('streak.weeks', {count: currentCount})}
      subtitle={hasThisWeek ? t('streak.longest', {count: longestCount}) : t(pendingKey)}
    />
  );
}

export function GoalsCard() {
  const {t} = useTranslation();
  return (
    <Card title={t('distanceGoal.title')}>
      <List>
        <GoalRow period="week" />
        <GoalRow period="month" />
        <GoalRow period="year" />
        <StreakRow />
      </List>
    </Card>
  );
}

const styles = StyleSheet.create({
  progress: {marginTop: 6},
});
