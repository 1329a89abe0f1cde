"""Writes a small zip of generated GPX files, to try the import screens with."""

from datetime import UTC, datetime, timedelta
from math import cos, sin, tau
from pathlib import Path
from zipfile import ZIP_DEFLATED, ZipFile

import typer

FIRST_START_AT = datetime(2025, 6, 2, 6, 0, tzinfo=UTC)
RUN_TITLES = ("Harbour loop", "Park tempo", "Easy by the river")
POINT_COUNT = 180
POINT_INTERVAL = timedelta(seconds=10)


def build_loop_gpx(name: str, lobe_count: int, start_at: datetime | None) -> str:
    """A loop of about 5 km, run in 30 minutes. Without `start_at` it has no times."""
    points = []
    for index in range(POINT_COUNT + 1):
        angle = tau * index / POINT_COUNT
        radius = 0.007 * (1 + 0.15 * sin(lobe_count * angle))
        position = (
            f'lat="{60.17 + radius * sin(angle):.6f}" lon="{24.94 + 2 * radius * cos(angle):.6f}"'
        )
        time = f"<time>{(start_at + index * POINT_INTERVAL).isoformat()}</time>" if start_at else ""
        points.append(f"<trkpt {position}>{time}</trkpt>")
    track = f"<name>{name}</name><type>running</type><trkseg>{''.join(points)}</trkseg>"
    return f'<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1"><trk>{track}</trk></gpx>'


def main(output_path: Path) -> None:
    with ZipFile(output_path, "w", ZIP_DEFLATED) as archive:
        for day, title in enumerate(RUN_TITLES):
            gpx = build_loop_gpx(title, day + 2, FIRST_START_AT + timedelta(days=day))
            archive.writestr(f"activities/{day}.gpx", gpx)
        archive.writestr("activities/broken.fit", "not a FIT file")
        archive.writestr("routes/1.gpx", build_loop_gpx("Island circuit", 5, None))


if __name__ == "__main__":
    typer.run(main)
