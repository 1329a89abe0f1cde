import {decodePolyline, encodePolyline} from '../../src/domain/polyline';
import {buildWorkoutRoutePolyline, filterRoutes} from '../../src/domain/routes/route';
import {buildCoordinate, buildStraightTrack, buildWorkoutFields, NOW_MS} from '../support/builders';
import {buildPath, buildRoute} from './builders';

describe('filterRoutes', () => {
  const routes = [buildRoute(), buildRoute({name: 'Hills', startPlaceName: null, distanceM: 9000})];

  it('matches the start place without case or accents', () => {
    expect(filterRoutes(routes, 'TOOLO', {})).toMatchObject([{name: 'Riverside'}]);
  });

  it.each([
    ['cismigiu', 'Cișmigiu'],
    ['ho tay', 'Hồ Tây'],
  ])('finds "%s" in %s, whose accents are outside Latin-1', (text, name) => {
    expect(filterRoutes([buildRoute({name})], text, {})).toHaveLength(1);
  });

  it('applies the distance range', () => {
    expect(filterRoutes(routes, '', {minDistanceM: 6000})).toMatchObject([{name: 'Hills'}]);
  });
});

describe('buildWorkoutRoutePolyline', () => {
  const workout = buildWorkoutFields({startAt: new Date(NOW_MS).toISOString()});

  function buildPausedTrack(gapM: number) {
    return buildStraightTrack({
      distanceM: 1000,
      getOverrides: northM =>
        northM >= 200 ? {segmentIndex: 1, ...buildCoordinate(northM + gapM)} : {},
    });
  }

  function encodeEndPoints(polyline: string) {
    const coordinates = decodePolyline(polyline);
    return encodePolyline([coordinates[0], coordinates.at(-1)]);
  }

  it('leaves out the trimmed parts', () => {
    const trim = {startOffsetS: 0, endOffsetS: 100, originalMetrics: workout};

    const polyline = buildWorkoutRoutePolyline(buildPausedTrack(0), {...workout, trim});

    expect(encodeEndPoints(polyline)).toBe(encodePolyline(buildPath([0, 0], [400, 0])));
  });

  it('bridges a short pause', () => {
    const polyline = buildWorkoutRoutePolyline(buildPausedTrack(30), workout);

    expect(encodeEndPoints(polyline)).toBe(encodePolyline(buildPath([0, 0], [1030, 0])));
  });

  it('keeps the longer side of a pause during which the runner travelled', () => {
    const polyline = buildWorkoutRoutePolyline(buildPausedTrack(5000), workout);

    expect(encodeEndPoints(polyline)).toBe(encodePolyline(buildPath([5200, 0], [6000, 0])));
  });
});
