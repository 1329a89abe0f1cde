"""The path of an uploaded file through the modules in `stages/`."""

from sqlalchemy.ext.asyncio import AsyncSession

from waypace.imports.errors import FileRefusedError
from waypace.imports.models import ImportItem
from waypace.imports.restoring.account import AccountRestorer
from waypace.imports.restoring.photos import ArchivedPhoto, restore_photo
from waypace.imports.stages.archive_quota import ArchiveLimitError
from waypace.imports.stages.stage1_unpack import AccountFiles, OtherFiles, UnpackedFile, UploadEntry
from waypace.imports.stages.stage2_decode import decode_file
from waypace.imports.stages.stage3_analyze import AnalyzedItem, analyze_activities
from waypace.imports.stages.stage4_personalize import personalize_item
from waypace.imports.stages.stage5_store import store_item, store_other_files
from waypace.kit.settings import Settings
from waypace.users.models import User

EntryContent = list[AnalyzedItem] | OtherFiles | AccountFiles | ArchivedPhoto


def load_entry(entry: UploadEntry) -> EntryContent:
    """Stages 1 to 3, which hold no lock. A refusal of the entry becomes its only item."""
    try:
        unpacked = entry.unpack()
        return read_file(unpacked) if isinstance(unpacked, UnpackedFile) else unpacked
    except ArchiveLimitError:
        raise
    except FileRefusedError as error:
        # A copy, because the traceback of `error` would keep the file's content in memory.
        return [FileRefusedError(error.reason, str(error))]


def read_entry(entry: UploadEntry) -> list[AnalyzedItem]:
    """Only the workouts, routes and refusals."""
    content = load_entry(entry)
    return content if isinstance(content, list) else []


def read_file(file: UnpackedFile) -> list[AnalyzedItem]:
    return analyze_activities(decode_file(file))


async def import_entry(
    db_session: AsyncSession, user: User, content: EntryContent, entry_name: str, settings: Settings
) -> list[ImportItem]:
    """The caller holds `lock_user`."""
    if isinstance(content, OtherFiles):
        return await store_other_files(db_session, user, content.names)
    if isinstance(content, ArchivedPhoto):
        return await restore_photo(db_session, user, content, settings)
    if isinstance(content, AccountFiles):
        restorer = AccountRestorer(db_session, user, content.contents_by_table, settings)
        return await restorer.restore_account()
    return [await import_item(db_session, user, item, entry_name) for item in content]


async def import_item(
    db_session: AsyncSession, user: User, item: AnalyzedItem, entry_name: str
) -> ImportItem:
    """Stages 4 and 5. The caller holds `lock_user`."""
    return await store_item(db_session, user, personalize_item(item, user), entry_name)
