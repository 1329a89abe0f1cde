import {
  formatDistance,
  formatDuration,
  formatElevation,
  formatHoursAndMinutes,
  formatPace,
  formatPaceOrSpeed,
} from '../../src/utils/format';
import {ACTIVITY_TYPE_IDS} from '../support/builders';

it.each([
  [359.6, '6:00'],
  [3599.5, '1:00:00'],
  [172_800, '48:00:00'],
])('formats %d s as %s', (durationS, expected) => {
  expect(formatDuration(durationS)).toBe(expected);
});

it('carries rounded minutes into the hours', () => {
  expect(formatHoursAndMinutes(7190)).toBe('2h 0m');
});

it('formats an imperial distance in miles', () => {
  expect(formatDistance(5000, 'imperial').text).toBe('3.11 mi');
});

it('formats an imperial elevation in feet', () => {
  expect(formatElevation(100, 'imperial').text).toBe('328 ft');
});

it('shows a dash for the pace of standing still', () => {
  expect(formatPace(0, 'metric').value).toBe('–');
});

it.each([
  ['a run as pace', ACTIVITY_TYPE_IDS.run, '3:20 /km'],
  ['a ride as speed', ACTIVITY_TYPE_IDS.ride, '18.0 km/h'],
])('formats %s', (_, activityTypeId, expected) => {
  expect(formatPaceOrSpeed(5, activityTypeId, 'metric').text).toBe(expected);
});

it.each([
  ['metric', '2:05 /100 m'],
  ['imperial', '1:54 /100 yd'],
] as const)('formats a swim in %s units as %s', (units, expected) => {
  expect(formatPaceOrSpeed(0.8, ACTIVITY_TYPE_IDS.poolSwim, units).text).toBe(expected);
});
