"""The path of an uploaded file through the modules in `stages/`."""

from sqlalchemy.ext.asyncio import AsyncSession

from waypace.imports.errors import FileRefusedError
from waypace.imports.models import ImportItem
from waypace.imports.stages.archive_quota import ArchiveLimitError
from waypace.imports.stages.stage1_unpack import UnpackedFile, UploadEntry
from waypace.imports.stages.stage2_decode import decode_file
from waypace.imports.stages.stage3_analyze import AnalyzedItem, analyze_activities
from waypace.imports.stages.stage4_personalize import personalize_item
from waypace.imports.stages.stage5_store import store_item
from waypace.users.models import User


def read_entry(entry: UploadEntry) -> list[AnalyzedItem]:
    """Stages 1 to 3, which hold no lock. A refusal of the entry becomes its only item."""
    try:
        return read_file(entry.unpack())
    except ArchiveLimitError:
        raise
    except FileRefusedError as error:
        # A copy, because the traceback of `error` would keep the file's content in memory.
        return [FileRefusedError(error.reason, str(error))]


def read_file(file: UnpackedFile) -> list[AnalyzedItem]:
    return analyze_activities(decode_file(file))


async def import_item(
    db_session: AsyncSession, user: User, item: AnalyzedItem, entry_name: str
) -> ImportItem:
    """Stages 4 and 5. The caller holds `lock_user`."""
    return await store_item(db_session, user, personalize_item(item, user), entry_name)
