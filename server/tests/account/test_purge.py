"""These tests read the schema from PostgreSQL, so they cover every table that a migration adds."""

import pytest

from tests.account.api_requests import delete_account, request_reset_code, send_support_message
from tests.factories import build_straight_track, create_workout
from tests.support.table_scan import list_tables_matching, reflect_tables
from waypace.account.tasks import purge_deleted_accounts

TABLES_WITHOUT_USER_DATA = {"alembic_version", "deleted_sessions", "sync_state"}


async def store_user_data(db_session, settings, user):
    """Return a regex that matches every identifier of `user` and of their workout."""
    track = build_straight_track(distance_m=1_200)
    workout = await create_workout(db_session, user, track=track, privacy="public")
    upload_path = settings.upload_directory / str(user.id) / "imports" / "run.gpx"
    upload_path.parent.mkdir(parents=True)
    upload_path.touch()
    return f"{user.id}|{user.email}|{workout.id}"


def list_cascading_tables(tables, parent_names):
    """Return `parent_names` and the tables that a deletion from them cascades into."""
    table_names = parent_names | {
        table.name
        for table in tables
        for key in table.foreign_key_constraints
        if key.ondelete == "CASCADE" and key.referred_table.name in parent_names
    }
    if table_names == parent_names:
        return table_names
    return list_cascading_tables(tables, table_names)


@pytest.mark.usefixtures("tokens")
async def test_no_row_of_the_user_remains(client, db_session, job_context, user, deliver_mails):
    pattern = await store_user_data(db_session, job_context.settings, user)
    await request_reset_code(client)
    await send_support_message(client)
    assert "workout_tracks" in await list_tables_matching(db_session, pattern)
    await delete_account(client)

    await purge_deleted_accounts(job_context)
    await deliver_mails()

    assert await list_tables_matching(db_session, pattern) == []


async def test_no_file_of_the_user_remains(client, db_session, job_context, settings, user):
    await store_user_data(db_session, settings, user)
    await delete_account(client)

    await purge_deleted_accounts(job_context)

    assert list(settings.upload_directory.rglob("*")) == []


async def test_other_users_keep_their_rows_and_files(
    client, other_user, db_session, job_context, settings
):
    pattern = await store_user_data(db_session, settings, other_user)
    expected_tables = await list_tables_matching(db_session, pattern)
    await delete_account(client)

    await purge_deleted_accounts(job_context)

    assert await list_tables_matching(db_session, pattern) == expected_tables
    assert len(list(settings.upload_directory.rglob("run.gpx"))) == 1


async def test_deleting_a_user_cascades_into_every_table(db_session):
    tables = await reflect_tables(db_session)

    cascading_names = list_cascading_tables(tables, {"users"})

    assert {table.name for table in tables} - cascading_names == TABLES_WITHOUT_USER_DATA


async def test_no_foreign_key_blocks_the_purge_or_keeps_a_row_of_the_user(db_session):
    invalid_keys = [
        key.name
        for table in await reflect_tables(db_session)
        for key in table.foreign_key_constraints
        if key.ondelete != "CASCADE"
        and (key.ondelete != "SET NULL" or key.referred_table.name == "users")
    ]

    assert invalid_keys == []


async def test_every_user_id_column_has_a_foreign_key(db_session):
    unconstrained_columns = [
        str(column)
        for table in await reflect_tables(db_session)
        for column in table.columns
        if column.name.endswith(("user_id", "owner_id")) and not column.foreign_keys
    ]

    assert unconstrained_columns == []
