from datetime import UTC, datetime
from uuid import UUID, uuid4

from tests.community.factories import get_json, list_comment_texts, post_comment
from tests.factories import create_user, create_workout
from tests.routes.factories import create_route
from tests.support.committed_data import open_committed_session
from waypace.moderation.service import remove_content


async def apply_removal(db_session, content_kind, content_id):
    await remove_content(db_session, content_kind, content_id, now=datetime.now(UTC))
    await db_session.flush()


async def test_the_command_unshares_a_workout_and_resets_its_title(engine, run_command):
    async with open_committed_session(engine) as db_session:
        owner = await create_user(db_session)
        workout = await create_workout(db_session, owner, privacy="public", title="Buy shoes")

        await run_command("remove-content", "workout", workout.id)

        await db_session.refresh(workout)
        assert workout.privacy == "private"
        assert workout.title == "Morning run"
        assert workout.revision == 2


async def test_the_command_fails_for_an_unknown_id(run_command):
    result = await run_command("remove-content", "comment", uuid4())

    assert result.exit_code == 2
    assert "no comment has the id" in result.output


async def test_a_removed_comment_is_not_listed(client, db_session, workout):
    comment_id = await post_comment(client, workout)

    await apply_removal(db_session, "comment", UUID(comment_id))

    assert await list_comment_texts(client, workout) == []


async def test_a_removed_route_is_not_listed(client, db_session, user):
    route = await create_route(db_session, user)

    await apply_removal(db_session, "route", route.id)

    assert await get_json(client, "/routes/mine") == []


async def test_a_removed_name_is_replaced(client, db_session, other_user):
    await apply_removal(db_session, "person", other_user.id)

    assert (await get_json(client, f"/people/{other_user.id}"))["displayName"] == "Runner"
