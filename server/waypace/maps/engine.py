"""The Valhalla calls that the server makes. Coordinates are (lat, lng) rows."""

import json
from dataclasses import dataclass
from pathlib import Path
from typing import Any

import numpy as np
from pypolyline import cutil

from waypace.maps.resource_pool import ResourcePool
from waypace.maps.valhalla_config import prepare_config_file
from waypace.tracks.geo import FloatArray

SNAP_RADIUS_M = 250
SHAPE_PRECISION = 6


@dataclass(frozen=True)
class Costing:
    """Costs per metre, relative to a path."""

    street_factor: float = 1.1
    busy_road_factor: float = 1.35
    enclosed_factor: float = 3
    avoids_hills: bool = False


@dataclass(frozen=True)
class RoutedPath:
    coordinates: FloatArray
    cost: float


@dataclass(frozen=True)
class MatchedEdge:
    way_id: int
    is_forward: bool
    end_coordinate: FloatArray
    # Of the other ways that leave the edge's end.
    branch_bearings_deg: list[float]


def encode_shape(coordinates: FloatArray) -> str:
    # Interpolation can leave a coordinate a rounding error out of range, which the encoder refuses.
    clipped = np.clip(coordinates, (-90, -180), (90, 180))
    return cutil.encode_coordinates(clipped[:, ::-1].tolist(), SHAPE_PRECISION).decode()


def decode_shape(shape: str) -> FloatArray:
    return np.array(cutil.decode_polyline(shape.encode(), SHAPE_PRECISION))[:, ::-1]


def build_costing(costing: Costing) -> dict[str, Any]:
    """The import's `pedestrian_profile` writes each class of way as the kind that is named here."""
    options = {
        "service_factor": costing.street_factor,
        "alley_factor": costing.busy_road_factor,
        "driveway_factor": costing.enclosed_factor,
        "use_hills": 0.2 if costing.avoids_hills else 1,
        "step_penalty": 10,
        "alley_penalty": 0,
        "maneuver_penalty": 0,
        "destination_only_penalty": 0,
    }
    return {"costing": "pedestrian", "costing_options": {"pedestrian": options}}


def build_location(coordinate: FloatArray, radius_m: float = SNAP_RADIUS_M) -> dict[str, float]:
    lat, lng = coordinate.tolist()
    return {"lat": lat, "lon": lng, "search_cutoff": round(radius_m)}


class RoutingEngine:
    def __init__(self, region_directory: Path) -> None:
        # Imported on demand, so that a process that never routes stays small.
        from valhalla import Actor

        config_path = prepare_config_file(region_directory)
        # An Actor keeps the state of its search, so threads cannot share one.
        self._actors = ResourcePool(lambda: Actor(config_path))

    def send_request(self, action: str, request: dict[str, Any]) -> Any:
        """Return None if Valhalla finds no way, path or match for `request`."""
        from valhalla import ValhallaError

        with self._actors.acquire_resource() as actor:
            try:
                return json.loads(getattr(actor, action)(json.dumps(request)))
            except ValhallaError:
                return None

    def snap_coordinate(
        self, coordinate: FloatArray, *, radius_m: float = SNAP_RADIUS_M
    ) -> FloatArray | None:
        request = {"locations": [build_location(coordinate, radius_m)], **build_costing(Costing())}
        response = self.send_request("locate", request)
        edges = response and response[0]["edges"]
        return np.array([edges[0]["correlated_lat"], edges[0]["correlated_lon"]]) if edges else None

    def find_path(
        self,
        coordinates: FloatArray,
        costing: Costing,
        *,
        via_radius_m: float = SNAP_RADIUS_M,
    ) -> RoutedPath | None:
        start, *vias, end = coordinates
        locations = [
            build_location(start),
            *(build_location(via, via_radius_m) for via in vias),
            build_location(end),
        ]
        request = {"locations": locations, "directions_type": "none", **build_costing(costing)}
        response = self.send_request("route", request)
        if not response:
            return None
        shapes = [decode_shape(leg["shape"]) for leg in response["trip"]["legs"]]
        return RoutedPath(np.vstack(shapes), response["trip"]["summary"]["cost"])

    def match_edges(self, coordinates: FloatArray) -> list[MatchedEdge]:
        """Return the ways that `coordinates` follow, or none if they follow no way."""
        attributes = [
            "shape",
            "edge.end_shape_index",
            "edge.way_id",
            "edge.forward",
            "node.intersecting_edge.begin_heading",
        ]
        request = {
            "encoded_polyline": encode_shape(coordinates),
            "shape_match": "map_snap",
            "trace_options": {"search_radius": 25},
            "filters": {"action": "include", "attributes": attributes},
            **build_costing(Costing()),
        }
        response = self.send_request("trace_attributes", request)
        if not response:
            return []
        shape = decode_shape(response["shape"])
        return [
            MatchedEdge(
                way_id=edge["way_id"],
                is_forward=edge["forward"],
                end_coordinate=shape[edge["end_shape_index"]],
                branch_bearings_deg=[
                    branch["begin_heading"]
                    for branch in edge.get("end_node", {}).get("intersecting_edges", [])
                ],
            )
            for edge in response["edges"]
        ]

    def sample_heights_m(self, coordinates: FloatArray) -> FloatArray:
        """The result is NaN where the region has no elevation data."""
        request = {"encoded_polyline": encode_shape(coordinates), "height_precision": 2}
        return np.array(self.send_request("height", request)["height"], dtype=np.float64)
