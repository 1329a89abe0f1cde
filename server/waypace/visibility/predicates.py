"""Who may see a user, and a row that has an owner and a privacy setting."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, exists, or_
from sqlalchemy.orm import aliased

from waypace.users.models import User
from waypace.visibility.models import Block, Follow

# None stands for a visitor without an account.
UserIdExpression = SQLColumnExpression[UUID] | UUID | None

# Aliases keep the subqueries apart from the same tables in the enclosing query.
_User = aliased(User, name="visibility_user")
_Follow = aliased(Follow, name="visibility_follow")
_Block = aliased(Block, name="visibility_block")


def build_follow_predicate(
    follower_id: UserIdExpression, followee_id: UserIdExpression
) -> ColumnElement[bool]:
    return exists().where(_Follow.follower_id == follower_id, _Follow.followee_id == followee_id)


def build_friend_predicate(
    first_id: UserIdExpression, second_id: UserIdExpression
) -> ColumnElement[bool]:
    return build_follow_predicate(first_id, second_id) & build_follow_predicate(second_id, first_id)


def build_user_visibility_predicate(
    user_id: SQLColumnExpression[UUID] | SQLColumnExpression[UUID | None],
    *,
    viewer_id: UserIdExpression,
) -> ColumnElement[bool]:
    """The account is not deleted, and neither user has blocked the other."""
    return and_(
        ~exists().where(_User.id == user_id, _User.deleted_at.is_not(None)),
        build_unblocked_predicate(user_id, viewer_id),
    )


def build_unblocked_predicate(
    first_id: UserIdExpression | SQLColumnExpression[UUID | None], second_id: UserIdExpression
) -> ColumnElement[bool]:
    blocks = exists().correlate_except(_Block)
    return and_(
        ~blocks.where(_Block.blocker_id == second_id, _Block.blocked_id == first_id),
        ~blocks.where(_Block.blocker_id == first_id, _Block.blocked_id == second_id),
    )


def build_visibility_predicate(
    owner_id: SQLColumnExpression[UUID],
    privacy: SQLColumnExpression[str],
    *,
    viewer_id: UserIdExpression,
) -> ColumnElement[bool]:
    is_shared_with_friend = and_(privacy == "friends", build_friend_predicate(owner_id, viewer_id))
    return and_(
        build_user_visibility_predicate(owner_id, viewer_id=viewer_id),
        or_(privacy == "public", owner_id == viewer_id, is_shared_with_friend),
    )
