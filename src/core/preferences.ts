import type {StoreApi} from 'zustand/vanilla';

import {RUN_ACTIVITY_TYPE_ID} from '../domain/activityCatalog';
import type {RecordingOptions} from '../domain/recording/recording';
import type {Privacy} from '../domain/workout';
import type {KeyValueStore} from '../platform/storage';
import {createPersistedStore} from './stores';

/** One account's choices on this phone. Settings that follow the account are on `User`. */
export interface Preferences {
  hasSeenPermissions: boolean;
  isAutoPauseEnabled: boolean;
  isKeepAwakeEnabled: boolean;
  lastActivityTypeId: number;
  lastPrivacy: Privacy;
}

export type PreferencesStore = StoreApi<Preferences>;

const DEFAULT_PREFERENCES: Preferences = {
  hasSeenPermissions: false,
  isAutoPauseEnabled: true,
  isKeepAwakeEnabled: false,
  lastActivityTypeId: RUN_ACTIVITY_TYPE_ID,
  lastPrivacy: 'private',
};

export function getPreferencesKey(userId: string): string {
  return `preferences:${userId}`;
}

export function createPreferencesStore(
  storage: KeyValueStore,
  userId: string,
): Promise<PreferencesStore> {
  return createPersistedStore(storage, getPreferencesKey(userId), DEFAULT_PREFERENCES);
}

export function buildDefaultRecordingOptions(preferences: Preferences): RecordingOptions {
  return {
    activityTypeId: preferences.lastActivityTypeId,
    isAutoPauseEnabled: preferences.isAutoPauseEnabled,
    isLiveTrackingEnabled: false,
    route: null,
    goal: null,
    planSession: null,
    shoeId: null,
  };
}
