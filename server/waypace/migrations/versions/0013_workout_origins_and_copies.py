"""Origins and edit times of a workout's values, and the copies of a merged workout."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0013"
down_revision = "0012"


def upgrade() -> None:
    for column in (
        sa.Column(
            "base_updated_at",
            sa.DateTime(timezone=True),
            nullable=False,
            server_default=sa.func.now(),
        ),
        sa.Column("edited_at", JSONB, nullable=False, server_default="{}"),
        sa.Column("origins", JSONB),
        sa.Column(
            "is_excluded_from_records", sa.Boolean, nullable=False, server_default=sa.false()
        ),
        sa.Column("retained_distance_m", sa.Double),
        sa.Column("track_version", sa.Integer, nullable=False, server_default="0"),
        sa.Column("non_running_distance_m", sa.Double, nullable=False, server_default="0"),
        sa.Column("non_running_s", sa.Double, nullable=False, server_default="0"),
        sa.Column("suggested_trim", JSONB),
        sa.Column("replaces_workout_id", sa.Uuid),
    ):
        op.add_column("workouts", column)
    op.execute("UPDATE workouts SET base_updated_at = updated_at")
    op.create_index(
        "ix_workouts_replaces_workout_id",
        "workouts",
        ["replaces_workout_id"],
        postgresql_where=sa.text("replaces_workout_id IS NOT NULL"),
    )
    op.drop_index("ix_workouts_user_id_distance_m")
    op.create_index(
        "ix_workouts_running_distance",
        "workouts",
        ["user_id", sa.text("(distance_m - non_running_distance_m)")],
    )

    op.add_column(
        "import_fingerprints",
        sa.Column("is_damaged", sa.Boolean, nullable=False, server_default=sa.false()),
    )
    op.execute(
        "UPDATE import_fingerprints SET is_damaged = true WHERE workout_id IN "
        "(SELECT workout_id FROM import_items WHERE is_damaged AND outcome = 'imported')"
    )
    op.drop_column("import_fingerprints", "workout_updated_at")

    op.create_table(
        "workout_copies",
        sa.Column(
            "workout_id",
            sa.Uuid,
            sa.ForeignKey("workouts.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("copy_id", sa.Uuid, primary_key=True),
        sa.Column("fields", JSONB, nullable=False),
        sa.Column("gzipped_track", sa.LargeBinary),
        sa.Column("is_damaged", sa.Boolean, nullable=False),
    )
    op.add_column("users", sa.Column("edited_at", JSONB, nullable=False, server_default="{}"))
