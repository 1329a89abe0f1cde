"""The web page behind a challenge's link, in the units of its creator."""

from fastapi.responses import HTMLResponse

from waypace.challenges.models import Challenge
from waypace.users.models import User
from waypace.web.pages import render_page
from waypace.web.units import DISTANCE_UNITS, ELEVATION_UNITS

SECONDS_PER_HOUR = 3600


def render_challenge_page(challenge: Challenge, creator: User) -> HTMLResponse:
    distance_unit, elevation_unit = DISTANCE_UNITS[creator.units], ELEVATION_UNITS[creator.units]
    unit_label, unit_size = {
        "distance": (distance_unit.symbol, distance_unit.meters),
        "time": ("hours", SECONDS_PER_HOUR),
        "elevationGain": (f"{elevation_unit.symbol} of climb", elevation_unit.meters),
        "activeDays": ("active days", 1),
    }[challenge.metric]
    return render_page(
        "challenges/challenge.html",
        challenge=challenge,
        creator_name=creator.display_name,
        target=f"{challenge.target / unit_size:,.1f}".removesuffix(".0"),
        unit_label=unit_label,
    )
