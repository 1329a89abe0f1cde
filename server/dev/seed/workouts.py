"""Stores the test logins' workouts."""

import math
from datetime import UTC, datetime, timedelta
from functools import cache
from typing import Any
from uuid import uuid4

import numpy as np
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.accounts import SeedAccounts
from dev.seed.laps import build_laps
from dev.seed.streets import build_street_path
from dev.seed.tracks import build_path_track
from dev.seed.training_schedule import list_beginner_workouts, list_training_workouts
from dev.workout_fields import complete_workout_fields
from waypace.kit.settings import Settings
from waypace.sync.workout_writes import create_workout
from waypace.tracks.geo import FloatArray
from waypace.tracks.schemas import Track
from waypace.users.models import User
from waypace.workouts.calories import calculate_calories
from waypace.workouts.metrics import calculate_workout_metrics
from waypace.workouts.models import Workout


async def create_seed_workout(
    db_session: AsyncSession,
    user: User,
    *,
    start_at: datetime,
    track: Track | None,
    activity_type_id: int = 1,
    **values: Any,
) -> Workout:
    """`values` are workout fields: `title` at least, and `duration_s` when `track` is None."""
    summary: dict[str, Any] = {"activity_type_id": activity_type_id, "start_at": start_at}
    if track is None:
        metrics = {"moving_s": values["duration_s"], "distance_m": values.get("distance_m")}
        metrics["calories"] = calculate_calories(user, avg_hr=None, **summary, **metrics)
    else:
        duration_s = math.ceil((track.t[-1] - track.t[0]) / 1000)
        metrics = dict(calculate_workout_metrics(track, user, duration_s=duration_s, **summary))
    fields = complete_workout_fields(
        source="manual" if track is None else "gps",
        utc_offset_min=(start_at.utcoffset() or timedelta()) // timedelta(minutes=1),
        **(summary | metrics | values),
    )
    return await create_workout(
        db_session, user, workout_id=uuid4(), fields=fields, track=track, updated_at=start_at
    )


async def seed_workouts(
    db_session: AsyncSession, accounts: SeedAccounts, settings: Settings
) -> None:
    now = datetime.now(UTC).astimezone().replace(microsecond=0)
    today = now.date()
    # Early enough for a workout of today to have ended.
    latest_start_at = now - timedelta(hours=1)

    @cache
    def get_course(distance_m: float) -> FloatArray:
        """Runs of one length share their streets, as a runner's regular routes do."""
        return np.array(build_street_path(settings, distance_m=distance_m, seed=round(distance_m)))

    for user, scheduled_workouts in (
        (accounts.premium_user, list_training_workouts(today)),
        (accounts.free_user, list_beginner_workouts(today)),
    ):
        for index, (local_date, template) in enumerate(scheduled_workouts):
            start_at = datetime.combine(local_date, template.start_time).astimezone()
            start_at = min(start_at + timedelta(minutes=index * 7 % 30), latest_start_at)
            track = laps = None
            if template.profile is not None:
                course = get_course(template.profile.distance_m)
                track = build_path_track(course, template.profile, start_at=start_at, seed=index)
                if template.profile.step_kinds:
                    laps = build_laps(track, template.profile.step_kinds)
            await create_seed_workout(
                db_session,
                user,
                start_at=start_at,
                track=track,
                laps=laps,
                title=template.title,
                effort=template.effort,
                **template.fields,
            )
