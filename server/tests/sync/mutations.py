from datetime import UTC, datetime, timedelta

from tests.factories import (
    START_AT,
    build_mutation,
    build_track_fields,
    list_workouts,
    push_mutations,
)


def build_edit(workout_id, *, minutes_ago=0, min_time=START_AT, keys=None, **wire_fields):
    """An edit of `wire_fields` alone. `keys` defaults to their names."""
    phone_time = datetime.now(UTC) - timedelta(minutes=minutes_ago)
    edit_time = {"phoneTime": phone_time.isoformat(), "minTime": min_time.isoformat()}
    return build_mutation("edit", workout_id=workout_id) | {
        "workout": wire_fields,
        "editTimes": dict.fromkeys(keys or wire_fields, edit_time),
    }


def build_tracked_create(track, **overrides):
    """A create whose totals are those of `track`. `overrides` are snake_case."""
    fields = build_track_fields(track, **{"origins": {"activity_type_id": "stated"}} | overrides)
    wire_fields = fields.model_dump(mode="json", by_alias=True)
    return build_mutation(track=track, updated_at=START_AT, **wire_fields) | {"editTimes": {}}


async def push_to_one_workout(client, *mutations):
    """Push `mutations`, all of which must be accepted, and return the account's only workout."""
    results = await push_mutations(client, *mutations)
    assert [result for result in results if result["status"] == "rejected"] == []
    [workout] = await list_workouts(client)
    return workout
