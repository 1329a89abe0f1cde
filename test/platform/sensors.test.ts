import {Platform} from 'react-native';

import {flushPromises} from '../support/flushPromises';
import {loadNativeAdapters} from './nativeModules';

describe('Bluetooth', () => {
  const HEART_RATE = {serviceUuid: '180d', characteristicUuid: '2a37'};
  const REPORTED_UUID = Platform.select({
    ios: '2A37',
    android: '00002a37-0000-1000-8000-00805f9b34fb',
  });

  function watchHeartRate(native = loadNativeAdapters()) {
    const listener = {onValue: jest.fn(), onFailure: jest.fn()};
    const unsubscribe = native.adapters.bluetooth.watchCharacteristic(
      'strap',
      HEART_RATE,
      listener,
    );
    return {...native, listener, unsubscribe};
  }

  it("delivers a value under the system's form of the UUID", async () => {
    const {BleManager, listener} = watchHeartRate();
    await flushPromises();

    const event = {peripheral: 'strap', characteristic: REPORTED_UUID, value: [0, 150]};
    BleManager.emit('onDidUpdateValueForCharacteristic', event);

    expect(BleManager.startNotification).toHaveBeenCalledTimes(1);
    expect(listener.onValue).toHaveBeenCalledWith([0, 150]);
  });

  it('connects only once the manager has left the unknown state', async () => {
    const native = loadNativeAdapters();
    native.BleManager.checkState.mockImplementation(callback => callback('unknown'));
    watchHeartRate(native);
    await flushPromises();
    expect(native.BleManager.connect).not.toHaveBeenCalled();

    native.BleManager.emit('onDidUpdateState', {state: 'on'});
    await flushPromises();

    expect(native.BleManager.connect).toHaveBeenCalledTimes(1);
  });

  it('reports a failed connection', async () => {
    const {BleManager, listener} = watchHeartRate();
    BleManager.connect.mockImplementation((_id, _options, callback) => callback('timeout'));

    await flushPromises();

    expect(listener.onFailure).toHaveBeenCalledTimes(1);
  });

  it('does not connect after it is cancelled', async () => {
    const {BleManager, unsubscribe} = watchHeartRate();

    unsubscribe();
    await flushPromises();

    expect(BleManager.connect).not.toHaveBeenCalled();
  });

  it('scans for a service', async () => {
    const {adapters, BleManager} = loadNativeAdapters();
    const onDiscover = jest.fn();
    adapters.bluetooth.scanPeripherals('180d', {onDiscover, onFailure() {}});
    await flushPromises();

    BleManager.emit('onDiscoverPeripheral', {id: 'strap'});

    expect(BleManager.scan.mock.calls[0][0].serviceUUIDs).toEqual(['180d']);
    expect(onDiscover).toHaveBeenCalledWith({id: 'strap', name: null});
  });
});

describe('motion sensors', () => {
  it('converts 898.76 hPa to 1,000 m', () => {
    const {adapters, MotionSensors} = loadNativeAdapters();
    const onAltitude = jest.fn();
    adapters.motionSensors.watchMotion({onAltitude, onCadence() {}});

    MotionSensors.emit('onPressure', 898.76);

    expect(onAltitude).toHaveBeenCalledWith(expect.closeTo(1000, 0));
  });

  it('keeps running while a listener remains', () => {
    const {adapters, MotionSensors} = loadNativeAdapters();
    adapters.motionSensors.watchMotion({});

    adapters.motionSensors.watchMotion({})();

    expect(MotionSensors.stopUpdates).not.toHaveBeenCalled();
  });
});

describe('the watch bridge', () => {
  it('receives a message that the activation of the session delivers', () => {
    const {adapters, WatchBridge} = loadNativeAdapters();
    const onMessage = jest.fn();
    WatchBridge.activateSession.mockImplementation(() => WatchBridge.emit('onMessage', '{}'));

    adapters.watchBridge.addListener({onMessage, onPairingChange() {}});

    expect(onMessage).toHaveBeenCalledWith('{}');
  });

  it('finds null without a paired watch', async () => {
    expect(await loadNativeAdapters().adapters.watchBridge.findPairedWatch()).toBeNull();
  });
});
