"""Follows, blocks, likes, comments, reports and notifications."""

from datetime import datetime
from typing import Any
from uuid import UUID

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    create_relationships()
    create_reactions()
    create_reports()
    create_notifications()
    create_search_and_feed_indexes()


def build_reference(name: str, table_name: str, **options: Any) -> sa.Column[UUID]:
    foreign_key = sa.ForeignKey(f"{table_name}.id", ondelete="CASCADE")
    return sa.Column(name, sa.Uuid(), foreign_key, **options)


def build_created_at() -> sa.Column[datetime]:
    return sa.Column(
        "created_at",
        sa.DateTime(timezone=True),
        server_default=sa.func.clock_timestamp(),
        nullable=False,
    )


def create_relationships() -> None:
    op.create_table(
        "follows",
        build_reference("follower_id", "users", primary_key=True),
        build_reference("followee_id", "users", primary_key=True),
        build_created_at(),
        sa.CheckConstraint("follower_id <> followee_id", name="distinct_users"),
        sa.Index(None, "followee_id", "created_at", "follower_id"),
    )
    op.create_table(
        "blocks",
        build_reference("blocker_id", "users", primary_key=True),
        build_reference("blocked_id", "users", primary_key=True, index=True),
        build_created_at(),
        sa.CheckConstraint("blocker_id <> blocked_id", name="distinct_users"),
    )


def create_reactions() -> None:
    op.create_table(
        "likes",
        build_reference("workout_id", "workouts", primary_key=True),
        build_reference("user_id", "users", primary_key=True, index=True),
        build_created_at(),
    )
    op.create_table(
        "comments",
        sa.Column("id", sa.Uuid(), primary_key=True),
        build_reference("workout_id", "workouts", nullable=False),
        build_reference("user_id", "users", nullable=False, index=True),
        sa.Column("text", sa.Text()),
        build_created_at(),
        sa.Index(None, "workout_id", "created_at"),
    )


def create_reports() -> None:
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), primary_key=True),
        build_reference("reporter_id", "users", nullable=False, index=True),
        build_reference("author_id", "users", nullable=False, index=True),
        sa.Column("content_kind", sa.Text(), nullable=False),
        sa.Column("content_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("details", sa.Text(), nullable=False),
        build_created_at(),
    )


def create_notifications() -> None:
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), primary_key=True),
        build_reference("user_id", "users", nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("is_read", sa.Boolean(), server_default=sa.false(), nullable=False),
        build_created_at(),
        build_reference("actor_id", "users", index=True),
        build_reference("workout_id", "workouts", index=True),
        build_reference("comment_id", "comments", index=True),
        sa.Column("plan_id", sa.Uuid(), index=True),
        sa.Column("week_number", sa.Integer()),
        sa.ForeignKeyConstraint(
            ["plan_id", "week_number"],
            ["plan_adjustments.plan_id", "plan_adjustments.week_number"],
            ondelete="CASCADE",
        ),
        sa.Index(None, "user_id", "created_at"),
        sa.Index("ix_notifications_unread", "user_id", postgresql_where=sa.text("NOT is_read")),
    )


def create_search_and_feed_indexes() -> None:
    op.create_index(
        "ix_users_search_name",
        "users",
        [sa.text("normalize_search_text(display_name) gin_trgm_ops")],
        postgresql_using="gin",
    )
    op.create_index(
        "ix_users_deleted", "users", ["id"], postgresql_where=sa.text("deleted_at IS NOT NULL")
    )
    op.create_index(
        "ix_workouts_feed",
        "workouts",
        ["user_id", "privacy", "start_at", "id"],
        postgresql_where=sa.text("privacy <> 'private'"),
    )
    op.create_index(
        "ix_workouts_public",
        "workouts",
        ["start_at"],
        postgresql_where=sa.text("privacy = 'public'"),
    )
