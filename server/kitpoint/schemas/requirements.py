from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from kitpoint.models.item import ItemCategory
from kitpoint.models.movement import MAX_LINE_QTY
from kitpoint.schemas.base import Name, Schema
from kitpoint.schemas.movement_requests import MAX_LINE_COUNT


class RequiredItem(Schema):
    item_id: UUID
    qty: int = Field(ge=1, le=MAX_LINE_QTY)


def reject_repeated_items(items: list[RequiredItem]) -> list[RequiredItem]:
    if len({item.item_id for item in items}) < len(items):
        raise PydanticCustomError("invalid", "Each itemId must occur once")
    return items


class RequirementsUpdate(Schema):
    department: Name
    items: Annotated[
        list[RequiredItem],
        # A whole kit must fit in one movement.
        Field(max_length=MAX_LINE_COUNT),
        AfterValidator(reject_repeated_items),
    ]


class RequirementsQuery(Schema):
    department: Name


class RequirementResponse(Schema):
    item_id: UUID
    item_name: str
    category: ItemCategory
    is_item_active: bool
    qty: int


class RequirementsResponse(Schema):
    items: list[RequirementResponse]


class DepartmentResponse(Schema):
    name: str
    employee_count: int
    required_item_count: int
