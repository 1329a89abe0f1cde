import {compact} from 'lodash';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {usesPace} from '../../domain/activityCatalog';
import type {SharedWorkout} from '../../domain/community';
import {decodeSummaryPolyline} from '../../domain/polyline';
import {calculateAverageSpeedMps} from '../../domain/workout';
import {useAthlete} from '../../hooks/useAthlete';
import {useTheme} from '../../theme/useTheme';
import {
  buildMeasurement,
  formatDuration,
  formatPaceOrSpeed,
  formatWorkoutDistance,
  type Measurement,
} from '../../utils/format';
import {AppText} from '../AppText';
import {CardMap} from '../CardMap';
import {Column} from '../Layout';
import {buildTrackPolylines} from '../mapShapes';
import {StatGrid} from '../StatValue';
import {MetricBanner} from './MetricBanner';

function useStats(workout: SharedWorkout): (Measurement & {label: string})[] {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const {activityTypeId, distanceM, movingS} = workout;
  const speedMps = calculateAverageSpeedMps(workout);
  const speedLabel = t(usesPace(activityTypeId) ? 'metrics.pace' : 'metrics.speed');
  return compact([
    distanceM && {
      label: t('metrics.distance'),
      ...formatWorkoutDistance(distanceM, activityTypeId, units),
    },
    speedMps && {label: speedLabel, ...formatPaceOrSpeed(speedMps, activityTypeId, units)},
    {label: t('metrics.time'), ...buildMeasurement(formatDuration(movingS))},
  ]);
}

/** It has no start marker, because the polyline usually begins at the edge of a privacy zone. */
function SharedMap({polyline}: {polyline: string}) {
  const {colors} = useTheme();
  const mapProps = useMemo(() => {
    const segments = decodeSummaryPolyline(polyline);
    return {
      polylines: buildTrackPolylines(segments, colors.primary),
      fitCoordinates: segments.flat(),
    };
  }, [polyline, colors]);
  return <CardMap {...mapProps} />;
}

/** Title, metrics and map. Without a map, the leading metric takes its place on a banner. */
export function SharedWorkoutSummary({workout}: {workout: SharedWorkout}) {
  const stats = useStats(workout);
  return (
    <Column gap={workout.polyline ? 12 : 8}>
      <Column gap={6}>
        <AppText variant="title">{workout.title}</AppText>
        {workout.polyline ? <StatGrid stats={stats} /> : null}
      </Column>
      {workout.polyline ? (
        <SharedMap polyline={workout.polyline} />
      ) : (
        <MetricBanner activityTypeId={workout.activityTypeId} stats={stats} />
      )}
    </Column>
  );
}
