from fastapi import APIRouter, status

from waypace.auth.dependencies import CurrentUser
from waypace.community.schemas import ReportCreate
from waypace.kit.dependencies import AppSettings, DbSession
from waypace.kit.rate_limit import AppRateLimiter
from waypace.mail.outbox import AppMailOutbox
from waypace.moderation.reports import submit_report

REPORT_RATE_LIMIT = "10/10 minutes"

router = APIRouter(tags=["community"])


@router.post("/reports", status_code=status.HTTP_204_NO_CONTENT)
async def report_content(
    body: ReportCreate,
    user: CurrentUser,
    db_session: DbSession,
    outbox: AppMailOutbox,
    rate_limiter: AppRateLimiter,
    settings: AppSettings,
) -> None:
    await rate_limiter.enforce_limit(REPORT_RATE_LIMIT, action="report_content", subject=user.id)
    await submit_report(db_session, user, body, outbox, settings)
