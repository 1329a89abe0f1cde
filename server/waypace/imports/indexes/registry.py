from waypace.imports.indexes.apple_health import APPLE_HEALTH_READER
from waypace.imports.indexes.garmin import GARMIN_READER
from waypace.imports.indexes.google_fit import GOOGLE_FIT_READER
from waypace.imports.indexes.reader import IndexReader
from waypace.imports.indexes.runkeeper import RUNKEEPER_READER
from waypace.imports.indexes.strava import STRAVA_READER

INDEX_READERS = (
    APPLE_HEALTH_READER,
    GARMIN_READER,
    GOOGLE_FIT_READER,
    RUNKEEPER_READER,
    STRAVA_READER,
)


def find_index_reader(path: str) -> IndexReader | None:
    return next((reader for reader in INDEX_READERS if reader.path_pattern.search(path)), None)
