"""What every format's decoder returns: the file's own values, before any rule is applied."""

from collections.abc import Iterable
from dataclasses import dataclass, field
from typing import Any

import numpy as np
from numpy.typing import NDArray

from waypace.imports.errors import RefusalReason
from waypace.tracks.geo import FloatArray
from waypace.tracks.schemas import AltitudeSource
from waypace.workouts.laps import Lap

SAMPLE_COLUMNS = (
    "time_s",
    "lat",
    "lng",
    "alt_m",
    "accuracy_m",
    "hr",
    "cadence",
    "stride_m",
    "distance_m",
)
SAMPLE_DTYPE = [(name, float) for name in SAMPLE_COLUMNS]

# A structured array of SAMPLE_DTYPE. `time_s` is Unix time; NaN is a missing value.
Samples = NDArray[Any]


def build_samples(rows: Iterable[tuple[float, ...]] = ()) -> Samples:
    return np.fromiter(rows, SAMPLE_DTYPE)


def merge_simultaneous_rows(rows: Samples, time_column: str) -> Samples:
    """Some devices write each sensor as a point of its own.

    Consecutive rows with the same time become one, with the first reading of each column.
    """
    is_first = np.diff(rows[time_column], prepend=np.nan) != 0
    if is_first.all():
        return rows
    merged, merged_indexes = rows.compress(is_first), np.cumsum(is_first) - 1
    for name in rows.dtype.names or ():
        reading_indexes = np.flatnonzero(~np.isnan(rows[name]))
        indexes, first_readings = np.unique(merged_indexes[reading_indexes], return_index=True)
        merged[name][indexes] = rows[name][reading_indexes[first_readings]]
    return merged


def drop_paused_rows(rows: Samples, times_s: FloatArray, pauses: FloatArray) -> Samples:
    """`pauses` are ascending (stop, restart) rows."""
    stop_counts = np.searchsorted(pauses[:, 0], times_s, side="left")
    restart_counts = np.searchsorted(pauses[:, 1], times_s, side="right")
    return rows.compress(stop_counts <= restart_counts)


@dataclass
class DecodedActivity:
    samples: Samples = field(default_factory=build_samples)
    # The times at which recording continued after a pause.
    resume_times_s: list[float] = field(default_factory=list)
    start_time_s: float = np.nan
    # The times are the user's local ones, read as if they were UTC.
    is_start_local: bool = False
    # Keyed by the field names of WorkoutMetrics and RunningDynamics. NaN is a missing value.
    stated_totals: dict[str, float] = field(default_factory=dict)
    # They can include those of the file's other activities.
    laps: list[Lap] = field(default_factory=list)
    # Most specific first.
    sport_names: list[str] = field(default_factory=list)
    title: str = ""
    notes: str = ""
    device_name: str = ""
    gear_name: str = ""
    utc_offset_min: int | None = None
    altitude_source: AltitudeSource = "gps"
    has_timer_events: bool = False
    # A planned route, whose times, if any, are those of a virtual partner.
    is_course: bool = False
    is_damaged: bool = False
    # Why the activity comes from its row in an archive's index alone.
    file_error: RefusalReason | None = None
    # Set in a GPX file that Waypace wrote.
    exported_workout_id: str = ""
    # The whole recording, if the user cropped this activity from it in another app.
    uncropped: "DecodedActivity | None" = None
