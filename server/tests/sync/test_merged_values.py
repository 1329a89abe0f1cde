from random import Random

import pytest

from tests.factories import build_straight_track, build_track_fields, create_user, list_workouts
from tests.imports.activity_files import (
    build_fit,
    build_gpx,
    encode_fit_records,
    encode_fit_session,
)
from tests.imports.uploads import import_file
from tests.sync.mutations import build_tracked_create, push_to_one_workout
from waypace.sync.merge_policy import DERIVED_FIELDS, MERGE_POLICY
from waypace.workouts.schemas import ValueOrigins, WorkoutFields

EITHER_ORDER = pytest.mark.parametrize("order_copies", [list, reversed])
WHOLE_FILES = {
    "fit": build_fit(encode_fit_records(), encode_fit_session(total_distance=2_400)),
    "gpx": build_gpx(),
}


def test_the_merge_policy_covers_every_field():
    assert MERGE_POLICY.keys() | DERIVED_FIELDS == WorkoutFields.model_fields.keys()


@EITHER_ORDER
async def test_a_dropped_strap_gains_the_watchs_readings(client, order_copies):
    phone_copy = build_tracked_create(build_straight_track(hr=[72, 72] + [None] * 249))
    watch_copy = build_tracked_create(build_straight_track(hr=[150] * 251), device_name="Watch")

    workout = await push_to_one_workout(client, *order_copies([phone_copy, watch_copy]))

    assert workout["avgHr"] == 150
    assert workout["hrHistogram"] == {"150": 250}


@EITHER_ORDER
async def test_each_copy_fills_the_others_gap(client, order_copies):
    first_half = build_tracked_create(build_straight_track(hr=[140] * 125 + [0] * 126))
    second_half = build_straight_track(hr=[None] * 125 + [160] * 126)
    copies = [first_half, build_tracked_create(second_half, source="import")]

    workout = await push_to_one_workout(client, *order_copies(copies))

    assert workout["hrHistogram"] == {"140": 125, "160": 125}


@EITHER_ORDER
@pytest.mark.parametrize("app_title", ["Helsinki Running", "Morning Run", "Evening Trail Run"])
async def test_a_title_that_the_user_wrote_in_another_app_beats_a_default_one(
    client, order_copies, app_title
):
    track, origins = build_straight_track(), {"title": "stated"}
    copies = [
        build_tracked_create(track, source="import", title=title, origins=origins)
        for title in ("Club race", app_title)
    ]

    assert (await push_to_one_workout(client, *order_copies(copies)))["title"] == "Club race"


@EITHER_ORDER
async def test_a_stated_distance_beats_a_calculated_one(client, order_copies):
    track = build_straight_track()
    origins = {"distance_m": "stated"}
    copies = [
        build_tracked_create(track, source="import"),
        build_tracked_create(track, source="import", distance_m=960, origins=origins),
    ]

    assert (await push_to_one_workout(client, *order_copies(copies)))["distanceM"] == 960


@EITHER_ORDER
async def test_a_watch_copy_matches_by_the_id_that_it_replaces(client, order_copies):
    phone_copy = build_tracked_create(build_straight_track(distance_m=600))
    watch_copy = build_tracked_create(
        build_straight_track(), device_name="Watch", replaces_workout_id=phone_copy["workoutId"]
    )

    workout = await push_to_one_workout(client, *order_copies([phone_copy, watch_copy]))

    assert workout["distanceM"] == 1_000


@EITHER_ORDER
@pytest.mark.parametrize("file_format", WHOLE_FILES)
async def test_half_of_a_file_and_the_whole_give_one_complete_workout(
    client, job_context, order_copies, file_format
):
    content = WHOLE_FILES[file_format]
    for copy in order_copies([content[: len(content) // 2], content]):
        await import_file(client, job_context, copy)

    [workout] = await list_workouts(client)

    track = (await client.get(f"/workouts/{workout['id']}/track")).json()
    assert workout["durationS"] == 600
    assert len(track["t"]) == 61


def build_random_copy(random):
    """The same run of 250 s, as one device measured it."""
    first_index, last_index = sorted(random.sample(range(251), 2))
    hr = random.randint(120, 170)
    track = build_straight_track(
        start_lng=24.94 + random.random() / 10_000,
        hr=[hr if first_index <= index <= last_index else None for index in range(251)],
    )
    origins = {name: random.choice(["calculated", "stated"]) for name in ValueOrigins.model_fields}
    overrides = {
        "source": "import",
        "title": random.choice(["Morning run", "Tempo", "Harbour"]),
        "distance_m": random.randint(950, 1_050),
        "calories": random.choice([None, 60, 70]),
        "privacy": random.choice(["private", "friends", "public"]),
        "effort": random.choice([None, 4, 7]),
        "origins": origins,
    }
    return track, dict(build_track_fields(track, **overrides))


@pytest.mark.parametrize("seed", range(12))
async def test_the_order_of_arrival_does_not_change_the_workout(create_client, db_session, seed):
    random = Random(seed)
    copies = [build_random_copy(random) for _ in range(3)]

    async def merge_in_order(ordered_copies):
        client = create_client(await create_user(db_session))
        mutations = [build_tracked_create(track, **fields) for track, fields in ordered_copies]
        workout = await push_to_one_workout(client, *mutations)
        track = (await client.get(f"/workouts/{workout['id']}/track")).json()
        return {"fields": WorkoutFields.model_validate(workout), "track": track}

    assert await merge_in_order(copies) == await merge_in_order(copies[::-1])
