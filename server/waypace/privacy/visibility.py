"""Who may see a row that has an owner and a privacy setting."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, or_, select
from sqlalchemy.orm import aliased

from waypace.users.models import User

Owner = aliased(User, name="visibility_owner")


def build_visibility_predicate(
    owner_id: SQLColumnExpression[UUID],
    privacy: SQLColumnExpression[str],
    *,
    viewer_id: UUID | None,
) -> ColumnElement[bool]:
    """`viewer_id` is None for a visitor without an account."""
    is_owner_active = (
        select(Owner.id).where(Owner.id == owner_id, Owner.deleted_at.is_(None)).exists()
    )
    return and_(is_owner_active, or_(privacy == "public", owner_id == viewer_id))
