"""Maps every exception to `{code, message, details}`."""

import logging
import traceback
from typing import Any

import psycopg
from flask import Flask, Response, jsonify, request
from kombu.exceptions import OperationalError as BrokerError
from pydantic.alias_generators import to_camel
from sqlalchemy import exc
from werkzeug.exceptions import HTTPException, RequestEntityTooLarge

from kitpoint.errors import ApiError
from kitpoint.transactions import roll_back_transaction

logger = logging.getLogger(__name__)


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(RequestEntityTooLarge, handle_oversized_request)
    app.register_error_handler(HTTPException, handle_http_exception)
    app.register_error_handler(exc.IntegrityError, handle_integrity_error)
    for error_type in (exc.OperationalError, exc.InterfaceError, exc.TimeoutError):
        app.register_error_handler(error_type, handle_database_outage)
    app.register_error_handler(BrokerError, handle_broker_outage)
    app.register_error_handler(Exception, handle_unexpected_error)


def build_error_response(
    status: int, code: str, message: str, details: dict[str, Any] | None = None
) -> Response:
    roll_back_transaction()
    response = jsonify(code=code, message=message, details=details or {})
    response.status_code = status
    return response


def handle_api_error(error: ApiError) -> Response:
    return build_error_response(error.status, error.code, error.message, error.details)


def handle_oversized_request(_error: RequestEntityTooLarge) -> Response:
    max_bytes = request.max_content_length
    message = f"The request body exceeds the limit of {max_bytes} bytes."
    return build_error_response(413, "payload_too_large", message, {"maxBytes": max_bytes})


def handle_http_exception(error: HTTPException) -> Response:
    code = error.name.lower().replace(" ", "_")
    return build_error_response(error.code or 500, code, error.description or error.name)


def handle_integrity_error(error: exc.IntegrityError) -> Response:
    if not isinstance(error.orig, psycopg.errors.UniqueViolation):
        return handle_unexpected_error(error)
    # The naming convention of `Base.metadata` gives "uq_<table>_<column>".
    constraint_name = error.orig.diag.constraint_name or ""
    field = to_camel(constraint_name.removeprefix(f"uq_{error.orig.diag.table_name}_"))
    message = f"Unique constraint {constraint_name} is violated."
    return build_error_response(
        409, "already_exists", message, {"fields": {field: "already_exists"}}
    )


def handle_database_outage(error: exc.SQLAlchemyError) -> Response:
    cause = error.orig if isinstance(error, exc.DBAPIError) else error
    logger.error("Database unavailable in %s: %s", request.endpoint, type(cause).__name__)
    return build_error_response(503, "service_unavailable", "The database is unavailable.")


def handle_broker_outage(_error: BrokerError) -> Response:
    logger.error("Task broker unavailable in %s", request.endpoint)
    return build_error_response(503, "service_unavailable", "The task broker is unavailable.")


def handle_unexpected_error(error: Exception) -> Response:
    if isinstance(error, exc.DBAPIError) and isinstance(error.orig, psycopg.Error):
        # The full message quotes the failing row, so only its first line is logged.
        stack = "".join(traceback.format_tb(error.__traceback__))
        summary = error.orig.diag.message_primary or type(error.orig).__name__
        logger.error("Database error in %s: %s\n%s", request.endpoint, summary, stack)
    else:
        logger.error("Unhandled exception in %s", request.endpoint, exc_info=error)
    return build_error_response(500, "internal_error", "The server failed to handle the request.")
