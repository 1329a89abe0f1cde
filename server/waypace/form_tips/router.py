from uuid import UUID

from fastapi import APIRouter

from waypace.auth.dependencies import CurrentUser
from waypace.form_tips.schemas import RunningFormResponse
from waypace.form_tips.service import analyze_running_form
from waypace.kit.dependencies import DbSession
from waypace.workouts.queries import get_own_workout

router = APIRouter(tags=["form_tips"])


@router.get("/workouts/{workout_id}/running-form")
async def get_running_form(
    workout_id: UUID, user: CurrentUser, db_session: DbSession
) -> RunningFormResponse:
    workout = await get_own_workout(db_session, workout_id=workout_id, user_id=user.id)
    return await analyze_running_form(db_session, workout)
