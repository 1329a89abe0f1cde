import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Row} from '../../components/Layout';
import {StepMarker} from '../../components/steps/StepMarker';
import {usesPace} from '../../domain/activityCatalog';
import type {AnalyzedLap} from '../../domain/laps/lapAnalysis';
import {useAthlete} from '../../hooks/useAthlete';
import {
  formatDuration,
  formatPaceOrSpeed,
  formatWorkoutDistance,
  getDistanceUnit,
} from '../../utils/format';
import {formatStepName} from '../../utils/stepText';
import {LapTable, useEffortColumns} from './LapTable';

export function AllLapsTable({
  laps,
  activityTypeId,
}: {
  laps: AnalyzedLap[];
  activityTypeId: number;
}) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const {gradeAdjustedPace, heartRate} = useEffortColumns(laps);
  const hasDistance = laps.some(lap => lap.distanceM);
  const hasSteps = laps.some(lap => lap.step);
  const {unit} = formatPaceOrSpeed(null, activityTypeId, units);
  return (
    <LapTable
      label={t('laps.views.laps')}
      items={laps}
      columns={[
        {
          title: t('laps.lap'),
          flex: 0.8,
          renderCell: ({step}, index) => (
            <Row gap={6}>
              {hasSteps && <StepMarker step={step} />}
              <AppText
                variant="caption"
                aria-label={`${t('laps.lap')} ${index + 1} ${step ? formatStepName(step) : ''}`}>
                {index + 1}
              </AppText>
            </Row>
          ),
        },
        {
          title: t('metrics.time'),
          flex: 1.3,
          isStrong: true,
          renderCell: ({movingS}) => formatDuration(movingS),
        },
        hasDistance && {
          title: getDistanceUnit(activityTypeId, units).label,
          renderCell: ({distanceM}) =>
            formatWorkoutDistance(distanceM ?? 0, activityTypeId, units).value,
        },
        hasDistance && {
          title: usesPace(activityTypeId) ? t('metrics.pace') : unit,
          renderCell: ({speedMps}) => formatPaceOrSpeed(speedMps, activityTypeId, units).value,
        },
        gradeAdjustedPace,
        heartRate,
      ]}
    />
  );
}
