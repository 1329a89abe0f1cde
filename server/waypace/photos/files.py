from pathlib import Path
from uuid import UUID

from waypace.kit.settings import Settings
from waypace.photos.models import PhotoSize


def get_photo_path(settings: Settings, user_id: UUID, photo_id: UUID, size: PhotoSize) -> Path:
    return settings.get_user_directory(user_id) / "photos" / f"{photo_id}-{size}.jpg"


def write_photo_files(
    settings: Settings, user_id: UUID, photo_id: UUID, jpegs_by_size: dict[PhotoSize, bytes]
) -> None:
    for size, jpeg in jpegs_by_size.items():
        path = get_photo_path(settings, user_id, photo_id, size)
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(jpeg)
