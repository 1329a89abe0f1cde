"""A race whose owner shows its whole map to everyone."""

from datetime import timedelta

import pytest

from tests.community.factories import get_json
from tests.factories import (
    START_AT,
    build_mutation,
    build_straight_track,
    build_track_fields,
    create_workout,
    list_workouts,
    push_mutations,
)
from tests.routes.factories import build_polyline, post_route
from waypace.visibility.zones import load_zones

RACE = {"privacy": "public", "summary_polyline": build_polyline((0, 0), (5000, 0))}
NEXT_DAY = START_AT + timedelta(days=1)


async def get_polyline(client, workout):
    return (await get_json(client, f"/shared-workouts/{workout.id}"))["polyline"]


async def edit_workout(client, workout_id, **wire_fields):
    mutation = build_mutation("edit", workout_id=workout_id) | {"workout": wire_fields}
    await push_mutations(client, mutation)


async def test_a_stranger_gets_the_whole_map(db_session, user, other_client):
    race = await create_workout(db_session, user, **RACE, is_map_whole=True)

    assert await get_polyline(other_client, race) == RACE["summary_polyline"]
    assert await load_zones(db_session, user.id) == ()


async def test_a_later_choice_removes_the_races_own_zones(db_session, user, client, other_client):
    race = await create_workout(db_session, user, **RACE)

    await edit_workout(client, race.id, isMapWhole=True)

    assert await get_polyline(other_client, race) == RACE["summary_polyline"]
    assert await load_zones(db_session, user.id) == ()


async def test_a_zone_that_another_workout_needs_stays(db_session, user, client, other_client):
    race = await create_workout(db_session, user, **RACE)
    loop = build_polyline((0, 0), (0, 2000), (0, 0))
    await create_workout(
        db_session, user, privacy="friends", summary_polyline=loop, start_at=NEXT_DAY
    )

    await edit_workout(client, race.id, isMapWhole=True)

    assert await get_polyline(other_client, race) is None
    assert len(await load_zones(db_session, user.id)) == 2


async def test_a_zone_that_hides_a_routes_start_stays(db_session, user, client, other_client):
    race = await create_workout(db_session, user, **RACE)
    await post_route(client, privacy="public")

    await edit_workout(client, race.id, isMapWhole=True)

    assert await get_polyline(other_client, race) is None


async def test_hiding_a_place_on_the_course_withdraws_the_map(
    db_session, user, client, other_client
):
    race = await create_workout(db_session, user, **RACE, is_map_whole=True)

    await client.post("/privacy-zones", json={"lat": 60.02, "lng": 25})

    assert await get_polyline(other_client, race) is None


async def test_undoing_the_choice_protects_both_ends(db_session, user, client):
    race = await create_workout(db_session, user, **RACE, is_map_whole=True)

    await edit_workout(client, race.id, isMapWhole=False)

    assert len(await load_zones(db_session, user.id)) == 2


async def test_a_hidden_map_stays_hidden(db_session, user, other_client):
    race = await create_workout(db_session, user, **RACE, is_map_whole=True, is_map_hidden=True)

    assert await get_polyline(other_client, race) is None


def build_copy(distance_m, **overrides):
    track = build_straight_track(distance_m=distance_m)
    fields = build_track_fields(track, **overrides).model_dump(mode="json", by_alias=True)
    return build_mutation(track=track, **fields)


@pytest.mark.parametrize(("distance_m", "expected_value"), [(10_020, True), (10_400, False)])
@pytest.mark.parametrize("is_chosen_later", [False, True])
async def test_a_merge_keeps_the_choice_only_for_the_same_ends(
    client, distance_m, expected_value, is_chosen_later
):
    race = build_copy(10_000, privacy="public", is_map_whole=not is_chosen_later)
    await push_mutations(client, race)
    await edit_workout(client, race["workoutId"], isMapWhole=True)

    await push_mutations(client, build_copy(distance_m, source="import"))

    (workout,) = await list_workouts(client)
    has_longer_track = workout["summaryPolyline"] != race["workout"]["summaryPolyline"]
    assert workout["isMapWhole"] is (expected_value or not has_longer_track)
