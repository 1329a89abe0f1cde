import {randomLcg, randomNormal} from 'd3-random';
import {noop} from 'lodash';
import {createStore} from 'zustand/vanilla';

import {RUN_ACTIVITY_TYPE_ID} from '../../src/domain/activityCatalog';
import {METERS_PER_LATITUDE_DEGREE} from '../../src/domain/geo';
import {buildLaps} from '../../src/domain/laps/lap';
import {RecordingTrack} from '../../src/domain/recording/RecordingTrack';
import type {WorkoutStep} from '../../src/domain/steps/step';
import {StepCoach} from '../../src/services/coaching/StepCoach';
import {buildAthlete, buildPoint} from '../support/builders';
import {buildSession} from './sessionSupport';

const ERROR_SD_M = 2;
const ERROR_CORRELATION_S = 60;
const RECEIVER_SMOOTHING_S = 3;
const JITTER_SD_M = 0.1;
const ACCELERATION_MPS2 = 1;

/** A drifting position error on one axis (Gauss-Markov), smoothed as a receiver's filter does. */
function createPositionError(drawNormal: () => number) {
  const decay = Math.exp(-1 / ERROR_CORRELATION_S);
  let driftM = ERROR_SD_M * drawNormal();
  let smoothedM = driftM;
  return () => {
    driftM = decay * driftM + ERROR_SD_M * Math.sqrt(1 - decay ** 2) * drawNormal();
    smoothedM += (driftM - smoothedM) / RECEIVER_SMOOTHING_S;
    return smoothedM + JITTER_SD_M * drawNormal();
  };
}

/** The real track and coach, without storage or speech, so that thousands of replays are quick. */
function startCoach(planSession, speakCue: (text: string) => void) {
  const track = new RecordingTrack(RUN_ACTIVITY_TYPE_ID, 'gps');
  const store = createStore(() => null);
  const options = {planSession, lapMarks: []};
  const athlete = buildAthlete();
  let isAutoPauseEnabled = true;
  new StepCoach({
    recorder: {
      store,
      updateOptions: async changes => Object.assign(options, changes),
      setAutoPauseSuspended: isSuspended => (isAutoPauseEnabled = !isSuspended),
    },
    cueSpeaker: {speakCue},
    adapters: {haptics: {triggerPulse: noop}},
    getAthlete: () => athlete,
  }).startService();
  const publishTotals = (timeMs: number) => {
    const totals = track.getTotals();
    const timerS = totals.movingS + track.getUncountedS(timeMs);
    store.setState({...totals, timerS, options, status: 'recording', hr: null}, true);
  };
  return {
    /** The clock ticks before each fix arrives. */
    addPoint: point => {
      publishTotals(point.t);
      track.addPoint({...point, isAutoPauseEnabled});
      publishTotals(point.t);
    },
    listLaps: () => buildLaps(track.getTrack(), RUN_ACTIVITY_TYPE_ID, options.lapMarks),
  };
}

/**
 * Runs a 60 s warm-up at 6:00 and then `repeat` at `getPaceS(secondOfRepeat)`. Returns the alerts
 * by second of the repeat, its recorded lap and the true time of its distance.
 */
export function replayRepeat(
  repeat: WorkoutStep,
  getPaceS: (second: number) => number,
  seed: number,
) {
  const drawNormal = randomNormal.source(randomLcg(seed))();
  const [getNorthErrorM, getEastErrorM] = [0, 1].map(() => createPositionError(drawNormal));
  const session = buildSession({kind: 'warm_up', durationS: 60}, repeat, {kind: 'cool_down'});
  const alerts = [];
  let second = -60;
  const coach = startCoach(session, text => {
    if (/^(Speed up|Slow down)/.test(text)) {
      alerts.push({second, text});
    }
  });
  let [northM, speedMps, repeatStartM, trueTimeS] = [0, 1000 / 360, 0, null];
  for (; trueTimeS === null || second < trueTimeS + 6; second++) {
    const targetMps = second > 0 ? 1000 / getPaceS(second) : speedMps;
    speedMps = Math.min(targetMps, speedMps + ACCELERATION_MPS2);
    northM += speedMps;
    repeatStartM = second === 0 ? northM : repeatStartM;
    const excessM = northM - repeatStartM - repeat.distanceM;
    trueTimeS ??= second > 0 && excessM >= 0 ? second - excessM / speedMps : null;
    const point = buildPoint(second, northM + getNorthErrorM());
    // At 60° north a degree of longitude is half as long.
    coach.addPoint({...point, lng: point.lng + (2 * getEastErrorM()) / METERS_PER_LATITUDE_DEGREE});
  }
  return {alerts, lap: coach.listLaps()[1], trueTimeS};
}
