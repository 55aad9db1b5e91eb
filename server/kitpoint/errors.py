"""Errors that reach the client as `{code, message, details}`."""

from typing import Any


class ApiError(Exception):
    """`code` selects the app's text; `message` is for developers and holds no personal data."""

    status = 400

    def __init__(self, code: str, message: str, details: dict[str, Any] | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.details = details or {}


class UnauthorizedError(ApiError):
    status = 401


class ForbiddenError(ApiError):
    status = 403


class NotFoundError(ApiError):
    status = 404

    def __init__(self, resource_name: str) -> None:
        super().__init__("not_found", f"{resource_name} not found.")


class ConflictError(ApiError):
    status = 409


class PayloadTooLargeError(ApiError):
    status = 413


class UnprocessableError(ApiError):
    status = 422


class FieldValidationError(UnprocessableError):
    """`fields` maps each camelCase field name to an error code."""

    def __init__(self, fields: dict[str, str], message: str | None = None) -> None:
        summary = "; ".join(f"{name}: {code}" for name, code in fields.items())
        super().__init__("validation_failed", message or summary, {"fields": fields})


class ServiceUnavailableError(ApiError):
    status = 503
