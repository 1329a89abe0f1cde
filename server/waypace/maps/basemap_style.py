"""The basemap's layers, in drawing order. Zoom levels are those of 512 px tiles."""

from dataclasses import dataclass
from typing import Literal

MapTheme = Literal["light", "dark"]
LayerName = Literal[
    "green", "water", "rivers", "buildings", "railways", "paths", "streets", "major_roads"
]

STROKE_REFERENCE_ZOOM = 14
STROKE_GROWTH_PER_ZOOM = 1.55
LAND_COLORS: dict[MapTheme, str] = {"light": "#EEF0F3", "dark": "#181C24"}


@dataclass(frozen=True)
class LayerStyle:
    colors: dict[MapTheme, str]
    min_zoom: int
    # The width at STROKE_REFERENCE_ZOOM, or None for a layer of polygons.
    stroke_width_px: float | None = None


LAYER_STYLES: dict[LayerName, LayerStyle] = {
    "green": LayerStyle({"light": "#D3EACF", "dark": "#1C3028"}, 8),
    "water": LayerStyle({"light": "#AFD8F5", "dark": "#15344F"}, 8),
    "rivers": LayerStyle({"light": "#AFD8F5", "dark": "#15344F"}, 11, stroke_width_px=1.8),
    "buildings": LayerStyle({"light": "#E0E3E9", "dark": "#232934"}, 13),
    "railways": LayerStyle({"light": "#D5D9E1", "dark": "#303744"}, 11, stroke_width_px=0.8),
    "paths": LayerStyle({"light": "#FBFDFB", "dark": "#333B49"}, 12, stroke_width_px=0.9),
    "streets": LayerStyle({"light": "#FFFFFF", "dark": "#394150"}, 11, stroke_width_px=2.8),
    "major_roads": LayerStyle({"light": "#FFFFFF", "dark": "#434C5E"}, 9, stroke_width_px=4.6),
}
