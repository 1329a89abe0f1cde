import re

from waypace.workouts.schemas import MAX_TITLE_LENGTH


def sanitize_text(text: str, max_length: int = MAX_TITLE_LENGTH) -> str:
    """Remove control characters other than tab and line feed, and truncate to `max_length`."""
    return re.sub(r"[\x00-\x08\x0b-\x1f]", "", text).strip()[:max_length]
