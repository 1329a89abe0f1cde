import datetime as dt
from operator import attrgetter
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, Integer, SmallInteger, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from waypace.kit.columns import JsonDocument, UserId
from waypace.kit.database import Base
from waypace.plans.catalog import CatalogId
from waypace.plans.generator.adaptation import AdjustmentReason
from waypace.plans.generator.events import PlanEvents
from waypace.plans.generator.parameters import PlanParameters
from waypace.plans.generator.sessions import SessionContent, SessionFocus, SessionKind
from waypace.workouts.steps import WorkoutStep

GoalType = Literal["distance", "weight"]
PlanState = Literal["active", "completed", "abandoned"]
SessionStatus = Literal["planned", "done", "missed", "skipped"]


class PlanSession(Base):
    __tablename__ = "plan_sessions"
    __table_args__ = (Index(None, "plan_id", "date"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    plan_id: Mapped[UUID] = mapped_column(ForeignKey("plans.id", ondelete="CASCADE"))
    week_number: Mapped[int]
    date: Mapped[dt.date]
    # The date before any move. It identifies the session when its week is generated again.
    generated_date: Mapped[dt.date]
    kind: Mapped[SessionKind]
    focus: Mapped[SessionFocus | None]
    # Only a workout that the user put in has a name.
    name: Mapped[str | None]
    steps: Mapped[tuple[WorkoutStep, ...]] = mapped_column(JsonDocument(tuple[WorkoutStep, ...]))
    status: Mapped[SessionStatus]
    # The user chose the content, so generating the week again keeps it.
    is_resized: Mapped[bool] = mapped_column(default=False)
    workout_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("workouts.id", ondelete="SET NULL"), unique=True
    )
    is_linked_manually: Mapped[bool] = mapped_column(default=False)

    @property
    def content(self) -> SessionContent:
        return SessionContent(self.kind, self.steps, self.focus)

    @content.setter
    def content(self, content: SessionContent) -> None:
        self.kind = content.kind
        self.steps = content.steps
        self.focus = content.focus

    def link_workout(self, workout_id: UUID, *, is_manual: bool = False) -> None:
        self.workout_id = workout_id
        self.is_linked_manually = is_manual
        self.status = "done"

    def reset_status(self, today: dt.date) -> None:
        """Undo a link or a skip."""
        self.workout_id = None
        self.is_linked_manually = False
        self.status = "missed" if self.date < today else "planned"


class PlanAdjustment(Base):
    """Why a week has its volume. The counts and the effort are those of the week before."""

    __tablename__ = "plan_adjustments"

    plan_id: Mapped[UUID] = mapped_column(
        ForeignKey("plans.id", ondelete="CASCADE"), primary_key=True
    )
    week_number: Mapped[int] = mapped_column(primary_key=True)
    reason: Mapped[AdjustmentReason]
    session_count: Mapped[int]
    done_count: Mapped[int]
    average_effort: Mapped[float | None]
    # The totals of the week before and of this week, as the app shows them.
    baseline_volume_m: Mapped[int]
    volume_m: Mapped[int]
    # The same totals as times, for a week of timed sessions.
    baseline_duration_s: Mapped[int | None]
    duration_s: Mapped[int | None]


class WeightEntry(Base):
    __tablename__ = "plan_weight_entries"

    plan_id: Mapped[UUID] = mapped_column(
        ForeignKey("plans.id", ondelete="CASCADE"), primary_key=True
    )
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    weight_kg: Mapped[float]


class Plan(Base):
    __tablename__ = "plans"
    __table_args__ = (
        Index("uq_plans_current", "user_id", unique=True, postgresql_where=text("is_current")),
        Index(None, "next_update_at", postgresql_where=text("state = 'active'")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UserId] = mapped_column(index=True)
    state: Mapped[PlanState]
    # The plan that the app shows. A completed plan stays current until the user closes it.
    is_current: Mapped[bool]
    # Null for a personalized plan.
    catalog_id: Mapped[CatalogId | None]
    goal_type: Mapped[GoalType]
    # Metres for a distance goal, kilograms for a weight goal.
    target_value: Mapped[float]
    start_date: Mapped[dt.date]
    target_date: Mapped[dt.date]
    weekdays: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))
    long_run_weekday: Mapped[int]
    weekly_distance_m: Mapped[int]
    goal_time_s: Mapped[int | None]
    # The fitness score of the result that the user entered at setup.
    result_score: Mapped[float | None]
    events: Mapped[PlanEvents] = mapped_column(JsonDocument(PlanEvents), server_default="{}")
    # When the user last declined the gentler way back after a gap.
    return_declined_on: Mapped[dt.date | None]
    # The volume that each week is generated from, indexed by week number.
    week_volumes_m: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    # The week that the daily job last saw, and the user's next midnight, when it is due again.
    current_week_number: Mapped[int]
    next_update_at: Mapped[dt.datetime]

    sessions: Mapped[list[PlanSession]] = relationship(cascade="all, delete-orphan", lazy="raise")
    adjustments: Mapped[list[PlanAdjustment]] = relationship(
        cascade="all, delete-orphan", lazy="raise"
    )

    @property
    def parameters(self) -> PlanParameters:
        return PlanParameters(
            race_distance_m=round(self.target_value) if self.goal_type == "distance" else None,
            start_date=self.start_date,
            target_date=self.target_date,
            weekdays=tuple(self.weekdays),
            long_run_weekday=self.long_run_weekday,
            weekly_distance_m=self.weekly_distance_m,
            events=self.events,
        )

    def is_scheduled(self, session: PlanSession) -> bool:
        """A break hides its sessions, so that they return with their edits if it is removed."""
        return session.status == "done" or not self.events.is_break_day(session.date)

    def list_scheduled_sessions(self) -> list[PlanSession]:
        return sorted(filter(self.is_scheduled, self.sessions), key=attrgetter("date"))

    def list_hidden_sessions(self) -> list[PlanSession]:
        return [session for session in self.sessions if not self.is_scheduled(session)]

    def list_week_sessions(self, week_number: int) -> list[PlanSession]:
        sessions = (session for session in self.sessions if session.week_number == week_number)
        return list(filter(self.is_scheduled, sessions))

    def find_session_on(self, date: dt.date) -> PlanSession | None:
        sessions = (session for session in self.sessions if session.date == date)
        return next(filter(self.is_scheduled, sessions), None)

    def find_linked_session(self, workout_id: UUID) -> PlanSession | None:
        return next((row for row in self.sessions if row.workout_id == workout_id), None)

    def find_adjustment(self, week_number: int) -> PlanAdjustment | None:
        return next((row for row in self.adjustments if row.week_number == week_number), None)
