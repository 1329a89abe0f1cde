import {getAdapter} from 'axios';
import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm.wasm?url';

import {createPersistedStore} from '../../src/core/stores';
import type {KeyValueStore} from '../../src/platform/storage';
import {getAppRuntime} from '../../src/runtime/AppRuntime';
import {createFakeAdapters} from '../fakes/createFakeAdapters';
import {FakeClock} from '../fakes/FakeClock';
import {BrowserFiles} from './adapters/BrowserFiles';
import {BrowserImages} from './adapters/BrowserImages';
import {BrowserSqlite} from './adapters/BrowserSqlite';
import {BrowserDatePicker, BrowserGradient} from './adapters/browserViews';
import {LeafletMap} from './adapters/LeafletMap';
import {startClockDriver} from './clockDriver';
import type {ClockSettings, PreviewPhone} from './previewPhone';

const keyValueStore: KeyValueStore = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

export async function createPreviewPhone(): Promise<PreviewPhone> {
  const clockSettings = await createPersistedStore<ClockSettings>(keyValueStore, 'fake:clock', {
    isAutomatic: true,
    replayRate: 1,
    timeMs: 0,
  });
  const adapters = await createFakeAdapters({
    apiTransport: {baseURL: import.meta.env.API_URL, adapter: getAdapter('xhr')},
    // A fast replay puts the clock ahead of real time, and a reload must not set it back.
    clock: new FakeClock(Math.max(Date.now(), clockSettings.getState().timeMs)),
    files: new BrowserFiles(),
    images: new BrowserImages(),
    keyValueStore,
    sqlite: new BrowserSqlite(await initSqlJs({locateFile: () => sqlWasmUrl})),
    DatePicker: BrowserDatePicker,
    Gradient: BrowserGradient,
    MapView: LeafletMap,
  });
  window.addEventListener('pagehide', () =>
    clockSettings.setState({timeMs: adapters.clock.getTimeMs()}),
  );
  if (clockSettings.getState().isAutomatic) {
    startClockDriver(adapters, clockSettings);
  }
  return {
    adapters,
    clockSettings,
    runtime: getAppRuntime(adapters),
    restartApp: () => window.location.reload(),
  };
}
