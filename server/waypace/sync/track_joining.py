"""Joins tracks that cover different times of one workout."""

from collections.abc import Iterator, Sequence
from itertools import groupby
from typing import Any

from waypace.tracks.schemas import MAX_SEGMENT_INDEX, MAX_TRACK_POINT_COUNT, Track
from waypace.tracks.time_range import select_time_range

# A longer time between two pieces is a pause.
MAX_SEAM_MS = 10_000
COPIED_COLUMNS = ("t", "lat", "lng", "accuracy_m", "hr", "cadence", "stride_m")


def join_tracks(base: Track, other_tracks: Sequence[Track]) -> Track:
    """Return `base` with the points of each other track that lie outside all earlier spans."""
    pieces = [base]
    for track in other_tracks:
        pieces += list(_list_uncovered_pieces(track, pieces))
    if len(pieces) == 1 or sum(len(piece.t) for piece in pieces) > MAX_TRACK_POINT_COUNT:
        return base
    pieces.sort(key=lambda piece: piece.t[0])
    columns: dict[str, Any] = {
        name: [value for piece in pieces for value in getattr(piece, name)]
        for name in COPIED_COLUMNS
    }
    return Track(
        altitude_source=base.altitude_source,
        segment_index=_join_segment_indexes(pieces),
        alt_m=_join_altitudes_m(pieces),
        **columns,
    )


def _list_uncovered_pieces(track: Track, pieces: Sequence[Track]) -> Iterator[Track]:
    start_ms = 0
    for piece in sorted(pieces, key=lambda piece: piece.t[0]):
        if uncovered := select_time_range(track, start_ms, piece.t[0] - 1):
            yield uncovered
        start_ms = piece.t[-1] + 1
    if uncovered := select_time_range(track, start_ms, track.t[-1]):
        yield uncovered


def _join_segment_indexes(pieces: Sequence[Track]) -> list[int]:
    indexes: list[int] = []
    index, previous_end_ms = 0, pieces[0].t[0]
    for piece in pieces:
        index += piece.t[0] - previous_end_ms > MAX_SEAM_MS
        for offset, (_, segment) in enumerate(groupby(piece.segment_index)):
            index += offset > 0
            indexes += [min(index, MAX_SEGMENT_INDEX) for _ in segment]
        previous_end_ms = piece.t[-1]
    return indexes


def _join_altitudes_m(pieces: Sequence[Track]) -> list[float | None]:
    """Each piece continues at the previous one's altitude: an offset would count as a climb."""
    altitudes_m: list[float | None] = []
    previous_m = None
    for piece in pieces:
        readings_m = [value for value in piece.alt_m if value is not None]
        offset_m = previous_m - readings_m[0] if readings_m and previous_m is not None else 0.0
        altitudes_m += [
            None if value is None else round(value + offset_m, 1) for value in piece.alt_m
        ]
        previous_m = readings_m[-1] + offset_m if readings_m else previous_m
    return altitudes_m
