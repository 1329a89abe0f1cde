"""Uses the pg_dump and pg_restore options of docs/deployment.md."""

import subprocess

from sqlalchemy import NullPool, create_engine, text

from dev.databases import create_temporary_database
from waypace.kit.database import build_psycopg_url
from waypace.sync.epoch import SYNC_EPOCH_QUERY


def connect_database(database_url):
    url = build_psycopg_url(database_url)
    return create_engine(url, poolclass=NullPool, isolation_level="AUTOCOMMIT").connect()


def read_sync_epoch(database_url):
    with connect_database(database_url) as connection:
        return connection.scalars(SYNC_EPOCH_QUERY).one()


def test_restoring_a_dump_changes_the_epoch(database_url, tmp_path):
    dump_path = tmp_path / "waypace.dump"
    subprocess.run(["pg_dump", "--format=custom", "--file", dump_path, database_url], check=True)

    with create_temporary_database() as restored_url:
        options = ["--no-owner", "--single-transaction", "--dbname", restored_url]
        subprocess.run(["pg_restore", *options, dump_path], check=True)

        assert read_sync_epoch(restored_url) != read_sync_epoch(database_url)


def test_vacuum_keeps_the_epoch(database_url):
    original_epoch = read_sync_epoch(database_url)

    with connect_database(database_url) as connection:
        connection.execute(text("VACUUM (FULL, FREEZE) sync_state"))

    assert read_sync_epoch(database_url) == original_epoch


async def test_reset_command_changes_the_epoch(database_url, run_command):
    original_epoch = read_sync_epoch(database_url)

    await run_command("reset-sync-epoch")

    assert read_sync_epoch(database_url) != original_epoch


async def test_phones_receive_the_epoch(client, database_url):
    response = await client.get("/workouts/changes")

    assert response.json()["syncEpoch"] == str(read_sync_epoch(database_url))
