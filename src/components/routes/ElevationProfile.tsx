import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import type {MeasuredPolyline} from '../../domain/routes/route';
import {METERS_PER_DISTANCE_UNIT, METERS_PER_ELEVATION_UNIT} from '../../domain/units';
import {useAthlete} from '../../hooks/useAthlete';
import {formatElevation} from '../../utils/format';
import {AppText} from '../AppText';
import {AreaChart} from '../charts/AreaChart';

const MIN_ELEVATION_SPAN_M = 30;

export function ElevationProfile({route, height}: {route: MeasuredPolyline; height?: number}) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const metersPerUnit = METERS_PER_ELEVATION_UNIT[units];
  const distance = route.distanceM / METERS_PER_DISTANCE_UNIT[units];
  const points = useMemo(
    () =>
      route.elevationProfileM?.map((elevationM, index, profile) => ({
        x: (distance * index) / (profile.length - 1),
        y: elevationM / metersPerUnit,
      })),
    [route.elevationProfileM, distance, metersPerUnit],
  );
  return points ? (
    <AreaChart
      accessibilityLabel={t('routes.elevationProfile')}
      points={points}
      xUnit={t(`units.distance.${units}`)}
      minYSpan={MIN_ELEVATION_SPAN_M / metersPerUnit}
      height={height}
      formatY={elevation => formatElevation(elevation * metersPerUnit, units).value}
    />
  ) : (
    <AppText variant="caption" color="textMuted">
      {t('routes.elevationUnavailable')}
    </AppText>
  );
}
