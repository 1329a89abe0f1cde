from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.kit.errors import ConflictError
from waypace.users.storage_quota import reserve_storage
from waypace.workout_templates.models import WorkoutTemplate
from waypace.workout_templates.schemas import WorkoutTemplateContent

MAX_TEMPLATE_COUNT = 200


async def list_templates(db_session: AsyncSession, user_id: UUID) -> Sequence[WorkoutTemplate]:
    query = select(WorkoutTemplate).filter_by(user_id=user_id, is_deleted=False)
    return (await db_session.scalars(query.order_by(WorkoutTemplate.updated_at.desc()))).all()


async def save_template(
    db_session: AsyncSession,
    *,
    user_id: UUID,
    template_id: UUID,
    content: WorkoutTemplateContent,
    updated_at: datetime,
) -> None:
    """Change nothing if the stored template is deleted or newer than `updated_at`."""
    count_query = select(func.count()).where(
        WorkoutTemplate.user_id == user_id,
        WorkoutTemplate.id != template_id,
        ~WorkoutTemplate.is_deleted,
    )
    if (await db_session.execute(count_query)).scalar_one() >= MAX_TEMPLATE_COUNT:
        raise ConflictError(
            f"an account can have at most {MAX_TEMPLATE_COUNT} workout templates",
            code="template_limit_reached",
        )
    await reserve_storage(db_session, user_id, len(content.model_dump_json().encode()))
    values = {"name": content.name, "blocks": content.blocks, "updated_at": updated_at}
    await db_session.execute(
        insert(WorkoutTemplate)
        .values(user_id=user_id, id=template_id, is_deleted=False, **values)
        .on_conflict_do_update(
            index_elements=["user_id", "id"],
            set_=values,
            where=~WorkoutTemplate.is_deleted & (WorkoutTemplate.updated_at <= updated_at),
        )
    )


async def delete_template(db_session: AsyncSession, *, user_id: UUID, template_id: UUID) -> None:
    await db_session.execute(
        update(WorkoutTemplate)
        .filter_by(user_id=user_id, id=template_id)
        .values(name="", blocks=[], is_deleted=True)
    )
