"""Shared column types. Deleting a user or a workout deletes the rows that refer to it."""

from datetime import datetime
from typing import Annotated, Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Dialect, ForeignKey, TypeDecorator, func
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import mapped_column

UserId = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]
WorkoutId = Annotated[UUID, mapped_column(ForeignKey("workouts.id", ondelete="CASCADE"))]
# Unlike now(), clock_timestamp() orders the rows of one transaction.
CreatedAt = Annotated[datetime, mapped_column(server_default=func.clock_timestamp())]


class JsonDocument(TypeDecorator[Any]):
    """A JSONB column that holds a pydantic model or a dataclass, with snake_case keys.

    Assign a new value to change it. A field that is added to `document_type` needs a default.
    """

    impl = JSONB(none_as_null=True)
    cache_ok = True

    def __init__(self, document_type: Any) -> None:
        super().__init__()
        self.document_type = document_type
        self._adapter = TypeAdapter(document_type)

    def process_bind_param(self, value: Any, dialect: Dialect) -> Any:
        return None if value is None else self._adapter.dump_python(value, mode="json")

    def process_result_value(self, value: Any, dialect: Dialect) -> Any:
        return None if value is None else self._adapter.validate_python(value)
