import type {Coordinate} from '../domain/geo';
import type {DirectionArrow} from '../domain/routes/directionArrows';
import type {MapMarker, MapPolyline} from '../platform/mapView';
import {BRAND_COLORS} from '../theme/colors';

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

export function buildArrowMarkers(
  arrows: DirectionArrow[],
  fillColor: string,
  borderColor: string,
): MapMarker[] {
  return arrows.map(({coordinate, bearingDeg}) => ({
    id: `arrow-${coordinate.lat}-${coordinate.lng}-${bearingDeg}`,
    coordinate,
    size: 16,
    fillColor,
    borderColor,
    arrowBearingDeg: bearingDeg,
  }));
}
