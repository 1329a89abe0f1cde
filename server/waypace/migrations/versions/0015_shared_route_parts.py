"""A route's whole geometry beside the shared part, and the workout that alone needs a zone."""

from collections import defaultdict
from uuid import UUID

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

from waypace.tracks.geo import calculate_haversine_m, calculate_length_m
from waypace.tracks.polyline_codec import decode_polyline
from waypace.tracks.summary_polyline import decode_valid_segments

revision = "0015"
down_revision = "0014"


def upgrade() -> None:
    op.add_column(
        "privacy_zones",
        sa.Column("workout_id", sa.Uuid, sa.ForeignKey("workouts.id", ondelete="SET NULL")),
    )
    op.create_index("ix_privacy_zones_workout_id", "privacy_zones", ["workout_id"])
    for user_id in op.get_bind().scalars(sa.text("SELECT DISTINCT user_id FROM privacy_zones")):
        assign_zones_to_workouts(user_id)

    for name in ("is_from_workout", "is_generated_loop", "is_shared_whole"):
        op.add_column(
            "routes", sa.Column(name, sa.Boolean, nullable=False, server_default=sa.false())
        )
    op.add_column(
        "routes",
        sa.Column(
            "shared_start_fraction", sa.Double, nullable=False, server_default=sa.func.random()
        ),
    )
    op.add_column("routes", sa.Column("whole_geometry", JSONB))
    op.execute("UPDATE routes SET is_from_workout = true WHERE workout_polyline IS NOT NULL")
    op.execute(
        "UPDATE routes SET needs_description = true "
        "WHERE (privacy <> 'private' OR share_token IS NOT NULL) "
        "AND owner_id IN (SELECT user_id FROM privacy_zones)"
    )
    store_whole_geometries()
    op.drop_column("routes", "workout_polyline")


def assign_zones_to_workouts(user_id: UUID) -> None:
    """A zone belongs to a shared workout that preceded it, if nothing else ends inside it."""
    connection, parameters = op.get_bind(), {"user_id": user_id}
    zones = connection.execute(
        sa.text("SELECT * FROM privacy_zones WHERE user_id = :user_id"), parameters
    ).all()
    lines = connection.execute(
        sa.text(
            "SELECT id, summary_polyline AS polyline, start_at, privacy FROM workouts "
            "WHERE user_id = :user_id AND summary_polyline IS NOT NULL UNION ALL "
            "SELECT id, coalesce(workout_polyline, polyline), NULL, 'private' FROM routes "
            "WHERE owner_id = :user_id"
        ),
        parameters,
    )
    lines_by_zone = defaultdict(list)
    for line in lines:
        segments = decode_valid_segments(line.polyline)
        ends = [segments[0][0], segments[-1][-1]] if segments else []
        for zone in zones:
            distances_m = (calculate_haversine_m(lat, lng, zone.lat, zone.lng) for lat, lng in ends)
            if any(distance_m < zone.radius_m for distance_m in distances_m):
                lines_by_zone[zone].append(line)
    for zone, (line, *other_lines) in lines_by_zone.items():
        if not other_lines and line.privacy != "private" and line.start_at < zone.created_at:
            connection.execute(
                sa.text("UPDATE privacy_zones SET workout_id = :workout_id WHERE id = :id"),
                {"workout_id": line.id, "id": zone.id},
            )


def store_whole_geometries() -> None:
    """The job `describe_redacted_routes` adds the elevation and the start place."""
    connection = op.get_bind()
    query = "SELECT id, workout_polyline FROM routes WHERE workout_polyline <> polyline"
    update = sa.text(
        "UPDATE routes SET whole_geometry = :geometry, needs_description = true WHERE id = :id"
    ).bindparams(sa.bindparam("geometry", type_=JSONB))
    for route_id, polyline in connection.execute(sa.text(query)).all():
        coordinates = decode_polyline(polyline)
        geometry = {
            "polyline": polyline,
            "distance_m": round(calculate_length_m(coordinates), 1),
            "start_lat": coordinates[0, 0].item(),
            "start_lng": coordinates[0, 1].item(),
        } | dict.fromkeys(["elev_gain_m", "elevation_profile_m", "start_place_name"])
        connection.execute(update, {"geometry": geometry, "id": route_id})
