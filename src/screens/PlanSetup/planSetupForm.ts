import moment from 'moment';
import {type AnyObjectSchema, object, string} from 'yup';

import {weekdaysSchema} from '../../components/plans/TrainingDaysFields';
import {buildWeightSchema} from '../../components/profile/profileForm';
import {i18n} from '../../core/i18n';
import {ISO_DATE_FORMAT} from '../../domain/dates';
import {parseOptionalNumber} from '../../domain/numberInput';
import type {CatalogPlan, Plan, TrainingDays} from '../../domain/plans/plan';
import {parseRaceTime} from '../../domain/plans/raceTime';
import {KILOGRAMS_PER_WEIGHT_UNIT, METERS_PER_DISTANCE_UNIT, type Units} from '../../domain/units';
import type {PlanRequest} from '../../services/api/plans.api';
import {buildNumberSchema, formatNumberInput} from '../../utils/validation';

/** The `raceDistanceM` of a distance that the user types into `targetValue`. */
export const CUSTOM_DISTANCE = 0;

const DEFAULT_DAYS: TrainingDays = {weekdays: [1, 3, 5, 6], longRunWeekday: 6};
const DEFAULT_RACE_DISTANCE_M = 10_000;
const DEFAULT_RESULT_DISTANCE_M = 5000;
const DEFAULT_WEEK_COUNT = 12;
const MAX_PLAN_DISTANCE_M = 300_000;

export interface PlanSetupValues extends TrainingDays {
  goalType: Plan['goalType'];
  raceDistanceM: number;
  /** A weight or a custom distance, in the user's units. */
  targetValue: string;
  targetDate: string;
  weeklyDistance: string;
  isStartingToday: boolean;
  /** Typed times. They have the request's names, so that the server's errors appear under them. */
  goalTimeS: string;
  recentResult: string;
  resultDistanceM: number;
}

export function buildInitialValues(
  today: string,
  units: Units,
  weeklyDistanceM: number,
  catalogPlan?: CatalogPlan,
): PlanSetupValues {
  const {weekdays, longRunWeekday} = catalogPlan ?? DEFAULT_DAYS;
  const targetDate = moment(today).add(DEFAULT_WEEK_COUNT, 'weeks').endOf('isoWeek');
  return {
    weekdays,
    longRunWeekday,
    goalType: catalogPlan?.goalType ?? 'distance',
    raceDistanceM: catalogPlan?.raceDistanceM ?? DEFAULT_RACE_DISTANCE_M,
    targetValue: '',
    targetDate: targetDate.format(ISO_DATE_FORMAT),
    weeklyDistance: formatNumberInput(weeklyDistanceM / METERS_PER_DISTANCE_UNIT[units] || null),
    isStartingToday: catalogPlan?.weeklyDistanceM === 0,
    goalTimeS: '',
    recentResult: '',
    resultDistanceM: DEFAULT_RESULT_DISTANCE_M,
  };
}

/** The days of the catalog's plan for the shortest race that is at least `raceDistanceM` long. */
export function findProposedDays(
  catalog: CatalogPlan[],
  raceDistanceM: number,
): TrainingDays | undefined {
  const plan = catalog.find(
    candidate => (candidate.raceDistanceM ?? 0) >= raceDistanceM && candidate.weeklyDistanceM > 0,
  );
  return plan && {weekdays: plan.weekdays, longRunWeekday: plan.longRunWeekday};
}

const raceTimeSchema = string().when('goalType', ([goalType], schema) =>
  schema.test(
    'raceTime',
    () => i18n.t('planSetup.timeFormat'),
    text => goalType === 'weight' || !text?.trim() || parseRaceTime(text, 0) !== null,
  ),
);

/** Checks that the input is readable. The server judges whether the goal is within the limits. */
export function buildPlanSetupSchema(units: Units, catalogPlan?: CatalogPlan): AnyObjectSchema {
  const max = Math.floor(MAX_PLAN_DISTANCE_M / METERS_PER_DISTANCE_UNIT[units]);
  const distanceSchema = buildNumberSchema({min: 0, max});
  return object({
    weekdays: weekdaysSchema,
    goalTimeS: raceTimeSchema,
    recentResult: raceTimeSchema,
    weeklyDistance: catalogPlan ? string() : distanceSchema,
    targetValue: string().when(['goalType', 'raceDistanceM'], ([goalType, raceDistanceM]) => {
      if (goalType === 'weight') {
        return buildWeightSchema(units);
      }
      return raceDistanceM === CUSTOM_DISTANCE ? distanceSchema : string();
    }),
  });
}

export function buildPlanRequest(
  values: PlanSetupValues,
  units: Units,
  catalogPlan?: CatalogPlan,
): PlanRequest {
  const {goalType, targetDate, weekdays, longRunWeekday} = values;
  const metersPerUnit = METERS_PER_DISTANCE_UNIT[units];
  const typedTarget = parseOptionalNumber(values.targetValue) ?? 0;
  const targetKg = goalType === 'weight' ? typedTarget * KILOGRAMS_PER_WEIGHT_UNIT[units] : null;
  const raceDistanceM = values.raceDistanceM || typedTarget * metersPerUnit;
  const isRace = goalType === 'distance';
  const resultS = isRace ? parseRaceTime(values.recentResult, values.resultDistanceM) : null;
  const options = {
    weekdays,
    longRunWeekday,
    isStartingToday: values.isStartingToday,
    goalTimeS: isRace ? parseRaceTime(values.goalTimeS, raceDistanceM) : null,
    recentResult: resultS ? {distanceM: values.resultDistanceM, durationS: resultS} : null,
  };
  if (catalogPlan) {
    return {kind: 'catalog', catalogId: catalogPlan.id, targetValue: targetKg, ...options};
  }
  return {
    kind: 'personalized',
    goalType,
    targetValue: targetKg ?? raceDistanceM,
    targetDate,
    weeklyDistanceM: (parseOptionalNumber(values.weeklyDistance) ?? 0) * metersPerUnit,
    ...options,
  };
}
