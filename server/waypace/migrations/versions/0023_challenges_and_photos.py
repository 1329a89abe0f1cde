"""Challenges, their comments and notifications, friend links, and photos."""

from datetime import datetime
from typing import Any
from uuid import UUID

import sqlalchemy as sa
from alembic import op

revision = "0023"
down_revision = "0022"


def _build_created_at() -> sa.Column[datetime]:
    return sa.Column(
        "created_at",
        sa.DateTime(timezone=True),
        nullable=False,
        server_default=sa.func.clock_timestamp(),
    )


def _build_reference(
    name: str, table_name: str, on_delete: str = "CASCADE", **options: Any
) -> sa.Column[UUID]:
    foreign_key = sa.ForeignKey(f"{table_name}.id", ondelete=on_delete)
    return sa.Column(name, sa.Uuid, foreign_key, **options)


def upgrade() -> None:
    op.create_table(
        "challenges",
        sa.Column("id", sa.Uuid, primary_key=True),
        _build_reference("creator_id", "users", nullable=False, index=True),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("metric", sa.Text, nullable=False),
        sa.Column("mode", sa.Text, nullable=False),
        sa.Column("target", sa.Double, nullable=False),
        sa.Column("activity_families", sa.ARRAY(sa.Text), nullable=False),
        sa.Column("start_date", sa.Date, nullable=False),
        sa.Column("end_date", sa.Date, nullable=False),
        sa.Column("counts_manual_entries", sa.Boolean, nullable=False),
        sa.Column("invite_token", sa.Text, unique=True),
        _build_created_at(),
    )
    op.create_table(
        "challenge_members",
        _build_reference("challenge_id", "challenges", primary_key=True),
        _build_reference("user_id", "users", primary_key=True, index=True),
        sa.Column("status", sa.Text, nullable=False),
        sa.Column("total", sa.Double, nullable=False, server_default="0"),
        _build_created_at(),
    )
    op.alter_column("comments", "workout_id", nullable=True)
    for table_name in ("comments", "notifications"):
        op.add_column(table_name, _build_reference("challenge_id", "challenges", index=True))

    op.create_table(
        "friend_links",
        _build_reference("user_id", "users", primary_key=True),
        sa.Column("invite_token", sa.Text, nullable=False, unique=True),
    )

    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid, primary_key=True),
        _build_reference("user_id", "users", nullable=False, index=True),
        _build_reference("workout_id", "workouts", "SET NULL", index=True),
        sa.Column("size_bytes", sa.Integer, nullable=False),
        sa.Column("is_removed", sa.Boolean, nullable=False, server_default=sa.false()),
        _build_created_at(),
        sa.Index(
            "ix_photos_removed", "id", postgresql_where=sa.text("is_removed AND size_bytes > 0")
        ),
    )
    op.add_column("users", sa.Column("photo_id", sa.Uuid))
