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

export const WATCH_MAKERS = ['garmin', 'polar', 'coros', 'suunto'] as const;

export type WatchMaker = (typeof WATCH_MAKERS)[number];

export const MAKER_APP_NAMES: Record<WatchMaker, string> = {
  garmin: 'Garmin Connect',
  polar: 'Polar Flow',
  coros: 'Coros',
  suunto: 'Suunto',
};

/** An app's id differs between platforms and regions, but contains its maker's name. */
export function findWatchMaker(sourceId: string): WatchMaker | undefined {
  return WATCH_MAKERS.find(maker => sourceId.toLowerCase().includes(maker));
}

export interface SourceFilter {
  /** Restricts the import to one maker's app. */
  maker: WatchMaker | null;
  /** The makers that the user has disconnected. */
  excludedMakers?: WatchMaker[];
}

export function includesSource({maker, excludedMakers}: SourceFilter, sourceId: string): boolean {
  const sourceMaker = findWatchMaker(sourceId);
  return maker ? maker === sourceMaker : !(sourceMaker && excludedMakers?.includes(sourceMaker));
}
