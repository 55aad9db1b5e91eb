"""The `route` decorator: a view's signature is the only declaration of its input and output.

Parameters are recognised by name: `body` (JSON), `query`, `form` (multipart) and `caller`.
Any other parameter is a path variable.
"""

from collections.abc import Callable
from dataclasses import dataclass
from functools import wraps
from typing import Any, get_args, get_origin, get_type_hints

from flask import Blueprint, Response, request
from pydantic import BaseModel, TypeAdapter, ValidationError
from werkzeug.datastructures import CombinedMultiDict, MultiDict
from werkzeug.exceptions import RequestEntityTooLarge

from kitpoint.api.access import Access, authorize_request
from kitpoint.api.concurrency import limit_concurrency
from kitpoint.api.validation import convert_validation_error
from kitpoint.errors import NotFoundError
from kitpoint.transactions import commit_transaction, roll_back_transaction

MEGABYTE = 1024 * 1024
MAX_JSON_BYTES = MEGABYTE
INPUT_NAMES = ("body", "query", "form")

type View = Callable[..., Any]


@dataclass(frozen=True)
class Reply[T: BaseModel]:
    """The return value of a view whose success status varies."""

    body: T
    status: int


@dataclass(frozen=True)
class Operation:
    method: str
    access: Access
    statuses: tuple[int, ...]
    file_types: tuple[str, ...]
    max_body_bytes: int
    takes_caller: bool
    input_models: dict[str, type[BaseModel]]
    path_adapters: dict[str, TypeAdapter[Any]]
    response_model: type[BaseModel] | None


def route(
    blueprint: Blueprint,
    method: str,
    rule: str,
    access: Access,
    *,
    status: int | tuple[int, ...] = 200,
    file_types: tuple[str, ...] = (),
    max_body_bytes: int = MAX_JSON_BYTES,
    max_concurrency: int | None = None,
) -> Callable[[View], View]:
    """Register a view. Its transaction commits when it returns and rolls back when it raises.

    A view returns a schema, a `Reply`, None, or a `Response` with one of `file_types`.
    """

    def register_view(view: View) -> View:
        hints = get_type_hints(view, include_extras=True)
        return_type = hints.pop("return")
        operation = Operation(
            method=method,
            access=access,
            statuses=status if isinstance(status, tuple) else (status,),
            file_types=file_types,
            max_body_bytes=max_body_bytes,
            takes_caller=hints.pop("caller", None) is not None,
            input_models={name: hints.pop(name) for name in INPUT_NAMES if name in hints},
            path_adapters={name: TypeAdapter(hint) for name, hint in hints.items()},
            response_model=get_response_model(return_type),
        )

        @wraps(view)
        def handle_request(**path_values: str) -> Response:
            request.max_content_length = operation.max_body_bytes
            caller = authorize_request(operation.access)
            if "form" in operation.input_models:
                receive_upload()
                caller = authorize_request(operation.access)
            arguments = parse_path(operation, path_values) | parse_inputs(operation)
            if operation.takes_caller:
                arguments["caller"] = caller
            response = build_response(view(**arguments), operation.statuses[0])
            commit_transaction()
            return response

        handler: View = handle_request
        if max_concurrency is not None:
            handler = limit_concurrency(handler, max_concurrency)
        vars(handler)["operation"] = operation
        blueprint.add_url_rule(rule, view_func=handler, methods=[method])
        return handler

    return register_view


def get_operation(view: View) -> Operation:
    operation: Operation = vars(view)["operation"]
    return operation


def get_response_model(return_type: Any) -> type[BaseModel] | None:
    model = get_args(return_type)[0] if get_origin(return_type) is Reply else return_type
    return model if issubclass(model, BaseModel) else None


def receive_upload() -> None:
    """Read a multipart body without holding a pooled connection, as a slow client takes minutes.

    This ends the transaction, so the caller must be loaded again.
    """
    roll_back_transaction()
    request.get_data(parse_form_data=True)


def parse_path(operation: Operation, path_values: dict[str, str]) -> dict[str, Any]:
    try:
        return {
            name: adapter.validate_python(path_values[name])
            for name, adapter in operation.path_adapters.items()
        }
    except ValidationError:
        raise NotFoundError("Resource") from None


def parse_inputs(operation: Operation) -> dict[str, Any]:
    try:
        return {name: parse_input(name, model) for name, model in operation.input_models.items()}
    except ValidationError as error:
        raise convert_validation_error(error) from None


def parse_input(name: str, model: type[BaseModel]) -> BaseModel:
    if name == "body":
        return model.model_validate_json(read_body() or b"{}")
    if name == "query":
        return model.model_validate(collect_fields(model, read_query(model)))
    parts: list[MultiDict[str, Any]] = [request.form, request.files]
    return model.model_validate(collect_fields(model, CombinedMultiDict(parts)))


def read_query(model: type[BaseModel]) -> MultiDict[str, str]:
    """Drop empty values, as in `?cursor=`, except a flag's: `?dryRun` must not pass as false."""
    flag_keys = {field.alias for field in model.model_fields.values() if field.annotation is bool}
    pairs = request.args.items(multi=True)
    return MultiDict((key, value) for key, value in pairs if value or key in flag_keys)


def read_body() -> bytes:
    body = request.get_data()
    # Werkzeug truncates a chunked body at `max_content_length` without an error.
    if request.content_length is None and len(body) == request.max_content_length:
        raise RequestEntityTooLarge
    return body


def collect_fields(model: type[BaseModel], values: MultiDict[str, Any]) -> dict[str, Any]:
    """Take every value of a repeated key for a list field, and the first for any other."""
    fields = {field.alias or name: field for name, field in model.model_fields.items()}
    return {
        key: values.getlist(key) if get_origin(field.annotation) is list else values[key]
        for key, field in fields.items()
        if key in values
    }


def build_response(result: Any, status: int) -> Response:
    if isinstance(result, Response):
        return result
    if isinstance(result, Reply):
        return build_response(result.body, result.status)
    if result is None:
        response = Response(status=status)
        del response.headers["Content-Type"]
        return response
    return Response(result.model_dump_json(), status, mimetype="application/json")
