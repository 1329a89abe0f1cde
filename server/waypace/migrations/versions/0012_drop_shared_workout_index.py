"""The feed reads each followee's index range, and no longer everyone's newest workouts."""

from alembic import op

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    op.drop_index("ix_workouts_shared")
