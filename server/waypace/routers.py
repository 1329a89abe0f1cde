"""The router of every feature package."""

from waypace.account.router import router as account_router
from waypace.activities.router import router as activities_router
from waypace.auth.router import router as auth_router
from waypace.challenges.router import router as challenges_router
from waypace.community.router import router as community_router
from waypace.devices.router import router as devices_router
from waypace.exports.router import router as exports_router
from waypace.form_tips.router import router as form_tips_router
from waypace.health.router import router as health_router
from waypace.imports.router import router as imports_router
from waypace.inbox.router import router as inbox_router
from waypace.live.router import router as live_router
from waypace.maps.router import router as maps_router
from waypace.moderation.router import router as moderation_router
from waypace.nutrition.router import router as nutrition_router
from waypace.photos.router import router as photos_router
from waypace.plans.router import router as plans_router
from waypace.premium.router import router as premium_router
from waypace.privacy.router import router as privacy_router
from waypace.profile.router import router as profile_router
from waypace.progress.router import router as progress_router
from waypace.records.router import router as records_router
from waypace.routes.router import router as routes_router
from waypace.shoes.router import router as shoes_router
from waypace.support.router import router as support_router
from waypace.sync.router import router as sync_router
from waypace.workout_templates.router import router as workout_templates_router
from waypace.workouts.router import router as workouts_router

ROUTERS = (
    account_router,
    activities_router,
    auth_router,
    challenges_router,
    community_router,
    devices_router,
    exports_router,
    form_tips_router,
    health_router,
    imports_router,
    inbox_router,
    live_router,
    maps_router,
    moderation_router,
    nutrition_router,
    photos_router,
    plans_router,
    premium_router,
    privacy_router,
    profile_router,
    progress_router,
    records_router,
    routes_router,
    shoes_router,
    support_router,
    sync_router,
    workout_templates_router,
    workouts_router,
)
