import io
import json
from zipfile import ZipFile

import pytest

from tests.factories import build_straight_track, create_workout, list_workouts
from tests.imports.activity_files import build_zip
from tests.imports.uploads import import_file, list_items
from tests.photos.uploads import upload_photo
from tests.released.fixture_files import FIXTURE_DIRECTORY
from tests.routes.factories import post_route
from waypace.exports.account_tables import OWNER_COLUMNS_BY_TABLE
from waypace.exports.tasks import build_account_export
from waypace.imports.restoring.tables import RESTORED_TABLE_NAMES

RELEASED_ARCHIVE = (FIXTURE_DIRECTORY / "account_archive_1.zip").read_bytes()
DERIVED_TABLES = {"best_efforts", "run_measurements", "import_fingerprints"}
TABLES_ABOUT_OTHER_USERS = {
    "challenges",
    "challenge_members",
    "follows",
    "blocks",
    "likes",
    "comments",
    "reports",
    "notifications",
}
TABLES_RESTORED_FROM_FILES = {"photos"}
TABLES_OF_ONE_ACCOUNT = {
    "subscriptions",
    "devices",
    "live_sessions",
    "live_trail_points",
    "file_imports",
    "import_items",
}


def replace_in_table(table_name, **values):
    with ZipFile(io.BytesIO(RELEASED_ARCHIVE)) as archive:
        contents = {name: archive.read(name) for name in archive.namelist()}
    rows = json.loads(contents[f"account/{table_name}.json"])
    changed_rows = json.dumps([row | values for row in rows])
    return build_zip(contents | {f"account/{table_name}.json": changed_rows})


async def export_account(client, job_context):
    await build_account_export(job_context, (await client.post("/me/export")).json()["id"])
    return (await client.get("/me/export/archive")).raise_for_status().content


async def list_names(client, file_import, outcome):
    return [item["name"] for item in await list_items(client, file_import, outcome)]


async def get_plan(client):
    return (await client.get("/plans/current")).raise_for_status().json()


@pytest.fixture
async def file_import(client, job_context):
    return await import_file(client, job_context, RELEASED_ARCHIVE)


def test_every_exported_table_is_restored_or_has_a_reason():
    omitted_tables = (
        OWNER_COLUMNS_BY_TABLE.keys() - RESTORED_TABLE_NAMES - TABLES_RESTORED_FROM_FILES
    )

    assert omitted_tables == DERIVED_TABLES | TABLES_ABOUT_OTHER_USERS | TABLES_OF_ONE_ACCOUNT


async def test_the_report_lists_what_was_restored(client, file_import):
    names = await list_names(client, file_import, "restored")

    assert names == ["settings", "routes", "shoes", "plans", "privacyZones", "nutrition"]


async def test_every_workouts_shoes_exist(client, file_import):
    used_ids = {workout["shoeId"] for workout in await list_workouts(client)} - {None}

    assert used_ids == {shoe["id"] for shoe in (await client.get("/shoes")).json()}


async def test_empty_settings_are_filled(client, file_import):
    profile = (await client.get("/me")).json()

    assert (profile["weeklyGoalM"], profile["voiceSettings"]["intervalKind"]) == (25_000, "time")


async def test_settings_that_the_user_has_are_kept(client, job_context):
    await client.put("/me", json={"weeklyGoalM": 40_000})

    await import_file(client, job_context, RELEASED_ARCHIVE)

    assert (await client.get("/me")).json()["weeklyGoalM"] == 40_000


async def test_premium_is_not_restored(client, file_import):
    assert (await client.get("/me")).json()["premiumUntil"] is None


async def test_the_plan_is_linked_to_the_restored_workouts(client, file_import):
    linked_ids = {session["workoutId"] for session in (await get_plan(client))["sessions"]} - {None}

    assert linked_ids
    assert linked_ids <= {workout["id"] for workout in await list_workouts(client)}


