"""Sample athletes who share workouts with the test logins, follow them, like and comment."""

import random
from dataclasses import dataclass, replace
from datetime import UTC, datetime, timedelta
from itertools import cycle
from uuid import UUID, uuid4

import numpy as np
from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.accounts import ACCOUNT_AGE, SeedAccounts
from dev.seed.tracks import TrackProfile, build_seed_track
from dev.seed.workouts import create_seed_workout
from waypace.community.models import Comment
from waypace.community.reactions import add_comment, add_like
from waypace.community.relationships import add_follow
from waypace.community.schemas import CommentCreate
from waypace.kit.settings import Settings
from waypace.notifications.models import Notification
from waypace.tracks.schemas import Track
from waypace.users.models import User
from waypace.visibility.predicates import build_visibility_predicate
from waypace.workouts.models import Workout

STRENGTH_TYPE_ID = 10
YOGA_TYPE_ID = 11
REACTION_WINDOW = timedelta(days=10)
UNREAD_WINDOW = timedelta(days=4)
EARLIER_RUN_COUNT = 4
WEEKLY_PACE_GAIN_S_PER_KM = 7


@dataclass(frozen=True)
class SampleAthlete:
    display_name: str
    run_title: str
    run_profile: TrackProfile
    run_age_hours: int
    # Chosen for a wide loop, which fills the map of a feed card.
    track_seed: int


ATHLETES = (
    SampleAthlete("Jonas Okafor", "Three laps of the centre", TrackProfile(9_900, 297), 2, 19),
    SampleAthlete("Priya Shah", "Easy miles before work", TrackProfile(6_800, 352), 52, 28),
    SampleAthlete("Aino Mäkelä", "Tempo with the club", TrackProfile(7_400, 281), 21, 25),
    SampleAthlete("Tomás Ferreira", "First run without walking", TrackProfile(3_500, 415), 30, 9),
    SampleAthlete("Mei Lin", "Long and slow", TrackProfile(14_600, 368), 75, 20),
    SampleAthlete("Noah Lindqvist", "Lunch break shakeout", TrackProfile(3_700, 330), 98, 16),
)
EARLIER_RUN_TITLES = (
    "The usual loop",
    "Out before the rain",
    "Heavy legs today",
    "Round the bay",
    "Clearing my head",
    "Windy one",
    "Trying new shoes",
    "Steady does it",
)
COMMENT_TEXTS = (
    "Strong work!",
    "That is a great effort. Same time next week?",
    "You make it look easy.",
    "Nice one. I will join you next time.",
    "So consistent lately. Keep it going!",
)


def _rotate_to_northern_start(track: Track) -> Track:
    """A privacy zone at the edge of a small loop leaves most of it visible."""
    start_index = int(np.argmax(np.array(track.lat, float)))
    columns = {
        name: np.roll(getattr(track, name), -start_index).tolist()
        for name in ("lat", "lng", "alt_m")
    }
    return track.model_copy(update=columns)


async def _create_athlete(
    db_session: AsyncSession, athlete: SampleAthlete, settings: Settings, now: datetime
) -> User:
    user = User(
        email=f"{uuid4().hex}@example.com",
        password_hash="",
        display_name=athlete.display_name,
        birth_year=1990,
        sex="other",
        weight_kg=68,
        height_cm=174,
        created_at=now - ACCOUNT_AGE,
    )
    db_session.add(user)
    await db_session.flush()
    earlier_titles = random.Random(athlete.track_seed).sample(EARLIER_RUN_TITLES, EARLIER_RUN_COUNT)
    for age_weeks, title in enumerate([athlete.run_title, *earlier_titles]):
        start_at = now - timedelta(weeks=age_weeks, hours=athlete.run_age_hours)
        pace_s_per_km = athlete.run_profile.pace_s_per_km + age_weeks * WEEKLY_PACE_GAIN_S_PER_KM
        profile = replace(athlete.run_profile, pace_s_per_km=pace_s_per_km)
        track = build_seed_track(settings, profile, start_at=start_at, seed=athlete.track_seed)
        await create_seed_workout(
            db_session,
            user,
            start_at=start_at,
            track=_rotate_to_northern_start(track),
            title=title,
            privacy="public",
        )
    return user


