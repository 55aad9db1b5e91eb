"""Builds the OpenAPI document from the registered views."""

import inspect
import re
from http import HTTPStatus
from typing import Any

from flask import Flask
from pydantic import BaseModel
from pydantic.alias_generators import to_camel
from pydantic.json_schema import JsonSchemaMode, models_json_schema

from kitpoint.api.access import DEVICE_TOKEN_HEADER, Access
from kitpoint.api.routing import Operation, get_operation
from kitpoint.schemas.base import ErrorResponse

type Json = dict[str, Any]
type References = dict[tuple[Any, JsonSchemaMode], Json]

PATH_VARIABLE = re.compile(r"<(?:[^>]+:)?(\w+)>")
REQUEST_CONTENT_TYPES = {"body": "application/json", "form": "multipart/form-data"}
SECURITY_SCHEMES = {
    "accessToken": {"type": "http", "scheme": "bearer"},
    "refreshToken": {"type": "http", "scheme": "bearer"},
    "deviceToken": {"type": "apiKey", "in": "header", "name": DEVICE_TOKEN_HEADER},
}
SECURITY_REQUIREMENTS: dict[Access, list[Json]] = {
    Access.PUBLIC: [],
    Access.REFRESH_TOKEN: [{"refreshToken": []}],
    Access.SIGNED_IN: [{"accessToken": []}],
    Access.APPROVED_DEVICE: [{"accessToken": [], "deviceToken": []}],
    Access.APPROVED_DEVICE_OR_ADMIN: [{"accessToken": [], "deviceToken": []}, {"accessToken": []}],
    Access.ADMIN: [{"accessToken": []}],
}


def build_openapi_document(app: Flask) -> Json:
    references, schemas = build_schemas([get_operation(v) for v in app.view_functions.values()])
    paths: dict[str, Json] = {}
    for rule in sorted(app.url_map.iter_rules(), key=lambda rule: (rule.rule, rule.endpoint)):
        view = app.view_functions[rule.endpoint]
        operation = get_operation(view)
        path = PATH_VARIABLE.sub(lambda match: f"{{{to_camel(match[1])}}}", rule.rule)
        description = inspect.getdoc(view)
        paths.setdefault(path, {})[operation.method.lower()] = {
            "operationId": to_camel(view.__name__),
            "tags": [rule.endpoint.partition(".")[0]],
            **({"description": description} if description else {}),
            "x-access": operation.access.value,
            "security": SECURITY_REQUIREMENTS[operation.access],
            "parameters": describe_parameters(operation, references, schemas),
            **describe_request_body(operation, references),
            "responses": describe_responses(operation, references),
        }
    return {
        "openapi": "3.1.0",
        "info": {"title": "Kitpoint API", "version": "1.1.0"},
        "paths": paths,
        "components": {"schemas": schemas, "securitySchemes": SECURITY_SCHEMES},
    }


def build_schemas(operations: list[Operation]) -> tuple[References, Json]:
    models: list[tuple[type[BaseModel], JsonSchemaMode]] = [(ErrorResponse, "serialization")]
    for operation in operations:
        models += [(model, "validation") for model in operation.input_models.values()]
        if operation.response_model:
            models.append((operation.response_model, "serialization"))
    references, definitions = models_json_schema(
        models, ref_template="#/components/schemas/{model}"
    )
    return references, definitions["$defs"]


def describe_parameters(operation: Operation, references: References, schemas: Json) -> list[Json]:
    parameters = [
        {"name": to_camel(name), "in": "path", "required": True, "schema": adapter.json_schema()}
        for name, adapter in operation.path_adapters.items()
    ]
    if query_model := operation.input_models.get("query"):
        query = schemas[references[query_model, "validation"]["$ref"].rpartition("/")[2]]
        required_names = query.get("required", [])
        parameters += [
            {"name": name, "in": "query", "required": name in required_names, "schema": schema}
            for name, schema in query["properties"].items()
        ]
    return parameters


def describe_request_body(operation: Operation, references: References) -> Json:
    content = {
        REQUEST_CONTENT_TYPES[name]: {"schema": references[model, "validation"]}
        for name, model in operation.input_models.items()
        if name in REQUEST_CONTENT_TYPES
    }
    return {"requestBody": {"required": True, "content": content}} if content else {}


def describe_responses(operation: Operation, references: References) -> Json:
    content: Json = {file_type: {} for file_type in operation.file_types}
    if operation.response_model:
        schema = references[operation.response_model, "serialization"]
        content["application/json"] = {"schema": schema}
    responses: Json = {
        str(status): {"description": HTTPStatus(status).phrase}
        | ({"content": content} if content else {})
        for status in operation.statuses
    }
    error_content = {"application/json": {"schema": references[ErrorResponse, "serialization"]}}
    return responses | {
        "4XX": {"description": "The request was refused", "content": error_content},
        "5XX": {"description": "The server failed or is unavailable", "content": error_content},
    }
