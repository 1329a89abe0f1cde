import {calculateGoalPercent, calculateSecondsAhead, listGoalKinds} from '../../src/domain/goals';
import {ACTIVITY_TYPE_IDS} from '../support/builders';

const TOTALS = {distanceM: 2000, movingS: 600, calories: 150};

describe('calculateSecondsAhead', () => {
  it.each([
    [304, 8],
    [300, 0],
    [290, -20],
  ])('at a target of %d s/km is %d', (targetPaceSPerKm, expectedS) => {
    expect(calculateSecondsAhead(targetPaceSPerKm, TOTALS)).toBe(expectedS);
  });
});

describe('calculateGoalPercent', () => {
  it.each([
    ['distance', 8000, 25],
    ['distance', 2001, 99],
    ['distance', 1000, 100],
    ['duration', 1200, 50],
    ['calories', 200, 75],
  ] as const)('of a %s goal of %d is %d', (kind, value, expectedPercent) => {
    expect(calculateGoalPercent({kind, value}, TOTALS)).toBe(expectedPercent);
  });
});

it('offers no pace or distance goal for an activity without GPS', () => {
  expect(listGoalKinds(ACTIVITY_TYPE_IDS.treadmillRun)).toEqual(['duration', 'calories']);
});
