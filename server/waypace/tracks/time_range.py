from itertools import compress

from waypace.tracks.schemas import Track


def select_time_range(track: Track, start_ms: float, end_ms: float) -> Track | None:
    """Return the points from `start_ms` to `end_ms` inclusive, or None if there are none."""
    is_kept = [start_ms <= time_ms <= end_ms for time_ms in track.t]
    if not any(is_kept):
        return None
    columns = {
        name: list(compress(column, is_kept)) for name, column in track if isinstance(column, list)
    }
    return track.model_copy(update=columns)
