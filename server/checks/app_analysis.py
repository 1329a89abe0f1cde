"""Hands imported workouts to the app's own splits and trim, which run in Node."""

import json
import subprocess
from pathlib import Path
from typing import Any

from waypace.sync.incoming_workout import IncomingWorkout
from waypace.tracks.schemas import Track
from waypace.users.models import User
from waypace.workouts.schemas import TimeRange, WorkoutFields
from waypace.workouts.trim import calculate_untrimmed_length_s, get_metrics, trim_workout

REPOSITORY_DIRECTORY = Path(__file__).parents[2]
TRIMMED_S = 10


def _build_case(name: str, fields: WorkoutFields, track: Track, user: User) -> dict[str, Any]:
    end_offset_s = calculate_untrimmed_length_s(fields, track) - TRIMMED_S
    kept_range = TimeRange(start_offset_s=0, end_offset_s=end_offset_s)
    server_trim = get_metrics(trim_workout(fields, track, kept_range, user))
    documents = {"fields": fields, "track": track, "range": kept_range, "serverTrim": server_trim}
    athlete = {"sex": user.sex, "weightKg": user.weight_kg, "birthYear": user.birth_year}
    return {"name": name, "athlete": athlete} | {
        key: document.model_dump(mode="json", by_alias=True) for key, document in documents.items()
    }


def check_app_analysis(named_workouts: list[tuple[str, IncomingWorkout]], user: User) -> bool:
    cases = [
        _build_case(name, workout.fields, workout.track, user)
        for name, workout in named_workouts
        if workout.track is not None and workout.fields.duration_s > TRIMMED_S
    ]
    command = ["npx", "tsx", "scripts/checkAnalyses.ts"]
    result = subprocess.run(
        command, input=json.dumps(cases), text=True, cwd=REPOSITORY_DIRECTORY, check=False
    )
    return result.returncode == 0
