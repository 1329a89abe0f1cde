"""Imports the files of a directory and compares their totals with its manifest.json."""

import asyncio
import json
from datetime import datetime
from pathlib import Path
from typing import Any

import typer
from sqlalchemy.ext.asyncio import AsyncSession

from checks.app_analysis import check_app_analysis
from checks.lap_comparison import compare_laps, read_stated_laps
from dev.databases import create_temporary_database
from waypace.activities.catalog import ACTIVITY_TYPES_BY_ID
from waypace.imports.models import ImportItem
from waypace.imports.pipeline import import_item, read_entry
from waypace.imports.stages.stage1_unpack import UploadReader
from waypace.imports.stages.stage3_analyze import AnalyzedItem, AnalyzedWorkout
from waypace.imports.stages.stage4_personalize import personalize_item
from waypace.kit.database import open_transaction
from waypace.migrations.runner import migrate_database
from waypace.sync.incoming_workout import IncomingWorkout
from waypace.users.models import User

ManifestEntry = dict[str, Any]

# Metric name and tolerance, by manifest key. The tolerances cover rounding only.
COMPARED_TOTALS = {
    "distanceM": ("distance_m", 0.1),
    "timerS": ("moving_s", 0.5),
    "elapsedS": ("duration_s", 0.5),
    "ascentM": ("elev_gain_m", 0.1),
    "avgHr": ("avg_hr", 0.5),
    # The manifest has the cadence as stored: per leg, and without its fractional part.
    "avgCadence": ("avg_cadence", 1),
}


def compare_workout(workout: AnalyzedWorkout, expected: ManifestEntry) -> list[str]:
    actual = dict(workout.metrics)
    if ACTIVITY_TYPES_BY_ID[workout.activity_type_id].is_on_foot and actual["avg_cadence"]:
        actual["avg_cadence"] /= 2
    differences = [
        f"{key} is {actual[name]}, expected {expected[key]}"
        for key, (name, tolerance) in COMPARED_TOTALS.items()
        if expected[key] is not None and abs((actual[name] or 0) - expected[key]) > tolerance
    ]
    if abs(workout.start_at - datetime.fromisoformat(expected["startAt"])).total_seconds() >= 1:
        differences.append(f"startAt is {workout.start_at}, expected {expected['startAt']}")
    return differences


def compare_file(
    entry: ManifestEntry, items: list[AnalyzedItem], report: list[ImportItem]
) -> list[str]:
    if entry["startAt"] is None:
        is_expected = all(
            item.outcome == "route" or item.skip_reason == "no_date" for item in report
        )
        return [] if is_expected else ["expected a route or a refusal with no_date"]
    workouts = [item for item in items if isinstance(item, AnalyzedWorkout)]
    sessions = [item for item in entry.get("sessions", [entry]) if item["sport"] != "transition"]
    if len(workouts) != len(sessions):
        return [f"got {len(workouts)} workouts, expected {len(sessions)}"]
    return [
        difference
        for workout, session in zip(workouts, sessions, strict=True)
        for difference in compare_workout(workout, session)
    ]


async def check_files(
    db_session: AsyncSession, directory: Path, manifest: list[ManifestEntry]
) -> bool:
    """Return whether every file matches `manifest`, and passes `check_app_analysis`."""
    user = User(
        email="check@example.com", password_hash="", sex="male", weight_kg=75, birth_year=1985
    )
    db_session.add(user)
    await db_session.flush()
    failure_count = 0
    named_workouts: list[tuple[str, IncomingWorkout]] = []
    for index, entry in enumerate(manifest):
        reader = UploadReader(directory / entry["file"], entry["file"])
        items = [
            item for upload_entry in reader.iterate_entries() for item in read_entry(upload_entry)
        ]
        report = [await import_item(db_session, user, item, entry["file"]) for item in items]
        named_workouts += [
            (entry["file"], workout)
            for item in items
            if isinstance(workout := personalize_item(item, user), IncomingWorkout)
        ]
        differences = compare_file(entry, items, report)
        workouts = [item for item in items if isinstance(item, AnalyzedWorkout)]
        stated_laps = read_stated_laps(directory / entry["file"])
        differences += compare_laps(stated_laps, workouts, len(entry.get("sessions", [entry])))
        lap_count = sum(len(workout.laps or []) for workout in workouts)
        # The manifest marks a duplicate pair by naming each file in the other's note.
        is_duplicate_expected = any(other["file"] in entry["note"] for other in manifest[:index])
        is_duplicate = any(item.workout_id and item.outcome != "imported" for item in report)
        if is_duplicate != is_duplicate_expected:
            differences.append(f"is_duplicate is {is_duplicate}")
        outcomes = ", ".join(item.skip_reason or item.outcome for item in report)
        outcomes += f", {lap_count} laps" if lap_count else ""
        print("FAIL" if differences else "ok  ", f"{entry['file']}: {outcomes}", *differences)
        failure_count += bool(differences)
    print(
        f"{len(manifest) - failure_count} of {len(manifest)} files match the manifest.", flush=True
    )
    return await asyncio.to_thread(check_app_analysis, named_workouts, user) and failure_count == 0


async def check_directory(
    database_url: str, directory: Path, manifest: list[ManifestEntry]
) -> bool:
    async with open_transaction(database_url) as db_session:
        return await check_files(db_session, directory, manifest)


def main(directory: Path) -> None:
    manifest = json.loads((directory / "manifest.json").read_bytes())
    with create_temporary_database() as database_url:
        migrate_database(database_url)
        has_passed = asyncio.run(check_directory(database_url, directory, manifest))
    raise typer.Exit(0 if has_passed else 1)


if __name__ == "__main__":
    typer.run(main)
