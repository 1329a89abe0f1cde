import {createJSONStorage, persist} from 'zustand/middleware';
import {createStore, type StoreApi} from 'zustand/vanilla';

import type {
  LiveRecording,
  WatchSettings,
  WatchWorkout,
} from '../../../src/domain/watch/watchMessages';
import type {KeyValueStore} from '../../../src/platform/storage';

export interface WatchDisplayState {
  screen: 'closed' | 'start' | 'workout' | 'summary';
  hasPermission: boolean;
  isPhoneReachable: boolean;
  owner: 'phone' | 'watch';
  recording: LiveRecording | null;
  /** For the summary: whether the phone has confirmed that it saved the workout. */
  isSavedOnPhone: boolean;
  pulseCount: number;
  spokenTexts: string[];
}

export interface WatchStorageState {
  settings: WatchSettings;
  /** Awaiting the phone's acknowledgement. */
  workouts: WatchWorkout[];
}

export function createDisplayStore(): StoreApi<WatchDisplayState> {
  return createStore<WatchDisplayState>(() => ({
    screen: 'closed',
    hasPermission: true,
    isPhoneReachable: false,
    owner: 'phone',
    recording: null,
    isSavedOnPhone: false,
    pulseCount: 0,
    spokenTexts: [],
  }));
}

export function createStorageStore(keyValueStore: KeyValueStore): StoreApi<WatchStorageState> {
  const initialState: WatchStorageState = {
    settings: {
      units: 'metric',
      isVoiceEnabled: true,
      cueIntervalKind: 'distance',
      cueInterval: 1000,
    },
    workouts: [],
  };
  const storage = createJSONStorage<WatchStorageState>(() => keyValueStore);
  return createStore(persist(() => initialState, {name: 'fake:watch', storage}));
}
