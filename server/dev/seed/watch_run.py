"""Makes the premium login's latest run one from a sports watch, with a cadence that fades."""

import numpy as np
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.accounts import SeedAccounts
from waypace.activities.catalog import RUN_ACTIVITY_TYPE_IDS
from waypace.form_tips.schemas import RunningDynamics
from waypace.form_tips.storage import add_missing_dynamics
from waypace.kit.settings import Settings
from waypace.tracks.storage import load_track, replace_track
from waypace.workouts.models import Workout

FIRST_CADENCE, LAST_CADENCE = 174, 162


async def seed_watch_run(
    db_session: AsyncSession, accounts: SeedAccounts, settings: Settings
) -> None:
    query = select(Workout).filter_by(user_id=accounts.premium_user.id, has_track=True)
    query = query.where(Workout.activity_type_id.in_(RUN_ACTIVITY_TYPE_IDS))
    run = (await db_session.scalars(query.order_by(Workout.start_at.desc()).limit(1))).one()
    track = await load_track(db_session, run.id)
    assert track is not None and run.distance_m is not None
    track.cadence = np.linspace(FIRST_CADENCE, LAST_CADENCE, len(track.t)).astype(int).tolist()
    await replace_track(db_session, run.id, track)
    run.device_name = "Garmin Forerunner 265"
    run.avg_cadence = (FIRST_CADENCE + LAST_CADENCE) // 2
    run.avg_stride_m = round(run.distance_m / (run.avg_cadence * run.moving_s / 60), 2)
    dynamics = RunningDynamics(ground_contact_ms=258, vertical_oscillation_mm=86)
    await add_missing_dynamics(db_session, run.id, dynamics)
