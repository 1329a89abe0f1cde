import {buildSampledTrack} from '../../../src/domain/track/sampledTrack';

function buildPoints(series) {
  const emptySeries = {locations: [], heartRates: [], cadences: []};
  return buildSampledTrack({segments: [{startMs: 0, endMs: 60_000}], ...emptySeries, ...series})
    .points;
}

it('merges a location and a heart rate of the same second into one point', () => {
  const points = buildPoints({
    locations: [{t: 5400, lat: 60, lng: 25}],
    heartRates: [{t: 5100, value: 140.4}],
  });

  expect(points.slice(1, -1)).toMatchObject([{t: 5400, lat: 60, hr: 140}]);
});

it('keeps heart rates without a location, in time order', () => {
  const points = buildPoints({
    heartRates: [
      {t: 30_000, value: 150},
      {t: 20_000, value: 140},
    ],
  });

  expect(points.map(point => point.hr)).toEqual([null, 140, 150, null]);
});

it.each([
  ['heartRates', 301],
  ['cadences', 601],
])('drops a sample in %s of %d, for which the server rejects the workout', (seriesName, value) => {
  const points = buildPoints({[seriesName]: [{t: 0, value}]});

  expect(points[0]).toMatchObject({hr: null, cadence: null});
});

it('drops the samples of a pause', () => {
  const points = buildPoints({
    segments: [
      {startMs: 0, endMs: 10_000},
      {startMs: 20_000, endMs: 30_000},
    ],
    locations: [{t: 15_000, lat: 60, lng: 25}],
  });

  expect(points.map(({t, segmentIndex}) => [t, segmentIndex])).toEqual([
    [0, 0],
    [10_000, 0],
    [20_000, 1],
    [30_000, 1],
  ]);
});