async def test_a_second_import_restores_nothing(client, job_context, file_import):
    assert (await import_file(client, job_context, RELEASED_ARCHIVE))["restoredCount"] == 0


async def test_another_account_gets_its_own_copies(client, other_client, job_context, file_import):
    archive = await export_account(client, job_context)

    other_import = await import_file(other_client, job_context, archive)

    assert other_import["restoredCount"] == file_import["restoredCount"]
    assert (await get_plan(other_client))["id"] != (await get_plan(client))["id"]


@pytest.mark.parametrize("url", ["/routes/mine", "/privacy-zones", "/workouts/newest?limit=50"])
async def test_an_archive_that_returns_through_another_account_doubles_nothing(
    client, other_client, job_context, file_import, url
):
    expected_rows = (await client.get(url)).raise_for_status().json()
    await import_file(other_client, job_context, await export_account(client, job_context))

    await import_file(client, job_context, await export_account(other_client, job_context))

    assert (await client.get(url)).json() == expected_rows


async def test_a_photo_that_returns_through_another_account_is_not_restored(
    client, other_client, job_context, db_session, user
):
    await upload_photo(client, (await create_workout(db_session, user)).id)
    await import_file(other_client, job_context, await export_account(client, job_context))

    archive = await export_account(other_client, job_context)

    assert (await import_file(client, job_context, archive))["restoredCount"] == 0


async def test_two_manual_entries_at_the_same_time_are_both_restored(
    client, other_client, job_context, db_session, user
):
    await create_workout(db_session, user, source="manual", title="Stretching")
    await create_workout(db_session, user, source="manual", title="Core")

    await import_file(other_client, job_context, await export_account(client, job_context))

    assert len(await list_workouts(other_client)) == 2


async def test_a_saved_route_of_ones_own_becomes_its_restored_copy(
    client, other_client, job_context
):
    route = await post_route(client, privacy="public")
    await client.post(f"/routes/{route['id']}/save")

    await import_file(other_client, job_context, await export_account(client, job_context))

    [saved_route] = (await other_client.get("/routes/saved")).json()
    [own_route] = (await other_client.get("/routes/mine")).json()
    assert saved_route["id"] == own_route["id"]


async def test_a_later_archive_links_its_new_workouts_to_the_restored_route(
    client, other_client, job_context, db_session, user
):
    route = await post_route(client)
    await import_file(other_client, job_context, await export_account(client, job_context))
    await create_workout(db_session, user, route_id=route["id"])

    await import_file(other_client, job_context, await export_account(client, job_context))

    [workout] = await list_workouts(other_client)
    [own_route] = (await other_client.get("/routes/mine")).json()
    assert workout["routeId"] == own_route["id"]


@pytest.mark.parametrize(
    ("table_name", "values", "expected_name"),
    [
        ("plan_sessions", {"kind": "sprint"}, "plans"),
        ("plans", {"target_date": "9999-01-01"}, "plans"),
        ("shoes", {"name": ""}, "shoes"),
        ("users", {"max_hr": 5}, "settings"),
        ("routes", {"polyline": 5, "workout_polyline": None}, "routes"),
    ],
)
async def test_an_invalid_row_refuses_only_its_group(
    client, job_context, table_name, values, expected_name
):
    file_import = await import_file(client, job_context, replace_in_table(table_name, **values))

    assert await list_names(client, file_import, "skipped") == [expected_name]
    assert file_import["restoredCount"] == 5


async def test_the_archive_completes_a_workout_that_arrived_as_gpx(
    client, other_client, job_context, db_session, user
):
    track = build_straight_track()
    original = await create_workout(db_session, user, track=track, notes="Windy", effort=6)
    gpx = (await client.get(f"/workouts/{original.id}/gpx")).content
    await import_file(other_client, job_context, gpx)

    await import_file(other_client, job_context, await export_account(client, job_context))

    [workout] = await list_workouts(other_client)
    assert (workout["effort"], workout["notes"], workout["source"]) == (6, "Windy", "gps")
