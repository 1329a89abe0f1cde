import {max, maxBy} from 'lodash';
import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Column, Row} from '../../components/Layout';
import {usesPace} from '../../domain/activityCatalog';
import type {Split} from '../../domain/track/splits';
import {METERS_PER_DISTANCE_UNIT, type Units} from '../../domain/units';
import {useAthlete} from '../../hooks/useAthlete';
import {createThemedStyles} from '../../theme/useTheme';
import {formatDistance, formatElevation, formatPaceOrSpeed} from '../../utils/format';

const INITIAL_ROW_COUNT = 22;
const ROW_COUNT_INCREMENT = 100;

interface SplitsCardProps {
  splits: Split[];
  activityTypeId: number;
}

interface SplitRowProps {
  split: Split;
  activityTypeId: number;
  maxSpeedMps: number;
  isFastest: boolean;
}

function calculateSpeedMps({distanceM, durationS}: Split): number {
  return durationS > 0 ? distanceM / durationS : 0;
}

function isPartialSplit({distanceM}: Split, units: Units): boolean {
  return distanceM < METERS_PER_DISTANCE_UNIT[units] - 1;
}

function formatElevationChange(changeM: number, units: Units): string {
  const {value, text} = formatElevation(changeM, units);
  return changeM > 0 && value !== '0' ? `+${text}` : text;
}

function SplitRow({split, activityTypeId, maxSpeedMps, isFastest}: SplitRowProps) {
  const {units} = useAthlete();
  const styles = useStyles();
  const speedMps = calculateSpeedMps(split);
  // Squared, because the speeds within one workout differ by only a few percent.
  const barPercent = 100 * (speedMps / maxSpeedMps) ** 2;
  return (
    <Row accessible role="listitem" gap={8}>
      <AppText variant="caption" color="textMuted" style={styles.index}>
        {isPartialSplit(split, units)
          ? formatDistance(split.distanceM, units).value
          : split.index + 1}
      </AppText>
      <AppText variant="bodyStrong" style={styles.pace}>
        {formatPaceOrSpeed(speedMps, activityTypeId, units).value}
      </AppText>
      <Column flex={1}>
        <View style={[styles.bar, isFastest && styles.fastestBar, {width: `${barPercent}%`}]} />
      </Column>
      <AppText variant="caption" color="textMuted" align="right" style={styles.elevation}>
        {split.elevChangeM !== null && formatElevationChange(split.elevChangeM, units)}
      </AppText>
    </Row>
  );
}

export const SplitsCard = memo(function SplitList({splits, activityTypeId}: SplitsCardProps) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (splits.length === 0) {
    return null;
  }
  const maxSpeedMps = max(splits.map(calculateSpeedMps)) || 1;
  const fullSplits = splits.filter(split => !isPartialSplit(split, units));
  const fastestSplit = maxBy(fullSplits, calculateSpeedMps);
  const {unit} = formatPaceOrSpeed(null, activityTypeId, units);
  const speedColumn = usesPace(activityTypeId) ? t('workoutDetail.paceColumn', {unit}) : unit;
  const hasElevation = splits.some(split => split.elevChangeM !== null);
  return (
    <Card
      title={t('workoutDetail.splits')}
      caption={hasElevation ? t('workoutDetail.splitColumns', {speedColumn}) : speedColumn}>
      <Column role="list" aria-label={t('workoutDetail.splits')} gap={7}>
        {splits.slice(0, rowCount).map(split => (
          <SplitRow
            key={split.index}
            split={split}
            activityTypeId={activityTypeId}
            maxSpeedMps={maxSpeedMps}
            isFastest={split === fastestSplit}
          />
        ))}
      </Column>
      {splits.length > rowCount && (
        <Button
          label={t('workoutDetail.moreSplits')}
          variant="secondary"
          isCompact
          onPress={() => setRowCount(rowCount + ROW_COUNT_INCREMENT)}
        />
      )}
    </Card>
  );
});

const useStyles = createThemedStyles(colors => ({
  index: {minWidth: 28},
  pace: {minWidth: 40},
  bar: {minWidth: 14, height: 14, borderRadius: 7, backgroundColor: colors.chartMuted},
  fastestBar: {backgroundColor: colors.primary},
  elevation: {minWidth: 48},
}));
