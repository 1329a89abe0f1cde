from datetime import UTC, datetime, timedelta
from itertools import permutations

import pytest
from sqlalchemy import event

from tests.factories import (
    build_straight_track,
    build_track_fields,
    create_workout,
    list_workouts,
    push_mutations,
)
from tests.sync.mutations import build_edit, build_tracked_create, push_to_one_workout
from waypace.activities.catalog import CATALOG
from waypace.workouts.models import Workout
from waypace.workouts.schemas import TimeRange
from waypace.workouts.trim import get_metrics, trim_workout

TRACK = build_straight_track(distance_m=2_000)
YOGA_ID = next(item.id for item in CATALOG.activity_types if item.name == "Yoga")
INDEPENDENT_VALUES = {
    "title": "Hill reps",
    "notes": "Windy",
    "effort": 7,
    "privacy": "friends",
    "isExcludedFromRecords": True,
    "distanceM": 6_000,
    "calories": 412,
}


def build_trim_edit(workout_id, user, **options):
    kept_range = TimeRange(start_offset_s=0, end_offset_s=250)
    trimmed = trim_workout(build_track_fields(TRACK), TRACK, kept_range, user)
    values = get_metrics(trimmed).model_dump(by_alias=True) | trimmed.model_dump(
        mode="json", by_alias=True, include={"trim", "start_at"}
    )
    return build_edit(workout_id, keys=["trim"], **values | options)


async def test_a_title_edit_leaves_a_trim_and_a_privacy_edit_alone(client, user):
    create = build_tracked_create(TRACK, privacy="public")
    workout_id = create["workoutId"]

    workout = await push_to_one_workout(
        client,
        create,
        build_trim_edit(workout_id, user, minutes_ago=2),
        build_edit(workout_id, privacy="private", minutes_ago=2),
        build_edit(workout_id, title="Hill reps"),
    )

    assert workout["title"] == "Hill reps"
    assert workout["privacy"] == "private"
    assert workout["distanceM"] == 1_000


@pytest.mark.parametrize("keys", list(permutations(INDEPENDENT_VALUES, 2))[::3], ids="-".join)
async def test_concurrent_edits_of_different_fields_both_hold(client, db_session, user, keys):
    workout_id = (await create_workout(db_session, user, source="manual")).id
    later_edit, earlier_edit = (
        build_edit(workout_id, minutes_ago=index, **{key: INDEPENDENT_VALUES[key]})
        for index, key in enumerate(keys)
    )

    workout = await push_to_one_workout(client, later_edit, earlier_edit)

    assert [workout[key] for key in keys] == [INDEPENDENT_VALUES[key] for key in keys]


async def test_rating_a_merged_import_leaves_the_run_public(client):
    recording = build_tracked_create(TRACK, privacy="public")
    private_import = build_tracked_create(TRACK, source="import")

    workout = await push_to_one_workout(
        client, recording, private_import, build_edit(private_import["workoutId"], effort=7)
    )

    assert workout["effort"] == 7
    assert workout["privacy"] == "public"


async def test_a_fast_clock_does_not_beat_a_later_edit(client, db_session, user):
    workout_id = (await create_workout(db_session, user)).id
    await push_mutations(client, build_edit(workout_id, title="Phone B", minutes_ago=1))
    # Made 2 minutes ago on a phone whose clock is 10 minutes fast.
    earlier_edit = build_edit(workout_id, title="Phone A", minutes_ago=-8)
    client.headers["Client-Time"] = (datetime.now(UTC) + timedelta(minutes=10)).isoformat()

    assert (await push_to_one_workout(client, earlier_edit))["title"] == "Phone B"


async def test_an_edit_beats_the_version_that_it_changed(client, db_session, user):
    workout_id = (await create_workout(db_session, user)).id
    await push_mutations(client, build_edit(workout_id, title="Seen", minutes_ago=2))
    min_time = datetime.now(UTC) - timedelta(minutes=1)

    edit = build_edit(workout_id, title="Slow clock", minutes_ago=60, min_time=min_time)

    assert (await push_to_one_workout(client, edit))["title"] == "Slow clock"


async def test_an_estimate_follows_the_duration_at_the_present_weight(client, db_session, user):
    workout = await create_workout(
        db_session, user, activity_type_id=YOGA_ID, distance_m=None, calories=70, origins={}
    )
    await client.put("/me", json={"weightKg": 100})

    edit = build_edit(workout.id, keys=["movingS"], movingS=3_600, durationS=3_600)

    assert (await push_to_one_workout(client, edit))["calories"] == 230


async def test_typed_values_survive_a_change_of_activity_and_back(client, db_session, user):
    origins = {"calories": "entered", "distance_m": "entered"}
    workout_id = (await create_workout(db_session, user, calories=412, origins=origins)).id

    workout = await push_to_one_workout(
        client,
        build_edit(workout_id, activityTypeId=YOGA_ID, minutes_ago=1),
        build_edit(workout_id, activityTypeId=1),
    )

    assert workout["calories"] == 412
    assert workout["distanceM"] == 5_000


async def test_a_run_changed_to_yoga_counts_no_distance(client, db_session, user):
    workout_id = (await create_workout(db_session, user)).id

    workout = await push_to_one_workout(client, build_edit(workout_id, activityTypeId=YOGA_ID))

    assert workout["distanceM"] is None


async def test_a_trim_takes_its_part_from_a_distance_that_a_merge_brings(client, user):
    recording = build_tracked_create(TRACK)
    origins = {"activity_type_id": "stated", "distance_m": "stated"}
    stated_import = build_tracked_create(TRACK, source="import", distance_m=2_100, origins=origins)

    workout = await push_to_one_workout(
        client, recording, build_trim_edit(recording["workoutId"], user), stated_import
    )

    assert workout["distanceM"] == 1_050


async def test_an_unexpected_error_fails_only_its_own_mutation(client, request):
    def fail_on_title(mapper, connection, workout):
        if workout.title == "Faulty":
            raise ZeroDivisionError

    event.listen(Workout, "before_insert", fail_on_title)
    request.addfinalizer(lambda: event.remove(Workout, "before_insert", fail_on_title))

    results = await push_mutations(
        client, build_tracked_create(TRACK, title="Faulty"), build_tracked_create(TRACK)
    )

    assert results[0]["fieldErrors"][0]["code"] == "internal_error"
    assert len(await list_workouts(client)) == 1
