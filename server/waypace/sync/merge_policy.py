"""The rule by which each field of a workout is taken from its copies."""

import re
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from typing import Any, NamedTuple, get_args

from waypace.sync.incoming_workout import IncomingWorkout
from waypace.sync.track_merging import measure_coverage_s
from waypace.tracks.schemas import Track
from waypace.tracks.summary_polyline import has_same_ends
from waypace.workouts.laps import Lap
from waypace.workouts.schemas import Origin, WorkoutFields, WorkoutMetrics

# A stated average stays if its own copy has this fraction of the merged readings.
MIN_STATED_COVERAGE = 0.9
COLUMNS_BY_AVERAGE = {"avg_hr": "hr", "avg_cadence": "cadence", "avg_stride_m": "stride_m"}
# Strava's "Morning Run" and Garmin's "Helsinki Running".
APP_TITLE_PATTERN = re.compile(
    r"^(Morning|Lunch|Afternoon|Evening|Night) (\w+ )?(Run|Ride|Walk|Hike|Swim|Workout|Activity)$"
    r"|\b(Running|Cycling|Walking|Hiking|Swimming)$"
)


@dataclass(frozen=True)
class MergeInput:
    # Untrimmed, in order of rank.
    copies: list[IncomingWorkout]
    # Those that cover the whole workout, with the one that gave the merged track first.
    complete_copies: list[IncomingWorkout]
    track: Track | None
    track_metrics: WorkoutMetrics | None


class MergedValue(NamedTuple):
    value: Any
    origin: Origin = "calculated"


MergeRule = Callable[[str, MergeInput], MergedValue]


def take_from_first_copy(name: str, merge: MergeInput) -> MergedValue:
    return MergedValue(getattr(merge.copies[0].fields, name))


def take_first_present(name: str, merge: MergeInput) -> MergedValue:
    values = (getattr(copy.fields, name) for copy in merge.copies)
    return MergedValue(next((value for value in values if value is not None), None))


def take_any(name: str, merge: MergeInput) -> MergedValue:
    return MergedValue(any(getattr(copy.fields, name) for copy in merge.copies))


def take_best_origin(name: str, merge: MergeInput) -> MergedValue:
    fields = _select_best_origin(
        name, [copy for copy in merge.copies if getattr(copy.fields, name)] or merge.copies
    )
    return MergedValue(getattr(fields, name), fields.get_origin(name))


def take_best_text(name: str, merge: MergeInput) -> MergedValue:
    """Of the texts that files state, the longest that the user wrote rather than their app."""
    best = take_best_origin(name, merge)
    if best.origin != "stated":
        return best
    all_fields = [copy.fields for copy in merge.copies]
    texts = [getattr(fields, name) for fields in all_fields if fields.get_origin(name) == "stated"]
    text = max(texts, key=lambda text: (not APP_TITLE_PATTERN.search(text), len(text)))
    return MergedValue(text, "stated")


def take_timing(name: str, merge: MergeInput) -> MergedValue:
    """All times come from one copy, so that they agree with each other."""
    fields = _select_best_origin("moving_s", merge.complete_copies)
    return MergedValue(getattr(fields, name), fields.get_origin("moving_s"))


def take_total(name: str, merge: MergeInput) -> MergedValue:
    """The best origin among the complete copies. Without a value there, the merged track's."""
    entered_copies = [copy for copy in merge.copies if copy.fields.get_origin(name) == "entered"]
    copies = [*entered_copies, *merge.complete_copies]
    # A recording that never got a position has a distance of 0.
    if copies_with_value := [copy for copy in copies if getattr(copy.fields, name)]:
        fields = _select_best_origin(name, copies_with_value)
        return MergedValue(getattr(fields, name), fields.get_origin(name))
    return take_from_track(name, merge)


