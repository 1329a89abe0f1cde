// SLOT: the feature owner replaces this file.
import {type Layer, layerGroup} from 'leaflet';

export function createBasemapLayer(_apiUrl: string, _isDark: boolean): Layer {
  return layerGroup();
}
