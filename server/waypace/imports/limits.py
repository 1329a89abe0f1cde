"""What an import accepts. docs/imports.md and the app's messages state the same numbers."""

UPLOAD_PATH = "/imports"
MAX_UPLOAD_BYTES = 1024**3
MAX_QUEUED_BYTES = 2 * MAX_UPLOAD_BYTES
UPLOAD_RATE_LIMIT = "300/hour"
# These three cover an archive together with the archives inside it.
MAX_UNPACKED_BYTES = 10 * 1024**3
MAX_ENTRY_COUNT = 100_000
MAX_ARCHIVE_DEPTH = 2
# One activity file, after decompression.
MAX_FILE_BYTES = 64 * 1024**2
MAX_ACTIVITY_COUNT = 1_000
