import type {ConnectionErrorCode} from '../../domain/connections/connection';
import type {PlatformAdapters} from '../../platform/adapters';

/** Returns null if Bluetooth can be used. It never prompts and never rejects. */
export async function findBluetoothError({
  bluetooth,
  permissions,
}: PlatformAdapters): Promise<ConnectionErrorCode | null> {
  try {
    const status = await permissions.checkPermission('bluetooth');
    if (status === 'denied' || status === 'blocked') {
      return 'bluetoothDenied';
    }
    return status === 'granted' && (await bluetooth.isPoweredOn()) ? null : 'bluetoothOff';
  } catch {
    return 'bluetoothOff';
  }
}
