"""Routes and privacy zones."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    # These extensions are trusted: the database's owner can create them without being a superuser.
    for extension in ("cube", "pg_trgm", "unaccent"):
        op.execute(f"CREATE EXTENSION IF NOT EXISTS {extension}")
    # unaccent() itself is not immutable, so a generated column or an index cannot call it.
    op.execute(
        "CREATE FUNCTION normalize_search_text(text) RETURNS text IMMUTABLE PARALLEL SAFE "
        "RETURN lower(unaccent('unaccent', $1))"
    )
    create_privacy_zones()
    create_routes()
    create_route_indexes()
    create_saved_routes()


def create_privacy_zones() -> None:
    op.create_table(
        "privacy_zones",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("user_id", sa.Uuid(), nullable=False, index=True),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("radius_m", sa.Double(), nullable=False),
        sa.Column(
            "created_at", sa.DateTime(timezone=True), server_default=sa.func.now(), nullable=False
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
    )


def create_routes() -> None:
    op.create_table(
        "routes",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("owner_id", sa.Uuid(), nullable=False, index=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("privacy", sa.Text(), server_default="private", nullable=False),
        sa.Column("share_token", sa.Text(), unique=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.func.clock_timestamp(),
            nullable=False,
        ),
        sa.Column("polyline", sa.Text(), nullable=False),
        sa.Column("distance_m", sa.Double(), nullable=False),
        sa.Column("elev_gain_m", sa.Double()),
        sa.Column("elevation_profile_m", postgresql.ARRAY(sa.REAL())),
        sa.Column("start_lat", sa.Double(), nullable=False),
        sa.Column("start_lng", sa.Double(), nullable=False),
        sa.Column("start_place_name", sa.Text()),
        sa.Column("needs_description", sa.Boolean(), server_default=sa.false(), nullable=False),
        sa.Column("workout_polyline", sa.Text()),
        sa.Column(
            "start_vector",
            postgresql.ARRAY(sa.Double()),
            sa.Computed(
                "ARRAY[cosd(start_lat) * cosd(start_lng), cosd(start_lat) * sind(start_lng), "
                "sind(start_lat)]",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "normalize_search_text(name || ' ' || coalesce(start_place_name, ''))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], ondelete="CASCADE"),
    )


def create_route_indexes() -> None:
    op.create_index(
        "ix_routes_start_vector",
        "routes",
        [sa.text("cube(start_vector)")],
        postgresql_using="gist",
        postgresql_where=sa.text("privacy <> 'private'"),
    )
    op.create_index(
        "ix_routes_search_text",
        "routes",
        ["search_text"],
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_where=sa.text("privacy <> 'private'"),
    )
    op.create_index(
        "ix_routes_needs_description",
        "routes",
        ["needs_description"],
        postgresql_where=sa.text("needs_description"),
    )


def create_saved_routes() -> None:
    op.create_table(
        "saved_routes",
        sa.Column("user_id", sa.Uuid(), primary_key=True),
        sa.Column("route_id", sa.Uuid(), primary_key=True, index=True),
        sa.Column("share_token", sa.Text()),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.func.clock_timestamp(),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["route_id"], ["routes.id"], ondelete="CASCADE"),
    )
