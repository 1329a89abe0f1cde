"""Shared column types. Deleting a user or a workout deletes the rows that refer to it."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import mapped_column

UserId = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]
WorkoutId = Annotated[UUID, mapped_column(ForeignKey("workouts.id", ondelete="CASCADE"))]
# Unlike now(), clock_timestamp() orders the rows of one transaction.
CreatedAt = Annotated[datetime, mapped_column(server_default=func.clock_timestamp())]
