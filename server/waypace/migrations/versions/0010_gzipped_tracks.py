"""Tracks as gzipped JSON instead of array columns."""

import gzip

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"

JSON_KEYS_BY_COLUMN = {
    "altitude_source": "altitudeSource",
    "t": "t",
    "segment_index": "segmentIndex",
    "lat": "lat",
    "lng": "lng",
    "alt_m": "altM",
    "accuracy_m": "accuracyM",
    "hr": "hr",
    "cadence": "cadence",
    "stride_m": "strideM",
}


def upgrade() -> None:
    op.add_column("workout_tracks", sa.Column("gzipped_json", sa.LargeBinary()))
    # EXTERNAL keeps PostgreSQL from trying to compress the value again.
    op.execute("ALTER TABLE workout_tracks ALTER gzipped_json SET STORAGE EXTERNAL")
    members = ", ".join(f"'{key}', {column}" for column, key in JSON_KEYS_BY_COLUMN.items())
    query = sa.text(f"SELECT workout_id, json_build_object({members})::text FROM workout_tracks")
    update = sa.text("UPDATE workout_tracks SET gzipped_json = :content WHERE workout_id = :id")
    connection = op.get_bind()
    with connection.execute(query.execution_options(yield_per=10)) as rows:
        for workout_id, track_json in rows:
            content = gzip.compress(track_json.encode(), compresslevel=1)
            connection.execute(update, {"id": workout_id, "content": content})
    op.alter_column("workout_tracks", "gzipped_json", nullable=False)
    for column in JSON_KEYS_BY_COLUMN:
        op.drop_column("workout_tracks", column)
