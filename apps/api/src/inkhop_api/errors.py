"""The error hierarchy and its handlers. A message never repeats request content."""

from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from inkhop_api.schemas import ErrorReply

MAX_REPORTED_VALIDATION_ERRORS = 5


class ApiError(HTTPException):
    """An HTTPException, because FastAPI turns any other error in reading a body into a 400."""

    status_code = HTTPStatus.INTERNAL_SERVER_ERROR

    def __init__(self, code: str, message: str, *, retry_after_seconds: int | None = None) -> None:
        headers = {"Retry-After": str(retry_after_seconds)} if retry_after_seconds else None
        super().__init__(self.status_code, message, headers)
        self.code = code
        self.message = message

    def to_response(self) -> JSONResponse:
        content = {"code": self.code, "message": self.message}
        return JSONResponse(content, self.status_code, self.headers)


class UnauthorizedError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED


class RequestTimeoutError(ApiError):
    status_code = HTTPStatus.REQUEST_TIMEOUT


class ContentTooLargeError(ApiError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class UnsupportedMediaTypeError(ApiError):
    status_code = HTTPStatus.UNSUPPORTED_MEDIA_TYPE


class InvalidInputError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class RateLimitedError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS


class BadGatewayError(ApiError):
    status_code = HTTPStatus.BAD_GATEWAY


class ServiceUnavailableError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE


class DeadlineExceededError(ApiError):
    status_code = HTTPStatus.GATEWAY_TIMEOUT


def describe_errors(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    """Return the OpenAPI `responses` entries for `status_codes`."""
    return {status_code: {"model": ErrorReply} for status_code in status_codes}


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return error.to_response()

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # Pydantic's own messages can quote the input, so only location and type are reported.
        descriptions = [
            f"{'.'.join(map(str, detail['loc']))}: {detail['type']}"
            for detail in error.errors()[:MAX_REPORTED_VALIDATION_ERRORS]
        ]
        return InvalidInputError("invalid_request", "; ".join(descriptions)).to_response()

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        status = HTTPStatus(error.status_code)
        content = {"code": status.name.lower(), "message": status.phrase}
        return JSONResponse(content, status, error.headers)
