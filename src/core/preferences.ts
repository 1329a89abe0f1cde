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
  /** A new account has not yet said what it wants from the app. */
  isGoalPending: boolean;
  isKeepAwakeEnabled: boolean;
  lastActivityTypeId: number;
  lastPrivacy: Privacy;
  /** The local hour of plan session reminders. Null turns them off. */
  reminderHour: number | null;
}

export type PreferencesStore = StoreApi<Preferences>;

const DEFAULT_PREFERENCES: Preferences = {
  hasSeenPermissions: false,
  isAutoPauseEnabled: true,
  isGoalPending: false,
  isKeepAwakeEnabled: false,
  lastActivityTypeId: RUN_ACTIVITY_TYPE_ID,
  lastPrivacy: 'private',
  reminderHour: null,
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
