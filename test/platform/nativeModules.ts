/** Stubs of the compiled modules. Each library's own JavaScript runs on top of them. */
import mitt from 'mitt';
import {Platform} from 'react-native';

import {installAppState} from '../support/appState';

const ANDROID_API_LEVEL = 35;

export function describeOn(os: 'ios' | 'android', title: string, defineTests: () => void) {
  if (Platform.OS === os) {
    describe(`${title} on ${os}`, defineTests);
  }
}

/** Every other method resolves with nothing. `on…` methods are a TurboModule's event emitters. */
export function createModule(methods = {}) {
  const events = mitt();
  const module = {emit: events.emit, getConstants: () => ({}), ...methods};
  return new Proxy(module, {
    get(_, name: string) {
      if (!(name in module) && typeof name === 'string' && name !== 'then') {
        module[name] = /^on[A-Z]/.test(name)
          ? listener => {
              events.on(name, listener);
              return {remove: () => events.off(name, listener)};
            }
          : jest.fn(async () => {});
      }
      return module[name];
    },
  });
}

function createKeyValueModule() {
  const items = new Map();
  return createModule({
    legacy_multiGet: async keys => keys.map(key => [key, items.get(key) ?? null]),
    legacy_multiSet: async entries => entries.forEach(([key, value]) => items.set(key, value)),
  });
}

/** The manager reports through callbacks, whose first argument is an error except in `checkState`. */
function createBluetoothModule() {
  const succeed = () => jest.fn((...parameters) => parameters.at(-1)(null));
  const names = ['start', 'scan', 'stopScan', 'connect', 'disconnect', 'retrieveServices'];
  return createModule({
    ...Object.fromEntries([...names, 'startNotification'].map(name => [name, succeed()])),
    checkState: jest.fn(callback => callback('on')),
  });
}

/** Loads the release build's adapters afresh, as at a launch in `initialAppState`. */
export function loadNativeAdapters(initialAppState = 'active') {
  jest.resetModules();
  const reactNative = require('react-native');
  const {NativeModules, DeviceEventEmitter, AppRegistry, AppState} = reactNative;
  const setAppState = installAppState(initialAppState, AppState);
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  const {reactNativeVersion} = NativeModules.PlatformConstants.getConstants();
  const modules = {
    PlatformConstants: {getConstants: () => ({reactNativeVersion, Version: ANDROID_API_LEVEL})},
    AppSystem: createModule({getApiUrl: () => 'https://api.example.com'}),
    BleManager: createBluetoothModule(),
    HealthConnect: createModule(),
    MotionSensors: createModule(),
    NotifeeApiModule: createModule(),
    OPSQLite: createModule(),
    ReactNativeFs: createModule({getConstants: () => ({CachesDirectoryPath: '/caches'})}),
    ReactNativeKCKeepAwake: createModule(),
    RNAsyncStorage: createKeyValueModule(),
    RNBackgroundFetch: createModule(),
    RNBootSplash: createModule(),
    RNCClipboard: createModule(),
    RNCImageCropPicker: createModule(),
    RNCNetInfo: createModule({getCurrentState: async () => ({type: 'unknown', isConnected: null})}),
    RNDatePicker: createModule(),
    RNDeviceInfo: createModule({
      appVersion: '1.2.3',
      model: 'Phone 9',
      systemName: 'iOS',
      systemVersion: '18',
    }),
    RNDocumentPicker: createModule(),
    RNFusedLocation: createModule(),
    RNMapsAirModule: createModule(),
    RNPermissions: createModule(),
    RNShare: createModule({open: jest.fn(async () => ({success: false}))}),
    RNSpeech: createModule(),
    WatchBridge: createModule(),
  };
  Object.assign(NativeModules, modules);
  // op-sqlite and Nitro, on which HealthKit runs, install JSI objects instead of modules.
  const sqlite = createModule();
  const healthKit = createModule();
  globalThis.__OPSQLiteProxy = sqlite;
  globalThis.NitroModulesProxy = {
    version: require('react-native-nitro-modules/package.json').version,
    createHybridObject: () => healthKit,
  };
  return {
    ...modules,
    sqlite,
    healthKit,
    reactNative,
    setAppState,
    adapters: require('../../src/platform/native/createNativeAdapters').createNativeAdapters(),
    emitEvent: (name: string, payload: unknown) => DeviceEventEmitter.emit(name, payload),
    /** As Android does for a foreground service or a background fetch. */
    runHeadlessTask: (namePattern: RegExp, data: unknown) =>
      registerHeadlessTask.mock.calls.find(([name]) => namePattern.test(name))[1]()(data),
  };
}

// The first load transforms every library, which would use up a test's timeout.
loadNativeAdapters();
