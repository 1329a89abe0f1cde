import {randomLcg, randomNormal} from 'd3-random';

import {METERS_PER_LATITUDE_DEGREE} from '../../src/domain/geo';
import type {WorkoutStep} from '../../src/domain/steps/step';
import {buildPoint} from '../support/builders';
import {saveRecording} from '../support/recording';
import {startPhone} from '../support/testPhone';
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

/**
 * Runs a 60 s warm-up at 6:00 and then `repeat` at `getPaceS(secondOfRepeat)`. Returns the alerts
 * by second of the repeat, its recorded lap and the true time of its distance.
 */
export async function replayRepeat(
  repeat: WorkoutStep,
  getPaceS: (second: number) => number,
  seed: number,
) {
  const drawNormal = randomNormal.source(randomLcg(seed))();
  const [getNorthErrorM, getEastErrorM] = [0, 1].map(() => createPositionError(drawNormal));
  const phone = await startPhone();
  const {clock, location, replay} = phone.adapters;
  replay.store.setState({hasSignal: false});
  const session = buildSession({kind: 'warm_up', durationS: 60}, repeat, {kind: 'cool_down'});
  await phone.startRecording({planSession: session});
  const alerts = [];
  let [northM, speedMps, repeatStartM, trueTimeS] = [0, 1000 / 360, 0, null];
  for (let second = -59; trueTimeS === null || second < trueTimeS + 6; second++) {
    await clock.advanceTime(1000);
    const targetMps = second > 0 ? 1000 / getPaceS(second) : speedMps;
    speedMps = Math.min(targetMps, speedMps + ACCELERATION_MPS2);
    northM += speedMps;
    repeatStartM = second === 0 ? northM : repeatStartM;
    const excessM = northM - repeatStartM - repeat.distanceM;
    trueTimeS ??= second > 0 && excessM >= 0 ? second - excessM / speedMps : null;
    const {lat, lng} = buildPoint(0, northM + getNorthErrorM());
    const handleCue = text => /^(Speed up|Slow down)/.test(text) && alerts.push({second, text});
    phone.services.cueSpeaker.events.on('cue', handleCue);
    location.emitFix({
      t: clock.getTimeMs(),
      lat,
      // At 60° north a degree of longitude is half as long.
      lng: lng + (2 * getEastErrorM()) / METERS_PER_LATITUDE_DEGREE,
      altM: null,
      accuracyM: 5,
    });
    await phone.services.recorder.updateOptions({});
    phone.services.cueSpeaker.events.off('cue', handleCue);
  }
  const {laps} = await saveRecording(phone);
  return {alerts, lap: laps[1], trueTimeS};
}
