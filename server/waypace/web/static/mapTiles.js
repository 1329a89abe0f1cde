/** Outside the imported regions a tile has no path. The response comes from the browser's cache. */
async function isTileBlank(url) {
  return !(await (await fetch(url)).text()).includes('<path');
}

/** Returns a function that shows the basemap tiles that `camera` sees in `container`. */
export function createTileRenderer(container, camera) {
  const tilesByUrl = new Map();
  let visibleUrls = new Set();

  function listVisibleTiles() {
    // Tiles are 512 px wide, so their zoom is one less than the camera's.
    const zoom = Math.round(camera.zoom) - 1;
    const getIndex = value => Math.min(Math.floor(value * 2 ** zoom), 2 ** zoom - 1);
    const topLeft = camera.convertToWorld({x: 0, y: 0});
    const bottomRight = camera.convertToWorld({x: camera.width, y: camera.height});
    const tiles = [];
    for (let x = getIndex(topLeft.x); x <= getIndex(bottomRight.x); x++) {
      for (let y = getIndex(topLeft.y); y <= getIndex(bottomRight.y); y++) {
        tiles.push({zoom, x, y});
      }
    }
    return tiles;
  }

  /** Outdated tiles stay until their replacements have loaded, so that zooming does not flash. */
  function removeOutdatedTiles() {
    if ([...visibleUrls].every(url => tilesByUrl.get(url).image.complete)) {
      for (const [url, {image}] of tilesByUrl) {
        if (!visibleUrls.has(url)) {
          image.remove();
          tilesByUrl.delete(url);
        }
      }
    }
  }

  function updateBlankClass() {
    const isBlank = [...visibleUrls].every(url => tilesByUrl.get(url).isBlank);
    container.classList.toggle('blank', isBlank);
  }

  function addTile(url, tile) {
    const image = container.appendChild(document.createElement('img'));
    const entry = {...tile, image, isBlank: false};
    async function handleLoad() {
      removeOutdatedTiles();
      entry.isBlank = await isTileBlank(url);
      updateBlankClass();
    }
    Object.assign(image, {src: url, alt: '', onload: handleLoad});
    tilesByUrl.set(url, entry);
  }

  /** Returns a tile's top left corner in whole pixels, which leave no gap between tiles. */
  function getTileCorner(zoom, x, y) {
    const corner = camera.convertToScreen({x: x / 2 ** zoom, y: y / 2 ** zoom});
    return {x: Math.round(corner.x), y: Math.round(corner.y)};
  }

  function positionTile({image, zoom, x, y}) {
    const topLeft = getTileCorner(zoom, x, y);
    const bottomRight = getTileCorner(zoom, x + 1, y + 1);
    image.style.translate = `${topLeft.x}px ${topLeft.y}px`;
    image.width = bottomRight.x - topLeft.x;
    image.height = bottomRight.y - topLeft.y;
  }

  return function renderTiles(theme) {
    visibleUrls = new Set();
    for (const tile of listVisibleTiles()) {
      const url = `/maps/tiles/${theme}/${tile.zoom}/${tile.x}/${tile.y}`;
      visibleUrls.add(url);
      if (!tilesByUrl.has(url)) {
        addTile(url, tile);
      }
    }
    removeOutdatedTiles();
    updateBlankClass();
    tilesByUrl.forEach(positionTile);
  };
}
