"""Requests that the account tests share."""

import re

EMAIL = "ada@example.com"
PASSWORD = "correct horse"
NEW_PASSWORD = "battery staple"


async def sign_in(client, password=PASSWORD):
    return await client.post("/auth/session", json={"email": EMAIL, "password": password})


async def request_reset_code(client, email=EMAIL):
    return await client.post("/account/reset-code", json={"email": email})


async def delete_account(client, password=PASSWORD):
    return await client.post("/account/deletion", json={"currentPassword": password})


async def send_support_message(client, **overrides):
    defaults = {
        "topic": "sync",
        "message": "My run is missing.",
        "appVersion": "1.2.0",
        "modelName": "Pixel 9",
        "operatingSystem": "Android 16",
    }
    return await client.post("/support/messages", json=defaults | overrides)


def read_code(mail):
    return re.search(r"Your code is (\d+)", mail["body"])[1]


def get_field_error(response):
    [field_error] = response.json()["fieldErrors"]
    return {
        "status": response.status_code,
        "field": field_error["field"],
        "code": field_error["code"],
    }
