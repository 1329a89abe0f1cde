from tests.account.api_requests import NEW_PASSWORD, PASSWORD, get_field_error, sign_in


async def change_password(client, *, current_password=PASSWORD, refresh_token=""):
    body = {
        "currentPassword": current_password,
        "newPassword": NEW_PASSWORD,
        "refreshToken": refresh_token,
    }
    return await client.post("/account/password-change", json=body)


async def test_new_password_replaces_the_old_one(client, anonymous_client):
    await change_password(client)

    assert (await sign_in(anonymous_client, NEW_PASSWORD)).status_code == 200
    assert (await sign_in(anonymous_client)).status_code == 401


async def test_wrong_current_password_is_a_field_error(client):
    response = await change_password(client, current_password="wrong")

    assert get_field_error(response) == {
        "status": 422,
        "field": "currentPassword",
        "code": "wrong_password",
    }


async def test_only_the_calling_phone_stays_signed_in(client, anonymous_client, tokens):
    other_tokens = (await sign_in(anonymous_client)).json()

    await change_password(client, refresh_token=tokens["refreshToken"])

    assert (await anonymous_client.post("/auth/refresh", json=tokens)).status_code == 200
    assert (await anonymous_client.post("/auth/refresh", json=other_tokens)).status_code == 401


async def test_user_is_notified_by_mail(client, deliver_mails):
    await change_password(client)

    [mail] = await deliver_mails()

    assert mail["headers"]["Subject"] == "Your Waypace password was changed"


async def test_eleventh_password_check_is_rate_limited(client):
    for _ in range(10):
        await change_password(client, current_password="wrong")

    response = await change_password(client)

    assert response.status_code == 429


async def test_a_retry_succeeds_without_a_second_mail(client, tokens, deliver_mails):
    await change_password(client, refresh_token=tokens["refreshToken"])
    access_token = (await client.post("/auth/refresh", json=tokens)).json()["accessToken"]
    client.headers["Authorization"] = f"Bearer {access_token}"

    response = await change_password(client, refresh_token=tokens["refreshToken"])

    assert response.status_code == 204
    assert len(await deliver_mails()) == 1
