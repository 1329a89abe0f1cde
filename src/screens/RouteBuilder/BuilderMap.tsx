import {compact, isEqual, uniqWith} from 'lodash';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppMap} from '../../components/AppMap';
import {buildPositionMarker} from '../../components/mapShapes';
import {showErrorMessage} from '../../core/toast';
import type {Coordinate} from '../../domain/geo';
import {buildDrawnLegs, MAX_WAYPOINT_COUNT} from '../../domain/routes/waypoints';
import {usePosition} from '../../hooks/usePosition';
import type {MapMarker, MapPadding} from '../../platform/mapView';
import {useTheme} from '../../theme/useTheme';
import type {RouteDraft} from './useRouteDraft';

interface BuilderMapProps {
  draft: RouteDraft;
  center: Coordinate | null;
  padding: MapPadding;
}

export function BuilderMap({draft, center, padding}: BuilderMapProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {position, likelyPosition} = usePosition();
  const {waypoints, snappedRoute, dispatch} = draft;
  const legs = useMemo(() => buildDrawnLegs(waypoints, snappedRoute), [waypoints, snappedRoute]);

  // The camera is placed once, so that a late fix does not move the map under the user's finger.
  const [fitCoordinates, setFitCoordinates] = useState(compact([center]));
  if (likelyPosition && fitCoordinates.length === 0 && waypoints.length === 0) {
    setFitCoordinates([likelyPosition]);
  }

  const polylines = useMemo(
    () =>
      legs.map(({coordinates, isStraight}, index) => ({
        id: `leg-${index}`,
        coordinates,
        color: colors.primary,
        width: 4.5,
        isDashed: isStraight,
      })),
    [legs, colors],
  );

  const markers = useMemo(() => {
    const waypointMarkers = uniqWith(waypoints, isEqual).map((waypoint): MapMarker => {
      const index = waypoints.indexOf(waypoint);
      return {
        id: `waypoint-${index}`,
        coordinate: legs[index - 1]?.coordinates.at(-1) ?? legs[index]?.coordinates[0] ?? waypoint,
        size: 22,
        fillColor: index === 0 ? colors.green : colors.white,
        borderColor: index === 0 ? colors.white : colors.primary,
        onDragEnd: to => dispatch({kind: 'move', from: waypoint, to}),
      };
    });
    return compact([position && buildPositionMarker(position), ...waypointMarkers]);
  }, [waypoints, legs, position, colors, dispatch]);

  function addWaypoint(waypoint: Coordinate): void {
    if (draft.canApplyAction({kind: 'add', waypoint})) {
      dispatch({kind: 'add', waypoint});
    } else {
      showErrorMessage(t('routeBuilder.tooManyPoints', {maxCount: MAX_WAYPOINT_COUNT}));
    }
  }

  return (
    <AppMap
      polylines={polylines}
      markers={markers}
      fitCoordinates={fitCoordinates}
      padding={padding}
      onPress={addWaypoint}
      style={StyleSheet.absoluteFill}
    />
  );
}
