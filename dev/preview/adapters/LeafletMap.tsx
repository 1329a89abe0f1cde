import 'leaflet/dist/leaflet.css';

import {latLngBounds, type Layer, layerGroup, type Map, map as createMap} from 'leaflet';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {type LayoutRectangle, View} from 'react-native';

import type {Coordinate} from '../../../src/domain/geo';
import type {MapViewProps} from '../../../src/platform/mapView';
import {DARK_COLORS, LIGHT_COLORS} from '../../../src/theme/colors';
import {FONTS} from '../../../src/theme/typography';
import {createBasemapLayer} from './basemapLayer';
import {createCircleLayer, createMarkerLayer, createPolylineLayer} from './leafletLayers';

const STREET_ZOOM = 16;

function useLayers<Item>(map: Map | null, items: Item[], createLayer: (item: Item) => Layer): void {
  useEffect(() => {
    const group = map && layerGroup(items.map(createLayer)).addTo(map);
    return () => {
      group?.remove();
    };
  }, [map, items, createLayer]);
}

export function LeafletMap({
  fitCoordinates,
  padding,
  isInteractive,
  isDark,
  ...props
}: MapViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Map | null>(null);
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const handlePress = useEffectEvent(({lat, lng}: Coordinate) => props.onPress?.({lat, lng}));
  const handleMove = useEffectEvent(({lat, lng}: Coordinate) => props.onCenterChange?.({lat, lng}));
  const fitCamera = useEffectEvent((coordinates: Coordinate[]) => {
    // A fit can be requested before the layout event of a resize arrives.
    map?.invalidateSize({pan: false}).fitBounds(latLngBounds(coordinates), {
      paddingTopLeft: [padding.left, padding.top],
      paddingBottomRight: [padding.right, padding.bottom],
      maxZoom: STREET_ZOOM,
      animate: false,
    });
  });

  useEffect(() => {
    const newMap = createMap(containerRef.current!, {
      center: [30, 0],
      zoom: 2,
      zoomSnap: 0,
      zoomControl: false,
      attributionControl: false,
      fadeAnimation: false,
    });
    newMap.on('click', event => handlePress(event.latlng));
    newMap.on('dragend', () => newMap.once('moveend', () => handleMove(newMap.getCenter())));
    setMap(newMap);
    return () => {
      newMap.remove();
    };
  }, []);

  useEffect(() => {
    const basemap = map && createBasemapLayer(import.meta.env.API_URL, isDark).addTo(map);
    return () => {
      basemap?.remove();
    };
  }, [map, isDark]);

  useEffect(() => {
    map?.invalidateSize({pan: false});
  }, [map, layout]);

  // A map that the user can move keeps its camera when its height or padding changes.
  const fitKey =
    layout &&
    (isInteractive ? layout.width : JSON.stringify([layout.width, layout.height, padding]));
  useEffect(() => {
    if (fitKey && fitCoordinates.length > 0) {
      fitCamera(fitCoordinates);
    }
  }, [map, fitKey, fitCoordinates]);

  useLayers(map, props.circles, createCircleLayer);
  useLayers(map, props.polylines, createPolylineLayer);
  useLayers(map, props.markers, createMarkerLayer);

  const containerStyle = {
    flex: 1,
    zIndex: 0,
    background: isDark ? '#181C24' : '#EEF0F3',
    pointerEvents: isInteractive ? 'auto' : 'none',
  } as const;
  // Leaflet's own attribution control would lie under a card that overlaps the map.
  const attributionStyle = {
    position: 'absolute',
    right: 16,
    bottom: Math.max(4, padding.bottom - 14),
    color: (isDark ? DARK_COLORS : LIGHT_COLORS).textMuted,
    font: `9px ${FONTS.regular}`,
    pointerEvents: 'none',
  } as const;
  return (
    // A covered screen is laid out with a width of 0.
    <View
      style={props.style}
      onLayout={({nativeEvent}) => nativeEvent.layout.width > 0 && setLayout(nativeEvent.layout)}>
      <div ref={containerRef} data-testid="map" style={containerStyle} />
      <span style={attributionStyle}>© OpenStreetMap contributors</span>
    </View>
  );
}
