from email.message import EmailMessage
from email.utils import formatdate

import aiosmtplib
from email_validator import validate_email

from waypace.kit.settings import Settings
from waypace.mail.models import OutboxMail

SMTP_TIMEOUT_S = 20
IMPLICIT_TLS_PORT = 465
LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "::1"}


def _encode_domain(address: str) -> str:
    """Convert an international domain to punycode, which needs no SMTPUTF8 support."""
    local_part, _, domain = address.rpartition("@")
    if domain.isascii():
        return address
    return f"{local_part}@{validate_email(address, check_deliverability=False).ascii_domain}"


def _build_message(mail: OutboxMail, sender: str) -> EmailMessage:
    message = EmailMessage()
    message["From"] = sender
    for name, address in (("To", mail.recipient), ("Reply-To", mail.reply_to)):
        # Release 1.0.0 registered addresses with "=?", which a header would decode as another.
        if address and "=?" not in address:
            message[name] = _encode_domain(address)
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
    # A relay on this machine usually has a self-signed certificate, and no network is crossed.
    is_local_relay = settings.smtp_host in LOOPBACK_HOSTS and settings.smtp_password is None
    await aiosmtplib.send(
        _build_message(mail, settings.mail_from),
        recipients=[_encode_domain(mail.recipient)],
        hostname=settings.smtp_host,
        port=settings.smtp_port,
        username=settings.smtp_username,
        password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
        use_tls=uses_implicit_tls,
        # None upgrades the connection only if the server offers STARTTLS.
        start_tls=True if requires_start_tls else None,
        validate_certs=not is_local_relay,
        timeout=SMTP_TIMEOUT_S,
    )
