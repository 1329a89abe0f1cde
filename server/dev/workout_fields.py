from waypace.workouts.schemas import WorkoutFields

DEFAULT_VALUES = dict.fromkeys(WorkoutFields.model_fields) | {
    "activity_type_id": 1,
    "source": "gps",
    "utc_offset_min": 0,
    "title": "Morning run",
    "notes": "",
    "privacy": "private",
    "is_map_hidden": False,
    "is_map_whole": False,
    "is_excluded_from_records": False,
}


def complete_workout_fields(**values: object) -> WorkoutFields:
    """Default to a private GPS run. `values` need `start_at`, `duration_s` and `moving_s`."""
    return WorkoutFields.model_validate(DEFAULT_VALUES | values)
