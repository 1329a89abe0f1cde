"""Converts times from a phone's clock, which may be wrong, to the server's."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Annotated

from fastapi import Depends, Header, Request

from waypace.kit.schemas import Timestamp

# A smaller difference may be the request's own delay.
MIN_CLOCK_ERROR = timedelta(seconds=5)


@dataclass(frozen=True)
class ClientClock:
    # How far the phone's clock is ahead.
    error: timedelta = timedelta()

    def convert_time(self, phone_time: datetime) -> datetime:
        """Without the clamp, a time in the future would beat every later edit."""
        return min(phone_time - self.error, datetime.now(UTC))


async def get_client_clock(
    request: Request,
    client_time: Annotated[
        Timestamp | None, Header(description="The phone's time when it sent this.")
    ] = None,
) -> ClientClock:
    if client_time is None:
        return ClientClock()
    # Not the present time, since a large body takes minutes to arrive.
    error = client_time - request.state.received_at
    return ClientClock(error) if abs(error) >= MIN_CLOCK_ERROR else ClientClock()


RequestClock = Annotated[ClientClock, Depends(get_client_clock)]
