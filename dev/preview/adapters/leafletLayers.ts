import {circle, divIcon, type Layer, marker, polyline} from 'leaflet';

import type {MapCircle, MapMarker, MapPolyline} from '../../../src/platform/mapView';
import {FONTS} from '../../../src/theme/typography';

export function createPolylineLayer({
  coordinates,
  color,
  width,
  isDashed,
  onPress,
}: MapPolyline): Layer {
  return polyline(coordinates, {
    color,
    weight: width,
    dashArray: isDashed ? '2 10' : undefined,
    interactive: onPress !== undefined,
    bubblingMouseEvents: false,
  }).on('click', () => onPress?.());
}

export function createMarkerLayer({
  coordinate,
  size,
  fillColor,
  borderColor,
  label,
  arrowBearingDeg,
  onDragEnd,
}: MapMarker): Layer {
  const element = document.createElement('div');
  element.textContent = label ?? '';
  element.style.cssText = `
    display: grid; place-content: center; box-sizing: border-box; height: 100%;
    border: ${label ? 1.5 : 3}px solid; border-radius: 50%;
    background: ${fillColor}; color: ${borderColor}; font: 10px ${FONTS.semiBold};`;
  if (arrowBearingDeg !== undefined) {
    element.style.cssText += `border: 0; rotate: ${arrowBearingDeg}deg;`;
    element.appendChild(document.createElement('div')).style.cssText = `
      width: 5px; height: 5px; margin-top: 3px; box-sizing: content-box;
      border: solid; border-width: 2px 0 0 2px; rotate: 45deg;`;
  }
  const isDraggable = onDragEnd !== undefined;
  const layer = marker(coordinate, {
    icon: divIcon({html: element, className: '', iconSize: [size, size]}),
    draggable: isDraggable,
    interactive: isDraggable,
    keyboard: false,
  });
  return layer.on('dragend', () =>
    onDragEnd?.({lat: layer.getLatLng().lat, lng: layer.getLatLng().lng}),
  );
}

export function createCircleLayer({center, radiusM, color}: MapCircle): Layer {
  return circle(center, {radius: radiusM, color, weight: 2, interactive: false});
}
