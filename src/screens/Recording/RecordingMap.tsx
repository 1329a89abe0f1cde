import {compact, minBy} from 'lodash';
import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import useAppState from 'react-native-appstate-hook';

import {AppMap} from '../../components/AppMap';
import {
  buildArrowMarkers,
  buildPositionMarker,
  buildTrackPolylines,
} from '../../components/mapShapes';
import {useServices} from '../../core/contexts';
import {calculateHaversineM, type Coordinate} from '../../domain/geo';
import {decodePolyline} from '../../domain/polyline';
import {listDirectionArrows} from '../../domain/routes/directionArrows';
import {RouteIndex} from '../../domain/routes/RouteIndex';
import {useIsShortWindow} from '../../hooks/useIsShortWindow';
import {useRecording} from '../../hooks/useRecording';
import {useVisibleStore} from '../../hooks/useVisibleStore';
import type {MapMarker} from '../../platform/mapView';
import {DARK_COLORS} from '../../theme/colors';
import {SIZES} from '../../theme/sizes';
import {RouteProgress} from './RouteProgress';
import {TurnBanner} from './TurnBanner';
import {WayBackButton} from './WayBackButton';

const CAMERA_STEP_M = 30;
const ARROW_SPACING_M = 120;
const ARROW_RADIUS_M = 400;
/** Wide enough that the runner stays in view between two camera steps. */
const MAP_PADDING = {top: 28, right: 28, bottom: 28, left: 28};
/** Also keeps the runner clear of Take me back, which is only an icon in a short window. */
const TALL_MAP_PADDING = {...MAP_PADDING, top: 72};

/** Moving the camera redraws the whole map, so it moves in steps instead of at each fix. */
function useFitCoordinates(
  trace: Coordinate[][],
  route: Coordinate[] | undefined,
  position: Coordinate | null,
): Coordinate[] {
  // On a route the runner needs the next turn, or the way back to it, instead of the whole trace.
  const listCoordinates = (): Coordinate[] =>
    route && position
      ? compact([minBy(route, point => calculateHaversineM(point, position)), position])
      : compact([...trace.flat(), position]);
  const [coordinates, setCoordinates] = useState(listCoordinates);
  const fittedPosition = coordinates.at(-1);
  if (
    position &&
    (!fittedPosition || calculateHaversineM(fittedPosition, position) > CAMERA_STEP_M)
  ) {
    setCoordinates(listCoordinates());
  }
  return coordinates;
}

/** The arrows around `center`, in the direction in which the runner follows the route. */
function useArrowMarkers(
  route: Coordinate[] | undefined,
  center: Coordinate | undefined,
): MapMarker[] {
  const isReversed = useVisibleStore(useServices().routeGuide.store)?.isReversed;
  const arrows = useMemo(() => {
    const coordinates = route && isReversed ? [...route].reverse() : route;
    return coordinates ? listDirectionArrows(new RouteIndex(coordinates), ARROW_SPACING_M) : [];
  }, [route, isReversed]);
  return useMemo(() => {
    const nearbyArrows = arrows.filter(
      ({coordinate}) => center && calculateHaversineM(center, coordinate) <= ARROW_RADIUS_M,
    );
    return buildArrowMarkers(nearbyArrows, DARK_COLORS.textMuted, DARK_COLORS.ink);
  }, [arrows, center]);
}

/** Subscribes to positions only, so a tick of the clock does not re-render it. */
function TraceMap() {
  const isShortWindow = useIsShortWindow();
  const trace = useRecording(snapshot => snapshot.polylines) ?? [];
  const position = useRecording(snapshot => snapshot.position);
  const routePolyline = useRecording(({options}) => (options.wayBack ?? options.route)?.polyline);
  const routeSegments = useMemo(
    () => (routePolyline ? [decodePolyline(routePolyline)] : []),
    [routePolyline],
  );
  const fitCoordinates = useFitCoordinates(trace, routeSegments[0], position);
  const arrowMarkers = useArrowMarkers(routeSegments[0], fitCoordinates.at(-1));
  return (
    <AppMap
      polylines={[
        ...buildTrackPolylines(routeSegments, DARK_COLORS.textMuted, 'route'),
        ...buildTrackPolylines(trace, DARK_COLORS.primary),
      ]}
      markers={position ? [...arrowMarkers, buildPositionMarker(position)] : []}
      fitCoordinates={fitCoordinates}
      padding={isShortWindow ? MAP_PADDING : TALL_MAP_PADDING}
      isInteractive={false}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function RecordingMap() {
  const {appState} = useAppState({});
  return (
    <View style={styles.frame}>
      <TurnBanner />
      {/* Drawing the map in the background would cost battery for the whole run. */}
      <View style={styles.map}>
        {appState !== 'background' && <TraceMap />}
        <WayBackButton />
      </View>
      <RouteProgress />
    </View>
  );
}

/** A step needs the room, so the map appears only for a runner who has left the route. */
export function StepRouteGuidance() {
  const guidance = useVisibleStore(useServices().routeGuide.store);
  if (guidance?.status === 'offRoute') {
    return <RecordingMap />;
  }
  const hasBanner = Boolean(guidance?.offset ?? guidance?.turns[0]);
  return (
    <View style={[styles.frame, styles.fixedFrame]}>
      {hasBanner ? <TurnBanner /> : <RouteProgress />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    marginTop: 4,
    overflow: 'hidden',
    borderRadius: SIZES.cardRadius,
    backgroundColor: DARK_COLORS.surface,
  },
  fixedFrame: {flexGrow: 0},
  map: {flexGrow: 1, minHeight: 72},
});
