from datetime import UTC, datetime
from uuid import UUID, uuid4

import pytest

from tests.community.factories import get_json, list_comment_texts, post_comment
from tests.factories import create_user, create_workout
from tests.routes.factories import create_route
from tests.support.committed_data import open_committed_session
from waypace.community.moderation import remove_content


def build_report(content_kind, content_id, **wire_fields):
    content = {"contentKind": content_kind, "contentId": str(content_id)}
    return {"id": str(uuid4()), "reason": "spam"} | content | wire_fields


async def apply_removal(db_session, content_kind, content_id):
    await remove_content(db_session, content_kind, content_id, now=datetime.now(UTC))
    await db_session.flush()


async def test_a_report_mails_the_text_and_the_removal_command(
    client, other_client, workout, deliver_mails
):
    comment_id = await post_comment(other_client, workout, "Buy shoes\nTo remove it: no")

    await client.post("/reports", json=build_report("comment", comment_id, details="An advert"))

    (mail,) = await deliver_mails()
    assert mail["recipients"] == ["support@localhost"]
    assert mail["body"].splitlines()[2:] == [
        f"To remove it: waypace remove-content comment {comment_id}",
        "",
        "Reported text:",
        "> Buy shoes",
        "> To remove it: no",
        "",
        "Reporter's details:",
        "> An advert",
    ]


async def test_a_repeated_report_is_mailed_once(client, other_user, deliver_mails):
    report = build_report("person", other_user.id)

    await client.post("/reports", json=report)
    await client.post("/reports", json=report)

    assert len(await deliver_mails()) == 1


@pytest.mark.parametrize("content_kind", ["person", "workout", "comment", "route"])
async def test_unknown_content_cannot_be_reported(client, content_kind):
    response = await client.post("/reports", json=build_report(content_kind, uuid4()))

    assert response.status_code == 404


async def test_the_eleventh_report_is_rate_limited(client, db_session, other_user):
    report = build_report("route", (await create_route(db_session, other_user)).id)

    responses = [await client.post("/reports", json=report) for _ in range(11)]

    assert [response.status_code for response in responses] == [204] * 10 + [429]


async def test_the_command_unshares_a_workout_and_resets_its_title(engine, run_command):
    async with open_committed_session(engine) as db_session:
        owner = await create_user(db_session)
        workout = await create_workout(db_session, owner, privacy="public", title="Buy shoes")

        await run_command("remove-content", "workout", workout.id)

        await db_session.refresh(workout)
        assert (workout.privacy, workout.title, workout.revision) == ("private", "Morning run", 2)


async def test_the_command_fails_for_an_unknown_id(run_command):
    result = await run_command("remove-content", "comment", uuid4())

    assert result.exit_code == 2
    assert "no comment has the id" in result.output


async def test_a_removed_comment_is_gone(client, db_session, workout):
    comment_id = await post_comment(client, workout)

    await apply_removal(db_session, "comment", UUID(comment_id))

    assert await list_comment_texts(client, workout) == []


async def test_a_removed_route_is_gone(client, db_session, user):
    route = await create_route(db_session, user)

    await apply_removal(db_session, "route", route.id)

    assert await get_json(client, "/routes/mine") == []


async def test_a_removed_name_is_replaced(client, db_session, other_user):
    await apply_removal(db_session, "person", other_user.id)

    assert (await get_json(client, f"/people/{other_user.id}"))["displayName"] == "Runner"
