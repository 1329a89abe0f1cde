"""What other features do when a workout changes, in the same transaction."""

from sqlalchemy.ext.asyncio import AsyncSession

from waypace.challenges.totals import count_workout_in_challenges, update_challenge_totals
from waypace.live.workout_handlers import end_live_session_of_workout
from waypace.photos.service import remove_workout_photos
from waypace.plans.workout_handlers import link_workout_to_session, release_workout_session
from waypace.privacy.workout_handlers import create_zones_for_workout
from waypace.progress.run_map import remove_from_run_map, update_run_map
from waypace.records.workout_handlers import update_run_analysis
from waypace.sync.fingerprints import detach_import_fingerprints
from waypace.users.models import User
from waypace.workouts.events import WorkoutSaved
from waypace.workouts.models import Workout, WorkoutTombstone


async def handle_workout_saved(db_session: AsyncSession, event: WorkoutSaved) -> None:
    await update_run_analysis(db_session, event)
    await update_run_map(db_session, event)
    await create_zones_for_workout(db_session, event)
    await link_workout_to_session(db_session, event)
    await count_workout_in_challenges(db_session, event)
    await end_live_session_of_workout(
        db_session, user_id=event.user.id, workout_id=event.workout.id
    )


async def handle_workout_deleting(db_session: AsyncSession, user: User, workout: Workout) -> None:
    await release_workout_session(db_session, user, workout)
    await remove_from_run_map(db_session, workout)
    await detach_import_fingerprints(db_session, workout)
    await remove_workout_photos(db_session, workout)


async def handle_workout_deleted(db_session: AsyncSession, workout: Workout) -> None:
    await update_challenge_totals(db_session, workout)


async def handle_tombstone_created(db_session: AsyncSession, tombstone: WorkoutTombstone) -> None:
    """Also runs for a discarded recording and a merged duplicate, which never had a row."""
    await end_live_session_of_workout(
        db_session, user_id=tombstone.user_id, workout_id=tombstone.workout_id
    )
