from datetime import UTC, datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, SmallInteger, func
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from waypace.kit.columns import JsonDocument
from waypace.kit.database import Base
from waypace.users.schemas import EmailStatus, Sex, Units, VoiceSettings


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    email_status: Mapped[EmailStatus] = mapped_column(server_default="confirmed")
    password_hash: Mapped[str]
    # Access tokens carry this number; incrementing it revokes all of them.
    token_version: Mapped[int] = mapped_column(server_default="0")
    # The last revision given to one of this user's workouts.
    sync_revision: Mapped[int] = mapped_column(BigInteger, server_default="0")
    # An upper bound, which `reserve_storage` maintains. Null until the account is first measured.
    storage_bytes: Mapped[int | None] = mapped_column(BigInteger, server_default="0")

    # The five profile fields are null until profile setup is complete.
    display_name: Mapped[str | None]
    # The profile photo. `photos` maintains it.
    photo_id: Mapped[UUID | None]
    birth_year: Mapped[int | None]
    sex: Mapped[Sex | None]
    weight_kg: Mapped[float | None]
    height_cm: Mapped[float | None]

    units: Mapped[Units] = mapped_column(server_default="metric")
    time_zone: Mapped[str] = mapped_column(server_default="UTC")
    max_hr: Mapped[int | None]
    hr_zone_bounds: Mapped[list[int] | None] = mapped_column(ARRAY(SmallInteger))
    weekly_goal_m: Mapped[float | None]
    monthly_goal_m: Mapped[float | None]
    yearly_goal_m: Mapped[float | None]
    voice_settings: Mapped[VoiceSettings | None] = mapped_column(JsonDocument(VoiceSettings))

    # When each profile field and voice setting was last changed.
    edited_at: Mapped[dict[str, datetime]] = mapped_column(
        JsonDocument(dict[str, datetime]), server_default="{}"
    )
    # A retry of this message sends no second mail.
    last_support_message_id: Mapped[UUID | None]
    premium_until: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    deleted_at: Mapped[datetime | None]

    def has_premium(self, now: datetime | None = None) -> bool:
        return self.premium_until is not None and self.premium_until > (now or datetime.now(UTC))
