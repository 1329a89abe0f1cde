"""Upper bounds of what a write adds to an account's storage."""

from waypace.tracks.schemas import Track

WORKOUT_BYTES = 16 * 1024
# A recorded point takes about 20 bytes, and a merge stores it up to three times.
TRACK_POINT_BYTES = 100


def estimate_workout_bytes(track: Track | None) -> int:
    return WORKOUT_BYTES + (TRACK_POINT_BYTES * len(track.t) if track else 0)
