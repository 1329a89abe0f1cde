"""Reads people as one viewer may see them."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ScalarSelect, func, literal_column, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.community.models import SEARCH_NAME, Like
from waypace.community.schemas import PeopleSearchQuery, Person, PersonPage, PersonProfile
from waypace.community.workout_queries import IS_SHARED
from waypace.kit.errors import NotFoundError
from waypace.kit.pagination import PAGE_SIZE, AnySelect, Cursor, Rows, fetch_page
from waypace.kit.text_search import build_word_conditions
from waypace.users.models import User
from waypace.visibility.models import Block, Follow
from waypace.visibility.predicates import (
    build_follow_predicate,
    build_unblocked_predicate,
    build_user_visibility_predicate,
    build_visibility_predicate,
)
from waypace.workouts.models import Workout

SUGGESTION_COUNT = 8
SUGGESTION_CANDIDATE_COUNT = 200
# A new followee stays listed, so that the rows do not move while the user follows several people.
SUGGESTION_RETENTION = timedelta(minutes=10)


def _select_people(viewer_id: UUID) -> AnySelect:
    return select(
        User.id,
        User.display_name,
        User.photo_id,
        build_follow_predicate(viewer_id, User.id).label("is_followee"),
        build_follow_predicate(User.id, viewer_id).label("is_follower"),
    ).where(User.display_name.is_not(None), User.deleted_at.is_(None))


def _select_visible_people(viewer_id: UUID) -> AnySelect:
    is_visible = build_user_visibility_predicate(User.id, viewer_id=viewer_id)
    return _select_people(viewer_id).where(is_visible)


def select_followers(person_id: UUID, viewer_id: UUID) -> AnySelect:
    is_follower = (Follow.follower_id == User.id) & (Follow.followee_id == person_id)
    return _select_visible_people(viewer_id).add_columns(Follow.created_at).where(is_follower)


def select_followees(person_id: UUID, viewer_id: UUID) -> AnySelect:
    is_followee = (Follow.followee_id == User.id) & (Follow.follower_id == person_id)
    return _select_visible_people(viewer_id).add_columns(Follow.created_at).where(is_followee)


def select_likers(workout: Workout, viewer_id: UUID) -> AnySelect:
    return (
        _select_visible_people(viewer_id)
        .add_columns(Like.created_at)
        .where(Like.user_id == User.id, Like.workout_id == workout.id)
        .where(build_unblocked_predicate(User.id, workout.user_id))
    )


def select_blocked_people(viewer_id: UUID) -> AnySelect:
    is_blocked = (Block.blocked_id == User.id) & (Block.blocker_id == viewer_id)
    return _select_people(viewer_id).add_columns(Block.created_at).where(is_blocked)


def _build_page(rows: Rows, next_cursor: str | None) -> PersonPage:
    return PersonPage(items=[Person.model_validate(row) for row in rows], next_cursor=next_cursor)


async def list_people(db_session: AsyncSession, statement: AnySelect, cursor: Cursor) -> PersonPage:
    """A page of one of the statements above, with the newest relationship first."""
    order_by = (statement.selected_columns.created_at, User.id)
    return _build_page(*await fetch_page(db_session, statement, cursor, order_by=order_by))


async def search_people(
    db_session: AsyncSession, query: PeopleSearchQuery, viewer_id: UUID
) -> PersonPage:
    """The closest matches come first. The cursor is an offset, since a rank is not a stable key."""
    offset = int(query.cursor)
    similarity = func.word_similarity(func.normalize_search_text(query.text), SEARCH_NAME)
    result = await db_session.execute(
        _select_visible_people(viewer_id)
        .where(User.id != viewer_id, *build_word_conditions(SEARCH_NAME, query.text))
        .order_by(similarity.desc(), User.display_name, User.id)
        .offset(offset)
        .limit(PAGE_SIZE + 1)
    )
    rows = result.all()
    return _build_page(rows[:PAGE_SIZE], str(offset + PAGE_SIZE) if rows[PAGE_SIZE:] else None)


async def suggest_people(db_session: AsyncSession, viewer_id: UUID, now: datetime) -> PersonPage:
    """The viewer's newest followers, then the owners of the newest public workouts."""
    candidate_ids = union(
        select(Follow.follower_id)
        .where(Follow.followee_id == viewer_id)
        .order_by(Follow.created_at.desc())
        .limit(SUGGESTION_CANDIDATE_COUNT),
        select(Workout.user_id)
        .where(Workout.privacy == literal_column("'public'"))
        .order_by(Workout.start_at.desc())
        .limit(SUGGESTION_CANDIDATE_COUNT),
    )
    earlier_follow = select(Follow).where(
        Follow.follower_id == viewer_id,
        Follow.followee_id == User.id,
        Follow.created_at < now - SUGGESTION_RETENTION,
    )
    statement = _select_visible_people(viewer_id)
    result = await db_session.execute(
        statement.where(User.id.in_(candidate_ids), User.id != viewer_id, ~earlier_follow.exists())
        .order_by(statement.selected_columns.is_follower.desc(), User.created_at, User.id)
        .limit(SUGGESTION_COUNT)
    )
    return _build_page(result.all(), next_cursor=None)


async def get_visible_person(
    db_session: AsyncSession, *, person_id: UUID, viewer_id: UUID
) -> Person:
    result = await db_session.execute(_select_visible_people(viewer_id).where(User.id == person_id))
    row = result.first()
    if row is None:
        raise NotFoundError(f"person {person_id} does not exist")
    return Person.model_validate(row)


def _count_rows(statement: AnySelect) -> ScalarSelect[int]:
    return select(func.count()).select_from(statement.subquery()).scalar_subquery()


async def get_profile(
    db_session: AsyncSession, *, person_id: UUID, viewer_id: UUID
) -> PersonProfile:
    person = await get_visible_person(db_session, person_id=person_id, viewer_id=viewer_id)
    workout_totals = select(
        func.count().label("workout_count"),
        func.coalesce(func.sum(Workout.distance_m), 0).label("distance_m"),
        func.coalesce(func.sum(Workout.moving_s), 0).label("moving_s"),
    ).where(
        Workout.user_id == person_id,
        IS_SHARED,
        build_visibility_predicate(Workout.user_id, Workout.privacy, viewer_id=viewer_id),
    )
    counts = await db_session.execute(
        select(
            _count_rows(select_followers(person_id, viewer_id)).label("follower_count"),
            _count_rows(select_followees(person_id, viewer_id)).label("followee_count"),
            workout_totals.subquery(),
        )
    )
    return PersonProfile(**dict(person), **counts.one()._asdict())
