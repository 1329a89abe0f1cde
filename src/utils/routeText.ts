import {compact} from 'lodash';

import {i18n} from '../core/i18n';
import type {FollowedRoute} from '../domain/routes/followedRoute';
import type {Units} from '../domain/units';
import {formatDistance, formatElevation} from './format';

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
