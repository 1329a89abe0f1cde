"""Tells apart those who try passwords and codes, so that a guesser uses up only their own limit."""

import hmac
import ipaddress
import secrets
from contextlib import suppress
from typing import NamedTuple

from fastapi import Request

from waypace.auth.digests import sign_text
from waypace.kit.rate_limit import get_client_address
from waypace.kit.settings import Settings
from waypace.users.models import User

# One subscriber holds a whole network of this size.
IPV6_PREFIX_LENGTH = 64


class Requester(NamedTuple):
    key: str
    # The request has a device token of this account.
    is_known_device: bool


def create_device_token(user: User, settings: Settings, *, nonce: str | None = None) -> str:
    """Revoking the user's tokens also invalidates this one."""
    nonce = nonce or secrets.token_hex(8)
    return f"{nonce}.{sign_text(f'device:{user.id}:{user.token_version}:{nonce}', settings)}"


def identify_requester(
    request: Request, device_token: str | None, user: User | None, settings: Settings
) -> Requester:
    if user is not None and device_token and device_token.isascii():
        expected_token = create_device_token(user, settings, nonce=device_token.partition(".")[0])
        if hmac.compare_digest(device_token, expected_token):
            return Requester(device_token, is_known_device=True)
    return Requester(_get_client_network(request), is_known_device=False)


def _get_client_network(request: Request) -> str:
    address = get_client_address(request) or ""
    with suppress(ValueError):
        if not ipaddress.IPv6Address(address).ipv4_mapped:
            return str(ipaddress.ip_network((address, IPV6_PREFIX_LENGTH), strict=False))
    return address
