from datetime import UTC, datetime, timedelta

import pytest

from tests.factories import build_mutation, create_workout, push_mutations

RACE_5K = {"distance_m": 5_000, "duration_s": 1_200}


async def create_recent_run(db_session, user, **overrides):
    start_at = datetime.now(UTC) - timedelta(hours=1)
    return await create_workout(db_session, user, **{"start_at": start_at} | overrides)


async def get_progress(client):
    return (await client.get("/progress")).raise_for_status().json()


async def test_a_new_account_has_no_fitness(client):
    assert (await get_progress(client))["fitness"] is None


async def test_records_and_progress_predict_from_the_same_estimate(client, db_session, user):
    await create_recent_run(db_session, user, race=RACE_5K)

    predictions = (await get_progress(client))["fitness"]["predictions"]

    assert predictions[1]["durationS"] == pytest.approx(2_488, abs=1)
    assert (await client.get("/records")).json()["predictions"] == predictions


async def test_a_deleted_race_leaves_the_estimate(client, db_session, user):
    await create_recent_run(db_session, user, duration_s=1_500)
    race = await create_recent_run(db_session, user, race=RACE_5K)

    await push_mutations(client, build_mutation("delete", workout_id=race.id))

    assert (await get_progress(client))["fitness"]["score"] == 38.3


async def test_runs_of_another_user_are_no_evidence(client, db_session, other_user):
    await create_recent_run(db_session, other_user, race=RACE_5K)

    assert (await get_progress(client))["fitness"] is None


async def test_only_a_workout_without_a_rating_has_an_estimated_effort(client, db_session, user):
    unrated_run = await create_recent_run(db_session, user)
    await create_recent_run(db_session, user, effort=2)

    assert (await get_progress(client))["estimatedEfforts"] == {str(unrated_run.id): 4}


async def test_a_best_time_belongs_to_its_local_year(client, db_session, user):
    start_at = datetime(2025, 12, 31, 23, tzinfo=UTC)
    await create_workout(db_session, user, start_at=start_at, utc_offset_min=120, race=RACE_5K)
    for duration_s in (1_400, 1_300):
        race = RACE_5K | {"duration_s": duration_s}
        await create_workout(db_session, user, start_at=start_at, race=race)

    bests = (await get_progress(client))["yearBests"]

    assert [(best["year"], best["durationS"]) for best in bests] == [(2026, 1_200), (2025, 1_300)]
