from tests.factories import create_workout
from waypace.records.service import list_record_badges


async def test_the_longest_run_is_a_record(client, db_session, user):
    workout = await create_workout(db_session, user)
    assert (await client.get("/records")).json()["records"][0]["kind"] == "longest"
    assert await list_record_badges(db_session, [workout]) == {workout.id: ["longest"]}
