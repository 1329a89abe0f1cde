import {range} from 'lodash';

import {RecordingTrack} from '../../../src/domain/recording/RecordingTrack';
import {measureTrack} from '../../../src/domain/track/measureTrack';
import {buildPoint} from '../../support/builders';

const RUNNING = {durationS: 30, speedMps: 4};
const STANDING = {durationS: 60, speedMps: 0};

/** Records one point per second through each phase. */
function recordPhases(...phases) {
  const track = new RecordingTrack(1, 'barometer');
  const state = {second: 0, northM: 0, altM: 0};
  track.addPoint({...buildPoint(0, 0, {altM: 0}), isAutoPauseEnabled: true});
  for (const {durationS, speedMps, riseMps = 0, ...overrides} of phases) {
    range(durationS).forEach(() => {
      state.second += 1;
      state.northM += speedMps;
      state.altM += riseMps;
      const point = buildPoint(state.second, state.northM, {altM: state.altM});
      track.addPoint({...point, isAutoPauseEnabled: true, ...overrides});
    });
  }
  return track;
}

describe('auto-pause', () => {
  it.each([
    [4, false],
    [5, true],
  ])('after %d s below 0.5 m/s is %s', (durationS, expected) => {
    expect(recordPhases(RUNNING, {durationS, speedMps: 0.4}).isAutoPaused).toBe(expected);
  });

  it('is backdated to the start of the stop', () => {
    expect(recordPhases(RUNNING, STANDING).getTotals().movingS).toBe(30);
  });

  it('counts a stop shorter than 5 s as moving time', () => {
    expect(recordPhases(RUNNING, {durationS: 3, speedMps: 0}, RUNNING).getTotals().movingS).toBe(
      63,
    );
  });

  it.each([
    ['3 s above 1 m/s', false, {durationS: 3, speedMps: 1.5}],
    ['2 s above 1 m/s', true, {durationS: 2, speedMps: 1.5}],
    ['more than 15 m at a slow walk', false, {durationS: 22, speedMps: 0.8}],
    ['one GPS spike', true, {durationS: 1, speedMps: 40}],
  ])('after a stop and %s is %s', (_, expected, phase) => {
    expect(recordPhases(RUNNING, STANDING, phase).isAutoPaused).toBe(expected);
  });

  it('counts the movement that ended the pause', () => {
    expect(recordPhases(RUNNING, STANDING, RUNNING).getTotals().distanceM).toBeCloseTo(240);
  });

  it.each([
    ['a slow walk', {durationS: 60, speedMps: 0.6}],
    ['lost signal', {...STANDING, lat: null, lng: null}],
    ['steep climbing', {durationS: 60, speedMps: 0.3, riseMps: 0.25}],
    ['a stop while it is disabled', {...STANDING, isAutoPauseEnabled: false}],
  ])('keeps the clock running through %s', (_, phase) => {
    expect(recordPhases(RUNNING, phase).getTotals().movingS).toBe(90);
  });
});

it('saves a track whose totals equal the live totals', () => {
  const track = recordPhases(RUNNING, STANDING, {...RUNNING, riseMps: 0.3});

  const {distanceM, movingS, elevGainM} = measureTrack(track.getTrack(), 1);

  expect(track.getTotals()).toMatchObject({distanceM, movingS, elevGainM});
});

it('averages the current speed over the last 20 s', () => {
  const track = recordPhases(RUNNING, {durationS: 10, speedMps: 6});

  expect(track.getTotals().currentSpeedMps).toBeCloseTo(5);
});

it('keeps the map trace of a long run under 1,000 points', () => {
  const track = recordPhases({durationS: 5000, speedMps: 4});

  expect(track.polylines.flat().length).toBeLessThan(1000);
});
