"""A region's basemap, bridges, tunnels and places: projected WKB in SQLite, one R*Tree a layer."""

import sqlite3
from collections.abc import Mapping
from pathlib import Path
from typing import Any, Literal, get_args

import numpy as np
import shapely
from numpy.typing import NDArray

from waypace.maps.basemap_style import LayerName
from waypace.maps.resource_pool import ResourcePool
from waypace.maps.schemas import PlaceKind
from waypace.tracks.geo import FloatArray

GeometryArray = NDArray[np.object_]
StructureLayer = Literal["bridges", "tunnels"]
FeatureLayer = LayerName | StructureLayer | PlaceKind | Literal["coastlines"]

FORMAT_VERSION = 2
FEATURE_FILE_NAME = "features.sqlite"
FEATURE_LAYERS: tuple[FeatureLayer, ...] = tuple(
    layer for literal in get_args(FeatureLayer) for layer in get_args(literal)
)


def query_features(
    connection: sqlite3.Connection, layer: FeatureLayer, bounds: FloatArray, min_size: float = 0
) -> tuple[list[str], GeometryArray]:
    """Return the names and geometries whose bounds intersect `bounds` and exceed `min_size`."""
    rows = connection.execute(
        f"SELECT name, wkb FROM {layer}_index CROSS JOIN features USING (id) "
        "WHERE max_x >= ? AND max_y >= ? AND min_x <= ? AND min_y <= ? "
        "AND max(max_x - min_x, max_y - min_y) >= ?",
        [*bounds.tolist(), min_size],
    ).fetchall()
    geometries = shapely.from_wkb(np.array([wkb for _, wkb in rows], dtype=object))
    return [name for name, _ in rows], geometries


class FeatureStore:
    def __init__(self, region_directory: Path) -> None:
        uri = f"{(region_directory / FEATURE_FILE_NAME).resolve().as_uri()}?mode=ro&immutable=1"
        self._connections = ResourcePool(
            lambda: sqlite3.connect(uri, uri=True, check_same_thread=False)
        )

    def fetch_rows(
        self, statement: str, parameters: Mapping[str, object] | None = None
    ) -> list[Any]:
        with self._connections.acquire_resource() as connection:
            return connection.execute(statement, parameters or {}).fetchall()

    def find_features(
        self, layer: FeatureLayer, bounds: FloatArray, *, min_size: float = 0
    ) -> tuple[list[str], GeometryArray]:
        with self._connections.acquire_resource() as connection:
            return query_features(connection, layer, bounds, min_size)
