from email.message import EmailMessage
from email.utils import formatdate

import aiosmtplib

from waypace.kit.settings import Settings
from waypace.mail.models import OutboxMail

SMTP_TIMEOUT_S = 20
IMPLICIT_TLS_PORT = 465


def _build_message(mail: OutboxMail, sender: str) -> EmailMessage:
    message = EmailMessage()
    message["From"] = sender
    message["To"] = mail.recipient
    if mail.reply_to:
        message["Reply-To"] = mail.reply_to
    # A header is one line, and "=?" would start an RFC 2047 encoded word.
    message["Subject"] = " ".join(mail.subject.split()).replace("=?", "= ?")
    message["Date"] = formatdate()
    # The id is the same on every attempt, so receivers can drop a mail that was sent twice.
    message["Message-ID"] = f"<{mail.id}@{message['From'].addresses[0].domain}>"
    message.set_content(mail.body, cte="quoted-printable")
    return message


async def send_mail(mail: OutboxMail, settings: Settings) -> None:
    uses_implicit_tls = settings.smtp_port == IMPLICIT_TLS_PORT
    requires_start_tls = settings.smtp_password is not None and not uses_implicit_tls
    await aiosmtplib.send(
        _build_message(mail, settings.mail_from),
        recipients=[mail.recipient],
        hostname=settings.smtp_host,
        port=settings.smtp_port,
        username=settings.smtp_username,
        password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
        use_tls=uses_implicit_tls,
        # None upgrades the connection only if the server offers STARTTLS.
        start_tls=True if requires_start_tls else None,
        timeout=SMTP_TIMEOUT_S,
    )
