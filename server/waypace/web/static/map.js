/* global L */
const FIT_OPTIONS = {padding: [66, 36], maxZoom: 16, animate: false};
const darkSchemeQuery = window.matchMedia('(prefers-color-scheme: dark)');

function getTileUrl() {
  return `/maps/tiles/${darkSchemeQuery.matches ? 'dark' : 'light'}/{z}/{x}/{y}`;
}

/** Gives `element` the class `blank` while the basemap has no street in view. */
function createBasemap(element) {
  const basemap = L.tileLayer(getTileUrl(), {tileSize: 512, zoomOffset: -1, maxZoom: 19});
  darkSchemeQuery.addEventListener('change', () => basemap.setUrl(getTileUrl()));
  // Outside the imported regions a tile has no path. The responses come from the browser's cache.
  return basemap.on('load', async () => {
    const tiles = [...element.querySelectorAll('.leaflet-tile')];
    const svgs = await Promise.all(tiles.map(async ({src}) => (await fetch(src)).text()));
    element.classList.toggle('blank', !svgs.some(svg => svg.includes('<path')));
  });
}

/** Activates the markup of the template `web/map.html`. */
export function createMap(element) {
  const viewport = element.querySelector('.map-viewport');
  const map = L.map(viewport, {zoomControl: false, attributionControl: false, minZoom: 3});
  const features = L.featureGroup().addTo(map);
  let isFollowingFeatures = true;

  function fitFeatures() {
    map.invalidateSize();
    if (isFollowingFeatures && features.getBounds().isValid()) {
      map.fitBounds(features.getBounds(), FIT_OPTIONS);
    }
  }

  function stopFollowing() {
    isFollowingFeatures = false;
  }

  createBasemap(element).addTo(map);
  for (const eventName of ['pointerdown', 'wheel', 'keydown']) {
    element.addEventListener(eventName, stopFollowing, {capture: true, passive: true});
  }
  element.querySelector('.map-zoom-in').onclick = () => map.zoomIn();
  element.querySelector('.map-zoom-out').onclick = () => map.zoomOut();
  element.querySelector('.map-recenter').onclick = () => {
    isFollowingFeatures = true;
    fitFeatures();
  };
  new window.ResizeObserver(fitFeatures).observe(viewport);

  return {
    /**
     * A polyline is an array of `{lat, lng}`. A marker is `{lat, lng, kind}`, with the kind `start`,
     * `finish` or `position`. The map fits them until the user moves it.
     */
    showFeatures({polylines = [], markers = []}) {
      features.clearLayers();
      for (const coordinates of polylines) {
        const options = {className: 'map-line', interactive: false, smoothFactor: 0};
        features.addLayer(L.polyline(coordinates, options));
      }
      for (const {kind, ...coordinate} of markers) {
        const options = {radius: 9, className: `map-marker ${kind}`, interactive: false};
        features.addLayer(L.circleMarker(coordinate, options));
      }
      fitFeatures();
    },
  };
}
