import type {Unsubscribe} from './subscription';

export interface Peripheral {
  id: string;
  name: string | null;
}

/** 16-bit UUIDs in lower-case hexadecimal. */
export interface GattCharacteristic {
  serviceUuid: string;
  characteristicUuid: string;
}

export interface ScanListener {
  /** May repeat a peripheral. */
  onDiscover(peripheral: Peripheral): void;
  onFailure(): void;
}

export interface NotificationListener {
  onValue(bytes: number[]): void;
  /** The connection could not be established, or has dropped. */
  onFailure(): void;
}

/** Bluetooth Low Energy. Every method needs the `bluetooth` permission. */
export interface Bluetooth {
  isPoweredOn(): Promise<boolean>;
  scanPeripherals(serviceUuid: string, listener: ScanListener): Unsubscribe;
  /** Connects and subscribes once, without a timeout. Unsubscribing disconnects. */
  watchCharacteristic(
    peripheralId: string,
    characteristic: GattCharacteristic,
    listener: NotificationListener,
  ): Unsubscribe;
}
