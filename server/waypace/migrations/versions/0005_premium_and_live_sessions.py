"""Premium and live sessions."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "subscriptions",
        sa.Column("source", sa.Text(), primary_key=True),
        sa.Column("subscription_id", sa.Text(), primary_key=True),
        sa.Column(
            "user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("issued_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_trial", sa.Boolean(), nullable=False),
        sa.Column("will_renew", sa.Boolean(), nullable=False),
        sa.Index("ix_subscriptions_user_id", "user_id"),
    )
    op.create_table(
        "live_sessions",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("workout_id", sa.Uuid(), nullable=False),
        sa.Column("viewer_token_hash", sa.Text(), nullable=False, unique=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True)),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_stale", sa.Boolean(), server_default=sa.false(), nullable=False),
        sa.Column("position_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("last_lat", sa.Double()),
        sa.Column("last_lng", sa.Double()),
        sa.Column("last_at", sa.DateTime(timezone=True)),
        sa.Index("ix_live_sessions_user_id_workout_id", "user_id", "workout_id"),
        sa.Index("ix_live_sessions_open", "id", postgresql_where=sa.text("ended_at IS NULL")),
    )
    op.create_table(
        "live_trail_points",
        sa.Column(
            "session_id",
            sa.Uuid(),
            sa.ForeignKey("live_sessions.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("sequence_number", sa.Integer(), primary_key=True),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
    )
