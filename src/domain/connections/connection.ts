import type {Schemas} from '../../services/api/schemas';

export const HEALTH_CONNECTION_IDS = ['healthStore', 'watchAccount', 'nutrition'] as const;
export const SENSOR_IDS = ['hrSensor', 'shoeSensor'] as const;

/** The connections that read the health store. */
export type HealthConnectionId = (typeof HEALTH_CONNECTION_IDS)[number];
export type SensorId = (typeof SENSOR_IDS)[number];
export type ConnectionId = HealthConnectionId | SensorId | 'watch';

export type ConnectionErrorCode =
  | 'healthDenied'
  | 'healthUnavailable'
  | 'healthFailed'
  | 'healthReadOnly'
  | 'bluetoothDenied'
  | 'bluetoothOff'
  | 'sensorUnreachable'
  | 'watchMissing'
  | 'watchAppMissing'
  | 'watchUnreachable'
  | 'watchFailed';

export interface Connection {
  name: string;
  lastSyncAtMs: number | null;
  errorCode: ConnectionErrorCode | null;
}

export function getConnectionStatus(
  connection: Connection | undefined,
): Schemas['DeviceFields']['status'] {
  if (!connection) {
    return 'disconnected';
  }
  return connection.errorCode ? 'error' : 'connected';
}

export const WATCH_MANUFACTURERS = ['garmin', 'polar', 'coros', 'suunto'] as const;

export type WatchManufacturer = (typeof WATCH_MANUFACTURERS)[number];

export const MANUFACTURER_APP_NAMES: Record<WatchManufacturer, string> = {
  garmin: 'Garmin Connect',
  polar: 'Polar Flow',
  coros: 'Coros',
  suunto: 'Suunto',
};

/** An app's id differs between platforms and regions, but contains its manufacturer's name. */
export function findWatchManufacturer(sourceId: string): WatchManufacturer | undefined {
  return WATCH_MANUFACTURERS.find(manufacturer => sourceId.toLowerCase().includes(manufacturer));
}

export interface SourceFilter {
  /** Restricts the import to one manufacturer's app. */
  manufacturer: WatchManufacturer | null;
  /** The manufacturers that the user has disconnected. */
  excludedManufacturers?: WatchManufacturer[];
}

export function includesSource(
  {manufacturer, excludedManufacturers}: SourceFilter,
  sourceId: string,
): boolean {
  const sourceManufacturer = findWatchManufacturer(sourceId);
  return manufacturer
    ? manufacturer === sourceManufacturer
    : !(sourceManufacturer && excludedManufacturers?.includes(sourceManufacturer));
}
