from fastapi import APIRouter

from waypace.activities.catalog import CATALOG, ActivityCatalog
from waypace.auth.dependencies import CurrentUser

router = APIRouter(tags=["activities"])


@router.get("/activity-types")
async def list_activity_types(_user: CurrentUser) -> ActivityCatalog:
    return CATALOG
