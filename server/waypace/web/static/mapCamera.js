/** World coordinates are Web Mercator, from 0 to 1. The world is 256 px wide at zoom 0. */

const MIN_ZOOM = 3;
const MAX_ZOOM = 19;
const MAX_FIT_ZOOM = 16;
/** The horizontal padding clears the zoom buttons. */
const FIT_PADDING_PX = {x: 66, y: 36};

function clampValue(value, min, max) {
  return Math.min(Math.max(value, min), max);
}

/** Returns the centre and the zoom at which the world coordinates `values` span `sizePx`. */
function fitAxis(values, sizePx) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return {center: (min + max) / 2, zoom: Math.log2(Math.max(sizePx, 1) / 256 / (max - min))};
}

export function projectCoordinate({lat, lng}) {
  const y = 0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI);
  return {x: lng / 360 + 0.5, y: clampValue(y, 0, 1)};
}

export class MapCamera {
  center = {x: 0.5, y: 0.4};
  zoom = MIN_ZOOM;
  width = 0;
  height = 0;

  get worldSizePx() {
    return 256 * 2 ** this.zoom;
  }

  convertToScreen({x, y}) {
    return {
      x: (x - this.center.x) * this.worldSizePx + this.width / 2,
      y: (y - this.center.y) * this.worldSizePx + this.height / 2,
    };
  }

  convertToWorld({x, y}) {
    return {
      x: clampValue(this.center.x + (x - this.width / 2) / this.worldSizePx, 0, 1),
      y: clampValue(this.center.y + (y - this.height / 2) / this.worldSizePx, 0, 1),
    };
  }

  /** Zooms by `zoomChange` and moves the point at screen position `from` to `to`. */
  applyGesture({from, to = from, zoomChange = 0}) {
    const anchor = this.convertToWorld(from);
    this.zoom = clampValue(this.zoom + zoomChange, MIN_ZOOM, MAX_ZOOM);
    this.center = anchor;
    this.center = this.convertToWorld({x: this.width - to.x, y: this.height - to.y});
  }

  fitPoints(points) {
    const xValues = points.map(point => point.x);
    const yValues = points.map(point => point.y);
    const horizontal = fitAxis(xValues, this.width - 2 * FIT_PADDING_PX.x);
    const vertical = fitAxis(yValues, this.height - 2 * FIT_PADDING_PX.y);
    this.center = {x: horizontal.center, y: vertical.center};
    this.zoom = clampValue(Math.min(horizontal.zoom, vertical.zoom), MIN_ZOOM, MAX_FIT_ZOOM);
  }
}
