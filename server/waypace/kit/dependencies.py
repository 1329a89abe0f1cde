"""The settings and the transaction of a request."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.kit.database import SessionFactory
from waypace.kit.settings import Settings


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


AppSettings = Annotated[Settings, Depends(get_settings)]


async def get_db_session(request: Request) -> AsyncIterator[AsyncSession]:
    """A handler may commit early, to return its connection to the pool before a long wait."""
    session_factory: SessionFactory = request.app.state.session_factory
    async with session_factory() as db_session:
        yield db_session
        await db_session.commit()


# scope="function" commits before the response is sent, so a failed commit is not reported as 200.
DbSession = Annotated[AsyncSession, Depends(get_db_session, scope="function")]
