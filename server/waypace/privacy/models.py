from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import func
from sqlalchemy.orm import Mapped, mapped_column

from waypace.columns import UserId
from waypace.database import Base


class PrivacyZone(Base):
    """A circle inside which other users see nothing of this user's tracks."""

    __tablename__ = "privacy_zones"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UserId] = mapped_column(index=True)
    # The offset centre. The position that the zone protects is not stored.
    lat: Mapped[float]
    lng: Mapped[float]
    radius_m: Mapped[float]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
