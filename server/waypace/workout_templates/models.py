from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from waypace.kit.columns import JsonDocument, UserId
from waypace.kit.database import Base
from waypace.workout_templates.schemas import StepBlock


class WorkoutTemplate(Base):
    """A workout that the user built. The phone generates `id`."""

    __tablename__ = "workout_templates"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str]
    blocks: Mapped[list[StepBlock]] = mapped_column(JsonDocument(list[StepBlock]))
    updated_at: Mapped[datetime]
    # A deleted row has no content. It keeps another phone's queued edit from restoring it.
    is_deleted: Mapped[bool]
