import asyncio
from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

from fastapi import APIRouter, status
from fastapi.responses import FileResponse

from waypace.auth.dependencies import CurrentUser
from waypace.auth.large_json import LargeJsonRoute
from waypace.kit.dependencies import AppSettings, DbSession
from waypace.kit.errors import NotFoundError
from waypace.kit.rate_limit import AppRateLimiter
from waypace.photos import service
from waypace.photos.files import get_photo_path
from waypace.photos.models import Photo, PhotoSize
from waypace.photos.schemas import PHOTO_UPLOAD_PATH, PhotoUpload
from waypace.users.locking import lock_user

UPLOAD_RATE_LIMIT = "120/hour"
# A cache would go on serving a photo after its workout was made private.
PHOTO_HEADERS = {"Cache-Control": "no-store", "X-Content-Type-Options": "nosniff"}

router = APIRouter(prefix=PHOTO_UPLOAD_PATH, tags=["photos"], route_class=LargeJsonRoute)
# The largest image takes 100 MB while it is decoded, so a process decodes one at a time.
_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="photos")


def _encode_photo(content: bytes) -> dict[PhotoSize, bytes]:
    # Pillow is imported on demand, so that an idle process stays small.
    from waypace.photos.encoding import encode_photo

    return encode_photo(content)


@router.post("", status_code=status.HTTP_204_NO_CONTENT)
async def upload_photo(
    body: PhotoUpload,
    user: CurrentUser,
    db_session: DbSession,
    settings: AppSettings,
    rate_limiter: AppRateLimiter,
) -> None:
    await rate_limiter.enforce_limit(UPLOAD_RATE_LIMIT, action="upload_photo", subject=user.id)
    # The connection returns to the pool before the wait for the encoder.
    await db_session.commit()
    jpegs_by_size = await asyncio.wrap_future(_executor.submit(_encode_photo, body.data))
    await service.add_photo(
        db_session,
        settings,
        jpegs_by_size,
        photo_id=body.id,
        user_id=user.id,
        workout_id=body.workout_id,
    )


@router.get("/{photo_id}/{size}", response_class=FileResponse)
async def download_photo(
    photo_id: UUID, size: PhotoSize, user: CurrentUser, db_session: DbSession, settings: AppSettings
) -> FileResponse:
    photo = await service.get_visible_photo(db_session, photo_id=photo_id, viewer_id=user.id)
    path = get_photo_path(settings, photo.user_id, photo.id, size)
    if not await asyncio.to_thread(path.exists):
        raise NotFoundError(f"the file of photo {photo_id} is missing from the upload directory")
    return FileResponse(path, headers=PHOTO_HEADERS, media_type="image/jpeg")


@router.delete("/{photo_id}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_photo(photo_id: UUID, user: CurrentUser, db_session: DbSession) -> None:
    await lock_user(db_session, user.id)
    await service.remove_photos(db_session, (Photo.id == photo_id) & (Photo.user_id == user.id))
