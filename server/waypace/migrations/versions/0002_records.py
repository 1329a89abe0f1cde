"""Best efforts."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "best_efforts",
        sa.Column(
            "workout_id",
            sa.Uuid(),
            sa.ForeignKey("workouts.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("race_distance", sa.Text(), primary_key=True),
        sa.Column("duration_s", sa.Double(), nullable=False),
        sa.Column(
            "user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index(None, "best_efforts", ["user_id", "race_distance", "duration_s", "start_at"])
    op.create_index(None, "best_efforts", ["user_id", "start_at"])
    op.create_index(None, "workouts", ["user_id", "distance_m"])
