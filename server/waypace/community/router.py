from fastapi import APIRouter, status

from waypace.auth.dependencies import CurrentUser
from waypace.community.people_router import router as people_router
from waypace.community.reports import submit_report
from waypace.community.schemas import ReportCreate
from waypace.community.workouts_router import router as workouts_router
from waypace.kit.database import DbSession
from waypace.kit.rate_limit import AppRateLimiter
from waypace.kit.settings import AppSettings
from waypace.mail.outbox import AppMailOutbox

REPORT_RATE_LIMIT = "10/10 minutes"

router = APIRouter(tags=["community"])
router.include_router(people_router)
router.include_router(workouts_router)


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
