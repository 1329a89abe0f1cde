"""The digests under which tokens and codes are stored."""

import hashlib
import hmac

from waypace.kit.settings import Settings


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def sign_text(text: str, settings: Settings) -> str:
    key = settings.signing_secret.get_secret_value().encode()
    return hmac.digest(key, text.encode(errors="replace"), "sha256").hex()
