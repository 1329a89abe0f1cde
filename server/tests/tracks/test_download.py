import pytest

from tests.factories import build_straight_track, create_workout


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
