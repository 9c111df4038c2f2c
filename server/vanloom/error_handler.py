"""Converts every expected failure to the JSON error format."""

from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic_core import ErrorDetails
from starlette.exceptions import HTTPException

from vanloom.database import OUTAGE_ERRORS
from vanloom.errors import ApiError, FieldError, ServiceUnavailableError, ValidationFailedError

MAX_REPORTED_FIELD_COUNT = 10

logger = structlog.get_logger()


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(HTTPException)(_handle_http_error)
    app.exception_handler(RequestValidationError)(_handle_validation_error)
    for error_type in OUTAGE_ERRORS:
        app.exception_handler(error_type)(_handle_database_outage)


def build_error_response(error: HTTPException) -> JSONResponse:
    if isinstance(error, ApiError):
        body = error.body.model_dump(mode="json")
    else:
        body = {"code": HTTPStatus(error.status_code).name.lower(), "message": error.detail}
    return JSONResponse(body, error.status_code, error.headers)


def report_database_outage(error: Exception) -> ServiceUnavailableError:
    """Log the outage, and return the error for the client."""
    logger.error("database_unavailable", error_type=type(error.__cause__ or error).__name__)
    return ServiceUnavailableError("The database is unavailable; retry later")


async def _handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
    return build_error_response(error)


async def _handle_validation_error(
    _request: Request, error: RequestValidationError
) -> JSONResponse:
    field_errors = map(_build_field_error, error.errors()[:MAX_REPORTED_FIELD_COUNT])
    return build_error_response(ValidationFailedError(*field_errors))


async def _handle_database_outage(_request: Request, error: Exception) -> JSONResponse:
    return build_error_response(report_database_outage(error))


def _build_field_error(details: ErrorDetails) -> FieldError:
    source, *path = details["loc"]
    # For malformed JSON, `path` holds a character offset and no field.
    has_field = path and details["type"] != "json_invalid"
    return FieldError(
        field=".".join(map(str, path)) if has_field else str(source),
        message=_describe_cause(details),
    )


def _describe_cause(details: ErrorDetails) -> str:
    # FastAPI leaves a body of any other content type unparsed.
    if isinstance(details["input"], bytes):
        return "must be sent with Content-Type: application/json"
    return details["msg"].removeprefix("Value error, ")
