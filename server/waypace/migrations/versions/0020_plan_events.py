"""Plan events, goal times and session focuses."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0020"
down_revision = "0019"


def upgrade() -> None:
    op.add_column("plans", sa.Column("goal_time_s", sa.Integer()))
    op.add_column("plans", sa.Column("result_score", sa.Double()))
    op.add_column(
        "plans", sa.Column("events", postgresql.JSONB(), server_default="{}", nullable=False)
    )
    op.add_column("plans", sa.Column("return_declined_on", sa.Date()))
    op.add_column("plan_sessions", sa.Column("focus", sa.Text()))
    op.add_column("plan_sessions", sa.Column("name", sa.Text()))
    op.add_column("plan_adjustments", sa.Column("baseline_duration_s", sa.Integer()))
