"""Converts every failure into the one error body."""

import logging
from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import IntegrityError, OperationalError
from sqlalchemy.orm.exc import StaleDataError
from starlette.exceptions import HTTPException

from sawa.errors.base import (
    ApplicationError,
    BadRequestError,
    ConflictError,
    NotFoundError,
    PayloadTooLargeError,
    UnavailableError,
)
from sawa.schemas.errors import ErrorBody, build_invalid_input_error

FRAMEWORK_ERROR_CODES: Mapping[int, str] = {
    HTTPStatus.NOT_FOUND: NotFoundError.code,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: PayloadTooLargeError.code,
}

logger = logging.getLogger(__name__)


def build_error_response(error: ApplicationError) -> JSONResponse:
    return JSONResponse(ErrorBody.model_validate(error).model_dump(), error.status)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApplicationError)
    async def handle_application_error(_request: Request, error: ApplicationError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_input(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        return build_error_response(build_invalid_input_error(error.errors()))

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = FRAMEWORK_ERROR_CODES.get(error.status_code, BadRequestError.code)
        body = ErrorBody(code=code, params={}, detail=error.detail)
        return JSONResponse(body.model_dump(), error.status_code, error.headers)

    @app.exception_handler(IntegrityError)
    @app.exception_handler(StaleDataError)
    async def handle_write_conflict(_request: Request, _error: Exception) -> JSONResponse:
        return build_error_response(ConflictError("A concurrent request changed the same rows"))

    @app.exception_handler(OperationalError)
    async def handle_database_error(_request: Request, error: OperationalError) -> JSONResponse:
        logger.warning("Database operation failed: %s", error.orig)
        return build_error_response(UnavailableError("The database is unavailable"))
