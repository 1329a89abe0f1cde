from datetime import datetime
from typing import Literal

from sqlalchemy.orm import Mapped, mapped_column

from waypace.kit.columns import UserId
from waypace.kit.database import Base

CodePurpose = Literal["reset", "confirm", "claim"]


class EmailCode(Base):
    """The latest code that one requester has had mailed about an account."""

    __tablename__ = "email_codes"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    purpose: Mapped[CodePurpose] = mapped_column(primary_key=True)
    requester_hash: Mapped[str] = mapped_column(primary_key=True)
    # Where the code was sent. During a change of address, the new one.
    email: Mapped[str]
    code_hash: Mapped[str]
    # Counted apart, so that nobody else can use up the requester's attempts.
    requester_attempt_count: Mapped[int]
    other_attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
