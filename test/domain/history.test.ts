import {
  buildBuckets,
  getAllTimeRange,
  getPeriodRange,
  groupWorkoutsByWeek,
} from '../../src/domain/history';

const TODAY = '2026-05-06';

function buildDay(localDate: string, distanceM: number) {
  return {localDate, distanceM, movingS: 600, workoutCount: 1};
}

describe('history periods', () => {
  it.each([
    ['week', 0, '2026-05-04', 7],
    ['week', -1, '2026-04-27', 7],
    ['month', -3, '2026-02-01', 28],
    ['year', -1, '2025-01-01', 12],
  ] as const)(
    '%s %d starts on %s and has %d buckets',
    (unit, offset, expectedDate, expectedCount) => {
      const buckets = buildBuckets([], getPeriodRange({unit, offset}, TODAY));

      expect([buckets[0].firstDate, buckets.length]).toEqual([expectedDate, expectedCount]);
    },
  );

  it('counts a Sunday towards the week before the next Monday', () => {
    const days = [buildDay('2026-05-02', 1), buildDay('2026-05-03', 2), buildDay('2026-05-04', 4)];

    const buckets = buildBuckets(days, getAllTimeRange('2026-05-02', TODAY));

    expect(buckets.slice(-3).map(bucket => bucket.distanceM)).toEqual([0, 3, 4]);
  });

  it('charts a range of several years by year', () => {
    expect(buildBuckets([], {firstDate: '2021-06-01', lastDate: TODAY})).toHaveLength(6);
  });

  it('keeps a week together across the new year', () => {
    const weeks = groupWorkoutsByWeek([{localDate: '2026-01-02'}, {localDate: '2025-12-30'}]);

    expect(weeks.map(week => week.firstDate)).toEqual(['2025-12-29']);
  });
});
