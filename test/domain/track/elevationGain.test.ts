import {randomLcg, randomNormal} from 'd3-random';

import {measureTrack} from '../../../src/domain/track/measureTrack';
import {buildStraightTrack} from '../../support/builders';

function measureGainM(options) {
  return measureTrack(buildStraightTrack(options), 1).elevGainM;
}

/** First-order autoregressive noise, one sample per second, with a one-minute time constant. */
function createDrift(seed: number, standardDeviationM: number) {
  const correlation = Math.exp(-1 / 60);
  const sampleNormal = randomNormal.source(randomLcg(seed))(0, standardDeviationM);
  let driftM = sampleNormal();
  return () => (driftM = correlation * driftM + Math.sqrt(1 - correlation ** 2) * sampleNormal());
}

it.each(['barometer', 'gps'])('counts a steady 100 m rise from a %s', altitudeSource => {
  const gainM = measureGainM({
    distanceM: 3004,
    altitudeSource,
    getOverrides: northM => ({altM: northM / 30}),
  });

  expect(gainM).toBeCloseTo(100, 0);
});

it('adds each rise from a valley to a peak', () => {
  const gainM = measureGainM({
    distanceM: 1800,
    getOverrides: northM => ({altM: [0, 10, 4, 9][Math.floor(northM / 500)]}),
  });

  expect(gainM).toBeCloseTo(15);
});

it('ignores rises of 2 m or less', () => {
  const gainM = measureGainM({
    distanceM: 5000,
    getOverrides: northM => ({altM: Math.sin(northM / 100)}),
  });

  expect(gainM).toBe(0);
});

it('ignores the altitude gained during a pause', () => {
  const gainM = measureGainM({
    distanceM: 1000,
    getOverrides: northM => (northM < 500 ? {altM: 0} : {altM: 300, segmentIndex: 1}),
  });

  expect(gainM).toBe(0);
});

it('is null without altitudes', () => {
  expect(measureGainM({distanceM: 1000})).toBeNull();
});

it.each([1, 2, 3, 4, 5, 6, 7, 8, 9, 10])(
  'gains under 30 m on a flat 10 km with 3 m of GPS drift (seed %d)',
  seed => {
    const sampleDriftM = createDrift(seed, 3);

    const gainM = measureGainM({
      distanceM: 10_000,
      speedMps: 3,
      altitudeSource: 'gps',
      getOverrides: () => ({altM: 50 + sampleDriftM()}),
    });

    expect(gainM).toBeLessThan(30);
  },
);
