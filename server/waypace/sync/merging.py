"""Derives one workout from its copies. The result does not depend on their order."""

from collections.abc import Iterable
from dataclasses import replace

from waypace.sync.incoming_workout import IncomingWorkout
from waypace.sync.merge_policy import MERGE_POLICY, MergeInput, take_best_origin
from waypace.sync.takeover import join_parts, list_parts
from waypace.sync.track_merging import merge_tracks, select_base_copy
from waypace.users.models import User
from waypace.workouts.calories import calculate_workout_calories
from waypace.workouts.default_title import build_workout_title
from waypace.workouts.editing import retain_distance
from waypace.workouts.metrics import calculate_track_metrics
from waypace.workouts.origin import is_from_device
from waypace.workouts.schemas import MAX_DURATION_S, ValueOrigins, WorkoutFields
from waypace.workouts.trim import copy_trim, undo_trim

# A copy that is shorter than this fraction of the longest holds only a part of the workout.
MIN_COMPLETE_FRACTION = 0.95
SOURCES_BY_RANK = ("gps", "manual", "import")


def merge_copies(copies: Iterable[IncomingWorkout], user: User) -> IncomingWorkout:
    ranked_copies = sorted(copies, key=_get_rank)
    merge = _prepare_merge([replace(copy, fields=undo_trim(copy.fields)) for copy in ranked_copies])
    results = {name: rule(name, merge) for name, rule in MERGE_POLICY.items()}
    fields = WorkoutFields(
        **{name: result.value for name, result in results.items()},
        origins=ValueOrigins(**{name: results[name].origin for name in ValueOrigins.model_fields}),
        trim=None,
    )
    fields = _recalculate_values(fields, user)
    if trimmed_copy := next((copy for copy in ranked_copies if copy.fields.trim), None):
        fields = copy_trim(trimmed_copy.fields, fields, merge.track, user)
    return IncomingWorkout(fields, merge.track)


def _get_rank(copy: IncomingWorkout) -> tuple[bool, bool, int, str]:
    """Whole copies first, then what the user made on the phone, then the watch's, then imports."""
    fields = copy.fields
    return (
        copy.is_damaged,
        is_from_device(fields),
        SOURCES_BY_RANK.index(fields.source),
        copy.digest,
    )


def _prepare_merge(copies: list[IncomingWorkout]) -> MergeInput:
    candidates = copies
    if parts := list_parts(copies):
        # The other parts still give their entered values and sensor readings, but no totals.
        joined_copy = join_parts(parts)
        copies = [joined_copy if copy is parts[0] else copy for copy in copies]
        candidates = [copy for copy in copies if not any(copy is part for part in parts[1:])]
    base_copy = select_base_copy(candidates)
    complete_copies = sorted(
        _select_complete_copies(candidates), key=lambda copy: copy is not base_copy
    )
    merge = MergeInput(copies, complete_copies, track=None, track_metrics=None)
    if base_copy is None or base_copy.track is None:
        return merge
    other_tracks = [copy.track for copy in copies if copy.track and copy is not base_copy]
    track = merge_tracks(base_copy.track, other_tracks)
    activity_type_id = take_best_origin("activity_type_id", merge).value
    metrics = calculate_track_metrics(
        track, activity_type_id=activity_type_id, duration_s=MAX_DURATION_S
    )
    return replace(merge, track=track, track_metrics=metrics)


def _select_complete_copies(copies: list[IncomingWorkout]) -> list[IncomingWorkout]:
    whole_copies = [copy for copy in copies if not copy.is_damaged] or copies
    min_duration_s = MIN_COMPLETE_FRACTION * max(copy.fields.duration_s for copy in whole_copies)
    min_moving_s = MIN_COMPLETE_FRACTION * max(copy.fields.moving_s for copy in whole_copies)
    return [
        copy
        for copy in whole_copies
        if copy.fields.duration_s >= min_duration_s or copy.fields.moving_s >= min_moving_s
    ]


def _recalculate_values(fields: WorkoutFields, user: User) -> WorkoutFields:
    if fields.retained_distance_m is not None:
        fields = retain_distance(fields)
    if fields.get_origin("title") == "calculated":
        fields = fields.replace_values(title=build_workout_title(fields))
    if fields.get_origin("calories") == "calculated":
        fields = fields.replace_values(
            calories=calculate_workout_calories(user, fields) or fields.calories
        )
    return fields
