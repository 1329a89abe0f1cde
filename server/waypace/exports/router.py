from uuid import UUID

from fastapi import APIRouter, Response, status
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import FileResponse

from waypace.auth.dependencies import CurrentUser
from waypace.exports import service
from waypace.exports.gpx import GPX_MEDIA_TYPE, build_route_gpx, build_workout_gpx
from waypace.exports.schemas import AccountExportResponse
from waypace.kit.dependencies import AppSettings, DbSession
from waypace.kit.errors import NotFoundError
from waypace.kit.jobs.catalog import BUILD_EXPORT_JOB
from waypace.kit.jobs.queue import AppJobQueue
from waypace.kit.rate_limit import AppRateLimiter
from waypace.routes.queries import get_visible_route
from waypace.tracks.storage import load_track
from waypace.workouts.queries import get_own_workout

EXPORT_RATE_LIMIT = "5/hour"
ZIP_MEDIA_TYPE = "application/zip"

router = APIRouter(tags=["exports"])


@router.get("/workouts/{workout_id}/gpx", responses={200: {"content": {GPX_MEDIA_TYPE: {}}}})
async def export_workout_gpx(
    workout_id: UUID, user: CurrentUser, db_session: DbSession
) -> Response:
    workout = await get_own_workout(db_session, workout_id=workout_id, user_id=user.id)
    track = await load_track(db_session, workout.id)
    gpx = await run_in_threadpool(build_workout_gpx, workout, track)
    if gpx is None:
        raise NotFoundError(f"workout {workout_id} has no positions")
    return Response(gpx, media_type=GPX_MEDIA_TYPE)


@router.get("/routes/{route_id}/gpx", responses={200: {"content": {GPX_MEDIA_TYPE: {}}}})
async def export_route_gpx(route_id: UUID, user: CurrentUser, db_session: DbSession) -> Response:
    route = await get_visible_route(db_session, route_id=route_id, viewer_id=user.id)
    gpx = await run_in_threadpool(build_route_gpx, route, user.id)
    return Response(gpx, media_type=GPX_MEDIA_TYPE)


@router.post("/me/export", status_code=status.HTTP_202_ACCEPTED)
async def request_account_export(
    user: CurrentUser,
    db_session: DbSession,
    settings: AppSettings,
    rate_limiter: AppRateLimiter,
    job_queue: AppJobQueue,
) -> AccountExportResponse:
    await rate_limiter.enforce_limit(EXPORT_RATE_LIMIT, action="request_export", subject=user.id)
    export = await service.request_export(db_session, user.id, settings)
    job_queue.enqueue_after_commit(BUILD_EXPORT_JOB, str(export.id))
    return AccountExportResponse.model_validate(export)


@router.get("/me/export")
async def get_account_export(
    user: CurrentUser, db_session: DbSession
) -> AccountExportResponse | None:
    export = await service.find_export(db_session, user.id)
    return AccountExportResponse.model_validate(export) if export else None


@router.get("/me/export/archive", responses={200: {"content": {ZIP_MEDIA_TYPE: {}}}})
async def download_account_export(
    user: CurrentUser, db_session: DbSession, settings: AppSettings
) -> FileResponse:
    export = await service.find_export(db_session, user.id)
    if export is None or not export.get_archive_path(settings).exists():
        raise NotFoundError("the account has no finished export")
    return FileResponse(
        export.get_archive_path(settings),
        media_type=ZIP_MEDIA_TYPE,
        filename=f"waypace-{export.created_at.date()}.zip",
        headers={"Cache-Control": "no-store"},
    )
