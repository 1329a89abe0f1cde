"""The private map. It draws only runs that add a place, so it grows with ground, not with runs."""

from uuid import UUID

import numpy as np
from sqlalchemy import ColumnElement, delete, func, select, true
from sqlalchemy.dialects.postgresql import distinct_on, insert
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.activities.catalog import RUN_ACTIVITY_TYPE_IDS
from waypace.progress.models import RunFootprint, RunMapCell
from waypace.tracks.geo import METERS_PER_LATITUDE_DEGREE, calculate_cumulative_distances_m
from waypace.tracks.summary_polyline import decode_valid_segments
from waypace.workouts.events import WorkoutSaved
from waypace.workouts.models import Workout

CELL_SIZE_M = 80
# More than the cells around the equator.
CELLS_PER_ROW = 2**20
MAX_SAMPLE_COUNT = 5_000
CELLS = func.unnest(RunFootprint.cell_ids).table_valued("cell_id").render_derived()


def list_cell_ids(summary_polyline: str) -> list[int]:
    segments = [segment for segment in decode_valid_segments(summary_polyline) if len(segment)]
    cumulative_distances_m = [calculate_cumulative_distances_m(segment) for segment in segments]
    total_m = sum(distances_m[-1] for distances_m in cumulative_distances_m)
    spacing_m = max(CELL_SIZE_M / 2, total_m / MAX_SAMPLE_COUNT)
    cell_ids: set[int] = set()
    for segment, distances_m in zip(segments, cumulative_distances_m, strict=True):
        samples_m = np.arange(0, distances_m[-1] + spacing_m, spacing_m)
        lat, lng = (np.interp(samples_m, distances_m, column) for column in segment.T)
        cells_per_degree = METERS_PER_LATITUDE_DEGREE / CELL_SIZE_M
        rows = np.floor(lat * cells_per_degree)
        columns = np.floor(lng * cells_per_degree * np.cos(np.radians(rows / cells_per_degree)))
        cell_ids.update((rows * CELLS_PER_ROW + columns).astype(np.int64).tolist())
    return sorted(cell_ids)


async def list_map_workout_ids(db_session: AsyncSession, user_id: UUID) -> list[UUID]:
    query = select(RunMapCell.workout_id).filter_by(user_id=user_id).distinct()
    return list(await db_session.scalars(query))


async def update_run_map(db_session: AsyncSession, event: WorkoutSaved) -> None:
    if not event.has_changed("summary_polyline", "activity_type_id"):
        return
    workout = event.workout
    if not event.is_new:
        await remove_from_run_map(db_session, workout)
    if workout.summary_polyline and workout.activity_type_id in RUN_ACTIVITY_TYPE_IDS:
        await db_session.execute(
            insert(RunFootprint).values(
                workout_id=workout.id,
                user_id=workout.user_id,
                cell_ids=list_cell_ids(workout.summary_polyline),
            )
        )
        await _assign_free_cells(db_session, RunFootprint.workout_id == workout.id)


async def remove_from_run_map(db_session: AsyncSession, workout: Workout) -> None:
    """The user's other runs take over the cells that `workout` was drawn for."""
    await db_session.execute(delete(RunFootprint).filter_by(workout_id=workout.id))
    released_cells = await db_session.scalars(
        delete(RunMapCell).filter_by(workout_id=workout.id).returning(RunMapCell.cell_id)
    )
    if cell_ids := released_cells.all():
        await _assign_free_cells(
            db_session, (RunFootprint.user_id == workout.user_id) & CELLS.c.cell_id.in_(cell_ids)
        )


async def _assign_free_cells(db_session: AsyncSession, condition: ColumnElement[bool]) -> None:
    """Taking the lowest workout id for every cell keeps the number of drawn runs low."""
    candidates = (
        select(RunFootprint.user_id, CELLS.c.cell_id, RunFootprint.workout_id)
        .join_from(RunFootprint, CELLS, true())
        .where(condition)
        .order_by(CELLS.c.cell_id, RunFootprint.workout_id)
        .ext(distinct_on(CELLS.c.cell_id))
    )
    await db_session.execute(
        insert(RunMapCell)
        .from_select(["user_id", "cell_id", "workout_id"], candidates)
        .on_conflict_do_nothing()
    )
