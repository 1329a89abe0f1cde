"""The mails that a user receives about their account."""

from datetime import timedelta
from uuid import UUID

from waypace.account.codes import CODE_LIFETIME, CodeScope
from waypace.account.models import CodePurpose
from waypace.mail.outbox import MailOutbox
from waypace.users.models import User

# The subject, what the code does, and what happens if the mail is ignored.
CODE_TEXTS: dict[CodePurpose, tuple[str, str, str]] = {
    "reset": (
        "Reset your Waypace password",
        "choose a new password",
        "Your password stays the same.",
    ),
    "confirm": (
        "Confirm your email for Waypace",
        "confirm this address",
        "Someone may have mistyped their own address. Do not pass the code on.",
    ),
    "claim": (
        "Create your Waypace account",
        "create a new, empty account with this address",
        "Nothing changes.",
    ),
}


def enqueue_code_mail(outbox: MailOutbox, user_id: UUID, scope: CodeScope, code: str) -> None:
    subject, effect, reassurance = CODE_TEXTS[scope.purpose]
    outbox.enqueue_mail(
        user_id=user_id,
        recipient=scope.email,
        subject=subject,
        body=(
            f"Your code is {code}\n\n"
            f"Enter it in the Waypace app to {effect}. "
            f"It works once, for {CODE_LIFETIME // timedelta(minutes=1)} minutes.\n\n"
            f"If you did not ask for it, ignore this email. {reassurance}"
        ),
        lifetime=CODE_LIFETIME,
    )


def enqueue_reset_refused_mail(outbox: MailOutbox, user: User) -> None:
    outbox.enqueue_mail(
        user_id=user.id,
        recipient=user.email,
        subject="We could not reset your Waypace password",
        body=(
            "This address was never confirmed, so it cannot be used to reset a password.\n\n"
            "If you are still signed in on a phone, confirm the address there and try again.\n\n"
            "If someone else signed up with your address, tap Create an account in Waypace and "
            'then "This address is mine". You get a new, empty account.'
        ),
        lifetime=CODE_LIFETIME,
    )


def enqueue_password_changed_mail(outbox: MailOutbox, user: User) -> None:
    _enqueue_notice(
        outbox,
        user,
        subject="Your Waypace password was changed",
        body=(
            "Your password was changed, and your other phones were signed out.\n\n"
            'If this was not you, open Waypace and tap "Forgot your password?" to set a new one.'
        ),
    )


def enqueue_email_changed_mail(
    outbox: MailOutbox, user: User, *, new_email: str, support_email: str
) -> None:
    _enqueue_notice(
        outbox,
        user,
        subject="Your Waypace email was changed",
        body=(
            f"Your account now uses {new_email}, and this address no longer signs in.\n\n"
            f"If this was not you, write to {support_email} from this address."
        ),
    )


def enqueue_account_deleted_mail(outbox: MailOutbox, user: User) -> None:
    _enqueue_notice(
        outbox,
        user,
        subject="Your Waypace account was deleted",
        body=(
            "Your account is closed. Nobody can see your workouts, routes or comments any more, "
            "and they will be erased within 30 days.\n\n"
            "If you pay for Premium, cancel the subscription in your app store.\n\n"
            "Thank you for running with us."
        ),
    )


def _enqueue_notice(outbox: MailOutbox, user: User, *, subject: str, body: str) -> None:
    """An unconfirmed address may be a stranger's. Without a `user_id` the mail outlasts a purge."""
    if user.email_status == "confirmed":
        outbox.enqueue_mail(user_id=None, recipient=user.email, subject=subject, body=body)
