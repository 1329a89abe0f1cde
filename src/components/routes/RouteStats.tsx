import {useTranslation} from 'react-i18next';

import type {MeasuredPolyline} from '../../domain/routes/route';
import {useAthlete} from '../../hooks/useAthlete';
import {useRunningSpeed} from '../../hooks/useRunningSpeed';
import {formatDistance, formatElevation, formatRoundedDuration} from '../../utils/format';
import {StatGrid} from '../StatValue';

export function RouteStats({
  distanceM = 0,
  elevGainM = null,
}: Partial<Pick<MeasuredPolyline, 'distanceM' | 'elevGainM'>>) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const {speedMps, isPersonal} = useRunningSpeed();
  return (
    <StatGrid
      stats={[
        {label: t('metrics.distance'), ...formatDistance(distanceM, units)},
        {label: t('metrics.elevationGain'), ...formatElevation(elevGainM, units)},
        {
          label: t(isPersonal ? 'routes.atYourPace' : 'routes.atEasyPace'),
          ...formatRoundedDuration(distanceM / speedMps),
        },
      ]}
    />
  );
}
