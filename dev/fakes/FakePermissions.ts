import type {StoreApi} from 'zustand/vanilla';

import type {PermissionName, Permissions, PermissionStatus} from '../../src/platform/permissions';

type FakePermissionState = Record<PermissionName, PermissionStatus> & {
  isBatteryRestricted: boolean;
  isLocationPowerSaved: boolean;
};

export function buildPermissionState(status: PermissionStatus): FakePermissionState {
  return {
    location: status,
    backgroundLocation: status,
    motion: status,
    health: status,
    notifications: status,
    bluetooth: status,
    isBatteryRestricted: false,
    isLocationPowerSaved: false,
  };
}

/** A request grants a `denied` permission. Set it to `blocked` for a user who refuses. */
export class FakePermissions implements Permissions {
  constructor(readonly store: StoreApi<FakePermissionState>) {}

  async checkPermission(name: PermissionName): Promise<PermissionStatus> {
    return this.store.getState()[name];
  }

  async requestPermission(name: PermissionName): Promise<PermissionStatus> {
    if (this.store.getState()[name] === 'denied') {
      this.store.setState({[name]: 'granted'});
    }
    return this.checkPermission(name);
  }

  /** The control panel takes the place of the system settings. */
  async openSettings(): Promise<void> {}

  async isBatteryRestricted(): Promise<boolean> {
    return this.store.getState().isBatteryRestricted;
  }

  async openBatterySettings(): Promise<void> {
    this.store.setState({isBatteryRestricted: false});
  }

  async isLocationPowerSaved(): Promise<boolean> {
    return this.store.getState().isLocationPowerSaved;
  }

  async openBatterySaverSettings(): Promise<void> {
    this.store.setState({isLocationPowerSaved: false});
  }
}
