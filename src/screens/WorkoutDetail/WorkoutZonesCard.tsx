import {sum} from 'lodash';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Column, Row} from '../../components/Layout';
import {ProgressBar} from '../../components/ProgressBar';
import {LockedZonesCard} from '../../components/zones/LockedZonesCard';
import {ZONE_COLORS} from '../../components/zones/zoneColors';
import {calculateZoneDurations, type Zone, ZONES} from '../../domain/heartRateZones';
import type {Workout} from '../../domain/workout';
import {usePremium} from '../../hooks/usePremium';
import {useZoneBounds} from '../../hooks/useZoneBounds';
import {formatDuration} from '../../utils/format';

const MIN_COMPLETE_COVERAGE = 0.95;

interface ZoneRowProps {
  zone: Zone;
  bounds: number[];
  durationS: number;
  fraction: number;
}

function ZoneRow({zone, bounds, durationS, fraction}: ZoneRowProps) {
  const {t} = useTranslation();
  const [minHr, nextMinHr] = bounds.slice(zone - 1);
  return (
    <Column accessible role="listitem" gap={4}>
      <Row gap={8}>
        <AppText variant="bodyStrong">{t('zones.zone', {zone})}</AppText>
        <AppText variant="caption" color="textMuted" style={styles.description}>
          {t(nextMinHr ? 'zones.range' : 'zones.topRange', {
            name: t(`zones.names.${zone}`),
            minHr,
            maxHr: nextMinHr && nextMinHr - 1,
          })}
        </AppText>
        <AppText variant="bodyStrong">{formatDuration(durationS)}</AppText>
      </Row>
      <ProgressBar fraction={fraction} color={ZONE_COLORS[zone]} />
    </Column>
  );
}

export function WorkoutZonesCard({workout}: {workout: Workout}) {
  const {t} = useTranslation();
  const {isPremium} = usePremium();
  const {bounds} = useZoneBounds();
  if (!workout.hrHistogram) {
    return null;
  }
  if (!isPremium) {
    return <LockedZonesCard />;
  }
  const durationsS = calculateZoneDurations([workout], bounds);
  const totalS = sum(Object.values(workout.hrHistogram));
  const belowZonesS = totalS - sum(Object.values(durationsS));
  return (
    <Card title={t('zones.timeInZones')} caption={t('units.heartRate')}>
      <Column role="list" aria-label={t('zones.timeInZones')} gap={10}>
        {ZONES.map(zone => (
          <ZoneRow
            key={zone}
            zone={zone}
            bounds={bounds}
            durationS={durationsS[zone]}
            fraction={totalS && durationsS[zone] / totalS}
          />
        ))}
      </Column>
      {totalS < MIN_COMPLETE_COVERAGE * workout.movingS && (
        <AppText variant="caption" color="textMuted">
          {t('zones.partialCoverage', {
            covered: formatDuration(totalS),
            total: formatDuration(workout.movingS),
          })}
        </AppText>
      )}
      {belowZonesS > 0 && (
        <AppText variant="caption" color="textMuted">
          {t('zones.belowZones', {duration: formatDuration(belowZonesS)})}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  description: {flex: 1},
});
