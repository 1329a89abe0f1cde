import {compact} from 'lodash';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {usesPace} from '../../domain/activityCatalog';
import type {SharedWorkout} from '../../domain/community';
import {decodeSummaryPolyline} from '../../domain/polyline';
import {calculateAverageSpeedMps} from '../../domain/workout';
import {useAthlete} from '../../hooks/useAthlete';
import {SIZES} from '../../theme/sizes';
import {createThemedStyles, useTheme} from '../../theme/useTheme';
import {
  formatDistance,
  formatPaceOrSpeed,
  formatRoundedDuration,
  type Measurement,
} from '../../utils/format';
import {AppText} from '../AppText';
import {CardMap} from '../CardMap';
import {getActivityIcon, IconBadge} from '../Icon';
import {Column, Row} from '../Layout';
import {buildTrackPolylines} from '../mapShapes';
import {StatGrid} from '../StatValue';

function useStats(workout: SharedWorkout): (Measurement & {label: string})[] {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const {activityTypeId, distanceM, movingS} = workout;
  const speedMps = calculateAverageSpeedMps(workout);
  const speedLabel = t(usesPace(activityTypeId) ? 'metrics.pace' : 'metrics.speed');
  return compact([
    distanceM && {label: t('metrics.distance'), ...formatDistance(distanceM, units, 1)},
    speedMps && {label: speedLabel, ...formatPaceOrSpeed(speedMps, activityTypeId, units)},
    {label: t('metrics.time'), ...formatRoundedDuration(movingS)},
  ]);
}

/** It has no start marker, because the polyline begins at the edge of a privacy zone. */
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

/** Title, metrics and map; a compact box when there is no map. */
export function SharedWorkoutSummary({workout}: {workout: SharedWorkout}) {
  const styles = useStyles();
  const stats = useStats(workout);
  const title = <AppText variant="title">{workout.title}</AppText>;
  return workout.polyline ? (
    <Column gap={12}>
      <Column gap={6}>
        {title}
        <StatGrid stats={stats} />
      </Column>
      <SharedMap polyline={workout.polyline} />
    </Column>
  ) : (
    <Row gap={12} style={styles.compact}>
      <IconBadge
        name={getActivityIcon(workout.activityTypeId)}
        size={52}
        color="white"
        background="navy"
      />
      <Column flex={1}>
        {title}
        <AppText color="textMuted">{stats.map(({text}) => text).join(' · ')}</AppText>
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  compact: {padding: 14, borderRadius: SIZES.insetRadius, backgroundColor: colors.surfaceMuted},
}));
