from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Request, status
from starlette.datastructures import UploadFile

from waypace.auth.dependencies import BearerCredentials, CurrentUser, get_current_user
from waypace.imports import service
from waypace.imports.limits import UPLOAD_PATH, UPLOAD_RATE_LIMIT
from waypace.imports.schemas import (
    ImportItemResponse,
    ImportItemsQuery,
    ImportProgress,
    ImportResponse,
)
from waypace.kit.dependencies import AppSettings, DbSession
from waypace.kit.errors import InvalidFieldError
from waypace.kit.jobs.catalog import PROCESS_IMPORTS_JOB
from waypace.kit.jobs.queue import AppJobQueue
from waypace.kit.rate_limit import AppRateLimiter
from waypace.kit.schemas import UserText
from waypace.users.models import User

UPLOAD_BODY_SCHEMA = {
    "type": "object",
    "required": ["file"],
    "properties": {"file": {"type": "string", "format": "binary"}},
}
UPLOAD_BODY = {"required": True, "content": {"multipart/form-data": {"schema": UPLOAD_BODY_SCHEMA}}}

router = APIRouter(prefix=UPLOAD_PATH, tags=["imports"])


async def authenticate_uploader(
    request: Request,
    credentials: BearerCredentials,
    settings: AppSettings,
    rate_limiter: AppRateLimiter,
) -> User:
    """Uses a session of its own, so that no connection is held while the body arrives."""
    async with request.app.state.session_factory() as db_session:
        return await get_current_user(credentials, db_session, settings, rate_limiter)


# FastAPI would read an UploadFile parameter before authentication, so the handler reads the form.
@router.post("", status_code=status.HTTP_202_ACCEPTED, openapi_extra={"requestBody": UPLOAD_BODY})
async def upload_import(
    request: Request,
    file_name: Annotated[UserText, Query(alias="fileName", min_length=1, max_length=255)],
    user: Annotated[User, Depends(authenticate_uploader)],
    db_session: DbSession,
    settings: AppSettings,
    rate_limiter: AppRateLimiter,
    job_queue: AppJobQueue,
) -> ImportProgress:
    """Accepts a FIT, GPX or TCX file, which may be gzipped, or a zip archive of an account."""
    await rate_limiter.enforce_limit(UPLOAD_RATE_LIMIT, action="upload_import", subject=user.id)
    async with request.form(max_files=1, max_fields=0) as form:
        upload = form.get("file")
        if not isinstance(upload, UploadFile):
            raise InvalidFieldError("file", "file must be a multipart file", code="missing")
        file_import = await service.create_import(db_session, user.id, upload, file_name, settings)
    job_queue.enqueue_after_commit(PROCESS_IMPORTS_JOB, str(user.id))
    return ImportProgress.model_validate(file_import)


@router.get("")
async def list_imports(user: CurrentUser, db_session: DbSession) -> list[ImportResponse]:
    """The newest come first."""
    return await service.list_imports(db_session, user.id)


@router.get("/{import_id}/items")
async def list_import_items(
    import_id: UUID,
    page: Annotated[ImportItemsQuery, Query()],
    user: CurrentUser,
    db_session: DbSession,
) -> list[ImportItemResponse]:
    items = await service.list_import_items(
        db_session, import_id=import_id, user_id=user.id, page=page
    )
    return [ImportItemResponse.model_validate(item) for item in items]
