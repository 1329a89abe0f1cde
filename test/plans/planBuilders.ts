import {range} from 'lodash';

import {addDays} from '../../src/domain/dates';
import type {Plan, PlanSession} from '../../src/domain/plans/plan';
import type {WorkoutStep} from '../../src/domain/steps/step';

export function buildDistanceStep(kind: WorkoutStep['kind'], distanceM: number): WorkoutStep {
  return {kind, distanceM, durationS: null};
}

export function buildTimedStep(kind: WorkoutStep['kind'], durationS: number): WorkoutStep {
  return {kind, distanceM: null, durationS};
}

/** An easy 5 km on the test phone's date. */
export function buildSession(overrides: Partial<PlanSession> = {}): PlanSession {
  return {
    id: 'session-1',
    date: '2026-05-06',
    weekNumber: 1,
    kind: 'easy',
    focus: null,
    name: null,
    status: 'planned',
    workoutId: null,
    targetDistanceM: 5000,
    targetDurationS: null,
    volumeM: 5000,
    steps: [buildDistanceStep('steady', 5000)],
    sizeRange: {minimum: 1500, maximum: 25_000},
    ...overrides,
  };
}

export function buildPlan(overrides: Partial<Plan> = {}): Plan {
  return {
    id: 'plan-1',
    state: 'active',
    adaptive: false,
    catalogId: '10k',
    goalType: 'distance',
    targetValue: 10_000,
    startDate: '2026-05-04',
    targetDate: '2026-05-31',
    daysPerWeek: 2,
    weekdays: [2, 6],
    longRunWeekday: 6,
    weeks: range(5).map(number => ({
      number,
      startDate: addDays('2026-04-27', 7 * number),
      phase: 'build',
      stage: 'base',
      change: null,
    })),
    weeklyDistanceM: 20_000,
    speeds: null,
    goalOutlook: null,
    warning: null,
    breaks: [],
    returnOffer: null,
    canRepeatWeek: true,
    canRepeatWeekByPostponing: true,
    sessions: [buildSession()],
    adjustments: [],
    weightEntries: [],
    ...overrides,
  };
}
