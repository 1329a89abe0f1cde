import type {Athlete} from '../../src/domain/athlete';
import {calculateCalorieTarget} from '../../src/domain/plans/calorieTarget';

/** He burns 2,226 kcal on a day without a workout. */
const ATHLETE = {sex: 'male', weightKg: 90, heightCm: 180, birthYear: 1991} as Athlete;

function calculateTarget(targetValue: number) {
  const weightEntries = [{date: '2026-05-04', weightKg: 90}];
  return calculateCalorieTarget(
    {weightEntries, targetValue, targetDate: '2026-07-13'},
    ATHLETE,
    '2026-05-04',
  );
}

it('takes 550 kcal a day off for 5 kg in ten weeks', () => {
  expect(calculateTarget(85)).toEqual({
    dailyCalories: 1680,
    deficitCalories: 550,
    isLimited: false,
  });
});

it('never suggests less than the safe minimum', () => {
  expect(calculateTarget(80)).toMatchObject({dailyCalories: 1500, isLimited: true});
});

it('has no figure once the target is reached', () => {
  expect(calculateTarget(90)).toBeNull();
});
