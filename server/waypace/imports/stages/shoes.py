"""Turns the gear of an archive's index into shoes."""

from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid5

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.imports.text import sanitize_text
from waypace.shoes.models import Shoe
from waypace.users.equipment import MAX_EQUIPMENT_COUNT

MAX_SHOE_NAME_LENGTH = 60
RETIREMENT_AGE = timedelta(days=365)


async def resolve_shoe_id(
    db_session: AsyncSession, user_id: UUID, gear_name: str, used_at: datetime
) -> UUID | None:
    """Return the pair with this name, and add it if it is new. None if the list is full."""
    name = sanitize_text(gear_name, MAX_SHOE_NAME_LENGTH)
    derived_id = uuid5(user_id, f"shoe:{name.casefold()}")
    shoes = (await db_session.scalars(select(Shoe).filter_by(user_id=user_id))).all()
    for shoe in shoes:
        if shoe.id == derived_id or shoe.name.casefold() == name.casefold():
            return shoe.id
    if not name or len(shoes) >= MAX_EQUIPMENT_COUNT:
        return None
    # Workouts arrive newest first, so `used_at` is the pair's last use.
    is_retired = used_at < datetime.now(UTC) - RETIREMENT_AGE
    db_session.add(
        Shoe(
            user_id=user_id,
            id=derived_id,
            name=name,
            initial_distance_m=0,
            is_retired=is_retired,
            added_at=used_at,
        )
    )
    return derived_id
