import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useMemo, useState} from 'react';

import {i18n} from '../core/i18n';
import {showErrorMessage} from '../core/toast';
import {calculateHaversineM, type Coordinate} from '../domain/geo';
import {decodeSummaryPolyline} from '../domain/polyline';
import {usePermission} from '../queries/permissions';
import {useRecentWorkoutsQuery} from '../queries/workouts';
import {useLocationFix} from './useLocationFix';

/** Enough to find routes, and attainable indoors. */
const POSITION_TOLERANCE_M = 100;
const SEARCHED_WORKOUT_COUNT = 20;

export interface PositionState {
  position: Coordinate | null;
  /** `position`, or without one the start of the latest workout. */
  likelyPosition: Coordinate | null;
  isLocationOff: boolean;
  /** Takes a new fix, after asking for the permission if that is needed. */
  refreshPosition(): void;
}

function useLatestWorkoutStart(): Coordinate | null {
  const workouts = useRecentWorkoutsQuery(SEARCHED_WORKOUT_COUNT).data;
  const polyline = workouts?.find(workout => workout.summaryPolyline)?.summaryPolyline;
  return useMemo(() => decodeSummaryPolyline(polyline ?? '')[0]?.[0] ?? null, [polyline]);
}

/** Takes one fix each time that the screen is focused, so that GPS does not stay on. */
export function usePosition(): PositionState {
  const {status, requestPermission} = usePermission('location');
  const [position, setPosition] = useState<Coordinate | null>(null);
  const [isWatching, setIsWatching] = useState(true);
  const {fix, isUnavailable} = useLocationFix(isWatching);
  const latestWorkoutStart = useLatestWorkoutStart();
  const isDenied = status !== undefined && status !== 'granted';

  useFocusEffect(useCallback(() => setIsWatching(true), []));

  useEffect(() => {
    if (fix) {
      setPosition(previous =>
        previous && calculateHaversineM(previous, fix) < POSITION_TOLERANCE_M
          ? previous
          : {lat: fix.lat, lng: fix.lng},
      );
      setIsWatching(fix.accuracyM > POSITION_TOLERANCE_M);
    }
  }, [fix]);

  return {
    position,
    likelyPosition: position ?? latestWorkoutStart,
    isLocationOff: isDenied || isUnavailable,
    refreshPosition: () => {
      setIsWatching(true);
      if (isDenied) {
        requestPermission();
      } else if (isUnavailable) {
        showErrorMessage(i18n.t('routes.locationServicesOff'));
      }
    },
  };
}
