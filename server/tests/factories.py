"""Builders that every feature's tests share. A test passes only the values that matter to it."""

from datetime import UTC, datetime
from uuid import uuid4

from dev.workout_fields import complete_workout_fields
from waypace.sync import workout_writes
from waypace.tracks.schemas import Track
from waypace.users.models import User
from waypace.workouts.metrics import calculate_track_metrics

START_AT = datetime(2026, 5, 4, 7, 0, tzinfo=UTC)
PREMIUM_UNTIL = datetime(2100, 1, 1, tzinfo=UTC)
METERS_PER_LATITUDE_DEGREE = 111_195.08


async def create_user(db_session, **overrides):
    defaults = {
        "email": f"{uuid4().hex}@example.com",
        "password_hash": "",
        "display_name": "Test Runner",
        "birth_year": 1990,
        "sex": "female",
        "weight_kg": 60,
        "height_cm": 170,
    }
    user = User(**defaults | overrides)
    db_session.add(user)
    await db_session.flush()
    return user


def build_straight_track(
    *, distance_m=1_000, speed_mps=4, start_at=START_AT, start_lat=60.17, start_lng=24.94, **columns
):
    """A track due north with one point per second."""
    seconds = range(round(distance_m / speed_mps) + 1)
    defaults = {name: [None] * len(seconds) for name in Track.model_fields} | {
        "altitude_source": "gps",
        "distance_m": columns.pop("device_distances_m", None),
        "t": [round(start_at.timestamp() + second) * 1000 for second in seconds],
        "segment_index": [0] * len(seconds),
        "lat": [start_lat + second * speed_mps / METERS_PER_LATITUDE_DEGREE for second in seconds],
        "lng": [start_lng] * len(seconds),
    }
    return Track(**defaults | columns)


def build_workout_fields(**overrides):
    defaults = {
        "start_at": START_AT,
        "duration_s": 1_800,
        "moving_s": overrides.get("duration_s", 1_800),
        "distance_m": 5_000,
    }
    return complete_workout_fields(**defaults | overrides)


def build_track_fields(track, **overrides):
    """The fields of a workout whose totals are those of `track`."""
    metrics = calculate_track_metrics(
        track,
        activity_type_id=overrides.get("activity_type_id", 1),
        duration_s=round((track.t[-1] - track.t[0]) / 1000),
    )
    start_at = datetime.fromtimestamp(track.t[0] / 1000, UTC)
    return build_workout_fields(**dict(metrics) | {"start_at": start_at} | overrides)


async def create_tracked_workout(db_session, user, track, **overrides):
    return await create_workout(
        db_session, user, track=track, **dict(build_track_fields(track, **overrides))
    )


async def create_workout(db_session, user, *, track=None, updated_at=START_AT, **overrides):
    workout = await workout_writes.create_workout(
        db_session,
        user,
        workout_id=uuid4(),
        fields=build_workout_fields(**overrides),
        track=track,
        updated_at=updated_at,
    )
    await db_session.flush()
    return workout


def build_mutation(kind="create", *, workout_id=None, updated_at=None, track=None, **wire_fields):
    """A sync mutation as JSON. `wire_fields` are camelCase and are not validated."""
    return {
        "kind": kind,
        "mutationId": str(uuid4()),
        "workoutId": str(workout_id or uuid4()),
        "updatedAt": (updated_at or datetime.now(UTC)).isoformat(),
        "workout": build_workout_fields().model_dump(mode="json", by_alias=True) | wire_fields,
        "track": track and track.model_dump(by_alias=True),
    }


async def push_mutations(client, *mutations):
    response = await client.post("/workouts/sync", json={"mutations": mutations})
    return response.raise_for_status().json()["results"]


async def list_workouts(client):
    return (await client.get("/workouts/newest")).json()
