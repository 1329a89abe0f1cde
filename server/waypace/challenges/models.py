from datetime import date
from typing import Literal
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from waypace.kit.columns import CreatedAt, UserId
from waypace.kit.database import Base

ChallengeMetric = Literal["distance", "time", "elevationGain", "activeDays"]
ChallengeMode = Literal["individual", "team"]
MemberStatus = Literal["invited", "joined"]


class Challenge(Base):
    """Its rules never change: other dates would reveal more of a member than they agreed to."""

    __tablename__ = "challenges"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    # `transfer_challenges` replaces it with another member when the account is purged.
    creator_id: Mapped[UserId] = mapped_column(index=True)
    name: Mapped[str]
    metric: Mapped[ChallengeMetric]
    mode: Mapped[ChallengeMode]
    target: Mapped[float]
    activity_families: Mapped[list[str]] = mapped_column(ARRAY(Text))
    start_date: Mapped[date]
    end_date: Mapped[date]
    counts_manual_entries: Mapped[bool]
    invite_token: Mapped[str | None] = mapped_column(unique=True)
    created_at: Mapped[CreatedAt]


class ChallengeMember(Base):
    __tablename__ = "challenge_members"

    challenge_id: Mapped[UUID] = mapped_column(
        ForeignKey("challenges.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    status: Mapped[MemberStatus]
    # `totals.py` keeps it equal to the member's workouts, so standings read no workout.
    total: Mapped[float] = mapped_column(server_default="0")
    created_at: Mapped[CreatedAt]
