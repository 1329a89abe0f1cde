from tests.factories import create_workout
from tests.routes.factories import build_polyline, create_route
from waypace.exports.account_tables import OWNER_COLUMNS_BY_TABLE, build_table_queries
from waypace.kit.metadata import load_metadata

TABLES_IN_WORKOUT_FILES = {"workouts", "workout_tracks", "workout_dynamics", "workout_copies"}
CREDENTIAL_TABLES = {
    "friend_links",
    "refresh_tokens",
    "deleted_sessions",
    "email_codes",
    "outbox_mails",
}
TABLES_WITHOUT_CONTENT = {
    "sync_state",
    "applied_mutations",
    "workout_tombstones",
    "account_exports",
    "run_footprints",
    "run_map_cells",
}


def test_the_archive_covers_every_table_with_user_data():
    omitted_tables = load_metadata().tables.keys() - OWNER_COLUMNS_BY_TABLE.keys()

    assert omitted_tables == TABLES_IN_WORKOUT_FILES | CREDENTIAL_TABLES | TABLES_WITHOUT_CONTENT


async def test_no_table_exports_rows_of_another_user(db_session, user, other_user):
    encoded_polyline = build_polyline((0, 0), (2000, 0))
    await create_workout(
        db_session, other_user, privacy="public", summary_polyline=encoded_polyline
    )
    await create_route(db_session, other_user)

    table_names = [
        table_name
        for table_name, query in build_table_queries(user.id).items()
        for _row in await db_session.execute(query)
    ]

    assert table_names == ["users"]
