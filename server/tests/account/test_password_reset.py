import re
from datetime import timedelta

import pytest
import time_machine

from tests.account.api_requests import (
    EMAIL,
    NEW_PASSWORD,
    get_field_error,
    request_reset_code,
    sign_in,
)
from tests.support.table_scan import list_tables_matching
from waypace.account.tasks import delete_expired_credentials

INVALID_CODE_ERROR = {"status": 422, "field": "code", "code": "invalid_reset_code"}


@pytest.fixture
async def code(anonymous_client, user, deliver_mails):
    await request_reset_code(anonymous_client, " Ada@Example.com ")
    [mail] = await deliver_mails()
    return re.search(r"\d{6}", mail["body"])[0]


async def reset_password(client, code, email=EMAIL):
    body = {"email": email, "code": code, "newPassword": NEW_PASSWORD}
    return await client.post("/account/password-reset", json=body)


async def test_emailed_code_replaces_the_password(anonymous_client, code):
    await reset_password(anonymous_client, code)

    assert (await sign_in(anonymous_client, NEW_PASSWORD)).status_code == 200
    assert (await sign_in(anonymous_client)).status_code == 401


async def test_code_may_contain_spaces(anonymous_client, code):
    response = await reset_password(anonymous_client, f" {code[:3]} {code[3:]}\n")

    assert response.status_code == 200


async def test_reset_revokes_all_tokens(anonymous_client, client, tokens, code):
    await reset_password(anonymous_client, code)

    assert (await client.get("/me")).status_code == 401
    assert (await anonymous_client.post("/auth/refresh", json=tokens)).status_code == 401


async def test_code_is_single_use(anonymous_client, code):
    await reset_password(anonymous_client, code)

    response = await reset_password(anonymous_client, code)

    assert get_field_error(response) == INVALID_CODE_ERROR


@pytest.mark.parametrize(("age_min", "expected_status"), [(14, 200), (15, 422)])
async def test_code_is_valid_for_15_minutes(anonymous_client, code, age_min, expected_status):
    with time_machine.travel(timedelta(minutes=age_min)):
        response = await reset_password(anonymous_client, code)

    assert response.status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 422)])
async def test_code_allows_5_attempts(anonymous_client, code, failure_count, expected_status):
    for _ in range(failure_count):
        await reset_password(anonymous_client, "wrong")

    response = await reset_password(anonymous_client, code)

    assert response.status_code == expected_status


async def test_new_code_replaces_the_previous_one(anonymous_client, code):
    await request_reset_code(anonymous_client)

    response = await reset_password(anonymous_client, code)

    assert get_field_error(response) == INVALID_CODE_ERROR


async def test_unknown_address_gets_the_same_response(anonymous_client):
    response = await request_reset_code(anonymous_client, "unknown@example.com")

    assert response.status_code == 204


async def test_unknown_address_gets_no_mail(anonymous_client, deliver_mails):
    await request_reset_code(anonymous_client, "unknown@example.com")

    assert await deliver_mails() == []


async def test_unknown_address_fails_like_a_wrong_code(anonymous_client, code):
    response = await reset_password(anonymous_client, code, email="unknown@example.com")

    assert get_field_error(response) == INVALID_CODE_ERROR


async def test_fourth_code_request_is_rate_limited(anonymous_client):
    responses = [await request_reset_code(anonymous_client) for _ in range(4)]

    assert [response.status_code for response in responses] == [204, 204, 204, 429]


async def test_sent_code_is_in_no_table(db_session, code):
    # The lookbehind excludes the microseconds of timestamps.
    assert await list_tables_matching(db_session, rf"(?<!\.)\m{code}\M") == []


async def test_unsent_code_is_deleted_on_expiry(anonymous_client, user, db_session, deliver_mails):
    await request_reset_code(anonymous_client)

    with time_machine.travel(timedelta(minutes=15)):
        mails = await deliver_mails()

    assert mails == []
    assert await list_tables_matching(db_session, "Your code is") == []


@pytest.mark.parametrize(
    ("age_days", "expected_tables"), [(1, ["refresh_tokens", "users"]), (181, ["users"])]
)
@pytest.mark.usefixtures("code", "tokens")
async def test_expired_credentials_are_deleted(
    db_session, job_context, user, age_days, expected_tables
):
    with time_machine.travel(timedelta(days=age_days)):
        await delete_expired_credentials(job_context)

    assert await list_tables_matching(db_session, str(user.id)) == expected_tables
