from waypace.workouts.models import Workout
from waypace.workouts.schemas import WorkoutFields


def is_from_device(workout: Workout | WorkoutFields) -> bool:
    """False for what the user typed or recorded on the phone. Two of those are never merged."""
    return workout.source == "import" or workout.device_name is not None