def take_sensor_average(name: str, merge: MergeInput) -> MergedValue:
    """A stated average, unless the other copies add readings; else the merged track's."""
    column = COLUMNS_BY_AVERAGE[name]
    min_coverage_s = MIN_STATED_COVERAGE * measure_coverage_s(merge.track, column)
    for copy in merge.complete_copies:
        is_stated = copy.fields.get_origin(name) != "calculated"
        coverage_s = measure_coverage_s(copy.track, column)
        # An average without any reading is the device's summary of the whole workout.
        if is_stated and getattr(copy.fields, name) and not 0 < coverage_s < min_coverage_s:
            return MergedValue(getattr(copy.fields, name), copy.fields.get_origin(name))
    return take_from_track(name, merge)


def take_from_track(name: str, merge: MergeInput) -> MergedValue:
    value = getattr(merge.track_metrics, name, None)
    return take_first_present(name, merge) if value is None else MergedValue(value)


def take_best_laps(name: str, merge: MergeInput) -> MergedValue:
    """All laps come from one copy: that with the most steps, then pressed laps, then any laps."""

    def count_laps(laps: list[Lap]) -> tuple[int, int, int]:
        step_count = sum(lap.step is not None for lap in laps)
        return step_count, sum(not lap.is_automatic for lap in laps[:-1]), len(laps)

    lap_lists = [copy.fields.laps for copy in merge.copies if copy.fields.laps]
    return MergedValue(max(lap_lists, key=count_laps, default=None))


def take_narrowest_sharing(name: str, merge: MergeInput) -> MergedValue:
    """Private is every import's default, so it yields to a copy that the user has shared."""
    values = {getattr(copy.fields, name) for copy in merge.copies}
    return MergedValue(next(value for value in ("friends", "public", "private") if value in values))


def hide_unseen_map(name: str, merge: MergeInput) -> MergedValue:
    """A user who shared a copy without a map did not agree to share the map of another."""
    all_fields = [copy.fields for copy in merge.copies]
    has_map = any(fields.summary_polyline for fields in all_fields)
    is_shared_without_map = any(
        fields.privacy != "private" and not fields.summary_polyline for fields in all_fields
    )
    return MergedValue(take_any(name, merge).value or (has_map and is_shared_without_map))


def show_only_seen_ends(name: str, merge: MergeInput) -> MergedValue:
    """A user who showed a whole map did not agree to show another copy's way to its start."""
    merged_polyline = take_from_track("summary_polyline", merge).value
    return MergedValue(
        any(
            getattr(copy.fields, name)
            and has_same_ends(copy.fields.summary_polyline, merged_polyline)
            for copy in merge.copies
        )
    )


def _select_best_origin(name: str, copies: Iterable[IncomingWorkout]) -> WorkoutFields:
    """Of equal origins, the first wins."""
    best_copy = max(copies, key=lambda copy: get_args(Origin).index(copy.fields.get_origin(name)))
    return best_copy.fields


MERGE_POLICY: dict[str, MergeRule] = {
    "activity_type_id": take_best_origin,
    "title": take_best_text,
    "notes": take_best_text,
    "start_at": take_timing,
    "duration_s": take_timing,
    "moving_s": take_timing,
    "distance_m": take_total,
    "elev_gain_m": take_total,
    "calories": take_total,
    "avg_hr": take_sensor_average,
    "avg_cadence": take_sensor_average,
    "avg_stride_m": take_sensor_average,
    "summary_polyline": take_from_track,
    "hr_histogram": take_from_track,
    "source": take_from_first_copy,
    "utc_offset_min": take_from_first_copy,
    "effort": take_first_present,
    "shoe_id": take_first_present,
    "route_id": take_first_present,
    "device_id": take_first_present,
    "device_name": take_first_present,
    "goal": take_first_present,
    "race": take_first_present,
    "laps": take_best_laps,
    "replaces_workout_id": take_first_present,
    "retained_distance_m": take_first_present,
    "privacy": take_narrowest_sharing,
    "is_map_hidden": hide_unseen_map,
    "is_map_whole": show_only_seen_ends,
    "is_excluded_from_records": take_any,
}
# `merge_copies` sets these from the rules' results: the first copy's trim, and each value's origin.
DERIVED_FIELDS = {"trim", "origins"}
