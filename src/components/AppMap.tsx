import {memo} from 'react';

import {useAdapters} from '../core/contexts';
import type {Coordinate} from '../domain/geo';
import type {MapMarker, MapPolyline, MapViewProps} from '../platform/mapView';
import {BRAND_COLORS} from '../theme/colors';
import {useTheme} from '../theme/useTheme';

const DEFAULT_PROPS: Omit<MapViewProps, 'isDark'> = {
  polylines: [],
  markers: [],
  circles: [],
  fitCoordinates: [],
  padding: {top: 24, right: 24, bottom: 24, left: 24},
  isInteractive: true,
};

export function buildTrackPolylines(
  segments: Coordinate[][],
  color: string,
  id = 'track',
): MapPolyline[] {
  return segments.map((coordinates, index) => ({
    id: `${id}-${index}`,
    coordinates,
    color,
    width: 4.5,
  }));
}

export function buildStartMarker(coordinate: Coordinate): MapMarker {
  return {
    id: 'start',
    coordinate,
    size: 18,
    fillColor: BRAND_COLORS.green,
    borderColor: BRAND_COLORS.white,
  };
}

export function buildPositionMarker(coordinate: Coordinate): MapMarker {
  return {
    id: 'position',
    coordinate,
    size: 20,
    fillColor: BRAND_COLORS.sky,
    borderColor: BRAND_COLORS.white,
  };
}

/** The platform's map in the current theme. Memoize the arrays: a new one redraws or refits it. */
export const AppMap = memo(function ThemedMap(props: Partial<MapViewProps>) {
  const {MapView} = useAdapters();
  const {isDark} = useTheme();
  return <MapView {...DEFAULT_PROPS} isDark={isDark} {...props} />;
});
