import {compact} from 'lodash';

import {i18n} from '../../core/i18n';
import type {RouteOffset} from '../../domain/routes/OffRouteMonitor';
import type {RouteAlert} from '../../domain/routes/RouteFollower';
import type {UpcomingTurn} from '../../domain/routes/turns';
import type {Units} from '../../domain/units';
import {isShortGuidanceDistance, roundGuidanceDistanceM} from '../../utils/routeText';
import {formatSpokenDistance, formatSpokenElevation} from '../cues/spokenText';

const MAX_IMMEDIATE_TURN_M = 15;

function formatSpokenGuidanceDistance(distanceM: number, units: Units): string {
  const roundedM = roundGuidanceDistanceM(distanceM, units);
  return isShortGuidanceDistance(distanceM, units)
    ? formatSpokenElevation(roundedM, units)
    : formatSpokenDistance(roundedM, units);
}

function formatSpokenAction({direction, streetName}: UpcomingTurn): string {
  const action = i18n.t(`routeGuide.spokenTurn.${direction}`);
  return streetName ? i18n.t('routeGuide.ontoStreet', {action, streetName}) : action;
}

function buildTurnCue(turns: UpcomingTurn[], units: Units): string {
  const [first, second] = turns.map(formatSpokenAction);
  const {aheadM} = turns[0]!;
  const actions = second ? i18n.t('routeGuide.cue.joinedTurns', {first, second}) : first;
  return aheadM < MAX_IMMEDIATE_TURN_M
    ? i18n.t('routeGuide.cue.turnNow', {actions})
    : i18n.t('routeGuide.cue.turn', {
        actions,
        distance: formatSpokenGuidanceDistance(aheadM, units),
      });
}

function formatSpokenOffset({distanceM, direction}: RouteOffset, units: Units): string {
  return i18n.t(`routeGuide.offset.${direction}`, {
    distance: formatSpokenGuidanceDistance(distanceM, units),
  });
}

export function buildRouteCue(alert: RouteAlert, units: Units, isWayBack: boolean): string {
  switch (alert.kind) {
    case 'turns':
      return buildTurnCue(alert.turns, units);
    case 'approaching':
      return i18n.t('routeGuide.cue.approaching', {
        offset: formatSpokenOffset(alert.offset, units),
      });
    case 'left':
    case 'further':
      return compact([
        i18n.t(`routeGuide.cue.${alert.kind}`),
        alert.offset &&
          i18n.t('routeGuide.cue.offset', {offset: formatSpokenOffset(alert.offset, units)}),
      ]).join(' ');
    case 'rejoined':
      return i18n.t('routeGuide.cue.rejoined');
    case 'finished':
      return i18n.t(isWayBack ? 'routeGuide.cue.backAtStart' : 'routeGuide.cue.finished');
  }
}

export function buildWayBackCue(distanceM: number, isAlongTrace: boolean, units: Units): string {
  return i18n.t(isAlongTrace ? 'routeGuide.cue.traceWayBack' : 'routeGuide.cue.shortestWayBack', {
    distance: formatSpokenGuidanceDistance(distanceM, units),
  });
}
