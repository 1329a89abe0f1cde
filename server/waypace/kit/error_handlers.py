"""Turns domain errors, framework errors and infrastructure faults into one response shape."""

import errno
import logging
from http import HTTPStatus

import psycopg
import sqlalchemy.exc
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from waypace.kit.errors import (
    ContentTooLargeError,
    DomainError,
    InsufficientStorageError,
    InternalError,
    InvalidFieldError,
    InvalidRequestError,
    ServiceUnavailableError,
    build_field_errors,
)
from waypace.kit.logs import REQUEST_ID_HEADER, current_request_id, describe_exception
from waypace.kit.schemas import ErrorResponse

logger = logging.getLogger(__name__)


def build_error_response(error: DomainError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=str(error), field_errors=list(error.field_errors))
    return JSONResponse(body.model_dump(by_alias=True), error.status_code, error.headers)


def _convert_http_error(error: HTTPException) -> DomainError:
    if error.status_code == ContentTooLargeError.status_code:
        return ContentTooLargeError("body exceeds the size limit of this endpoint")
    # FastAPI reports deep nesting, invalid UTF-8 and overlong integers as 400.
    if isinstance(error.__cause__, RecursionError | ValueError):
        message = "body is not valid JSON or is nested too deeply"
        return InvalidFieldError("body", message, code="json_invalid")
    domain_error = DomainError(error.detail, code=HTTPStatus(error.status_code).name.lower())
    domain_error.status_code = error.status_code
    domain_error.headers = error.headers
    return domain_error


def _is_disk_full(fault: BaseException) -> bool:
    if isinstance(fault, OSError):
        return fault.errno in (errno.ENOSPC, errno.EDQUOT)
    return isinstance(fault, psycopg.errors.DiskFull)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(DomainError)
    async def handle_domain_error(_: Request, error: DomainError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        return build_error_response(InvalidRequestError(build_field_errors(error.errors())))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        return build_error_response(_convert_http_error(error))

    @app.exception_handler(ClientDisconnect)
    async def handle_disconnect(_request: Request, _error: ClientDisconnect) -> JSONResponse:
        return build_error_response(DomainError("the connection closed before the end of the body"))

    @app.exception_handler(OSError)
    @app.exception_handler(psycopg.OperationalError)
    @app.exception_handler(sqlalchemy.exc.OperationalError)
    @app.exception_handler(sqlalchemy.exc.TimeoutError)
    async def handle_infrastructure_fault(_: Request, error: Exception) -> JSONResponse:
        # SQLAlchemy keeps the driver's exception in `orig`.
        fault = getattr(error, "orig", error)
        logger.error("infrastructure fault: %s", describe_exception(fault))
        if _is_disk_full(fault):
            return build_error_response(InsufficientStorageError("the server's disk is full"))
        return build_error_response(ServiceUnavailableError("the database or disk is unavailable"))

    # Starlette calls this handler outside all middleware, then raises the exception to the server.
    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        response = build_error_response(InternalError("the server's log has the traceback"))
        response.headers[REQUEST_ID_HEADER] = current_request_id.get()
        return response
