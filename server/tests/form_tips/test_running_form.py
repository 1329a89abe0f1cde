from datetime import timedelta

import pytest

from tests.factories import START_AT, create_workout, list_workouts
from tests.imports.activity_files import build_fit, encode_fit_records, encode_fit_session
from tests.imports.uploads import import_file
from waypace.form_tips.comparison import compare_form, select_tips

USUAL_FORM = {"cadence": 160, "stepLength": 1.0, "groundContact": 250, "verticalOscillation": 90}


def list_tips(**changes):
    tips = select_tips(compare_form(USUAL_FORM | changes, [USUAL_FORM] * 3))
    return [(tip.metric, tip.is_improvement) for tip in tips]


async def get_form(client, workout_id):
    return (await client.get(f"/workouts/{workout_id}/running-form")).json()


async def create_earlier_runs(db_session, user, run_count, **fields):
    for day in range(1, run_count + 1):
        await create_workout(db_session, user, start_at=START_AT - timedelta(days=day), **fields)


def test_a_runners_usual_form_gets_no_tip():
    assert list_tips() == []


def test_the_two_largest_changes_become_tips():
    tips = list_tips(cadence=154, groundContact=290, verticalOscillation=100)

    assert tips == [("groundContact", False), ("verticalOscillation", False)]


def test_improvements_come_last():
    assert list_tips(cadence=154, groundContact=200) == [
        ("cadence", False),
        ("groundContact", True),
    ]


def test_step_length_does_not_repeat_a_cadence_tip():
    assert list_tips(cadence=145, stepLength=1.1) == [("cadence", False)]


async def test_a_fit_file_supplies_the_metrics(client, job_context):
    session = encode_fit_session(
        avg_cadence=82, avg_step_length=1_100, avg_stance_time=250, avg_vertical_oscillation=90
    )
    await import_file(client, job_context, build_fit(encode_fit_records(), session))
    [workout] = await list_workouts(client)

    form = await get_form(client, workout["id"])

    assert [metric["value"] for metric in form["metrics"]] == [164, 1.1, 250, 90]


@pytest.mark.parametrize(
    ("last_cadence", "expected_trend"),
    [
        (82, {"direction": "faded", "firstThirdValue": 172, "lastThirdValue": 164}),
        (85, {"direction": "steady", "firstThirdValue": 172, "lastThirdValue": 170}),
        (90, {"direction": "rose", "firstThirdValue": 172, "lastThirdValue": 180}),
        pytest.param(55, None, id="walked"),
    ],
)
async def test_a_first_run_gets_its_cadence_trend(
    client, job_context, last_cadence, expected_trend
):
    first_half = encode_fit_records(range(0, 300, 10), cadence=86)
    last_half = encode_fit_records(range(300, 601, 10), cadence=last_cadence)
    await import_file(client, job_context, build_fit(first_half, last_half, encode_fit_session()))
    [workout] = await list_workouts(client)

    assert (await get_form(client, workout["id"]))["cadenceTrend"] == expected_trend


async def test_only_runs_at_a_similar_pace_are_compared(client, db_session, user):
    await create_earlier_runs(db_session, user, 3, avg_cadence=168, distance_m=5_100)
    await create_earlier_runs(db_session, user, 4, avg_cadence=185, distance_m=7_000)
    workout = await create_workout(db_session, user, source="import", avg_cadence=158)

    form = await get_form(client, workout.id)

    assert [(tip["value"], tip["usualValue"]) for tip in form["tips"]] == [(158, 168)]


async def test_two_earlier_runs_are_too_few_for_a_tip(client, db_session, user):
    await create_earlier_runs(db_session, user, 2, avg_cadence=168)
    workout = await create_workout(db_session, user, source="import", avg_cadence=150)

    assert (await get_form(client, workout.id))["tips"] == []


async def test_a_ride_has_no_running_form(client, db_session, user):
    ride = await create_workout(
        db_session, user, source="import", activity_type_id=4, avg_cadence=85
    )

    assert (await get_form(client, ride.id))["metrics"] == []


async def test_another_users_form_is_not_found(client, other_user, db_session):
    workout = await create_workout(db_session, other_user, privacy="public")

    assert (await get_form(client, workout.id))["code"] == "not_found"
