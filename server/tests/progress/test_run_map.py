from tests.factories import (
    build_mutation,
    build_straight_track,
    create_tracked_workout,
    push_mutations,
)

RIDE_ACTIVITY_TYPE_ID = 4


async def create_run(db_session, user, *, start_lng=24.94, **overrides):
    track = build_straight_track(start_lng=start_lng)
    return str((await create_tracked_workout(db_session, user, track, **overrides)).id)


async def get_map_ids(client):
    return set((await client.get("/progress/map")).json()["workoutIds"])


async def test_the_map_has_one_run_for_each_place(client, db_session, user):
    first_id = await create_run(db_session, user)
    await create_run(db_session, user)
    other_street_id = await create_run(db_session, user, start_lng=24.943)

    assert await get_map_ids(client) == {first_id, other_street_id}


async def test_another_run_takes_over_the_places_of_a_deleted_one(client, db_session, user):
    first_id = await create_run(db_session, user)
    second_id = await create_run(db_session, user)

    await push_mutations(client, build_mutation("delete", workout_id=first_id))

    assert await get_map_ids(client) == {second_id}


async def test_a_run_changed_to_a_ride_leaves_the_map(client, db_session, user):
    run_id = await create_run(db_session, user)
    edit = build_mutation("edit", workout_id=run_id)

    await push_mutations(client, edit | {"workout": {"activityTypeId": RIDE_ACTIVITY_TYPE_ID}})

    assert await get_map_ids(client) == set()


async def test_a_public_run_of_another_user_is_not_on_the_map(client, db_session, other_user):
    await create_run(db_session, other_user, privacy="public")

    assert await get_map_ids(client) == set()
