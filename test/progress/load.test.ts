import {range} from 'lodash';

import {addDays} from '../../src/domain/dates';
import {assessLoad, calculateLoad} from '../../src/domain/progress/load';
import {ACTIVITY_TYPE_IDS} from '../support/builders';
import {JUMP_RUNS, TODAY} from './builders';

function buildRun(ageDays: number, distanceM = 10_000, overrides = {}) {
  return {
    id: `workout-${ageDays}`,
    localDate: addDays(TODAY, -ageDays),
    activityTypeId: ACTIVITY_TYPE_IDS.run,
    distanceM,
    movingS: distanceM * 0.3,
    effort: 4,
    ...overrides,
  };
}

/** After `weekCount` weeks of one 10 km run, which is a load of 200. */
function assessWeek(recentWorkouts: object[], {weekCount = 4, ...overrides} = {}) {
  const usualRuns = range(weekCount).map(index => buildRun(13 + 7 * index));
  const history = {
    workouts: [...recentWorkouts, ...usualRuns],
    firstDate: usualRuns.at(-1).localDate,
    estimatedEfforts: {},
    plan: null,
  };
  return assessLoad({...history, ...overrides}, TODAY);
}

function buildOneSessionPlan(phase: string, targetDistanceM: number) {
  return {weeks: [{phase}], sessions: [{date: TODAY, weekNumber: 0, targetDistanceM}]};
}

it('counts 50 minutes at effort 4 as 200', () => {
  expect(calculateLoad(4, 3000)).toBe(200);
});

it.each([
  [7900, 'low'],
  [8000, 'normal'],
  [13_000, 'normal'],
  [15_000, 'high'],
  [15_100, 'spike'],
])('judges %d m after weeks of 10 km as %s', (distanceM, expectedStatus) => {
  expect(assessWeek([buildRun(0, distanceM)]).status).toBe(expectedStatus);
});

it.each([
  [2, null],
  [3, 200],
])('after %d weeks of history has a usual load of %p', (weekCount, expectedLoad) => {
  expect(assessWeek([buildRun(0)], {weekCount}).load.usual).toBe(expectedLoad);
});

it('warns of a jump from 54 km a week to 96 km in six days', () => {
  const workouts = JUMP_RUNS.map(([ageDays, distanceM]) => buildRun(ageDays, distanceM));

  expect(assessWeek([], {workouts})).toMatchObject({status: 'spike', basis: 'runningDistanceM'});
});

it('warns of a jump in distance that low ratings hide from the load', () => {
  expect(assessWeek([buildRun(0, 20_000, {effort: 2})]).status).toBe('spike');
});

it('counts a ride towards load and not towards running distance', () => {
  const week = assessWeek([buildRun(0, 52_000, {activityTypeId: ACTIVITY_TYPE_IDS.ride})]);

  expect([week.status, week.runningDistanceM.recent]).toEqual(['spike', 0]);
});

it.each([
  [null, 400],
  [2, 100],
])('with a rating of %p and an estimate of 8 has a load of %d', (effort, expectedLoad) => {
  const week = assessWeek([buildRun(0, 10_000, {effort})], {estimatedEfforts: {'workout-0': 8}});

  expect(week.load.recent).toBe(expectedLoad);
});

it.each([
  ['taper', 5000, 5000, 'plannedRest'],
  ['build', 10_000, 5000, 'low'],
  ['build', 16_000, 16_000, 'plannedRise'],
  ['build', 11_000, 16_000, 'spike'],
])('in a %s week of %d m judges %d m as %s', (phase, plannedM, distanceM, expectedStatus) => {
  const plan = buildOneSessionPlan(phase, plannedM);

  expect(assessWeek([buildRun(0, distanceM)], {plan}).status).toBe(expectedStatus);
});

it('does not excuse a long ride with a run done as planned', () => {
  const ride = buildRun(1, 52_000, {activityTypeId: ACTIVITY_TYPE_IDS.ride});
  const plan = buildOneSessionPlan('build', 10_000);

  expect(assessWeek([buildRun(0), ride], {plan}).status).toBe('spike');
});
