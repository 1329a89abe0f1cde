"""Stores a report and mails it to the operator."""

import textwrap
from typing import NamedTuple
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from waypace.challenges.comments import select_challenge_comments
from waypace.challenges.models import Challenge
from waypace.challenges.queries import build_access_predicate, get_challenge
from waypace.community.models import Comment, Report
from waypace.community.reactions import get_deletable_comment, select_visible_comments
from waypace.community.schemas import ReportCreate
from waypace.community.shared_workouts import get_visible_workout
from waypace.kit.errors import NotFoundError
from waypace.kit.settings import Settings
from waypace.mail.outbox import MailOutbox
from waypace.photos.files import get_photo_path
from waypace.photos.service import get_visible_photo
from waypace.routes.queries import get_shared_route, get_visible_route
from waypace.users.models import User


class ReportedContent(NamedTuple):
    author_id: UUID
    text: str


async def submit_report(
    db_session: AsyncSession,
    reporter: User,
    report: ReportCreate,
    outbox: MailOutbox,
    settings: Settings,
) -> None:
    content = await _get_visible_content(db_session, report, reporter.id, settings)
    report_id = await db_session.scalar(
        insert(Report)
        .values(reporter_id=reporter.id, author_id=content.author_id)
        .values(report.model_dump(exclude={"share_token"}, by_alias=False))
        .on_conflict_do_nothing()
        .returning(Report.id)
    )
    if report_id is not None:
        outbox.enqueue_mail(
            # The app reports it as sent, so deleting the account must not drop it.
            user_id=None,
            recipient=settings.support_email,
            reply_to=reporter.email,
            subject=f"Waypace report: {report.content_kind} ({report.reason})",
            body=_format_mail_body(reporter, report, content),
        )


async def _get_visible_content(
    db_session: AsyncSession, report: ReportCreate, viewer_id: UUID, settings: Settings
) -> ReportedContent:
    row_id = report.content_id
    match report.content_kind:
        case "person":
            # Blocking the reporter must not prevent the report.
            person = await db_session.get(User, row_id)
            if person is None or person.deleted_at or person.display_name is None:
                raise NotFoundError(f"person {row_id} does not exist")
            return ReportedContent(person.id, person.display_name)
        case "workout":
            workout = await get_visible_workout(db_session, workout_id=row_id, viewer_id=viewer_id)
            return ReportedContent(workout.user_id, workout.title)
        case "route" if report.share_token:
            token = report.share_token
            route = await get_shared_route(db_session, share_token=token, viewer_id=viewer_id)
            if route.id != row_id:
                raise NotFoundError(f"share_token does not belong to route {row_id}")
            return ReportedContent(route.owner_id, route.name)
        case "route":
            route = await get_visible_route(db_session, route_id=row_id, viewer_id=viewer_id)
            return ReportedContent(route.owner_id, route.name)
        case "comment":
            comment = await _get_visible_comment(db_session, row_id, viewer_id)
            if comment.text is None:
                raise NotFoundError(f"comment {row_id} does not exist")
            return ReportedContent(comment.user_id, comment.text)
        case "photo":
            photo = await get_visible_photo(db_session, photo_id=row_id, viewer_id=viewer_id)
            path = get_photo_path(settings, photo.user_id, photo.id, "full")
            return ReportedContent(photo.user_id, f"The file {path}")
        case "challenge":
            has_access = build_access_predicate(viewer_id)
            challenge = await get_challenge(db_session, Challenge.id == row_id, has_access)
            return ReportedContent(challenge.creator_id, challenge.name)


async def _get_visible_comment(
    db_session: AsyncSession, comment_id: UUID, viewer_id: UUID
) -> Comment:
    for statement in (select_visible_comments(viewer_id), select_challenge_comments(viewer_id)):
        comment: Comment | None = await db_session.scalar(statement.where(Comment.id == comment_id))
        if comment is not None:
            return comment
    return await get_deletable_comment(db_session, comment_id=comment_id, user_id=viewer_id)


def _format_mail_body(reporter: User, report: ReportCreate, content: ReportedContent) -> str:
    """Users' text comes last and is quoted, so that it cannot imitate the removal command."""
    return (
        f"Reporter: {reporter.email} ({reporter.id})\n"
        f"Author: {content.author_id}\n"
        f"To remove it: waypace remove-content {report.content_kind} {report.content_id}\n\n"
        f"Reported text:\n{textwrap.indent(content.text, '> ')}\n\n"
        f"Reporter's details:\n{textwrap.indent(report.details, '> ')}"
    )
