"""A plan that release 1.0.0 started continues."""

from datetime import timedelta

from tests.released.fixture_files import RELEASED_AT


def select_history(plan):
    """The sessions that were done or skipped."""
    return [
        (row["id"], row["date"], row["status"], row["workoutId"])
        for row in plan["sessions"]
        if row["status"] in ("done", "skipped")
    ]


async def test_plan_keeps_its_history_through_a_change_and_a_new_week(
    create_released_client, time_machine
):
    plan = (await (await create_released_client()).get("/plans/current")).json()
    time_machine.move_to(RELEASED_AT + timedelta(weeks=1))
    client = await create_released_client()

    response = await client.put(
        f"/plans/{plan['id']}/target-date", json={"targetDate": "2026-07-12"}
    )

    assert select_history(response.json()) == select_history(plan) != []
    assert [row["weekNumber"] for row in response.json()["adjustments"]] == [2, 3]


async def test_interval_session_can_be_resized(create_released_client):
    client = await create_released_client()
    plan = (await client.get("/plans/current")).json()
    session = [row for row in plan["sessions"] if row["kind"] == "interval"][-1]

    response = await client.patch(
        f"/plans/{plan['id']}/sessions/{session['id']}", json={"size": 8_000}
    )

    sizes = {row["id"]: row["targetDistanceM"] for row in response.json()["sessions"]}
    assert sizes[session["id"]] == 8_000
