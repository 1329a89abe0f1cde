"""The statements that read shared workouts. They are built once and take bound parameters."""

from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    DateTime,
    ScalarSelect,
    Subquery,
    Text,
    Uuid,
    bindparam,
    exists,
    func,
    literal_column,
    select,
    true,
    tuple_,
    union_all,
)

from waypace.community.models import Comment, Like
from waypace.kit.pagination import AnySelect
from waypace.users.models import User
from waypace.visibility.models import Follow
from waypace.visibility.predicates import (
    build_user_visibility_predicate,
    build_visibility_predicate,
)
from waypace.workouts.models import Workout

FEED_PAGE_SIZE = 10
FEED_WINDOW_SIZE = 1_000

VIEWER_ID = bindparam("viewer_id", type_=Uuid[UUID]())
CURSOR = tuple_(
    bindparam("cursor_timestamp", type_=DateTime(timezone=True)), bindparam("cursor_id", type_=Uuid)
)
# A literal, so that a prepared statement's generic plan can use the partial index.
IS_SHARED = Workout.privacy != literal_column("'private'")


def _count_reactions(
    model: type[Like] | type[Comment], *conditions: ColumnElement[bool]
) -> ScalarSelect[int]:
    return (
        select(func.count())
        .where(model.workout_id == Workout.id, *conditions)
        .where(build_user_visibility_predicate(model.user_id, viewer_id=VIEWER_ID))
        .scalar_subquery()
    )


def _select_workout_details() -> AnySelect:
    return select(
        Workout,
        func.coalesce(User.display_name, "").label("owner_name"),
        _count_reactions(Like).label("like_count"),
        _count_reactions(Comment, Comment.text.is_not(None)).label("comment_count"),
        exists().where(Like.workout_id == Workout.id, Like.user_id == VIEWER_ID).label("is_liked"),
    ).join_from(Workout, User, User.id == Workout.user_id)


def _select_visible_streams(owners: Subquery) -> Subquery:
    """A stream is one owner's workouts of one privacy setting: a range of `ix_workouts_feed`."""
    privacy = func.unnest(literal_column("ARRAY['public', 'friends']"), type_=Text).column_valued(
        "privacy", joins_implicitly=True
    )
    return (
        select(owners.c.user_id, privacy.label("privacy"))
        .where(build_visibility_predicate(owners.c.user_id, privacy, viewer_id=VIEWER_ID))
        .subquery()
    )


def _merge_streams(streams: Subquery, *, rows_per_stream: int) -> Subquery:
    """The index entries of a page and one more, from each stream's first rows after the cursor."""
    entries = (
        select(Workout.user_id, Workout.privacy, Workout.start_at, Workout.id)
        .where(Workout.user_id == streams.c.user_id, Workout.privacy == streams.c.privacy)
        .where(IS_SHARED, tuple_(Workout.start_at, Workout.id) < CURSOR)
        .order_by(Workout.start_at.desc(), Workout.id.desc())
        .limit(literal_column(str(rows_per_stream)))
        .lateral()
    )
    return (
        select(entries)
        .join_from(streams, entries, true())
        .order_by(entries.c.start_at.desc(), entries.c.id.desc())
        .limit(literal_column(str(FEED_PAGE_SIZE + 1)))
        .subquery()
    )


def _select_owner_entries(owners: Subquery) -> Subquery:
    """The newest N rows lie in the N streams with the newest first rows, so only those are read."""
    newest_streams = _merge_streams(_select_visible_streams(owners), rows_per_stream=1)
    return _merge_streams(newest_streams, rows_per_stream=FEED_PAGE_SIZE + 1)


def _select_feed_entries() -> Subquery:
    """Merging streams costs an index probe for each, which adds up for a viewer who follows many.

    Such a viewer's page usually lies among everyone's newest workouts, so those are tried first.
    """
    followees = select(Follow.followee_id.label("user_id")).where(Follow.follower_id == VIEWER_ID)
    owners = union_all(followees, select(VIEWER_ID)).subquery()
    window = (
        select(Workout.user_id, Workout.privacy, Workout.start_at, Workout.id)
        .where(IS_SHARED, tuple_(Workout.start_at, Workout.id) < CURSOR)
        .order_by(Workout.start_at.desc(), Workout.id.desc())
        .limit(literal_column(str(FEED_WINDOW_SIZE)))
        .subquery()
    )
    window_entries = (
        select(window)
        .where(window.c.user_id.in_(followees) | (window.c.user_id == VIEWER_ID))
        .where(build_visibility_predicate(window.c.user_id, window.c.privacy, viewer_id=VIEWER_ID))
        .order_by(window.c.start_at.desc(), window.c.id.desc())
        .limit(literal_column(str(FEED_PAGE_SIZE + 1)))
        .cte()
    )
    entry_count = select(func.count()).select_from(window_entries).scalar_subquery().correlate(None)
    return union_all(
        select(window_entries).where(entry_count > FEED_PAGE_SIZE),
        select(_select_owner_entries(owners)).where(entry_count <= FEED_PAGE_SIZE),
    ).subquery()


def _select_workout_page(entries: Subquery) -> AnySelect:
    return (
        _select_workout_details()
        .add_columns(entries.c.start_at.label("cursor_timestamp"), entries.c.id.label("cursor_id"))
        .join(entries, entries.c.id == Workout.id)
        .order_by(entries.c.start_at.desc(), entries.c.id.desc())
    )


PROFILE_OWNER = select(bindparam("owner_id", type_=Uuid).label("user_id")).subquery()

FEED_PAGE = _select_workout_page(_select_feed_entries())
PROFILE_PAGE = _select_workout_page(_select_owner_entries(PROFILE_OWNER))
SINGLE_WORKOUT = _select_workout_details().where(
    Workout.id == bindparam("workout_id"),
    build_visibility_predicate(Workout.user_id, Workout.privacy, viewer_id=VIEWER_ID),
)
