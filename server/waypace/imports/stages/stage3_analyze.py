"""Stage 3: applies Waypace's rules to a decoded activity, without a user or a database."""

from collections.abc import Iterable
from dataclasses import dataclass, replace
from datetime import UTC, datetime

import numpy as np

from waypace.exports.archive_format import ArchivedWorkout
from waypace.form_tips.schemas import RunningDynamics
from waypace.imports.errors import FileRefusedError
from waypace.imports.formats.decoded import DecodedActivity, Samples
from waypace.imports.limits import MAX_ACTIVITY_COUNT
from waypace.imports.schemas import OfferedRoute
from waypace.imports.sports import find_activity_type_id, infer_activity_type_id
from waypace.imports.stages import samples as sample_rules
from waypace.imports.stages.lap_selection import select_laps
from waypace.imports.stages.point_order import order_samples
from waypace.imports.stages.totals import choose_cadence_factor, combine_totals, select_valid_totals
from waypace.imports.text import sanitize_text
from waypace.tracks.geo import calculate_length_m
from waypace.tracks.rounding import round_half_up
from waypace.tracks.schemas import MAX_TRACK_POINT_COUNT, Track
from waypace.tracks.summary_polyline import encode_summary_polyline
from waypace.workouts.laps import Lap
from waypace.workouts.metrics import calculate_track_metrics
from waypace.workouts.schemas import MAX_DURATION_S, WorkoutMetrics

MIN_GAP_BETWEEN_WORKOUTS_S = 6 * 3600
MAX_ROUTE_POINT_COUNT = 3_000
MAX_ELAPSED_TIME_ERROR_S = 30


@dataclass
class AnalyzedWorkout:
    activity: DecodedActivity
    activity_type_id: int
    is_type_inferred: bool
    start_at: datetime
    metrics: WorkoutMetrics
    dynamics: RunningDynamics
    track: Track | None
    laps: list[Lap] | None
    uncropped: "AnalyzedWorkout | None" = None


AnalyzedItem = AnalyzedWorkout | ArchivedWorkout | OfferedRoute | FileRefusedError


def analyze_activities(
    activities: Iterable[DecodedActivity | ArchivedWorkout],
) -> list[AnalyzedItem]:
    items: list[AnalyzedItem] = []
    for activity in activities:
        items += (
            [activity] if isinstance(activity, ArchivedWorkout) else _analyze_activity(activity)
        )
        if len(items) > MAX_ACTIVITY_COUNT:
            raise FileRefusedError(
                "file_too_large", f"the file has over {MAX_ACTIVITY_COUNT} activities"
            )
    return items


def _analyze_activity(
    activity: DecodedActivity,
) -> list[AnalyzedWorkout | OfferedRoute | FileRefusedError]:
    sample_rules.clear_invalid_values(activity.samples)
    activity.stated_totals = select_valid_totals(activity.stated_totals)
    timed_samples = order_samples(activity.samples)
    has_stated_time = not activity.stated_totals.keys().isdisjoint({"duration_s", "moving_s"})
    has_sample_times = _has_distinct_times(activity.samples)

    if activity.file_error and not has_stated_time:
        return [
            FileRefusedError(activity.file_error, "the file is unusable, and its row has no time")
        ]
    if activity.is_course or not (has_sample_times or has_stated_time):
        return [_build_route(activity)]
    has_start = sample_rules.is_absolute_time(activity.start_time_s) and has_stated_time
    if not (has_start or _has_distinct_times(timed_samples)):
        route = _build_route(activity)
        no_date = FileRefusedError("no_date", "the file has neither a possible date nor positions")
        return [route if isinstance(route, OfferedRoute) else no_date]
    parts = _split_activity(replace(activity, samples=timed_samples))
    return [_analyze_workout(part) for part in parts]


def _has_distinct_times(samples: Samples) -> bool:
    times_s = samples["time_s"][~np.isnan(samples["time_s"])]
    return len(times_s) > 0 and bool(np.ptp(times_s) > 0)


def _build_route(activity: DecodedActivity) -> OfferedRoute | FileRefusedError:
    coordinates = sample_rules.get_coordinates(
        sample_rules.select_positioned_samples(activity.samples)
    )
    polyline = encode_summary_polyline([coordinates], MAX_ROUTE_POINT_COUNT)
    if polyline is None:
        if activity.is_damaged:
            return FileRefusedError("unreadable", "the file is damaged and has no readable part")
        return FileRefusedError("no_workout", "the file has neither times nor positions")
    distance_m = calculate_length_m(coordinates)
    return OfferedRoute(
        name=sanitize_text(activity.title), polyline=polyline, distance_m=distance_m
    )


