import {type Layer, tileLayer} from 'leaflet';

export function createBasemapLayer(apiUrl: string, isDark: boolean): Layer {
  return tileLayer(`${apiUrl}/maps/tiles/${isDark ? 'dark' : 'light'}/{z}/{x}/{y}`, {
    tileSize: 512,
    zoomOffset: -1,
    minZoom: 1,
    maxZoom: 19,
  });
}
