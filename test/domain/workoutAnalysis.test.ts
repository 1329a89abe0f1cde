import {range, sumBy} from 'lodash';

import {analyzeWorkout} from '../../src/domain/analysis/workoutAnalysis';
import {ACTIVITY_TYPE_IDS, buildPoint, buildStraightTrack} from '../support/builders';
import {buildTrackedFields} from '../support/workoutLog';

function analyzeTrack(track, {units = 'metric', ...overrides} = {}) {
  return analyzeWorkout({...buildTrackedFields(track), ...overrides}, track, units);
}

describe('analyzeWorkout', () => {
  describe('for ten hours', () => {
    const track = buildStraightTrack({
      distanceM: 144_000,
      getOverrides: northM => ({lng: 25 + Math.sin(northM / 100) / 1000}),
    });
    let analysis;

    beforeAll(() => {
      analysis = analyzeTrack(track);
    });

    it('draws at most 1,000 points on the map', () => {
      expect(sumBy(analysis.paceSegments, 'coordinates.length')).toBeLessThanOrEqual(1000);
    });

    it('draws 301 points per chart', () => {
      expect(analysis.samples).toHaveLength(301);
    });
  });

  it('colours the slow and the fast half at opposite ends of the scale', () => {
    const points = range(600).map(second =>
      buildPoint(second, 3.2 * second + Math.max(0, second - 300)),
    );

    const {paceSegments} = analyzeTrack({altitudeSource: 'gps', points});

    expect(paceSegments[0].relativeSpeed).toBeLessThan(0.25);
    expect(paceSegments.at(-1).relativeSpeed).toBeGreaterThan(0.75);
  });

  it('gives an even pace one colour', () => {
    const {paceSegments} = analyzeTrack(buildStraightTrack({distanceM: 2000}));

    const relativeSpeeds = paceSegments.map(segment => segment.relativeSpeed.toFixed(2));
    expect(new Set(relativeSpeeds)).toEqual(new Set(['0.50']));
  });

  it.each([
    [3500, 'metric', [1, 2, 3]],
    [3500, 'imperial', [1, 2]],
    [32_000, 'metric', [5, 10, 15, 20, 25, 30]],
  ])('marks %d m in %s units at %j', (distanceM, units, expectedDistances) => {
    const {distanceMarkers} = analyzeTrack(buildStraightTrack({distanceM}), {units});

    expect(distanceMarkers.map(marker => marker.distance)).toEqual(expectedDistances);
  });

  it('drops a marker that would cover an earlier one', () => {
    const points = range(950).map(second => buildPoint(second, 2000 - Math.abs(2000 - 4 * second)));

    const {distanceMarkers} = analyzeTrack({altitudeSource: 'gps', points});

    expect(distanceMarkers.map(marker => marker.distance)).toEqual([1, 2]);
  });

  it('scales indoor splits to the typed distance', () => {
    const track = buildStraightTrack({
      distanceM: 2400,
      getOverrides: () => ({lat: null, lng: null, cadence: 180, strideM: 1}),
    });

    const {splits} = analyzeTrack(track, {
      activityTypeId: ACTIVITY_TYPE_IDS.treadmillRun,
      distanceM: 1500,
    });

    expect(splits.map(split => Math.round(split.distanceM))).toEqual([1000, 500]);
  });

  it('does not stretch a shoe sensor that covered only the start', () => {
    const track = buildStraightTrack({
      distanceM: 2400,
      getOverrides: northM => ({
        lat: null,
        lng: null,
        cadence: 180,
        strideM: northM < 500 ? 1 : null,
      }),
    });

    const {splits} = analyzeTrack(track, {
      activityTypeId: ACTIVITY_TYPE_IDS.treadmillRun,
      distanceM: 2400,
    });

    expect(splits).toMatchObject([{distanceM: 372, durationS: 124}]);
  });

  it('is empty for a track of one point', () => {
    expect(analyzeTrack(buildStraightTrack({distanceM: 0}))).toEqual({
      partialCoverage: null,
      splits: [],
      laps: [],
      samples: [],
      paceSegments: [],
      distanceMarkers: [],
    });
  });
});
