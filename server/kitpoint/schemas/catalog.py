from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from kitpoint.models.item import ONE_SIZE, ItemCategory
from kitpoint.schemas.base import Code, Day, Name, PatchSchema, Schema, SearchQuery, omittable

MAX_SIZE_COUNT = 50
MAX_LIFESPAN_DAYS = 36_500


def normalise_sizes(sizes: list[str]) -> list[str]:
    """Keep the first spelling of each size, compared without case."""
    sizes_by_key: dict[str, str] = {}
    for size in sizes:
        sizes_by_key.setdefault(size.casefold(), size)
    return list(sizes_by_key.values()) or [ONE_SIZE]


Sizes = Annotated[list[Code], Field(max_length=MAX_SIZE_COUNT), AfterValidator(normalise_sizes)]
LifespanDays = Annotated[int, Field(ge=1, le=MAX_LIFESPAN_DAYS)]


class ItemQuery(SearchQuery):
    active: bool | None = None
    category: ItemCategory | None = None


class ItemCreate(Schema):
    sku: Code
    name: Name
    sizes: Sizes = Field(default=[ONE_SIZE])
    lifespan_days: LifespanDays
    requires_return: bool
    category: ItemCategory = ItemCategory.OTHER
    certificate_number: Code | None = None
    certificate_expires_on: Day | None = None


class ItemUpdate(PatchSchema):
    sku: Code = omittable()
    name: Name = omittable()
    sizes: Sizes = omittable()
    lifespan_days: LifespanDays = omittable()
    requires_return: bool = omittable()
    category: ItemCategory = omittable()
    certificate_number: Code | None = omittable()
    certificate_expires_on: Day | None = omittable()
    active: bool = omittable()


class ItemResponse(Schema):
    id: UUID
    sku: str
    name: str
    sizes: list[str]
    lifespan_days: int
    requires_return: bool
    category: ItemCategory
    certificate_number: str | None
    certificate_expires_on: date | None
    active: bool
