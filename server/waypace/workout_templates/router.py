from uuid import UUID

from fastapi import APIRouter, status

from waypace.auth.dependencies import CurrentUser
from waypace.kit.client_clock import RequestClock
from waypace.kit.dependencies import DbSession
from waypace.workout_templates import service
from waypace.workout_templates.schemas import WorkoutTemplateFields, WorkoutTemplateResponse

router = APIRouter(prefix="/workout-templates", tags=["workout templates"])


@router.get("")
async def list_workout_templates(
    user: CurrentUser, db_session: DbSession
) -> list[WorkoutTemplateResponse]:
    templates = await service.list_templates(db_session, user.id)
    return [WorkoutTemplateResponse.model_validate(template) for template in templates]


@router.put("/{template_id}", status_code=status.HTTP_204_NO_CONTENT)
async def save_workout_template(
    template_id: UUID,
    fields: WorkoutTemplateFields,
    user: CurrentUser,
    clock: RequestClock,
    db_session: DbSession,
) -> None:
    await service.save_template(
        db_session,
        user_id=user.id,
        template_id=template_id,
        content=fields,
        updated_at=clock.convert_time(fields.updated_at),
    )


@router.delete("/{template_id}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_workout_template(
    template_id: UUID, user: CurrentUser, db_session: DbSession
) -> None:
    await service.delete_template(db_session, user_id=user.id, template_id=template_id)
