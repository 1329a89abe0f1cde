import pytest

from tests.factories import list_workouts
from tests.imports.activity_files import (
    build_daily_gpx,
    build_fit,
    build_gpx,
    build_gpx_document,
    build_zip,
    encode_fit_session,
)
from tests.imports.uploads import import_file, list_items, upload_file
from waypace.imports import limits

ROUTE_GPX = build_gpx_document('<rte><rtept lat="60" lon="25"/><rtept lat="60.01" lon="25"/></rte>')


async def test_an_imported_workout_is_private(client, job_context):
    await import_file(client, job_context, build_gpx())

    [workout] = await list_workouts(client)
    assert workout["source"] == "import"
    assert workout["privacy"] == "private"


async def test_an_untitled_file_is_named_in_the_time_zone_of_its_start(client, job_context):
    await client.put("/me", json={"timeZone": "Asia/Tokyo"})

    await import_file(client, job_context, build_gpx(name="20260504_0700.gpx"))

    [workout] = await list_workouts(client)
    assert workout["title"] == "Morning run"
    assert workout["utcOffsetMin"] == 180


async def test_a_file_without_positions_takes_the_users_time_zone(client, job_context):
    await client.put("/me", json={"timeZone": "Asia/Tokyo"})

    await import_file(client, job_context, build_fit(encode_fit_session(total_timer_time=600)))

    [workout] = await list_workouts(client)
    assert workout["utcOffsetMin"] == 540


@pytest.mark.parametrize(
    ("name", "expected_title"),
    [("\N{FIRE}", "\N{FIRE}"), ("2026-05-04 #1", "Morning run"), ("", "Morning run")],
)
async def test_only_a_generated_title_is_replaced(client, job_context, name, expected_title):
    await import_file(client, job_context, build_gpx(name=name))

    [workout] = await list_workouts(client)
    assert workout["title"] == expected_title


async def test_a_file_without_times_is_offered_as_a_route(client, job_context):
    file_import = await import_file(client, job_context, ROUTE_GPX, "Lake loop.gpx")

    [item] = await list_items(client, file_import, "route")
    assert item["route"]["name"] == "Lake loop"
    assert round(item["route"]["distanceM"]) == 1_112


async def test_the_report_says_that_a_file_was_damaged(client, job_context):
    file_import = await import_file(client, job_context, build_gpx()[:-500])

    [item] = await list_items(client, file_import, "imported")
    assert item["isDamaged"]


async def test_the_report_comes_in_pages(client, job_context):
    content = build_zip({f"{day}.gpx": build_daily_gpx(day) for day in range(3)})
    file_import = await import_file(client, job_context, content)
    [first_item] = await list_items(client, file_import, "imported", limit=1)

    items = await list_items(client, file_import, "imported", afterPosition=first_item["position"])

    assert [item["name"] for item in items] == ["1.gpx", "0.gpx"]


async def test_another_users_report_is_not_found(client, other_client):
    import_id = await upload_file(client, build_gpx())

    response = await other_client.get(f"/imports/{import_id}/items?outcome=imported")

    assert response.status_code == 404


async def test_an_upload_may_exceed_the_usual_body_limit(client):
    response = await client.post("/imports?fileName=a.zip", files={"file": bytes(21 * 1024**2)})

    assert response.status_code == 202


async def test_an_upload_over_its_own_limit_is_refused(client):
    headers = {"Content-Length": str(2 * 1024**3)}

    response = await client.post("/imports?fileName=a.zip", files={"file": b"x"}, headers=headers)

    assert response.status_code == 413


async def test_unfinished_uploads_have_a_total_limit(client, monkeypatch):
    monkeypatch.setattr(limits, "MAX_QUEUED_BYTES", 15)
    await upload_file(client, bytes(10))

    response = await client.post("/imports?fileName=a.zip", files={"file": bytes(10)})

    assert response.json()["code"] == "import_queue_full"
