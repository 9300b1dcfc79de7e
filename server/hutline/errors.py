"""The one JSON shape of every error response."""

from enum import StrEnum
from http import HTTPStatus

from apiflask import HTTPError
from flask import Response, current_app, jsonify
from pydantic import Field

from hutline.schemas import ApiModel


class ErrorCode(StrEnum):
    BAD_REQUEST = "badRequest"
    UNAUTHORIZED = "unauthorized"
    FORBIDDEN = "forbidden"
    NOT_FOUND = "notFound"
    PAYLOAD_TOO_LARGE = "payloadTooLarge"
    VALIDATION_FAILED = "validationFailed"
    RATE_LIMITED = "rateLimited"
    SERVER_ERROR = "serverError"
    EMAIL_TAKEN = "emailTaken"
    INVALID_CREDENTIALS = "invalidCredentials"
    INVALID_RESET_CODE = "invalidResetCode"
    WRONG_PASSWORD = "wrongPassword"
    INVALID_CURSOR = "invalidCursor"
    PULL_REQUIRED = "pullRequired"
    TILES_NOT_CONFIGURED = "tilesNotConfigured"
    TILE_SOURCE_FAILED = "tileSourceFailed"


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str = Field(description="For developers. The app chooses its text by code.")
    field_errors: dict[str, list[str]] = Field(description="Empty unless validation failed.")


class ApiError(HTTPError):
    """An error with a more specific code than its status implies."""

    code: ErrorCode


CODE_BY_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.UNAUTHORIZED: ErrorCode.UNAUTHORIZED,
    HTTPStatus.FORBIDDEN: ErrorCode.FORBIDDEN,
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.PAYLOAD_TOO_LARGE,
    HTTPStatus.UNPROCESSABLE_ENTITY: ErrorCode.VALIDATION_FAILED,
    HTTPStatus.TOO_MANY_REQUESTS: ErrorCode.RATE_LIMITED,
}


def get_error_code(error: HTTPError) -> ErrorCode:
    if isinstance(error, ApiError):
        return error.code
    if error.status_code >= HTTPStatus.INTERNAL_SERVER_ERROR:
        return ErrorCode.SERVER_ERROR
    return CODE_BY_STATUS.get(error.status_code, ErrorCode.BAD_REQUEST)


def render_error(error: HTTPError) -> Response:
    # APIFlask groups validation errors by location: json, query or files.
    field_errors = {
        field: messages
        for location_errors in error.detail.values()
        for field, messages in location_errors.items()
    }
    body = ErrorResponse(
        code=get_error_code(error), message=error.message, field_errors=field_errors
    )
    response = jsonify(body.model_dump(by_alias=True))
    response.status_code = error.status_code
    response.headers.update(error.headers)
    response.content_type = "application/json"
    return response


def render_outage(error: Exception) -> Response:
    """Answer 503 when PostgreSQL or Redis is unreachable or overloaded."""
    current_app.logger.error("A backing service is unavailable", exc_info=error)
    return render_error(HTTPError(HTTPStatus.SERVICE_UNAVAILABLE))