def _split_activity(activity: DecodedActivity) -> list[DecodedActivity]:
    """Split a track that spans several workouts, and drop isolated points with a wrong date."""
    is_gap = np.diff(activity.samples["time_s"]) > MIN_GAP_BETWEEN_WORKOUTS_S
    parts = np.split(activity.samples, np.flatnonzero(is_gap) + 1)
    parts = [part for part in parts if _has_distinct_times(part)]
    if not parts:
        return [activity]
    if not activity.stated_totals:
        return [replace(activity, samples=part, start_time_s=np.nan) for part in parts]
    # The totals describe one workout, however long its pauses were.
    samples = np.concatenate(parts)
    is_too_long = np.ptp(samples["time_s"]) > MAX_DURATION_S
    return [replace(activity, samples=max(parts, key=len) if is_too_long else samples)]


def _choose_start_time_s(activity: DecodedActivity) -> float:
    if len(activity.samples) == 0:
        return activity.start_time_s
    first_time_s = float(activity.samples["time_s"][0])
    is_plausible = 0 <= first_time_s - activity.start_time_s <= MIN_GAP_BETWEEN_WORKOUTS_S
    return activity.start_time_s if is_plausible else first_time_s


def _choose_duration_s(stated_totals: dict[str, float], span_s: float) -> int:
    """Some devices leave their pauses out of the elapsed time, which the points then outlast."""
    elapsed_s = stated_totals.get("duration_s", span_s)
    if elapsed_s + MAX_ELAPSED_TIME_ERROR_S < span_s <= MAX_DURATION_S:
        elapsed_s = span_s
    return round_half_up(max(elapsed_s, stated_totals.get("moving_s", 0)))


def _estimate_speed_mps(activity: DecodedActivity) -> float | None:
    totals = activity.stated_totals
    if "distance_m" in totals and "moving_s" in totals:
        return totals["distance_m"] / totals["moving_s"]
    return sample_rules.calculate_median_speed_mps(activity.samples)


def _analyze_workout(activity: DecodedActivity) -> AnalyzedWorkout | FileRefusedError:
    device_totals = {"distance_m": sample_rules.sum_device_distance_m(activity.samples)}
    totals = activity.stated_totals = select_valid_totals(device_totals) | activity.stated_totals
    start_time_s = _choose_start_time_s(activity)
    span_s = activity.samples["time_s"].max(initial=start_time_s) - start_time_s
    duration_s = _choose_duration_s(totals, span_s)
    if duration_s > MAX_DURATION_S:
        return FileRefusedError(
            "too_long", f"duration_s must be at most {MAX_DURATION_S}, got {duration_s}"
        )
    if len(activity.samples) > MAX_TRACK_POINT_COUNT:
        return FileRefusedError(
            "file_too_large", f"the track has over {MAX_TRACK_POINT_COUNT} points"
        )

    speed_mps = _estimate_speed_mps(activity)
    stated_type_id = find_activity_type_id(activity.sport_names)
    activity_type_id = stated_type_id or infer_activity_type_id(speed_mps)
    cadence_factor = choose_cadence_factor(activity, activity_type_id, speed_mps)
    track = sample_rules.build_track(activity, cadence_factor)
    track_metrics = (
        calculate_track_metrics(track, activity_type_id=activity_type_id, duration_s=duration_s)
        if track
        else None
    )
    return AnalyzedWorkout(
        activity=activity,
        activity_type_id=activity_type_id,
        is_type_inferred=stated_type_id is None,
        start_at=datetime.fromtimestamp(round(start_time_s, 3), UTC),
        metrics=combine_totals(
            totals, track_metrics, duration_s=duration_s, cadence_factor=cadence_factor
        ),
        dynamics=RunningDynamics.model_validate(totals),
        track=track,
        laps=select_laps(activity.laps, start_time_s, duration_s),
        uncropped=_analyze_uncropped(activity),
    )


def _analyze_uncropped(activity: DecodedActivity) -> AnalyzedWorkout | None:
    """None also if the whole recording is not one valid workout, as when it ran on for days."""
    if activity.uncropped is None:
        return None
    item, *others = _analyze_activity(replace(activity.uncropped, sport_names=activity.sport_names))
    return item if isinstance(item, AnalyzedWorkout) and not others else None
