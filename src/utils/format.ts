/** The only module that rounds a metric for display. */
import {memoize} from 'lodash';

import {i18n} from '../core/i18n';
import {isSwim, usesPace} from '../domain/activityCatalog';
import {
  KILOGRAMS_PER_WEIGHT_UNIT,
  METERS_PER_DISTANCE_UNIT,
  METERS_PER_ELEVATION_UNIT,
  SECONDS_PER_HOUR,
  SWIM_PACE_DISTANCE_M,
  type Units,
} from '../domain/units';

export const MISSING_VALUE = '–';
/** Below this speed a pace per mile needs three digits of minutes. */
const MIN_PACE_SPEED_MPS = 0.27;

export interface Measurement {
  value: string;
  unit: string;
  /** `value` and `unit` together. */
  text: string;
}

export interface DistanceUnit {
  label: string;
  lengthM: number;
  fractionDigits: number;
}

const getNumberFormat = memoize(
  (digits: number) =>
    new Intl.NumberFormat(i18n.language, {
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    }),
);

export function formatNumber(value: number | null, fractionDigits = 0): string {
  return value === null ? MISSING_VALUE : getNumberFormat(fractionDigits).format(value);
}

export function buildMeasurement(value: string, unit = ''): Measurement {
  return {value, unit, text: `${value} ${unit}`.trim()};
}

export function splitDuration(durationS: number): {
  hours: number;
  minutes: number;
  seconds: number;
} {
  const totalS = Math.round(durationS);
  return {
    hours: Math.floor(totalS / SECONDS_PER_HOUR),
    minutes: Math.floor((totalS % SECONDS_PER_HOUR) / 60),
    seconds: totalS % 60,
  };
}

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "27:48" or "1:02:03". */
export function formatDuration(durationS: number): string {
  const {hours, minutes, seconds} = splitDuration(durationS);
  return hours > 0
    ? `${hours}:${padToTwoDigits(minutes)}:${padToTwoDigits(seconds)}`
    : `${minutes}:${padToTwoDigits(seconds)}`;
}

/** "39m" or "1h 39m". */
export function formatHoursAndMinutes(durationS: number): string {
  const {hours, minutes} = splitDuration(Math.round(durationS / 60) * 60);
  return i18n.t(hours > 0 ? 'units.hoursAndMinutes' : 'units.minutesOnly', {hours, minutes});
}

/** "28 min" or "1h 6m". */
export function formatRoundedDuration(durationS: number): Measurement {
  return durationS < SECONDS_PER_HOUR
    ? buildMeasurement(formatNumber(durationS / 60), i18n.t('units.minutes'))
    : buildMeasurement(formatHoursAndMinutes(durationS));
}

export function formatDistance(distanceM: number, units: Units, fractionDigits = 2): Measurement {
  const distance = distanceM / METERS_PER_DISTANCE_UNIT[units];
  return buildMeasurement(
    formatNumber(distance, fractionDigits),
    i18n.t(`units.distance.${units}`),
  );
}

/** Kilometres or miles, except that swims are measured in whole metres or yards. */
export function getDistanceUnit(activityTypeId: number, units: Units): DistanceUnit {
  return isSwim(activityTypeId)
    ? {
        label: i18n.t(`units.swimDistance.${units}`),
        lengthM: SWIM_PACE_DISTANCE_M[units] / 100,
        fractionDigits: 0,
      }
    : {
        label: i18n.t(`units.distance.${units}`),
        lengthM: METERS_PER_DISTANCE_UNIT[units],
        fractionDigits: 2,
      };
}

export function formatWorkoutDistance(
  distanceM: number,
  activityTypeId: number,
  units: Units,
): Measurement {
  const {label, lengthM, fractionDigits} = getDistanceUnit(activityTypeId, units);
  return buildMeasurement(formatNumber(distanceM / lengthM, fractionDigits), label);
}

/** For goals and targets: "32 km" or "6.5 km". */
export function formatShortDistance(distanceM: number, units: Units): Measurement {
  const tenths = Math.round((10 * distanceM) / METERS_PER_DISTANCE_UNIT[units]);
  return formatDistance(distanceM, units, tenths % 10 === 0 ? 0 : 1);
}

export function formatElevation(elevationM: number | null, units: Units): Measurement {
  // `|| 0` turns -0 into 0.
  const elevation =
    elevationM === null ? null : Math.round(elevationM / METERS_PER_ELEVATION_UNIT[units]) || 0;
  return buildMeasurement(formatNumber(elevation), i18n.t(`units.elevation.${units}`));
}

function formatPaceValue(speedMps: number | null, distanceM: number): string {
  const hasPace = speedMps !== null && speedMps >= MIN_PACE_SPEED_MPS;
  return hasPace ? formatDuration(distanceM / speedMps) : MISSING_VALUE;
}

export function formatPace(speedMps: number | null, units: Units): Measurement {
  const pace = formatPaceValue(speedMps, METERS_PER_DISTANCE_UNIT[units]);
  return buildMeasurement(pace, i18n.t(`units.pace.${units}`));
}

export function formatSpeed(speedMps: number | null, units: Units): Measurement {
  const speed =
    speedMps === null ? null : (speedMps * SECONDS_PER_HOUR) / METERS_PER_DISTANCE_UNIT[units];
  return buildMeasurement(formatNumber(speed, 1), i18n.t(`units.speed.${units}`));
}

export function formatPaceOrSpeed(
  speedMps: number | null,
  activityTypeId: number,
  units: Units,
): Measurement {
  if (isSwim(activityTypeId)) {
    const pace = formatPaceValue(speedMps, SWIM_PACE_DISTANCE_M[units]);
    return buildMeasurement(pace, i18n.t(`units.swimPace.${units}`));
  }
  return usesPace(activityTypeId) ? formatPace(speedMps, units) : formatSpeed(speedMps, units);
}

export function formatStride(strideM: number | null, units: Units): Measurement {
  const stride = strideM && strideM / METERS_PER_ELEVATION_UNIT[units];
  return buildMeasurement(formatNumber(stride, 2), i18n.t(`units.elevation.${units}`));
}

export function formatWeight(weightKg: number, units: Units): Measurement {
  return buildMeasurement(
    formatNumber(weightKg / KILOGRAMS_PER_WEIGHT_UNIT[units], 1),
    i18n.t(`units.weight.${units}`),
  );
}

export function formatCalories(calories: number | null): Measurement {
  return buildMeasurement(formatNumber(calories), i18n.t('units.calories'));
}

export function formatHeartRate(hr: number | null): Measurement {
  return buildMeasurement(formatNumber(hr), i18n.t('units.heartRate'));
}
