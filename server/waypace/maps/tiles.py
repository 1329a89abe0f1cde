"""Renders basemap tiles as SVG."""

from functools import lru_cache

import numpy as np
import shapely

from waypace.maps.basemap_style import (
    LAND_COLORS,
    LAYER_STYLES,
    STROKE_GROWTH_PER_ZOOM,
    STROKE_REFERENCE_ZOOM,
    LayerName,
    LayerStyle,
    MapTheme,
)
from waypace.maps.feature_store import GeometryArray
from waypace.maps.projection import WORLD_SIZE, calculate_bounds, intersects_bounds
from waypace.maps.regions import Region, Regions
from waypace.tracks.geo import FloatArray

TILE_SIZE_PX = 512
# Path data has integer coordinates in a view box of this size.
VIEW_BOX_SIZE = 4096
# More than half of the widest stroke, so that a line just outside a tile still shows in it.
CLIP_MARGIN_PX = 24
MIN_POLYGON_SIZE_PX = 2
SIMPLIFICATION_TOLERANCE_PX = 0.3
# In projected units. A region fades into plain land over this distance inside its bounds.
EDGE_FADE_WIDTH = 240


@lru_cache(maxsize=64)
def render_tile(regions: Regions, theme: MapTheme, zoom: int, x: int, y: int) -> str:
    tile_size = WORLD_SIZE / 2**zoom
    center = np.array([x + 0.5 - 2**zoom / 2, 2**zoom / 2 - y - 0.5]) * tile_size
    elements = [f'<rect width="100%" height="100%" fill="{LAND_COLORS[theme]}"/>']
    for region_index, region in enumerate(reversed(regions)):
        if not intersects_bounds(region.bounds, calculate_bounds(center, tile_size / 2)):
            continue
        paths = [
            f"<path {format_paint(style, theme, zoom)} "
            f'd="{format_path_data(lines, center, tile_size)}"/>'
            for name, style in LAYER_STYLES.items()
            if zoom >= style.min_zoom
            and len(lines := read_tile_lines(region, name, center, tile_size)) > 0
        ]
        corners = convert_to_view_box(region.bounds.reshape(2, 2), center, tile_size)
        fade_width = EDGE_FADE_WIDTH / tile_size * VIEW_BOX_SIZE
        elements.append(fade_edges("".join(paths), corners, fade_width, f"region{region_index}"))
    return (
        f'<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 {VIEW_BOX_SIZE} {VIEW_BOX_SIZE}" '
        'preserveAspectRatio="none" stroke-linecap="round" stroke-linejoin="round">'
        f"{''.join(elements)}</svg>"
    )


def fade_edges(content: str, corners: FloatArray, fade_width: float, id_prefix: str) -> str:
    """Mask `content` with a gradient along each axis on which the tile reaches a region's edge."""
    for axis, (start, end) in zip("xy", np.sort(corners.T).tolist(), strict=True):
        if start + fade_width <= 0 and end - fade_width >= VIEW_BOX_SIZE:
            continue
        offset = fade_width / max(end - start, 4 * fade_width)
        stops = "".join(
            f'<stop offset="{stop_offset:.5f}" stop-color="{color}"/>'
            for stop_offset, color in [
                (0, "#000"),
                (offset, "#fff"),
                (1 - offset, "#fff"),
                (1, "#000"),
            ]
        )
        mask_id = f"{id_prefix}{axis}"
        positions = {"x2": 0, "y2": 0, f"{axis}1": round(start), f"{axis}2": round(end)}
        attributes = " ".join(f'{name}="{value}"' for name, value in positions.items())
        content = (
            f'<mask id="{mask_id}" maskUnits="userSpaceOnUse">'
            f'<linearGradient id="{mask_id}fade" gradientUnits="userSpaceOnUse" {attributes}>'
            f'{stops}</linearGradient><rect width="100%" height="100%" fill="url(#{mask_id}fade)"/>'
            f'</mask><g mask="url(#{mask_id})">{content}</g>'
        )
    return content


def read_tile_lines(
    region: Region, layer: LayerName, center: FloatArray, tile_size: float
) -> GeometryArray:
    """Return the layer's lines, or the rings of its polygons, clipped and simplified."""
    is_polygon_layer = LAYER_STYLES[layer].stroke_width_px is None
    pixel_size = tile_size / TILE_SIZE_PX
    bounds = calculate_bounds(center, tile_size / 2 + CLIP_MARGIN_PX * pixel_size)
    min_size = MIN_POLYGON_SIZE_PX * pixel_size if is_polygon_layer else 0
    _, geometries = region.features.find_features(layer, bounds, min_size=min_size)
    clipped = shapely.clip_by_rect(geometries, *bounds)
    parts = shapely.get_parts(
        shapely.simplify(clipped, SIMPLIFICATION_TOLERANCE_PX * pixel_size, preserve_topology=False)
    )
    # SVG's nonzero fill rule needs holes to wind against their shells.
    return shapely.get_rings(shapely.orient_polygons(parts)) if is_polygon_layer else parts


def convert_to_view_box(points: FloatArray, center: FloatArray, tile_size: float) -> FloatArray:
    positions: FloatArray = ((points - center) / [tile_size, -tile_size] + 0.5) * VIEW_BOX_SIZE
    return positions


def format_path_data(lines: GeometryArray, center: FloatArray, tile_size: float) -> str:
    points = shapely.get_coordinates(lines)
    positions = convert_to_view_box(points, center, tile_size).round().astype(np.int64)
    point_counts = shapely.get_num_coordinates(lines).tolist()
    template = "".join("M" + "%d %d " * count for count in point_counts if count > 0)
    return template % tuple(positions.ravel().tolist())


def format_paint(style: LayerStyle, theme: MapTheme, zoom: int) -> str:
    if style.stroke_width_px is None:
        return f'fill="{style.colors[theme]}"'
    width_px = style.stroke_width_px * STROKE_GROWTH_PER_ZOOM ** (zoom - STROKE_REFERENCE_ZOOM)
    width = width_px * VIEW_BOX_SIZE / TILE_SIZE_PX
    return f'fill="none" stroke="{style.colors[theme]}" stroke-width="{width:.1f}"'
