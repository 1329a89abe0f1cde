import type {ReactNode} from 'react';
import {useStore} from 'zustand';

import {useServices} from '../../core/contexts';
import {useIsOnline} from '../../hooks/useIsOnline';
import {ErrorState} from '../ErrorState';
import {OfflineState} from '../OfflineState';

interface InitialDownloadBoundaryProps {
  skeleton: ReactNode;
  /** Content that would be wrong with only some of the account's workouts. */
  children: ReactNode;
}

/** Shows the loading, offline or error state of a new phone's first download, until it ends. */
export function InitialDownloadBoundary({skeleton, children}: InitialDownloadBoundaryProps) {
  const {workoutSync} = useServices();
  const {isInitialDownload, error} = useStore(workoutSync.store);
  const isOnline = useIsOnline();
  if (!isInitialDownload) {
    return children;
  }
  if (!isOnline) {
    return <OfflineState />;
  }
  return error ? <ErrorState error={error} onRetry={() => workoutSync.syncWorkouts()} /> : skeleton;
}
