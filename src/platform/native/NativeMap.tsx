import {useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import MapView, {type LatLng, type MapPressEvent, type Region} from 'react-native-maps';

import {type Coordinate, METERS_PER_LATITUDE_DEGREE} from '../../domain/geo';
import type {MapViewProps} from '../mapView';
import {
  CircleOverlay,
  convertToCoordinate,
  convertToLatLng,
  MarkerOverlay,
  PolylineOverlay,
} from './mapOverlays';

const STREET_LEVEL_RADIUS_DEGREES = 150 / METERS_PER_LATITUDE_DEGREE;
/** Google Maps throws if the padding leaves no area, as it can when the keyboard shrinks a map. */
const MAX_VERTICAL_PADDING_FRACTION = 0.9;

/** Widens a single position or a very short track, which would otherwise fit at maximum zoom. */
function buildFitPoints(coordinates: Coordinate[]): LatLng[] {
  const {lat, lng} = coordinates[0]!;
  const radius = STREET_LEVEL_RADIUS_DEGREES;
  const isCompact = coordinates.every(
    coordinate => Math.hypot(coordinate.lat - lat, coordinate.lng - lng) < radius,
  );
  const corners = [-radius, radius].map(offset => ({lat: lat + offset, lng: lng + offset}));
  return (isCompact ? corners : coordinates).map(convertToLatLng);
}

function ThemedMap(props: MapViewProps) {
  const {polylines, markers, circles, fitCoordinates, isInteractive, isDark} = props;
  const {top, right, bottom, left} = props.padding;
  const mapRef = useRef<MapView>(null);
  // Apple Maps does not report `isGesture`, so a touch since the last fit replaces it.
  const wasTouchedRef = useRef(false);
  const [isMapReady, setIsMapReady] = useState(false);
  const [height, setHeight] = useState(0);
  // Google Maps throws when it is asked to fit before it has a size.
  const canFit = isMapReady && height > 0;
  const paddingScale = Math.min(1, (height * MAX_VERTICAL_PADDING_FRACTION) / (top + bottom));

  useEffect(() => {
    if (canFit && fitCoordinates.length > 0) {
      wasTouchedRef.current = false;
      mapRef.current?.fitToCoordinates(buildFitPoints(fitCoordinates), {
        edgePadding: {top: top * paddingScale, right, bottom: bottom * paddingScale, left},
        animated: false,
      });
    }
  }, [canFit, fitCoordinates, paddingScale, top, right, bottom, left]);

  function handlePress({nativeEvent}: MapPressEvent): void {
    if (nativeEvent.action !== 'marker-press') {
      props.onPress?.(convertToCoordinate(nativeEvent.coordinate));
    }
  }

  function handleRegionChange(region: Region, {isGesture}: {isGesture?: boolean}): void {
    if (isGesture || wasTouchedRef.current) {
      props.onCenterChange?.(convertToCoordinate(region));
    }
  }

  return (
    <View
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      onTouchStart={() => (wasTouchedRef.current = true)}
      style={[styles.container, !isInteractive && styles.nonInteractive, props.style]}>
      <MapView
        ref={mapRef}
        userInterfaceStyle={isDark ? 'dark' : 'light'}
        // Android ignores `userInterfaceStyle` whenever `liteMode` is present, even as false.
        {...(props.isInList && {liteMode: true})}
        pitchEnabled={false}
        rotateEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setIsMapReady(true)}
        onPress={handlePress}
        onRegionChangeComplete={handleRegionChange}
        style={StyleSheet.absoluteFill}>
        {circles.map(circle => (
          <CircleOverlay key={circle.id} circle={circle} />
        ))}
        {polylines.map((polyline, index) => (
          <PolylineOverlay key={polyline.id} polyline={polyline} zIndex={index} />
        ))}
        {markers.map(marker => (
          <MarkerOverlay key={marker.id} marker={marker} />
        ))}
      </MapView>
    </View>
  );
}

/** Google Maps reads `userInterfaceStyle` only when it is created, so a theme change remounts it. */
export function NativeMap(props: MapViewProps) {
  return <ThemedMap key={String(props.isDark)} {...props} />;
}

const styles = StyleSheet.create({
  container: {overflow: 'hidden'},
  nonInteractive: {pointerEvents: 'none'},
});
