"""The statements that read shared workouts."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    ScalarSelect,
    Select,
    StatementLambdaElement,
    Subquery,
    Text,
    exists,
    func,
    lambda_stmt,
    literal_column,
    select,
    true,
    tuple_,
    union_all,
)

from waypace.community.models import Comment, Like
from waypace.kit.pagination import AnySelect, Cursor
from waypace.photos.models import Photo
from waypace.users.models import User
from waypace.visibility.models import Follow
from waypace.visibility.predicates import (
    build_friend_predicate,
    build_unblocked_predicate,
    build_user_visibility_predicate,
    build_visibility_predicate,
)
from waypace.workouts.models import Workout

FEED_PAGE_SIZE = 10
# A literal, so that a prepared statement's generic plan can use the partial index.
IS_SHARED = Workout.privacy != literal_column("'private'")


def select_shared_workout(*, workout_id: UUID, viewer_id: UUID) -> AnySelect:
    return _select_workout_details(viewer_id).where(
        Workout.id == workout_id,
        build_visibility_predicate(Workout.user_id, Workout.privacy, viewer_id=viewer_id),
    )


def select_feed_page(cursor: Cursor, *, viewer_id: UUID) -> StatementLambdaElement:
    start_at, workout_id = cursor
    # Building this statement takes as long as running it. `lambda_stmt` builds it once, and binds
    # the lambda's variables on each call.
    return lambda_stmt(
        lambda: _select_page(_select_feed_owners(viewer_id), start_at, workout_id, viewer_id)
    )


def select_profile_page(
    cursor: Cursor, *, owner_id: UUID, viewer_id: UUID
) -> StatementLambdaElement:
    start_at, workout_id = cursor
    return lambda_stmt(
        lambda: _select_page(_select_owner(owner_id).subquery(), start_at, workout_id, viewer_id)
    )


def _select_owner(owner_id: UUID) -> Select[UUID]:
    return select(User.id.label("user_id")).where(User.id == owner_id)


def _select_feed_owners(viewer_id: UUID) -> Subquery:
    followees = select(Follow.followee_id.label("user_id")).where(Follow.follower_id == viewer_id)
    return union_all(followees, _select_owner(viewer_id)).subquery()


def _select_page(
    owners: Subquery, cursor_start_at: datetime, cursor_id: UUID, viewer_id: UUID
) -> AnySelect:
    """The newest N rows lie in the N streams with the newest first rows, so only those are read."""
    is_after_cursor = tuple_(Workout.start_at, Workout.id) < tuple_(cursor_start_at, cursor_id)
    streams = _select_visible_streams(owners, viewer_id)
    newest_streams = _merge_streams(streams, is_after_cursor, rows_per_stream=1)
    entries = _merge_streams(newest_streams, is_after_cursor, rows_per_stream=FEED_PAGE_SIZE + 1)
    return (
        _select_workout_details(viewer_id)
        .add_columns(entries.c.start_at.label("cursor_timestamp"), entries.c.id.label("cursor_id"))
        .join(entries, entries.c.id == Workout.id)
        .order_by(entries.c.start_at.desc(), entries.c.id.desc())
    )


def _select_visible_streams(owners: Subquery, viewer_id: UUID) -> Subquery:
    """A stream is one owner's workouts of one privacy setting: a range of `ix_workouts_feed`."""
    privacy = func.unnest(literal_column("ARRAY['public', 'friends']"), type_=Text).column_valued(
        "privacy", joins_implicitly=True
    )
    return (
        select(owners.c.user_id, privacy.label("privacy"))
        .where(build_visibility_predicate(owners.c.user_id, privacy, viewer_id=viewer_id))
        .subquery()
    )


def _merge_streams(
    streams: Subquery, is_after_cursor: ColumnElement[bool], *, rows_per_stream: int
) -> Subquery:
    """The index entries of a page and one more, from each stream's first rows after the cursor."""
    entries = (
        select(Workout.user_id, Workout.privacy, Workout.start_at, Workout.id)
        .where(Workout.user_id == streams.c.user_id, Workout.privacy == streams.c.privacy)
        .where(IS_SHARED, is_after_cursor)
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


def _select_workout_details(viewer_id: UUID) -> AnySelect:
    photo_ids = (
        select(Photo.id)
        .where(Photo.workout_id == Workout.id, ~Photo.is_removed)
        .order_by(Photo.created_at)
    )
    return select(
        Workout,
        func.coalesce(User.display_name, "").label("owner_name"),
        _count_reactions(Like, viewer_id).label("like_count"),
        _count_reactions(Comment, viewer_id, Comment.text.is_not(None)).label("comment_count"),
        exists().where(Like.workout_id == Workout.id, Like.user_id == viewer_id).label("is_liked"),
        User.photo_id.label("owner_photo_id"),
        func.array(photo_ids.scalar_subquery()).label("photo_ids"),
        (build_friend_predicate(Workout.user_id, viewer_id) | (Workout.user_id == viewer_id)).label(
            "is_friend"
        ),
    ).join_from(Workout, User, User.id == Workout.user_id)


def _count_reactions(
    model: type[Like] | type[Comment], viewer_id: UUID, *conditions: ColumnElement[bool]
) -> ScalarSelect[int]:
    return (
        select(func.count())
        .where(model.workout_id == Workout.id, *conditions)
        .where(build_user_visibility_predicate(model.user_id, viewer_id=viewer_id))
        .where(build_unblocked_predicate(model.user_id, Workout.user_id))
        .scalar_subquery()
    )
