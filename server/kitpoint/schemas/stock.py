from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator
from pydantic_core import PydanticCustomError

from kitpoint.models.item import ItemCategory
from kitpoint.models.movement import MovementType
from kitpoint.models.stock import StockEntryType
from kitpoint.schemas.base import Count, Name, NoNul, PageQuery, Schema, SearchTerm, limit_text


class StockRowKey(Schema):
    point_id: UUID
    item_id: UUID
    size: Name


class StockEntryCreate(StockRowKey):
    id: UUID = Field(description="Made by the client, so that a resend is recorded once.")
    entry_type: Literal["goods_receipt", "count", "write_off", "transfer"]
    qty: Count
    destination_point_id: UUID | None = Field(default=None, description="For a transfer only.")
    note: Annotated[str, limit_text(500, min_length=0), NoNul] | None = None

    @field_validator("qty")
    @classmethod
    def check_qty(cls, qty: int, info: ValidationInfo) -> int:
        if qty == 0 and info.data.get("entry_type") != "count":
            raise PydanticCustomError("too_small", "Only a count may have qty 0")
        return qty


class MinimumQtyUpdate(StockRowKey):
    minimum_qty: Count | None


class StockFilters(Schema):
    point_id: UUID | None = None
    q: SearchTerm = ""
    only_low: bool = False


class StockQuery(StockFilters, PageQuery):
    include_unstocked: bool = Field(
        default=False, description="Also list catalog sizes that were never stocked, with qty 0."
    )


class StockLevelResponse(Schema):
    point_id: UUID
    point_name: str
    item_id: UUID
    item_name: str
    sku: str
    category: ItemCategory
    size: str
    qty: int
    minimum_qty: int | None
    counted_at: datetime | None
    is_low: bool


class StockEntryQuery(PageQuery):
    point_id: UUID
    item_id: UUID | None = None
    size: Name | None = None
    q: SearchTerm = ""


class StockEntryResponse(Schema):
    id: int
    entry_type: StockEntryType
    item_id: UUID
    item_name: str
    size: str
    qty_change: int
    qty_after: int
    counterpart_point_name: str | None
    movement_id: UUID | None
    movement_type: MovementType | None
    operator_name: str | None
    note: str | None
    created_at: datetime
