import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Column, Row} from '../../components/Layout';
import {Pager} from '../../components/Pager';
import {LockedZonesCard} from '../../components/zones/LockedZonesCard';
import {StackedZoneBar} from '../../components/zones/StackedZoneBar';
import {ZoneDot} from '../../components/zones/ZoneDot';
import {addDays, listWeekDates} from '../../domain/dates';
import {calculateZoneDurations, type ZoneDurationsS, ZONES} from '../../domain/heartRateZones';
import {usePremium} from '../../hooks/usePremium';
import {useToday} from '../../hooks/useToday';
import {useZoneBounds} from '../../hooks/useZoneBounds';
import {useWorkoutsBetweenQuery} from '../../queries/workouts';
import {formatDateRange} from '../../utils/dateFormats';
import {formatHoursAndMinutes} from '../../utils/format';

const MAX_AGE_WEEKS = 11;

function getWeekRange(today: string, ageWeeks: number): {firstDate: string; lastDate: string} {
  const dates = listWeekDates(addDays(today, -7 * ageWeeks));
  return {firstDate: dates[0]!, lastDate: dates.at(-1)!};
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
  const {t} = useTranslation();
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
      <Pager
        title={t('zones.timeInZones')}
        subtitle={formatDateRange({firstDate, lastDate}, today)}
        previous={{label: t('zones.previousWeek'), isDisabled: ageWeeks === MAX_AGE_WEEKS}}
        next={{label: t('zones.nextWeek'), isDisabled: ageWeeks === 0}}
        onChange={offset => setAgeWeeks(ageWeeks - offset)}
      />
      <StackedZoneBar durationsS={durationsS} />
      <ZoneLegend durationsS={durationsS} />
    </Card>
  );
}
