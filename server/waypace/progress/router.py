from datetime import UTC, datetime

from fastapi import APIRouter

from waypace.auth.dependencies import CurrentUser
from waypace.kit.dependencies import DbSession
from waypace.progress.run_map import list_map_workout_ids
from waypace.progress.schemas import ProgressResponse, RunMapResponse
from waypace.progress.service import build_progress

router = APIRouter(tags=["progress"])


@router.get("/progress")
async def get_progress(user: CurrentUser, db_session: DbSession) -> ProgressResponse:
    return await build_progress(db_session, user, datetime.now(UTC))


@router.get("/progress/map")
async def get_run_map(user: CurrentUser, db_session: DbSession) -> RunMapResponse:
    return RunMapResponse(workout_ids=await list_map_workout_ids(db_session, user.id))
