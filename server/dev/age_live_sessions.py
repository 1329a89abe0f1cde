"""Moves a user's live sessions into the past, then has the worker apply the timeouts."""

from datetime import timedelta
from uuid import UUID

import typer
from sqlalchemy import create_engine, update

from dev.settings import DevSettings
from waypace.kit.database import build_psycopg_url
from waypace.kit.jobs.catalog import LIVE_TIMEOUT_JOB
from waypace.kit.jobs.publishing import JobPublisher
from waypace.live.models import LiveSession


def main(user_id: UUID, minutes: int) -> None:
    settings = DevSettings()
    age = timedelta(minutes=minutes)
    with create_engine(build_psycopg_url(settings.database_url)).begin() as connection:
        connection.execute(
            update(LiveSession)
            .where(LiveSession.user_id == user_id)
            .values(
                started_at=LiveSession.started_at - age,
                updated_at=LiveSession.updated_at - age,
                last_at=LiveSession.last_at - age,
            )
        )
    JobPublisher(settings).publish_job(LIVE_TIMEOUT_JOB)


if __name__ == "__main__":
    typer.run(main)
