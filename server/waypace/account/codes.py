"""Random, single-use codes that prove access to a mailbox."""

import hmac
import secrets
import string
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Annotated, NamedTuple
from uuid import UUID

from fastapi import Depends
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.account.models import CodePurpose, EmailCode
from waypace.auth.digests import sign_text
from waypace.kit.dependencies import AppSettings, DbSession
from waypace.kit.errors import InvalidFieldError, RateLimitedError
from waypace.kit.rate_limit import AppRateLimiter
from waypace.users.models import User

CODE_LIFETIME = timedelta(minutes=15)
MAX_ATTEMPT_COUNT = 5
CODE_LIMITS_PER_REQUESTER = ("3/5 minutes", "10/day")
# Each code allows more guesses. Refusing more codes would lock the owner out, so they get longer.
SHORT_CODE_LIMIT_PER_EMAIL = "10/day"
SHORT_CODE_LENGTH = 6
LONG_CODE_LENGTH = 12


class CodeScope(NamedTuple):
    purpose: CodePurpose
    email: str
    requester_key: str


@dataclass(frozen=True)
class EmailCodes:
    db_session: DbSession
    settings: AppSettings
    rate_limiter: AppRateLimiter

    async def count_request(self, scope: CodeScope) -> None:
        for limit in CODE_LIMITS_PER_REQUESTER:
            await self.rate_limiter.enforce_limit(limit, action="request_code", subject=scope)

    async def issue_code(self, user_id: UUID, scope: CodeScope) -> str:
        """Return a new code, which replaces the same requester's previous one."""
        length = await self._choose_length(scope.email)
        code = "".join(secrets.choice(string.digits) for _ in range(length))
        values = {
            "email": scope.email,
            "code_hash": self._hash_code(user_id, scope.purpose, code),
            "requester_attempt_count": 0,
            "other_attempt_count": 0,
            "expires_at": datetime.now(UTC) + CODE_LIFETIME,
        }
        key = {
            "user_id": user_id,
            "purpose": scope.purpose,
            "requester_hash": self._hash_requester(scope),
        }
        await self.db_session.execute(
            insert(EmailCode)
            .values(key | values)
            .on_conflict_do_update(index_elements=list(key), set_=values)
        )
        return code

    async def require_code(self, user: User | None, scope: CodeScope, code: str) -> User:
        """Return `user` if `code` is right. An unknown user fails as a wrong code does."""
        stored_codes = await self.db_session.scalars(
            select(EmailCode)
            .filter_by(user_id=user.id if user else None, purpose=scope.purpose, email=scope.email)
            .where(EmailCode.expires_at > datetime.now(UTC))
            .order_by(EmailCode.requester_hash)
            .with_for_update()
        )
        if user is None or not any(
            self._count_attempt(stored, scope, code) for stored in stored_codes
        ):
            # Raising rolls the transaction back, and the failed attempt must stay counted.
            await self.db_session.commit()
            message = "code is wrong, used or expired"
            raise InvalidFieldError("code", message, code="invalid_reset_code")
        return user

    def _count_attempt(self, stored: EmailCode, scope: CodeScope, code: str) -> bool:
        """Return whether the attempt is allowed and right."""
        if stored.requester_hash == self._hash_requester(scope):
            attempt_count = stored.requester_attempt_count = stored.requester_attempt_count + 1
        else:
            attempt_count = stored.other_attempt_count = stored.other_attempt_count + 1
        code_hash = self._hash_code(stored.user_id, scope.purpose, code)
        return attempt_count <= MAX_ATTEMPT_COUNT and hmac.compare_digest(
            stored.code_hash, code_hash
        )

    async def _choose_length(self, email: str) -> int:
        try:
            await self.rate_limiter.enforce_limit(
                SHORT_CODE_LIMIT_PER_EMAIL, action="issue_short_code", subject=email
            )
        except RateLimitedError:
            return LONG_CODE_LENGTH
        return SHORT_CODE_LENGTH

    def _hash_code(self, user_id: UUID, purpose: CodePurpose, code: str) -> str:
        """The hash is keyed, because an unkeyed hash of six digits is reversed by enumeration."""
        return sign_text(f"{purpose}_code:{user_id}:{code}", self.settings)

    def _hash_requester(self, scope: CodeScope) -> str:
        return sign_text(f"requester:{scope.requester_key}", self.settings)


AppEmailCodes = Annotated[EmailCodes, Depends()]


async def find_pending_email(db_session: AsyncSession, user_id: UUID) -> str | None:
    """The address to which the user's latest confirmation code was sent."""
    query = select(EmailCode.email).filter_by(user_id=user_id, purpose="confirm")
    return (await db_session.scalars(query)).one_or_none()


async def revoke_codes(db_session: AsyncSession, user_id: UUID) -> None:
    await db_session.execute(delete(EmailCode).filter_by(user_id=user_id))
