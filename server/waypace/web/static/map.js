import {MapCamera, projectCoordinate} from './mapCamera.js';
import {addGestureListeners} from './mapGestures.js';
import {createTileRenderer} from './mapTiles.js';

const darkSchemeQuery = window.matchMedia('(prefers-color-scheme: dark)');

function createSvgElement(tagName, attributes) {
  const element = document.createElementNS('http://www.w3.org/2000/svg', tagName);
  Object.entries(attributes).forEach(([name, value]) => element.setAttribute(name, value));
  return element;
}

function createOverlayElements({polylines, markers}, camera) {
  const getPosition = coordinate => camera.convertToScreen(projectCoordinate(coordinate));
  const polylineElements = polylines.map(coordinates => {
    const points = coordinates.map(getPosition).map(({x, y}) => `${x},${y}`);
    return createSvgElement('polyline', {points: points.join(' ')});
  });
  const markerElements = markers.map(marker => {
    const {x, y} = getPosition(marker);
    return createSvgElement('circle', {cx: x, cy: y, r: 9, class: `map-marker ${marker.kind}`});
  });
  return [...polylineElements, ...markerElements];
}

/** Activates the markup of the template `web/map.html`. */
export function createMap(element) {
  const viewport = element.querySelector('.map-viewport');
  const camera = new MapCamera();
  const renderTiles = createTileRenderer(element.querySelector('.map-tiles'), camera);
  let features = {polylines: [], markers: []};
  let isFollowingFeatures = true;

  function renderMap() {
    Object.assign(camera, {width: viewport.clientWidth, height: viewport.clientHeight});
    const coordinates = [...features.polylines.flat(), ...features.markers];
    if (isFollowingFeatures && coordinates.length > 0) {
      camera.fitPoints(coordinates.map(projectCoordinate));
    }
    renderTiles(darkSchemeQuery.matches ? 'dark' : 'light');
    element
      .querySelector('.map-overlay')
      .replaceChildren(...createOverlayElements(features, camera));
  }

  function handleGesture(gesture) {
    isFollowingFeatures = false;
    camera.applyGesture({from: {x: camera.width / 2, y: camera.height / 2}, ...gesture});
    renderMap();
  }

  addGestureListeners(viewport, handleGesture);
  element.querySelector('.map-zoom-in').onclick = () => handleGesture({zoomChange: 1});
  element.querySelector('.map-zoom-out').onclick = () => handleGesture({zoomChange: -1});
  element.querySelector('.map-recenter').onclick = () => {
    isFollowingFeatures = true;
    renderMap();
  };
  darkSchemeQuery.addEventListener('change', renderMap);
  new window.ResizeObserver(renderMap).observe(viewport);

  return {
    /**
     * A polyline is an array of `{lat, lng}`. A marker is `{lat, lng, kind}`, with the kind `start`,
     * `finish` or `position`. The camera fits them until the user moves it.
     */
    showFeatures({polylines = [], markers = []}) {
      features = {polylines, markers};
      renderMap();
    },
  };
}
