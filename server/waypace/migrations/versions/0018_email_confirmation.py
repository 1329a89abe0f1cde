"""Confirmed addresses and their codes, deleted sessions, whole maps and finished live runs."""

import sqlalchemy as sa
from alembic import op

revision = "0018"
down_revision = "0017"


def upgrade() -> None:
    op.add_column(
        "workouts", sa.Column("is_map_whole", sa.Boolean, nullable=False, server_default=sa.false())
    )
    op.add_column(
        "users", sa.Column("email_status", sa.Text, nullable=False, server_default="confirmed")
    )
    op.add_column("users", sa.Column("last_support_message_id", sa.Uuid))
    op.create_table(
        "email_codes",
        sa.Column(
            "user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("purpose", sa.Text, primary_key=True),
        sa.Column("requester_hash", sa.Text, primary_key=True),
        sa.Column("email", sa.Text, nullable=False),
        sa.Column("code_hash", sa.Text, nullable=False),
        sa.Column("requester_attempt_count", sa.Integer, nullable=False),
        sa.Column("other_attempt_count", sa.Integer, nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.execute(
        "INSERT INTO email_codes "
        "SELECT user_id, 'reset', '', email, code_hash, 0, attempt_count, expires_at "
        "FROM password_reset_codes JOIN users ON users.id = user_id"
    )
    op.drop_table("password_reset_codes")
    op.create_table(
        "deleted_sessions",
        sa.Column("token_hash", sa.Text, primary_key=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.add_column(
        "live_sessions",
        sa.Column("is_finished", sa.Boolean, nullable=False, server_default=sa.false()),
    )
