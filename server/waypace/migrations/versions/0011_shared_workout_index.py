"""An index of everyone's shared workouts by start time, for the feed."""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.create_index(
        "ix_workouts_shared",
        "workouts",
        ["start_at", "id"],
        postgresql_include=["user_id", "privacy"],
        postgresql_where=sa.text("privacy <> 'private'"),
    )
