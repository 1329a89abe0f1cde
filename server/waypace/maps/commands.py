import sqlite3
from pathlib import Path
from typing import Annotated

import typer

from waypace.kit.settings import MapSettings
from waypace.maps.importing.errors import MapImportError
from waypace.maps.importing.region_import import import_region
from waypace.maps.regions import load_regions

app = typer.Typer()


@app.command("import-map")
def import_map(
    extract: Annotated[
        Path, typer.Argument(exists=True, dir_okay=False, help="An OpenStreetMap .osm.pbf file.")
    ],
    more_tiles: Annotated[
        list[Path] | None,
        typer.Argument(
            exists=True, dir_okay=False, metavar="[TILE]...", help="More tiles after --elevation."
        ),
    ] = None,
    elevation: Annotated[
        list[Path] | None,
        typer.Option(
            exists=True,
            dir_okay=False,
            metavar="TILE",
            help="SRTM tiles such as N49E008.hgt: plain, gzip or zip.",
        ),
    ] = None,
) -> None:
    """Import a region into MAP_DATA_DIRECTORY. It replaces the region of the same file name."""
    tile_paths = [*(elevation or []), *(more_tiles or [])]
    try:
        with typer.progressbar(length=100, label=f"Importing {extract.name}") as progress_bar:
            region_path = import_region(
                MapSettings(),
                extract,
                tile_paths,
                report_progress=lambda percent: progress_bar.update(percent - progress_bar.pos),
            )
    except (MapImportError, OSError, sqlite3.Error) as error:
        typer.echo(f"Error: {error}. No region was changed.", err=True)
        raise typer.Exit(1) from error
    typer.echo(f"Wrote {region_path}, {'with' if tile_paths else 'without'} elevation.")
    # This logs each other region that must be rebuilt.
    load_regions(MapSettings())
