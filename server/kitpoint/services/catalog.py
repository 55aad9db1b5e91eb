"""The PPE catalog."""

from uuid import UUID

from sqlalchemy import select

from kitpoint.errors import ConflictError
from kitpoint.extensions import db
from kitpoint.models.item import Item
from kitpoint.models.operator import Operator
from kitpoint.models.stock import Stock
from kitpoint.schemas.catalog import ItemCreate, ItemQuery, ItemUpdate
from kitpoint.services.audit import record_audit_entry, record_update
from kitpoint.services.live_updates import publish_change
from kitpoint.services.paging import PageResult, paginate
from kitpoint.services.records import apply_changes, get_record
from kitpoint.services.search import build_search_filter


def list_items(query: ItemQuery) -> PageResult[Item]:
    statement = select(Item).where(build_search_filter(query.q, Item.search_text))
    if query.active is not None:
        statement = statement.where(Item.active == query.active)
    if query.category is not None:
        statement = statement.where(Item.category == query.category)
    return paginate(statement, query, Item.search_text, Item.id)


def create_item(actor: Operator | None, fields: ItemCreate) -> Item:
    item = Item(**fields.model_dump(by_alias=False))
    db.session.add(item)
    db.session.flush()
    record_audit_entry(actor, "item.created", item.id)
    publish_change("catalog")
    return item


def update_item(actor: Operator | None, item_id: UUID, update: ItemUpdate) -> Item:
    item = get_record(Item, item_id, for_update=True)
    changes = update.get_changes()
    if "sizes" in changes:
        check_removed_sizes(item, update.sizes)
    record_update(actor, "item", item.id, apply_changes(item, changes))
    publish_change("catalog")
    return item


def check_removed_sizes(item: Item, new_sizes: list[str]) -> None:
    """Refuse to remove a size that is in stock: those units could no longer be issued."""
    stocked_sizes = db.session.scalars(
        select(Stock.size)
        .where(Stock.item_id == item.id, Stock.size.in_(set(item.sizes) - set(new_sizes)))
        .where(Stock.qty > 0)
        .distinct()
        .order_by(Stock.size)
    ).all()
    if stocked_sizes:
        raise ConflictError(
            "size_in_stock",
            "A size with stock cannot be removed.",
            {"fields": {"sizes": "size_in_stock"}, "sizes": stocked_sizes},
        )
