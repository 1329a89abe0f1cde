import {range} from 'lodash';

import {measureTrack, splitIntoPolylines} from '../../../src/domain/track/measureTrack';
import {ACTIVITY_TYPE_IDS, buildPoint} from '../../support/builders';

function measurePoints(points, activityTypeId = ACTIVITY_TYPE_IDS.run) {
  return measureTrack({altitudeSource: 'gps', points}, activityTypeId);
}

it('sums the distances between points', () => {
  const track = measurePoints([buildPoint(0, 0), buildPoint(10, 40), buildPoint(20, 10)]);

  expect(track.distanceM).toBeCloseTo(70);
});

it.each([
  [30, 70],
  [31, 10],
  [null, 70],
])('with a middle point whose accuracyM is %s measures %d m', (accuracyM, expectedM) => {
  const track = measurePoints([
    buildPoint(0, 0),
    buildPoint(10, 40, {accuracyM}),
    buildPoint(20, 10),
  ]);

  expect(track.distanceM).toBeCloseTo(expectedM);
});

it('drops a point on foot that implies more than 12 m/s', () => {
  const track = measurePoints([buildPoint(0, 0), buildPoint(1, 13), buildPoint(2, 8)]);

  expect(track.distanceM).toBeCloseTo(8);
});

it('allows a ride to be faster than 12 m/s', () => {
  const track = measurePoints([buildPoint(0, 0), buildPoint(1, 18)], ACTIVITY_TYPE_IDS.ride);

  expect(track.distanceM).toBeCloseTo(18);
});

it('drops a fix at 0,0', () => {
  const track = measurePoints([
    buildPoint(0, 0, {lat: 0, lng: 0}),
    buildPoint(1, 0),
    buildPoint(2, 4),
  ]);

  expect(track.distanceM).toBeCloseTo(4);
});

it('drops a point whose timestamp does not increase', () => {
  const track = measurePoints([
    buildPoint(0, 0),
    buildPoint(10, 40),
    buildPoint(5, 20),
    buildPoint(20, 80),
  ]);

  expect(track.distanceM).toBeCloseTo(80);
});

it('adds no distance for jitter under 3 m', () => {
  const track = measurePoints(range(60).map(second => buildPoint(second, (second % 2) * 2.9)));

  expect(track.distanceM).toBe(0);
});

it('bridges a signal gap at a plausible speed', () => {
  const track = measurePoints([
    buildPoint(0, 0),
    buildPoint(60, 0, {lat: null, lng: null}),
    buildPoint(120, 400),
  ]);

  expect(track.distanceM).toBeCloseTo(400);
});

describe('a pause', () => {
  const points = [
    buildPoint(0, 0),
    buildPoint(10, 40),
    buildPoint(100, 200, {segmentIndex: 1}),
    buildPoint(110, 240, {segmentIndex: 1}),
  ];

  it('adds no distance', () => {
    expect(measurePoints(points).distanceM).toBeCloseTo(80);
  });

  it('adds no moving time', () => {
    expect(measurePoints(points).movingS).toBe(20);
  });

  it('breaks the polyline', () => {
    expect(splitIntoPolylines(measurePoints(points).points)).toHaveLength(2);
  });
});

it('recovers from a bad first fix without counting the jump', () => {
  const runPoints = range(1, 12).map(second => buildPoint(second, second * 4));

  const track = measurePoints([buildPoint(0, 5000), ...runPoints]);

  expect(track.distanceM).toBeCloseTo(40);
});

it.each([
  [4, 1],
  [5, 2],
])('after %d rejected points that agree has %d polylines', (pointCount, expectedCount) => {
  const runPoints = range(1, pointCount + 1).map(second => buildPoint(second, second * 4));

  const track = measurePoints([buildPoint(0, 5000), ...runPoints]);

  expect(splitIntoPolylines(track.points)).toHaveLength(expectedCount);
});

it('does not restart at rejected points that disagree with each other', () => {
  const spikes = range(1, 7).map(second => buildPoint(second, second % 2 ? 5000 : -5000));

  const track = measurePoints([buildPoint(0, 0), ...spikes, buildPoint(7, 28)]);

  expect(track.distanceM).toBeCloseTo(28);
});
