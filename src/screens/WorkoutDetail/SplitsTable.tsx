import {max, maxBy} from 'lodash';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {usesPace} from '../../domain/activityCatalog';
import type {AnalyzedSplit} from '../../domain/analysis/workoutAnalysis';
import {METERS_PER_DISTANCE_UNIT, type Units} from '../../domain/units';
import {useAthlete} from '../../hooks/useAthlete';
import {createThemedStyles} from '../../theme/useTheme';
import {
  formatDistance,
  formatElevation,
  formatPaceOrSpeed,
  MISSING_VALUE,
} from '../../utils/format';
import {LapTable, useEffortColumns} from './LapTable';

interface SplitsTableProps {
  splits: AnalyzedSplit[];
  activityTypeId: number;
}

function isPartialSplit({distanceM}: AnalyzedSplit, units: Units): boolean {
  return distanceM < METERS_PER_DISTANCE_UNIT[units] - 1;
}

function formatElevationChange(changeM: number | null, units: Units): string {
  const {value, text} = formatElevation(changeM, units);
  if (changeM === null) {
    return MISSING_VALUE;
  }
  return changeM > 0 && value !== '0' ? `+${text}` : text;
}

export function SplitsTable({splits, activityTypeId}: SplitsTableProps) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const styles = useStyles();
  const {gradeAdjustedPace, heartRate} = useEffortColumns(splits);
  const maxSpeedMps = max(splits.map(split => split.speedMps)) || 1;
  const fullSplits = splits.filter(split => !isPartialSplit(split, units));
  const fastestSplit = maxBy(fullSplits, 'speedMps');
  const {unit} = formatPaceOrSpeed(null, activityTypeId, units);
  return (
    <LapTable
      label={t('laps.views.splits')}
      items={splits}
      columns={[
        {
          title: t(`units.distance.${units}`),
          flex: 0.8,
          renderCell: split =>
            isPartialSplit(split, units)
              ? formatDistance(split.distanceM, units).value
              : String(split.index + 1),
        },
        {
          title: usesPace(activityTypeId) ? t('metrics.pace') : unit,
          flex: 1.1,
          isStrong: true,
          renderCell: ({speedMps}) => formatPaceOrSpeed(speedMps, activityTypeId, units).value,
        },
        {
          title: '',
          flex: 1.6,
          renderCell: split => (
            <View
              style={[
                styles.bar,
                split === fastestSplit && styles.fastestBar,
                // Squared, because the speeds within one workout differ by only a few percent.
                {width: `${90 * (split.speedMps / maxSpeedMps) ** 2}%`},
              ]}
            />
          ),
        },
        gradeAdjustedPace,
        heartRate,
        splits.some(split => split.elevChangeM !== null) && {
          title: t('laps.columns.elevation'),
          flex: 1.2,
          isRightAligned: true,
          renderCell: ({elevChangeM}) => formatElevationChange(elevChangeM, units),
        },
      ]}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {minWidth: 12, height: 12, borderRadius: 6, backgroundColor: colors.chartMuted},
  fastestBar: {backgroundColor: colors.primary},
}));
