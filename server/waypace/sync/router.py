from typing import Annotated

from fastapi import APIRouter, Query

from waypace.auth.dependencies import CurrentUser
from waypace.auth.large_json import LargeJsonRoute
from waypace.kit.client_clock import RequestClock
from waypace.kit.dependencies import DbSession
from waypace.sync import pull, push
from waypace.sync.schemas import SyncRequest, SyncResponse, WorkoutChanges
from waypace.users.locking import lock_user
from waypace.workouts.schemas import WorkoutResponse

PageSize = Annotated[int, Query(ge=1, le=500)]

router = APIRouter(prefix="/workouts", tags=["workouts"], route_class=LargeJsonRoute)


@router.post("/sync")
async def sync_workouts(
    body: SyncRequest, user: CurrentUser, db_session: DbSession, clock: RequestClock
) -> SyncResponse:
    await lock_user(db_session, user.id)
    results = [
        await push.push_mutation(db_session, user, mutation, clock) for mutation in body.mutations
    ]
    return SyncResponse(results=results)


@router.get("/changes")
async def list_workout_changes(
    user: CurrentUser,
    db_session: DbSession,
    after_revision: Annotated[int, Query(alias="afterRevision", ge=0, le=2**53)] = 0,
    limit: PageSize = 200,
) -> WorkoutChanges:
    return await pull.list_changes(db_session, user, after_revision=after_revision, limit=limit)


@router.get("/newest")
async def list_newest_workouts(
    user: CurrentUser, db_session: DbSession, limit: PageSize = 50
) -> list[WorkoutResponse]:
    """What a new phone shows while the rest of the history downloads."""
    workouts = await pull.list_newest_workouts(db_session, user.id, limit=limit)
    return [WorkoutResponse.model_validate(workout) for workout in workouts]
