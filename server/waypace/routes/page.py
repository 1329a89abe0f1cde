"""The web page behind a route's share link, in the units of the route's owner."""

from typing import NamedTuple

from fastapi.responses import HTMLResponse

from waypace.routes.models import Route
from waypace.tracks.polyline_codec import decode_polyline
from waypace.users.models import User
from waypace.web.pages import render_page
from waypace.web.units import DISTANCE_UNITS, ELEVATION_UNITS

# Keeps a small variation from filling the chart's whole height.
MIN_CHART_SPAN_M = 30


class ElevationChart(NamedTuple):
    bottom_m: float
    top_m: float
    # SVG points in a box of 100 by 100.
    points: str


def render_route_page(route: Route, owner: User) -> HTMLResponse:
    profile_m = route.elevation_profile_m
    return render_page(
        "routes/route.html",
        route=route,
        owner_name=owner.display_name,
        coordinates=[
            {"lat": lat, "lng": lng} for lat, lng in decode_polyline(route.polyline).tolist()
        ],
        chart=_build_elevation_chart(profile_m) if profile_m else None,
        distance_unit=DISTANCE_UNITS[owner.units],
        elevation_unit=ELEVATION_UNITS[owner.units],
    )


def render_invalid_link_page() -> HTMLResponse:
    return render_page(
        "web/message.html",
        status_code=404,
        title="This route is no longer shared",
        message="Ask the person who sent it for a new link.",
    )


def _build_elevation_chart(profile_m: list[float]) -> ElevationChart:
    bottom_m = min(profile_m)
    top_m = max(*profile_m, bottom_m + MIN_CHART_SPAN_M)
    x_scale, y_scale = 100 / (len(profile_m) - 1), 100 / (top_m - bottom_m)
    points = " ".join(
        f"{index * x_scale:.1f},{(top_m - elevation_m) * y_scale:.1f}"
        for index, elevation_m in enumerate(profile_m)
    )
    return ElevationChart(bottom_m, top_m, points)
