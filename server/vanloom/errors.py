"""Errors that reach the client as `{ code, message }` plus details."""

from typing import Any, ClassVar

from starlette.exceptions import HTTPException

from vanloom.schemas import Schema


class ErrorResponse(Schema):
    code: str
    message: str


class FieldError(Schema):
    field: str
    message: str


class ValidationErrorResponse(ErrorResponse):
    errors: list[FieldError]


class ApiError(HTTPException):
    """A subclass sets `status_code` and `code`; one with details also sets `response_schema`."""

    status_code: int
    code: ClassVar[str]
    response_schema: ClassVar[type[ErrorResponse]] = ErrorResponse

    def __init__(self, message: str, **details: object) -> None:
        super().__init__(self.status_code, message)
        self.body = self.response_schema(code=self.code, message=message, **details)


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class ValidationFailedError(ApiError):
    status_code = 422
    code = "validation_failed"
    response_schema = ValidationErrorResponse

    def __init__(self, *errors: FieldError) -> None:
        message = "; ".join(f"{error.field}: {error.message}" for error in errors)
        super().__init__(message, errors=errors)


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"


def describe_errors(*error_types: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Build a route's OpenAPI `responses` from the errors that it raises."""
    responses: dict[int | str, dict[str, Any]] = {}
    for error_type in error_types:
        if response := responses.get(error_type.status_code):
            response["model"] |= error_type.response_schema
            response["description"] += f", {error_type.code}"
        else:
            responses[error_type.status_code] = {
                "model": error_type.response_schema,
                "description": error_type.code,
            }
    return responses
