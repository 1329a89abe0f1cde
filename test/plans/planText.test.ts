import type {PlanAdjustment} from '../../src/domain/plans/plan';
import {describeAdjustment} from '../../src/utils/planText';

const INCREASE: PlanAdjustment = {
  weekNumber: 5,
  reason: 'progress',
  sessionCount: 4,
  doneCount: 4,
  averageEffort: 5,
  baselineVolumeM: 30_000,
  baselineDurationS: null,
  volumeM: 32_000,
  durationS: null,
};

it.each<[Partial<PlanAdjustment>, string]>([
  [{}, 'You finished every run at effort 5, so this week goes up 7% to 32 km.'],
  [
    {reason: 'low_completion', doneCount: 1, volumeM: 27_000},
    'You finished 1 of 4 sessions, so this week comes down 10% to 27 km.',
  ],
  [
    {
      reason: 'high_effort',
      averageEffort: 6.25,
      volumeM: 30_000,
      baselineDurationS: 3600,
      durationS: 3600,
    },
    'You finished every run, but at effort 6.3, so this week stays at 60 min.',
  ],
  [
    {reason: 'fewer_days', baselineVolumeM: 25_000, volumeM: 20_500},
    'You train on fewer days now, so this week comes down 18% to 20.5 km.',
  ],
  [
    {reason: 'low_completion', doneCount: 1, baselineVolumeM: 25_000, volumeM: 26_500},
    'You finished 1 of 4 sessions. With the changes to your plan, this week goes up 6% to 26.5 km.',
  ],
  [
    {volumeM: 40_000},
    'You finished every run at effort 5. With the changes to your plan, this week goes up 33% to 40 km.',
  ],
  [
    {reason: 'return_from_break', baselineVolumeM: 0},
    'You are coming back from a break, so this week is 32 km.',
  ],
  [
    {reason: 'return_from_break', baselineVolumeM: 6500, volumeM: 24_500},
    'You are coming back from a break, so this week is 24.5 km.',
  ],
  [
    {reason: 'interrupted_week', baselineVolumeM: 12_000},
    'Last week was not a full one, so this week is 32 km.',
  ],
  [{volumeM: 0}, 'This week has no training runs.'],
])('explains the adjustment %j', (overrides, expectedText) => {
  expect(describeAdjustment({...INCREASE, ...overrides}, 'metric')).toBe(expectedText);
});

it('explains an adjustment in miles to an imperial user', () => {
  expect(describeAdjustment(INCREASE, 'imperial')).toMatch(/goes up 7% to 19.9 mi\.$/);
});
