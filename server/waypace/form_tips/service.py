import asyncio
from typing import Any

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from waypace.activities.catalog import RUN_ACTIVITY_TYPE_IDS
from waypace.form_tips.cadence_trend import measure_cadence_trend
from waypace.form_tips.comparison import FormValues, compare_form, select_tips
from waypace.form_tips.models import WorkoutDynamics
from waypace.form_tips.schemas import CadenceTrend, FormMetricName, RunningFormResponse
from waypace.tracks.storage import load_track
from waypace.workouts.models import Workout
from waypace.workouts.origin import is_from_device
from waypace.workouts.schemas import WorkoutFields
from waypace.workouts.trim import apply_trim

MAX_SPEED_DIFFERENCE = 0.05
MAX_COMPARED_RUN_COUNT = 20
COLUMNS_BY_METRIC: dict[FormMetricName, InstrumentedAttribute[Any]] = {
    "cadence": Workout.avg_cadence,
    "stepLength": Workout.avg_stride_m,
    "groundContact": WorkoutDynamics.ground_contact_ms,
    "verticalOscillation": WorkoutDynamics.vertical_oscillation_mm,
}


async def analyze_running_form(db_session: AsyncSession, workout: Workout) -> RunningFormResponse:
    if workout.activity_type_id not in RUN_ACTIVITY_TYPE_IDS or not is_from_device(workout):
        return RunningFormResponse(metrics=[], tips=[])
    [values] = await _list_form_values(db_session, Workout.id == workout.id)
    earlier_runs = []
    if values and workout.distance_m and workout.moving_s:
        speed_mps = workout.distance_m / workout.moving_s
        earlier_runs = await _list_form_values(
            db_session,
            Workout.user_id == workout.user_id,
            Workout.start_at < workout.start_at,
            Workout.activity_type_id.in_(RUN_ACTIVITY_TYPE_IDS),
            Workout.avg_cadence > 0,
            Workout.distance_m.between(
                Workout.moving_s * (speed_mps * (1 - MAX_SPEED_DIFFERENCE)),
                Workout.moving_s * (speed_mps * (1 + MAX_SPEED_DIFFERENCE)),
            ),
        )
    metrics = compare_form(values, earlier_runs)
    cadence_trend = await _load_cadence_trend(db_session, workout) if "cadence" in values else None
    return RunningFormResponse(
        metrics=metrics, tips=select_tips(metrics), cadence_trend=cadence_trend
    )


async def _load_cadence_trend(db_session: AsyncSession, workout: Workout) -> CadenceTrend | None:
    stored_track = await load_track(db_session, workout.id)
    fields = WorkoutFields.model_validate(workout)

    def measure_trimmed_track() -> CadenceTrend | None:
        track = apply_trim(stored_track, fields) if stored_track else None
        return measure_cadence_trend(track) if track else None

    return await asyncio.to_thread(measure_trimmed_track)


async def _list_form_values(
    db_session: AsyncSession, *conditions: ColumnElement[bool]
) -> list[FormValues]:
    query = (
        select(*COLUMNS_BY_METRIC.values())
        .outerjoin_from(Workout, WorkoutDynamics)
        .where(*conditions)
        .order_by(Workout.start_at.desc())
        .limit(MAX_COMPARED_RUN_COUNT)
    )
    return [
        {metric: value for metric, value in zip(COLUMNS_BY_METRIC, row, strict=True) if value}
        for row in await db_session.execute(query)
    ]
