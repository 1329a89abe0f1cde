import {StyleSheet, Text, View} from 'react-native';
import {Circle, type LatLng, Marker, Polyline} from 'react-native-maps';

import type {Coordinate} from '../../domain/geo';
import {FONTS} from '../../theme/typography';
import type {MapCircle, MapMarker, MapPolyline} from '../mapView';

const DASH_PATTERN = [2, 10];
const CENTER_ANCHOR = {x: 0.5, y: 0.5};
const CIRCLE_FILL_ALPHA_HEX = '33';

export function convertToLatLng({lat, lng}: Coordinate): LatLng {
  return {latitude: lat, longitude: lng};
}

export function convertToCoordinate({latitude, longitude}: LatLng): Coordinate {
  return {lat: latitude, lng: longitude};
}

export function PolylineOverlay({polyline, zIndex}: {polyline: MapPolyline; zIndex: number}) {
  const {coordinates, color, width, isDashed, onPress} = polyline;
  return (
    <Polyline
      coordinates={coordinates.map(convertToLatLng)}
      strokeColor={color}
      strokeWidth={width}
      lineDashPattern={isDashed ? DASH_PATTERN : undefined}
      zIndex={zIndex}
      tappable={onPress !== undefined}
      onPress={onPress}
    />
  );
}

export function CircleOverlay({circle}: {circle: MapCircle}) {
  return (
    <Circle
      center={convertToLatLng(circle.center)}
      radius={circle.radiusM}
      strokeColor={circle.color}
      strokeWidth={2}
      fillColor={circle.color + CIRCLE_FILL_ALPHA_HEX}
    />
  );
}

export function MarkerOverlay({marker}: {marker: MapMarker}) {
  const {coordinate, size, fillColor, borderColor, label, arrowBearingDeg, onDragEnd} = marker;
  const isArrow = arrowBearingDeg !== undefined;
  const appearance = {
    width: size,
    height: size,
    borderRadius: size / 2,
    borderWidth: label ? 1.5 : 3,
    ...(isArrow && {borderWidth: 0, transform: [{rotate: `${arrowBearingDeg}deg`}]}),
    borderColor,
    backgroundColor: fillColor,
  };
  return (
    <Marker
      coordinate={convertToLatLng(coordinate)}
      anchor={CENTER_ANCHOR}
      draggable={onDragEnd !== undefined}
      onDragEnd={event => onDragEnd?.(convertToCoordinate(event.nativeEvent.coordinate))}>
      <View style={[styles.marker, appearance]}>
        {isArrow ? (
          <View style={[styles.chevron, {borderColor}]} />
        ) : (
          <Text allowFontScaling={false} style={[styles.label, {color: borderColor}]}>
            {label}
          </Text>
        )}
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  marker: {alignItems: 'center', justifyContent: 'center'},
  chevron: {
    width: 7,
    height: 7,
    marginTop: 3,
    borderTopWidth: 2,
    borderLeftWidth: 2,
    transform: [{rotate: '45deg'}],
  },
  label: {fontFamily: FONTS.semiBold, fontSize: 10, includeFontPadding: false},
});
