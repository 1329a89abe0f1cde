import {v5 as deriveUuid} from 'uuid';

import {hasPremium} from '../../domain/athlete';
import {
  type Connection,
  type ConnectionId,
  getConnectionStatus,
} from '../../domain/connections/connection';
import {getLocalDate} from '../../domain/dates';
import {buildDeviceRequest} from '../api/devices.api';
import type {Schemas} from '../api/schemas';
import type {CoreServices} from '../coreServices';

const DEVICE_KINDS: Record<ConnectionId, Schemas['DeviceFields']['kind']> = {
  healthStore: 'thirdPartyAccount',
  watchAccount: 'thirdPartyAccount',
  nutrition: 'thirdPartyAccount',
  watch: 'watch',
  hrSensor: 'hrSensor',
  shoeSensor: 'shoe',
};

export function getDeviceId({adapters, userId}: CoreServices, connectionId: ConnectionId): string {
  return deriveUuid(`device:${adapters.deviceInfo.modelName}:${connectionId}`, userId);
}

function getSyncDate(connection: Connection | undefined): string | null {
  return connection?.lastSyncAtMs ? getLocalDate(connection.lastSyncAtMs) : null;
}

/**
 * Updates the server's Device on a change of status and on each day's first sync. Reporting every
 * sync would fill the request queue of a phone that is offline.
 */
export function reportDeviceChange(
  services: CoreServices,
  connectionId: ConnectionId,
  current: Connection | undefined,
  previous: Connection | undefined,
): void {
  const status = getConnectionStatus(current);
  if (status === getConnectionStatus(previous) && getSyncDate(current) === getSyncDate(previous)) {
    return;
  }
  const kind = DEVICE_KINDS[connectionId];
  const nowMs = services.adapters.clock.getTimeMs();
  // Shoes keep working in a run during which Premium expires, but the server would refuse them.
  if (kind === 'shoe' && current && !hasPremium(services.getAthlete(), nowMs)) {
    return;
  }
  const {name, lastSyncAtMs} = (current ?? previous)!;
  const lastSyncAt = lastSyncAtMs === null ? null : new Date(lastSyncAtMs).toISOString();
  const deviceId = getDeviceId(services, connectionId);
  const request = buildDeviceRequest(deviceId, {kind, name, status, lastSyncAt});
  services.cache.enqueueRequest(request);
}
