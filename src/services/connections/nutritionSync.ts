import {range} from 'lodash';
import moment from 'moment';

import {calculateEnergyBalance, type NutritionDay} from '../../domain/connections/nutrition';
import {addDays, getLocalDate} from '../../domain/dates';
import type {CoreServices} from '../coreServices';
import {listWorkoutsBetween} from '../database/workoutQueries';

/** Earlier days are read again, because meals are often logged or corrected later. */
const SYNCED_DAY_COUNT = 7;
const ACCESS_CHECK_YEAR_COUNT = 10;

async function readNutritionDay(services: CoreServices, date: string): Promise<NutritionDay> {
  const energyKcal = await services.adapters.healthStore.sumDietaryEnergyKcal(
    moment(date).valueOf(),
    moment(addDays(date, 1)).valueOf(),
  );
  const intake = {date, caloriesIn: Math.round(energyKcal)};
  const workouts = await listWorkoutsBetween(services.database, date, date);
  const {caloriesOut} = calculateEnergyBalance(intake, workouts, services.getAthlete());
  return {...intake, caloriesOut};
}

/** HealthKit returns 0 once read access is withdrawn, which must not erase stored days. */
async function canReadMeals({adapters: {clock, healthStore}}: CoreServices): Promise<boolean> {
  const nowMs = clock.getTimeMs();
  const startMs = moment(nowMs).subtract(ACCESS_CHECK_YEAR_COUNT, 'years').valueOf();
  return (
    !healthStore.hidesReadRefusal || (await healthStore.sumDietaryEnergyKcal(startMs, nowMs)) > 0
  );
}

export async function syncNutritionDays(services: CoreServices): Promise<void> {
  const {adapters, cache} = services;
  const today = getLocalDate(adapters.clock.getTimeMs());
  const days = await Promise.all(
    range(SYNCED_DAY_COUNT).map(ageDays => readNutritionDay(services, addDays(today, -ageDays))),
  );
  if (days.some(({caloriesIn}) => caloriesIn > 0) || (await canReadMeals(services))) {
    cache.saveNutritionDays(days);
  }
}
