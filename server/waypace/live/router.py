from datetime import UTC, datetime
from uuid import UUID

from fastapi import APIRouter, status
from fastapi.responses import HTMLResponse

from waypace.auth.dependencies import CurrentUser
from waypace.kit.dependencies import AppSettings, DbSession
from waypace.live import service
from waypace.live.models import LiveSession
from waypace.live.schemas import LiveSessionRequest, LiveSessionResponse
from waypace.users.locking import lock_user
from waypace.users.premium_gate import require_premium
from waypace.web.pages import render_page

router = APIRouter(tags=["live"])


@router.post("/live-sessions", status_code=status.HTTP_201_CREATED)
async def start_live_session(
    body: LiveSessionRequest, user: CurrentUser, db_session: DbSession, settings: AppSettings
) -> LiveSessionResponse:
    now = datetime.now(UTC)
    if not service.is_premium_recording(user, body.recording_started_at, now):
        require_premium(user)
    # A concurrent sync of the workout either sees this session or is seen by it.
    await lock_user(db_session, user.id)
    session, viewer_token = await service.start_session(
        db_session, user_id=user.id, workout_id=body.workout_id, now=now
    )
    # Browsers do not send the fragment, so the token reaches no access log.
    viewer_url = f"{settings.public_url}/live#{viewer_token}"
    return LiveSessionResponse(id=session.id, workout_id=session.workout_id, viewer_url=viewer_url)


@router.delete("/live-sessions/{session_id}", status_code=status.HTTP_204_NO_CONTENT)
async def end_live_session(session_id: UUID, user: CurrentUser, db_session: DbSession) -> None:
    """Does nothing unless the session is the caller's and is open."""
    await service.end_sessions(
        db_session,
        LiveSession.id == session_id,
        LiveSession.user_id == user.id,
        now=datetime.now(UTC),
    )


@router.post("/live-sessions/{session_id}/finish", status_code=status.HTTP_204_NO_CONTENT)
async def finish_live_session(session_id: UUID, user: CurrentUser, db_session: DbSession) -> None:
    """Tell viewers that the workout is over. A later position makes the session live again."""
    await service.mark_session_finished(
        db_session, session_id=session_id, user_id=user.id, now=datetime.now(UTC)
    )


@router.get("/live", include_in_schema=False)
async def get_live_viewer_page() -> HTMLResponse:
    return render_page("live/viewer.html")
