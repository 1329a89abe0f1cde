import {
  calculateDefaultZoneBounds,
  calculateZoneDurations,
  findZone,
  getMaxHr,
} from '../../src/domain/heartRateZones';
import {buildAthlete, NOW_MS} from '../support/builders';

const BOUNDS = [100, 120, 140, 160, 180];

it('estimates the maximum heart rate as 220 minus the age', () => {
  expect(getMaxHr(buildAthlete({birthYear: 1996}), NOW_MS)).toBe(190);
});

it("prefers the profile's maximum heart rate", () => {
  expect(getMaxHr(buildAthlete({maxHr: 201}), NOW_MS)).toBe(201);
});

it('starts the default zones at 50 to 90% of the maximum', () => {
  expect(calculateDefaultZoneBounds(190)).toEqual([95, 114, 133, 152, 171]);
});

it.each([
  [99, null],
  [100, 1],
  [139, 2],
  [140, 3],
  [230, 5],
])('puts %d bpm in zone %s', (hr, expectedZone) => {
  expect(findZone(hr, BOUNDS)).toBe(expectedZone);
});

it('sums the time in each zone over workouts', () => {
  const workouts = [
    {hrHistogram: {90: 5, 120: 60, 139: 30}},
    {hrHistogram: null},
    {hrHistogram: {125: 10, 185: 7}},
  ];

  expect(calculateZoneDurations(workouts, BOUNDS)).toEqual({1: 0, 2: 100, 3: 0, 4: 0, 5: 7});
});
