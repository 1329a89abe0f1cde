import {compact, upperFirst} from 'lodash';

import {i18n} from '../core/i18n';
import type {FollowedRoute} from '../domain/routes/followedRoute';
import type {RouteGuidance} from '../domain/routes/RouteFollower';
import type {UpcomingTurn} from '../domain/routes/turns';
import {METERS_PER_DISTANCE_UNIT, METERS_PER_ELEVATION_UNIT, type Units} from '../domain/units';
import {formatDistance, formatElevation, type Measurement} from './format';

/** Up to these distances, guidance is in metres or feet. */
const MAX_SHORT_DISTANCE_M = {metric: 995, imperial: 300};
const SHORT_DISTANCE_STEP = 10;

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

export function isShortGuidanceDistance(distanceM: number, units: Units): boolean {
  return distanceM < MAX_SHORT_DISTANCE_M[units];
}

/** To 10 metres or feet, or to a tenth of a kilometre or mile. */
export function roundGuidanceDistanceM(distanceM: number, units: Units): number {
  const stepM = isShortGuidanceDistance(distanceM, units)
    ? SHORT_DISTANCE_STEP * METERS_PER_ELEVATION_UNIT[units]
    : METERS_PER_DISTANCE_UNIT[units] / 10;
  return Math.max(1, Math.round(distanceM / stepM)) * stepM;
}

export function formatGuidanceDistance(distanceM: number, units: Units): Measurement {
  const roundedM = roundGuidanceDistanceM(distanceM, units);
  return isShortGuidanceDistance(distanceM, units)
    ? formatElevation(roundedM, units)
    : formatDistance(roundedM, units, 1);
}

/** "Left onto Bulevardi", or without a street "Turn left". */
export function formatTurnAction({direction, streetName}: UpcomingTurn): string {
  const action = i18n.t(`routeGuide.turn.${direction}`);
  return streetName
    ? i18n.t('routeGuide.ontoStreet', {action, streetName})
    : upperFirst(i18n.t(`routeGuide.spokenTurn.${direction}`));
}

/** "Route 120 m behind you", or null on the route. */
export function formatRouteOffset({offset}: RouteGuidance, units: Units): string | null {
  return (
    offset &&
    i18n.t('routeGuide.routeOffset', {
      offset: i18n.t(`routeGuide.offset.${offset.direction}`, {
        distance: formatGuidanceDistance(offset.distanceM, units).text,
      }),
    })
  );
}

/** One line for the watch: "50 m · Left onto Bulevardi". */
export function formatGuidanceSummary(guidance: RouteGuidance, units: Units): string | undefined {
  const [turn] = guidance.turns;
  return turn
    ? i18n.t('routeGuide.watchTurn', {
        distance: formatGuidanceDistance(turn.aheadM, units).text,
        action: formatTurnAction(turn),
      })
    : (formatRouteOffset(guidance, units) ?? undefined);
}
