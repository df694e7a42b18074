"""The error hierarchy. Every subclass's `code` is stable and appears in the OpenAPI file."""

import math
from datetime import timedelta
from http import HTTPStatus
from uuid import UUID

type ErrorParams = dict[str, str | int]


class ApplicationError(Exception):
    """A refusal. `detail` is for developers; the app words `code` and `params` for users."""

    status: HTTPStatus
    code: str

    def __init__(self, detail: str, params: ErrorParams | None = None) -> None:
        super().__init__(detail)
        self.detail = detail
        self.params = params or {}


class BadRequestError(ApplicationError):
    status = HTTPStatus.BAD_REQUEST
    code = "bad_request"


class UnauthenticatedError(ApplicationError):
    status = HTTPStatus.UNAUTHORIZED
    code = "unauthenticated"


class ForbiddenError(ApplicationError):
    status = HTTPStatus.FORBIDDEN
    code = "forbidden"


class NotFoundError(ApplicationError):
    """Also raised for a resource that the caller may not see, so that ids reveal nothing."""

    status = HTTPStatus.NOT_FOUND
    code = "not_found"


class ConflictError(ApplicationError):
    status = HTTPStatus.CONFLICT
    code = "conflict"


class PayloadTooLargeError(ApplicationError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "payload_too_large"


class InvalidInputError(ApplicationError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_input"


class RateLimitedError(ApplicationError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = "rate_limited"

    def __init__(self, detail: str, retry_after: timedelta) -> None:
        super().__init__(detail, {"retryAfterSeconds": math.ceil(retry_after.total_seconds())})


class UnavailableError(ApplicationError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "unavailable"


class AccountPendingError(ForbiddenError):
    code = "account_pending"

    def __init__(self) -> None:
        super().__init__("The account or the device is waiting for a parent's approval")


class IdInUseError(ConflictError):
    def __init__(self, client_generated_id: UUID) -> None:
        super().__init__(f"id {client_generated_id} belongs to another resource")


class LimitReachedError(ConflictError):
    code = "limit_reached"

    def __init__(self, counted_rows: str, max_count: int) -> None:
        super().__init__(f"The {counted_rows} are limited to {max_count}", {"maxCount": max_count})
