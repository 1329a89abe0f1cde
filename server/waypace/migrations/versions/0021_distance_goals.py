"""Monthly and yearly running goals."""

import sqlalchemy as sa
from alembic import op

revision = "0021"
down_revision = "0020"


def upgrade() -> None:
    op.add_column("users", sa.Column("monthly_goal_m", sa.Double))
    op.add_column("users", sa.Column("yearly_goal_m", sa.Double))
