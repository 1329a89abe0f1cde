import {Mutex} from 'async-mutex';
import {Platform} from 'react-native';
import notifee, {AndroidForegroundServiceType, AndroidImportance} from 'react-native-notify-kit';

import {i18n} from '../../core/i18n';
import type {ForegroundService, ForegroundServiceOptions} from '../foregroundService';
import {nativePermissions} from './nativePermissions';
import NativeAppSystem from './specs/NativeAppSystem';

const {FOREGROUND_SERVICE_TYPE_HEALTH, FOREGROUND_SERVICE_TYPE_LOCATION} =
  AndroidForegroundServiceType;

async function displayServiceNotification(options: ForegroundServiceOptions): Promise<void> {
  // Android 14 throws for the location type without its permission; the health type needs no prompt.
  const hasLocation =
    options.usesLocation && (await nativePermissions.checkPermission('location')) === 'granted';
  const channelId = await notifee.createChannel({
    id: 'recording',
    name: i18n.t('recording.status.recording'),
    importance: AndroidImportance.LOW,
  });
  await notifee.displayNotification({
    id: 'recording',
    title: options.title,
    body: options.body,
    android: {
      channelId,
      asForegroundService: true,
      foregroundServiceTypes: hasLocation
        ? [FOREGROUND_SERVICE_TYPE_HEALTH, FOREGROUND_SERVICE_TYPE_LOCATION]
        : [FOREGROUND_SERVICE_TYPE_HEALTH],
      ongoing: true,
      smallIcon: 'ic_logo',
      pressAction: {id: 'default'},
    },
  });
}

function createAndroidService(): ForegroundService {
  const mutex = new Mutex();
  let finishTask: (() => void) | undefined;
  // React Native runs timers in the background only while this task is pending.
  notifee.registerForegroundService(() => new Promise(resolve => (finishTask = resolve)));
  // The library requires a handler, though a press only has to open the app.
  notifee.onBackgroundEvent(async () => {});
  return {
    startService: options =>
      mutex.runExclusive(async () => {
        await displayServiceNotification(options);
        NativeAppSystem.setWakeLock(true);
      }),
    stopService: () =>
      mutex.runExclusive(async () => {
        NativeAppSystem.setWakeLock(false);
        finishTask?.();
        await notifee.stopForegroundService();
      }),
  };
}

/** iOS has no such service: there, the background modes keep a recording running. */
export function createNativeForegroundService(): ForegroundService {
  return Platform.OS === 'android'
    ? createAndroidService()
    : {startService: async () => {}, stopService: async () => {}};
}
