from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from tests.imports.uploads import import_file
from waypace.exports.tasks import build_account_export

TEMPLATE_URL = f"/workout-templates/{uuid4()}"
REPEAT = {"kind": "fast", "distanceM": 1_000, "speedRange": {"minMps": 3.8, "maxMps": 3.9}}


def save_template(client, name="Club", *, age_s=0, repeat_count=6, steps=(REPEAT,)):
    updated_at = datetime.now(UTC) - timedelta(seconds=age_s)
    blocks = [{"repeatCount": repeat_count, "steps": steps}]
    body = {"name": name, "blocks": blocks, "updatedAt": updated_at.isoformat()}
    return client.put(TEMPLATE_URL, json=body)


async def list_names(client):
    return [template["name"] for template in (await client.get("/workout-templates")).json()]


async def test_the_later_edit_wins_whichever_arrives_last(client):
    await save_template(client, "First", age_s=600)
    await save_template(client, "Third", age_s=60)
    await save_template(client, "Second", age_s=300)

    assert await list_names(client) == ["Third"]


async def test_a_queued_edit_does_not_restore_a_deleted_template(client):
    await save_template(client, age_s=60)
    await client.delete(TEMPLATE_URL)

    await save_template(client)

    assert await list_names(client) == []


async def test_another_account_neither_sees_nor_deletes_it(client, other_client):
    await save_template(client)

    await other_client.delete(TEMPLATE_URL)

    assert (await list_names(client), await list_names(other_client)) == (["Club"], [])


@pytest.mark.parametrize(
    "values",
    [
        {"steps": [REPEAT | {"durationS": 60}]},
        {"steps": [REPEAT | {"speedRange": {"minMps": 4, "maxMps": 3}}]},
        {"steps": [REPEAT] * 5, "repeat_count": 41},
    ],
    ids=["two sizes", "reversed range", "too many steps"],
)
async def test_an_impossible_template_is_refused(client, values):
    assert (await save_template(client, **values)).status_code == 422


async def export_archive(client, job_context):
    await build_account_export(job_context, (await client.post("/me/export")).json()["id"])
    return (await client.get("/me/export/archive")).content


async def test_an_account_archive_restores_it(client, other_client, job_context):
    await save_template(client)

    await import_file(other_client, job_context, await export_archive(client, job_context))

    [original] = (await client.get("/workout-templates")).json()
    [restored] = (await other_client.get("/workout-templates")).json()
    assert (restored["name"], restored["blocks"]) == ("Club", original["blocks"])


async def test_an_account_archive_restores_no_deleted_template(client, other_client, job_context):
    await save_template(client)
    await client.delete(TEMPLATE_URL)

    await import_file(other_client, job_context, await export_archive(client, job_context))

    assert await list_names(other_client) == []
