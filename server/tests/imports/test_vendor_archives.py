import json
import tracemalloc

import pytest

from tests.factories import START_AT
from tests.imports.activity_files import (
    FIT_START,
    TEN_MINUTES,
    build_fit,
    build_gpx,
    build_tcx,
    build_tcx_lap,
    build_zip,
    calculate_lat,
    encode_fit_records,
)
from tests.imports.archives import read_archive
from waypace.imports.indexes import apple_health

START_MS = START_AT.timestamp() * 1000
APPLE_INDEX_PATH = "apple_health_export/export.xml"
APPLE_ROUTE = '<WorkoutRoute><FileReference path="/workout-routes/{}.gpx"/></WorkoutRoute>'


def build_garmin_index(*summaries):
    index = json.dumps([{"summarizedActivitiesExport": summaries}])
    return {"DI_CONNECT/DI-Connect-Fitness/me_0_summarizedActivities.json": index}


def build_apple_workout(children="", attributes=""):
    return (
        '<Workout workoutActivityType="HKWorkoutActivityTypeRunning" duration="10" '
        'durationUnit="min" startDate="2026-05-04 10:00:00 +0300" '
        f'endDate="2026-05-04 10:10:00 +0300" {attributes}>{children}</Workout>'
    )


def build_apple_heart_rate(time, bpm):
    return (
        '<Record type="HKQuantityTypeIdentifierHeartRate" unit="count/min" '
        f'startDate="2026-05-04 {time} +0300" endDate="2026-05-04 {time} +0300" value="{bpm}"/>'
    )


def read_apple_export(body, **routes):
    files = {f"apple_health_export/workout-routes/{name}.gpx": gpx for name, gpx in routes.items()}
    return read_archive({APPLE_INDEX_PATH: f"<HealthData>{body}</HealthData>"} | files)


def test_a_garmin_title_reaches_the_file_with_its_start():
    summary = {"name": "Espoo Running", "startTimeGmt": START_MS, "duration": 600_000}
    fit = build_fit(encode_fit_records(), time_created=FIT_START + 3)

    [workout] = read_archive(build_garmin_index(summary) | {"Part1.zip": build_zip({"9.fit": fit})})

    assert (workout.title, workout.distance_m) == ("Espoo Running", 2400)


def test_a_manual_garmin_activity_is_a_workout():
    summary = {
        "activityType": "treadmill_running",
        "startTimeGmt": START_MS,
        "startTimeLocal": START_MS - 4 * 3_600_000,
        "duration": 1_800_000,
        "distance": 500_000,
    }

    [workout] = read_archive(build_garmin_index(summary))

    assert (workout.activity_type_id, workout.distance_m, workout.moving_s) == (6, 5000, 1800)
    assert workout.utc_offset_min == -240


def test_a_garmin_row_without_a_start_is_reported():
    assert read_archive(build_garmin_index({"name": "Run"})) == ["unreadable_row"]


def test_an_older_apple_workout_states_its_totals_as_attributes():
    body = build_apple_workout(attributes='totalDistance="1.5" totalDistanceUnit="mi"')

    [workout] = read_apple_export(body)

    assert workout.distance_m == 2414


def test_apple_heart_rate_records_join_their_workout():
    readings = [("09:50:00", 70), ("10:00:00", 140), ("10:00:05", 140), ("10:00:10", 140)]
    records = "".join(build_apple_heart_rate(*reading) for reading in readings)

    [workout] = read_apple_export(records + build_apple_workout())

    assert workout.hr_histogram == {"140": 10}


def test_an_apple_pause_adds_no_distance():
    events = (
        '<WorkoutEvent type="HKWorkoutEventTypePause" date="2026-05-04 10:02:00 +0300"/>'
        '<WorkoutEvent type="HKWorkoutEventTypeResume" date="2026-05-04 10:07:00 +0300"/>'
    )

    [workout] = read_apple_export(
        build_apple_workout(events + APPLE_ROUTE.format("a")), a=build_gpx()
    )

    assert workout.distance_m == 1200


