"""People: search, profiles, follows and blocks."""

from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, status

from waypace.auth.dependencies import CurrentUser
from waypace.community import people, relationships
from waypace.community.dependencies import InteractingUser
from waypace.community.schemas import (
    PeopleSearchQuery,
    PersonPage,
    PersonProfile,
    SharedWorkoutPage,
)
from waypace.community.shared_workouts import list_shared_workouts
from waypace.kit.dependencies import DbSession
from waypace.kit.pagination import PageCursor

router = APIRouter()


@router.get("/people/search")
async def search_people(
    query: Annotated[PeopleSearchQuery, Query()], user: CurrentUser, db_session: DbSession
) -> PersonPage:
    return await people.search_people(db_session, query, user.id)


@router.get("/people/suggestions")
async def list_suggested_people(user: CurrentUser, db_session: DbSession) -> PersonPage:
    return await people.suggest_people(db_session, user.id, datetime.now(UTC))


@router.get("/people/{person_id}")
async def get_person_profile(
    person_id: UUID, user: CurrentUser, db_session: DbSession
) -> PersonProfile:
    return await people.get_profile(db_session, person_id=person_id, viewer_id=user.id)


@router.get("/people/{person_id}/workouts")
async def list_person_workouts(
    person_id: UUID, user: CurrentUser, db_session: DbSession, cursor: PageCursor
) -> SharedWorkoutPage:
    await people.get_visible_person(db_session, person_id=person_id, viewer_id=user.id)
    return await list_shared_workouts(db_session, cursor, viewer_id=user.id, owner_id=person_id)


@router.get("/people/{person_id}/followers")
async def list_followers(
    person_id: UUID, user: CurrentUser, db_session: DbSession, cursor: PageCursor
) -> PersonPage:
    await people.get_visible_person(db_session, person_id=person_id, viewer_id=user.id)
    return await people.list_people(db_session, people.select_followers(person_id, user.id), cursor)


@router.get("/people/{person_id}/followees")
async def list_followees(
    person_id: UUID, user: CurrentUser, db_session: DbSession, cursor: PageCursor
) -> PersonPage:
    await people.get_visible_person(db_session, person_id=person_id, viewer_id=user.id)
    return await people.list_people(db_session, people.select_followees(person_id, user.id), cursor)


@router.put("/me/followees/{person_id}", status_code=status.HTTP_204_NO_CONTENT)
async def follow_person(person_id: UUID, user: InteractingUser, db_session: DbSession) -> None:
    await people.get_visible_person(db_session, person_id=person_id, viewer_id=user.id)
    await relationships.add_follow(db_session, follower_id=user.id, followee_id=person_id)


@router.delete("/me/followees/{person_id}", status_code=status.HTTP_204_NO_CONTENT)
async def unfollow_person(person_id: UUID, user: CurrentUser, db_session: DbSession) -> None:
    await relationships.remove_follow(db_session, follower_id=user.id, followee_id=person_id)


@router.delete("/me/followers/{person_id}", status_code=status.HTTP_204_NO_CONTENT)
async def remove_follower(person_id: UUID, user: CurrentUser, db_session: DbSession) -> None:
    await relationships.remove_follow(db_session, follower_id=person_id, followee_id=user.id)


@router.get("/me/blocks")
async def list_blocked_people(
    user: CurrentUser, db_session: DbSession, cursor: PageCursor
) -> PersonPage:
    return await people.list_people(db_session, people.select_blocked_people(user.id), cursor)


@router.put("/me/blocks/{person_id}", status_code=status.HTTP_204_NO_CONTENT)
async def block_person(person_id: UUID, user: CurrentUser, db_session: DbSession) -> None:
    await relationships.add_block(db_session, blocker_id=user.id, blocked_id=person_id)


@router.delete("/me/blocks/{person_id}", status_code=status.HTTP_204_NO_CONTENT)
async def unblock_person(person_id: UUID, user: CurrentUser, db_session: DbSession) -> None:
    await relationships.remove_block(db_session, blocker_id=user.id, blocked_id=person_id)
