import re

from sqlalchemy import ColumnElement, SQLColumnExpression, func


def build_word_conditions(
    normalized_column: SQLColumnExpression[str], text: str
) -> list[ColumnElement[bool]]:
    """Each word of `text` must occur in the column, whatever its case and accents."""
    escaped_words = re.split(r"[\s,-]+", re.sub(r"[\\%_]", r"\\\g<0>", text))
    return [
        normalized_column.like(func.normalize_search_text(f"%{word}%")) for word in escaped_words
    ]
