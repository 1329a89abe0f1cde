"""test/domain/trackVectors.test.ts checks the app against the same file."""

import json
from datetime import datetime
from pathlib import Path

import pytest

from waypace.tracks.schemas import Track
from waypace.users.models import User
from waypace.workouts.metrics import calculate_workout_metrics

VECTORS = json.loads(Path(__file__).with_name("vectors.json").read_bytes())


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["name"])
def test_metrics_match_the_shared_vector(vector):
    athlete = vector["athlete"]
    user = User(sex=athlete["sex"], weight_kg=athlete["weightKg"], birth_year=athlete["birthYear"])

    metrics = calculate_workout_metrics(
        Track.model_validate(vector["track"]),
        user,
        activity_type_id=vector["workout"]["activityTypeId"],
        start_at=datetime.fromisoformat(vector["workout"]["startAt"]),
        duration_s=vector["workout"]["durationS"],
    )

    assert metrics.model_dump(by_alias=True) == vector["expected"]
