import {replayRepeat} from './noisyReplay';
import {TARGET} from './sessionSupport';

const REPEAT = {kind: 'fast', distanceM: 1000, speedRange: TARGET} as const;

describe.each([1, 2, 3])('with the GPS noise of seed %d', seed => {
  it.each([256, 260, 264])('gives no alert at %d s/km, within the range', async paceS => {
    const {alerts} = await replayRepeat(REPEAT, () => paceS, seed);

    expect(alerts).toEqual([]);
  });

  it.each([
    [295, 'Speed up'],
    [225, 'Slow down'],
  ])('tells a runner at %d s/km within 30 s', async (paceS, advice) => {
    const {alerts} = await replayRepeat(REPEAT, () => paceS, seed);

    expect(alerts[0].text).toContain(advice);
    expect(alerts[0].second).toBeLessThanOrEqual(30);
  });

  it('tells a runner who fades after two minutes within 30 s', async () => {
    const {alerts} = await replayRepeat(REPEAT, second => (second > 120 ? 295 : 260), seed);

    expect(alerts[0].second).toBeGreaterThan(120);
    expect(alerts[0].second).toBeLessThanOrEqual(150);
  });

  it('times the repeat within 2 s', async () => {
    const {lap, trueTimeS} = await replayRepeat(REPEAT, () => 260, seed);

    expect(Math.abs(lap.movingS - trueTimeS)).toBeLessThan(2);
  });
});
