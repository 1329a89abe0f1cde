from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from waypace.kit.columns import UserId
from waypace.kit.database import Base


class PasswordResetCode(Base):
    """A user's latest emailed code."""

    __tablename__ = "password_reset_codes"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
