import {createStore} from 'zustand/vanilla';

import type {TrackPoint} from '../../src/domain/track/trackPoint';
import type {
  Bluetooth,
  GattCharacteristic,
  NotificationListener,
  ScanListener,
} from '../../src/platform/bluetooth';
import {combineSubscriptions, type Unsubscribe} from '../../src/platform/subscription';
import type {FakeEnvironment} from './fakeEnvironment';

type RunnerState = Pick<TrackPoint, 'hr' | 'cadence' | 'strideM'>;

const RESTING_STATE: RunnerState = {hr: 72, cadence: 0, strideM: null};

/** Flags: contact is supported, and detected unless the track lacks a heart rate. */
function encodeHeartRate({hr}: RunnerState): number[] {
  return hr === null ? [0x04, 0] : [0x06, hr];
}

/** Flags: running, with a stride length. */
function encodeRunningMeasurement(state: RunnerState): number[] {
  const cadence = state.cadence ?? 0;
  const strideM = state.strideM ?? 0;
  const view = new DataView(new ArrayBuffer(6));
  view.setUint8(0, 0x05);
  view.setUint16(1, Math.round(((cadence * strideM) / 60) * 256), true);
  view.setUint8(3, cadence);
  view.setUint16(4, Math.round(strideM * 100), true);
  return [...new Uint8Array(view.buffer)];
}

const PERIPHERALS = [
  {id: 'strap', name: 'Chest strap 4F2A', serviceUuid: '180d', encodeValue: encodeHeartRate},
  {id: 'armband', name: 'Optical armband', serviceUuid: '180d', encodeValue: encodeHeartRate},
  {id: 'shoes', name: 'Smart runners', serviceUuid: '1814', encodeValue: encodeRunningMeasurement},
];

/** Sensors on the simulated runner, which send the profiles' real bytes. */
export class FakeBluetooth implements Bluetooth {
  readonly store = createStore(() => ({isPoweredOn: true, areSensorsInRange: true}));
  connectionCount = 0;

  constructor(private readonly environment: FakeEnvironment) {}

  async isPoweredOn(): Promise<boolean> {
    return this.store.getState().isPoweredOn;
  }

  scanPeripherals(serviceUuid: string, listener: ScanListener): Unsubscribe {
    const advertisePeripherals = (): void =>
      PERIPHERALS.filter(
        peripheral => this.areSensorsReachable() && peripheral.serviceUuid === serviceUuid,
      ).forEach(({id, name}) => listener.onDiscover({id, name}));
    advertisePeripherals();
    return this.store.subscribe(advertisePeripherals);
  }

  /** As on iOS, an attempt to reach a sensor that is out of range stays pending. */
  watchCharacteristic(
    peripheralId: string,
    _characteristic: GattCharacteristic,
    listener: NotificationListener,
  ): Unsubscribe {
    const {replay} = this.environment;
    const {encodeValue} = PERIPHERALS.find(({id}) => id === peripheralId)!;
    let isOpen = true;
    const sendValue = (state: RunnerState): void => {
      if (isOpen && this.areSensorsReachable()) {
        listener.onValue(encodeValue(replay.store.getState().isPlaying ? state : RESTING_STATE));
      }
    };
    replay.events.on('point', sendValue);
    this.connectionCount += 1;
    // With a manual clock, no point would follow.
    Promise.resolve().then(() => replay.store.getState().isPlaying || sendValue(RESTING_STATE));
    return combineSubscriptions([
      this.store.subscribe(() => {
        if (isOpen && !this.areSensorsReachable()) {
          isOpen = false;
          listener.onFailure();
        }
      }),
      () => {
        isOpen = false;
        this.connectionCount -= 1;
        replay.events.off('point', sendValue);
      },
    ]);
  }

  private areSensorsReachable(): boolean {
    const {isPoweredOn, areSensorsInRange} = this.store.getState();
    return isPoweredOn && areSensorsInRange;
  }
}
