from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.auth.passwords import verify_password
from waypace.kit.errors import InvalidFieldError, UnauthorizedError
from waypace.users.models import User
from waypace.users.schemas import EmailStatus


async def register_user(
    db_session: AsyncSession, *, email: str, password_hash: str, email_status: EmailStatus
) -> User:
    user = await db_session.scalar(
        insert(User)
        .values(email=email, password_hash=password_hash, email_status=email_status)
        .on_conflict_do_nothing(index_elements=[User.email])
        .returning(User)
    )
    if user is None:
        raise build_email_taken_error(await find_active_user(db_session, email))
    return user


def build_email_taken_error(holder: User | None) -> InvalidFieldError:
    error = InvalidFieldError("email", "email is already registered", code="email_taken")
    if holder is not None and holder.email_status == "unconfirmed":
        error.code = "email_claimable"
    return error


async def find_active_user(db_session: AsyncSession, email: str) -> User | None:
    query = select(User).where(User.email == email, User.deleted_at.is_(None))
    return (await db_session.scalars(query)).one_or_none()


async def check_password(db_session: AsyncSession, user: User | None, password: str) -> bool:
    """Commits `db_session` first, so that no connection is held while Argon2 runs."""
    password_hash = user.password_hash if user else None
    await db_session.commit()
    if not await verify_password(password, password_hash) or user is None:
        return False
    # The password may have been replaced, or the account deleted, during the wait.
    query = select(User).filter_by(id=user.id, password_hash=password_hash, deleted_at=None)
    return await db_session.scalar(query.execution_options(populate_existing=True)) is not None


async def authenticate_user(db_session: AsyncSession, user: User | None, password: str) -> User:
    if not await check_password(db_session, user, password) or user is None:
        raise UnauthorizedError("email or password is wrong", code="invalid_credentials")
    return user
