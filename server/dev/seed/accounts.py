"""The test logins. The preview's control panel reads the same JSON file."""

import json
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from pathlib import Path

from sqlalchemy.ext.asyncio import AsyncSession

from waypace.auth.passwords import hash_password
from waypace.premium.service import grant_premium
from waypace.users.models import User
from waypace.users.schemas import UserUpdate

ACCOUNT_AGE = timedelta(weeks=61)
TEST_LOGINS = json.loads((Path(__file__).parents[3] / "dev" / "testLogins.json").read_text())


@dataclass(frozen=True)
class SeedAccounts:
    premium_user: User
    free_user: User


def _get_local_time_zone() -> str:
    """This machine's offset as an IANA name, whose sign is inverted. The app sends the real one."""
    utc_offset = datetime.now(UTC).astimezone().utcoffset() or timedelta()
    return f"Etc/GMT{-round(utc_offset / timedelta(hours=1)):+d}"


async def _create_account(db_session: AsyncSession, login_name: str) -> User:
    login = TEST_LOGINS[login_name]
    user = User(
        email=login["email"],
        password_hash=await hash_password(login["password"]),
        time_zone=_get_local_time_zone(),
        created_at=datetime.now(UTC) - ACCOUNT_AGE,
        **UserUpdate.model_validate(login["profile"]).model_dump(exclude_unset=True),
    )
    db_session.add(user)
    await db_session.flush()
    return user


async def seed_accounts(db_session: AsyncSession) -> SeedAccounts:
    premium_user = await _create_account(db_session, "premium")
    await grant_premium(
        db_session, premium_user, duration=timedelta(days=365), now=datetime.now(UTC)
    )
    return SeedAccounts(premium_user, free_user=await _create_account(db_session, "free"))
