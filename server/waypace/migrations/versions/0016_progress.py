"""Race results, fitness measurements and the private map."""

from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY, JSONB

revision = "0016"
down_revision = "0015"


def _build_reference(name: str, table_name: str, *, is_key: bool = False) -> sa.Column[Any]:
    foreign_key = sa.ForeignKey(f"{table_name}.id", ondelete="CASCADE")
    return sa.Column(name, sa.Uuid, foreign_key, nullable=False, primary_key=is_key)


def upgrade() -> None:
    op.add_column("workouts", sa.Column("race", JSONB))

    op.add_column("best_efforts", sa.Column("local_year", sa.Integer))
    op.execute(
        "UPDATE best_efforts SET local_year = extract(year FROM "
        "workouts.start_at AT TIME ZONE 'UTC' + utc_offset_min * interval '1 minute') "
        "FROM workouts WHERE workouts.id = workout_id"
    )
    op.alter_column("best_efforts", "local_year", nullable=False)
    op.drop_index("ix_best_efforts_user_id_start_at")
    op.create_index(
        "ix_best_efforts_by_year",
        "best_efforts",
        ["user_id", "race_distance", "local_year", "duration_s"],
    )

    # `sync/backfill.py` fills these tables.
    op.create_table(
        "run_measurements",
        _build_reference("workout_id", "workouts", is_key=True),
        _build_reference("user_id", "users"),
        sa.Column("score", sa.Double),
        sa.Column("is_hard", sa.Boolean, nullable=False),
        sa.Column("steady_speed_mps", sa.Double),
        sa.Column("steady_hr", sa.Double),
    )
    op.create_index(None, "run_measurements", ["user_id"])
    op.create_table(
        "run_footprints",
        _build_reference("workout_id", "workouts", is_key=True),
        _build_reference("user_id", "users"),
        sa.Column("cell_ids", ARRAY(sa.BigInteger), nullable=False),
    )
    op.create_index(None, "run_footprints", ["user_id"])
    op.create_table(
        "run_map_cells",
        _build_reference("user_id", "users", is_key=True),
        sa.Column("cell_id", sa.BigInteger, primary_key=True),
        _build_reference("workout_id", "workouts"),
    )
    op.create_index(None, "run_map_cells", ["workout_id"])
