from datetime import datetime
from zoneinfo import ZoneInfo

from fastapi import APIRouter

from waypace.auth.dependencies import CurrentUser
from waypace.fitness.service import get_fitness
from waypace.kit.dependencies import DbSession
from waypace.records import service
from waypace.records.predictions import predict_races
from waypace.records.schemas import RecordsResponse

router = APIRouter(tags=["records"])


@router.get("/records")
async def get_records(user: CurrentUser, db_session: DbSession) -> RecordsResponse:
    today = datetime.now(ZoneInfo(user.time_zone)).date()
    return RecordsResponse(
        records=await service.list_personal_records(db_session, user.id),
        predictions=predict_races(await get_fitness(db_session, user.id, today)),
    )
