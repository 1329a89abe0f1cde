import pytest

from tests.factories import list_workouts, push_mutations
from tests.released.fixture_files import read_json_fixture, select_released_fields

MUTATIONS = [
    mutation
    for request in read_json_fixture("sync_requests.json")
    for mutation in request["mutations"]
]


@pytest.fixture
async def results(client):
    return await push_mutations(client, *MUTATIONS)


def test_no_mutation_is_rejected(results):
    assert [result for result in results if result["status"] == "rejected"] == []


async def test_each_workout_has_its_last_uploaded_values(client, results):
    last_mutations = {mutation["workoutId"]: mutation for mutation in MUTATIONS}
    expected_workouts = {
        workout_id: mutation["workout"]
        | {"startAt": mutation["workout"]["startAt"].replace(".000", "")}
        for workout_id, mutation in last_mutations.items()
        if mutation["kind"] != "delete"
    }

    workouts = {workout["id"]: workout for workout in await list_workouts(client)}

    assert select_released_fields(workouts, expected_workouts) == expected_workouts


async def test_a_track_is_stored_whole(client, results):
    mutation = next(mutation for mutation in MUTATIONS if mutation.get("track"))

    track = (await client.get(f"/workouts/{mutation['workoutId']}/track")).json()

    assert select_released_fields(track, mutation["track"]) == mutation["track"]
