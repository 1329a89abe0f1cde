import {FakeWatch} from '../../../dev/fakes/watch/FakeWatch';
import {buildCoordinate} from '../../support/builders';
import {flushPromises} from '../../support/flushPromises';
import {runNorth} from '../../support/recording';
import {startPhone} from '../../support/testPhone';
import {WearSimulator} from './WearSimulator';

const simulators: WearSimulator[] = [];

afterEach(() => simulators.splice(0).forEach(simulator => simulator.stopProcess()));

/** `npm run check:wear` runs the scenarios on the Wear OS app's logic instead of the fake. */
function createWatch(adapters, transmitJson) {
  if (!process.env.WEAR_CLASSPATH) {
    const keyValueStore = {getItem: () => null, setItem() {}, removeItem() {}};
    return new FakeWatch({...adapters, keyValueStore}, transmitJson);
  }
  simulators.push(new WearSimulator(adapters, transmitJson));
  return simulators.at(-1);
}

/** A phone and a watch whose app is closed. The runner stands at the start of a road due north. */
export async function startDevices() {
  const phone = await startPhone();
  const {clock, replay, watchBridge} = phone.adapters;
  await replay.simulateRun({
    distanceM: 4,
    speedMps: 4,
    path: [buildCoordinate(-4), buildCoordinate(100_000)],
  });
  /** `listDelaysMs` gives one delay for each copy of a message that arrives. */
  const link = {isUp: true, listDelaysMs: () => [0]};
  let isWatchOpen = false;

  function transmitJson(deliver: () => void) {
    for (const delayMs of link.isUp ? link.listDelaysMs() : []) {
      if (delayMs === 0) {
        Promise.resolve().then(deliver);
      } else {
        clock.startTimeout(deliver, delayMs);
      }
    }
  }

  const watch = createWatch(phone.adapters, json =>
    transmitJson(() => watchBridge.events.emit('toPhone', json)),
  );
  watchBridge.sendMessage = json => isWatchOpen && transmitJson(() => watch.receiveMessage(json));

  return {
    phone,
    watch,
    link,
    getPhoneStatus: () => phone.services.recorder.store.getState()?.status ?? null,
    getDisplay: () => watch.store.getState(),
    runMeters: (distanceM: number) => runNorth(phone, distanceM),
    waitSeconds: (durationS: number) => clock.advanceTime(durationS * 1000),
    async openWatch() {
      isWatchOpen = true;
      watch.openApp();
      await flushPromises();
    },
    async pressButton(action: 'start' | 'pause' | 'resume' | 'finish') {
      if (action === 'start') {
        watch.startWorkout();
      } else {
        watch.controlWorkout(action);
      }
      await flushPromises();
    },
    /** The phone stays indoors: out of reach, and without GPS. */
    leavePhone() {
      link.isUp = false;
      replay.store.setState({hasSignal: false});
    },
  };
}

export async function startRun(startDevice: 'phone' | 'watch') {
  const devices = await startDevices();
  await devices.openWatch();
  await (startDevice === 'watch' ? devices.pressButton('start') : devices.phone.startRecording());
  await flushPromises();
  return devices;
}
