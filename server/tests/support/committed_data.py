from contextlib import asynccontextmanager

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.users.models import User


@asynccontextmanager
async def open_committed_session(engine):
    """A session whose every flush is visible to other processes. All users are deleted on exit."""
    autocommit_engine = engine.execution_options(isolation_level="AUTOCOMMIT")
    try:
        async with AsyncSession(autocommit_engine, expire_on_commit=False) as db_session:
            yield db_session
    finally:
        async with engine.begin() as connection:
            await connection.execute(delete(User))
