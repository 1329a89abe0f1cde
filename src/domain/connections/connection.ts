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

/** The prefixes of each maker's iOS bundle id and Android package name, in lower case. */
export const WATCH_MAKERS = {
  garmin: {appName: 'Garmin Connect', sourcePrefixes: ['com.garmin.']},
  polar: {appName: 'Polar Flow', sourcePrefixes: ['fi.polar.', 'com.polar.']},
  coros: {appName: 'Coros', sourcePrefixes: ['com.coros.', 'com.yf.smart.coros']},
  suunto: {
    appName: 'Suunto',
    sourcePrefixes: ['com.suunto.', 'com.sports-tracker.suunto', 'com.stt.android.suunto'],
  },
};

export type WatchMaker = keyof typeof WATCH_MAKERS;

export const WATCH_MAKER_IDS = Object.keys(WATCH_MAKERS) as WatchMaker[];

export function findWatchMaker(sourceId: string): WatchMaker | undefined {
  return WATCH_MAKER_IDS.find(maker =>
    WATCH_MAKERS[maker].sourcePrefixes.some(prefix => sourceId.toLowerCase().startsWith(prefix)),
  );
}
