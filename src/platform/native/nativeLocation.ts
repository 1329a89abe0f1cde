import {AppState, Platform} from 'react-native';
import Geolocation, {
  type GeoError,
  type GeoPosition,
  type GeoWatchOptions,
  PositionError,
} from 'react-native-geolocation-service';

import type {LocationFix, LocationListener, LocationProvider} from '../location';

const WATCH_OPTIONS: GeoWatchOptions = {
  accuracy: {android: 'high', ios: 'best'},
  distanceFilter: 0,
  interval: 1000,
  fastestInterval: 1000,
  // GPS alone is enough, also if the user declines Android's dialog about network location.
  forceRequestLocation: true,
  showsBackgroundLocationIndicator: true,
};

function convertPosition({timestamp, coords}: GeoPosition): LocationFix {
  // A missing altitude is 0 on Android, and has a negative accuracy on iOS.
  const hasAltitude = coords.altitude !== 0 && (coords.altitudeAccuracy ?? 0) >= 0;
  return {
    t: timestamp,
    lat: coords.latitude,
    lng: coords.longitude,
    altM: hasAltitude ? coords.altitude : null,
    accuracyM: coords.accuracy,
  };
}

/** All listeners share one native request. */
export function createNativeLocation(): LocationProvider {
  const listeners = new Set<LocationListener>();
  let watchId: number | null = null;
  let hasFailed = false;
  /**
   * Android's "turn on location" dialog puts the app in the background, and each screen watches
   * again on its return. So a dialog that was shown is not offered again before the next fix.
   */
  let dialogState: 'available' | 'requested' | 'shown' = 'available';

  function handlePosition(position: GeoPosition): void {
    hasFailed = false;
    dialogState = 'available';
    // iOS marks an invalid coordinate with a negative accuracy.
    if (position.coords.accuracy >= 0) {
      listeners.forEach(listener => listener.onFix(convertPosition(position)));
    }
  }

  function handleError({code}: GeoError): void {
    hasFailed = true;
    // iOS also reports POSITION_UNAVAILABLE for a momentary loss of signal.
    if (Platform.OS === 'android' || code === PositionError.PERMISSION_DENIED) {
      listeners.forEach(listener => listener.onUnavailable());
    }
  }

  function stopRequest(): void {
    if (watchId !== null) {
      Geolocation.clearWatch(watchId);
      watchId = null;
    }
  }

  function restartRequest(showLocationDialog: boolean): void {
    stopRequest();
    hasFailed = false;
    dialogState = showLocationDialog ? 'requested' : dialogState;
    watchId = Geolocation.watchPosition(handlePosition, handleError, {
      ...WATCH_OPTIONS,
      showLocationDialog,
    });
  }

  // The library never retries a request that failed to start, such as before a permission grant.
  AppState.addEventListener('change', appState => {
    if (appState === 'background' && dialogState === 'requested') {
      dialogState = 'shown';
    }
    if (appState === 'active' && hasFailed && listeners.size > 0) {
      restartRequest(false);
    }
  });

  return {
    watchLocation(listener) {
      listeners.add(listener);
      if (watchId === null || hasFailed) {
        restartRequest(AppState.currentState === 'active' && dialogState !== 'shown');
      }
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) {
          stopRequest();
        }
      };
    },
  };
}
