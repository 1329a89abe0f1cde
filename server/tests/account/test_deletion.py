from tests.account.api_requests import EMAIL, PASSWORD, delete_account, get_field_error, sign_in


async def test_wrong_password_deletes_nothing(client):
    response = await delete_account(client, "wrong")

    assert get_field_error(response) == {
        "status": 422,
        "field": "currentPassword",
        "code": "wrong_password",
    }
    assert (await client.get("/me")).status_code == 200


async def test_access_ends_before_the_purge(client, anonymous_client, tokens):
    await delete_account(client)

    assert (await client.get("/me")).status_code == 401
    assert (await anonymous_client.post("/auth/refresh", json=tokens)).status_code == 401
    assert (await sign_in(anonymous_client)).status_code == 401


async def test_address_can_register_again_before_the_purge(client, anonymous_client):
    await delete_account(client)

    response = await anonymous_client.post(
        "/auth/register", json={"email": EMAIL, "password": PASSWORD}
    )

    assert response.status_code == 201


async def test_confirmation_goes_to_the_former_address(client, deliver_mails):
    await delete_account(client)

    [mail] = await deliver_mails()

    assert mail["recipients"] == ["ada@example.com"]
