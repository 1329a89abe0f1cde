from alembic import context
from sqlalchemy import NullPool, create_engine

from waypace.kit.database import build_psycopg_url
from waypace.kit.metadata import load_metadata
from waypace.kit.settings import DatabaseSettings

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(build_psycopg_url(database_url), poolclass=NullPool).begin() as connection:
    context.configure(connection=connection, target_metadata=load_metadata())
    context.run_migrations()
