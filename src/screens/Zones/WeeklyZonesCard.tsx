import moment from 'moment';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/Button';
import {Card} from '../../components/Card';
import {Column, Row} from '../../components/Layout';
import {addDays, listWeekDates} from '../../domain/dates';
import {calculateZoneDurations, type ZoneDurationsS, ZONES} from '../../domain/heartRateZones';
import {usePremium} from '../../hooks/usePremium';
import {useToday} from '../../hooks/useToday';
import {useWorkoutsBetweenQuery} from '../../hooks/useWorkouts';
import {DATE_FORMATS} from '../../utils/dateFormats';
import {formatHoursAndMinutes} from '../../utils/format';
import {LockedZonesCard} from './LockedZonesCard';
import {StackedZoneBar} from './StackedZoneBar';
import {useZoneBounds} from './useZoneBounds';
import {ZoneDot} from './ZoneDot';

const MAX_AGE_WEEKS = 11;

function getWeekRange(today: string, ageWeeks: number): {firstDate: string; lastDate: string} {
  const dates = listWeekDates(addDays(today, -7 * ageWeeks));
  return {firstDate: dates[0]!, lastDate: dates.at(-1)!};
}

function WeekHeader({ageWeeks, onChange}: {ageWeeks: number; onChange(ageWeeks: number): void}) {
  const {t} = useTranslation();
  const dates = Object.values(getWeekRange(useToday(), ageWeeks));
  const dateRange = dates.map(date => moment(date).format(DATE_FORMATS.dayAndMonth)).join(' – ');
  return (
    <Row style={styles.header}>
      <Column flex={1}>
        <AppText role="heading" variant="title">
          {t('zones.timeInZones')}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {dateRange}
        </AppText>
      </Column>
      <IconButton
        icon="chevron-left"
        label={t('zones.previousWeek')}
        isDisabled={ageWeeks === MAX_AGE_WEEKS}
        onPress={() => onChange(ageWeeks + 1)}
      />
      <IconButton
        icon="chevron-right"
        label={t('zones.nextWeek')}
        isDisabled={ageWeeks === 0}
        onPress={() => onChange(ageWeeks - 1)}
      />
    </Row>
  );
}

function ZoneLegend({durationsS}: {durationsS: ZoneDurationsS}) {
  const {t} = useTranslation();
  return (
    <Row isWrapping gap={4} justify="space-between">
      {ZONES.map(zone => {
        const duration = formatHoursAndMinutes(durationsS[zone]);
        const label = `${t('zones.zone', {zone})}: ${duration}`;
        return (
          <Column key={zone} accessible role="group" aria-label={label}>
            <Row gap={4}>
              <ZoneDot zone={zone} />
              <AppText variant="caption" color="textMuted">
                {t('zones.shortZone', {zone})}
              </AppText>
            </Row>
            <AppText variant="bodyStrong">{duration}</AppText>
          </Column>
        );
      })}
    </Row>
  );
}

/** Hidden for a user without heart-rate data in the last 12 weeks. */
export function WeeklyZonesCard() {
  const {isPremium} = usePremium();
  const {bounds} = useZoneBounds();
  const today = useToday();
  const [ageWeeks, setAgeWeeks] = useState(0);
  const {data: workouts} = useWorkoutsBetweenQuery(
    getWeekRange(today, MAX_AGE_WEEKS).firstDate,
    getWeekRange(today, 0).lastDate,
  );
  if (!workouts?.some(workout => workout.hrHistogram)) {
    return null;
  }
  if (!isPremium) {
    return <LockedZonesCard />;
  }
  const {firstDate, lastDate} = getWeekRange(today, ageWeeks);
  const durationsS = calculateZoneDurations(
    workouts.filter(({localDate}) => localDate >= firstDate && localDate <= lastDate),
    bounds,
  );
  return (
    <Card>
      <WeekHeader ageWeeks={ageWeeks} onChange={setAgeWeeks} />
      <StackedZoneBar durationsS={durationsS} />
      <ZoneLegend durationsS={durationsS} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {marginRight: -12},
});
