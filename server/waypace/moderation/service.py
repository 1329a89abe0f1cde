"""Removes reported content on the operator's behalf."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from waypace.challenges.models import Challenge
from waypace.community.models import Comment, ContentKind
from waypace.community.reactions import delete_comment
from waypace.photos.models import Photo
from waypace.photos.service import remove_photos
from waypace.routes.models import Route
from waypace.sync.edits import apply_edits
from waypace.users.models import User
from waypace.workouts.default_title import build_default_title
from waypace.workouts.models import Workout
from waypace.workouts.schemas import WorkoutFields

REPLACEMENT_DISPLAY_NAME = "Runner"
REPLACEMENT_CHALLENGE_NAME = "Challenge"


async def remove_content(
    db_session: AsyncSession, content_kind: ContentKind, content_id: UUID, *, now: datetime
) -> None:
    """Raises NoResultFound for an unknown `content_id`."""
    match content_kind:
        case "person":
            user = await db_session.get_one(User, content_id)
            user.display_name = REPLACEMENT_DISPLAY_NAME
            await remove_photos(db_session, Photo.id == user.photo_id)
        case "workout":
            await _unshare_workout(db_session, await db_session.get_one(Workout, content_id), now)
        case "comment":
            await delete_comment(db_session, await db_session.get_one(Comment, content_id))
        case "photo":
            photo = await db_session.get_one(Photo, content_id)
            await remove_photos(db_session, Photo.id == photo.id)
        case "challenge":
            challenge = await db_session.get_one(Challenge, content_id)
            challenge.name = REPLACEMENT_CHALLENGE_NAME
        case "route":
            await db_session.delete(await db_session.get_one(Route, content_id))


async def _unshare_workout(db_session: AsyncSession, workout: Workout, now: datetime) -> None:
    """The owner keeps the training data."""
    title = build_default_title(workout.activity_type_id, workout.local_start_at.hour)
    owner = await db_session.get_one(User, workout.user_id)
    edited = WorkoutFields.model_validate(workout).replace_values(privacy="private", title=title)
    await apply_edits(db_session, owner, workout, edited, {"privacy": now, "title": now})
