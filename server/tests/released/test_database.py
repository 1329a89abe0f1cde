import re

import pytest
from sqlalchemy import select

from tests.released.fixture_files import (
    FIXTURE_DIRECTORY,
    read_json_fixture,
    select_released_fields,
)
from waypace.kit.metadata import load_metadata

RESPONSES = read_json_fixture("responses.json")
DUMP = (FIXTURE_DIRECTORY / "database_0011.sql").read_text()


@pytest.mark.parametrize("released", RESPONSES, ids=lambda released: released["url"])
async def test_the_api_returns_the_released_content(create_released_client, released):
    client = await create_released_client(released["email"])

    body = (await client.get(released["url"])).json()

    assert select_released_fields(body, released["body"]) == released["body"]


@pytest.mark.parametrize("table_name", re.findall(r"INSERT INTO public\.(\w+)", DUMP))
async def test_the_rows_of_every_released_table_load(db_session, table_name):
    rows = await db_session.execute(select(load_metadata().tables[table_name]))

    assert rows.all() != []


async def test_an_account_signs_in_with_its_password(anonymous_client):
    credentials = {"email": "aino@example.com", "password": "correct horse"}

    response = await anonymous_client.post("/auth/session", json=credentials)

    assert response.status_code == 200
