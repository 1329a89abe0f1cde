"""Short-lived signed access tokens and stored, revocable refresh tokens."""

import secrets
from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID

import jwt
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.auth.digests import hash_token
from waypace.auth.models import DeletedSession, RefreshToken
from waypace.auth.requesters import create_device_token
from waypace.auth.schemas import TokenResponse
from waypace.kit.errors import UnauthorizedError
from waypace.kit.settings import Settings
from waypace.users.models import User

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(days=180)
SIGNING_ALGORITHM = "HS256"


def _load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.signing_secret.get_secret_value(), SIGNING_ALGORITHM)


def create_access_token(user: User, settings: Settings) -> str:
    claims = {
        "sub": str(user.id),
        "ver": user.token_version,
        "exp": datetime.now(UTC) + ACCESS_TOKEN_LIFETIME,
    }
    return jwt.encode(claims, _load_signing_key(settings), SIGNING_ALGORITHM)


def decode_access_token(access_token: str, settings: Settings) -> dict[str, Any]:
    """Verify the signature and the expiry, but not revocation, and return the claims."""
    try:
        return jwt.decode(access_token, _load_signing_key(settings), [SIGNING_ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("access_token is invalid or expired") from error


async def authenticate_access_token(
    db_session: AsyncSession, access_token: str, settings: Settings
) -> User:
    claims = decode_access_token(access_token, settings)
    user = await db_session.get(User, UUID(claims["sub"]))
    if user is None or user.deleted_at is not None or user.token_version != claims["ver"]:
        raise UnauthorizedError("access_token was revoked")
    return user


async def issue_tokens(db_session: AsyncSession, user: User, settings: Settings) -> TokenResponse:
    refresh_token = secrets.token_urlsafe(32)
    db_session.add(
        RefreshToken(
            token_hash=hash_token(refresh_token),
            user_id=user.id,
            expires_at=datetime.now(UTC) + REFRESH_TOKEN_LIFETIME,
        )
    )
    return _build_token_response(user, refresh_token, settings)


def _build_token_response(user: User, refresh_token: str, settings: Settings) -> TokenResponse:
    return TokenResponse(
        access_token=create_access_token(user, settings),
        refresh_token=refresh_token,
        device_token=create_device_token(user, settings),
    )


async def refresh_access_token(
    db_session: AsyncSession, refresh_token: str, settings: Settings
) -> TokenResponse:
    """Extend `refresh_token` instead of rotating it, so a lost response signs nobody out."""
    now = datetime.now(UTC)
    stored_token = await db_session.get(
        RefreshToken, hash_token(refresh_token), with_for_update=True
    )
    if stored_token is None or stored_token.expires_at <= now:
        if await db_session.get(DeletedSession, hash_token(refresh_token)) is not None:
            raise UnauthorizedError("refresh_token's account was deleted", code="account_deleted")
        raise UnauthorizedError("refresh_token is unknown or expired")
    stored_token.expires_at = now + REFRESH_TOKEN_LIFETIME
    user = await db_session.get_one(User, stored_token.user_id)
    return _build_token_response(user, refresh_token, settings)


async def revoke_refresh_token(db_session: AsyncSession, refresh_token: str) -> None:
    token_hash = hash_token(refresh_token)
    await db_session.execute(delete(RefreshToken).where(RefreshToken.token_hash == token_hash))


async def revoke_all_tokens(
    db_session: AsyncSession, user: User, *, kept_refresh_token: str | None = None
) -> None:
    user.token_version += 1
    statement = delete(RefreshToken).where(RefreshToken.user_id == user.id)
    if kept_refresh_token is not None:
        statement = statement.where(RefreshToken.token_hash != hash_token(kept_refresh_token))
    await db_session.execute(statement)


async def record_deleted_sessions(db_session: AsyncSession, user_id: UUID) -> None:
    sessions = select(RefreshToken.token_hash, RefreshToken.expires_at).filter_by(user_id=user_id)
    await db_session.execute(
        insert(DeletedSession)
        .from_select(["token_hash", "expires_at"], sessions)
        .on_conflict_do_nothing()
    )
