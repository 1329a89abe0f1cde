import {replayRepeat} from './noisyReplay';
import {TARGET} from './sessionSupport';

const REPEAT = {kind: 'fast', distanceM: 1000, speedRange: TARGET} as const;

describe.each([1, 2, 3])('with the GPS noise of seed %d', seed => {
  it.each([256, 260, 264])('gives no alert at %d s/km, within the range', paceS => {
    const {alerts} = replayRepeat(REPEAT, () => paceS, seed);

    expect(alerts).toEqual([]);
  });

  it('gives no alert to a runner who holds 7:00 per kilometre', () => {
    const speedRange = {minMps: 1000 / 420, maxMps: 1000 / 410};

    const {alerts} = replayRepeat({...REPEAT, speedRange}, () => 420, seed);

    expect(alerts).toEqual([]);
  });

  it.each([
    [295, 'Speed up'],
    [225, 'Slow down'],
  ])('tells a runner at %d s/km within 30 s', (paceS, advice) => {
    const {alerts} = replayRepeat(REPEAT, () => paceS, seed);

    expect(alerts[0].text).toContain(advice);
    expect(alerts[0].second).toBeLessThanOrEqual(30);
  });

  it('tells a runner who fades after two minutes within 30 s', () => {
    const {alerts} = replayRepeat(REPEAT, second => (second > 120 ? 295 : 260), seed);

    expect(alerts[0].second).toBeGreaterThan(120);
    expect(alerts[0].second).toBeLessThanOrEqual(150);
  });

  it('times the repeat within 2 s', () => {
    const {lap, trueTimeS} = replayRepeat(REPEAT, () => 260, seed);

    expect(Math.abs(lap.movingS - trueTimeS)).toBeLessThan(2);
  });
});
