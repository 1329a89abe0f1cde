import {calculateCalories} from '../../src/domain/calories';
import {ACTIVITY_TYPE_IDS} from '../support/builders';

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

it.each([
  ['run', 6000, 330],
  ['walk', 3000, 144],
  ['ride', 12_000, 300],
])('chooses the MET of a %s of %d m by its speed', (activityName, distanceM, expected) => {
  const activityTypeId = ACTIVITY_TYPE_IDS[activityName];

  expect(calculateCalories({...HALF_HOUR_RUN, activityTypeId, distanceM})).toBe(expected);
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

it('uses MET where the heart-rate formula is negative', () => {
  expect(calculateCalories({...HALF_HOUR_RUN, avgHr: 90, weightKg: 200})).toBe(750);
});
