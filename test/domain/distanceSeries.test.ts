import {randomLcg} from 'd3-random';
import {range, sumBy} from 'lodash';

import {analyzeWorkout} from '../../src/domain/analysis/workoutAnalysis';
import {trimWorkout} from '../../src/domain/trim';
import {ACTIVITY_TYPE_IDS, buildAthlete, buildPoint, buildStraightTrack} from '../support/builders';
import {buildTrackedFields} from '../support/workoutLog';

const NO_POSITION = {lat: null, lng: null};
const SEEDS = range(30);

function analyzeTrack(track, overrides = {}) {
  return analyzeWorkout({...buildTrackedFields(track), ...overrides}, track, 'metric');
}

function listSplitDurationsS({splits}) {
  return splits.map(split => Math.round(split.durationS));
}

/** A run with pauses and changes of pace, whose stated totals differ from its track's. */
function buildRandomWorkout(seed: number) {
  const random = randomLcg(seed);
  const hasDeviceDistance = random() < 0.5;
  let [northM, second, segmentIndex] = [0, 0, 0];
  const points = range(400).map(() => {
    const intervalS = 1 + Math.floor(random() * 4);
    [second, northM] = [second + intervalS, northM + intervalS * random() * 6];
    segmentIndex += random() < 0.01 ? 1 : 0;
    const deviceDistanceM = hasDeviceDistance ? northM * 0.97 : null;
    return buildPoint(second, northM, {
      segmentIndex,
      deviceDistanceM,
      altM: random() * 40,
      hr: 100 + (second % 80),
    });
  });
  const track = {altitudeSource: 'barometer', points};
  const fields = buildTrackedFields(track);
  const distanceM = Math.round(fields.distanceM * (0.8 + 0.4 * random()));
  const movingS = Math.round(fields.movingS * (0.9 + 0.1 * random()));
  return {random, track, fields: {...fields, distanceM, movingS}};
}

describe('splits', () => {
  it('are scaled to the stated distance', () => {
    const {splits} = analyzeTrack(buildStraightTrack({distanceM: 2200}), {distanceM: 2000});

    expect(splits.map(split => Math.round(split.distanceM))).toEqual([1000, 1000]);
  });

  it("come from the device's distance on a treadmill", () => {
    const track = buildStraightTrack({
      distanceM: 2000,
      getOverrides: northM => ({...NO_POSITION, deviceDistanceM: northM}),
    });

    const analysis = analyzeTrack(track, {
      activityTypeId: ACTIVITY_TYPE_IDS.treadmillRun,
      distanceM: 2000,
    });

    expect(listSplitDurationsS(analysis)).toEqual([250, 250]);
  });

  it("come from the device's distance when GPS began late", () => {
    const track = buildStraightTrack({
      distanceM: 3000,
      getOverrides: northM => ({...(northM < 1500 && NO_POSITION), deviceDistanceM: northM}),
    });

    expect(listSplitDurationsS(analyzeTrack(track, {distanceM: 3000}))).toEqual([250, 250, 250]);
  });

  it.each(SEEDS)("add up to the workout's distance and moving time (seed %i)", seed => {
    const {fields, track} = buildRandomWorkout(seed);

    const {splits} = analyzeWorkout(fields, track, 'metric');

    expect(sumBy(splits, 'distanceM')).toBeCloseTo(fields.distanceM);
    expect(sumBy(splits, 'durationS')).toBeCloseTo(fields.movingS);
  });
});

it('does not stretch a track that covers only a part of the workout', () => {
  const totals = {distanceM: 5000, durationS: 1250, movingS: 1250};

  const {partialCoverage} = analyzeTrack(buildStraightTrack({distanceM: 2000}), totals);

  expect(partialCoverage).toEqual({distanceM: expect.closeTo(2000), movingS: 500});
});

describe('heart rate', () => {
  it('has a gap while the strap is out of range', () => {
    const track = buildStraightTrack({
      distanceM: 3600,
      getOverrides: northM => ({hr: northM > 1000 && northM < 2300 ? null : 155}),
    });

    const {samples} = analyzeTrack(track);

    expect([samples[50].hr, samples[150].hr, samples[250].hr]).toEqual([155, null, 155]);
  });

  it('holds for the 5 s between readings', () => {
    const track = buildStraightTrack({
      distanceM: 480,
      getOverrides: northM => ({hr: northM % 20 === 0 ? 150 : null}),
    });

    expect(buildTrackedFields(track).hrHistogram).toEqual({150: 120});
  });
});

describe('a trim', () => {
  it('takes its part from the stated totals', () => {
    const track = buildStraightTrack({distanceM: 5100, speedMps: 3.4});
    const origins = {distanceM: 'stated', calories: 'stated'};
    const fields = {...buildTrackedFields(track), distanceM: 5020, calories: 280, origins};

    const trimmed = trimWorkout(fields, track, {startOffsetS: 0, endOffsetS: 1490}, buildAthlete());

    expect(trimmed).toMatchObject({distanceM: 4986.5, calories: 278});
  });

  it.each(SEEDS)('raises no total (seed %i)', seed => {
    const {random, fields, track} = buildRandomWorkout(seed);
    const startOffsetS = Math.floor(random() * 400);
    const endOffsetS = fields.durationS - Math.floor(random() * 400);

    const trimmed = trimWorkout(fields, track, {startOffsetS, endOffsetS}, buildAthlete());

    const totals = ['durationS', 'movingS', 'distanceM', 'elevGainM', 'calories'];
    expect(totals.filter(name => trimmed[name] > fields[name])).toEqual([]);
  });
});
