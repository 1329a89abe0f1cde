"""Applies a user's changes, and recalculates what follows. Mirrors src/domain/workoutEdit.ts."""

from collections.abc import Collection
from typing import Any

from waypace.activities.catalog import ACTIVITY_TYPES_BY_ID, CATEGORIES_BY_ID
from waypace.tracks.schemas import Track
from waypace.users.models import User
from waypace.workouts.calories import calculate_workout_calories
from waypace.workouts.default_title import build_workout_title
from waypace.workouts.metrics import calculate_track_metrics
from waypace.workouts.schemas import EditKey, Origin, ValueOrigins, WorkoutFields
from waypace.workouts.trim import copy_trim, get_metrics, undo_trim

# The fields of one key change together.
FIELD_NAMES_BY_KEY: dict[EditKey, tuple[str, ...]] = {
    "activityTypeId": ("activity_type_id",),
    "title": ("title",),
    "notes": ("notes",),
    "effort": ("effort",),
    "privacy": ("privacy",),
    "isMapHidden": ("is_map_hidden",),
    "isMapWhole": ("is_map_whole",),
    "isExcludedFromRecords": ("is_excluded_from_records",),
    "shoeId": ("shoe_id",),
    "race": ("race",),
    "startAt": ("start_at", "utc_offset_min"),
    "movingS": ("duration_s", "moving_s"),
    "distanceM": ("distance_m",),
    "calories": ("calories",),
    "trim": ("trim",),
}
# What the user can type for a workout without a map.
TYPED_KEYS: frozenset[EditKey] = frozenset({"startAt", "movingS", "distanceM", "calories"})
# An edit of any other key leaves the totals alone, and so needs no track.
KEYS_THAT_AFFECT_TOTALS: frozenset[EditKey] = TYPED_KEYS | {"activityTypeId", "trim"}


def copy_edits(
    source: WorkoutFields,
    target: WorkoutFields,
    keys: Collection[EditKey],
    track: Track | None,
    user: User,
) -> WorkoutFields:
    """Give `target` the values of `source` under `keys`. Null calories ask for the estimate."""
    untrimmed_source = undo_trim(source)
    values = {
        name: getattr(untrimmed_source, name) for key in keys for name in FIELD_NAMES_BY_KEY[key]
    }
    if KEYS_THAT_AFFECT_TOTALS.isdisjoint(keys):
        return _enter_values(target, values)

    previous = undo_trim(target)
    edited = recalculate_values(_enter_values(previous, values), previous, track, user)
    trimmed = source if "trim" in keys else target
    if trimmed.trim is not None and _has_same_basis(undo_trim(trimmed), edited):
        # The trim's metrics still hold, so the user keeps exactly what the phone showed.
        return edited.replace_values(
            **dict(get_metrics(trimmed)), start_at=trimmed.start_at, trim=trimmed.trim
        )
    return copy_trim(trimmed, edited, track, user)


def reapply_edits(
    edited: WorkoutFields,
    merged: WorkoutFields,
    keys: Collection[EditKey],
    track: Track | None,
    user: User,
) -> WorkoutFields:
    """Give the result of a merge the values that the user had changed in `edited`."""
    typed = undo_trim(edited)
    typed = typed.replace_values(distance_m=typed.distance_m or typed.retained_distance_m)
    # The user cleared the calories, so the value is an estimate and must not become an entry.
    if typed.get_origin("calories") == "calculated":
        typed = typed.replace_values(calories=None)
    fields = copy_edits(typed, merged, set(keys) - {"trim"}, track, user)
    return copy_edits(edited, fields, {"trim"}, track, user) if "trim" in keys else fields


def recalculate_values(
    fields: WorkoutFields, previous: WorkoutFields, track: Track | None, user: User
) -> WorkoutFields:
    """Update the calculated values of untrimmed `fields` whose inputs differ from `previous`."""

    def has_changed(*names: str) -> bool:
        return any(getattr(fields, name) != getattr(previous, name) for name in names)

    if has_changed("activity_type_id"):
        fields = _remeasure_positions(fields, previous.activity_type_id, track)
    if has_changed("activity_type_id", "distance_m"):
        fields = retain_distance(fields)
    if has_changed("activity_type_id", "start_at") and fields.get_origin("title") == "calculated":
        fields = fields.replace_values(title=build_workout_title(fields))
    needs_estimate = has_changed("activity_type_id", "moving_s", "distance_m", "calories")
    if needs_estimate and fields.get_origin("calories") == "calculated":
        fields = fields.replace_values(calories=calculate_workout_calories(user, fields))
    return fields


def retain_distance(fields: WorkoutFields) -> WorkoutFields:
    """An activity without a distance counts none, but keeps it for a change back."""
    distance_m = fields.distance_m or fields.retained_distance_m
    if ACTIVITY_TYPES_BY_ID[fields.activity_type_id].has_distance:
        return fields.replace_values(distance_m=distance_m, retained_distance_m=None)
    return fields.replace_values(distance_m=None, retained_distance_m=distance_m)


def _enter_values(fields: WorkoutFields, values: dict[str, Any]) -> WorkoutFields:
    origins: dict[str, Origin] = dict.fromkeys(values.keys() & ValueOrigins.model_fields, "entered")
    if "calories" in values and values["calories"] is None:
        origins["calories"] = "calculated"
    return fields.replace_values(**values).replace_origins(**origins)


def _has_same_basis(first: WorkoutFields, second: WorkoutFields) -> bool:
    return (
        get_metrics(first) == get_metrics(second)
        and first.start_at == second.start_at
        and first.activity_type_id == second.activity_type_id
    )


def _remeasure_positions(
    fields: WorkoutFields, previous_type_id: int, track: Track | None
) -> WorkoutFields:
    """Another category's speed limit counts other positions."""
    old_category, new_category = (
        CATEGORIES_BY_ID[ACTIVITY_TYPES_BY_ID[type_id].category]
        for type_id in (previous_type_id, fields.activity_type_id)
    )
    has_distance = ACTIVITY_TYPES_BY_ID[fields.activity_type_id].has_distance
    if (
        track is None
        or not has_distance
        or old_category.max_speed_mps == new_category.max_speed_mps
    ):
        return fields
    metrics = calculate_track_metrics(
        track, activity_type_id=fields.activity_type_id, duration_s=fields.duration_s
    )
    # A speed limit that rejects every point would leave no distance and no map.
    if metrics.summary_polyline is None:
        return fields
    names = [
        name for name in ("distance_m", "elev_gain_m") if fields.get_origin(name) == "calculated"
    ]
    return fields.replace_values(
        **{name: getattr(metrics, name) for name in [*names, "summary_polyline"]}
    )
