"""Every kind of viewer against every privacy setting, on every endpoint that returns user data."""

import re
from uuid import uuid4

import numpy as np
import polyline
import pytest
from sqlalchemy import delete, update

from tests.community.factories import create_follow, create_followee
from tests.factories import build_straight_track, create_user, create_workout
from tests.routes.factories import ORIGIN, build_polyline, post_route
from waypace.community.reactions import add_comment, add_like
from waypace.community.schemas import CommentCreate
from waypace.records.models import BestEffort
from waypace.routes.service import add_saved_route
from waypace.tracks.geo import calculate_haversine_m
from waypace.visibility.models import Block, PrivacyZone
from waypace.visibility.zones import load_zones
from waypace.workouts.models import Workout

ROLES = ["owner", "friend", "follower", "followee", "stranger", "blocked", "blocker", "signed_out"]
UNBLOCKED_ROLES = {"owner", "friend", "follower", "followee", "stranger"}
ROLES_BY_PRIVACY = {"public": UNBLOCKED_ROLES, "friends": {"owner", "friend"}, "private": {"owner"}}
LISTED = ROLES_BY_PRIVACY | {"private": set()}
IN_FEED = LISTED | {"public": {"owner", "friend", "follower"}}
OWNER_ONLY = dict.fromkeys(ROLES_BY_PRIVACY, ("owner",))
UNBLOCKED = dict.fromkeys(ROLES_BY_PRIVACY, UNBLOCKED_ROLES)
SEARCHABLE = dict.fromkeys(ROLES_BY_PRIVACY, UNBLOCKED_ROLES - {"owner"})
SUGGESTED = {"public": {"followee", "stranger"}, "friends": {"followee"}, "private": {"followee"}}
LINK_HOLDERS = dict.fromkeys(ROLES_BY_PRIVACY, ROLES)

# The URL, a text that only the owner's data puts in the response, and who receives it.
ENDPOINTS = [
    ("/feed", "Harbour run", IN_FEED),
    ("/people/{person_id}/workouts", "Harbour run", LISTED),
    ("/shared-workouts/{workout_id}", "Harbour run", ROLES_BY_PRIVACY),
    ("/shared-workouts/{workout_id}/comments", "Windy today", ROLES_BY_PRIVACY),
    ("/shared-workouts/{workout_id}/likes", "Third Person", ROLES_BY_PRIVACY),
    ("/workouts/changes", "Harbour run", OWNER_ONLY),
    ("/workouts/newest", "Harbour run", OWNER_ONLY),
    ("/workouts/{workout_id}/track", "segmentIndex", OWNER_ONLY),
    ("/workouts/{workout_id}/gpx", "trkpt", OWNER_ONLY),
    ("/workouts/{workout_id}/running-form", "", OWNER_ONLY),
    ("/records", "Harbour run", OWNER_ONLY),
    ("/notifications", "Windy today", OWNER_ONLY),
    ("/privacy-zones", "radiusM", OWNER_ONLY),
    ("/routes/{route_id}", "Harbour route", ROLES_BY_PRIVACY),
    ("/routes/{route_id}/gpx", "Harbour route", ROLES_BY_PRIVACY),
    ("/routes/saved", "Harbour route", ROLES_BY_PRIVACY),
    ("/routes/nearby?lat=60&lng=25", "Harbour route", LISTED),
    ("/routes/search?text=harbour", "Harbour route", LISTED),
    ("/routes/mine", "Harbour route", OWNER_ONLY),
    ("/shared-routes/{share_token}", "Harbour route", UNBLOCKED),
    ("/r/{share_token}", "Harbour route", LINK_HOLDERS),
    ("/people/{person_id}", "Olivia Owner", UNBLOCKED),
    ("/people/{person_id}/followers", "Third Person", UNBLOCKED),
    ("/people/{person_id}/followees", "Third Person", UNBLOCKED),
    ("/people/search?text=olivia", "Olivia Owner", SEARCHABLE),
    ("/people/suggestions", "Olivia Owner", SUGGESTED),
]
OWNER_ONLY_FIELDS = {
    "notes",
    "effort",
    "avgHr",
    "hrHistogram",
    "hr",
    "calories",
    "summaryPolyline",
    "t",
    "email",
    "weightKg",
    "heightCm",
    "birthYear",
    "sex",
    "maxHr",
    "shareUrl",
    "radiusM",
}
# It starts and ends at the origin, and passes it in the middle.
SUMMARY_POLYLINE = build_polyline((0, 0), (2000, 0), (0, 10), (-2000, 0), (0, 20))


async def create_viewer(db_session, owner, role):
    if role in ("owner", "signed_out"):
        return owner if role == "owner" else None
    viewer = await create_user(db_session)
    # The blocked pairs keep their follows, so that the block alone has to hide the data.
    if role in ("friend", "follower", "blocked", "blocker"):
        await create_follow(db_session, viewer, owner)
    if role in ("friend", "followee", "blocked", "blocker"):
        await create_follow(db_session, owner, viewer)
    if role == "blocked":
        db_session.add(Block(blocker_id=owner.id, blocked_id=viewer.id))
    if role == "blocker":
        db_session.add(Block(blocker_id=viewer.id, blocked_id=owner.id))
    return viewer


@pytest.fixture(params=ROLES_BY_PRIVACY)
def privacy(request):
    return request.param


@pytest.fixture
async def owner(db_session):
    return await create_user(db_session, display_name="Olivia Owner")


