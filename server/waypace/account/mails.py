"""The mails that a user receives about their account."""

from datetime import timedelta

from waypace.account.reset_codes import CODE_LIFETIME
from waypace.mail.outbox import MailOutbox
from waypace.users.models import User


def enqueue_reset_code_mail(outbox: MailOutbox, user: User, code: str) -> None:
    lifetime_min = CODE_LIFETIME // timedelta(minutes=1)
    outbox.enqueue_mail(
        user_id=user.id,
        recipient=user.email,
        subject="Reset your Waypace password",
        body=(
            f"Your code is {code}\n\n"
            "Enter it in the Waypace app to choose a new password. "
            f"It works once, for {lifetime_min} minutes.\n\n"
            "If you did not ask for it, ignore this email. Your password stays the same."
        ),
        lifetime=CODE_LIFETIME,
    )


def enqueue_password_changed_mail(outbox: MailOutbox, user: User) -> None:
    outbox.enqueue_mail(
        user_id=user.id,
        recipient=user.email,
        subject="Your Waypace password was changed",
        body=(
            "Your password was changed, and your other phones were signed out.\n\n"
            'If this was not you, open Waypace and tap "Forgot your password?" to set a new one.'
        ),
    )


def enqueue_account_deleted_mail(outbox: MailOutbox, user: User) -> None:
    outbox.enqueue_mail(
        # With the user's id, the purge could delete this mail before it is sent.
        user_id=None,
        recipient=user.email,
        subject="Your Waypace account was deleted",
        body=(
            "Your account is closed. Nobody can see your workouts, routes or comments any more, "
            "and they will be erased within 30 days.\n\n"
            "If you pay for Premium, cancel the subscription in your app store.\n\n"
            "Thank you for running with us."
        ),
    )
