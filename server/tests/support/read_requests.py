"""The requests that cover every JSON `GET` route of the OpenAPI document, and their queries."""

from contextlib import contextmanager
from dataclasses import dataclass, field, replace
from urllib.parse import urlencode

from sqlalchemy import Engine, event

PAGING_PARAMETERS = {"limit", "cursor"}


@dataclass(frozen=True)
class ReadRequest:
    route: str
    # Path and query parameters, by name.
    values: dict = field(default_factory=dict)
    is_admin: bool = True

    def add_values(self, **values):
        return replace(self, values=self.values | values)

    @property
    def url(self):
        query = {key: value for key, value in self.values.items() if f"{{{key}}}" not in self.route}
        return f"{self.route.format(**self.values)}?{urlencode(query)}".rstrip("?")


@dataclass(frozen=True)
class ReadRoute:
    # One for each caller and each value of a required enum.
    unfiltered_requests: list[ReadRequest]
    # The values to try for each optional parameter.
    filters: dict[str, list]
    is_paged: bool

    def list_requests(self):
        """Return the unfiltered requests, and each with every value of one filter."""
        return self.unfiltered_requests + [
            request.add_values(**{name: value})
            for request in self.unfiltered_requests
            for name, values in self.filters.items()
            for value in values
        ]


def list_read_routes(document, sample_values):
    """`sample_values` has a list for each parameter name that is no enum or boolean.

    The first value is used where the parameter is required. A missing name raises `KeyError`.
    """
    return [
        build_read_route(route, operation, document["components"]["schemas"], sample_values)
        for route, operations in document["paths"].items()
        if (operation := operations.get("get"))
        and operation["security"]
        and "application/json" in operation["responses"]["200"]["content"]
    ]


def build_read_route(route, operation, schemas, sample_values):
    requests = [ReadRequest(route)]
    if any("deviceToken" in option for option in operation["security"]):
        requests.append(ReadRequest(route, is_admin=False))
    filters = {}
    for parameter in operation["parameters"]:
        name = parameter["name"]
        if name in PAGING_PARAMETERS:
            continue
        options = list_options(parameter["schema"], schemas)
        if parameter["required"]:
            requests = [
                request.add_values(**{name: value})
                for request in requests
                for value in options or sample_values[name][:1]
            ]
        else:
            filters[name] = options or sample_values[name]
    is_paged = any(parameter["name"] == "limit" for parameter in operation["parameters"])
    return ReadRoute(requests, filters, is_paged)


def list_options(schema, schemas):
    """Return every value of an enum or boolean `schema`, and none for other types."""
    match schema:
        case {"$ref": reference}:
            return list_options(schemas[reference.rpartition("/")[2]], schemas)
        case {"anyOf": [optional_schema, _null_schema]}:
            return list_options(optional_schema, schemas)
        case {"enum": options}:
            return options
        case {"type": "boolean"}:
            return ["true", "false"]
    return []


@contextmanager
def record_statements():
    """Yield a list that receives each SQL statement of this process."""
    statements = []

    def append_statement(_connection, _cursor, statement, *_details):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", append_statement)
    try:
        yield statements
    finally:
        event.remove(Engine, "before_cursor_execute", append_statement)