def test_an_apple_route_in_two_files_is_one_workout():
    body = build_apple_workout(APPLE_ROUTE.format("a") + APPLE_ROUTE.format("b"))

    [workout] = read_apple_export(body, a=build_gpx([0, 150, 300]), b=build_gpx([450, 600]))

    assert workout.distance_m == 2400


@pytest.mark.parametrize("chunk_bytes", [7, 100])
def test_an_apple_workout_may_span_several_chunks(monkeypatch, chunk_bytes):
    monkeypatch.setattr(apple_health, "CHUNK_BYTES", chunk_bytes)
    empty_element = build_apple_workout().replace("></Workout>", "/>")

    workouts = read_apple_export(empty_element + build_apple_workout("<MetadataEntry/>") * 2)

    assert [workout.moving_s for workout in workouts] == [600, 600, 600]


def test_a_large_apple_export_is_not_held_in_memory(tmp_path):
    path = tmp_path / "export.xml"
    filler = build_apple_heart_rate("09:00:00", 70).replace("HeartRate", "StepCount") * 200_000
    path.write_text(f"<HealthData>{filler}{build_apple_workout()}</HealthData>")

    tracemalloc.start()
    rows = apple_health.read_apple_health_rows(lambda: path.open("rb"))
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert len(rows) == 1
    assert peak_bytes < path.stat().st_size / 4


def test_a_google_fit_session_gives_its_file_the_sport():
    session = {
        "fitnessActivity": "biking.road",
        "startTime": "2026-05-04T07:00:00Z",
        "endTime": "2026-05-04T07:10:00Z",
        "duration": "590.5s",
        "aggregate": [{"metricName": "com.google.distance.delta", "floatValue": 2450.0}],
    }
    files = {
        "Takeout/Fit/All Sessions/2026-05-04T10_00_00+03_00_BIKING.json": json.dumps(session),
        "Takeout/Fit/Activities/a.tcx": build_tcx(build_tcx_lap(TEN_MINUTES)),
    }

    [workout] = read_archive(files)

    assert (workout.activity_type_id, workout.distance_m, workout.avg_hr) == (4, 2450, 150)


def build_older_polar_exercise():
    times = {
        second: f"2026-05-04T10:{second // 60:02}:{second % 60:02}.000" for second in TEN_MINUTES
    }
    route = [
        {"dateTime": time, "latitude": calculate_lat(second), "longitude": 24.94}
        for second, time in times.items()
    ]
    heart_rates = [{"dateTime": time, "value": 150} for time in times.values()]
    return {
        "timezoneOffset": 180,
        "duration": "PT600.000S",
        "sport": "TRAIL_RUNNING",
        "samples": {"heartRate": heart_rates, "recordedRoute": route},
    }


def build_newer_polar_exercise():
    points = [
        {"elapsedMillis": second * 1000, "latitude": calculate_lat(second), "longitude": 24.94}
        for second in TEN_MINUTES
    ]
    heart_rates = {"type": "HEART_RATE", "intervalMillis": 1000, "values": ["NaN"] + [150] * 600}
    return {
        "timezoneOffsetMinutes": 180,
        "durationMillis": 600_000,
        "sport": {"id": "27"},
        "samples": {"samples": [heart_rates]},
        "routes": {"route": {"wayPoints": points}},
    }


@pytest.mark.parametrize("build_exercise", [build_older_polar_exercise, build_newer_polar_exercise])
def test_a_polar_session_is_a_workout(build_exercise):
    session = {"exercises": [build_exercise() | {"startTime": "2026-05-04T10:00:00.000"}]}

    [workout] = read_archive({"training-session-2026-05-04-1.json": json.dumps(session)})

    assert (workout.activity_type_id, workout.distance_m, workout.avg_hr) == (5, 2400, 150)
    assert workout.start_at == START_AT
