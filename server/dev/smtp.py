"""A local SMTP server that delivers nothing: it prints each mail and stores it as JSON."""

import asyncio
import json
import time
from contextlib import suppress
from email import message_from_bytes, policy
from pathlib import Path

from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.settings import DevSettings


class MailboxHandler:
    def __init__(self, mailbox_directory: Path) -> None:
        mailbox_directory.mkdir(parents=True, exist_ok=True)
        self._mailbox_directory = mailbox_directory

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        body = message.get_content().replace("\r\n", "\n")
        print(f"To: {message['To']}\nSubject: {message['Subject']}\n\n{body}", flush=True)
        mail = {"recipients": envelope.rcpt_tos, "headers": dict(message.items()), "body": body}
        # The rename is atomic, so a reader never sees a partial file.
        temporary_path = self._mailbox_directory / f"{time.time_ns()}.tmp"
        temporary_path.write_text(json.dumps(mail, indent=2))
        temporary_path.rename(temporary_path.with_suffix(".json"))
        return "250 OK"


async def start_smtp_server(port: int, mailbox_directory: Path) -> asyncio.Server:
    handler = MailboxHandler(mailbox_directory)
    return await asyncio.get_running_loop().create_server(
        lambda: SMTP(handler, hostname="localhost", enable_SMTPUTF8=True), "127.0.0.1", port
    )


async def main() -> None:
    settings = DevSettings()
    server = await start_smtp_server(settings.smtp_port, settings.mailbox_directory)
    await server.serve_forever()


if __name__ == "__main__":
    with suppress(KeyboardInterrupt):
        asyncio.run(main())
