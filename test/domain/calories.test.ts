import {calculateCalories} from '../../src/domain/calories';

const HALF_HOUR_RUN = {
  activityTypeId: 1,
  movingS: 1800,
  distanceM: null,
  avgHr: null,
  weightKg: 60,
  ageYears: 30,
  sex: 'female',
};

it('multiplies MET, weight and hours', () => {
  expect(calculateCalories(HALF_HOUR_RUN)).toBe(225);
});

it('chooses the MET of a run by its speed', () => {
  expect(calculateCalories({...HALF_HOUR_RUN, distanceM: 6000})).toBe(330);
});

it.each([
  ['male', 75, 35, 441],
  ['female', 60, 30, 296],
  ['other', 60, 30, 354],
])('at 150 bpm gives a %s of %d kg and %d years %d kcal', (sex, weightKg, ageYears, expected) => {
  expect(calculateCalories({...HALF_HOUR_RUN, avgHr: 150, sex, weightKg, ageYears})).toBe(expected);
});

it('uses MET below 90 bpm', () => {
  expect(calculateCalories({...HALF_HOUR_RUN, avgHr: 89})).toBe(225);
});
