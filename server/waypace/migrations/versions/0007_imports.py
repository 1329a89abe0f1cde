"""File imports, account exports, import fingerprints and running dynamics."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0007"
down_revision = "0006"

TIMESTAMP = sa.DateTime(timezone=True)
CURRENT_TIME = sa.text("clock_timestamp()")


def _build_foreign_key(table_name: str) -> sa.ForeignKey:
    return sa.ForeignKey(f"{table_name}.id", ondelete="CASCADE")


def upgrade() -> None:
    op.create_table(
        "file_imports",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("user_id", sa.Uuid(), _build_foreign_key("users"), nullable=False, index=True),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.BigInteger(), nullable=False),
        sa.Column("created_at", TIMESTAMP, server_default=CURRENT_TIME, nullable=False),
        sa.Column("finished_at", TIMESTAMP, index=True),
        sa.Column("failure_reason", sa.Text()),
        sa.Column("entry_count", sa.Integer()),
        sa.Column("processed_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("heartbeat_at", TIMESTAMP, server_default=CURRENT_TIME, nullable=False),
    )
    op.create_table(
        "import_items",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("import_id", sa.Uuid(), _build_foreign_key("file_imports"), nullable=False),
        sa.Column("position", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("outcome", sa.Text(), nullable=False),
        sa.Column("skip_reason", sa.Text()),
        sa.Column("is_damaged", sa.Boolean(), nullable=False),
        sa.Column("workout_id", sa.Uuid(), _build_foreign_key("workouts"), index=True),
        sa.Column("route", postgresql.JSONB(none_as_null=True)),
        sa.Index(None, "import_id", "outcome", "position"),
    )
    op.create_table(
        "import_fingerprints",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("user_id", sa.Uuid(), _build_foreign_key("users"), nullable=False),
        sa.Column("workout_id", sa.Uuid(), _build_foreign_key("workouts"), index=True),
        sa.Column("start_at", TIMESTAMP, nullable=False),
        sa.Column("duration_s", sa.Integer(), nullable=False),
        sa.Column("moving_s", sa.Integer(), nullable=False),
        sa.Column("activity_type_id", sa.Integer()),
        sa.Column("workout_updated_at", TIMESTAMP),
        sa.Index(None, "user_id", "start_at"),
    )
    op.create_table(
        "workout_dynamics",
        sa.Column("workout_id", sa.Uuid(), _build_foreign_key("workouts"), primary_key=True),
        sa.Column("ground_contact_ms", sa.Double()),
        sa.Column("vertical_oscillation_mm", sa.Double()),
    )
    op.create_table(
        "account_exports",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("user_id", sa.Uuid(), _build_foreign_key("users"), nullable=False, unique=True),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("created_at", TIMESTAMP, server_default=CURRENT_TIME, nullable=False),
        sa.Column("heartbeat_at", TIMESTAMP),
        sa.Column("size_bytes", sa.BigInteger()),
        sa.Column("workout_count", sa.Integer()),
    )
