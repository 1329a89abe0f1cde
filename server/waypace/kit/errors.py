"""Domain errors. `error_handlers` turns them into responses."""

from collections.abc import Iterable, Mapping, Sequence
from typing import Any

from waypace.kit.schemas import FieldError


class DomainError(Exception):
    status_code = 400
    code = "bad_request"
    field_errors: Sequence[FieldError] = ()
    headers: Mapping[str, str] | None = None

    def __init__(self, message: str, *, code: str | None = None) -> None:
        super().__init__(message)
        self.code = code or self.code


class UnauthorizedError(DomainError):
    status_code = 401
    code = "unauthorized"


class ForbiddenError(DomainError):
    status_code = 403
    code = "forbidden"


class NotFoundError(DomainError):
    status_code = 404
    code = "not_found"


class ConflictError(DomainError):
    status_code = 409
    code = "conflict"


class ContentTooLargeError(DomainError):
    status_code = 413
    code = "content_too_large"


class InvalidRequestError(DomainError):
    status_code = 422
    code = "invalid_request"

    def __init__(self, field_errors: Sequence[FieldError]) -> None:
        super().__init__("; ".join(f"{error.field}: {error.message}" for error in field_errors))
        self.field_errors = field_errors


class InvalidFieldError(InvalidRequestError):
    """One field breaks a rule that its schema cannot express. `field` is its name on the wire."""

    def __init__(self, field: str, message: str, *, code: str) -> None:
        super().__init__([FieldError(field=field, code=code, message=message)])


class RateLimitedError(DomainError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, message: str, *, retry_after_s: int) -> None:
        super().__init__(message)
        self.headers = {"Retry-After": str(retry_after_s)}


class InternalError(DomainError):
    status_code = 500
    code = "internal_error"


class ServiceUnavailableError(DomainError):
    status_code = 503
    code = "service_unavailable"


class InsufficientStorageError(DomainError):
    status_code = 507
    code = "insufficient_storage"


def build_field_errors(details: Iterable[Mapping[str, Any]]) -> list[FieldError]:
    """Return the first error of each field, without the input value, which may be a password."""
    errors_by_field: dict[str, FieldError] = {}
    for detail in details:
        field = next((part for part in reversed(detail["loc"]) if isinstance(part, str)), "body")
        if field not in errors_by_field:
            errors_by_field[field] = FieldError(
                field=field, code=detail["type"], message=detail["msg"]
            )
    return list(errors_by_field.values())
