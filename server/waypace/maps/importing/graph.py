"""Builds Valhalla's routing graph in a child process, which returns its memory when it exits."""

import shutil
import subprocess
import tarfile
from collections.abc import Callable
from pathlib import Path

import valhalla

from waypace.maps.importing.errors import MapImportError
from waypace.maps.valhalla_config import (
    GRAPH_ARCHIVE_NAME,
    GRAPH_DIRECTORY_NAME,
    prepare_config_file,
)

BUILD_PROGRAM_PATH = valhalla.PYVALHALLA_DIR / "bin" / "valhalla_build_tiles"
# The first and last stage of each run. Progress is reported between runs.
STAGE_RANGES = (("initialize", "parsenodes"), ("constructedges", "build"), ("enhance", "cleanup"))


def build_graph(
    extract_path: Path, directory: Path, report_progress: Callable[[float], None]
) -> None:
    config_path = prepare_config_file(directory)
    for run_count, (first_stage, last_stage) in enumerate(STAGE_RANGES, start=1):
        options = ["--config", str(config_path), "--start", first_stage, "--end", last_stage]
        result = subprocess.run(
            [BUILD_PROGRAM_PATH, *options, extract_path.resolve()],
            cwd=directory,
            capture_output=True,
            text=True,
            check=False,
        )
        if result.returncode != 0:
            raise MapImportError(
                "the routing graph could not be built "
                f"(exit status {result.returncode}): {result.stderr.strip()}"
            )
        report_progress(run_count / len(STAGE_RANGES))
    archive_graph(directory)


def archive_graph(directory: Path) -> None:
    """Valhalla memory-maps an archive, so that all threads and processes share its pages."""
    graph_directory = directory / GRAPH_DIRECTORY_NAME
    with tarfile.open(directory / GRAPH_ARCHIVE_NAME, "w", format=tarfile.USTAR_FORMAT) as archive:
        for tile_path in sorted(graph_directory.rglob("*.gph")):
            archive.add(tile_path, tile_path.relative_to(graph_directory))
    shutil.rmtree(graph_directory)
