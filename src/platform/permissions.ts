export type PermissionName =
  'location' | 'backgroundLocation' | 'motion' | 'health' | 'notifications' | 'bluetooth';

/** `denied` can be requested again; `blocked` can be changed only in the system settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked' | 'unavailable';

export interface Permissions {
  /** Approximate-only location is not `granted`. */
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
  /** Whether Android's battery optimization may stop a recording. Always false on iOS. */
  isBatteryRestricted(): Promise<boolean>;
  openBatterySettings(): Promise<void>;
  /** Whether Android's Battery Saver limits location while the screen is off. */
  isLocationPowerSaved(): Promise<boolean>;
  openBatterySaverSettings(): Promise<void>;
}
