"""Generates valid and invalid requests from an OpenAPI document."""

import io
import re
from urllib.parse import quote

from kitpoint.clock import get_current_time
from tests.support.movement_factories import build_image, create_id

INVALID_VALUES = [
    None, True, -1, 0, 1.5, 2**31, 2**63, 10**400, 1e308, float("nan"), [], [None], {},
    "", " ", "a\0b", "%_\\'\"", "a\r\nb", "😀ß\u202eİ", "x" * 5000, "=1+1",
    "0001-01-01", "9999-12-31", "2027-02-30",
    "0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "2027-01-01T00:00:00",
]  # fmt: skip
FILE_CONTENTS = [
    b"",
    b"\0\xff" * 50,
    b"PK\x03\x04corrupt",
    b"Name;Badge number\nA\0;1\n",
    build_image(),
    build_image()[:60],
    build_image("JPEG", size=(1, 1)),
    build_image("JPEG")[:300],
]
MAX_EXTRA_ITEM_COUNT = 1


class RequestGenerator:
    """`known_values` maps a field name to values of stored rows, so requests reach the services."""

    def __init__(self, document, random, known_values):
        self.schemas = document["components"]["schemas"]
        self.random = random
        self.known_values = known_values
        self.invalid_rate = 0

    def generate_request(self, path, operation):
        """Return the keyword arguments of `client.open`."""
        self.invalid_rate = self.random.choice([0, 0.05, 0.3])
        values = {"path": {}, "query": {}}
        for parameter in operation["parameters"]:
            if parameter["required"] or self.random.random() < 0.5:
                name = parameter["name"]
                values[parameter["in"]][name] = self.generate_value(name, parameter["schema"])
        request = {
            "path": re.sub(
                r"{(\w+)}", lambda match: quote(repr(values["path"][match[1]]).strip("'")), path
            ),
            "query_string": values["query"],
        }
        for content_type, media in operation.get("requestBody", {}).get("content", {}).items():
            if content_type == "application/json":
                request["json"] = self.generate_value("body", media["schema"])
            else:
                request["data"] = self.generate_valid_value("body", media["schema"])
        return request

    def generate_value(self, name, schema):
        if self.random.random() < self.invalid_rate and schema.get("format") != "binary":
            return self.random.choice(INVALID_VALUES)
        return self.generate_valid_value(name, schema)

    def generate_valid_value(self, name, schema):
        match schema:
            case {"$ref": reference}:
                return self.generate_valid_value(name, self.schemas[reference.rpartition("/")[2]])
            case {"anyOf": options}:
                return self.generate_valid_value(name, self.random.choice(options))
            case {"enum": options}:
                return self.random.choice(options)
            case {"type": "object"}:
                return {
                    key: self.generate_value(key, field)
                    for key, field in schema.get("properties", {}).items()
                    if key in schema.get("required", []) or self.random.random() < 0.5
                }
            case {"type": "array"}:
                count = schema.get("minItems", 0) + self.random.randint(0, MAX_EXTRA_ITEM_COUNT)
                return [self.generate_value(name, schema["items"]) for _ in range(count)]
            case {"type": "integer" | "number"}:
                return self.random.choice(
                    [1, schema.get("minimum", 0), schema.get("maximum", 2**62)]
                )
            case {"type": "boolean"}:
                return self.random.random() < 0.5
            case {"type": "string"}:
                return self.generate_string(name, schema)
        return None

    def generate_string(self, name, schema):
        if name in self.known_values and self.random.random() < 0.8:
            return self.random.choice(self.known_values[name])
        match schema.get("format"):
            case "binary":
                file_name = self.random.choice(["a.csv", "a.xlsx", "a.jpg", ""])
                return io.BytesIO(self.random.choice(FILE_CONTENTS)), file_name
            case "uuid":
                other_ids = [
                    value
                    for key, values in self.known_values.items()
                    if key.endswith("Id")
                    for value in values
                ]
                return self.random.choice([create_id(), self.random.choice(other_ids)])
            case "date":
                return self.random.choice(["1970-01-01", "2027-01-10", "2200-12-31"])
            case "date-time":
                now = get_current_time().isoformat()
                return self.random.choice(
                    [now, "1970-01-01T00:00:00+14:00", "2200-12-31T23:59:59Z"]
                )
        # Four-byte characters give the largest index entries.
        longest_text = "".join(
            chr(self.random.randint(0x20000, 0x2A000)) for _ in range(schema.get("maxLength", 100))
        )
        return self.random.choice(["Marta", "São %_ João", longest_text])
