from datetime import UTC, datetime

import pytest

from tests.factories import PREMIUM_UNTIL, create_user
from tests.plans.plan_driver import PlanDriver


@pytest.fixture
async def user(db_session):
    return await create_user(db_session, weight_kg=80, premium_until=PREMIUM_UNTIL)


@pytest.fixture
def create_driver(create_client, db_session, job_context, time_machine):
    """Return a function that builds a user's PlanDriver, at noon on Monday 4 May 2026."""
    time_machine.move_to(datetime(2026, 5, 4, 12, tzinfo=UTC))
    return lambda user: PlanDriver(user, create_client, db_session, job_context, time_machine)


@pytest.fixture
def driver(create_driver, user):
    return create_driver(user)
