"""Sends mail over TLS, with a login, to an aiosmtpd server on loopback."""

import asyncio
import ssl
from contextlib import asynccontextmanager
from uuid import uuid4

import aiosmtplib
import pytest
import trustme
from aiosmtpd.smtp import SMTP, AuthResult
from pydantic import SecretStr

from waypace.mail import smtp
from waypace.mail.models import OutboxMail

HOST = "127.0.0.1"
CREDENTIALS = (b"waypace", b"correct horse")
MAIL = OutboxMail(id=uuid4(), recipient="ada@example.com", subject="Code", body="123456")
TRUSTED_AUTHORITY = trustme.CA()


class RecordingHandler:
    def __init__(self):
        self.received_credentials = []
        self.deliveries = []

    def authenticate_client(self, _server, _session, _envelope, _mechanism, credentials):
        self.received_credentials.append(credentials)
        return AuthResult(success=credentials == CREDENTIALS, handled=False)

    async def handle_DATA(self, server, session, _envelope):  # noqa: N802
        is_encrypted = server.transport.get_extra_info("ssl_object") is not None
        self.deliveries.append(
            {"is_encrypted": is_encrypted, "is_authenticated": bool(session.authenticated)}
        )
        return "250 OK"


@pytest.fixture
def settings(settings, monkeypatch, tmp_path):
    TRUSTED_AUTHORITY.cert_pem.write_to_path(tmp_path / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))
    settings.smtp_username, settings.smtp_password = "waypace", SecretStr("correct horse")
    return settings


def build_tls_context(authority=TRUSTED_AUTHORITY):
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert(HOST).configure_cert(tls_context)
    return tls_context


@asynccontextmanager
async def serve_smtp(settings, *, starttls_context=None, implicit_tls_context=None):
    """The server also accepts a login in plain text, so only the client can prevent one."""
    handler = RecordingHandler()

    def create_protocol():
        return SMTP(
            handler,
            hostname="localhost",
            tls_context=starttls_context,
            authenticator=handler.authenticate_client,
            auth_require_tls=False,
        )

    loop = asyncio.get_running_loop()
    async with await loop.create_server(create_protocol, HOST, ssl=implicit_tls_context) as server:
        settings.smtp_host, settings.smtp_port = server.sockets[0].getsockname()
        yield handler


async def test_login_works_after_starttls(settings):
    async with serve_smtp(settings, starttls_context=build_tls_context()) as handler:
        await smtp.send_mail(MAIL, settings)

    assert handler.deliveries == [{"is_encrypted": True, "is_authenticated": True}]


async def test_login_works_over_implicit_tls(settings, monkeypatch):
    async with serve_smtp(settings, implicit_tls_context=build_tls_context()) as handler:
        monkeypatch.setattr(smtp, "IMPLICIT_TLS_PORT", settings.smtp_port)

        await smtp.send_mail(MAIL, settings)

    assert handler.deliveries == [{"is_encrypted": True, "is_authenticated": True}]


async def test_offered_starttls_is_used_without_a_login(settings):
    settings.smtp_username = settings.smtp_password = None

    async with serve_smtp(settings, starttls_context=build_tls_context()) as handler:
        await smtp.send_mail(MAIL, settings)

    assert handler.deliveries == [{"is_encrypted": True, "is_authenticated": False}]


async def test_password_is_not_sent_to_a_server_without_tls(settings):
    async with serve_smtp(settings) as handler:
        with pytest.raises(aiosmtplib.SMTPException, match="STARTTLS"):
            await smtp.send_mail(MAIL, settings)

    assert handler.received_credentials == []


async def test_password_is_not_sent_to_a_server_with_an_untrusted_certificate(settings):
    async with serve_smtp(settings, starttls_context=build_tls_context(trustme.CA())) as handler:
        with pytest.raises(OSError, match="CERTIFICATE_VERIFY_FAILED"):
            await smtp.send_mail(MAIL, settings)

    assert handler.received_credentials == []


async def test_wrong_password_raises(settings):
    settings.smtp_password = SecretStr("wrong")

    async with serve_smtp(settings, starttls_context=build_tls_context()):
        with pytest.raises(aiosmtplib.SMTPAuthenticationError):
            await smtp.send_mail(MAIL, settings)


async def test_a_local_relay_may_have_a_self_signed_certificate(settings):
    settings.smtp_username = settings.smtp_password = None

    async with serve_smtp(settings, starttls_context=build_tls_context(trustme.CA())) as handler:
        await smtp.send_mail(MAIL, settings)

    assert handler.deliveries == [{"is_encrypted": True, "is_authenticated": False}]
