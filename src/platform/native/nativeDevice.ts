/** The adapters that are one library call per method. */
import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import {Vibration} from 'react-native';
import BootSplash from 'react-native-bootsplash';
import {getModel, getSystemName, getSystemVersion, getVersion} from 'react-native-device-info';
import Share from 'react-native-share';

import type {Clock} from '../clock';
import type {DeviceInfo} from '../deviceInfo';
import type {Display} from '../display';
import type {Haptics} from '../haptics';
import type {NetworkStatus} from '../network';
import type {Sharing} from '../sharing';
import NativeAppSystem from './specs/NativeAppSystem';

/** iOS ignores the duration. */
const PULSE_DURATION_MS = 300;
const TIME_ZONE_MAX_AGE_MS = 10_000;

let timeZoneReadAtMs = Date.now();

/** Hermes never notices a change of the time zone, and every local date starts from this time. */
function getTimeMs(): number {
  const timeMs = Date.now();
  if (Math.abs(timeMs - timeZoneReadAtMs) >= TIME_ZONE_MAX_AGE_MS) {
    timeZoneReadAtMs = timeMs;
    NativeAppSystem.resetTimeZoneCache();
  }
  return timeMs;
}

export const nativeClock: Clock = {
  getTimeMs,
  getMonotonicMs: () => NativeAppSystem.getMonotonicMs(),
  startInterval(callback, intervalMs) {
    const intervalId = setInterval(callback, intervalMs);
    return () => clearInterval(intervalId);
  },
  startTimeout(callback, delayMs) {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
};

export function createNativeDeviceInfo(): DeviceInfo {
  return {
    appVersion: getVersion(),
    modelName: getModel(),
    operatingSystem: `${getSystemName()} ${getSystemVersion()}`,
  };
}

export const nativeDisplay: Display = {
  hideLaunchScreen: () => BootSplash.hide({fade: true}),
  setKeepAwake: isEnabled => (isEnabled ? activateKeepAwake() : deactivateKeepAwake()),
};

/** Not Core Haptics, which plays nothing while the screen is locked. */
export const nativeHaptics: Haptics = {
  triggerPulse: () => Vibration.vibrate(PULSE_DURATION_MS),
};

export function createNativeNetworkStatus(): NetworkStatus {
  // By default NetInfo polls a Google address on iOS, for a field that the app does not read.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    // `isConnected` is null while unknown, and then a request is worth trying.
    watchStatus: listener =>
      NetInfo.addEventListener(({isConnected}) => listener(isConnected !== false)),
  };
}

export const nativeSharing: Sharing = {
  async shareText(text) {
    await Share.open({message: text, failOnCancel: false});
  },
  copyText: text => Clipboard.setString(text),
};
