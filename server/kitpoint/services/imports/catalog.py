"""Imports catalog items, matched by SKU."""

from collections.abc import Sequence
from functools import partial
from typing import Any
from uuid import UUID

from sqlalchemy import select

from kitpoint.errors import ConflictError
from kitpoint.extensions import db
from kitpoint.models.item import ONE_SIZE, Item, ItemCategory
from kitpoint.schemas.catalog import MAX_LIFESPAN_DAYS, ItemResponse
from kitpoint.schemas.imports import ImportAction
from kitpoint.services.catalog import check_removed_sizes
from kitpoint.services.imports import headers
from kitpoint.services.imports.cells import (
    build_word_key,
    parse_boolean,
    parse_code,
    parse_date,
    parse_name,
    parse_whole_number,
)
from kitpoint.services.imports.columns import ImportColumn
from kitpoint.services.imports.plans import (
    CodeIndex,
    Importer,
    PlannedRow,
    plan_creation,
    plan_update,
    write_updates,
)
from kitpoint.services.imports.problems import CellError
from kitpoint.services.imports.reader import ParsedFile, Record
from kitpoint.services.imports.sizes import find_size, parse_sizes
from kitpoint.services.live_updates import publish_change

CATEGORY_WORDS = {
    ItemCategory.HEAD: "head, cabeza, cabeça",
    ItemCategory.EYES: "eyes, eye, ojos, olhos",
    ItemCategory.EARS: "ears, hearing, oídos, ouvidos",
    ItemCategory.BREATHING: "breathing, respiratory, respiración, respiração, respiratoria",
    ItemCategory.HANDS: "hands, hand, manos, mãos",
    ItemCategory.BODY: "body, cuerpo, corpo",
    ItemCategory.FEET: "feet, foot, pies, pés",
    ItemCategory.FALL: "fall, falls, fall protection, caídas, quedas, anticaídas",
    ItemCategory.OTHER: "other, otro, otros, outro, outros",
}
CATEGORIES_BY_WORD = {
    build_word_key(word): category
    for category, words in CATEGORY_WORDS.items()
    for word in words.split(",")
}


def parse_category(text: str) -> ItemCategory:
    category = CATEGORIES_BY_WORD.get(build_word_key(text))
    if category is None:
        raise CellError("unknown_category", f"must be one of: {', '.join(ItemCategory)}")
    return category


parse_lifespan = partial(parse_whole_number, minimum=1, maximum=MAX_LIFESPAN_DAYS)

NAME_COLUMN = ImportColumn("name", parse_name, headers.ITEM_NAME)
LIFESPAN_COLUMN = ImportColumn("lifespanDays", parse_lifespan, headers.LIFESPAN_DAYS)
RETURN_COLUMN = ImportColumn("requiresReturn", parse_boolean, headers.REQUIRES_RETURN)
COLUMNS = [
    ImportColumn("sku", parse_code, headers.SKU, is_required=True),
    NAME_COLUMN,
    LIFESPAN_COLUMN,
    RETURN_COLUMN,
    ImportColumn("sizes", parse_sizes, headers.SIZES),
    ImportColumn("category", parse_category, headers.CATEGORY),
    ImportColumn("certificateNumber", parse_code, headers.CERTIFICATE_NUMBER),
    ImportColumn("certificateExpiresOn", parse_date, headers.CERTIFICATE_EXPIRY),
]


def index_items() -> CodeIndex[Item]:
    return CodeIndex((item.sku, item) for item in db.session.scalars(select(Item)))


def build_plan(parsed: ParsedFile) -> list[PlannedRow]:
    items = index_items()
    rows = []
    for record in parsed.records:
        sku = record.values["sku"]
        item = items.find(sku)
        if not parsed.claim_key(record, item.id if item else sku.casefold(), "sku", sku):
            continue
        has_values = [
            parsed.require_value(record, column)
            for column in (NAME_COLUMN, LIFESPAN_COLUMN, RETURN_COLUMN)
            if item is None or column.field in record.values
        ]
        if not all(has_values):
            continue
        values = _read_values(record)
        if item is None:
            rows.append(plan_creation({"sku": sku, "sizes": [ONE_SIZE]} | values))
            continue
        try:
            rows.append(_plan_item_update(item, values))
        except CellError as error:
            parsed.add_problem(record.line, "sizes", ", ".join(values["sizes"]), error)
    return rows


def write_plan(rows: Sequence[PlannedRow], _operator_id: UUID | None) -> None:
    write_updates(Item, rows)
    db.session.add_all(Item(**row.changes) for row in rows if row.action == ImportAction.CREATE)
    publish_change("catalog")


def _read_values(record: Record) -> dict[str, Any]:
    empty_values = {"sizes": [ONE_SIZE], "category": ItemCategory.OTHER}
    return {
        field: empty_values.get(field) if value is None else value
        for field, value in record.values.items()
        if field != "sku"
    }


def _plan_item_update(item: Item, values: dict[str, Any]) -> PlannedRow:
    # Stock and assignments refer to a size by its exact text, so the stored spelling stays.
    sizes = [find_size(item, size) or size for size in values.get("sizes", item.sizes)]
    if sizes != item.sizes:
        try:
            check_removed_sizes(item, sizes)
        except ConflictError as error:
            raise CellError("size_in_stock", "leaves out a size that is in stock") from error
    stored = ItemResponse.model_validate(item).model_dump(exclude={"id", "active"})
    return plan_update(item.id, stored, values | {"sizes": sizes})


IMPORTER = Importer(COLUMNS, build_plan, write_plan, "item.imported")
