import {addDays} from '../../src/domain/dates';
import {findOngoingBreak, findRunTip, type RunContext} from '../../src/domain/plans/coachingTips';

const TODAY = '2026-05-06';

function buildRun(ageDays: number, overrides = {}) {
  return {localDate: addDays(TODAY, -ageDays), distanceM: 5000, effort: 4, ...overrides};
}

function buildSplits(...durationsS: number[]) {
  return durationsS.map((durationS, index) => ({
    index,
    durationS,
    distanceM: 1000,
    elevChangeM: 0,
  }));
}

function findTip(context: Partial<RunContext>) {
  const earlierRuns = [2, 4, 6].map(ageDays => buildRun(ageDays));
  return findRunTip({
    run: buildRun(0),
    earlierRuns,
    splits: [],
    sessionKind: undefined,
    recentLoad: {status: 'normal'},
    ...context,
  });
}

it('has no tip for an ordinary run', () => {
  expect(findTip({splits: buildSplits(390, 400, 400)})).toBeNull();
});

it('notices a start that is faster than the rest', () => {
  expect(findTip({splits: buildSplits(320, 400, 400)})).toEqual({
    kind: 'fastStart',
    firstSpeedMps: 3.125,
    laterSpeedMps: 2.5,
  });
});

it('does not judge the pacing of an interval session', () => {
  expect(findTip({splits: buildSplits(320, 400, 400), sessionKind: 'interval'})).toBeNull();
});

it('notices an easy session that was rated hard', () => {
  const tip = findTip({run: buildRun(0, {effort: 8}), sessionKind: 'easy'});

  expect(tip).toEqual({kind: 'hardEasyRun', effort: 8});
});

it('notices three hard runs in a row without a plan', () => {
  const [run, ...earlierRuns] = [0, 2, 4].map(ageDays => buildRun(ageDays, {effort: 7}));

  expect(findTip({run, earlierRuns})).toEqual({kind: 'hardStreak', runCount: 3, effort: 7});
});

it('compares a long run with the last 30 days only', () => {
  const earlierRuns = [buildRun(2), buildRun(4), buildRun(6), buildRun(31, {distanceM: 20_000})];

  expect(findTip({run: buildRun(0, {distanceM: 8000}), earlierRuns})).toEqual({
    kind: 'distanceSpike',
    distanceM: 8000,
    previousLongestM: 5000,
  });
});

it('notices the first run after a break', () => {
  expect(findTip({earlierRuns: [buildRun(20)]})).toEqual({kind: 'returnAfterBreak', dayCount: 20});
});

it('notices a break that has not ended', () => {
  expect(findOngoingBreak(buildRun(14), TODAY)).toEqual({kind: 'ongoingBreak', dayCount: 14});
});

it('praises four weeks of at least two runs each', () => {
  const earlierRuns = [3, 7, 10, 14, 17, 21, 24, 28].map(ageDays => buildRun(ageDays));

  expect(findTip({earlierRuns})).toEqual({kind: 'steadyProgress', runCount: 8, distanceM: 40_000});
});

it.each([
  ['spike', 'loadSpike'],
  ['high', undefined],
  ['plannedRise', undefined],
])('asks for no sprints when the load is "%s"', (status, expectedKind) => {
  const earlierRuns = [3, 7, 10, 14, 17, 21, 24, 28].map(ageDays => buildRun(ageDays));

  expect(findTip({earlierRuns, recentLoad: {status}})?.kind).toBe(expectedKind);
});
