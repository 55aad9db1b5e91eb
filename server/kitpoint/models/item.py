import enum
from datetime import date

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kitpoint.models.base import Activatable, Base, UuidPrimaryKey, create_search_column
from kitpoint.models.change_tracking import ChangeTracked

ONE_SIZE = "One size"


class ItemCategory(enum.StrEnum):
    HEAD = "head"
    EYES = "eyes"
    EARS = "ears"
    BREATHING = "breathing"
    HANDS = "hands"
    BODY = "body"
    FEET = "feet"
    FALL = "fall"
    OTHER = "other"


class Item(UuidPrimaryKey, Activatable, ChangeTracked, Base):
    """An entry of the PPE catalog."""

    __tablename__ = "items"
    __table_args__ = (
        CheckConstraint("lifespan_days > 0", name="lifespan_days_positive"),
        CheckConstraint("cardinality(sizes) > 0", name="sizes_not_empty"),
    )

    sku: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    sizes: Mapped[list[str]]
    lifespan_days: Mapped[int]
    requires_return: Mapped[bool]
    category: Mapped[ItemCategory] = mapped_column(
        default=ItemCategory.OTHER, server_default=ItemCategory.OTHER.value
    )
    certificate_number: Mapped[str | None]
    certificate_expires_on: Mapped[date | None]
    search_text: Mapped[str] = create_search_column("name", "sku", "certificate_number")
