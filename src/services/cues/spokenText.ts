import {compact, round} from 'lodash';

import {i18n} from '../../core/i18n';
import {
  METERS_PER_DISTANCE_UNIT,
  METERS_PER_ELEVATION_UNIT,
  SECONDS_PER_HOUR,
  SWIM_PACE_DISTANCE_M,
  type Units,
} from '../../domain/units';
import {splitDuration} from '../../utils/format';

export function formatSpokenDistance(distanceM: number, units: Units, precision = 2): string {
  return i18n.t(`spoken.distance.${units}`, {
    count: round(distanceM / METERS_PER_DISTANCE_UNIT[units], precision),
  });
}

export function formatSpokenSwimDistance(distanceM: number, units: Units): string {
  return i18n.t(`spoken.swimDistance.${units}`, {
    count: Math.round((100 * distanceM) / SWIM_PACE_DISTANCE_M[units]),
  });
}

export function formatSpokenElevation(elevationM: number, units: Units): string {
  return i18n.t(`spoken.elevation.${units}`, {
    count: Math.round(elevationM / METERS_PER_ELEVATION_UNIT[units]),
  });
}

export function formatSpokenDuration(durationS: number): string {
  const {hours, minutes, seconds} = splitDuration(durationS);
  return compact([
    hours > 0 && i18n.t('spoken.hours', {count: hours}),
    minutes > 0 && i18n.t('spoken.minutes', {count: minutes}),
    (seconds > 0 || hours + minutes === 0) && i18n.t('spoken.seconds', {count: seconds}),
  ]).join(' ');
}

export function formatSpokenPace(speedMps: number, units: Units): string {
  const duration = formatSpokenDuration(METERS_PER_DISTANCE_UNIT[units] / speedMps);
  return i18n.t(`spoken.pace.${units}`, {duration});
}

export function formatSpokenSwimPace(speedMps: number, units: Units): string {
  const duration = formatSpokenDuration(SWIM_PACE_DISTANCE_M[units] / speedMps);
  return i18n.t(`spoken.swimPace.${units}`, {duration});
}

export function formatSpokenSpeed(speedMps: number, units: Units): string {
  const speed = round((speedMps * SECONDS_PER_HOUR) / METERS_PER_DISTANCE_UNIT[units], 1);
  return i18n.t(`spoken.speed.${units}`, {speed});
}
