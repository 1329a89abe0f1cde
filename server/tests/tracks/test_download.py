import pytest

from tests.factories import build_mutation, build_straight_track, create_workout, push_mutations


@pytest.mark.parametrize(
    ("accept_encoding", "expected_encoding"), [("gzip, br", "gzip"), ("identity", None)]
)
async def test_track_downloads_in_an_accepted_encoding(
    client, db_session, user, accept_encoding, expected_encoding
):
    track = build_straight_track(distance_m=4_000)
    workout = await create_workout(db_session, user, track=track)

    response = await client.get(
        f"/workouts/{workout.id}/track", headers={"Accept-Encoding": accept_encoding}
    )

    assert response.headers.get("Content-Encoding") == expected_encoding
    assert response.json() == track.model_dump(by_alias=True)


async def test_values_keep_double_precision(client):
    mutation = build_mutation(track=build_straight_track(distance_m=4, alt_m=[1e-300, 1.23456789]))

    await push_mutations(client, mutation)

    response = await client.get(f"/workouts/{mutation['workoutId']}/track")
    assert response.json()["altM"] == [1e-300, 1.23456789]
