"""The log format of the API and the worker: a request id, and no token, password or position."""

import logging
import traceback
from contextvars import ContextVar
from typing import Any

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s request_id=%(request_id)s %(message)s"
REQUEST_ID_HEADER = "X-Request-ID"

current_request_id: ContextVar[str] = ContextVar("request_id", default="-")


def describe_exception(error: BaseException) -> str:
    """Omit the message unless it is known to quote no input: most can quote a row or a body."""
    # Imported here, because the scheduler needs it for nothing else.
    import psycopg

    type_name = f"{type(error).__module__}.{type(error).__qualname__}"
    if isinstance(error, psycopg.OperationalError):
        first_line = str(error).partition("\n")[0]
        return f"{type_name}: {first_line}"
    if isinstance(error, OSError) and error.strerror:
        return f"{type_name}: {error.strerror}"
    return type_name


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        record.request_id = current_request_id.get()
        # Celery quotes a failed job's exception in the argument `exc`.
        if isinstance(record.args, dict) and "exc" in record.args:
            record.args = record.args | {"exc": "exception"}
        # Another handler may have cached the complete traceback.
        record.exc_text = None
        return super().format(record)

    def formatException(self, exc_info: Any) -> str:  # noqa: N802
        errors: list[BaseException] = []
        error = exc_info[1]
        while error is not None and error not in errors:
            errors.append(error)
            error = error.__cause__ or error.__context__
        return "\nCaused by:\n".join(
            "".join(traceback.format_tb(error.__traceback__)) + describe_exception(error)
            for error in errors
        )


def configure_logging(level: str) -> None:
    """Log to stderr, unless the entry point has already given the root logger a handler."""
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter(LOG_FORMAT))
    logging.basicConfig(level=level, handlers=[handler])
    # The access log holds paths and query strings, and thus share tokens and positions.
    logging.getLogger("uvicorn.access").disabled = True
    uvicorn_logger = logging.getLogger("uvicorn")
    uvicorn_logger.handlers.clear()
    uvicorn_logger.propagate = True
    # Each of these adds a handler of its own unless its level is set.
    for logger_name in ("socketio.server", "engineio.server"):
        logging.getLogger(logger_name).setLevel(logging.ERROR)
