import {compact} from 'lodash';

import {i18n} from '../../core/i18n';
import type {FollowedRoute} from '../../domain/routes/followedRoute';
import {SECONDS_PER_HOUR, type Units} from '../../domain/units';
import {
  buildMeasurement,
  formatDistance,
  formatElevation,
  formatHoursAndMinutes,
  formatNumber,
  type Measurement,
} from '../../utils/format';

export function formatRouteAscent(elevGainM: number | null, units: Units): string | null {
  return elevGainM === null
    ? null
    : i18n.t('routes.ascent', {elevation: formatElevation(elevGainM, units).text});
}

/** "5.0 km · 115 m up". */
export function formatRouteMetrics({distanceM, elevGainM}: FollowedRoute, units: Units): string {
  const distance = formatDistance(distanceM, units, 1).text;
  return compact([distance, formatRouteAscent(elevGainM, units)]).join(' · ');
}

/** "28 min" or "1h 6m". */
export function formatEstimatedDuration(durationS: number): Measurement {
  if (durationS < SECONDS_PER_HOUR) {
    return buildMeasurement(formatNumber(durationS / 60), i18n.t('units.minutes'));
  }
  const text = formatHoursAndMinutes(durationS);
  return {value: text, unit: '', text};
}
