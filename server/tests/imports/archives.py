"""Builds archives with an index, and reads them without a database."""

from pathlib import Path
from tempfile import TemporaryDirectory

from tests.imports.activity_files import build_zip
from waypace.imports.inspection import iterate_file_items

STRAVA_HEADER = (
    "Activity ID,Activity Date,Activity Name,Activity Type,Activity Description,"
    "Elapsed Time,Distance,Activity Gear,Filename,Elapsed Time,Moving Time,Distance\n"
)


def build_strava_row(
    *,
    date="May 4, 2026, 7:00:00 AM",
    name="Park loop",
    sport="Run",
    elapsed_s=600,
    distance_m=2400,
    gear="",
    path="",
):
    cells = [101, date, name, sport, "", elapsed_s, "", gear, path, "", elapsed_s, distance_m]
    return ",".join(f'"{cell}"' for cell in cells) + "\n"


def read_archive(contents_by_name):
    """Return each item's fields, or its refusal reason."""
    with TemporaryDirectory() as directory:
        path = Path(directory) / "archive.zip"
        path.write_bytes(build_zip(contents_by_name))
        return [
            getattr(item, "fields", None) or item.reason for _, item in iterate_file_items(path)
        ]
