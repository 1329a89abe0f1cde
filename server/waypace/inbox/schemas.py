from datetime import datetime
from uuid import UUID

from pydantic import Field

from waypace.community.schemas import PersonSummary
from waypace.kit.pagination import Page
from waypace.kit.schemas import ApiModel, Timestamp
from waypace.notifications.models import NotificationKind
from waypace.plans.schemas import PlanAdjustmentResponse


class NotificationResponse(ApiModel):
    id: UUID
    kind: NotificationKind
    target_id: UUID = Field(description="The workout, challenge, follower or plan, by `kind`.")
    is_read: bool
    created_at: datetime
    actor: PersonSummary | None
    workout_title: str | None
    challenge_name: str | None
    comment_text: str | None
    plan_adjustment: PlanAdjustmentResponse | None


class NotificationPage(Page[NotificationResponse]):
    pass


class UnreadNotifications(ApiModel):
    count: int


class NotificationsRead(ApiModel):
    until: Timestamp = Field(description="`createdAt` of the newest notification that was shown.")
