"""test/domain/trackVectors.test.ts checks the app against the same file."""

import json
from datetime import datetime
from pathlib import Path

import pytest

from tests.imports.activity_files import analyze_file
from waypace.exports.gpx import build_workout_gpx
from waypace.imports.stages.stage4_personalize import personalize_item
from waypace.tracks.schemas import Track
from waypace.users.models import User
from waypace.workouts.metrics import calculate_workout_metrics
from waypace.workouts.models import Workout
from waypace.workouts.schemas import WorkoutMetrics

VECTORS = json.loads(Path(__file__).with_name("vectors.json").read_bytes())
LONG_VECTOR = json.loads(Path(__file__).with_name("long_vector.json").read_bytes())


def build_user(athlete):
    return User(
        sex=athlete["sex"],
        weight_kg=athlete["weightKg"],
        birth_year=athlete["birthYear"],
        time_zone="UTC",
    )


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["name"])
def test_metrics_match_the_shared_vector(vector):
    user = build_user(vector["athlete"])

    metrics = calculate_workout_metrics(
        Track.model_validate(vector["track"]),
        user,
        activity_type_id=vector["workout"]["activityTypeId"],
        start_at=datetime.fromisoformat(vector["workout"]["startAt"]),
        duration_s=vector["workout"]["durationS"],
    )

    assert metrics.model_dump(by_alias=True, exclude_defaults=True) == vector["expected"]


def test_an_imported_gpx_file_matches_the_long_vector():
    workout = Workout(activity_type_id=1, title="Run")
    gpx = build_workout_gpx(workout, Track.model_validate(LONG_VECTOR["track"]))

    [item] = analyze_file(gpx.encode())
    fields = personalize_item(item, build_user(LONG_VECTOR["athlete"])).fields

    assert (
        WorkoutMetrics.model_validate(dict(fields)).model_dump(by_alias=True, exclude_defaults=True)
        == LONG_VECTOR["expected"]
    )
