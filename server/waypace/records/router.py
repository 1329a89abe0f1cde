from datetime import UTC, datetime

from fastapi import APIRouter

from waypace.auth.dependencies import CurrentUser
from waypace.kit.database import DbSession
from waypace.records import service
from waypace.records.predictions import PREDICTION_WINDOW, predict_races
from waypace.records.schemas import RecordsResponse

router = APIRouter(tags=["records"])


@router.get("/records")
async def get_records(user: CurrentUser, db_session: DbSession) -> RecordsResponse:
    since = datetime.now(UTC) - PREDICTION_WINDOW
    return RecordsResponse(
        records=await service.list_personal_records(db_session, user.id),
        predictions=predict_races(await service.list_best_efforts(db_session, user.id, since)),
    )
