"""Turns pydantic's errors into the field codes that the app translates."""

from pydantic import ValidationError
from pydantic_core import ErrorDetails

from kitpoint.errors import FieldValidationError

MAX_REPORTED_ERRORS = 50
FIELD_CODES = {
    "missing": "required",
    "string_too_short": "required",
    "string_too_long": "too_long",
    "too_short": "too_few",
    "too_long": "too_many",
    "greater_than": "too_small",
    "greater_than_equal": "too_small",
    "less_than": "too_large",
    "less_than_equal": "too_large",
}


def convert_validation_error(error: ValidationError) -> FieldValidationError:
    items = error.errors(include_input=False)[:MAX_REPORTED_ERRORS]
    return FieldValidationError(
        {get_field_path(item): get_field_code(item) for item in items},
        "; ".join(f"{get_field_path(item)}: {item['msg']}" for item in items),
    )


def get_field_path(item: ErrorDetails) -> str:
    return ".".join(str(part) for part in item["loc"]) or "body"


def get_field_code(item: ErrorDetails) -> str:
    # Only pydantic's own errors have a documentation URL; a PydanticCustomError keeps its type.
    return FIELD_CODES.get(item["type"], "invalid") if "url" in item else item["type"]
