from datetime import timedelta
from itertools import permutations
from uuid import uuid4

import pytest

from tests.factories import (
    METERS_PER_LATITUDE_DEGREE,
    START_AT,
    build_mutation,
    build_straight_track,
    build_track_fields,
    list_workouts,
    push_mutations,
)

PHONE_WORKOUT_ID = uuid4()
EITHER_ORDER = pytest.mark.parametrize("order_mutations", [list, reversed])


def build_track(start_m, end_m, **columns):
    """A stretch of one run at 4 m/s."""
    return build_straight_track(
        distance_m=end_m - start_m,
        start_at=START_AT + timedelta(seconds=start_m / 4),
        start_lat=60.17 + start_m / METERS_PER_LATITUDE_DEGREE,
        **columns,
    )


def build_part(track, workout_id=None, **wire_fields):
    fields = build_track_fields(track).model_dump(mode="json", by_alias=True)
    return build_mutation(workout_id=workout_id, track=track, **fields | wire_fields)


def build_phone_part(track):
    return build_part(track, PHONE_WORKOUT_ID, origins={})


def build_watch_part(track, **wire_fields):
    origins = {"movingS": "stated", "distanceM": "stated"}
    replaced_id = str(PHONE_WORKOUT_ID)
    return build_part(
        track, deviceName="Watch", replacesWorkoutId=replaced_id, origins=origins, **wire_fields
    )


async def merge_parts(client, mutations):
    await push_mutations(client, *mutations)
    [workout] = await list_workouts(client)
    return workout


@EITHER_ORDER
async def test_the_phones_start_and_the_watchs_rest_are_one_run(client, order_mutations):
    parts = [build_phone_part(build_track(0, 600)), build_watch_part(build_track(400, 1_000))]

    workout = await merge_parts(client, order_mutations(parts))

    track = (await client.get(f"/workouts/{workout['id']}/track")).json()
    assert workout["distanceM"] == pytest.approx(1_000, abs=1)
    assert (workout["durationS"], workout["movingS"], len(track["t"])) == (250, 250, 251)
    assert workout["startAt"] == parts[0]["workout"]["startAt"]


@EITHER_ORDER
async def test_a_phone_that_lay_still_with_gps_adds_only_the_start(client, order_mutations):
    phone_track = build_track(0, 1_000)
    phone_track.lat[150:] = [phone_track.lat[150]] * 101
    parts = [build_phone_part(phone_track), build_watch_part(build_track(20, 1_000))]

    workout = await merge_parts(client, order_mutations(parts))

    assert workout["distanceM"] == pytest.approx(1_000, abs=1)


async def test_the_watchs_stated_distance_counts_for_its_part(client):
    watch_part = build_watch_part(build_track(400, 1_000), distanceM=620)

    workout = await merge_parts(client, [build_phone_part(build_track(0, 600)), watch_part])

    assert workout["distanceM"] == pytest.approx(1_020, abs=1)


async def test_a_watch_that_measured_too_little_yields_to_the_phone(client):
    watch_track = build_track(0, 1_000, lat=[None] * 251, lng=[None] * 251)
    parts = [build_phone_part(build_track(0, 1_000)), build_watch_part(watch_track, distanceM=300)]

    workout = await merge_parts(client, parts)

    assert workout["distanceM"] == pytest.approx(1_000, abs=1)


async def test_the_offset_between_two_altimeters_is_no_climb(client):
    phone_part = build_phone_part(build_track(0, 600, alt_m=[10] * 151))
    watch_part = build_watch_part(build_track(400, 1_000, alt_m=[45] * 151))

    workout = await merge_parts(client, [phone_part, watch_part])

    assert workout["elevGainM"] == 0


async def test_the_time_between_two_parts_is_a_pause(client):
    parts = [build_phone_part(build_track(0, 400)), build_watch_part(build_track(600, 1_000))]

    workout = await merge_parts(client, parts)

    assert (workout["durationS"], workout["movingS"]) == (250, 200)


@pytest.mark.parametrize("order", list(permutations(range(3))))
async def test_the_phone_fills_the_gap_of_a_watch_that_was_restarted(client, order):
    parts = [
        build_phone_part(build_track(0, 800)),
        build_watch_part(build_track(0, 300)),
        build_watch_part(build_track(600, 1_000)),
    ]

    workout = await merge_parts(client, [parts[index] for index in order])

    assert (round(workout["distanceM"]), workout["movingS"]) == (1_000, 250)
