import pytest

from waypace.exports.archive_format import (
    ArchivedDynamics,
    ArchivedFields,
    ArchivedMetrics,
    ArchivedOrigins,
    ArchivedTrim,
)
from waypace.form_tips.schemas import RunningDynamics
from waypace.workouts.schemas import ValueOrigins, WorkoutFields, WorkoutMetrics, WorkoutTrim


@pytest.mark.parametrize(
    ("archive_model", "api_model"),
    [
        (ArchivedFields, WorkoutFields),
        (ArchivedMetrics, WorkoutMetrics),
        (ArchivedOrigins, ValueOrigins),
        (ArchivedTrim, WorkoutTrim),
        (ArchivedDynamics, RunningDynamics),
    ],
)
def test_the_archive_has_every_field_of_a_workout(archive_model, api_model):
    assert api_model.model_fields.keys() - archive_model.model_fields.keys() == set()
