import {type Layer, tileLayer} from 'leaflet';

export function createBasemapLayer(apiUrl: string, isDark: boolean): Layer {
  return tileLayer(`${apiUrl}/maps/tiles/${isDark ? 'dark' : 'light'}/{z}/{x}/{y}`, {
    tileSize: 512,
    zoomOffset: -1,
    minZoom: 1,
    maxZoom: 19,
  }).on('tileloadstart', ({tile}) => {
    // An overlap of 1 px hides the seams that show at fractional zoom levels.
    Object.assign(tile.style, {width: '513px', height: '513px', mixBlendMode: 'normal'});
  });
}
