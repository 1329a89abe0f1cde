import pytest
from httpx import AsyncClient, TransportError

from tests.factories import build_mutation, build_straight_track, push_mutations
from tests.faults.blocked_sync import list_workout_titles, start_blocked_sync
from tests.support.api_process import start_api_process
from tests.support.polling import WAIT_TIMEOUT_S


async def test_kill_during_a_sync_loses_and_duplicates_nothing(client, engine, database_url):
    acknowledged = build_mutation(title="Acknowledged", startAt="2026-05-01T07:00:00Z")
    interrupted = build_mutation(title="Interrupted", track=build_straight_track(distance_m=400))
    with start_api_process(database_url=database_url) as api:
        async with AsyncClient(
            base_url=api.url, headers=client.headers, timeout=WAIT_TIMEOUT_S, trust_env=False
        ) as process_client:
            await push_mutations(process_client, acknowledged)
            async with start_blocked_sync(engine, process_client, interrupted) as request_task:
                api.process.kill()
                with pytest.raises(TransportError):
                    await request_task
    titles_after_kill = await list_workout_titles(client)

    await push_mutations(client, acknowledged, interrupted)

    track = (await client.get(f"/workouts/{interrupted['workoutId']}/track")).json()
    assert titles_after_kill == ["Acknowledged"]
    assert await list_workout_titles(client) == ["Acknowledged", "Interrupted"]
    assert len(track["t"]) == 101
