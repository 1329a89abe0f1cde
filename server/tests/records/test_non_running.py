from itertools import accumulate

import pytest

from tests.factories import (
    METERS_PER_LATITUDE_DEGREE,
    build_straight_track,
    create_tracked_workout,
    list_workouts,
)
from tests.sync.mutations import build_edit, push_to_one_workout

RUN_STEPS_M = [3] * 600
DRIVE_STEPS_M = [10] * 600


def build_track(steps_m):
    distances_m = accumulate(steps_m, initial=0)
    latitudes = [60 + distance_m / METERS_PER_LATITUDE_DEGREE for distance_m in distances_m]
    return build_straight_track(distance_m=len(steps_m), speed_mps=1, lat=latitudes)


async def get_record_durations_s(client):
    records = (await client.get("/records")).json()["records"]
    return {record["kind"]: round(record["durationS"]) for record in records}


async def test_a_drive_home_sets_no_record(client, db_session, user):
    await create_tracked_workout(db_session, user, build_track(RUN_STEPS_M + DRIVE_STEPS_M))

    assert await get_record_durations_s(client) == {"1k": 333, "mile": 536, "longest": 600}


@pytest.mark.parametrize(
    ("steps_m", "expected_trim"),
    [
        (RUN_STEPS_M + DRIVE_STEPS_M, {"startOffsetS": 0, "endOffsetS": 600}),
        (DRIVE_STEPS_M + RUN_STEPS_M, {"startOffsetS": 600, "endOffsetS": 1_200}),
        (RUN_STEPS_M + DRIVE_STEPS_M + RUN_STEPS_M, None),
        (RUN_STEPS_M + [9.5] * 15, None),
    ],
    ids=["at the end", "at the start", "in the middle", "a sprint"],
)
async def test_a_drive_at_either_end_is_offered_for_trimming(
    client, db_session, user, steps_m, expected_trim
):
    await create_tracked_workout(db_session, user, build_track(steps_m))

    assert (await list_workouts(client))[0]["suggestedTrim"] == expected_trim


async def test_a_workout_can_be_left_out_of_records(client, db_session, user):
    workout = await create_tracked_workout(db_session, user, build_track(RUN_STEPS_M))

    await push_to_one_workout(client, build_edit(workout.id, isExcludedFromRecords=True))

    assert await get_record_durations_s(client) == {}
