import {describeProgress, formatChallengeAmount} from '../../src/utils/challengeText';

function buildChallenge(teamTotal: number) {
  return {
    metric: 'distance',
    mode: 'team',
    target: 300_000,
    startDate: '2026-06-01',
    endDate: '2026-06-30',
    progress: {teamTotal, ownTotal: 0},
  };
}

it.each([
  ['2026-06-01', 0, 'Right on schedule'],
  ['2026-06-11', 125_000, '25 km ahead, together'],
  ['2026-06-11', 87_500, '12.5 km behind, together'],
  ['2026-06-11', 300_000, 'You made it, together'],
  ['2026-07-01', 299_900, 'Finished at 99% of the goal'],
])('on %s, describes a total of %i m as "%s"', (today, teamTotal, expectedText) => {
  expect(describeProgress(buildChallenge(teamTotal), today, 'metric').text).toBe(expectedText);
});

it('does not round a total up to the target', () => {
  expect(formatChallengeAmount(299_900, buildChallenge(0), 'metric').text).toBe('299 km');
});

it('shows a target in miles as it was typed', () => {
  expect(formatChallengeAmount(26.2 * 1609.344, buildChallenge(0), 'imperial').text).toBe(
    '26.2 mi',
  );
});

it('tells a total from a target that was set in other units', () => {
  const challenge = {metric: 'distance', target: 100 * 1609.344};

  const texts = [160_200, challenge.target].map(
    amount => formatChallengeAmount(amount, challenge, 'metric').text,
  );

  expect(texts).toEqual(['160.2 km', '160.9 km']);
});
