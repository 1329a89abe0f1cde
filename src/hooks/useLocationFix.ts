import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import useAppState from 'react-native-appstate-hook';

import {useAdapters} from '../core/contexts';
import type {LocationFix} from '../platform/location';
import {usePermission} from '../queries/permissions';

interface LocationState {
  fix: LocationFix | null;
  /** Location services are disabled. */
  isUnavailable: boolean;
}

/** Watches the location while the screen is visible and the permission is granted. */
export function useLocationFix(isEnabled = true): LocationState {
  const {location} = useAdapters();
  const {appState} = useAppState({});
  const isFocused = useIsFocused();
  const isGranted = usePermission('location').status === 'granted';
  const [state, setState] = useState<LocationState>({fix: null, isUnavailable: false});
  const isWatching = isEnabled && isGranted && isFocused && appState !== 'background';

  useEffect(() => {
    if (isWatching) {
      return location.watchLocation({
        onFix: fix => setState({fix, isUnavailable: false}),
        onUnavailable: () => setState({fix: null, isUnavailable: true}),
      });
    }
  }, [location, isWatching]);

  return state;
}
