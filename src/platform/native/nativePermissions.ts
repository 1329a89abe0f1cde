import AsyncStorage from '@react-native-async-storage/async-storage';
import {Linking, Platform} from 'react-native';
import notifee from 'react-native-notify-kit';
import {
  check,
  checkLocationAccuracy,
  checkNotifications,
  type LocationAccuracy,
  openSettings,
  type Permission,
  PERMISSIONS,
  type PermissionStatus as LibraryStatus,
  requestLocationAccuracy,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';

import type {PermissionName, Permissions, PermissionStatus} from '../permissions';
import {checkHealthPermission, requestHealthPermission} from './nativeHealthStore';
import NativeAppSystem from './specs/NativeAppSystem';

const {ANDROID, IOS} = PERMISSIONS;
const ANDROID_10_API_LEVEL = 29;
const ANDROID_12_API_LEVEL = 31;

interface PermissionHandler {
  checkStatus(): Promise<LibraryStatus>;
  requestStatus(): Promise<LibraryStatus>;
}

type PlatformHandlers = Record<
  Exclude<PermissionName, 'health' | 'notifications'>,
  PermissionHandler
>;

/** `permission` decides the status. `otherPermissions` must be requested in the same dialog. */
function createHandler(
  permission: Permission,
  ...otherPermissions: Permission[]
): PermissionHandler {
  return {
    checkStatus: () => check(permission),
    requestStatus: async () =>
      (await requestMultiple([permission, ...otherPermissions]))[permission],
  };
}

function createAndroidHandlers(apiLevel: number): PlatformHandlers {
  const location = createHandler(ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION);
  // On older versions, the location permission also covers background use and Bluetooth scans.
  return {
    location,
    backgroundLocation:
      apiLevel >= ANDROID_10_API_LEVEL
        ? createHandler(ANDROID.ACCESS_BACKGROUND_LOCATION)
        : location,
    bluetooth:
      apiLevel >= ANDROID_12_API_LEVEL
        ? createHandler(ANDROID.BLUETOOTH_CONNECT, ANDROID.BLUETOOTH_SCAN)
        : location,
    motion:
      apiLevel >= ANDROID_10_API_LEVEL
        ? createHandler(ANDROID.ACTIVITY_RECOGNITION)
        : {checkStatus: async () => 'granted', requestStatus: async () => 'granted'},
  };
}

async function requireFullAccuracy(
  status: LibraryStatus,
  getAccuracy: () => Promise<LocationAccuracy>,
): Promise<LibraryStatus> {
  return status === 'granted' && (await getAccuracy()) === 'reduced' ? 'denied' : status;
}

function createIosHandlers(): PlatformHandlers {
  const whenInUse = createHandler(IOS.LOCATION_WHEN_IN_USE);
  return {
    location: {
      checkStatus: async () =>
        requireFullAccuracy(await whenInUse.checkStatus(), checkLocationAccuracy),
      requestStatus: async () =>
        requireFullAccuracy(await whenInUse.requestStatus(), () =>
          requestLocationAccuracy({purposeKey: 'Recording'}),
        ),
    },
    backgroundLocation: createHandler(IOS.LOCATION_ALWAYS),
    bluetooth: createHandler(IOS.BLUETOOTH),
    motion: createHandler(IOS.MOTION),
  };
}

const HANDLERS: Record<PermissionName, PermissionHandler> = {
  ...(Platform.OS === 'android' ? createAndroidHandlers(Platform.Version) : createIosHandlers()),
  health: {checkStatus: checkHealthPermission, requestStatus: requestHealthPermission},
  notifications: {
    checkStatus: async () => (await checkNotifications()).status,
    requestStatus: async () => (await requestNotifications(['alert', 'badge', 'sound'])).status,
  },
};

/** Of these permissions, only iOS's provisional notifications can be `limited`. */
function convertStatus(status: LibraryStatus): PermissionStatus {
  return status === 'limited' ? 'granted' : status;
}

function getRequestResultKey(name: PermissionName): string {
  return `permissionRequestResult:${name}`;
}

/** Android reports `blocked` only as the result of a request; a later check returns `denied`. */
async function checkPermission(name: PermissionName): Promise<PermissionStatus> {
  const status = convertStatus(await HANDLERS[name].checkStatus());
  const isBlocked =
    status === 'denied' && (await AsyncStorage.getItem(getRequestResultKey(name))) === 'blocked';
  return isBlocked ? 'blocked' : status;
}

async function requestPermission(name: PermissionName): Promise<PermissionStatus> {
  const status = convertStatus(await HANDLERS[name].requestStatus());
  if (Platform.OS === 'android') {
    await AsyncStorage.setItem(getRequestResultKey(name), status);
  }
  return status;
}

export const nativePermissions: Permissions = {
  checkPermission,
  requestPermission,
  openSettings: () => openSettings(),
  isBatteryRestricted: () => notifee.isBatteryOptimizationEnabled(),
  openBatterySettings: () => notifee.openBatteryOptimizationSettings(),
  isLocationPowerSaved: async () => NativeAppSystem.isLocationPowerSaved(),
  openBatterySaverSettings: () => Linking.sendIntent('android.settings.BATTERY_SAVER_SETTINGS'),
};
