import type {ConnectionErrorCode} from '../../domain/connections/connection';
import type {PlatformAdapters} from '../../platform/adapters';
import type {GattCharacteristic} from '../../platform/bluetooth';
import {combineSubscriptions, type Unsubscribe} from '../../platform/subscription';
import {findBluetoothError} from './bluetoothStatus';

const RETRY_DELAY_MS = 3000;
/** iOS never times out a connection attempt, and a lost subscription raises no event. */
const SILENCE_TIMEOUT_MS = 15_000;

interface SensorListener {
  /** Precedes the first value of each connection. */
  onConnect(): void;
  onValue(bytes: number[]): void;
  onFailure(errorCode: ConnectionErrorCode): void;
}

/** Reconnects and resubscribes after every failure, until the returned function is called. */
export function subscribeToSensor(
  adapters: PlatformAdapters,
  peripheralId: string,
  characteristic: GattCharacteristic,
  listener: SensorListener,
): Unsubscribe {
  const {bluetooth, clock} = adapters;
  let isStopped = false;
  let cancelPendingWork: Unsubscribe | undefined;

  function scheduleRetry(errorCode: ConnectionErrorCode = 'sensorUnreachable'): void {
    cancelPendingWork?.();
    cancelPendingWork = clock.startTimeout(attemptConnection, RETRY_DELAY_MS);
    listener.onFailure(errorCode);
  }

  function openConnection(): Unsubscribe {
    let valueCount = 0;
    let checkedValueCount = 0;
    return combineSubscriptions([
      bluetooth.watchCharacteristic(peripheralId, characteristic, {
        onValue: bytes => {
          valueCount += 1;
          if (valueCount === 1) {
            listener.onConnect();
          }
          listener.onValue(bytes);
        },
        onFailure: () => scheduleRetry(),
      }),
      clock.startInterval(() => {
        if (valueCount === checkedValueCount) {
          scheduleRetry();
        }
        checkedValueCount = valueCount;
      }, SILENCE_TIMEOUT_MS),
    ]);
  }

  async function attemptConnection(): Promise<void> {
    cancelPendingWork?.();
    const errorCode = await findBluetoothError(adapters);
    if (isStopped) {
      return;
    }
    if (errorCode) {
      scheduleRetry(errorCode);
    } else {
      cancelPendingWork = openConnection();
    }
  }

  attemptConnection();
  return () => {
    isStopped = true;
    cancelPendingWork?.();
  };
}
