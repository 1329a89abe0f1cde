import {compact} from 'lodash';
import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Coordinate} from '../../domain/geo';
import {decodePolyline} from '../../domain/polyline';
import {type DirectionArrow, listDirectionArrows} from '../../domain/routes/directionArrows';
import {RouteIndex} from '../../domain/routes/RouteIndex';
import type {MapViewProps} from '../../platform/mapView';
import {useTheme} from '../../theme/useTheme';
import {AppMap} from '../AppMap';
import {
  buildArrowMarkers,
  buildPositionMarker,
  buildStartMarker,
  buildTrackPolylines,
} from '../mapShapes';

const MUTED_ALPHA_HEX = '59';
const ARROW_COUNT = 8;
const MIN_ARROW_SPACING_M = 150;

function listRouteArrows(coordinates: Coordinate[]): DirectionArrow[] {
  if (coordinates.length === 0) {
    return [];
  }
  const index = new RouteIndex(coordinates);
  return listDirectionArrows(index, Math.max(index.lengthM / ARROW_COUNT, MIN_ARROW_SPACING_M));
}

interface RouteMapProps extends Partial<MapViewProps> {
  /** Memoize the array: a new one is decoded and drawn again. */
  routes: {polyline: string}[];
  selectedIndex?: number;
  position?: Coordinate | null;
  /** The camera shows this instead of the selected route. */
  center?: Coordinate | null;
  onSelect?(index: number): void;
}

/** The selected route, with its start, above the other routes. */
export function RouteMap({
  routes,
  selectedIndex = 0,
  position,
  center,
  onSelect,
  ...mapProps
}: RouteMapProps) {
  const {colors} = useTheme();
  const [height, setHeight] = useState(0);
  const selectedPolyline = routes[selectedIndex]?.polyline ?? '';
  const coordinates = useMemo(() => decodePolyline(selectedPolyline), [selectedPolyline]);
  const mutedPolylines = useMemo(
    () =>
      routes.map((route, index) => ({
        id: `route-${index}`,
        coordinates: decodePolyline(route.polyline),
        color: `${colors.primary}${MUTED_ALPHA_HEX}`,
        width: 2.5,
        onPress: onSelect && (() => onSelect(index)),
      })),
    [routes, colors, onSelect],
  );
  const polylines = useMemo(
    () => [
      ...mutedPolylines,
      ...buildTrackPolylines(coordinates.length > 0 ? [coordinates] : [], colors.primary),
    ],
    [mutedPolylines, coordinates, colors],
  );
  const arrows = useMemo(() => listRouteArrows(coordinates), [coordinates]);
  const markers = useMemo(
    () =>
      compact([
        ...buildArrowMarkers(arrows, colors.primary, colors.onPrimary),
        position && buildPositionMarker(position),
        coordinates[0] && buildStartMarker(coordinates[0]),
      ]),
    [arrows, colors, position, coordinates],
  );
  // A panel or the keyboard resizes the map, and the copy makes the camera fit the route again.
  const routeFit = useMemo(() => (height > 0 ? [...coordinates] : []), [coordinates, height]);
  const centerFit = useMemo(() => center && [center], [center]);
  return (
    <View
      onLayout={({nativeEvent: {layout}}) => layout.height > 0 && setHeight(layout.height)}
      style={StyleSheet.absoluteFill}>
      <AppMap
        polylines={polylines}
        markers={markers}
        fitCoordinates={centerFit ?? routeFit}
        style={StyleSheet.absoluteFill}
        {...mapProps}
      />
    </View>
  );
}
