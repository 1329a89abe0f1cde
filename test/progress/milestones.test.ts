import {assessGoal} from '../../src/domain/progress/distanceGoals';
import {selectReachableRaces, STANDARD_RACES} from '../../src/domain/progress/races';
import {calculateStreak, getWeekIndex} from '../../src/domain/progress/streak';
import {isEarned, listTrophies} from '../../src/domain/progress/trophies';
import {compareYears} from '../../src/domain/progress/yearComparison';
import {TODAY} from './builders';

describe('a goal of 310 km on 6 May', () => {
  it.each([
    [42_000, 'behind', 8000],
    [49_980, 'onTrack', 0],
    [50_000, 'onTrack', 0],
    [60_000, 'onTrack', 0],
    [60_020, 'onTrack', 0],
    [75_000, 'ahead', 15_000],
    [310_000, 'reached', 0],
  ])('with %d m is %s by %d m', (doneM, status, gapM) => {
    expect(assessGoal(310_000, doneM, 'month', TODAY)).toEqual({doneM, status, gapM});
  });
});

it('says what remains of a weekly goal, which has no daily share', () => {
  expect(assessGoal(20_000, 5000, 'week', TODAY)).toMatchObject({
    status: 'remaining',
    gapM: 15_000,
  });
});

it.each([
  [2000, ['5k']],
  [5000, ['5k', '10k']],
  [21_100, ['5k', '10k', 'half', 'marathon']],
])('after a longest run of %d m predicts %j', (longestRunM, expectedKinds) => {
  const races = selectReachableRaces([...STANDARD_RACES], longestRunM);

  expect(races.map(race => race.kind)).toEqual(expectedKinds);
});

describe('a streak', () => {
  const findStreak = (...dates: string[]) => calculateStreak(dates.map(getWeekIndex), TODAY);

  it('lasts while this week has no workout yet', () => {
    expect(findStreak('2026-04-20', '2026-05-03').currentCount).toBe(2);
  });

  it('ends with a week without a workout, and stays the longest', () => {
    expect(findStreak('2026-04-19', '2026-04-20', '2026-05-04')).toEqual({
      currentCount: 1,
      longestCount: 2,
      hasThisWeek: true,
    });
  });
});

it('earns the trophies up to the totals', () => {
  const totals = {runCount: 30, distanceM: 170_000, elevGainM: 900};

  const trophies = listTrophies(totals, 11, 10_000, 'imperial').filter(isEarned);

  expect(trophies.map(({target}) => Math.round(target))).toEqual([1, 5000, 10_000, 4, 160_934]);
});

it.each([
  [3.1, '5k'],
  [13.1, 'half'],
  [26.2, 'marathon'],
])('counts %d miles as a first %s', (miles, expectedRace) => {
  const totals = {runCount: 1, distanceM: 0, elevGainM: 0};

  const trophies = listTrophies(totals, 1, miles * 1609.344, 'imperial').filter(isEarned);

  expect(trophies.at(-1).race).toBe(expectedRace);
});

it('compares this year with the same date of a leap year', () => {
  const days = ['2024-02-29', '2024-03-02', '2025-03-01'].map(localDate => ({
    localDate,
    distanceM: 5000,
  }));

  const {todayIndex, thisYearM, lastYearM} = compareYears(days, '2025-03-01');

  expect([thisYearM[todayIndex], lastYearM[todayIndex]]).toEqual([5000, 5000]);
});
