import AsyncStorage from '@react-native-async-storage/async-storage';

import type {PlatformAdapters} from '../adapters';
import {nativeBackgroundFetch} from './nativeBackgroundFetch';
import {nativeBluetooth} from './nativeBluetooth';
import {
  createNativeDeviceInfo,
  createNativeNetworkStatus,
  nativeClock,
  nativeDisplay,
  nativeHaptics,
  nativeSharing,
} from './nativeDevice';
import {nativeFiles} from './nativeFiles';
import {createNativeForegroundService} from './nativeForegroundService';
import {nativeHealthStore} from './nativeHealthStore';
import {nativeImages} from './nativeImages';
import {createNativeLocation} from './nativeLocation';
import {NativeMap} from './NativeMap';
import {createNativeMotionSensors} from './nativeMotionSensors';
import {nativePermissions} from './nativePermissions';
import {nativeReminders} from './nativeReminders';
import {nativeSpeech} from './nativeSpeech';
import {createNativeSqlite} from './nativeSqlite';
import {NativeDatePicker, NativeGradient} from './nativeViews';
import {nativeWatchBridge} from './nativeWatchBridge';
import NativeAppSystem from './specs/NativeAppSystem';

export function createNativeAdapters(): PlatformAdapters {
  return {
    apiTransport: {baseURL: NativeAppSystem.getApiUrl()},
    backgroundFetch: nativeBackgroundFetch,
    billing: null,
    bluetooth: nativeBluetooth,
    clock: nativeClock,
    deviceInfo: createNativeDeviceInfo(),
    display: nativeDisplay,
    files: nativeFiles,
    foregroundService: createNativeForegroundService(),
    haptics: nativeHaptics,
    healthStore: nativeHealthStore,
    images: nativeImages,
    // It holds the tokens. The library excludes this default instance from iOS backups.
    keyValueStore: AsyncStorage,
    location: createNativeLocation(),
    motionSensors: createNativeMotionSensors(),
    networkStatus: createNativeNetworkStatus(),
    permissions: nativePermissions,
    push: null,
    reminders: nativeReminders,
    sharing: nativeSharing,
    speech: nativeSpeech,
    sqlite: createNativeSqlite(),
    watchBridge: nativeWatchBridge,
    DatePicker: NativeDatePicker,
    Gradient: NativeGradient,
    MapView: NativeMap,
  };
}
