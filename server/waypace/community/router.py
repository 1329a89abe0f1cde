from fastapi import APIRouter

from waypace.community.friend_links import router as friend_link_router
from waypace.community.people_router import router as people_router
from waypace.community.workouts_router import router as workouts_router

router = APIRouter(tags=["community"])
router.include_router(friend_link_router)
router.include_router(people_router)
router.include_router(workouts_router)
