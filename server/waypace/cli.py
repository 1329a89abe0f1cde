"""The `waypace` operator command.

A command imports the rest of the server only when it runs, so that `import-map` does not hold it in
memory beside the graph builder.
"""

import typer

from waypace.imports.commands import app as imports_commands
from waypace.kit.settings import DatabaseSettings
from waypace.maps.commands import app as maps_commands
from waypace.moderation.commands import app as moderation_commands
from waypace.premium.commands import app as premium_commands

app = typer.Typer(help="Operate a Waypace server.", no_args_is_help=True, add_completion=False)
app.add_typer(moderation_commands)
app.add_typer(imports_commands)
app.add_typer(maps_commands)
app.add_typer(premium_commands)


@app.command("migrate")
def run_migrations() -> None:
    """Bring the database at DATABASE_URL to the current schema."""
    from waypace.migrations.runner import upgrade_database

    upgrade_database(DatabaseSettings().database_url)


@app.command("reset-sync-epoch")
def reset_sync_epoch() -> None:
    """Make phones upload what a restored disk snapshot or physical backup lacks."""
    from sqlalchemy import NullPool, create_engine

    from waypace.kit.database import build_psycopg_url
    from waypace.sync.epoch import RESET_SYNC_EPOCH_STATEMENT

    database_url = build_psycopg_url(DatabaseSettings().database_url)
    with create_engine(database_url, poolclass=NullPool).begin() as connection:
        connection.execute(RESET_SYNC_EPOCH_STATEMENT)
