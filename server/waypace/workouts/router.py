from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response

from waypace.auth.dependencies import CurrentUser
from waypace.database import DbSession
from waypace.errors import NotFoundError
from waypace.tracks.schemas import Track
from waypace.tracks.storage import load_gzipped_track
from waypace.users.locking import lock_user
from waypace.workouts import service, sync_pull, sync_push
from waypace.workouts.large_json import LargeJsonRoute, build_gzipped_json_response
from waypace.workouts.schemas import WorkoutResponse
from waypace.workouts.sync_schemas import SyncRequest, SyncResponse, WorkoutChanges

PageSize = Annotated[int, Query(ge=1, le=500)]

router = APIRouter(prefix="/workouts", tags=["workouts"], route_class=LargeJsonRoute)


@router.post("/sync")
async def sync_workouts(
    body: SyncRequest, user: CurrentUser, db_session: DbSession
) -> SyncResponse:
    await lock_user(db_session, user.id)
    results = [
        await sync_push.push_mutation(db_session, user, mutation) for mutation in body.mutations
    ]
    return SyncResponse(results=results)


@router.get("/changes")
async def list_workout_changes(
    user: CurrentUser,
    db_session: DbSession,
    after_revision: Annotated[int, Query(alias="afterRevision", ge=0, le=2**53)] = 0,
    limit: PageSize = 200,
) -> WorkoutChanges:
    return await sync_pull.list_changes(
        db_session, user, after_revision=after_revision, limit=limit
    )


@router.get("/newest")
async def list_newest_workouts(
    user: CurrentUser, db_session: DbSession, limit: PageSize = 50
) -> list[WorkoutResponse]:
    """What a new phone shows while the rest of the history downloads."""
    workouts = await sync_pull.list_newest_workouts(db_session, user.id, limit=limit)
    return [WorkoutResponse.model_validate(workout) for workout in workouts]


@router.get("/{workout_id}/track", response_model=Track)
async def get_workout_track(
    workout_id: UUID, request: Request, user: CurrentUser, db_session: DbSession
) -> Response:
    workout = await service.get_own_workout(db_session, workout_id=workout_id, user_id=user.id)
    gzipped_json = await load_gzipped_track(db_session, workout.id)
    if gzipped_json is None:
        raise NotFoundError(f"workout {workout_id} has no track")
    return await build_gzipped_json_response(request, gzipped_json)
