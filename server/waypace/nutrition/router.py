from fastapi import APIRouter, status
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from waypace.auth.dependencies import CurrentUser
from waypace.kit.dependencies import DbSession
from waypace.nutrition.models import NutritionDay
from waypace.nutrition.schemas import MAX_DAY_COUNT, NutritionDayFields, NutritionUpload

router = APIRouter(prefix="/nutrition", tags=["nutrition"])


@router.get("/days")
async def list_nutrition_days(user: CurrentUser, db_session: DbSession) -> list[NutritionDayFields]:
    """Return the latest 31 stored days, newest first."""
    days = await db_session.scalars(
        select(NutritionDay)
        .filter_by(user_id=user.id)
        .order_by(NutritionDay.date.desc())
        .limit(MAX_DAY_COUNT)
    )
    return [NutritionDayFields.model_validate(day) for day in days]


@router.put("/days", status_code=status.HTTP_204_NO_CONTENT)
async def save_nutrition_days(
    upload: NutritionUpload, user: CurrentUser, db_session: DbSession
) -> None:
    """Replace the given days. For a repeated date, the last item wins."""
    # Sorted, so that concurrent uploads lock their rows in the same order.
    days_by_date = {day.date: day for day in sorted(upload.days, key=lambda day: day.date)}
    statement = insert(NutritionDay).values(
        [{"user_id": user.id, **day.model_dump()} for day in days_by_date.values()]
    )
    await db_session.execute(
        statement.on_conflict_do_update(
            index_elements=["user_id", "date"],
            set_={name: statement.excluded[name] for name in ("calories_in", "calories_out")},
        )
    )
