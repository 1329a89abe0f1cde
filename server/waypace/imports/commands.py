import json
from pathlib import Path
from typing import Annotated

import typer

app = typer.Typer()


@app.command("inspect-file")
def inspect_file(file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)]) -> None:
    """Print the workouts of a FIT, GPX, TCX, gzip or zip FILE as JSON. Needs no database."""
    from waypace.imports.errors import FileRefusedError
    from waypace.imports.inspection import inspect_workout, iterate_file_items
    from waypace.imports.schemas import OfferedRoute

    workouts = []
    for name, item in iterate_file_items(file):
        if isinstance(item, FileRefusedError):
            typer.echo(f"{name}: {item.reason}: {item}", err=True)
        elif isinstance(item, OfferedRoute):
            typer.echo(f"{name}: no_times: a track without times is offered as a route", err=True)
        else:
            workouts.append(inspect_workout(item).model_dump(mode="json", by_alias=True))
    if not workouts:
        raise typer.Exit(1)
    typer.echo(json.dumps(workouts, indent=2))
