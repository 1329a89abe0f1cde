import re

from sqlalchemy import ColumnElement, SQLColumnExpression, func


def build_word_conditions(
    normalized_column: SQLColumnExpression[str], text: str
) -> list[ColumnElement[bool]]:
    """Each word of `text` must occur in the column, whatever its case and accents."""
    words = re.findall(r"[^\s,-]+", text) or [text]
    # Escaping comes last, because normalization turns a full-width "%" or "_" into a wildcard.
    return [
        normalized_column.contains(
            func.regexp_replace(func.normalize_search_text(word), r"[\\%_]", r"\\\&", "g")
        )
        for word in words
    ]
