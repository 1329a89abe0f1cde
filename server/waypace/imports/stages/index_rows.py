"""Combines a file's activities with its rows in the archive's index, whose values win."""

from dataclasses import replace
from math import inf, isnan

import numpy as np

from waypace.activities.catalog import ACTIVITY_TYPES_BY_ID, CATALOG
from waypace.imports.formats.decoded import SAMPLE_DTYPE, DecodedActivity, Samples, drop_paused_rows
from waypace.imports.indexes.reader import HEART_RATE_INTERVAL_S, IndexRow
from waypace.imports.sports import find_activity_type_id
from waypace.imports.stages import samples as sample_rules
from waypace.imports.stages.totals import select_valid_totals
from waypace.tracks.geo import calculate_length_m
from waypace.workouts.schemas import MAX_DURATION_S

MAX_START_DIFFERENCE_S = 120
MIN_CROPPED_S = 30
# The catalog lists each family's general type first.
GENERAL_TYPE_IDS = {item.activity_family: item.id for item in reversed(CATALOG.activity_types)}


def combine_with_rows(
    activities: list[DecodedActivity], rows: list[IndexRow]
) -> list[DecodedActivity]:
    """Each row takes the recording that starts nearest to it, or else is a workout by itself."""
    recordings = [item for item in activities if _is_recording(item)]
    # With fewer rows than recordings, a row's totals may cover all of them.
    uses_totals = len(rows) >= len(recordings)
    combined = []
    for row in rows:
        nearest = min(recordings, key=lambda item: _measure_gap_s(item, row), default=None)
        if nearest and (len(rows) == 1 or _measure_gap_s(nearest, row) <= MAX_START_DIFFERENCE_S):
            recordings = [item for item in recordings if item is not nearest]
            combined.append(_apply_row(nearest, row, uses_totals=uses_totals))
        else:
            combined.append(_apply_row(DecodedActivity(), row, uses_totals=True))
    routes = [item for item in activities if not _is_recording(item) and len(item.samples) > 1]
    return combined + recordings + routes


def _is_recording(activity: DecodedActivity) -> bool:
    return not activity.is_course and not isnan(_find_start_time_s(activity))


def _find_start_time_s(activity: DecodedActivity) -> float:
    times_s = np.append(activity.start_time_s, activity.samples["time_s"])
    return float(next(iter(times_s[sample_rules.is_absolute_time(times_s)]), np.nan))


def _measure_gap_s(activity: DecodedActivity, row: IndexRow) -> float:
    return abs(_find_start_time_s(activity) - (row.start_time_s or 0))


def _apply_row(activity: DecodedActivity, row: IndexRow, *, uses_totals: bool) -> DecodedActivity:
    # An index writes 0 for what it does not know.
    totals = select_valid_totals({name: value for name, value in row.totals.items() if value})
    # A recording that was stopped days late still has its moving time.
    if totals.get("duration_s", 0) > MAX_DURATION_S >= totals.get("moving_s", inf):
        del totals["duration_s"]
    if not _is_recording(activity):
        start_time_s = np.nan if row.start_time_s is None else row.start_time_s
        activity = replace(activity, start_time_s=start_time_s, is_start_local=row.is_start_local)
    elif uses_totals:
        activity = _crop_activity(activity, row, totals)
    activity = _add_row_readings(activity, row)
    return replace(
        activity,
        title=row.title or activity.title,
        notes=row.notes or activity.notes,
        sport_names=_choose_sport_names(activity, row),
        gear_name=row.gear_name,
        device_name=row.device_name or activity.device_name,
        utc_offset_min=row.utc_offset_min or activity.utc_offset_min,
        stated_totals=activity.stated_totals | (totals if uses_totals else {}),
    )


def _choose_sport_names(activity: DecodedActivity, row: IndexRow) -> list[str]:
    """An index's "Run" does not overrule a file's "treadmill run"."""
    file_type_id = find_activity_type_id(activity.sport_names)
    family = ACTIVITY_TYPES_BY_ID[file_type_id].activity_family if file_type_id else None
    if family and GENERAL_TYPE_IDS[family] == find_activity_type_id(row.sport_names):
        return activity.sport_names
    return row.sport_names + activity.sport_names


def _crop_activity(
    activity: DecodedActivity, row: IndexRow, totals: dict[str, float]
) -> DecodedActivity:
    """An export holds the original file of a workout that the user cropped."""
    times_s, file_start_time_s = activity.samples["time_s"], _find_start_time_s(activity)
    if row.start_time_s is None or row.is_start_local or "duration_s" not in totals:
        return activity
    end_time_s = row.start_time_s + totals["duration_s"]
    kept = activity.samples.compress((times_s >= row.start_time_s) & (times_s <= end_time_s))
    if len(kept) < 2:
        return activity
    is_cropped = (times_s < row.start_time_s - MIN_CROPPED_S) | (
        times_s > end_time_s + MIN_CROPPED_S
    )
    if not is_cropped.any():
        # A route can begin after its workout, once there is a signal.
        return replace(activity, start_time_s=min(row.start_time_s, file_start_time_s))
    # The elapsed time may instead have left out the pauses, which the distance shows.
    kept_error_m, whole_error_m = (
        abs(_measure_distance_m(samples) - totals.get("distance_m", 0))
        for samples in (kept, activity.samples)
    )
    if "distance_m" in totals and kept_error_m > whole_error_m:
        return activity
    return replace(
        activity,
        samples=kept,
        start_time_s=row.start_time_s,
        stated_totals={},
        uncropped=_add_row_readings(activity, row),
    )


def _measure_distance_m(samples: Samples) -> float:
    samples = samples.copy()
    sample_rules.clear_invalid_values(samples)
    coordinates = sample_rules.get_coordinates(sample_rules.select_positioned_samples(samples))
    return sample_rules.sum_device_distance_m(samples) or calculate_length_m(coordinates)


def _add_row_readings(activity: DecodedActivity, row: IndexRow) -> DecodedActivity:
    rates = np.frombuffer(row.heart_rates, np.uint8)
    readings = np.full(np.count_nonzero(rates), np.nan, SAMPLE_DTYPE)
    readings["time_s"] = (row.start_time_s or 0) + np.flatnonzero(rates) * HEART_RATE_INTERVAL_S
    readings["hr"] = rates[rates > 0]
    samples = np.concatenate([activity.samples, readings])
    if not row.pauses:
        return replace(activity, samples=samples)
    pauses = np.array(sorted(row.pauses))
    return replace(
        activity,
        samples=drop_paused_rows(samples, samples["time_s"], pauses),
        resume_times_s=activity.resume_times_s + pauses[:, 1].tolist(),
        has_timer_events=True,
    )
