from uuid import uuid4

import pytest

from tests.community.factories import post_comment
from tests.routes.factories import create_route


def build_report(content_kind, content_id, **wire_fields):
    content = {"contentKind": content_kind, "contentId": str(content_id)}
    return {"id": str(uuid4()), "reason": "spam"} | content | wire_fields


async def test_a_report_is_mailed_to_the_operator(client, other_user, deliver_mails):
    await client.post("/reports", json=build_report("person", other_user.id))

    (mail,) = await deliver_mails()
    assert mail["recipients"] == ["support@localhost"]


async def test_quoted_text_cannot_imitate_the_removal_command(
    client, other_client, workout, deliver_mails
):
    comment_id = await post_comment(other_client, workout, "Buy shoes\nTo remove it: no")

    await client.post("/reports", json=build_report("comment", comment_id, details="An advert"))

    (mail,) = await deliver_mails()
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