async def _list_viewer_ids(db_session: AsyncSession, workout: Workout) -> list[UUID]:
    is_visible = build_visibility_predicate(Workout.user_id, Workout.privacy, viewer_id=User.id)
    viewer_ids = await db_session.scalars(
        select(User.id)
        .join(Workout, Workout.user_id != User.id)
        .where(Workout.id == workout.id, is_visible)
        .order_by(User.display_name)
    )
    return list(viewer_ids)


async def _add_reactions(db_session: AsyncSession, now: datetime) -> None:
    generator = random.Random(1)
    comment_texts = cycle(COMMENT_TEXTS)
    workouts = await db_session.scalars(
        select(Workout)
        .where(Workout.privacy != "private", Workout.start_at > now - REACTION_WINDOW)
        .order_by(Workout.start_at.desc())
    )
    for workout, comment_count in zip(workouts.all(), cycle((2, 3, 1, 0))):
        viewer_ids = await _list_viewer_ids(db_session, workout)
        generator.shuffle(viewer_ids)
        for viewer_id in viewer_ids[: generator.randint(2, 6)]:
            await add_like(db_session, workout, viewer_id)
        for viewer_id in viewer_ids[:comment_count]:
            comment = CommentCreate(id=uuid4(), text=next(comment_texts))
            await add_comment(db_session, workout, viewer_id, comment)


async def _backdate_activity(db_session: AsyncSession, now: datetime) -> None:
    """Reactions follow their workout within an hour, and plan changes are a week apart."""
    for model in (Comment, Notification):
        await db_session.execute(
            update(model)
            .where(model.workout_id == Workout.id)
            .values(created_at=Workout.start_at + timedelta(minutes=30) * (1 + func.random()))
        )
    latest_week_number = select(func.max(Notification.week_number)).scalar_subquery()
    age_weeks = latest_week_number.correlate(None) - Notification.week_number
    await db_session.execute(
        update(Notification)
        .filter_by(kind="plan")
        .values(created_at=func.date_trunc("week", now) - func.make_interval(0, 0, age_weeks))
    )
    await db_session.execute(
        update(Notification).values(is_read=Notification.created_at < now - UNREAD_WINDOW)
    )


async def seed_community(
    db_session: AsyncSession, accounts: SeedAccounts, settings: Settings
) -> None:
    now = datetime.now(UTC).astimezone().replace(microsecond=0)
    maya, sam = accounts.premium_user, accounts.free_user
    jonas, priya, aino, tomas, mei, noah = [
        await _create_athlete(db_session, athlete, settings, now) for athlete in ATHLETES
    ]
    for user, title, activity_type_id, age_hours in (
        (priya, "Legs and core", STRENGTH_TYPE_ID, 3),
        (aino, "Stretch and unwind", YOGA_TYPE_ID, 46),
    ):
        await create_seed_workout(
            db_session,
            user,
            start_at=now - timedelta(hours=age_hours),
            track=None,
            activity_type_id=activity_type_id,
            title=title,
            duration_s=2_700,
            privacy="friends",
        )
    followees_by_follower = {
        maya: (sam, jonas, priya, aino, mei),
        sam: (maya, jonas, priya, tomas),
        jonas: (maya, priya, aino),
        priya: (maya, sam, jonas),
        aino: (maya, jonas, mei),
        tomas: (maya, sam, jonas),
        noah: (sam, jonas),
    }
    for follower, followees in followees_by_follower.items():
        for followee in followees:
            await add_follow(db_session, follower_id=follower.id, followee_id=followee.id)
        await db_session.execute(
            update(Notification)
            .filter_by(kind="follow")
            .values(created_at=Notification.created_at - timedelta(hours=22))
        )
    await _add_reactions(db_session, now)
    await _backdate_activity(db_session, now)
