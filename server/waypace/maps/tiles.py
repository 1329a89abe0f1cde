"""Renders basemap tiles as SVG."""

from functools import lru_cache

import numpy as np
import shapely

from waypace.maps.basemap_style import (
    LAND_COLORS,
    LAYER_STYLES,
    STROKE_GROWTH_PER_ZOOM,
    STROKE_REFERENCE_ZOOM,
    LayerStyle,
    MapTheme,
)
from waypace.maps.geometry_table import GeometryArray, GeometryTable
from waypace.maps.projection import WORLD_SIZE, calculate_bounds
from waypace.maps.regions import Regions
from waypace.tracks.geo import FloatArray

TILE_SIZE_PX = 512
# Path data has integer coordinates in a view box of this size.
VIEW_BOX_SIZE = 4096
# More than half of the widest stroke, so that a line just outside a tile still shows in it.
CLIP_MARGIN_PX = 24
MIN_POLYGON_SIZE_PX = 2
SIMPLIFICATION_TOLERANCE_PX = 0.3


@lru_cache(maxsize=64)
def render_tile(regions: Regions, theme: MapTheme, zoom: int, x: int, y: int) -> str:
    tile_size = WORLD_SIZE / 2**zoom
    center = np.array([x + 0.5 - 2**zoom / 2, 2**zoom / 2 - y - 0.5]) * tile_size
    elements = [f'<rect width="100%" height="100%" fill="{LAND_COLORS[theme]}"/>']
    for name, style in LAYER_STYLES.items():
        if zoom < style.min_zoom:
            continue
        for region in regions:
            lines = read_tile_lines(region.basemap_layers[name], style, center, tile_size)
            if len(lines) > 0:
                path_data = format_path_data(lines, center, tile_size)
                elements.append(f'<path {format_paint(style, theme, zoom)} d="{path_data}"/>')
    return (
        f'<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 {VIEW_BOX_SIZE} {VIEW_BOX_SIZE}" '
        'preserveAspectRatio="none" stroke-linecap="round" stroke-linejoin="round">'
        f"{''.join(elements)}</svg>"
    )


def read_tile_lines(
    layer: GeometryTable, style: LayerStyle, center: FloatArray, tile_size: float
) -> GeometryArray:
    """Return the layer's lines, or the rings of its polygons, clipped and simplified."""
    is_polygon_layer = style.stroke_width_px is None
    pixel_size = tile_size / TILE_SIZE_PX
    bounds = calculate_bounds(center, tile_size / 2 + CLIP_MARGIN_PX * pixel_size)
    indexes = layer.find_intersecting(bounds)
    if is_polygon_layer:
        min_x, min_y, max_x, max_y = layer.arrays["bounds"][indexes].T
        indexes = indexes[np.hypot(max_x - min_x, max_y - min_y) > MIN_POLYGON_SIZE_PX * pixel_size]
    clipped = shapely.clip_by_rect(layer.read_geometries(indexes), *bounds)
    parts = shapely.get_parts(
        shapely.simplify(clipped, SIMPLIFICATION_TOLERANCE_PX * pixel_size, preserve_topology=False)
    )
    # SVG's nonzero fill rule needs holes to wind against their shells.
    return shapely.get_rings(shapely.orient_polygons(parts)) if is_polygon_layer else parts


def format_path_data(lines: GeometryArray, center: FloatArray, tile_size: float) -> str:
    fractions = (shapely.get_coordinates(lines) - center) / [tile_size, -tile_size] + 0.5
    positions = (fractions * VIEW_BOX_SIZE).round().astype(np.int64)
    point_counts = shapely.get_num_coordinates(lines).tolist()
    template = "".join("M" + "%d %d " * count for count in point_counts if count > 0)
    return template % tuple(positions.ravel().tolist())


def format_paint(style: LayerStyle, theme: MapTheme, zoom: int) -> str:
    if style.stroke_width_px is None:
        return f'fill="{style.colors[theme]}"'
    width_px = style.stroke_width_px * STROKE_GROWTH_PER_ZOOM ** (zoom - STROKE_REFERENCE_ZOOM)
    width = width_px * VIEW_BOX_SIZE / TILE_SIZE_PX
    return f'fill="none" stroke="{style.colors[theme]}" stroke-width="{width:.1f}"'
