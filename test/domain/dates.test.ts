import {addDays, listWeekDates} from '../../src/domain/dates';
import {getLocalStart} from '../../src/domain/workout';

it.each([
  ['2026-03-08', '2026-03-09'],
  ['2026-11-01', '2026-11-02'],
])('adds a calendar day to %s, on which daylight saving time changes', (date, expectedDate) => {
  expect(addDays(date, 1)).toBe(expectedDate);
});

it('starts the week of a Sunday on the Monday before it', () => {
  expect(listWeekDates('2026-05-10')[0]).toBe('2026-05-04');
});

it.each([
  [0, '2026-05-06 23:30'],
  [15, '2026-05-06 23:45'],
  [345, '2026-05-07 05:15'],
  [840, '2026-05-07 13:30'],
  [-420, '2026-05-06 16:30'],
])('starts a workout with a utcOffsetMin of %d at %s', (utcOffsetMin, expectedStart) => {
  const localStart = getLocalStart({startAt: '2026-05-06T23:30:00Z', utcOffsetMin});

  expect(localStart.format('YYYY-MM-DD HH:mm')).toBe(expectedStart);
});
