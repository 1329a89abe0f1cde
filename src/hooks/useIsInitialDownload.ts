import {useStore} from 'zustand';

import {useServices} from '../core/contexts';

/** True while a new phone waits for the account's workouts. */
export function useIsInitialDownload(): boolean {
  return useStore(useServices().workoutSync.store, state => state.isInitialDownload);
}
