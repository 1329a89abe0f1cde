"""Moves a user's live sessions into the past, then has the worker apply the timeouts."""

from datetime import timedelta
from uuid import UUID

import typer
from sqlalchemy import create_engine, update

from dev.settings import DevSettings
from waypace.kit.database import build_psycopg_url
from waypace.kit.jobs.celery_app import create_celery_app
from waypace.live.models import LiveSession
from waypace.live.tasks import TIMEOUT_JOB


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
    create_celery_app(settings).send_task(TIMEOUT_JOB.name)


if __name__ == "__main__":
    typer.run(main)
