"""Writes a region's feature store in batches, so that memory does not grow with the extract."""

import sqlite3
from collections import defaultdict
from itertools import count

import numpy as np
import shapely
from shapely.geometry.base import BaseGeometry

from waypace.maps.feature_store import FEATURE_LAYERS, FORMAT_VERSION, FeatureLayer, GeometryArray
from waypace.maps.projection import project_coordinates
from waypace.tracks.geo import FloatArray

BATCH_SIZE = 2_000
# In projected units. The ways of one name within such a cell are one search result.
STREET_CELL_SIZE = 4_000


class FeatureWriter:
    def __init__(self, connection: sqlite3.Connection) -> None:
        self._connection = connection
        self._feature_ids = count(1)
        self._batches: dict[FeatureLayer, list[tuple[BaseGeometry, str | None]]] = defaultdict(list)
        connection.executescript(f"""
            PRAGMA journal_mode = OFF;
            PRAGMA user_version = {FORMAT_VERSION};
            CREATE TABLE region (has_elevation, min_x, min_y, max_x, max_y);
            CREATE TABLE features (id INTEGER PRIMARY KEY, name TEXT, wkb BLOB);
            CREATE VIRTUAL TABLE place_search USING fts5(
                search_text, name UNINDEXED, kind UNINDEXED, x UNINDEXED, y UNINDEXED,
                tokenize = 'unicode61 remove_diacritics 2'
            );
        """)
        for layer in FEATURE_LAYERS:
            connection.execute(
                f"CREATE VIRTUAL TABLE {layer}_index USING rtree(id, min_x, max_x, min_y, max_y)"
            )

    def add_feature(
        self, layer: FeatureLayer, geometry: BaseGeometry, name: str | None = None
    ) -> None:
        """`geometry` is not projected: x is the longitude and y the latitude."""
        self._batches[layer].append((geometry, name))
        if len(self._batches[layer]) == BATCH_SIZE:
            self._flush_batch(layer)

    def flush_batches(self) -> None:
        for layer in list(self._batches):
            self._flush_batch(layer)

    def insert_projected_features(
        self, layer: FeatureLayer, geometries: GeometryArray, names: list[str | None]
    ) -> None:
        ids = [next(self._feature_ids) for _ in names]
        self._connection.executemany(
            "INSERT INTO features VALUES (?, ?, ?)",
            zip(ids, names, shapely.to_wkb(geometries), strict=True),
        )
        self._connection.executemany(
            f"INSERT INTO {layer}_index (id, min_x, min_y, max_x, max_y) VALUES (?, ?, ?, ?, ?)",
            zip(ids, *shapely.bounds(geometries).T.tolist(), strict=True),
        )

    def calculate_way_bounds(self) -> FloatArray | None:
        """Return the bounds of all roads and paths, or None if there are none."""
        bounds = self._connection.execute("""
            SELECT min(min_x), min(min_y), max(max_x), max(max_y) FROM (
                SELECT * FROM paths_index UNION ALL SELECT * FROM streets_index
                UNION ALL SELECT * FROM major_roads_index
            )
        """).fetchone()
        return None if bounds[0] is None else np.array(bounds)

    def index_place_names(self) -> None:
        for kind in ("town", "district", "park", "street"):
            # With max(), SQLite takes the other columns from the row of the largest feature.
            self._connection.execute(f"""
                INSERT INTO place_search
                SELECT replace(name, 'ß', 'ss'), name, '{kind}', x, y FROM (
                    SELECT name, (min_x + max_x) / 2 AS x, (min_y + max_y) / 2 AS y,
                        max(max_x - min_x + max_y - min_y)
                    FROM {kind}_index JOIN features USING (id)
                    GROUP BY name, round(x / {STREET_CELL_SIZE}), round(y / {STREET_CELL_SIZE})
                )
            """)

    def write_summary(self, bounds: FloatArray, *, has_elevation: bool) -> None:
        self._connection.execute(
            "INSERT INTO region VALUES (?, ?, ?, ?, ?)", [has_elevation, *bounds.tolist()]
        )

    def _flush_batch(self, layer: FeatureLayer) -> None:
        batch = self._batches.pop(layer)
        geometries = shapely.transform(
            np.array([geometry for geometry, _ in batch], dtype=object),
            lambda locations: project_coordinates(locations[:, ::-1]),
        )
        self.insert_projected_features(layer, geometries, [name for _, name in batch])
