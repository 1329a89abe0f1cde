import gpxpy
import pytest

from tests.factories import build_straight_track, build_workout_fields, create_user, create_workout
from tests.imports.uploads import import_file
from tests.routes.factories import build_polyline, create_route
from waypace.workouts.trim import get_metrics


@pytest.fixture
def export_workout(client, db_session, user):
    async def create_and_export(**fields):
        fields = {"track": build_straight_track()} | fields
        workout = await create_workout(db_session, user, **fields)
        return await client.get(f"/workouts/{workout.id}/gpx")

    return create_and_export


async def test_a_pause_starts_a_new_segment(export_workout):
    track = build_straight_track(distance_m=16, segment_index=[0, 0, 0, 1, 1])

    [gpx_track] = gpxpy.parse((await export_workout(track=track)).text).tracks

    assert [len(segment.points) for segment in gpx_track.segments] == [3, 2]


async def test_a_title_stays_text(export_workout):
    response = await export_workout(title="</name> & \x01<b>")

    assert gpxpy.parse(response.text).tracks[0].name == "</name> & <b>"


async def test_foot_cadence_is_written_per_leg(export_workout):
    response = await export_workout(track=build_straight_track(distance_m=4, cadence=[170, 170]))

    assert "<gpxtpx:cad>85</gpxtpx:cad>" in response.text


async def test_trimmed_points_are_left_out(export_workout):
    original_metrics = get_metrics(build_workout_fields())
    trim = {"start_offset_s": 0, "end_offset_s": 100, "original_metrics": original_metrics}

    response = await export_workout(duration_s=100, trim=trim)

    assert gpxpy.parse(response.text).get_points_no() == 101


async def test_an_exported_workout_is_not_imported_back(export_workout, client, job_context):
    response = await export_workout()

    file_import = await import_file(client, job_context, response.content)

    assert file_import["counts"] == {"imported": 0, "merged": 0, "route": 0, "skipped": 1}


async def test_a_workout_without_positions_has_no_gpx(export_workout):
    assert (await export_workout(track=None)).status_code == 404


async def test_only_the_owner_exports_a_public_workout(client, db_session):
    owner = await create_user(db_session)
    workout = await create_workout(
        db_session, owner, privacy="public", track=build_straight_track()
    )

    assert (await client.get(f"/workouts/{workout.id}/gpx")).status_code == 404


async def test_a_route_exports_its_polyline(client, db_session, user):
    route = await create_route(db_session, user, polyline=build_polyline((0, 0), (100, 0)))

    gpx = gpxpy.parse((await client.get(f"/routes/{route.id}/gpx")).text)

    assert [point.latitude for point in gpx.walk(only_points=True)] == [60, 60.0009]


async def test_another_users_private_route_is_not_found(client, other_user, db_session):
    route = await create_route(db_session, other_user, privacy="private")

    assert (await client.get(f"/routes/{route.id}/gpx")).status_code == 404
