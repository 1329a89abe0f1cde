import {calculateWeightTrend} from '../../src/domain/plans/weightTrend';

function calculateTrend(weightKgByDate: Record<string, number>) {
  const weightEntries = Object.entries(weightKgByDate).map(([date, weightKg]) => ({
    date,
    weightKg,
  }));
  return calculateWeightTrend({weightEntries, targetDate: '2026-07-13', targetValue: 75});
}

it('projects the trend to the target date', () => {
  expect(calculateTrend({'2026-05-04': 80, '2026-05-11': 79.5, '2026-05-18': 79})).toEqual({
    weeklyChangeKg: -0.5,
    projectedKg: 75,
    isOnTarget: true,
    isTooFast: false,
  });
});

it('ignores a loss from more than four weeks ago', () => {
  expect(calculateTrend({'2026-05-04': 80, '2026-06-01': 77, '2026-06-15': 77})).toEqual({
    weeklyChangeKg: 0,
    projectedKg: 77,
    isOnTarget: false,
    isTooFast: false,
  });
});

it('has no trend within the first week', () => {
  expect(calculateTrend({'2026-05-04': 80, '2026-05-06': 79})).toBeNull();
});
