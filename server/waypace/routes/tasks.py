from sqlalchemy import select

from waypace.kit.jobs.job import JobContext
from waypace.routes.models import Route


async def describe_redacted_routes(context: JobContext) -> None:
    """Look up the elevation and start place of the routes that a new privacy zone has cut."""
    query = select(Route).where(Route.needs_description).with_for_update(skip_locked=True)
    async with context.session_factory.begin() as db_session:
        for route in await db_session.scalars(query):
            # Imported on demand, so that an idle worker does not hold the map libraries.
            from waypace.routes.geometry import describe_route

            await describe_route(route, context.settings)
