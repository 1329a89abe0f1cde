"""A challenge that is under way for the test logins, and photos for some sample people."""

from datetime import UTC, datetime, timedelta
from uuid import uuid4

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.accounts import SeedAccounts
from dev.seed.pictures import draw_landscape
from waypace.challenges.comments import add_challenge_comment
from waypace.challenges.models import Challenge, ChallengeMember
from waypace.challenges.schemas import ChallengeRules
from waypace.challenges.service import create_challenge, join_challenge
from waypace.community.schemas import CommentCreate
from waypace.kit.settings import Settings
from waypace.photos.encoding import encode_photo
from waypace.photos.service import add_photo
from waypace.users.models import User
from waypace.workouts.models import Workout

ELAPSED_DAY_COUNT = 19
REMAINING_DAY_COUNT = 11
# The members have done a little more than the calendar asks for.
COMPLETED_FRACTION = 0.69
TARGET_STEP_M = 10_000
COMMENTS = ("Halfway there. Who is up for a long one on Sunday?", "Count me in.")
PHOTO_COUNTS_BY_TITLE = {"Three laps of the centre": 2, "Long and slow": 1}


async def seed_challenge(db_session: AsyncSession, accounts: SeedAccounts, _: Settings) -> None:
    today = datetime.now(UTC).astimezone().date()
    rules = ChallengeRules(
        id=uuid4(),
        name="The long way north",
        metric="distance",
        mode="team",
        target=1,
        activity_families=["run"],
        start_date=today - timedelta(days=ELAPSED_DAY_COUNT),
        end_date=today + timedelta(days=REMAINING_DAY_COUNT - 1),
        counts_manual_entries=True,
    )
    await create_challenge(db_session, accounts.premium_user.id, rules)
    challenge = await db_session.get_one(Challenge, rules.id)
    query = select(User.id).where(User.id.in_(select(Workout.user_id))).order_by(User.display_name)
    member_ids = (await db_session.scalars(query)).all()
    for member_id in member_ids:
        await join_challenge(db_session, challenge, member_id)
    for member_id, text in zip(member_ids, COMMENTS, strict=False):
        comment = CommentCreate(id=uuid4(), text=text)
        await add_challenge_comment(db_session, challenge, member_id, comment)
    total_m = (await db_session.execute(select(func.sum(ChallengeMember.total)))).scalar_one()
    challenge.target = round(total_m / COMPLETED_FRACTION / TARGET_STEP_M) * TARGET_STEP_M


async def seed_photos(db_session: AsyncSession, _: SeedAccounts, settings: Settings) -> None:
    workouts = await db_session.scalars(
        select(Workout).where(Workout.title.in_(PHOTO_COUNTS_BY_TITLE)).order_by(Workout.title)
    )
    # A workout id of None is the owner's profile photo.
    targets = [
        (workout.user_id, workout_id)
        for workout in workouts
        for workout_id in [None, *[workout.id] * PHOTO_COUNTS_BY_TITLE[workout.title]]
    ]
    for seed, (user_id, workout_id) in enumerate(targets):
        await add_photo(
            db_session,
            settings,
            encode_photo(draw_landscape(seed)),
            photo_id=uuid4(),
            user_id=user_id,
            workout_id=workout_id,
        )
