from datetime import UTC, datetime, time, timedelta

import pytest

from tests.challenges.factories import START_DATE, create_challenge
from tests.factories import (
    START_AT,
    build_mutation,
    build_straight_track,
    create_tracked_workout,
    create_workout,
    push_mutations,
)
from tests.records.test_non_running import DRIVE_STEPS_M, RUN_STEPS_M, build_track
from tests.sync.mutations import build_edit, build_tracked_create

WALK_ID = 2
RIDE_ID = 4


@pytest.mark.parametrize(
    ("metric", "expected_total"),
    [("distance", 15_000), ("time", 5_400), ("elevationGain", 120), ("activeDays", 2)],
)
async def test_a_total_includes_the_workouts_from_before_joining(
    client, db_session, user, metric, expected_total
):
    for hours in (0, 1, 24):
        await create_workout(
            db_session, user, start_at=START_AT + timedelta(hours=hours), elev_gain_m=40
        )

    challenge = await create_challenge(client, metric=metric)

    assert await challenge.get_own_total(client) == expected_total


@pytest.mark.parametrize(("utc_offset_min", "expected_total"), [(180, 5_000), (0, 0)])
async def test_a_workout_counts_by_its_local_date(
    challenge, client, db_session, user, utc_offset_min, expected_total
):
    start_at = datetime.combine(START_DATE, time(), UTC) - timedelta(hours=1)

    await create_workout(db_session, user, start_at=start_at, utc_offset_min=utc_offset_min)

    assert await challenge.get_own_total(client) == expected_total


@pytest.mark.parametrize(
    ("rules", "fields", "expected_total"),
    [
        ({}, {"activity_type_id": RIDE_ID}, 0),
        ({"activityFamilies": []}, {"activity_type_id": RIDE_ID}, 5_000),
        ({}, {"source": "manual"}, 5_000),
        ({"countsManualEntries": False}, {"source": "manual"}, 0),
        ({}, {"source": "import", "origins": {"activity_type_id": "calculated"}}, 0),
    ],
    ids=["another sport", "all sports", "manual", "manual excluded", "a guessed sport"],
)
async def test_the_rules_decide_what_counts(
    client, db_session, user, rules, fields, expected_total
):
    challenge = await create_challenge(client, **rules)

    await create_workout(db_session, user, **fields)

    assert await challenge.get_own_total(client) == expected_total


@pytest.mark.parametrize("activity_type_id", [1, WALK_ID])
async def test_a_drive_adds_nothing(client, db_session, user, activity_type_id):
    challenge = await create_challenge(client, metric="time", activityFamilies=[])
    track = build_track(RUN_STEPS_M + DRIVE_STEPS_M)

    await create_tracked_workout(db_session, user, track, activity_type_id=activity_type_id)

    assert await challenge.get_own_total(client) == pytest.approx(600, abs=1)


async def test_a_workout_that_moves_out_of_the_dates_stops_counting(
    challenge, client, db_session, user
):
    workout = await create_workout(db_session, user, source="manual")

    start_at = (START_AT - timedelta(days=30)).isoformat()
    await push_mutations(client, build_edit(workout.id, startAt=start_at))

    assert await challenge.get_own_total(client) == 0


async def test_a_deleted_workout_stops_counting(challenge, client, db_session, user):
    workout = await create_workout(db_session, user)

    await push_mutations(client, build_mutation("delete", workout_id=workout.id))

    assert await challenge.get_own_total(client) == 0


async def test_merged_copies_count_once(challenge, client):
    track = build_straight_track()

    await push_mutations(
        client, build_tracked_create(track), build_tracked_create(track, source="import")
    )

    assert await challenge.get_own_total(client) == 1_000


async def test_equal_totals_share_a_rank(shared_challenge, client):
    assert [row["rank"] for row in await shared_challenge.list_standings(client)] == [1, 1]
