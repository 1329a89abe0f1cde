from datetime import UTC, datetime

import pytest

from tests.community.factories import create_follow, get_json
from tests.factories import create_user, create_workout
from tests.support.table_scan import list_tables_matching
from waypace.account.service import mark_account_deleted
from waypace.account.tasks import purge_deleted_accounts


@pytest.fixture
def purge_accounts(db_session, job_context):
    async def purge_accounts(*users):
        for user in users:
            await mark_account_deleted(db_session, user, now=datetime.now(UTC))
        await db_session.flush()
        await purge_deleted_accounts(job_context)

    return purge_accounts


@pytest.fixture
async def third_client(shared_challenge, create_client, db_session):
    """A member who joined after `other_user`."""
    client = create_client(await create_user(db_session))
    await shared_challenge.join(client)
    return client


async def test_the_creators_total_and_comments_are_hidden_before_the_purge(
    shared_challenge, client, other_client, db_session, user
):
    await create_workout(db_session, user)
    await shared_challenge.post_comment(client)

    await mark_account_deleted(db_session, user, now=datetime.now(UTC))

    progress = (await get_json(other_client, shared_challenge.url))["progress"]
    assert (progress["teamTotal"], progress["commentCount"]) == (0, 0)


async def test_the_earliest_member_succeeds_the_creator(
    shared_challenge, other_client, third_client, user, purge_accounts
):
    await purge_accounts(user)

    assert (await get_json(other_client, shared_challenge.url))["isCreator"]
    assert not (await get_json(third_client, shared_challenge.url))["isCreator"]


async def test_a_deleted_member_does_not_succeed_the_creator(
    shared_challenge, third_client, user, other_user, purge_accounts
):
    await purge_accounts(user, other_user)

    assert (await get_json(third_client, shared_challenge.url))["isCreator"]


async def test_a_transferred_challenge_has_no_row_of_its_creator(
    shared_challenge, client, db_session, user, purge_accounts
):
    await shared_challenge.post_comment(client)

    await purge_accounts(user)

    assert await list_tables_matching(db_session, str(user.id)) == []


async def test_the_creators_link_stays_revoked(
    shared_challenge, anonymous_client, user, purge_accounts
):
    await purge_accounts(user)

    assert (await anonymous_client.get(f"/c/{shared_challenge.invite_token}")).status_code == 404


async def test_a_challenge_that_nobody_joined_is_purged_with_its_creator(
    challenge, client, db_session, user, other_user, purge_accounts
):
    await create_follow(db_session, other_user, user)
    (await client.put(f"{challenge.url}/members/{other_user.id}")).raise_for_status()

    await purge_accounts(user)

    assert await list_tables_matching(db_session, challenge.id) == []


async def test_a_purged_member_leaves_the_standings(
    shared_challenge, client, other_user, purge_accounts
):
    await purge_accounts(other_user)

    assert len(await shared_challenge.list_standings(client)) == 1
