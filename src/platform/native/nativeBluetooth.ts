import {noop, once} from 'lodash';
import BleManager, {BleScanMode, BleState, type Peripheral} from 'react-native-ble-manager';

import type {Bluetooth, GattCharacteristic, NotificationListener, ScanListener} from '../bluetooth';
import type {Unsubscribe} from '../subscription';

/** Deferred until first use, because starting the manager shows iOS's permission prompt. */
const startManager = once(async () => {
  await BleManager.start({showAlert: false, restoreIdentifierKey: 'app.waypace.sensors'});
  // Core Bluetooth ignores commands until it has left the `unknown` state.
  await new Promise<void>(resolve => {
    const subscription = BleManager.onDidUpdateState(({state}) => handleState(state));
    function handleState(state: BleState): void {
      if (state !== BleState.Unknown) {
        subscription.remove();
        resolve();
      }
    }
    BleManager.checkState().then(handleState);
  });
});

/** Runs `steps` in order. The returned function skips the remaining steps and `onFailure`. */
function runSteps(steps: (() => Promise<unknown>)[], onFailure: () => void): Unsubscribe {
  let isCancelled = false;
  async function runUntilCancelled(): Promise<void> {
    for (const runStep of [startManager, ...steps]) {
      if (!isCancelled) {
        await runStep();
      }
    }
  }
  runUntilCancelled().catch(() => {
    if (!isCancelled) {
      onFailure();
    }
  });
  return () => {
    isCancelled = true;
  };
}

function scanPeripherals(serviceUuid: string, listener: ScanListener): Unsubscribe {
  const reportPeripheral = ({id, name}: Peripheral): void =>
    listener.onDiscover({id, name: name ?? null});
  const subscription = BleManager.onDiscoverPeripheral(reportPeripheral);
  const cancelSteps = runSteps(
    [() => BleManager.scan({serviceUUIDs: [serviceUuid], scanMode: BleScanMode.LowLatency})],
    listener.onFailure,
  );
  return () => {
    cancelSteps();
    subscription.remove();
    // It rejects if Bluetooth is off, which has ended the scan already.
    BleManager.stopScan().catch(noop);
  };
}

function watchCharacteristic(
  peripheralId: string,
  {serviceUuid, characteristicUuid}: GattCharacteristic,
  listener: NotificationListener,
): Unsubscribe {
  // iOS reports the 16-bit UUID, and Android its 128-bit form.
  const uuidPattern = new RegExp(`^(0000)?${characteristicUuid}`, 'i');
  const subscriptions = [
    BleManager.onDidUpdateValueForCharacteristic(({peripheral, characteristic, value}) => {
      if (peripheral === peripheralId && uuidPattern.test(characteristic)) {
        listener.onValue(value);
      }
    }),
    BleManager.onDisconnectPeripheral(({peripheral}) => {
      if (peripheral === peripheralId) {
        listener.onFailure();
      }
    }),
  ];
  const cancelSteps = runSteps(
    [
      () => BleManager.connect(peripheralId),
      () => BleManager.retrieveServices(peripheralId),
      () => BleManager.startNotification(peripheralId, serviceUuid, characteristicUuid),
    ],
    listener.onFailure,
  );
  return () => {
    cancelSteps();
    subscriptions.forEach(subscription => subscription.remove());
    // This also cancels a pending connection. It rejects for a peripheral that was never found.
    BleManager.disconnect(peripheralId).catch(noop);
  };
}

export const nativeBluetooth: Bluetooth = {
  async isPoweredOn() {
    await startManager();
    return (await BleManager.checkState()) === BleState.On;
  },
  scanPeripherals,
  watchCharacteristic,
};
