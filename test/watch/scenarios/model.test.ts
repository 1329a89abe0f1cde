import {randomLcg} from 'd3-random';
import {range, sum, uniq} from 'lodash';

import {calculateHaversineM} from '../../../src/domain/geo';
import {measureTrack, splitIntoPolylines} from '../../../src/domain/track/measureTrack';
import {decodeTrack} from '../../../src/domain/track/trackPoint';
import {buildCoordinate} from '../../support/builders';
import {startRun} from './devices';

const SEED_COUNT = Number(process.env.WATCH_SEED_COUNT ?? 24);
const LEG_COUNT = 6;
/** The first fix after Start or Resume, and 3 s until the watch gives up on the phone. */
const MAX_LOSS_PER_START_M = 16;

/** The metres of the road that any uploaded track covers, as the server joins them. */
function measureCoveredM(server) {
  const measureNorthM = point => Math.round(calculateHaversineM(buildCoordinate(0), point));
  const polylines = [...server.workouts.keys()].flatMap(id =>
    splitIntoPolylines(measureTrack(decodeTrack(server.tracks.get(id)), 1).points),
  );
  return uniq(polylines.flatMap(line => range(measureNorthM(line[0]), measureNorthM(line.at(-1)))))
    .length;
}

/** One of the two devices is killed or left behind at random; the other stays with the runner. */
async function simulateRun(seed: number) {
  const random = randomLcg(seed * 7919);
  const pickBelow = (count: number) => Math.floor(random() * count);
  const isWatchKilled = seed % 4 === 0;
  const devices = await startRun(isWatchKilled || pickBelow(2) ? 'phone' : 'watch');
  const {phone, watch, link, pressButton, waitSeconds, getDisplay, getPhoneStatus} = devices;
  let [startCount, isPhoneLeft] = [1, false];
  link.listDelaysMs = () =>
    range([0, 1, 1, 2][pickBelow(4)]).map(() => [0, 0, 0, 1500, 4000, 12_000][pickBelow(6)]);

  async function pauseRun() {
    await pressButton('pause');
    await waitSeconds(1 + pickBelow(20));
    await pressButton('resume');
    startCount += 1;
  }
  const toggleLink = () => (link.isUp = !link.isUp && !isPhoneLeft);
  const leavePhone = () => {
    isPhoneLeft = true;
    devices.leavePhone();
  };
  const faults = isWatchKilled
    ? [toggleLink, () => watch.restartApp()]
    : [toggleLink, toggleLink, pauseRun, pauseRun, leavePhone, () => phone.restartApp()];
  const legsM = range(LEG_COUNT).map(() => 44 + 4 * pickBelow(40));
  for (const legM of legsM) {
    await devices.runMeters(legM);
    await faults[pickBelow(faults.length)]();
  }

  const isFinishedOnWatch = getDisplay().screen === 'workout';
  await (isFinishedOnWatch ? pressButton('finish') : phone.services.recorder.finishRecording());
  await waitSeconds(pickBelow(60));
  Object.assign(link, {isUp: true, listDelaysMs: () => [0]});
  await waitSeconds(45);
  if (getPhoneStatus() === 'finished') {
    await phone.services.recorder.saveRecording({title: 'Run'});
  }
  await phone.services.workoutSync.syncWorkouts();
  return {...devices, distanceM: sum(legsM), maxLossM: startCount * MAX_LOSS_PER_START_M};
}

it.each(range(1, SEED_COUNT + 1))(
  'ends as one workout with all of its distance: seed %d',
  async seed => {
    const {phone, distanceM, maxLossM, getDisplay, getPhoneStatus} = await simulateRun(seed);

    const workouts = [...phone.server.workouts.values()];
    expect(uniq(workouts.map(workout => workout.replacesWorkoutId ?? workout.id))).toHaveLength(1);
    expect(distanceM - measureCoveredM(phone.server)).toBeLessThanOrEqual(maxLossM);
    expect(getPhoneStatus()).toBeNull();
    expect(getDisplay().screen).not.toBe('workout');
  },
);
