"""Accounts and workouts."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "sync_state",
        sa.Column("sync_epoch", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("sync_epoch", name=op.f("pk_sync_state")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("token_version", sa.Integer(), server_default="0", nullable=False),
        sa.Column("sync_revision", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column("birth_year", sa.Integer(), nullable=True),
        sa.Column("sex", sa.Text(), nullable=True),
        sa.Column("weight_kg", sa.Double(), nullable=True),
        sa.Column("height_cm", sa.Double(), nullable=True),
        sa.Column("units", sa.Text(), server_default="metric", nullable=False),
        sa.Column("time_zone", sa.Text(), server_default="UTC", nullable=False),
        sa.Column("max_hr", sa.Integer(), nullable=True),
        sa.Column("hr_zone_bounds", postgresql.ARRAY(sa.SmallInteger()), nullable=True),
        sa.Column("weekly_goal_m", sa.Double(), nullable=True),
        sa.Column(
            "voice_settings",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("premium_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "refresh_tokens",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_refresh_tokens_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_refresh_tokens")),
    )
    op.create_index(op.f("ix_refresh_tokens_user_id"), "refresh_tokens", ["user_id"], unique=False)
    op.create_table(
        "workout_tombstones",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("workout_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("merged_into_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_workout_tombstones_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "workout_id", name=op.f("pk_workout_tombstones")),
    )
    op.create_index(
        op.f("ix_workout_tombstones_user_id_revision"),
        "workout_tombstones",
        ["user_id", "revision"],
        unique=False,
    )
    op.create_table(
        "workouts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("activity_type_id", sa.Integer(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("utc_offset_min", sa.Integer(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("notes", sa.Text(), server_default="", nullable=False),
        sa.Column("effort", sa.Integer(), nullable=True),
        sa.Column("privacy", sa.Text(), server_default="private", nullable=False),
        sa.Column("is_map_hidden", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("duration_s", sa.Integer(), nullable=False),
        sa.Column("moving_s", sa.Integer(), nullable=False),
        sa.Column("distance_m", sa.Double(), nullable=True),
        sa.Column("elev_gain_m", sa.Double(), nullable=True),
        sa.Column("calories", sa.Integer(), nullable=True),
        sa.Column("avg_hr", sa.Integer(), nullable=True),
        sa.Column("avg_cadence", sa.Integer(), nullable=True),
        sa.Column("avg_stride_m", sa.Double(), nullable=True),
        sa.Column("has_track", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("summary_polyline", sa.Text(), nullable=True),
        sa.Column(
            "hr_histogram",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column(
            "trim", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "goal", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("route_id", sa.Uuid(), nullable=True),
        sa.Column("device_id", sa.Uuid(), nullable=True),
        sa.Column("shoe_id", sa.Uuid(), nullable=True),
        sa.Column("device_name", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_workouts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_workouts")),
    )
    op.create_index(
        op.f("ix_workouts_user_id_revision"), "workouts", ["user_id", "revision"], unique=False
    )
    op.create_index(
        op.f("ix_workouts_user_id_start_at"), "workouts", ["user_id", "start_at"], unique=False
    )
    op.create_table(
        "applied_mutations",
        sa.Column("workout_id", sa.Uuid(), nullable=False),
        sa.Column("mutation_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workout_id"],
            ["workouts.id"],
            name=op.f("fk_applied_mutations_workout_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workout_id", "mutation_id", name=op.f("pk_applied_mutations")),
    )
    op.create_table(
        "workout_tracks",
        sa.Column("workout_id", sa.Uuid(), nullable=False),
        sa.Column("altitude_source", sa.Text(), nullable=False),
        sa.Column("t", postgresql.ARRAY(sa.BigInteger()), nullable=False),
        sa.Column("segment_index", postgresql.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("lat", postgresql.ARRAY(sa.Double()), nullable=False),
        sa.Column("lng", postgresql.ARRAY(sa.Double()), nullable=False),
        sa.Column("alt_m", postgresql.ARRAY(sa.REAL()), nullable=False),
        sa.Column("accuracy_m", postgresql.ARRAY(sa.REAL()), nullable=False),
        sa.Column("hr", postgresql.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("cadence", postgresql.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("stride_m", postgresql.ARRAY(sa.REAL()), nullable=False),
        sa.ForeignKeyConstraint(
            ["workout_id"],
            ["workouts.id"],
            name=op.f("fk_workout_tracks_workout_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workout_id", name=op.f("pk_workout_tracks")),
    )
    op.execute("INSERT INTO sync_state VALUES (gen_random_uuid())")
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
