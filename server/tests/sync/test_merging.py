from datetime import timedelta

import pytest

from tests.community.factories import list_comment_texts, post_comment
from tests.factories import (
    START_AT,
    build_mutation,
    build_straight_track,
    create_workout,
    list_workouts,
    push_mutations,
)

POLYLINE = "_wemJ_yqwCsD?"
EITHER_ORDER = pytest.mark.parametrize(
    "order_mutations", [list, reversed], ids=["device last", "device first"]
)


def build_import(**fields):
    track = build_straight_track(start_lng=24.95, hr=[150] * 251)
    defaults = {"source": "import", "avgHr": 150, "distanceM": 5_100, "summaryPolyline": POLYLINE}
    return build_mutation(track=track, **defaults | fields)


async def merge_mutations(client, *mutations):
    await push_mutations(client, *mutations)
    [workout] = await list_workouts(client)
    return workout


@EITHER_ORDER
async def test_the_first_workout_keeps_its_id(client, order_mutations):
    first_mutation, second_mutation = order_mutations([build_mutation(), build_import()])

    workout = await merge_mutations(client, first_mutation, second_mutation)

    assert workout["id"] == first_mutation["workoutId"]


@EITHER_ORDER
async def test_the_users_values_override_the_imports(client, order_mutations):
    entered = {"title": "Hill reps", "effort": 7, "privacy": "friends", "distanceM": 5_000}
    mutations = [build_mutation(**entered), build_import()]

    workout = await merge_mutations(client, *order_mutations(mutations))

    assert {name: workout[name] for name in entered} == entered


@EITHER_ORDER
async def test_the_phones_values_override_the_watchs(client, order_mutations):
    mutations = [build_mutation(activityTypeId=5), build_mutation(deviceName="Apple Watch")]

    workout = await merge_mutations(client, *order_mutations(mutations))

    assert workout["activityTypeId"] == 5


@EITHER_ORDER
async def test_a_recorded_track_keeps_its_positions_and_gains_heart_rate(client, order_mutations):
    recording = build_mutation(track=build_straight_track(start_lng=24.94))

    workout = await merge_mutations(client, *order_mutations([recording, build_import()]))

    track = (await client.get(f"/workouts/{workout['id']}/track")).json()
    assert workout["avgHr"] == 150
    assert track["hr"][0] == 150
    assert track["lng"][0] == 24.94


@EITHER_ORDER
async def test_a_shared_manual_entry_hides_the_map_that_it_gains(client, order_mutations):
    entry = build_mutation(source="manual", privacy="public")

    workout = await merge_mutations(client, *order_mutations([entry, build_import()]))

    assert workout["hasTrack"] is True
    assert workout["isMapHidden"] is True


async def test_an_entered_title_replaces_a_default_one(client):
    workout = await merge_mutations(client, build_mutation(), build_import(title="City 5K"))

    assert workout["title"] == "City 5K"


@pytest.mark.parametrize(("calories", "expected_calories"), [(279, 299), (400, 400)])
async def test_only_estimated_calories_follow_a_gained_heart_rate(
    client, calories, expected_calories
):
    workout = await merge_mutations(client, build_mutation(calories=calories), build_import())

    assert workout["calories"] == expected_calories


async def test_an_edited_import_keeps_its_values(client):
    create = build_import()
    edit = build_mutation("edit", workout_id=create["workoutId"], activityTypeId=5)

    workout = await merge_mutations(client, create, edit, build_mutation(effort=7))

    assert workout["activityTypeId"] == 5
    assert workout["effort"] == 7


async def test_an_offline_edit_from_before_a_merge_keeps_both(client):
    create = build_mutation(updated_at=START_AT)
    edited_at = START_AT + timedelta(hours=1)
    edit = build_mutation("edit", workout_id=create["workoutId"], updated_at=edited_at, effort=7)

    workout = await merge_mutations(client, create, build_import(), edit)

    assert workout["effort"] == 7
    assert workout["avgHr"] == 150


async def test_an_offline_edit_of_a_manual_entry_keeps_the_gained_distance(client):
    create = build_mutation(source="manual", distanceM=None)
    edit = build_mutation("edit", workout_id=create["workoutId"], distanceM=None)

    workout = await merge_mutations(client, create, build_import(), edit)

    assert workout["distanceM"] == 5_100


async def test_a_trimmed_workout_matches_its_original_and_stays_trimmed(client):
    recording = build_mutation(
        track=build_straight_track(),
        startAt=(START_AT + timedelta(seconds=100)).isoformat(),
        durationS=100,
        movingS=100,
        trim={
            "startOffsetS": 100,
            "endOffsetS": 200,
            "originalMetrics": build_mutation()["workout"],
        },
    )

    workout = await merge_mutations(client, recording, build_import())

    assert workout["durationS"] == 100
    assert workout["avgHr"] == 150


async def test_an_edit_of_a_merged_id_reaches_the_merge_target(client):
    merge_target, recording = build_import(), build_mutation(privacy="public")
    entered = {"title": "Hill reps", "effort": 7, "privacy": "private"}
    edit = build_mutation(workout_id=recording["workoutId"], **entered)

    workout = await merge_mutations(client, merge_target, recording, edit)

    assert {name: workout[name] for name in entered} == entered


async def test_an_edit_of_a_merged_id_does_not_clear_the_merge_targets_values(client):
    recording, duplicate = build_mutation(title="Hill reps", notes="Windy"), build_import()
    edit = build_import(workout_id=duplicate["workoutId"], effort=7)

    workout = await merge_mutations(client, recording, duplicate, edit)

    assert workout["title"] == "Hill reps"
    assert workout["notes"] == "Windy"
    assert workout["effort"] == 7


async def test_a_retry_of_a_merged_create_changes_nothing(client):
    recording, duplicate = build_mutation(privacy="public"), build_import()

    workout = await merge_mutations(client, recording, duplicate, duplicate)

    assert workout["privacy"] == "public"


async def test_an_edit_of_a_merged_id_loses_to_a_later_edit_of_the_merge_target(client):
    recording, duplicate = build_mutation(effort=3), build_import()
    edit = build_import(workout_id=duplicate["workoutId"], updated_at=START_AT, effort=7)

    workout = await merge_mutations(client, recording, duplicate, edit)

    assert workout["effort"] == 3


async def test_the_merge_target_keeps_its_comments(client, db_session, user):
    workout = await create_workout(db_session, user)
    await post_comment(client, workout, "Nice run")

    await merge_mutations(client, build_import())

    assert await list_comment_texts(client, workout) == ["Nice run"]


async def test_a_third_duplicate_does_not_override_the_users_values(client):
    recording = build_mutation(notes="Windy")
    manual_entry = build_mutation(source="manual", notes="From memory")

    workout = await merge_mutations(client, build_import(), recording, manual_entry)

    assert workout["source"] == "gps"
    assert workout["notes"] == "Windy"
