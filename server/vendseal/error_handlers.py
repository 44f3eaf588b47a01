import logging
from http import HTTPStatus

import psycopg
import sqlalchemy.exc
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from vendseal.errors import ApiError, InvalidError, TooLargeError, UnavailableError
from vendseal.schemas import ErrorBody

logger = logging.getLogger(__name__)

# COPY raises the driver's own errors; all other statements raise SQLAlchemy's.
DATABASE_OUTAGE_ERRORS = (
    psycopg.OperationalError,
    sqlalchemy.exc.OperationalError,
    sqlalchemy.exc.TimeoutError,
)


class DatabaseUnavailableError(UnavailableError):
    code = "database_unavailable"


def create_error_response(error: ApiError) -> Response:
    body = ErrorBody(code=error.code, message=error.message, field=error.field)
    return JSONResponse(body.model_dump(exclude_none=True), error.status, error.headers)


async def handle_api_error(_: Request, error: ApiError) -> Response:
    return create_error_response(error)


async def handle_validation_error(_: Request, error: RequestValidationError) -> Response:
    first = error.errors()[0]
    # The first part of the location is the source: "body", "query" or "path".
    location = ("body",) if first["type"] == "json_invalid" else first["loc"][1:] or first["loc"]
    return create_error_response(InvalidError.from_validation_error(first | {"loc": location}))


async def handle_http_error(_: Request, error: HTTPException) -> Response:
    is_too_large = error.status_code == TooLargeError.status
    code = TooLargeError.code if is_too_large else HTTPStatus(error.status_code).name.lower()
    return JSONResponse({"code": code, "message": error.detail}, error.status_code, error.headers)


async def handle_unstorable_value(_: Request, __: Exception) -> Response:
    return create_error_response(InvalidError("A value has a NUL character or is out of range."))


async def handle_client_disconnect(_: Request, __: Exception) -> Response:
    return create_error_response(ApiError("The connection closed before the body was complete."))


async def handle_database_outage(_: Request, error: Exception) -> Response:
    logger.error("PostgreSQL is unavailable: %s", error)
    return create_error_response(
        DatabaseUnavailableError("The server can't reach its database. Try again shortly.")
    )


async def handle_unexpected_error(_: Request, __: Exception) -> Response:
    """Starlette raises the error again after this reply, so Uvicorn logs its traceback."""
    return JSONResponse({"code": "internal_error", "message": "The server failed."}, 500)


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(Exception)(handle_unexpected_error)
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_error)
    app.exception_handler(sqlalchemy.exc.DataError)(handle_unstorable_value)
    app.exception_handler(ClientDisconnect)(handle_client_disconnect)
    for error_type in DATABASE_OUTAGE_ERRORS:
        app.exception_handler(error_type)(handle_database_outage)
