import {type AnyObjectSchema, object, string, type StringSchema} from 'yup';

import {i18n} from '../../core/i18n';
import {calculatePaceS} from '../../domain/laps/repeats';
import {parseOptionalNumber} from '../../domain/numberInput';
import type {SpeedRange, StepKind, WorkoutStep} from '../../domain/steps/step';
import {METERS_PER_DISTANCE_UNIT, METERS_PER_MILE, type Units} from '../../domain/units';
import {formatDuration} from '../../utils/format';
import {buildNumberSchema, formatNumberInput} from '../../utils/validation';

const MIN_STEP_S = 5;
const PACE_RANGE_S = {min: 120, max: 1800};
/** A single pace is widened to this range, since GPS cannot hold a runner to less. */
const DEFAULT_PACE_WIDTH_S = 10;
const PACE_PATTERN = /^(\d{1,2})(?::([0-5]\d))?$/;
/** Metres, or miles. */
const DISTANCE_INPUTS = {
  metric: {lengthM: 1, precision: 0, rule: {min: 20, max: 100_000, isInteger: true}},
  imperial: {lengthM: METERS_PER_MILE, precision: 3, rule: {min: 0.02, max: 60}},
};

export interface StepFormValues {
  kind: StepKind;
  end: 'distance' | 'time' | 'lap';
  distance: string;
  minutes: string;
  seconds: string;
  target: 'none' | 'pace' | 'zone';
  fastestPace: string;
  slowestPace: string;
  zone: number;
}

/** A number pad has no colon, so "415" becomes "4:15". */
export function maskPaceInput(text: string): string {
  const digits = text.replace(/\D/g, '').slice(0, 4);
  return digits.length > 2 ? `${digits.slice(0, -2)}:${digits.slice(-2)}` : digits;
}

function parsePaceS(text: string): number | null {
  const match = PACE_PATTERN.exec(text);
  const paceS = match ? Number(match[1]) * 60 + Number(match[2] ?? 0) : 0;
  return paceS >= PACE_RANGE_S.min && paceS <= PACE_RANGE_S.max ? paceS : null;
}

function parseDurationS({minutes, seconds}: StepFormValues): number {
  return Math.round((parseOptionalNumber(minutes) ?? 0) * 60 + (parseOptionalNumber(seconds) ?? 0));
}

function buildPaceSchema(isOptional: boolean): StringSchema {
  return string().test(
    'pace',
    () => i18n.t('builder.paceError'),
    text => (text ? parsePaceS(text) !== null : isOptional),
  );
}

export function buildStepSchema(values: StepFormValues, units: Units): AnyObjectSchema {
  return object({
    ...(values.end === 'distance' && {distance: buildNumberSchema(DISTANCE_INPUTS[units].rule)}),
    ...(values.end === 'time' && {
      minutes: buildNumberSchema({min: 0, max: 600, isOptional: true}),
      seconds: buildNumberSchema({min: 0, max: 600, isInteger: true, isOptional: true}).test(
        'duration',
        () => i18n.t('builder.durationError', {seconds: MIN_STEP_S}),
        () => parseDurationS(values) >= MIN_STEP_S,
      ),
    }),
    ...(values.target === 'pace' && {
      fastestPace: buildPaceSchema(false),
      slowestPace: buildPaceSchema(true),
    }),
  });
}

export function buildSizeValues(
  {distanceM, durationS}: WorkoutStep,
  units: Units,
): Pick<StepFormValues, 'end' | 'distance' | 'minutes' | 'seconds'> {
  const {lengthM, precision} = DISTANCE_INPUTS[units];
  return {
    end: (distanceM && 'distance') || (durationS && 'time') || 'lap',
    distance: formatNumberInput(distanceM ? distanceM / lengthM : null, precision),
    minutes: durationS ? String(Math.floor(durationS / 60)) : '',
    seconds: durationS ? String(durationS % 60) : '',
  };
}

export function buildStepFormValues(step: WorkoutStep, units: Units): StepFormValues {
  const {kind, speedRange, hrZone} = step;
  return {
    kind,
    ...buildSizeValues(step, units),
    target: (speedRange && 'pace') || (hrZone && 'zone') || 'none',
    fastestPace: speedRange ? formatDuration(calculatePaceS(speedRange.maxMps, units)) : '',
    slowestPace: speedRange ? formatDuration(calculatePaceS(speedRange.minMps, units)) : '',
    zone: hrZone ?? 2,
  };
}

/** The two paces may be typed in either order. */
function parseSpeedRange(values: StepFormValues, units: Units): SpeedRange {
  const firstS = parsePaceS(values.fastestPace)!;
  const secondS = parsePaceS(values.slowestPace) ?? firstS;
  const marginS = firstS === secondS ? DEFAULT_PACE_WIDTH_S / 2 : 0;
  return {
    minMps: METERS_PER_DISTANCE_UNIT[units] / (Math.max(firstS, secondS) + marginS),
    maxMps: METERS_PER_DISTANCE_UNIT[units] / (Math.min(firstS, secondS) - marginS),
  };
}

export function parseStepForm(
  values: StepFormValues,
  previousStep: WorkoutStep,
  units: Units,
): WorkoutStep {
  const {kind, end, target} = values;
  // The fields are rounded, so parsing an unchanged one would turn 400 m into 401 m by way of miles.
  const previousValues = buildStepFormValues(previousStep, units);
  const distanceM =
    values.distance === previousValues.distance
      ? (previousStep.distanceM ?? 0)
      : (parseOptionalNumber(values.distance) ?? 0) * DISTANCE_INPUTS[units].lengthM;
  return {
    kind,
    intensity: kind === previousStep.kind ? previousStep.intensity : null,
    distanceM: end === 'distance' ? Math.round(distanceM) : null,
    durationS: end === 'time' ? parseDurationS(values) : null,
    speedRange: target === 'pace' ? parseSpeedRange(values, units) : null,
    hrZone: target === 'zone' ? values.zone : null,
  };
}
