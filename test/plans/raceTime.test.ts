import {parseRaceTime} from '../../src/domain/plans/raceTime';

it.each([
  ['24:30', 5000, 1470],
  [' 24.30 ', 5000, 1470],
  ['45', 10_000, 2700],
  ['1:45:00', 21_098, 6300],
  ['1:45', 21_098, 6300],
  ['105', 21_098, 6300],
  ['4', 42_195, 14_400],
  ['24.5', 5000, null],
  ['24:75', 5000, null],
  ['0:00', 5000, null],
  ['', 5000, null],
])('reads %j over %d m as %s s', (text, distanceM, expectedS) => {
  expect(parseRaceTime(text, distanceM)).toBe(expectedS);
});