@pytest.fixture
async def workout(db_session, owner, privacy):
    workout = await create_workout(
        db_session,
        owner,
        track=build_straight_track(distance_m=1_100, start_lat=ORIGIN[0], start_lng=ORIGIN[1]),
        title="Harbour run",
        privacy=privacy,
        summary_polyline=SUMMARY_POLYLINE,
    )
    third_user = await create_followee(db_session, owner, display_name="Third Person")
    await create_follow(db_session, third_user, owner)
    await add_like(db_session, workout, third_user.id)
    comment = CommentCreate(id=uuid4(), text="Windy today")
    await add_comment(db_session, workout, third_user.id, comment)
    return workout


@pytest.fixture
async def route(create_client, owner, privacy):
    client = create_client(owner)
    route = await post_route(
        client, name="Harbour route", privacy=privacy, polyline=SUMMARY_POLYLINE, isFromWorkout=True
    )
    return (await client.put(f"/routes/{route['id']}/link")).json()


@pytest.fixture
async def client(db_session, create_client, owner, route, role):
    viewer = await create_viewer(db_session, owner, role)
    if viewer:
        await add_saved_route(db_session, route_id=route["id"], user_id=viewer.id)
    return create_client(viewer)


@pytest.fixture
async def responses(client, owner, workout, route):
    path_params = {
        "person_id": owner.id,
        "workout_id": workout.id,
        "route_id": route["id"],
        "share_token": route["ownerDetails"]["shareUrl"].rpartition("/")[2],
    }
    return {url: await client.get(url.format(**path_params)) for url, _, _ in ENDPOINTS}


def list_json_objects(responses):
    """Return the objects at every depth. The JSON parser passes each to `object_hook`."""
    json_objects = []
    for response in responses.values():
        if response.headers["content-type"] == "application/json":
            response.json(object_hook=json_objects.append)
    return json_objects


def list_points(responses):
    points = []
    for json_object in list_json_objects(responses):
        for segment in (json_object.get("polyline") or "").split():
            points += polyline.decode(segment)
        if "startLat" in json_object:
            points.append((json_object["startLat"], json_object["startLng"]))
    for response in responses.values():
        points += re.findall(r'lat="([\d.]+)" lon="([\d.]+)"', response.text)
    return np.array(points, float)


@pytest.mark.parametrize("role", ROLES)
async def test_each_endpoint_returns_data_to_its_audience_only(responses, role, privacy):
    visible_urls = {
        url
        for url, text, _ in ENDPOINTS
        if responses[url].is_success and text in responses[url].text
    }

    assert visible_urls == {url for url, _, roles in ENDPOINTS if role in roles[privacy]}
    refusal_status = 401 if role == "signed_out" else 404
    assert {response.status_code for response in responses.values()} <= {200, refusal_status}


@pytest.mark.parametrize("role", ["friend", "follower", "stranger"])
async def test_no_response_to_another_user_holds_an_owner_only_field(responses):
    field_names = {name for json_object in list_json_objects(responses) for name in json_object}

    assert field_names & OWNER_ONLY_FIELDS == set()


@pytest.mark.parametrize("role", ["friend", "follower", "stranger"])
async def test_no_response_to_another_user_holds_a_point_in_a_zone(db_session, responses, owner):
    (zone,) = await load_zones(db_session, owner.id)

    distances_m = calculate_haversine_m(*list_points(responses).T, zone.lat, zone.lng)

    assert distances_m.min() >= 400


async def fetch_workout_responses(client, owner, workout):
    urls = ["/feed", f"/people/{owner.id}/workouts", f"/shared-workouts/{workout.id}"]
    return [(await client.get(url)).text for url in urls]


@pytest.mark.parametrize("role", ROLES)
async def test_only_friends_get_a_cut_map(client, owner, workout, role, privacy):
    responses = await fetch_workout_responses(client, owner, workout)

    has_map = any('"polyline":"' in response for response in responses)

    assert has_map == (role in ("owner", "friend") and privacy != "private")


@pytest.mark.parametrize("role", ["follower", "followee", "stranger"])
@pytest.mark.parametrize(
    "statement",
    [
        update(PrivacyZone).values(lat=PrivacyZone.lat + 0.001),
        update(PrivacyZone).values(lat=0),
        update(Workout).values(summary_polyline=build_polyline((90, 90), (2000, 0), (0, 20))),
        delete(BestEffort),
    ],
    ids=["zone moved", "zone elsewhere", "other start", "other efforts"],
)
async def test_no_response_to_a_non_friend_depends_on_a_zone_or_its_inside(
    db_session, client, owner, workout, statement
):
    expected_responses = await fetch_workout_responses(client, owner, workout)

    await db_session.execute(statement)

    assert await fetch_workout_responses(client, owner, workout) == expected_responses


@pytest.mark.parametrize("role", ROLES)
async def test_only_a_viewer_can_like_comment_or_report(client, workout, role, privacy):
    url = f"/shared-workouts/{workout.id}"
    report = {"contentKind": "workout", "contentId": str(workout.id), "reason": "spam"}

    responses = [
        await client.put(f"{url}/like"),
        await client.post(f"{url}/comments", json={"id": str(uuid4()), "text": "Nice run"}),
        await client.post("/reports", json={"id": str(uuid4())} | report),
    ]

    is_allowed = role in ROLES_BY_PRIVACY[privacy]
    assert [response.is_success for response in responses] == [is_allowed] * 3


def test_the_matrix_covers_every_endpoint_that_reads_a_resource_by_id(shared_app):
    resource_paths = {
        path
        for path, operations in shared_app.openapi()["paths"].items()
        if "get" in operations
        and re.search(r"{(workout_id|route_id|person_id|comment_id|share_token)}", path)
    }

    assert resource_paths - {url for url, _, _ in ENDPOINTS} == set()
